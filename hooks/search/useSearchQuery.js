import { isSearchable } from '../../services/search';
import { useIsOffline } from '../useConnectivity';
import { usePagedQuery } from '../usePagedQuery';

function keepPreviousRows(previousData) {
  return previousData?.pages[0].rows.length > 0 ? previousData : undefined;
}

/**
 * A paged query for `text`, idle while it is blank. Each text has its own query, so a late response
 * cannot replace newer results; the previous rows stay on screen until the new ones arrive.
 */
export function useSearchQuery({ scope, text, fetchPage }) {
  const isEnabled = isSearchable(text);
  const isOffline = useIsOffline();
  return usePagedQuery({
    queryKey: ['search', scope, text.trim()],
    fetchPage,
    isEnabled,
    staleTime: 0,
    placeholderData: isEnabled && !isOffline ? keepPreviousRows : undefined,
  });
}
