import { randomUUID } from 'node:crypto';

import * as logger from 'firebase-functions/logger';

import { EMULATOR_PROFILES, LOOPBACK_HOST } from '../../dev/emulators/profiles';
import { readInbox } from '../../dev/emulators/readInbox';
import { ID_PATTERN } from '../../functions/shared/ids';
import { createMailer } from '../../functions/signIn/createMailer';
import { buildAccount } from '../support/documents';
import { expectRefusal, setUpSignIn } from '../support/signInContext';
import { readDocument } from '../support/triggerEvents';

jest.mock('firebase-functions/logger');

const ADDRESS = 'reader@example.org';
const PROFILE = EMULATOR_PROFILES.test;
const { context, getLastMail, receiveCode, submitCode, signIn } = setUpSignIn();

async function callOverHttp(name, data) {
  const origin = `http://${LOOPBACK_HOST}:${PROFILE.ports.functions}`;
  const response = await fetch(`${origin}/${PROFILE.projectId}/us-central1/${name}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ data }),
  });
  return response.json();
}

test('a code that arrives over SMTP is exchanged for a token over HTTP', async () => {
  const emailOrPhone = `${randomUUID()}@example.org`;

  expect(await callOverHttp('requestCode', { emailOrPhone })).toEqual({ result: {} });
  const [{ code }] = await readInbox(PROFILE, emailOrPhone);

  const response = await callOverHttp('verifyCode', { emailOrPhone, code });
  expect(response).toEqual({ result: { token: expect.any(String) } });
});

test('the first sign-in creates an active account', async () => {
  const userId = await signIn(ADDRESS);

  expect(userId).toMatch(ID_PATTERN);
  expect(await readDocument(context, `accounts/${userId}`)).toEqual(buildAccount());
});

test.each([
  ['Reader@Example.org ', ADDRESS],
  ['ｒｅａｄｅｒ＠example.org', ADDRESS],
  ['+351 912 345 678', '+351912345678'],
  ['00351 912-345-678', '+351912345678'],
  ['(+351) 912 345 678', '+351912345678'],
  ['\u202a＋３５１ 912 345 678\u202c', '+351912345678'],
])('%s and %s are one account', async (typedAddress, address) => {
  const userId = await submitCode(address, await receiveCode(typedAddress));

  expect(await signIn(typedAddress)).toBe(userId);
});

test.each([
  ['spaces', (code) => ` ${code.slice(0, 3)} ${code.slice(3)}\n`],
  ['full-width digits', (code) => code.replace(/\d/g, (digit) => '０１２３４５６７８９'[digit])],
  ['Arabic digits', (code) => code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit])],
])('accepts a code typed with %s', async (_, formatCode) => {
  const code = await receiveCode(ADDRESS);

  expect(await submitCode(ADDRESS, formatCode(code))).toMatch(ID_PATTERN);
});

test('mails the code for a phone number to the gateway', async () => {
  await receiveCode('+351 912 345 678');

  expect(getLastMail().to).toEqual({ address: '351912345678@sms.example.org' });
});

test.each([
  'reader',
  '912 345 678',
  '+351 12',
  'reader@example.org, other@example.org',
  'other,reader@example.org',
  'reader@example.org\r\nBcc: other@example.org',
  'Reader <reader@example.org>',
  '4915112345678@sms.example.org',
])('refuses the address %j', async (address) => {
  await expectRefusal(receiveCode(address), 'invalid-address');
});

test('refuses a phone number when no gateway is configured', async () => {
  context.config.smsGatewayTemplate = null;

  await expectRefusal(receiveCode('+351912345678'), 'phone-unavailable');
});

test('refuses a phone number outside the country allowlist', async () => {
  await expectRefusal(receiveCode('+4915112345678'), 'country-unsupported');
});

test('a failed resend leaves the previous code valid', async () => {
  const code = await receiveCode(ADDRESS);
  context.mailer.sendMail.mockRejectedValue(new Error('connection refused'));

  await expectRefusal(receiveCode(ADDRESS), 'delivery-failed');

  expect(await submitCode(ADDRESS, code)).toMatch(ID_PATTERN);
});

test('refuses to send credentials to an SMTP server without TLS', async () => {
  const smtpUrl = `smtp://user@${LOOPBACK_HOST}:${PROFILE.ports.smtp}`;
  context.mailer = createMailer({ smtpUrl, password: 'password', from: 'foyer@example.org' });

  await expectRefusal(receiveCode(ADDRESS), 'delivery-failed');

  expect(logger.error).toHaveBeenLastCalledWith(expect.stringContaining('code=ETLS'));
});

test('stores no address, IP address or code', async () => {
  await signIn(ADDRESS);
  const code = await receiveCode(ADDRESS, '192.0.2.7');

  const collections = await context.firestore.listCollections();
  const results = await Promise.all(collections.map((collection) => collection.get()));
  const documents = results.flatMap(({ docs }) => docs.map((doc) => [doc.id, doc.data()]));

  expect(documents.length).toBeGreaterThan(0);
  expect(JSON.stringify(documents)).not.toMatch(new RegExp(`reader|192\\.0|\\b${code}\\b`));
});

describe('an address with an earlier account', () => {
  async function createAccount(fields) {
    const userId = await signIn(ADDRESS);
    await context.firestore.doc(`accounts/${userId}`).update(fields);
    return userId;
  }

  test('signs in to a suspended account', async () => {
    const userId = await createAccount({ status: 'suspended', suspensionReason: 'spam' });

    expect(await signIn(ADDRESS)).toBe(userId);
  });

  test('gets a fresh account after deletion', async () => {
    const userId = await createAccount({ status: 'deleted' });

    expect(await signIn(ADDRESS)).not.toBe(userId);
  });

  test('is refused when the account was deleted while suspended', async () => {
    await createAccount({ status: 'deleted', suspensionReason: 'spam' });

    await expectRefusal(signIn(ADDRESS), 'address-suspended');
  });

  test('is refused when only the suspension marker remains', async () => {
    await signIn(ADDRESS);
    const [addressRef] = await context.firestore.collection('signInAddresses').listDocuments();
    await addressRef.set({ isSuspended: true });

    await expectRefusal(signIn(ADDRESS), 'address-suspended');
  });
});
