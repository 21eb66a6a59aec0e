import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useCanWrite, useWriteRestriction } from '../../hooks/useAccount';
import { useSendAttachment } from '../../hooks/messages/useSendAttachment';
import { useOpenScreen } from '../../hooks/useScreens';
import { useSave } from '../../hooks/useToggles';
import { playLightHaptic } from '../../utils/haptics';
import ActionDiscs from '../ActionDiscs';
import Button from '../Button';
import { useAddToList } from '../lists/useAddToList';

export default function ItemActions({ itemId }) {
  const isDisabled = !useCanWrite();
  const isSuspended = useWriteRestriction() === 'suspended';
  const openScreen = useOpenScreen();
  const addToList = useAddToList();
  const sendAttachment = useSendAttachment();
  const save = useSave(itemId);
  const openCompose = (kind) => openScreen('Compose', { kind, itemId });

  function toggleSave() {
    playLightHaptic();
    save.toggle();
  }

  const discActions = [
    {
      icon: 'gift-outline',
      title: 'Suggest',
      isDisabled,
      onPress: () => openCompose('suggestion'),
    },
    {
      icon: 'help-circle-outline',
      title: 'Request',
      isDisabled,
      onPress: () => openCompose('request'),
    },
    { icon: 'list-outline', title: 'Add to list', isDisabled, onPress: () => addToList(itemId) },
    {
      icon: 'paper-plane-outline',
      title: 'Send',
      isDisabled: isSuspended,
      onPress: () => sendAttachment({ itemId }),
    },
  ];
  return (
    <>
      <View style={styles.buttons}>
        <Button
          title="Post"
          icon="create-outline"
          isDisabled={isDisabled}
          style={styles.button}
          onPress={() => openCompose('post')}
        />
        <Button
          title={save.isSaved ? 'Saved' : 'Save'}
          icon={save.isSaved ? 'bookmark' : 'bookmark-outline'}
          variant="secondary"
          aria-selected={save.isSaved}
          isDisabled={save.isDisabled}
          style={styles.button}
          onPress={toggleSave}
        />
      </View>
      <ActionDiscs actions={discActions} />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm + 2 },
  button: { flex: 1 },
});
