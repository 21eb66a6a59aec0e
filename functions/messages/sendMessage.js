import { FieldValue } from 'firebase-admin/firestore';

import { acceptsNotification } from '../notifications/acceptsNotification.js';
import { createRefusal, parseRequest, requireMember, requireWriter } from '../runtime/requests.js';
import { tryWrite } from '../runtime/writes.js';
import { recordWrite } from '../safety/countWrite.js';
import { toPlainDocument } from '../shared/documents.js';
import { getConversationId } from '../shared/ids.js';
import { sendMessageSchema } from '../shared/schemas/messages.js';
import { requireAttachment, requireRecipient } from './requirements.js';

const PREVIEW_LENGTH = 120;

/** `create` fails the whole batch for a repeated id, so a duplicate call writes nothing. */
function buildBatch(firestore, messageRef, { senderId, recipientId, content, isNotified }) {
  const conversationRef = messageRef.parent.parent;
  const conversationId = conversationRef.id;
  const sentAt = FieldValue.serverTimestamp();
  const previewText = content.text && Array.from(content.text).slice(0, PREVIEW_LENGTH).join('');

  const batch = firestore.batch();
  batch.create(messageRef, { conversationId, senderId, ...content, sentAt, state: 'sent' });
  batch.set(conversationRef, {
    participantIds: [senderId, recipientId].sort(),
    lastMessage: { id: messageRef.id, senderId, ...content, text: previewText, sentAt },
    updatedAt: sentAt,
  });
  if (isNotified) {
    batch.set(firestore.doc(`notifications/message_${recipientId}_${conversationId}`), {
      userId: recipientId,
      type: 'message',
      actorId: senderId,
      targetId: conversationId,
      postId: null,
      read: false,
      createdAt: sentAt,
    });
  }
  return batch;
}

function toOwnMessage(snapshot, senderId) {
  if (snapshot.get('senderId') === senderId) return toPlainDocument(snapshot);
  const message = `messageId ${snapshot.id} belongs to another sender`;
  throw createRefusal('already-exists', 'message-id-taken', message);
}

/** Returns false when the message had been stored before. */
async function createMessage(context, request, messageRef, { senderId, recipientId, content }) {
  const [isNotified] = await Promise.all([
    acceptsNotification(context, { userId: recipientId, actorId: senderId, type: 'message' }),
    requireWriter(context, request),
    requireRecipient(context, senderId, recipientId),
    requireAttachment(context, senderId, content),
  ]);
  const message = { senderId, recipientId, content, isNotified };
  return tryWrite(buildBatch(context.firestore, messageRef, message).commit());
}

export async function sendMessage(context, request) {
  const { firestore } = context;
  const { id: senderId } = await requireMember(context, request);
  const { messageId, recipientId, ...fields } = parseRequest(sendMessageSchema, request.data);
  const { text = null, itemId = null, listId = null } = fields;
  const content = { text, itemId, listId };
  const conversationId = getConversationId(senderId, recipientId);
  const messageRef = firestore.doc(`conversations/${conversationId}/messages/${messageId}`);

  let isCreated = false;
  try {
    isCreated = await createMessage(context, request, messageRef, {
      senderId,
      recipientId,
      content,
    });
  } catch (error) {
    // A stored message is a success even when a block or a limit has begun since.
    if (!(await messageRef.get()).exists) throw error;
  }
  const [message] = await Promise.all([
    messageRef.get(),
    isCreated && recordWrite(context, senderId),
  ]);
  return toOwnMessage(message, senderId);
}
