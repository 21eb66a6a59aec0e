import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AVATAR_SIZE, RADIUS, SPACING } from '../../constants/layout';
import { useItem, useUser } from '../../hooks/useEntities';
import { useRuntime } from '../../hooks/useRuntime';
import { useOpenScreen } from '../../hooks/useScreens';
import { useStyles } from '../../hooks/useTheme';
import { formatAge } from '../../utils/dates';
import { getMessagePreview } from '../../utils/messages';
import { getDisplayName } from '../../utils/userLabels';
import Card from '../Card';
import Avatar from '../people/Avatar';
import { UserRowSkeleton } from '../states/Skeletons';
import Text from '../Text';

const UNSENT_LABELS = { pending: 'Pending', failed: 'Not sent' };

function ConversationRow({ otherUserId, lastMessage, isUnread }) {
  const styles = useStyles(createStyles);
  const { userId } = useRuntime();
  const openScreen = useOpenScreen();
  const user = useUser(otherUserId);
  const item = useItem(lastMessage.itemId);
  const name = user ? getDisplayName(user) : 'Member';
  const preview = getMessagePreview(lastMessage, { userId, item });
  const status = UNSENT_LABELS[lastMessage.state] ?? formatAge(lastMessage.sentAt);

  return (
    <Card
      label={[name, isUnread && 'unread', preview, status].filter(Boolean).join(', ')}
      style={styles.card}
      onPress={() => openScreen('Thread', { userId: otherUserId })}
    >
      <Avatar user={user} size={AVATAR_SIZE.row} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="name" numberOfLines={1} style={styles.text}>
            {name}
          </Text>
          <Text
            variant="metadata"
            color={lastMessage.state === 'failed' ? 'error' : 'textSecondary'}
          >
            {status}
          </Text>
        </View>
        <View style={styles.line}>
          <Text
            color={isUnread ? 'text' : 'textSecondary'}
            numberOfLines={1}
            style={[styles.text, isUnread && styles.unreadText]}
          >
            {preview}
          </Text>
          {isUnread && <View style={styles.unreadDot} />}
        </View>
      </View>
    </Card>
  );
}

export default memo(ConversationRow);

export function ConversationRowSkeleton() {
  return (
    <Card>
      <UserRowSkeleton />
    </Card>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 13 },
    lines: { flex: 1, gap: 2 },
    line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    text: { flex: 1, textAlign: 'left' },
    unreadText: { fontWeight: '600' },
    unreadDot: { width: 10, height: 10, borderRadius: RADIUS.pill, backgroundColor: palette.link },
  });
