import { StyleSheet } from 'react-native';

import { SPACING, TOUCH_TARGET } from '../../constants/layout';
import { CHROME_FONT_SCALE } from '../../constants/typography';
import { useUser } from '../../hooks/useEntities';
import { useOpenScreen } from '../../hooks/useScreens';
import { getDisplayName } from '../../utils/userLabels';
import ScreenHeader from '../frame/ScreenHeader';
import IconButton from '../IconButton';
import { useOverlays } from '../overlays/useOverlays';
import Avatar from '../people/Avatar';
import { useSafetyActions } from '../safety/useSafetyActions';
import Text from '../Text';
import Touchable from '../Touchable';

const HEADER_AVATAR_SIZE = 40;

export default function ThreadHeader({ userId, isBlocked }) {
  const user = useUser(userId);
  const openScreen = useOpenScreen();
  const { showMenu } = useOverlays();
  const { getBlockAction, getReportAction } = useSafetyActions();
  const name = user ? getDisplayName(user) : 'Member';
  const openProfile = () => openScreen('Profile', { userId });

  function showOptions() {
    showMenu(name, [
      { icon: 'person-outline', title: 'View profile', onPress: openProfile },
      getReportAction({ targetType: 'user', targetId: userId }),
      !isBlocked && getBlockAction(userId),
    ]);
  }

  const title = (
    <Touchable label={`${name}, profile`} style={styles.title} onPress={openProfile}>
      <Avatar user={user} size={HEADER_AVATAR_SIZE} />
      <Text
        variant="header"
        color="onPrimary"
        numberOfLines={1}
        maxFontSizeMultiplier={CHROME_FONT_SCALE}
        style={styles.name}
      >
        {name}
      </Text>
    </Touchable>
  );
  const actions = !user?.deletedAt && (
    <IconButton
      variant="header"
      icon="ellipsis-horizontal"
      label="Conversation options"
      onPress={showOptions}
    />
  );
  return <ScreenHeader title={title} actions={actions} />;
}

const styles = StyleSheet.create({
  title: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  name: { flexShrink: 1 },
});
