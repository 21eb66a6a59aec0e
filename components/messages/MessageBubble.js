import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { useStyles } from '../../hooks/useTheme';
import Text from '../Text';
import { ItemAttachment, ListAttachment } from './AttachmentCards';
import MessageStatus from './MessageStatus';

const CARD_WIDTH = 290;
// The chat library caps a message at 77% of its own width.
const CARD_WINDOW_FRACTION = 0.76;

function Attachment({ message, actions }) {
  const width = Math.min(CARD_WIDTH, useWindowDimensions().width * CARD_WINDOW_FRACTION);
  const pressHandlers = {
    onPress: () => actions.openAttachment(message),
    onLongPress: () => actions.showOptions(message),
  };
  return (
    <View style={{ width }}>
      {message.itemId ? (
        <ItemAttachment itemId={message.itemId} {...pressHandlers} />
      ) : (
        <ListAttachment listId={message.listId} {...pressHandlers} />
      )}
    </View>
  );
}

/** `actions` comes from `useMessageActions`. */
function MessageBubble({ message, isOwn, hasStatus, actions }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.message, isOwn && styles.ownMessage]}>
      {Boolean(message.itemId ?? message.listId) && (
        <Attachment message={message} actions={actions} />
      )}
      {Boolean(message.text) && (
        <View style={[styles.bubble, isOwn && styles.ownBubble]}>
          <Text color={isOwn ? 'onPrimary' : 'text'}>{message.text}</Text>
        </View>
      )}
      {hasStatus && <MessageStatus message={message} actions={actions} />}
    </View>
  );
}

export default memo(MessageBubble);

const createStyles = (palette) =>
  StyleSheet.create({
    message: { alignItems: 'flex-start', gap: SPACING.xs },
    // With the chat library's 16-point status column, the margin makes the gutter.
    ownMessage: { alignItems: 'flex-end', marginRight: SPACING.xs },
    bubble: {
      maxWidth: '100%',
      paddingHorizontal: 14,
      paddingVertical: 11,
      borderRadius: RADIUS.card,
      backgroundColor: palette.surface,
    },
    ownBubble: { backgroundColor: palette.primary },
  });
