import { ActivityIndicator } from 'react-native';

import { LIMITS } from '../../functions/shared/limits';
import { useCommentDraft } from '../../hooks/comments/useCommentDraft';
import { useCanWrite } from '../../hooks/useAccount';
import { usePalette } from '../../hooks/useTheme';
import FieldFooter from '../forms/FieldFooter';
import InputBar from '../forms/InputBar';
import { useDiscardGuard } from '../forms/useDiscardGuard';
import IconButton from '../IconButton';
import SectionHeader from '../SectionHeader';

const COUNTER_MIN_LENGTH = LIMITS.commentText * 0.8;

/** Takes the options of `useCommentDraft`. Typing renders nothing outside this component. */
export default function CommentBar({ inputRef, ...draftOptions }) {
  const palette = usePalette();
  const canWrite = useCanWrite();
  const draft = useCommentDraft(draftOptions);
  const isEditing = draftOptions.editedCommentId !== null;
  useDiscardGuard(draft.hasEdits);

  const submitButton = (
    <IconButton
      variant="primary"
      icon={isEditing ? 'checkmark' : 'arrow-up'}
      label={isEditing ? 'Save comment' : 'Post comment'}
      aria-busy={draft.isPending}
      isDisabled={!canWrite || !draft.canSubmit || draft.isPending}
      onPress={draft.submit}
    >
      {draft.isPending ? <ActivityIndicator aria-hidden color={palette.onPrimary} /> : null}
    </IconButton>
  );
  return (
    <InputBar
      ref={inputRef}
      label={isEditing ? 'Your comment' : 'Add a comment'}
      placeholder="Add a comment"
      value={draft.text}
      trailing={submitButton}
      onChangeText={draft.setText}
    >
      {isEditing && (
        <SectionHeader title="Edit comment" action={{ title: 'Cancel', onPress: draft.endEdit }} />
      )}
      <FieldFooter
        error={draft.errorMessage}
        value={draft.text}
        characterLimit={draft.text.length >= COUNTER_MIN_LENGTH ? LIMITS.commentText : undefined}
      />
    </InputBar>
  );
}
