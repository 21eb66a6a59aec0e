import { REFUSAL_MESSAGES } from '../../utils/messages';
import { useRuntime } from '../useRuntime';
import { useOpenScreen } from '../useScreens';
import { useEnqueueMessage } from './useEnqueueMessage';
import { usePickRecipient } from './usePickRecipient';

/** Returns a function that asks for a recipient, sends `{ itemId }` or `{ listId }`, and opens the thread. */
export function useSendAttachment() {
  const { entities, overlays } = useRuntime();
  const pickRecipient = usePickRecipient();
  const enqueueMessage = useEnqueueMessage();
  const openScreen = useOpenScreen();

  return async function sendAttachment({ itemId, listId }) {
    if (entities.getEntity('lists', listId)?.visibility === 'private') {
      overlays.showToast(REFUSAL_MESSAGES['private-list']);
      return;
    }
    const recipientId = await pickRecipient('Send to');
    if (recipientId && enqueueMessage({ recipientId, itemId, listId })) {
      openScreen('Thread', { userId: recipientId });
    }
  };
}
