import { randomInt } from 'node:crypto';

import * as logger from 'firebase-functions/logger';

import { createRefusal, parseRequest } from '../runtime/requests.js';
import { CODE_LENGTH, requestCodeSchema } from '../shared/schemas/signInRequests.js';
import {
  CODE_LIFETIME_MINUTES,
  releaseCodeRequest,
  reserveCodeRequest,
  storeCode,
} from './codeStore.js';
import { computeHmac } from './computeHmac.js';
import { parseAddress } from './parseAddress.js';
import { countIpRequest, countSmsRequest } from './sharedLimits.js';

async function sendCode({ mailer }, recipient, code) {
  try {
    await mailer.sendMail({
      to: { address: recipient },
      subject: 'Your Foyer sign-in code',
      text:
        `${code} is your Foyer code. It works for ${CODE_LIFETIME_MINUTES} minutes.\n\n` +
        'If you did not ask for it, ignore this message.',
    });
  } catch (error) {
    // error.message may quote the recipient.
    const message = `SMTP delivery failed: code=${error.code}, responseCode=${error.responseCode}`;
    logger.error(message);
    throw createRefusal('unavailable', 'delivery-failed', message);
  }
}

export async function requestCode(context, request) {
  const { emailOrPhone } = parseRequest(requestCodeSchema, request.data);
  const { address, recipient, isPhone } = parseAddress(context.config, emailOrPhone);
  const addressHash = computeHmac(context.config, 'address', address);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

  await countIpRequest(context, request.rawRequest);
  await reserveCodeRequest(context, addressHash);
  try {
    if (isPhone) await countSmsRequest(context);
    await sendCode(context, recipient, code);
  } catch (error) {
    await releaseCodeRequest(context, addressHash);
    throw error;
  }
  // Stored last, so that a failed resend leaves the previous code valid.
  await storeCode(context, addressHash, code);
  return {};
}
