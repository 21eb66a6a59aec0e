import { FieldValue } from 'firebase-admin/firestore';

import { DAY_MS, HOUR_MS } from '../runtime/durations.js';
import { createRefusal } from '../runtime/requests.js';
import { computeHmac } from './computeHmac.js';

/** Increments before it reads, so that concurrent requests cannot pass `limit` and need no lock. */
async function countRequest({ firestore, clock }, key, { limit, windowMs, reason }) {
  const retryAt = (Math.floor(clock.now() / windowMs) + 1) * windowMs;
  const ref = firestore.doc(`signInRates/${key}_${retryAt}`);
  await ref.set({ count: FieldValue.increment(1), expiresAt: new Date(retryAt) }, { merge: true });
  if ((await ref.get()).get('count') > limit) {
    const message = `request count exceeds limit=${limit} in windowMs=${windowMs}`;
    throw createRefusal('resource-exhausted', reason, message, { retryAt });
  }
}

/** One IPv6 subscriber controls a whole /64, so its addresses count as one. */
function getNetwork(ipAddress) {
  if (ipAddress.includes('.')) return ipAddress;
  const [head, tail = []] = ipAddress.split('::').map((part) => part.split(':').filter(Boolean));
  const zeroGroups = Array.from({ length: 8 - head.length - tail.length }, () => '0');
  return [...head, ...zeroGroups, ...tail].slice(0, 4).join(':');
}

export function countIpRequest(context, { headers, ip }) {
  // Google's front end appends the last entry. The earlier ones are the caller's own claim.
  const ipAddress = headers['x-forwarded-for']?.split(',').at(-1).trim() ?? ip ?? '';
  return countRequest(context, computeHmac(context.config, 'ip', getNetwork(ipAddress)), {
    limit: context.config.codesPerIpHourlyLimit,
    windowMs: HOUR_MS,
    reason: 'too-many-codes',
  });
}

export function countSmsRequest(context) {
  return countRequest(context, 'sms', {
    limit: context.config.smsDailyLimit,
    windowMs: DAY_MS,
    reason: 'phone-unavailable',
  });
}
