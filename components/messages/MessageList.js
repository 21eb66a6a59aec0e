import { Chat, defaultTheme } from '@flyerhq/react-native-chat-ui';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { TEXT_VARIANTS } from '../../constants/typography';
import { useRuntime } from '../../hooks/useRuntime';
import { useStyles } from '../../hooks/useTheme';
import { formatThreadTime } from '../../utils/messages';
import ListFooter from '../states/ListFooter';
import MessageBubble from './MessageBubble';
import MessageCell from './MessageCell';
import { useMessageActions } from './useMessageActions';

// The composer is a sibling of the list, so that it outlives the list's loading and empty states.
const renderNothing = () => null;
const renderBubble = ({ child }) => child;

/** Times never rise towards older rows, because the library keys its date headings by their text. */
function toChatMessages(messages, userId) {
  const newestSentId = messages.find(
    ({ senderId, state }) => senderId === userId && state === 'sent',
  )?.id;
  let createdAt = 0;
  return [...messages]
    .reverse()
    .map((message) => {
      createdAt = Math.max(createdAt, message.sentAt);
      const hasStatus = message.state !== 'sent' || message.id === newestSentId;
      const author = { id: message.senderId };
      return {
        type: 'custom',
        id: message.id,
        author,
        createdAt,
        metadata: { message, hasStatus },
      };
    })
    .reverse();
}

/** Shows the rows of `useThread`, the newest at the bottom, and loads older ones on scroll. */
export default function MessageList({ thread }) {
  const { userId } = useRuntime();
  const theme = useStyles(createTheme);
  const actions = useMessageActions();
  const user = useMemo(() => ({ id: userId }), [userId]);
  const messages = useMemo(() => toChatMessages(thread.rows, userId), [thread.rows, userId]);

  const renderMessage = ({ author, metadata }) => (
    <MessageBubble {...metadata} isOwn={author.id === userId} actions={actions} />
  );

  // The library's onEndReached ignores a scroll that reaches the very end.
  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const isNearOldest = contentSize.height - contentOffset.y < 2 * layoutMeasurement.height;
    if (isNearOldest && !thread.error) thread.loadMore();
  }

  return (
    <Chat
      messages={messages}
      user={user}
      theme={theme}
      usePreviewData={false}
      customBottomComponent={renderNothing}
      customDateHeaderText={formatThreadTime}
      renderBubble={renderBubble}
      renderCustomMessage={renderMessage}
      onMessagePress={({ metadata }) => actions.activate(metadata.message)}
      onMessageLongPress={({ metadata }) => actions.showOptions(metadata.message)}
      flatListProps={{
        testID: 'thread',
        CellRendererComponent: MessageCell,
        initialNumToRender: 15,
        contentContainerStyle: styles.content,
        keyboardShouldPersistTaps: 'handled',
        ListFooterComponent: <ListFooter query={thread} />,
        onScroll: handleScroll,
      }}
    />
  );
}

const createTheme = (palette) => ({
  ...defaultTheme,
  colors: { ...defaultTheme.colors, background: palette.background, primary: palette.primary },
  fonts: {
    ...defaultTheme.fonts,
    // The negative margins reduce the library's fixed spacing around a date heading.
    dateDividerTextStyle: {
      ...TEXT_VARIANTS.metadata,
      color: palette.textSecondary,
      marginTop: -SPACING.sm,
      marginBottom: -SPACING.xl,
    },
  },
});

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: SPACING.sm },
});
