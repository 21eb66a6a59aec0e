import { requestCode } from '../../functions/signIn/requestCode';
import { verifyCode } from '../../functions/signIn/verifyCode';
import { setUpHandlerContext } from './handlerContext';

/** Like `setUpHandlerContext`, with a mailer that records, and the two sign-in calls. */
export function setUpSignIn() {
  const context = setUpHandlerContext();
  beforeEach(() => {
    context.mailer = { sendMail: jest.fn() };
    context.config = {
      hmacKey: 'test-key',
      codesPerIpHourlyLimit: 1000,
      smsGatewayTemplate: '{number}@sms.example.org',
      smsCountries: ['PT'],
      smsDailyLimit: 1000,
    };
  });

  const getLastMail = () => context.mailer.sendMail.mock.lastCall[0];

  /** Requests a code and returns the one that was mailed. */
  async function receiveCode(emailOrPhone, forwardedFor = '192.0.2.1') {
    const rawRequest = { headers: { 'x-forwarded-for': forwardedFor } };
    await requestCode(context, { data: { emailOrPhone }, rawRequest });
    return getLastMail().text.match(/\d{6}/)[0];
  }

  /** Verifies a code and returns the uid of the custom token. */
  async function submitCode(emailOrPhone, code) {
    const { token } = await verifyCode(context, { data: { emailOrPhone, code } });
    return JSON.parse(Buffer.from(token.split('.')[1], 'base64url')).uid;
  }

  const signIn = async (address) => submitCode(address, await receiveCode(address));
  return { context, getLastMail, receiveCode, submitCode, signIn };
}

export function expectRefusal(promise, reason, details) {
  return expect(promise).rejects.toMatchObject({ details: { reason, ...details } });
}
