import { useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { fetchSavePage } from '../../services/saves';
import { hasEventEnded, MAX_OPEN_ENDED_DURATION_MS } from '../../utils/eventTimes';
import { usePagedQuery } from '../usePagedQuery';
import { useRuntime } from '../useRuntime';

const OFFLINE_PAGE_COUNT = 4;

/** Lists saved item ids. `view` is `all`, `upcoming` or a `saveStatus`. */
export function useSavedItems({ category, view, text }) {
  const { entities } = useRuntime();
  const [now] = useState(Date.now);
  const isUnfiltered = category === null && view === 'all' && text === '';
  const filter =
    view === 'upcoming'
      ? { eventsSince: now - MAX_OPEN_ENDED_DURATION_MS }
      : { category, saveStatus: view === 'all' ? null : view, text };
  const query = usePagedQuery({
    queryKey: ['saves', category, view, text],
    fetchPage: (backend, cursor) => fetchSavePage(backend, filter, cursor),
    cachedPageCount: isUnfiltered ? OFFLINE_PAGE_COUNT : Number(text === ''),
    isPinned: isUnfiltered,
    // Returning to a filter loads its first page again, not every page that was scrolled through.
    gcTime: 0,
  });
  const rows = useStore(
    entities,
    useShallow(({ items }) =>
      query.rows.filter(
        (id) => items[id].isSaved && (view !== 'upcoming' || !hasEventEnded(items[id], now)),
      ),
    ),
  );
  return { query: { ...query, rows }, isUnfiltered };
}
