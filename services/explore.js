import { orderBy, where } from 'firebase/firestore';

import { fetchPage } from './documents';
import { callFunction } from './requests';

/** Returns `{ sections, isCatalogEmpty }` with the entities of every section. */
export function fetchExplore(backend) {
  return callFunction(backend, 'getExplore', {});
}

/** Returns a page of the ids of the events that have not started, soonest first. */
export async function fetchUpcomingEventPage(backend, cursor) {
  const constraints = [where('startsAt', '>=', new Date()), orderBy('startsAt')];
  const { rows, nextCursor } = await fetchPage(backend, 'items', constraints, { cursor });
  return { rows: rows.map(({ id }) => id), items: rows, nextCursor };
}
