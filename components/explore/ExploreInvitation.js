import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useInviteFriends } from '../../hooks/links/useInviteFriends';
import { useCanWrite } from '../../hooks/useAccount';
import { useOpenScreen } from '../../hooks/useScreens';
import Button from '../Button';
import EmptyState from '../states/EmptyState';

const INVITATIONS = {
  firstItem: {
    title: 'Be the first',
    message: 'Everything in Foyer comes from its members. Start with something you love.',
    actionTitle: 'Add the first item',
    routeName: 'ItemEditor',
  },
  firstPost: {
    title: 'A quiet week',
    message: 'Nobody has posted lately. Pass on something you love, and it will appear here.',
    actionTitle: 'Post something',
    routeName: 'Compose',
  },
};

/** `kind` is `firstItem` while the catalog is empty, otherwise `firstPost`. */
export default function ExploreInvitation({ kind }) {
  const { title, message, actionTitle, routeName } = INVITATIONS[kind];
  const openScreen = useOpenScreen();
  const inviteFriends = useInviteFriends();
  const canWrite = useCanWrite();
  return (
    <EmptyState isCompact icon="sparkles-outline" title={title} message={message}>
      <View style={styles.actions}>
        <Button
          title={actionTitle}
          isDisabled={!canWrite}
          onPress={() => openScreen(routeName, {})}
        />
        <Button title="Import your library" variant="tinted" onPress={() => openScreen('Import')} />
        <Button title="Invite friends" variant="plain" onPress={inviteFriends} />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  actions: { alignSelf: 'stretch', gap: SPACING.sm, marginTop: SPACING.md },
});
