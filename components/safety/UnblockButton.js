import { useIsOffline } from '../../hooks/useConnectivity';
import { useWrite } from '../../hooks/useWrite';
import { setBlocked } from '../../services/safety';
import { describeError } from '../../utils/errors';
import Button from '../Button';
import { useOverlays } from '../overlays/useOverlays';

export default function UnblockButton({ user }) {
  const isOffline = useIsOffline();
  const { confirmAction, showToast } = useOverlays();
  const { submit, isPending } = useWrite((backend) => setBlocked(backend, user.id, false), {
    onCommit: () => showToast(`Unblocked @${user.handle}`),
    onError: (error) => showToast(describeError(error)),
  });

  async function confirmUnblock() {
    const isConfirmed = await confirmAction({
      title: `Unblock @${user.handle}?`,
      message: 'You’ll see each other’s posts and be able to message again. Follows don’t return.',
      confirmTitle: 'Unblock',
    });
    if (isConfirmed) submit();
  }

  return (
    <Button
      title="Unblock"
      label={`Unblock @${user.handle}`}
      variant="secondary"
      size="pill"
      isPending={isPending}
      isDisabled={isOffline}
      onPress={confirmUnblock}
    />
  );
}
