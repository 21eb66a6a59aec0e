import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getDistinctIds } from '../../functions/shared/arrays';
import { buildSearchTerms, parseSearchQuery } from '../../functions/shared/search';
import { usePeopleSearch } from '../search/usePeopleSearch';
import { useBlockedUserIds } from '../useAccount';
import { useIsOffline } from '../useConnectivity';
import { useRuntime } from '../useRuntime';
import { useFollowList } from './useFollowList';

function isSearchMatch(user, text) {
  const terms = buildSearchTerms([user.displayName, user.handle]);
  return parseSearchQuery(text).every((term) => terms.includes(term));
}

/**
 * Lists `leadingIds`, the people whom the member follows and any other `selectedIds`. With `text`,
 * lists the matches among those, and then among all members unless the app is offline.
 */
export function usePickerPeople({ text, leadingIds, selectedIds }) {
  const { entities, userId } = useRuntime();
  const isOffline = useIsOffline();
  const blockedUserIds = useBlockedUserIds();
  const following = useFollowList(
    { userId, relation: 'following' },
    { cachedPageCount: 2, isPinned: true },
  );
  const search = usePeopleSearch(text);
  const isSearching = text !== '';

  function selectRows({ users }) {
    const isSelectable = (id) => id !== userId && !blockedUserIds.has(id) && !users[id]?.deletedAt;
    const knownIds = [...leadingIds, ...following.rows, ...selectedIds].filter(isSelectable);
    if (!isSearching) return getDistinctIds(knownIds);
    const knownMatches = knownIds.filter((id) => users[id] && isSearchMatch(users[id], text));
    return getDistinctIds([...knownMatches, ...search.rows.filter(isSelectable)]);
  }

  const rows = useStore(entities, useShallow(selectRows));
  return { ...(isSearching && !isOffline ? search : following), rows };
}
