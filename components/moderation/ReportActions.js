import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useModerationWrite, useReloadQueries } from '../../hooks/moderation/useModeration';
import { useCanWrite } from '../../hooks/useAccount';
import { useOpenForResult } from '../../hooks/useScreens';
import { resolveReport } from '../../services/moderation';
import Button from '../Button';
import { useOverlays } from '../overlays/useOverlays';

const REMOVAL_EFFECTS = {
  post: 'It will read “Post removed”, and its comments will be hidden.',
  comment: 'It will read “Comment deleted”.',
  user: 'Their name, photo, bio and artist names will be cleared. Their account stays open.',
  message: 'Both people will see that a moderator removed it.',
  list: 'The list and everything in it will be deleted.',
  item: 'Its title, creators, image, address and link will be cleared wherever it appears.',
};

export default function ReportActions({ report }) {
  const { id: reportId, targetType, targetId, reason } = report;
  const canWrite = useCanWrite();
  const { confirmAction } = useOverlays();
  const openForResult = useOpenForResult();
  const reloadQueries = useReloadQueries();
  const dismissal = useModerationWrite(resolveReport, 'Report dismissed');
  const removal = useModerationWrite(resolveReport, 'Content removed');
  const isDisabled = !canWrite || dismissal.isPending || removal.isPending;
  const buttonProps = { isDisabled, style: styles.button };

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: 'Remove this content?',
      message: `${REMOVAL_EFFECTS[targetType]} This can’t be undone.`,
      confirmTitle: 'Remove content',
      isDestructive: true,
    });
    if (isConfirmed) removal.submit({ reportId, resolution: 'remove' });
  }

  async function openItemEditor() {
    const params = { itemId: targetId, isCorrection: true, reportId };
    if (await openForResult('ItemEditor', params)) reloadQueries();
  }

  return (
    <View style={styles.row}>
      <Button
        title="Dismiss"
        variant="tinted"
        isPending={dismissal.isPending}
        onPress={() => dismissal.submit({ reportId, resolution: 'dismiss' })}
        {...buttonProps}
      />
      {targetType === 'item' && (
        <Button title="Correct item" onPress={openItemEditor} {...buttonProps} />
      )}
      {reason !== 'error' && (
        <Button
          title="Remove"
          variant="destructive"
          isPending={removal.isPending}
          onPress={confirmRemoval}
          {...buttonProps}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
