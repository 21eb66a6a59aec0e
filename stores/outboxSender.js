import { sendMessage } from '../services/messages';
import { describeError, getErrorCode } from '../utils/errors';
import { REFUSAL_MESSAGES } from '../utils/messages';

const MAX_ATTEMPT_COUNT = 3;

const waitForDuration = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

function isRefusal(error) {
  return Boolean(error.details?.reason) || getErrorCode(error) === 'invalid-argument';
}

/** Sends the outbox's pending messages in order, one at a time. Returns a function that stops it. */
export function startOutboxSender({ backend, outbox, connectivity, session }) {
  let isStopped = false;
  let isSending = false;
  // While the connection is in doubt a probe comes first, so that an outage costs no attempts.
  let needsProbe = outbox.getState().messages.length > 0;

  function getSendableMessage() {
    // The runtime starts from the stored session, before Auth has confirmed who the caller is.
    const { isAuthReady, userId } = session.getState();
    if (isStopped || !isAuthReady || userId !== backend.userId) return undefined;
    if (connectivity.getState().isOffline) return undefined;
    return outbox.getState().messages.find(({ state }) => state === 'pending');
  }

  async function recordFailure(message, error) {
    const attemptCount = message.attemptCount + 1;
    const refusalText = isRefusal(error) ? describeError(error, REFUSAL_MESSAGES) : null;
    const state = refusalText || attemptCount >= MAX_ATTEMPT_COUNT ? 'failed' : 'pending';
    needsProbe = refusalText === null;
    outbox.updateUnsentMessage(message.id, { state, attemptCount, refusalText });
    if (state === 'pending')
      await waitForDuration(backend.timeouts.outboxBackoff[attemptCount - 1]);
  }

  async function deliverMessage(message) {
    const storedMessage = await sendMessage(backend, { ...message, messageId: message.id });
    if (!isStopped) outbox.confirmMessages([storedMessage]);
  }

  async function attemptSend(message) {
    let unsubscribe;
    // A listener can confirm the message first; a stalled response must not then hold up the next.
    const confirmation = new Promise((resolve) => {
      unsubscribe = outbox.subscribe(({ messages }) => !messages.includes(message) && resolve());
    });
    try {
      await Promise.race([deliverMessage(message), confirmation]);
    } catch (error) {
      if (!isStopped) await recordFailure(message, error);
    } finally {
      unsubscribe();
    }
  }

  async function sendPendingMessages() {
    if (isSending) return;
    isSending = true;
    for (let message = getSendableMessage(); message; message = getSendableMessage()) {
      if (needsProbe) {
        needsProbe = false;
        await connectivity.checkConnection();
      } else {
        await attemptSend(message);
      }
    }
    isSending = false;
  }

  const unsubscribers = [outbox, connectivity, session].map((store) =>
    store.subscribe(sendPendingMessages),
  );
  sendPendingMessages();
  return function stop() {
    isStopped = true;
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
