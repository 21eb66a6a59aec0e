import { useCanWrite } from '../../hooks/useAccount';
import { useRuntime } from '../../hooks/useRuntime';
import { useOpenScreen } from '../../hooks/useScreens';
import { canEditItem } from '../../utils/itemEditing';
import { useCalendarAction } from '../events/useCalendarAction';
import IconButton from '../IconButton';
import { useShareAction } from '../links/useShareAction';
import { useOverlays } from '../overlays/useOverlays';
import { useSafetyActions } from '../safety/useSafetyActions';

export default function ItemMenuButton({ item }) {
  const { userId } = useRuntime();
  const canWrite = useCanWrite();
  const openScreen = useOpenScreen();
  const { showMenu } = useOverlays();
  const getShareAction = useShareAction();
  const getCalendarAction = useCalendarAction();
  const { getReportAction } = useSafetyActions();

  function openMenu() {
    const editAction = {
      icon: 'pencil-outline',
      title: 'Edit',
      isDisabled: !canWrite,
      onPress: () => openScreen('ItemEditor', { itemId: item.id }),
    };
    showMenu(item.title, [
      getShareAction({ type: 'item', id: item.id, title: item.title }),
      item.type === 'event' && getCalendarAction(item),
      canEditItem(item, userId)
        ? editAction
        : getReportAction({ targetType: 'item', targetId: item.id }),
    ]);
  }

  return <IconButton icon="ellipsis-horizontal" label="More" variant="header" onPress={openMenu} />;
}
