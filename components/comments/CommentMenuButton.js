import { useDeleteComment } from '../../hooks/comments/useCommentWrites';
import Icon from '../Icon';
import IconButton from '../IconButton';
import { useOverlays } from '../overlays/useOverlays';
import { useContentActions } from '../posts/useContentActions';

export default function CommentMenuButton({ comment, authorName, onEdit }) {
  const { showMenu } = useOverlays();
  const getContentActions = useContentActions('comment');
  const deleteComment = useDeleteComment();

  function showCommentMenu() {
    const actions = getContentActions(comment, {
      warning: 'Its text will be removed for everyone. This can’t be undone.',
      onEdit: () => onEdit(comment.id),
      onDelete: () => deleteComment(comment),
    });
    showMenu('Comment', actions);
  }

  return (
    <IconButton label={`Options for comment by ${authorName}`} onPress={showCommentMenu}>
      <Icon name="ellipsis-horizontal" size={18} color="textSecondary" />
    </IconButton>
  );
}
