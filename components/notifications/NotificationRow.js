import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { useItem, useUser } from '../../hooks/useEntities';
import { useStyles } from '../../hooks/useTheme';
import { formatAge } from '../../utils/dates';
import { describeNotification, getNotificationIcon } from '../../utils/notificationLabels';
import { isolateText } from '../../utils/text';
import { getDisplayName } from '../../utils/userLabels';
import Icon from '../Icon';
import ItemThumbnail from '../items/ItemThumbnail';
import Avatar from '../people/Avatar';
import NamedSentence from '../people/NamedSentence';
import { UserRowSkeleton } from '../states/Skeletons';
import Text from '../Text';
import Touchable from '../Touchable';

const COVER_WIDTH = 36;

export function NotificationRowSkeleton() {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <UserRowSkeleton />
      </View>
    </View>
  );
}

function NotificationRow({ notification, onOpen }) {
  const styles = useStyles(createStyles);
  const actor = useUser(notification.actorId);
  const item = useItem(notification.itemId);
  if (!actor) return <NotificationRowSkeleton />;

  const isUnread = !notification.read;
  const phrase = describeNotification(notification);
  const age = formatAge(notification.createdAt);
  const sentence = `${getDisplayName(actor)} ${phrase}`;
  return (
    <Touchable
      label={[sentence, item?.title, age, isUnread && 'unread'].filter(Boolean).join(', ')}
      style={[styles.row, isUnread && styles.unreadRow]}
      onPress={() => onOpen(notification)}
    >
      <View>
        <Avatar user={actor} />
        <View style={styles.badge}>
          <Icon name={getNotificationIcon(notification)} size={11} color="onPrimary" />
        </View>
      </View>
      <View style={styles.text}>
        <NamedSentence user={actor}>{phrase}</NamedSentence>
        <Text variant="metadata" color="textSecondary" numberOfLines={1}>
          {item ? `${age} · ${isolateText(item.title)}` : age}
        </Text>
      </View>
      {item && <ItemThumbnail item={item} width={COVER_WIDTH} />}
      {isUnread && <View style={styles.dot} />}
    </Touchable>
  );
}

export default memo(NotificationRow);

const createStyles = (palette) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      padding: SPACING.md,
      paddingLeft: SPACING.xl,
      borderRadius: RADIUS.card,
    },
    unreadRow: { backgroundColor: palette.surface, boxShadow: palette.cardShadow },
    badge: {
      position: 'absolute',
      right: -5,
      bottom: -4,
      width: 23,
      height: 23,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      borderWidth: 2,
      borderColor: palette.surface,
      backgroundColor: palette.primary,
    },
    text: { flex: 1, gap: 2 },
    dot: {
      position: 'absolute',
      left: 6,
      width: 8,
      height: 8,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.link,
    },
  });
