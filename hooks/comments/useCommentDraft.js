import { useState } from 'react';

import { commentTextSchema } from '../../functions/shared/schemas/posts';
import { describeError } from '../../utils/errors';
import { useEntity } from '../useEntities';
import { useSaveComment } from './useCommentWrites';

/**
 * Holds the comment bar's text: a new comment, which is kept aside while `editedCommentId` is set,
 * or the edit of that comment.
 */
export function useCommentDraft({ postId, editedCommentId, onCreated, onEditEnd }) {
  const editedComment = useEntity('comments', editedCommentId);
  const [newText, setNewText] = useState('');
  const [editsById, setEditsById] = useState({});
  const text = editedComment ? (editsById[editedCommentId] ?? editedComment.text) : newText;
  const { data: validText, error: validationError } = commentTextSchema.safeParse(text);

  function endEdit() {
    setEditsById({});
    onEditEnd();
  }

  const write = useSaveComment(postId, (input, commentId) => {
    if (input.editedCommentId) {
      endEdit();
      return;
    }
    // The member can go on typing while the comment is sent.
    setNewText((current) => current.replace(input.typedText, ''));
    onCreated(commentId);
  });

  function getErrorMessage() {
    if (validationError && text.trim() !== '') return validationError.issues[0].message;
    return write.error && describeError(write.error);
  }

  const isEditChanged = editedComment !== undefined && text !== editedComment.text;
  return {
    text,
    setText: (value) =>
      editedComment ? setEditsById({ ...editsById, [editedCommentId]: value }) : setNewText(value),
    hasEdits: newText.trim() !== '' || isEditChanged,
    canSubmit: !validationError && (!editedComment || isEditChanged),
    isPending: write.isPending,
    errorMessage: getErrorMessage(),
    submit: () => write.submit({ text: validText, typedText: text, editedCommentId }),
    endEdit,
  };
}
