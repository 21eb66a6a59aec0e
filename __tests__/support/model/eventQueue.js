import { randomUUID } from 'node:crypto';

import { applyBlock } from '../../../functions/safety/applyBlock';
import { handleFollowWrite } from '../../../functions/triggers/handleFollowWrite';

const MAX_CONCURRENT_DELIVERIES = 4;
const DUPLICATE_ONE_IN = 3;

/** Holds trigger events, and delivers them late, in random order, concurrently and repeatedly. */
export function createEventQueue(context, random) {
  const deliveries = [];

  function addEvent(handler, event) {
    deliveries.push({ handler, event });
    if (random.pickIndex(DUPLICATE_ONE_IN) === 0) deliveries.push({ handler, event });
  }

  async function loadFollows() {
    return (await context.firestore.collection('follows').get()).docs;
  }

  function runHandlers(batch) {
    return Promise.all(batch.map(({ handler, event }) => handler(context, event)));
  }

  /** A follow that `applyBlock` deletes fires a trigger of its own. */
  async function runHandlersWithBlocks(batch) {
    const followsBefore = await loadFollows();
    await runHandlers(batch);
    const remainingIds = (await loadFollows()).map(({ id }) => id);
    for (const follow of followsBefore.filter(({ id }) => !remainingIds.includes(id))) {
      const event = { eventId: randomUUID(), params: {}, before: follow.data(), after: null };
      addEvent(handleFollowWrite, event);
    }
  }

  /** Delivers events until at most `remainingCount` are pending. */
  async function deliverEvents(remainingCount) {
    while (deliveries.length > remainingCount) {
      const batchSize = Math.min(MAX_CONCURRENT_DELIVERIES, deliveries.length);
      const batch = Array.from(
        { length: batchSize },
        () => deliveries.splice(random.pickIndex(deliveries.length), 1)[0],
      );
      const hasBlockEvent = batch.some(({ handler }) => handler === applyBlock);
      await (hasBlockEvent ? runHandlersWithBlocks(batch) : runHandlers(batch));
    }
  }

  return { addEvent, deliverEvents };
}
