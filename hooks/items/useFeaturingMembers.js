import { fetchFeaturingMembers } from '../../services/itemLists';
import { useBlockedUserIds } from '../useAccount';
import { usePagedQuery } from '../usePagedQuery';

/** Lists the ids of the members who feature `artistId` as their own artist name. */
export function useFeaturingMembers(artistId) {
  const blockedUserIds = useBlockedUserIds();
  const query = usePagedQuery({
    queryKey: ['items', 'featuringMembers', artistId],
    fetchPage: (backend, cursor) => fetchFeaturingMembers(backend, artistId, cursor),
    staleTime: 0,
  });
  return { ...query, rows: query.rows.filter((id) => !blockedUserIds.has(id)) };
}
