import { memo } from 'react';

import { useEntity, useItem } from '../../hooks/useEntities';
import { useOpenScreen } from '../../hooks/useScreens';
import PostActions from './PostActions';
import PostContent from './PostContent';
import PostSurface from './PostSurface';

/** The cover opens the item, and the rest of the card opens the post. */
function PostCard({ postId, isItemHidden = false }) {
  const post = useEntity('posts', postId);
  const item = useItem(post.itemId);
  const openScreen = useOpenScreen();
  const openPost = () => openScreen('Post', { postId });
  return (
    <PostSurface post={post} onPress={openPost}>
      <PostContent post={post} item={isItemHidden ? null : item} onOpenPost={openPost} />
      <PostActions post={post} item={item} onOpenComments={openPost} onOpenAnswers={openPost} />
    </PostSurface>
  );
}

export default memo(PostCard);
