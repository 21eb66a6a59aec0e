import { useSendAttachment } from '../../hooks/messages/useSendAttachment';
import { useCanWrite } from '../../hooks/useAccount';
import { useOpenScreen } from '../../hooks/useScreens';
import IconButton from '../IconButton';
import { useShareAction } from '../links/useShareAction';
import { useOverlays } from '../overlays/useOverlays';
import { useSafetyActions } from '../safety/useSafetyActions';

/** A private list can be neither sent nor shared. */
export default function ListMenuButton({ list, isOwn, onDelete }) {
  const { id: listId, title } = list;
  const isPublic = list.visibility === 'public';
  const canWrite = useCanWrite();
  const openScreen = useOpenScreen();
  const { confirmAction, showMenu } = useOverlays();
  const sendAttachment = useSendAttachment();
  const getShareAction = useShareAction();
  const { getReportAction } = useSafetyActions();

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: 'Delete this list?',
      message: 'Its order and notes will be gone for good. The items stay in Foyer.',
      confirmTitle: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) onDelete();
  }

  function openMenu() {
    showMenu(title, [
      isOwn && {
        title: 'Edit list',
        icon: 'create-outline',
        isDisabled: !canWrite,
        onPress: () => openScreen('ListEditor', { listId }),
      },
      isPublic && {
        title: 'Send',
        icon: 'paper-plane-outline',
        onPress: () => sendAttachment({ listId }),
      },
      isPublic && getShareAction({ type: 'list', id: listId, title }),
      !isOwn && getReportAction({ targetType: 'list', targetId: listId }),
      isOwn && {
        title: 'Delete list',
        icon: 'trash-outline',
        isDestructive: true,
        isDisabled: !canWrite,
        onPress: confirmDeletion,
      },
    ]);
  }

  return (
    <IconButton
      variant="header"
      icon="ellipsis-horizontal"
      label="List options"
      onPress={openMenu}
    />
  );
}
