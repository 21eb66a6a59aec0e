import { useCanWrite } from '../../hooks/useAccount';
import { useRuntime } from '../../hooks/useRuntime';
import { useOverlays } from '../overlays/useOverlays';
import { useSafetyActions } from '../safety/useSafetyActions';

/**
 * Returns a builder of menu actions for a post or comment: Edit and Delete for its author, Report
 * and Block for anyone else. `warning` is the message of the confirmation before `onDelete`.
 */
export function useContentActions(targetType) {
  const { userId } = useRuntime();
  const { confirmAction } = useOverlays();
  const { getBlockAction, getReportAction } = useSafetyActions();
  const isDisabled = !useCanWrite();

  async function confirmDeletion(warning, onDelete) {
    const isConfirmed = await confirmAction({
      title: `Delete this ${targetType}?`,
      message: warning,
      confirmTitle: `Delete ${targetType}`,
      isDestructive: true,
    });
    if (isConfirmed) onDelete();
  }

  return function getContentActions({ id, authorId }, { warning, onEdit, onDelete }) {
    if (authorId !== userId)
      return [getReportAction({ targetType, targetId: id }), getBlockAction(authorId)];
    return [
      { icon: 'create-outline', title: 'Edit', isDisabled, onPress: onEdit },
      {
        icon: 'trash-outline',
        title: 'Delete',
        isDestructive: true,
        isDisabled,
        onPress: () => confirmDeletion(warning, onDelete),
      },
    ];
  };
}
