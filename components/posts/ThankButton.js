import { useThank } from '../../hooks/useToggles';
import { playLightHaptic } from '../../utils/haptics';
import { formatCount, formatQuantity } from '../../utils/text';
import Chip from '../Chip';
import ToggleIcon from '../ToggleIcon';

export default function ThankButton({ postId }) {
  const { isThanked, thankCount, isDisabled, toggle } = useThank('post', postId);
  const verb = isThanked ? 'Thanked' : 'Thank';

  function handlePress() {
    playLightHaptic();
    toggle();
  }

  return (
    <Chip
      title={thankCount > 0 ? `${verb} · ${formatCount(thankCount)}` : verb}
      label={`${verb}, ${formatQuantity(thankCount, 'thank')}`}
      leading={<ToggleIcon name="heart" isOn={isThanked} subjectId={postId} size={18} />}
      variant={isThanked ? 'tinted' : 'quiet'}
      isDisabled={isDisabled}
      onPress={handlePress}
    />
  );
}
