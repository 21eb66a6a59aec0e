import { useEffect, useMemo, useRef } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import { useOpenScreen } from '../../hooks/useScreens';
import { useOverlays } from '../overlays/useOverlays';
import { useSafetyActions } from '../safety/useSafetyActions';

/** Returns what can be done with a message. The result is stable, so that rows stay memoized. */
export function useMessageActions() {
  const { userId, outbox } = useRuntime();
  const { confirmAction, showMenu } = useOverlays();
  const openScreen = useOpenScreen();
  const safetyActions = useSafetyActions();
  const latestSafetyActions = useRef(safetyActions);
  useEffect(() => {
    latestSafetyActions.current = safetyActions;
  });

  return useMemo(() => {
    const retry = ({ id }) => outbox.retryMessage(id);

    async function discard({ id }) {
      const isConfirmed = await confirmAction({
        title: 'Discard this message?',
        message: 'It will be deleted from this phone and won’t be sent again.',
        confirmTitle: 'Discard message',
        cancelTitle: 'Keep it',
        isDestructive: true,
      });
      if (isConfirmed) outbox.discardMessage(id);
    }

    function openAttachment({ itemId, listId }) {
      if (itemId) openScreen('Item', { itemId });
      if (listId) openScreen('List', { listId });
    }

    function showOptions(message) {
      const { id: targetId, conversationId, senderId, state } = message;
      if (senderId !== userId) {
        const target = { targetType: 'message', targetId, conversationId };
        showMenu('Message', [latestSafetyActions.current.getReportAction(target)]);
      } else if (state === 'failed') {
        showMenu('Not sent', [
          { icon: 'refresh-outline', title: 'Retry', onPress: () => retry(message) },
          {
            icon: 'trash-outline',
            title: 'Discard',
            isDestructive: true,
            onPress: () => discard(message),
          },
        ]);
      }
    }

    function activate(message) {
      if (message.state === 'failed') showOptions(message);
      else openAttachment(message);
    }

    return { retry, discard, openAttachment, showOptions, activate };
  }, [userId, outbox, confirmAction, showMenu, openScreen]);
}
