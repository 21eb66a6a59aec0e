import { useMemo } from 'react';

import { searchPeople } from '../../services/search';
import { useBlockedUserIds } from '../useAccount';
import { useSearchQuery } from './useSearchQuery';

/** Lists the ids of members who match `text`, which the caller debounces. Blank text lists none. */
export function usePeopleSearch(text) {
  const blockedUserIds = useBlockedUserIds();
  const query = useSearchQuery({
    scope: 'people',
    text,
    fetchPage: (backend, cursor) => searchPeople(backend, { text }, cursor),
  });
  const rows = useMemo(
    () => query.rows.filter((id) => !blockedUserIds.has(id)),
    [query.rows, blockedUserIds],
  );
  return { ...query, rows };
}
