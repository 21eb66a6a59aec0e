import {
  fetchMessagesSince,
  fetchRecentFolloweeIds,
  listenToConversations,
  MESSAGE_PAGE_SIZE,
} from '../services/messages';
import { appendOlderPage } from '../utils/liveRows';
import {
  CONVERSATIONS_CACHE_KEY,
  FOLLOWEES_CACHE_KEY,
  getAttachmentIds,
  getConversationEntityIds,
  getThreadCacheKey,
} from '../utils/messages';
import { getUnsentMessages } from './outbox';

const RECENT_THREAD_COUNT = 5;

// Nothing here is on screen: a screen that needs the same data loads it and reports the failure.
const ignoreError = () => {};

/**
 * Keeps the conversation list, the most recent threads, the followed members and what the outbox
 * shows in the cache, whichever screen is open. Returns a function that stops it.
 */
export function startMessageCache({ backend, cache, connectivity, entities, loadEntity, outbox }) {
  const getFollowingCount = () => entities.getEntity('users', backend.userId)?.followingCount ?? 0;
  let cachedFollowingCount = cache.getRows(FOLLOWEES_CACHE_KEY) ? getFollowingCount() : 0;

  function storeList(list) {
    cache.setList(list);
    for (const [kind, id] of list.entityIds) {
      // A list card reads its list live, since the list can become private.
      if (kind !== 'lists' && !entities.getEntity(kind, id))
        loadEntity(kind, id).catch(ignoreError);
    }
  }

  async function refreshThread({ id, lastMessage }) {
    const key = getThreadCacheKey(id);
    const cachedRows = cache.getRows(key) ?? [];
    if (cachedRows[0]?.id === lastMessage.id) return;
    const newRows = await fetchMessagesSince(backend, id, cachedRows[0]?.sentAt ?? 0);
    outbox.confirmMessages(newRows);
    // The open thread or a later refresh may have stored newer rows meanwhile.
    if (cache.getRows(key)?.[0]?.sentAt > newRows[0].sentAt) return;
    const thread = appendOlderPage({ rows: newRows }, { rows: cachedRows });
    const rows = thread.rows.slice(0, MESSAGE_PAGE_SIZE);
    storeList({ key, rows, entityIds: rows.flatMap(getAttachmentIds) });
  }

  function handleConversations({ rows }) {
    const entityIds = rows.flatMap(getConversationEntityIds);
    storeList({ key: CONVERSATIONS_CACHE_KEY, rows, entityIds, isPinned: true });
    rows.slice(0, RECENT_THREAD_COUNT).forEach((row) => refreshThread(row).catch(ignoreError));
  }

  async function refreshFollowees() {
    if (getFollowingCount() === cachedFollowingCount || connectivity.getState().isOffline) return;
    cachedFollowingCount = getFollowingCount();
    try {
      const rows = await fetchRecentFolloweeIds(backend);
      const entityIds = rows.map((id) => ['users', id]);
      storeList({ key: FOLLOWEES_CACHE_KEY, rows, entityIds, isPinned: true });
    } catch {
      // The next change of the entities or the connection tries again.
      cachedFollowingCount = null;
    }
  }

  function handleOutbox({ messages }) {
    const entityIds = getUnsentMessages(messages).flatMap((message) => [
      ['users', message.recipientId],
      ...getAttachmentIds(message),
    ]);
    cache.setList({ key: 'outbox', rows: [], entityIds, isPinned: true });
  }

  const unsubscribers = [
    listenToConversations(backend, { onPage: handleConversations, onError: ignoreError }),
    outbox.subscribe(handleOutbox),
    entities.subscribe(refreshFollowees),
    connectivity.subscribe(refreshFollowees),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
