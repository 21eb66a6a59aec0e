import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AVATAR_SIZE, SPACING } from '../../constants/layout';
import { useUser } from '../../hooks/useEntities';
import { useRuntime } from '../../hooks/useRuntime';
import { useOpenScreen } from '../../hooks/useScreens';
import { UserRowSkeleton } from '../states/Skeletons';
import Touchable from '../Touchable';
import FollowButton from './FollowButton';
import UserSummary from './UserSummary';

/** Opens the member's profile, with Follow beside it. `onOpen` is called as it opens. */
function UserRow({ userId, onOpen }) {
  const user = useUser(userId);
  const ownUserId = useRuntime().userId;
  const openScreen = useOpenScreen();
  if (!user) return <UserRowSkeleton />;
  if (user.deletedAt) return null;

  function openProfile() {
    onOpen?.(userId);
    openScreen('Profile', { userId });
  }

  return (
    <View style={styles.row}>
      <Touchable
        label={`${user.displayName}, @${user.handle}`}
        style={styles.summary}
        onPress={openProfile}
      >
        <UserSummary user={user} avatarSize={AVATAR_SIZE.row} />
      </Touchable>
      {userId !== ownUserId && <FollowButton user={user} size="pill" />}
    </View>
  );
}

export default memo(UserRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  summary: { flex: 1 },
});
