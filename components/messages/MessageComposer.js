import { useState } from 'react';

import { LIMITS } from '../../functions/shared/limits';
import { messageTextSchema } from '../../functions/shared/schemas/messages';
import { useEnqueueMessage } from '../../hooks/messages/useEnqueueMessage';
import { useOpenForResult } from '../../hooks/useScreens';
import FieldFooter from '../forms/FieldFooter';
import InputBar from '../forms/InputBar';
import { useDiscardGuard } from '../forms/useDiscardGuard';
import IconButton from '../IconButton';

/** Holds the draft itself, so that typing renders nothing else. It works offline. */
export default function MessageComposer({ recipientId }) {
  const enqueueMessage = useEnqueueMessage();
  const openForResult = useOpenForResult();
  const [draft, setDraft] = useState('');
  const hasDraft = draft.trim() !== '';
  const { data: text, error } = messageTextSchema.safeParse(draft);
  useDiscardGuard(hasDraft);

  function sendText() {
    if (enqueueMessage({ recipientId, text })) setDraft('');
  }

  async function sendItem() {
    const itemId = await openForResult('ItemPicker', { title: 'Send an item' });
    if (itemId) enqueueMessage({ recipientId, itemId });
  }

  return (
    <InputBar
      label="Message"
      placeholder="Message"
      value={draft}
      leading={<IconButton variant="tinted" icon="add" label="Send an item" onPress={sendItem} />}
      trailing={
        <IconButton
          variant="primary"
          icon="arrow-up"
          label="Send message"
          isDisabled={!text}
          onPress={sendText}
        />
      }
      onChangeText={setDraft}
    >
      {hasDraft && error && (
        <FieldFooter
          error={error.issues[0].message}
          value={draft}
          characterLimit={LIMITS.messageText}
        />
      )}
    </InputBar>
  );
}
