import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { subDays } from 'date-fns/subDays';

import { getConversationId } from '../functions/shared/ids';
import { formatClockTime } from './dates';

export const MESSAGES_OFFLINE_TEXT = 'Offline — messages will send when reconnected';

export const REFUSAL_MESSAGES = {
  'recipient-unavailable': 'You can’t message this person.',
  'recipient-restricted': 'They only accept messages from people they follow.',
  'private-list': 'A private list can’t be sent. Make it public first.',
};

export const CONVERSATIONS_CACHE_KEY = 'conversations';
export const FOLLOWEES_CACHE_KEY = 'followees';
export const getThreadCacheKey = (conversationId) => `thread/${conversationId}`;

export function getOtherUserId({ participantIds }, userId) {
  return participantIds.find((participantId) => participantId !== userId);
}

/** Returns the `[kind, id]` pairs of the entities that a message shows. */
export function getAttachmentIds({ itemId, listId }) {
  return [
    ['items', itemId],
    ['lists', listId],
  ].filter(([, id]) => id);
}

export function getConversationEntityIds({ participantIds, lastMessage }) {
  return [...participantIds.map((id) => ['users', id]), ...getAttachmentIds(lastMessage)];
}

/**
 * Returns a thread, newest first: the outbox's unsent messages in the order written, above the
 * stored ones. A message that the outbox has sent stays in view until the listener reports it.
 */
export function mergeThread(storedMessages, outboxMessages) {
  const storedIds = new Set(storedMessages.map(({ id }) => id));
  const newestSentAt = storedMessages[0]?.sentAt ?? 0;
  const localMessages = outboxMessages.filter(({ id }) => !storedIds.has(id)).reverse();
  return [
    ...localMessages.filter(({ state }) => state !== 'sent'),
    ...localMessages
      .filter(({ state, sentAt }) => state === 'sent' && sentAt >= newestSentAt)
      .sort((first, second) => second.sentAt - first.sentAt),
    ...storedMessages,
  ];
}

/** Adds the outbox to the conversation list. A failed message stays its conversation's preview. */
export function mergeConversations(conversations, outboxMessages) {
  const conversationsById = new Map(conversations.map((row) => [row.id, row]));
  for (const message of outboxMessages) {
    const { senderId, recipientId, state, sentAt } = message;
    const id = getConversationId(senderId, recipientId);
    const current = conversationsById.get(id);
    const isSuperseded = state === 'sent' && current?.updatedAt >= sentAt;
    if (isSuperseded || current?.lastMessage.state === 'failed') continue;
    conversationsById.set(id, {
      id,
      participantIds: [senderId, recipientId],
      lastMessage: message,
      updatedAt: Math.max(sentAt, current?.updatedAt ?? 0),
    });
  }
  return [...conversationsById.values()].sort(
    (first, second) => second.updatedAt - first.updatedAt,
  );
}

/** Formats the heading above a group of messages: "Today, 14:05", "Mon 3 May, 09:30". */
export function formatThreadTime(time, now = Date.now()) {
  const clockTime = formatClockTime(time);
  if (isSameDay(time, now)) return `Today, ${clockTime}`;
  if (isSameDay(time, subDays(now, 1))) return `Yesterday, ${clockTime}`;
  return `${format(time, isSameYear(time, now) ? 'EEE d MMM' : 'd MMM yyyy')}, ${clockTime}`;
}

/** Returns a conversation's one-line preview. `item` is the attached item, once it has loaded. */
export function getMessagePreview({ senderId, text, listId }, { userId, item }) {
  const isOwn = senderId === userId;
  if (text) {
    const line = text.replace(/\s+/g, ' ');
    return isOwn ? `You: ${line}` : line;
  }
  const attachment = listId ? 'a list' : (item?.title ?? 'an item');
  return `${isOwn ? 'You sent' : 'Sent'} ${attachment}`;
}
