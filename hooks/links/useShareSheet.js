import { useRuntime } from '../useRuntime';

/** Returns the share sheet's `shareText` and `shareFile`, which report a failure in a toast. */
export function useShareSheet() {
  const { adapters, overlays } = useRuntime();
  const reportFailure = () => overlays.showToast('Sharing didn’t work. Please try again.');
  return {
    shareText: (message) => adapters.sharing.shareText(message).catch(reportFailure),
    shareFile: (file) => adapters.sharing.shareFile(file).catch(reportFailure),
  };
}
