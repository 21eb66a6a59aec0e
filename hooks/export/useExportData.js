import { useMutation } from '@tanstack/react-query';
import { format } from 'date-fns/format';

import { fetchMemberData } from '../../services/exportData';
import { useShareSheet } from '../links/useShareSheet';
import { useRuntime } from '../useRuntime';

/** `submit()` loads the member's data and, if the screen is still open, shares it as a JSON file. */
export function useExportData() {
  const { backend } = useRuntime();
  const { shareFile } = useShareSheet();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => fetchMemberData(backend),
    networkMode: 'always',
    gcTime: 0,
  });

  function shareData(data) {
    shareFile({
      fileName: `foyer-${data.profile.handle}-${format(Date.now(), 'yyyy-MM-dd')}.json`,
      mimeType: 'application/json',
      text: JSON.stringify(data, null, 2),
    });
  }

  function submit() {
    if (!isPending) mutate(undefined, { onSuccess: shareData });
  }

  return { submit, isPending, error };
}
