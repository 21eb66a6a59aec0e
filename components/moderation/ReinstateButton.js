import { useModerationWrite } from '../../hooks/moderation/useModeration';
import { useCanWrite } from '../../hooks/useAccount';
import { setSuspension } from '../../services/moderation';
import Button from '../Button';

export default function ReinstateButton({ user }) {
  const canWrite = useCanWrite();
  const { submit, isPending } = useModerationWrite(setSuspension, `Reinstated @${user.handle}`);
  return (
    <Button
      title="Reinstate"
      label={`Reinstate @${user.handle}`}
      variant="tinted"
      size="pill"
      isPending={isPending}
      isDisabled={!canWrite}
      onPress={() => submit({ userId: user.id, isSuspended: false })}
    />
  );
}
