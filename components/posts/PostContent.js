import { StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_TARGET } from '../../constants/layout';
import { useOpenScreen } from '../../hooks/useScreens';
import { describeItem } from '../../utils/itemLabels';
import Icon from '../Icon';
import ItemCaption from '../items/ItemCaption';
import ItemThumbnail from '../items/ItemThumbnail';
import Text from '../Text';
import Touchable from '../Touchable';
import AudienceLine from './AudienceLine';
import PostAuthor from './PostAuthor';

const COVER_WIDTH = 76;
const PREVIEW_NOTE_LINE_COUNT = 6;

function PostItem({ item, onOpenPost }) {
  const openScreen = useOpenScreen();
  const openItem = () => openScreen('Item', { itemId: item.id });
  return (
    <View style={styles.item}>
      <Touchable label={`Open ${item.title}`} onPress={openItem}>
        <ItemThumbnail item={item} width={COVER_WIDTH} />
      </Touchable>
      <Touchable
        label={onOpenPost ? `Post about ${describeItem(item)}` : describeItem(item)}
        style={styles.caption}
        onPress={onOpenPost ?? openItem}
      >
        <ItemCaption item={item} titleVariant="title" titleLineCount={3} />
      </Touchable>
    </View>
  );
}

function RequestLink({ requestId }) {
  const openScreen = useOpenScreen();
  return (
    <Touchable
      label="In answer to a request"
      style={styles.requestLink}
      onPress={() => openScreen('Post', { postId: requestId })}
    >
      <Icon name="return-down-forward" size={16} color="link" />
      <Text variant="chip" color="link" style={styles.requestLinkTitle}>
        In answer to a request
      </Text>
    </Touchable>
  );
}

/** The rows of a post's card above its actions. With `onOpenPost`, the note is a preview. */
export default function PostContent({ post, item, onOpenPost }) {
  const isRequest = post.kind === 'request';
  const itemRow = item && <PostItem item={item} onOpenPost={onOpenPost} />;
  return (
    <>
      <PostAuthor post={post} />
      {!post.isPublic && <AudienceLine post={post} />}
      {post.answersRequestId && <RequestLink requestId={post.answersRequestId} />}
      {!isRequest && itemRow}
      {post.note !== '' && (
        <View style={styles.text}>
          {Boolean(post.topic) && <Text variant="title">{post.topic}</Text>}
          <Text
            selectable={!onOpenPost}
            numberOfLines={onOpenPost ? PREVIEW_NOTE_LINE_COUNT : undefined}
          >
            {post.note}
          </Text>
        </View>
      )}
      {isRequest && itemRow}
    </>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: 14 },
  caption: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  text: { gap: SPACING.xs },
  requestLink: {
    minHeight: TOUCH_TARGET,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginVertical: -SPACING.md,
  },
  requestLinkTitle: { flexShrink: 1 },
});
