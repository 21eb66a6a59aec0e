import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../functions/runtime/durations';
import { ID_PATTERN } from '../../functions/shared/ids';
import { expectRefusal, setUpSignIn } from '../support/signInContext';

jest.mock('firebase-functions/logger');

const ADDRESS = 'reader@example.org';
const { context, receiveCode, submitCode, signIn } = setUpSignIn();

const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');

async function repeatAction(count, runAction) {
  for (let index = 0; index < count; index += 1) await runAction();
}

async function receiveCodeAndGuess(guessCount) {
  const code = await receiveCode(ADDRESS);
  await repeatAction(guessCount, () =>
    expectRefusal(submitCode(ADDRESS, getWrongCode(code)), 'wrong-code'),
  );
  return code;
}

test('a code works once', async () => {
  const code = await receiveCode(ADDRESS);
  await submitCode(ADDRESS, code);

  await expectRefusal(submitCode(ADDRESS, code), 'expired-code');
});

test('a code works until just before 10 minutes', async () => {
  const code = await receiveCode(ADDRESS);
  context.clock.advance(10 * MINUTE_MS - 1);

  expect(await submitCode(ADDRESS, code)).toMatch(ID_PATTERN);
});

test('a code expires after 10 minutes', async () => {
  const code = await receiveCode(ADDRESS);
  context.clock.advance(10 * MINUTE_MS);

  await expectRefusal(submitCode(ADDRESS, code), 'expired-code');
});

test('a code does not work for another address', async () => {
  await expectRefusal(submitCode('other@example.org', await receiveCode(ADDRESS)), 'expired-code');
});

test('a code works after 4 wrong guesses', async () => {
  expect(await submitCode(ADDRESS, await receiveCodeAndGuess(4))).toMatch(ID_PATTERN);
});

test('a code is refused after 5 wrong guesses', async () => {
  await expectRefusal(submitCode(ADDRESS, await receiveCodeAndGuess(5)), 'too-many-guesses');
});

test('concurrent guesses cannot exceed the limit of a code', async () => {
  const code = await receiveCodeAndGuess(4);

  const results = await Promise.allSettled(
    Array.from({ length: 3 }, () => submitCode(ADDRESS, getWrongCode(code))),
  );

  const reasons = results.map(({ reason: error }) => error.details.reason).sort();
  expect(reasons).toEqual(['too-many-guesses', 'too-many-guesses', 'wrong-code']);
});

test('an address gets 20 wrong guesses a day, across resends', async () => {
  const retryAt = context.clock.now() + DAY_MS;
  let code;
  await repeatAction(5, async () => {
    code = await receiveCodeAndGuess(4);
  });

  await expectRefusal(submitCode(ADDRESS, code), 'too-many-guesses', { retryAt });
  context.clock.advance(DAY_MS - 1);
  await expectRefusal(receiveCode(ADDRESS), 'too-many-guesses', { retryAt });
  context.clock.advance(1);
  expect(await signIn(ADDRESS)).toMatch(ID_PATTERN);
});

test('an address gets 5 codes an hour', async () => {
  const retryAt = context.clock.now() + HOUR_MS;
  await repeatAction(5, () => receiveCode(ADDRESS));

  await expectRefusal(receiveCode(ADDRESS), 'too-many-codes', { retryAt });
  context.clock.advance(HOUR_MS);
  expect(await signIn(ADDRESS)).toMatch(ID_PATTERN);
});

test('failed deliveries do not count against an address', async () => {
  await repeatAction(5, () => {
    context.mailer.sendMail.mockRejectedValueOnce(new Error('connection refused'));
    return expectRefusal(receiveCode(ADDRESS), 'delivery-failed');
  });

  expect(await signIn(ADDRESS)).toMatch(ID_PATTERN);
});

test.each([
  ['the last X-Forwarded-For entry', '198.51.100.1, 192.0.2.1', '198.51.100.2, 192.0.2.1'],
  ['an IPv6 /64', '2001:db8::1', '2001:db8:0:0:a:b:c:d'],
])('the IP limit applies to %s', async (_, forwardedFor, sameNetworkForwardedFor) => {
  context.config.codesPerIpHourlyLimit = 1;
  await receiveCode('first@example.org', forwardedFor);

  await expectRefusal(receiveCode(ADDRESS, sameNetworkForwardedFor), 'too-many-codes');
  expect(await receiveCode(ADDRESS, '203.0.113.9')).toHaveLength(6);
});

test('the daily SMS limit applies across phone numbers', async () => {
  context.config.smsDailyLimit = 1;
  await receiveCode('+351912345678');

  await expectRefusal(receiveCode('+351912345679'), 'phone-unavailable');
  context.clock.advance(DAY_MS);
  expect(await signIn('+351912345679')).toMatch(ID_PATTERN);
});
