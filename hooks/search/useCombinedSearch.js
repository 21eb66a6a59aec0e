import { useMemo } from 'react';

import { searchItemsAndPeople } from '../../services/search';
import { useBlockedUserIds } from '../useAccount';
import { useSearchQuery } from './useSearchQuery';

/** Lists `{ id, kind }` rows of items and people. */
export function useCombinedSearch(text) {
  const blockedUserIds = useBlockedUserIds();
  const query = useSearchQuery({
    scope: 'all',
    text,
    fetchPage: (backend, cursor) => searchItemsAndPeople(backend, text, cursor),
  });
  const rows = useMemo(
    () => query.rows.filter(({ id, kind }) => kind === 'items' || !blockedUserIds.has(id)),
    [query.rows, blockedUserIds],
  );
  return { ...query, rows };
}
