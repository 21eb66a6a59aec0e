import { randomUUID } from 'node:crypto';

import { getConversationId } from '../../functions/shared/ids';
import { fetchMessagePage, sendMessage } from '../../services/messages';

export function addMessage(sender, recipient, content) {
  return sendMessage(sender, {
    messageId: randomUUID(),
    recipientId: recipient.userId,
    ...content,
  });
}

/** Returns every message between two members as `reader` sees them, oldest first. */
export async function fetchThread(reader, otherMember) {
  const conversationId = getConversationId(reader.userId, otherMember.userId);
  const messages = [];
  let cursor = null;
  do {
    const page = await fetchMessagePage(reader, conversationId, cursor);
    messages.push(...page.rows);
    cursor = page.nextCursor;
  } while (cursor);
  return messages.reverse();
}

export async function fetchThreadTexts(reader, otherMember) {
  return (await fetchThread(reader, otherMember)).map(({ text }) => text);
}
