import { StyleSheet } from 'react-native';

import { SPACING, TOUCH_TARGET } from '../../constants/layout';
import { useEntity } from '../../hooks/useEntities';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import { useRuntime } from '../../hooks/useRuntime';
import { useThank } from '../../hooks/useToggles';
import { playLightHaptic } from '../../utils/haptics';
import { formatCount, formatQuantity } from '../../utils/text';
import Chip from '../Chip';
import Text from '../Text';
import ToggleIcon from '../ToggleIcon';
import Touchable from '../Touchable';

/** A chip on a post, and a heart with a count on a comment. An author sees only the count. */
export default function ThankButton({ targetType, targetId }) {
  const { isThanked, thankCount, isDisabled, toggle } = useThank(targetType, targetId);
  const isOwn = useRuntime().userId === useEntity(`${targetType}s`, targetId).authorId;
  const isCompact = useIsCompactWindow();
  const verb = isThanked ? 'Thanked' : 'Thank';
  const countLabel = formatQuantity(thankCount, 'thank');
  const actionTitle = thankCount > 0 ? `${verb} · ${formatCount(thankCount)}` : verb;
  const fullTitle = isOwn ? countLabel : actionTitle;
  const heart = <ToggleIcon name="heart" isOn={isThanked} subjectId={targetId} size={18} />;

  function handlePress() {
    playLightHaptic();
    toggle();
  }

  if (targetType === 'comment') {
    return (
      <Touchable
        label={`${verb} comment, ${countLabel}`}
        isDisabled={isDisabled}
        style={[styles.compact, isOwn && thankCount > 0 && styles.legible]}
        onPress={handlePress}
      >
        {heart}
        {thankCount > 0 && (
          <Text variant="chip" color={isThanked ? 'link' : 'textSecondary'}>
            {formatCount(thankCount)}
          </Text>
        )}
      </Touchable>
    );
  }
  return (
    <Chip
      title={isCompact ? formatCount(thankCount) : fullTitle}
      style={isOwn && styles.legible}
      label={`${verb}, ${countLabel}`}
      leading={heart}
      variant={isThanked ? 'tinted' : 'quiet'}
      isDisabled={isDisabled}
      onPress={handlePress}
    />
  );
}

const styles = StyleSheet.create({
  legible: { opacity: 1 },
  compact: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
});
