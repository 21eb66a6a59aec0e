import { useSave } from '../../hooks/useToggles';
import { playLightHaptic } from '../../utils/haptics';
import IconButton from '../IconButton';
import ToggleIcon from '../ToggleIcon';

export default function SaveButton({ item, style }) {
  const { isSaved, isDisabled, toggle } = useSave(item.id);

  function handlePress() {
    playLightHaptic();
    toggle();
  }

  return (
    <IconButton
      label={`${isSaved ? 'Unsave' : 'Save'} ${item.title}`}
      isDisabled={isDisabled}
      style={style}
      onPress={handlePress}
    >
      <ToggleIcon name="bookmark" isOn={isSaved} subjectId={item.id} size={22} />
    </IconButton>
  );
}
