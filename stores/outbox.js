import * as z from 'zod';
import { createStore } from 'zustand/vanilla';

import { createPersistedStore } from './persistence';

const RETAINED_SENT_COUNT = 30;

const schema = z.object({
  messages: z.array(
    z.object({
      id: z.string(),
      senderId: z.string(),
      recipientId: z.string(),
      text: z.string().nullable(),
      itemId: z.string().nullable(),
      listId: z.string().nullable(),
      sentAt: z.number(),
      state: z.enum(['pending', 'failed']),
      attemptCount: z.number(),
      refusalText: z.string().nullable(),
    }),
  ),
});

const UNATTEMPTED = { state: 'pending', attemptCount: 0, refusalText: null };

export const getUnsentMessages = (messages) => messages.filter(({ state }) => state !== 'sent');

/**
 * Holds the member's messages in the order written, each `pending`, `failed` or `sent`. Unsent ones
 * are stored in a file of their own, and their `sentAt` is the phone's time of writing.
 */
export function createOutbox({ fileStorage, userId, randomUUID }) {
  let writeError = null;
  const file = createPersistedStore(
    {
      fileStorage,
      name: `outbox-${userId}`,
      version: 1,
      schema,
      onWriteError: (error) => (writeError = error),
    },
    () => ({ messages: [] }),
  );
  const store = createStore(() => ({ messages: file.getState().messages }));
  const getMessages = () => store.getState().messages;

  // A change that misses the file is harmless, since the server ignores a repeated id.
  function setMessages(messages) {
    const sentMessages = messages.filter(({ state }) => state === 'sent');
    const evictedMessages = sentMessages.slice(0, -RETAINED_SENT_COUNT);
    file.setState({ messages: getUnsentMessages(messages) });
    store.setState({ messages: messages.filter((message) => !evictedMessages.includes(message)) });
  }

  function updateUnsentMessage(id, fields) {
    const target = getUnsentMessages(getMessages()).find((message) => message.id === id);
    if (!target) return;
    setMessages(
      getMessages().map((message) => (message === target ? { ...target, ...fields } : message)),
    );
  }

  /** Writes the message to the file before it is shown, and throws when that write fails. */
  function enqueueMessage({ recipientId, text = null, itemId = null, listId = null }) {
    const message = {
      id: randomUUID(),
      senderId: userId,
      recipientId,
      text,
      itemId,
      listId,
      sentAt: Date.now(),
      ...UNATTEMPTED,
    };
    writeError = null;
    file.setState({ messages: [...getUnsentMessages(getMessages()), message] });
    if (writeError) throw writeError;
    store.setState({ messages: [...getMessages(), message] });
    return message.id;
  }

  return {
    ...store,
    enqueueMessage,
    updateUnsentMessage,
    retryMessage: (id) => updateUnsentMessage(id, UNATTEMPTED),
    discardMessage: (id) => setMessages(getMessages().filter((message) => message.id !== id)),
    /** Marks the messages that the server holds as sent, including those whose response was lost. */
    confirmMessages: (storedMessages) =>
      storedMessages.forEach(({ id, sentAt }) =>
        updateUnsentMessage(id, { state: 'sent', sentAt, refusalText: null }),
      ),
    erase: file.erase,
  };
}
