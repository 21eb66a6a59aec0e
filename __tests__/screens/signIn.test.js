import { screen } from '@testing-library/react-native';

import { EMULATOR_PROFILES } from '../../dev/emulators/profiles';
import { readInbox } from '../../dev/emulators/readInbox';
import { fillIn, press } from '../support/app/gestures';
import { createPhone, launchApp, launchAppAs } from '../support/app/phone';
import { createMember, createUniqueWord } from '../support/members';

const EMPTY_FEED_TITLE = 'Follow people to fill your feed';

async function requestCodeByEmail(address) {
  await press('Continue with e-mail');
  await fillIn('E-mail address', address);
  await press('Send code');
  await screen.findByText('Enter your code');
  return (await readInbox(EMULATOR_PROFILES.test, address)).at(-1).code;
}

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
