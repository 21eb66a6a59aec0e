import { useEffect, useRef, useState } from 'react';

import { listenToNewestFeedEntry } from '../../services/posts';
import { useAccountField, useBlockedUserIds } from '../useAccount';
import { useEntity } from '../useEntities';
import { useRuntime } from '../useRuntime';
import { usePostList } from './usePostList';

const FEED_REQUEST = { source: 'feed' };

/** The server stamps the account once a follow or unfollow has rewritten the timeline. */
function useRefreshOnTimelineChange(refresh) {
  const updatedAt = useAccountField('timelineUpdatedAt');
  const previousUpdatedAt = useRef(updatedAt);
  useEffect(() => {
    if (previousUpdatedAt.current !== undefined && previousUpdatedAt.current !== updatedAt)
      refresh();
    previousUpdatedAt.current = updatedAt;
  }, [updatedAt, refresh]);
}

function useNewestEntry() {
  const { backend } = useRuntime();
  const [entry, setEntry] = useState(null);
  useEffect(() => listenToNewestFeedEntry(backend, setEntry, () => setEntry(null)), [backend]);
  return entry;
}

export function useFeed() {
  const feed = usePostList(FEED_REQUEST, { cachedPageCount: 3, isPinned: true });
  const { rows, status, isFetching, refresh } = feed;
  useRefreshOnTimelineChange(refresh);

  const entry = useNewestEntry();
  const firstPost = useEntity('posts', rows[0]);
  const blockedUserIds = useBlockedUserIds();
  // The server can leave an entry out of the page, so each entry is announced only once.
  const [announcedId, setAnnouncedId] = useState(null);
  const hasNewEntry =
    entry !== null &&
    status === 'ready' &&
    !isFetching &&
    entry.id !== announcedId &&
    !blockedUserIds.has(entry.authorId) &&
    entry.createdAt > (firstPost?.createdAt ?? 0) &&
    entry.id !== firstPost?.id;

  async function showNewPosts() {
    setAnnouncedId(entry.id);
    await refresh();
  }

  // An empty feed has no reading position to keep, so it reloads without asking.
  const entryIdForEmptyFeed = rows.length === 0 && status === 'ready' ? entry?.id : undefined;
  useEffect(() => {
    if (entryIdForEmptyFeed) refresh();
  }, [entryIdForEmptyFeed, refresh]);

  return { ...feed, hasNewPosts: hasNewEntry && rows.length > 0, showNewPosts };
}
