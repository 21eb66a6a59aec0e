import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, SPACING, TOUCH_TARGET } from '../../constants/layout';
import { LIMITS } from '../../functions/shared/limits';
import { messageTextSchema } from '../../functions/shared/schemas/messages';
import { useEnqueueMessage } from '../../hooks/messages/useEnqueueMessage';
import { useOpenForResult } from '../../hooks/useScreens';
import { useStyles } from '../../hooks/useTheme';
import FieldFooter from '../forms/FieldFooter';
import TextInput from '../forms/TextInput';
import { useDiscardGuard } from '../forms/useDiscardGuard';
import IconButton from '../IconButton';

/** Holds the draft itself, so that typing renders nothing else. It works offline. */
export default function MessageComposer({ recipientId }) {
  const styles = useStyles(createStyles);
  const { bottom } = useSafeAreaInsets();
  const enqueueMessage = useEnqueueMessage();
  const openForResult = useOpenForResult();
  const [draft, setDraft] = useState('');
  const hasDraft = draft.trim() !== '';
  const { data: text, error } = messageTextSchema.safeParse(draft);
  useDiscardGuard(hasDraft);

  function sendText() {
    if (enqueueMessage({ recipientId, text })) setDraft('');
  }

  async function sendItem() {
    const itemId = await openForResult('ItemPicker', { title: 'Send an item' });
    if (itemId) enqueueMessage({ recipientId, itemId });
  }

  return (
    <View style={[styles.bar, { paddingBottom: bottom + SPACING.md }]}>
      {hasDraft && error && (
        <FieldFooter
          error={error.issues[0].message}
          value={draft}
          characterLimit={LIMITS.messageText}
        />
      )}
      <View style={styles.row}>
        <IconButton variant="tinted" icon="add" label="Send an item" onPress={sendItem} />
        <TextInput
          multiline
          label="Message"
          placeholder="Message"
          value={draft}
          style={styles.input}
          onChangeText={setDraft}
        />
        <IconButton
          variant="primary"
          icon="arrow-up"
          label="Send message"
          isDisabled={!text}
          onPress={sendText}
        />
      </View>
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    bar: {
      gap: SPACING.sm,
      paddingTop: SPACING.md,
      paddingHorizontal: GUTTER,
      borderTopWidth: 1,
      borderTopColor: palette.divider,
      backgroundColor: palette.surface,
    },
    row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
    input: {
      flex: 1,
      minHeight: TOUCH_TARGET,
      maxHeight: 132,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
      borderRadius: TOUCH_TARGET / 2,
      backgroundColor: palette.background,
    },
  });
