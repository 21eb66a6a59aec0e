import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AVATAR_SIZE, RADIUS, SPACING, TOUCH_TARGET } from '../../constants/layout';
import { useEntity, useUser } from '../../hooks/useEntities';
import { useOpenScreen } from '../../hooks/useScreens';
import { useStyles } from '../../hooks/useTheme';
import { formatAge } from '../../utils/dates';
import { getDisplayName } from '../../utils/userLabels';
import Card from '../Card';
import IconButton from '../IconButton';
import Avatar from '../people/Avatar';
import NamedSentence from '../people/NamedSentence';
import ThankButton from '../posts/ThankButton';
import { UserRowSkeleton } from '../states/Skeletons';
import Text from '../Text';
import CommentMenuButton from './CommentMenuButton';

function CommentRow({ commentId, onEdit }) {
  const styles = useStyles(createStyles);
  const comment = useEntity('comments', commentId);
  const author = useUser(comment.authorId);
  const openScreen = useOpenScreen();

  if (comment.status === 'deleted') {
    return (
      <View style={styles.placeholder}>
        <Text color="textSecondary">Comment deleted</Text>
      </View>
    );
  }
  if (!author) return <UserRowSkeleton />;

  const authorName = getDisplayName(author);
  return (
    <View style={styles.row}>
      <IconButton
        label={`Profile of ${authorName}`}
        isDisabled={Boolean(author.deletedAt)}
        onPress={() => openScreen('Profile', { userId: author.id })}
      >
        <Avatar user={author} size={AVATAR_SIZE.small} />
      </IconButton>
      <Card style={styles.bubble}>
        <View style={styles.header}>
          <View style={styles.byline}>
            <NamedSentence user={author} numberOfLines={1} style={styles.name} />
            <Text variant="metadata" color="textSecondary">
              {formatAge(comment.createdAt)}
              {comment.editedAt !== null && ' · edited'}
            </Text>
          </View>
          <ThankButton targetType="comment" targetId={commentId} />
          <CommentMenuButton comment={comment} authorName={authorName} onEdit={onEdit} />
        </View>
        <Text selectable style={styles.text}>
          {comment.text}
        </Text>
      </Card>
    </View>
  );
}

export default memo(CommentRow);

const createStyles = (palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACING.xs, marginLeft: -SPACING.xs },
    bubble: { flex: 1, padding: 0 },
    header: { flexDirection: 'row', alignItems: 'flex-start', paddingLeft: 14 },
    byline: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      columnGap: SPACING.sm,
      paddingVertical: 11,
    },
    name: { maxWidth: '100%' },
    text: { marginTop: -SPACING.sm, marginBottom: SPACING.md, marginHorizontal: 14 },
    placeholder: {
      marginLeft: TOUCH_TARGET,
      paddingHorizontal: 14,
      paddingVertical: 10,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: palette.inputBorder,
    },
  });
