import { memo } from 'react';

import { useEntity, useItem, useUser } from '../../hooks/useEntities';
import { useOpenScreen } from '../../hooks/useScreens';
import ItemRow from '../items/ItemRow';
import NamedSentence from '../people/NamedSentence';
import Text from '../Text';
import PostActions from './PostActions';
import PostSurface from './PostSurface';

const NOTE_LINE_COUNT = 4;

/** A suggestion under the request that it answers. */
function AnswerCard({ postId }) {
  const post = useEntity('posts', postId);
  const item = useItem(post.itemId);
  const author = useUser(post.authorId);
  const openScreen = useOpenScreen();
  const openPost = () => openScreen('Post', { postId });
  return (
    <PostSurface post={post} onPress={openPost}>
      {item && <ItemRow item={item} />}
      <NamedSentence user={author} numberOfLines={NOTE_LINE_COUNT}>
        {post.note || <Text color="textSecondary">suggests this.</Text>}
        {post.status === 'edited' && <Text color="textSecondary"> · edited</Text>}
      </NamedSentence>
      <PostActions post={post} item={item} onOpenComments={openPost} />
    </PostSurface>
  );
}

export default memo(AnswerCard);
