import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { screen } from '@testing-library/react-native';

import { EMULATOR_PROFILES, LOOPBACK_HOST } from '../../dev/emulators/profiles';
import { readInbox } from '../../dev/emulators/readInbox';
import { fillIn, press } from '../support/app/gestures';
import { createPhone, launchApp, launchAppAs } from '../support/app/phone';
import { requestCodeByEmail } from '../support/app/signInGestures';
import { createMember, createUniqueWord } from '../support/members';

const EMPTY_FEED_TITLE = 'Follow people to fill your feed';

test('a new member signs in with the mailed code, sets up a profile and reaches the feed', async () => {
  const handle = createUniqueWord();
  await launchApp(createPhone());

  await fillIn('Code', await requestCodeByEmail(`${handle}@example.org`));
  await fillIn('Name', 'Inês Duarte');
  await fillIn('Handle', handle.toUpperCase());
  await screen.findByText(/^Available/);
  await press('Enter Foyer');
  await screen.findByText(EMPTY_FEED_TITLE);
  await press('Your profile');

  expect(await screen.findByText(`@${handle}`)).toBeOnTheScreen();
});

test('the session survives a restart', async () => {
  const phone = await launchAppAs(await createMember());
  phone.adapters.fileStorage.files.clear();

  await launchApp(phone);

  expect(await screen.findByText(EMPTY_FEED_TITLE)).toBeOnTheScreen();
});

test('a visitor reaches only the welcome and sign-in screens', async () => {
  await launchApp(createPhone());

  await screen.findByRole('button', { name: 'Continue with e-mail' });

  expect(screen.queryByRole('tab')).toBeNull();
});

test('a member signs in by phone with the code sent through the SMS gateway', async () => {
  const digits = `35191${String(randomInt(10_000_000)).padStart(7, '0')}`;
  await launchApp(createPhone());

  await press('Continue with phone');
  await fillIn('Phone number', `+${digits.replace(/(\d{3})/g, '$1 ')}`);
  await press('Send code');
  await screen.findByText('Enter your code');
  const [{ code }] = await readInbox(EMULATOR_PROFILES.test, `${digits}@sms.foyer.example`);
  await fillIn('Code', `${code.slice(0, 3)} ${code.slice(3)}`);

  expect(await screen.findByText('Set up your profile')).toBeOnTheScreen();
});

test('a refused address stays in the field, with the reason', async () => {
  await launchApp(createPhone());

  await press('Continue with e-mail');
  await fillIn('E-mail address', 'reader@example');
  await press('Send code');

  expect(await screen.findByText(/^Check what you typed/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('reader@example');
});

test('a server that never answers shows progress, then a timeout that keeps the address', async () => {
  const silentServer = createServer(() => {})
    .listen(0, LOOPBACK_HOST)
    .unref();
  await once(silentServer, 'listening');
  const ports = { ...EMULATOR_PROFILES.test.ports, functions: silentServer.address().port };
  await launchApp(
    createPhone({ profile: { ...EMULATOR_PROFILES.test, ports }, timeouts: { request: 500 } }),
  );

  await press('Continue with e-mail');
  await fillIn('E-mail address', 'reader@example.org');
  await press('Send code');

  await screen.findByRole('button', { name: 'Send code', busy: true });
  expect(await screen.findByText(/^Foyer took too long/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('reader@example.org');
  silentServer.close();
});

test('a wrong code is reported', async () => {
  await launchApp(createPhone());
  const code = await requestCodeByEmail(`${createUniqueWord()}@example.org`);

  await fillIn('Code', code === '000000' ? '111111' : '000000');

  expect(await screen.findByText(/^That code isn’t right/)).toBeOnTheScreen();
});

describe('profile setup', () => {
  beforeEach(async () => {
    await launchApp(createPhone(), await createMember('', { hasProfile: false }));
  });

  test('a taken handle is flagged while it is typed', async () => {
    const { handle } = await createMember();

    await fillIn('Handle', handle);

    expect(await screen.findByText('That handle is taken. Try another.')).toBeOnTheScreen();
  });

  test('a name of 40 emoji is accepted', async () => {
    await fillIn('Name', '😀'.repeat(40));
    await fillIn('Handle', createUniqueWord());
    await press('Enter Foyer');

    expect(await screen.findByText(EMPTY_FEED_TITLE)).toBeOnTheScreen();
  });

  test('a name of 41 emoji is refused', async () => {
    await fillIn('Name', '😀'.repeat(41));
    await fillIn('Handle', createUniqueWord());
    await press('Enter Foyer');

    expect(await screen.findByText('Use 40 characters or fewer.')).toBeOnTheScreen();
  });
});
