import { useMemo } from 'react';

import { fetchFollowPage } from '../../services/follows';
import { useBlockedUserIds } from '../useAccount';
import { usePagedQuery } from '../usePagedQuery';

/** Lists user ids; `relation` is `followers` or `following`. */
export function useFollowList({ userId, relation }, options) {
  const blockedUserIds = useBlockedUserIds();
  const query = usePagedQuery({
    queryKey: ['follows', userId, relation],
    fetchPage: (backend, cursor) => fetchFollowPage(backend, { userId, relation }, cursor),
    staleTime: 0,
    ...options,
  });
  const rows = useMemo(
    () => query.rows.filter((id) => !blockedUserIds.has(id)),
    [query.rows, blockedUserIds],
  );
  return { ...query, rows };
}
