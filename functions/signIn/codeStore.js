import { timingSafeEqual } from 'node:crypto';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../runtime/durations.js';
import { createRefusal } from '../runtime/requests.js';
import { computeHmac } from './computeHmac.js';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_GUESSES_PER_CODE = 5;
const MAX_CODES_PER_HOUR = 5;
const MAX_GUESSES_PER_DAY = 20;

/**
 * Runs `updateState` on the address's `{ code, requestTimes, wrongGuessTimes }` in a transaction.
 * It returns the changed fields and an optional `refusal`, which is thrown after the commit.
 */
async function updateCodeState({ firestore, clock }, addressHash, updateState) {
  const ref = firestore.doc(`signInCodes/${addressHash}`);
  const refusal = await firestore.runTransaction(async (transaction) => {
    const now = clock.now();
    const stored = (await transaction.get(ref)).data();
    const state = {
      code: stored?.code?.validUntil > now ? stored.code : null,
      requestTimes: (stored?.requestTimes ?? []).filter((time) => time > now - HOUR_MS),
      wrongGuessTimes: (stored?.wrongGuessTimes ?? []).filter((time) => time > now - DAY_MS),
    };
    const { refusal, ...changes } = updateState(state, now);
    if (Object.keys(changes).length > 0) {
      transaction.set(ref, { ...state, ...changes, expiresAt: new Date(now + DAY_MS) });
    }
    return refusal;
  });
  if (refusal) throw refusal;
}

function getDailyGuessRefusal({ wrongGuessTimes }) {
  if (wrongGuessTimes.length < MAX_GUESSES_PER_DAY) return null;
  const message = `address reached MAX_GUESSES_PER_DAY=${MAX_GUESSES_PER_DAY}`;
  const retryAt = wrongGuessTimes[0] + DAY_MS;
  return createRefusal('resource-exhausted', 'too-many-guesses', message, { retryAt });
}

function getHourlyCodeRefusal({ requestTimes }) {
  if (requestTimes.length < MAX_CODES_PER_HOUR) return null;
  const message = `address reached MAX_CODES_PER_HOUR=${MAX_CODES_PER_HOUR}`;
  const retryAt = requestTimes[0] + HOUR_MS;
  return createRefusal('resource-exhausted', 'too-many-codes', message, { retryAt });
}

function getCodeRefusal({ code }) {
  if (!code) return createRefusal('failed-precondition', 'expired-code', 'address has no code');
  if (code.wrongGuessCount < MAX_GUESSES_PER_CODE) return null;
  const message = `code reached MAX_GUESSES_PER_CODE=${MAX_GUESSES_PER_CODE}`;
  return createRefusal('resource-exhausted', 'too-many-guesses', message);
}

/** Counts one code against the address's hourly limit, or throws the refusal. */
export function reserveCodeRequest(context, addressHash) {
  return updateCodeState(context, addressHash, (state, now) => {
    const refusal = getDailyGuessRefusal(state) ?? getHourlyCodeRefusal(state);
    return refusal ? { refusal } : { requestTimes: [...state.requestTimes, now] };
  });
}

/** Reverts `reserveCodeRequest`, so that a mail outage does not lock the address out. */
export function releaseCodeRequest(context, addressHash) {
  return updateCodeState(context, addressHash, ({ requestTimes }) => ({
    requestTimes: requestTimes.slice(0, -1),
  }));
}

/** Replaces the address's code. */
export function storeCode(context, addressHash, code) {
  const hash = computeHmac(context.config, 'code', addressHash, code);
  return updateCodeState(context, addressHash, (_, now) => ({
    code: { hash, validUntil: now + CODE_LIFETIME_MINUTES * MINUTE_MS, wrongGuessCount: 0 },
  }));
}

/** Consumes the address's code when `guess` matches it, or throws the refusal. */
export function redeemCode(context, addressHash, guess) {
  const guessHash = computeHmac(context.config, 'code', addressHash, guess);
  return updateCodeState(context, addressHash, (state, now) => {
    const refusal = getDailyGuessRefusal(state) ?? getCodeRefusal(state);
    if (refusal) return { refusal };
    const { code, wrongGuessTimes } = state;
    if (timingSafeEqual(Buffer.from(guessHash), Buffer.from(code.hash))) return { code: null };
    return {
      code: { ...code, wrongGuessCount: code.wrongGuessCount + 1 },
      wrongGuessTimes: [...wrongGuessTimes, now],
      refusal: createRefusal('permission-denied', 'wrong-code', 'code does not match'),
    };
  });
}
