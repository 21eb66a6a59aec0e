import { fetchReportPage, fetchSuspendedPage } from '../../services/moderation';
import { describeError } from '../../utils/errors';
import { usePagedQuery } from '../usePagedQuery';
import { useRuntime } from '../useRuntime';
import { useWrite } from '../useWrite';

const REASON_MESSAGES = {
  'not-moderator': 'Only a moderator can do that.',
  'already-resolved': 'Another moderator has already dealt with this report.',
  'target-is-moderator': 'A moderator can’t be suspended.',
};

export function describeModerationError(error) {
  return describeError(error, REASON_MESSAGES);
}

export function useOpenReports() {
  return usePagedQuery({
    queryKey: ['moderation', 'reports'],
    fetchPage: fetchReportPage,
    staleTime: 0,
  });
}

export function useSuspendedAccounts() {
  return usePagedQuery({
    queryKey: ['moderation', 'suspended'],
    fetchPage: fetchSuspendedPage,
    staleTime: 0,
  });
}

/** Returns a function that reloads all queries, since a moderator's change can show in any. */
export function useReloadQueries() {
  const { queryClient } = useRuntime();
  return () => queryClient.invalidateQueries();
}

/** Like `useWrite`, for a button in a moderation list: a toast reports either outcome. */
export function useModerationWrite(performWrite, successMessage) {
  const { showToast } = useRuntime().overlays;
  const reloadQueries = useReloadQueries();

  function reportOutcome(message) {
    showToast(message);
    reloadQueries();
  }

  return useWrite(performWrite, {
    onCommit: () => reportOutcome(successMessage),
    onError: (error) => reportOutcome(describeModerationError(error)),
  });
}
