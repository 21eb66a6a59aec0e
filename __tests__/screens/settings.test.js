import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { PALETTES } from '../../constants/colors';
import { EMULATOR_PROFILES } from '../../dev/emulators/profiles';
import { writeAsServer } from '../../dev/emulators/writeAsServer';
import { LIMITS } from '../../functions/shared/limits';
import { createDocumentId } from '../../services/documents';
import { sendMessage } from '../../services/messages';
import { setBlocked } from '../../services/safety';
import { formatClockTime } from '../../utils/dates';
import { press } from '../support/app/gestures';
import { launchApp, launchAppAs } from '../support/app/phone';
import { addItem, createMember } from '../support/members';
import { waitForDocument } from '../support/serverDocuments';

const HOUR_MS = 3_600_000;

const storeAsServer = (path, fields) => writeAsServer(EMULATOR_PROFILES.test, path, fields);

async function openSettings(member) {
  const phone = await launchAppAs(member);
  await press('Your profile');
  await press('Settings');
  await screen.findByRole('switch', { name: 'Thanks' });
  return phone;
}

test('switches pressed in quick succession are all stored and applied by the server', async () => {
  const [ana, bruno] = await Promise.all([createMember(), createMember()]);
  await openSettings(ana);

  await press('Thanks', 'switch');
  await press('Comments', 'switch');
  await press('Only people I follow can message me', 'switch');

  const settings = await waitForDocument(
    `settings/${ana.userId}`,
    ({ messagePermission }) => messagePermission === 'following',
  );
  expect(settings.notifications).toEqual({ thank: false, comment: false });
  const message = { messageId: createDocumentId(bruno), recipientId: ana.userId, text: 'Hello' };
  await expect(sendMessage(bruno, message)).rejects.toMatchObject({
    details: { reason: 'recipient-restricted' },
  });
});

test('a switch returns to its stored value, with a message, when the write is refused', async () => {
  const member = await createMember();
  // The rules refuse every write that keeps this unknown type.
  const settings = { notifications: { unknownType: true }, messagePermission: 'everyone' };
  await storeAsServer(`settings/${member.userId}`, settings);
  await openSettings(member);

  await press('Thanks', 'switch');

  await screen.findByText(/^That isn’t possible any more/);
  expect(screen.getByRole('switch', { name: 'Thanks' })).toBeChecked();
});

test('offline, the switches are disabled and Sign out is not', async () => {
  const phone = await openSettings(await createMember());

  act(() => phone.adapters.networkState.setConnected(false));

  expect(screen.getByRole('switch', { name: 'Thanks' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Sign out' })).toBeEnabled();
});

test('the chosen appearance survives a restart', async () => {
  const phone = await openSettings(await createMember());

  await press('Dark', 'radio');
  await launchApp(phone);

  const emptyTitle = await screen.findByText('Follow people to fill your feed');
  expect(emptyTitle).toHaveStyle({ color: PALETTES.dark.text });
});

test('Contact support shows the address when no mail app opens', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('no handler for mailto'));
  await openSettings(await createMember());

  await press('Contact support');

  expect(await screen.findByText(/^No mail app opened\. Write to \S+@/)).toBeOnTheScreen();
});

test('Blocked members lists only the member’s own blocks, until they unblock', async () => {
  const [ana, bruno, carla] = await Promise.all(
    ['Ana', 'Bruno', 'Carla'].map((name) => createMember(name)),
  );
  await Promise.all([setBlocked(ana, bruno.userId, true), setBlocked(carla, ana.userId, true)]);
  await openSettings(ana);

  await press('Blocked members');
  await press(`Unblock @${bruno.handle}`);
  await press('Unblock');

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});

test('the last write within the hourly limit stops further writes and says until when', async () => {
  const member = await createMember();
  const expiresAt = new Date(Date.now() + HOUR_MS);
  await storeAsServer(`writeRates/${member.userId}`, {
    count: LIMITS.writesPerHour - 1,
    expiresAt,
  });
  await openSettings(member);

  await addItem(member);

  await screen.findByText(new RegExp(`add things again at ${formatClockTime(expiresAt)}`));
  expect(screen.getByRole('button', { name: 'Import your library' })).toBeDisabled();
  await expect(addItem(member)).rejects.toMatchObject({ code: 'permission-denied' });
});
