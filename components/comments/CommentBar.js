import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, SPACING, TOUCH_TARGET } from '../../constants/layout';
import { LIMITS } from '../../functions/shared/limits';
import { useCommentDraft } from '../../hooks/comments/useCommentDraft';
import { useCanWrite } from '../../hooks/useAccount';
import { usePalette, useStyles } from '../../hooks/useTheme';
import FieldFooter from '../forms/FieldFooter';
import TextInput from '../forms/TextInput';
import { useDiscardGuard } from '../forms/useDiscardGuard';
import IconButton from '../IconButton';
import SectionHeader from '../SectionHeader';

const COUNTER_MIN_LENGTH = LIMITS.commentText * 0.8;

/** Takes the options of `useCommentDraft`. */
export default function CommentBar({ inputRef, ...draftOptions }) {
  const styles = useStyles(createStyles);
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const canWrite = useCanWrite();
  const draft = useCommentDraft(draftOptions);
  const isEditing = draftOptions.editedCommentId !== null;
  useDiscardGuard(draft.hasEdits);

  return (
    <View style={[styles.bar, { paddingBottom: bottom + SPACING.md }]}>
      {isEditing && (
        <SectionHeader title="Edit comment" action={{ title: 'Cancel', onPress: draft.endEdit }} />
      )}
      <View style={styles.row}>
        <TextInput
          ref={inputRef}
          multiline
          label={isEditing ? 'Your comment' : 'Add a comment'}
          placeholder="Add a comment"
          value={draft.text}
          style={styles.input}
          onChangeText={draft.setText}
        />
        <IconButton
          variant="primary"
          icon={isEditing ? 'checkmark' : 'arrow-up'}
          label={isEditing ? 'Save comment' : 'Post comment'}
          aria-busy={draft.isPending}
          isDisabled={!canWrite || !draft.canSubmit || draft.isPending}
          onPress={draft.submit}
        >
          {draft.isPending ? <ActivityIndicator color={palette.onPrimary} /> : null}
        </IconButton>
      </View>
      <FieldFooter
        error={draft.errorMessage}
        value={draft.text}
        characterLimit={draft.text.length >= COUNTER_MIN_LENGTH ? LIMITS.commentText : undefined}
      />
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    bar: {
      gap: SPACING.xs,
      paddingTop: SPACING.md,
      paddingHorizontal: GUTTER,
      borderTopWidth: 1,
      borderColor: palette.divider,
      backgroundColor: palette.surface,
    },
    row: { flexDirection: 'row', alignItems: 'flex-end', gap: 10 },
    input: {
      flex: 1,
      minHeight: TOUCH_TARGET,
      maxHeight: 132,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
      borderRadius: TOUCH_TARGET / 2,
      backgroundColor: palette.background,
    },
  });
