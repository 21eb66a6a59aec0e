import fc from 'fast-check';

import { startTestProxy } from '../support/faults';
import {
  connectThroughProxy,
  startRuntime,
  waitForIdleOutbox,
  waitForState,
} from '../support/memberRuntime';
import { createMember } from '../support/members';
import { fetchThreadTexts } from '../support/messages';

const SEED = 8;
const ROUND_COUNT = 25;
const MESSAGES_PER_ROUND = 8;
const SILENT_TIMEOUT_MS = 50;
const FAULTS = ['refused', 'silent', 'lost-response', 'restart', 'no-network'];

const rounds = fc.sample(
  fc
    .record({ fault: fc.constantFrom(...FAULTS), failureCount: fc.integer({ min: 1, max: 3 }) })
    .noBias(),
  { seed: SEED, numRuns: ROUND_COUNT },
);

/** Keeps a proxy fault up until the round's first message has failed that often, or has arrived. */
async function runProxyFault({ proxy, runtime, enqueueRound }, { fault, failureCount }) {
  const { timeouts } = runtime.backend;
  const requestTimeoutMs = timeouts.request;
  await proxy.setFault(fault, ['functions']);
  if (fault === 'silent') timeouts.request = SILENT_TIMEOUT_MS;
  const [firstId] = enqueueRound();
  await waitForState(runtime.outbox, ({ messages }) => {
    const { state, attemptCount } = messages.find(({ id }) => id === firstId);
    return state === 'sent' || attemptCount >= failureCount;
  });
  timeouts.request = requestTimeoutMs;
  await proxy.setFault(null);
}

test('200 messages under faults arrive once each, in order apart from the failed ones', async () => {
  const proxy = await startTestProxy();
  const sender = await connectThroughProxy(await createMember('Ana'), proxy);
  const recipient = await createMember('Ben');
  let runtime = startRuntime(sender);
  const texts = [];
  const failedTexts = new Set();

  function enqueueRound() {
    return Array.from({ length: MESSAGES_PER_ROUND }, () => {
      texts.push(`message ${String(texts.length).padStart(3, '0')}`);
      return runtime.outbox.enqueueMessage({ recipientId: recipient.userId, text: texts.at(-1) });
    });
  }

  for (const round of rounds) {
    if (round.fault === 'restart') {
      enqueueRound();
      runtime.stop();
      runtime = startRuntime(sender, runtime);
    } else if (round.fault === 'no-network') {
      enqueueRound();
      runtime.adapters.networkState.setConnected(false);
      runtime.adapters.networkState.setConnected(true);
    } else {
      await runProxyFault({ proxy, runtime, enqueueRound }, round);
    }
    const failedMessages = (await waitForIdleOutbox(runtime)).filter(
      ({ state }) => state === 'failed',
    );
    for (const { id, text } of failedMessages) {
      failedTexts.add(text);
      runtime.outbox.retryMessage(id);
    }
    await waitForIdleOutbox(runtime);
  }

  const deliveredTexts = await fetchThreadTexts(recipient, sender);
  const omitFailed = (allTexts) => allTexts.filter((text) => !failedTexts.has(text));
  expect(new Set(rounds.map(({ fault }) => fault))).toEqual(new Set(FAULTS));
  expect(failedTexts.size).toBeGreaterThan(0);
  expect(deliveredTexts).toHaveLength(200);
  expect([...deliveredTexts].sort()).toEqual(texts);
  expect(omitFailed(deliveredTexts)).toEqual(omitFailed(texts));
}, 240_000);
