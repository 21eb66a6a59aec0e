import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useEntity, useItem } from '../../hooks/useEntities';
import { useOpenScreen } from '../../hooks/useScreens';
import { describeItem } from '../../utils/itemLabels';
import Card from '../Card';
import ItemCaption from '../items/ItemCaption';
import ItemThumbnail from '../items/ItemThumbnail';
import Text from '../Text';
import Touchable from '../Touchable';
import PostActions from './PostActions';
import PostAuthor from './PostAuthor';

const COVER_WIDTH = 76;
const NOTE_LINE_COUNT = 6;

/** The cover opens the item, and the rest of the card opens the post. */
function PostCard({ postId, isItemHidden = false }) {
  const post = useEntity('posts', postId);
  const item = useItem(post.itemId);
  const openScreen = useOpenScreen();
  const openPost = () => openScreen('Post', { postId });
  return (
    // Screen readers skip this surface and reach the controls inside it.
    <Pressable accessible={false} tabIndex={-1} onPress={openPost}>
      <Card style={styles.card}>
        <PostAuthor post={post} />
        {item && !isItemHidden && (
          <View style={styles.item}>
            <Touchable
              label={`Open ${item.title}`}
              onPress={() => openScreen('Item', { itemId: item.id })}
            >
              <ItemThumbnail item={item} width={COVER_WIDTH} />
            </Touchable>
            <Touchable
              label={`Post about ${describeItem(item)}`}
              style={styles.caption}
              onPress={openPost}
            >
              <ItemCaption item={item} titleVariant="title" titleLineCount={3} />
            </Touchable>
          </View>
        )}
        {Boolean(post.topic || post.note) && (
          <View style={styles.text}>
            {Boolean(post.topic) && <Text variant="title">{post.topic}</Text>}
            <Text numberOfLines={NOTE_LINE_COUNT}>{post.note}</Text>
          </View>
        )}
        <PostActions post={post} item={item} onOpenComments={openPost} />
      </Card>
    </Pressable>
  );
}

export default memo(PostCard);

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  item: { flexDirection: 'row', gap: 14 },
  caption: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  text: { gap: SPACING.xs },
});
