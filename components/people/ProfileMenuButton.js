import IconButton from '../IconButton';
import { useShareAction } from '../links/useShareAction';
import { useOverlays } from '../overlays/useOverlays';
import { useSafetyActions } from '../safety/useSafetyActions';

export default function ProfileMenuButton({ user, isOwn }) {
  const { showMenu } = useOverlays();
  const getShareAction = useShareAction();
  const { getBlockAction, getReportAction } = useSafetyActions();
  const shareAction = getShareAction({
    type: 'profile',
    id: user.id,
    title: `@${user.handle} on Foyer`,
  });
  if (isOwn) {
    return (
      <IconButton
        variant="header"
        icon={shareAction.icon}
        label="Share your profile"
        onPress={shareAction.onPress}
      />
    );
  }

  const openMenu = () =>
    showMenu(user.displayName, [
      shareAction,
      getReportAction({ targetType: 'user', targetId: user.id }),
      getBlockAction(user.id),
    ]);
  return <IconButton variant="header" icon="ellipsis-horizontal" label="More" onPress={openMenu} />;
}
