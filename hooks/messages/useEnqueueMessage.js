import { useRuntime } from '../useRuntime';

/** Returns a function that puts a message in the outbox, and tells whether it was stored. */
export function useEnqueueMessage() {
  const { outbox, overlays } = useRuntime();
  return function enqueueMessage(message) {
    try {
      outbox.enqueueMessage(message);
      return true;
    } catch {
      overlays.showToast(
        'The message couldn’t be saved. Free some space on your phone and try again.',
      );
      return false;
    }
  };
}
