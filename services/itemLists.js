import { orderBy, where } from 'firebase/firestore';

import { hasEventEnded, MAX_OPEN_ENDED_DURATION_MS } from '../utils/eventTimes';
import { fetchDocuments, fetchPage } from './documents';
import { getCategoryFilters } from './search';

const NEWEST_FIRST = orderBy('createdAt', 'desc');

function toItemPage(items, nextCursor) {
  return { rows: items.map(({ id }) => id), items, nextCursor };
}

async function fetchItemPage(backend, constraints, cursor) {
  const page = await fetchPage(backend, 'items', constraints, { cursor });
  return toItemPage(page.rows, page.nextCursor);
}

export function fetchNewestItems(backend, category, cursor) {
  return fetchItemPage(backend, [...getCategoryFilters(category), NEWEST_FIRST], cursor);
}

/** Lists an artist's works, the oldest first. */
export function fetchArtistWorks(backend, artistId, cursor) {
  const filters = [where('creatorIds', 'array-contains', artistId), where('type', '==', 'work')];
  return fetchItemPage(backend, [...filters, orderBy('year')], cursor);
}

/** Lists an artist's events, the latest first. */
export function fetchArtistEvents(backend, artistId, cursor) {
  const filters = [where('creatorIds', 'array-contains', artistId), where('type', '==', 'event')];
  return fetchItemPage(backend, [...filters, orderBy('startsAt', 'desc')], cursor);
}

/** Lists the events at a place that have not ended, in order of their start. */
export async function fetchUpcomingEvents(backend, venueId, cursor) {
  const now = Date.now();
  const earliestStart = now - MAX_OPEN_ENDED_DURATION_MS;
  const fetchEventsFrom = (field, time, pageCursor) =>
    fetchItemPage(
      backend,
      [where('venueId', '==', venueId), where(field, '>=', new Date(time)), orderBy(field)],
      pageCursor,
    );
  const [upcoming, unfinished] = await Promise.all([
    fetchEventsFrom('startsAt', earliestStart, cursor),
    cursor ? { items: [] } : fetchEventsFrom('endsAt', now),
  ]);
  const runningEvents = unfinished.items.filter((event) => event.startsAt < earliestStart);
  const events = [...runningEvents, ...upcoming.items].filter(
    (event) => !hasEventEnded(event, now),
  );
  return toItemPage(events, upcoming.nextCursor);
}

/** Lists the ids of the members whose profile features `artistId`. */
export async function fetchFeaturingMembers(backend, artistId, cursor) {
  const filters = [where('featuredArtistIds', 'array-contains', artistId)];
  const { rows: users, nextCursor } = await fetchPage(backend, 'users', filters, { cursor });
  return { rows: users.map(({ id }) => id), users, nextCursor };
}

/** Lists the items that the member saved or added most recently, as one page. */
export async function fetchRecentItems(backend) {
  const fetchOwnNewest = (path, ownerField) =>
    fetchPage(backend, path, [where(ownerField, '==', backend.userId), NEWEST_FIRST]);
  const [saves, addedItems] = await Promise.all([
    fetchOwnNewest('saves', 'userId'),
    fetchOwnNewest('items', 'createdBy'),
  ]);
  const saveTimes = new Map(saves.rows.map((save) => [save.itemId, save.createdAt]));
  const savedItems = await fetchDocuments(backend, 'items', [...saveTimes.keys()]);
  const getTime = (item) => saveTimes.get(item.id) ?? item.createdAt;
  const items = [...savedItems, ...addedItems.rows];
  return toItemPage(
    items.sort((first, second) => getTime(second) - getTime(first)),
    null,
  );
}
