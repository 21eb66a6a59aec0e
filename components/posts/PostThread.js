import { useCallback, useEffect, useRef, useState } from 'react';

import { SPACING } from '../../constants/layout';
import { useComments } from '../../hooks/comments/useComments';
import { useEntity } from '../../hooks/useEntities';
import { useRuntime } from '../../hooks/useRuntime';
import CommentBar from '../comments/CommentBar';
import CommentRow from '../comments/CommentRow';
import PagedList from '../PagedList';
import { UserRowSkeleton } from '../states/Skeletons';
import PostDetailHeader from './PostDetailHeader';

const NO_COMMENTS = {
  icon: 'chatbubble-outline',
  title: 'No comments yet',
  message: 'Start the conversation.',
};
const LIST_CONTENT_STYLE = { paddingBottom: SPACING.sm };

/** Returns a function that scrolls to a row as soon as `rows` holds it. */
function useScrollToRow(listRef, rows, initialRowId) {
  const targetId = useRef(initialRowId);
  useEffect(() => {
    const index = rows.indexOf(targetId.current);
    if (index === -1) return;
    targetId.current = null;
    listRef.current.scrollToIndex({ index, viewPosition: 0.5, animated: true });
  }, [listRef, rows]);
  return (rowId) => {
    targetId.current = rowId;
  };
}

/** A published post with its answers and comments, above the comment bar. */
export default function PostThread({ post, initialCommentId }) {
  const { queryClient } = useRuntime();
  const comments = useComments(post);
  const listRef = useRef(null);
  const inputRef = useRef(null);
  const scrollToRow = useScrollToRow(listRef, comments.rows, initialCommentId);
  const [chosenCommentId, setChosenCommentId] = useState(null);
  const isChosenCommentDeleted = useEntity('comments', chosenCommentId)?.status === 'deleted';
  const editedCommentId = isChosenCommentDeleted ? null : chosenCommentId;

  useEffect(() => {
    if (editedCommentId) inputRef.current.focus();
  }, [editedCommentId]);

  const renderRow = useCallback(
    (commentId) => <CommentRow commentId={commentId} onEdit={setChosenCommentId} />,
    [],
  );

  function showOwnComment(commentId) {
    scrollToRow(commentId);
    comments.addOwnComment(commentId);
  }

  function refresh() {
    const isQueryOfPost = ({ queryKey }) => queryKey[0] === 'posts' && queryKey[2] === post.id;
    return Promise.all([
      comments.refresh(),
      queryClient.invalidateQueries({ predicate: isQueryOfPost }),
    ]);
  }

  return (
    <>
      <PagedList
        testID="comments"
        query={{ ...comments, refresh }}
        listRef={listRef}
        header={<PostDetailHeader post={post} onComment={() => inputRef.current.focus()} />}
        renderRow={renderRow}
        RowSkeleton={UserRowSkeleton}
        rowGap={SPACING.md}
        empty={NO_COMMENTS}
        endMessage="No more comments."
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
      <CommentBar
        inputRef={inputRef}
        postId={post.id}
        editedCommentId={editedCommentId}
        onCreated={showOwnComment}
        onEditEnd={() => setChosenCommentId(null)}
      />
    </>
  );
}
