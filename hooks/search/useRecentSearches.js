import { useCallback, useState } from 'react';

import { normalizeTitle } from '../../functions/shared/search';
import { useRuntime } from '../useRuntime';

const CACHE_KEY = 'recentSearches';
const MAX_SEARCH_COUNT = 8;

/** Keeps the member's last searches in their cache, which sign-out erases. */
export function useRecentSearches() {
  const { cache } = useRuntime();
  const [searches, setSearches] = useState(() => cache.getRows(CACHE_KEY) ?? []);

  const storeSearches = useCallback(
    (rows) => {
      cache.setList({ key: CACHE_KEY, rows, entityIds: [], isPinned: true });
      setSearches(rows);
    },
    [cache],
  );

  const addSearch = useCallback(
    (text) => {
      const normalizedText = normalizeTitle(text);
      if (normalizedText === '') return;
      const otherSearches = (cache.getRows(CACHE_KEY) ?? []).filter(
        (search) => normalizeTitle(search) !== normalizedText,
      );
      storeSearches([text.trim(), ...otherSearches].slice(0, MAX_SEARCH_COUNT));
    },
    [cache, storeSearches],
  );

  return { searches, addSearch, clearSearches: () => storeSearches([]) };
}
