import { useRuntime } from '../../hooks/useRuntime';
import { getUnsentMessages } from '../../stores/outbox';
import { formatQuantity } from '../../utils/text';
import { useOverlays } from '../overlays/useOverlays';

/** Returns a function that signs out, and asks first when that would erase unsent messages. */
export function useSignOut() {
  const { outbox, signOut } = useRuntime();
  const { confirmAction } = useOverlays();

  return async function confirmAndSignOut() {
    const unsentCount = getUnsentMessages(outbox.getState().messages).length;
    const isConfirmed =
      unsentCount === 0 ||
      (await confirmAction({
        title: `Sign out with ${formatQuantity(unsentCount, 'unsent message')}?`,
        message: 'Anything that hasn’t been sent will be deleted from this phone.',
        confirmTitle: 'Delete and sign out',
        cancelTitle: 'Stay signed in',
        isDestructive: true,
      }));
    if (isConfirmed) await signOut();
  };
}
