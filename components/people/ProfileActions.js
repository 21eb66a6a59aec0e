import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useCanWrite } from '../../hooks/useAccount';
import { useOpenScreen } from '../../hooks/useScreens';
import ActionDiscs from '../ActionDiscs';
import Button from '../Button';
import FollowButton from './FollowButton';

export default function ProfileActions({ user, isOwn }) {
  const openScreen = useOpenScreen();
  const canWrite = useCanWrite();
  if (isOwn) {
    return (
      <ActionDiscs
        actions={[
          {
            icon: 'create-outline',
            title: 'Edit',
            isDisabled: !canWrite,
            onPress: () => openScreen('EditProfile'),
          },
          { icon: 'bookmark-outline', title: 'Saved', onPress: () => openScreen('Saved') },
          { icon: 'list-outline', title: 'Lists', onPress: () => openScreen('Lists') },
          { icon: 'settings-outline', title: 'Settings', onPress: () => openScreen('Settings') },
        ]}
      />
    );
  }
  return (
    <View style={styles.row}>
      <FollowButton user={user} style={styles.button} />
      <Button
        title="Message"
        variant="secondary"
        style={styles.button}
        onPress={() => openScreen('Thread', { userId: user.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  button: { flex: 1 },
});
