import { useIsOffline } from '../../hooks/useConnectivity';
import { useRuntime } from '../../hooks/useRuntime';
import { useOpenScreen } from '../../hooks/useScreens';
import { getReportTitle } from '../../utils/reportLabels';
import BlockSheet from './BlockSheet';

/** Returns builders of `showMenu` actions. Both stay enabled for a suspended member. */
export function useSafetyActions() {
  const { entities, overlays, userId: ownUserId } = useRuntime();
  const isOffline = useIsOffline();
  const openScreen = useOpenScreen();

  /** `target` is `{ targetType, targetId }`, with `conversationId` for a message. */
  function getReportAction(target) {
    return {
      icon: 'flag-outline',
      title: getReportTitle(target.targetType),
      isDisabled: isOffline,
      onPress: () => openScreen('Report', target),
    };
  }

  async function confirmBlock(userId, name) {
    const result = await overlays.openLayer((close) => (
      <BlockSheet userId={userId} name={name} onClose={close} />
    ));
    if (!result) return;
    overlays.showToast(`Blocked ${name}`);
    if (result.shouldReport) openScreen('Report', { targetType: 'user', targetId: userId });
  }

  /** Returns null for the member themself and for a deleted member. */
  function getBlockAction(userId) {
    const user = entities.getEntity('users', userId);
    if (userId === ownUserId || user?.deletedAt) return null;
    const name = user?.handle ? `@${user.handle}` : 'this member';
    return {
      icon: 'ban-outline',
      title: `Block ${name}`,
      isDestructive: true,
      isDisabled: isOffline,
      onPress: () => confirmBlock(userId, name),
    };
  }

  return { getReportAction, getBlockAction };
}
