import { screen } from '@testing-library/react-native';

import { EMULATOR_PROFILES } from '../../../dev/emulators/profiles';
import { readInbox } from '../../../dev/emulators/readInbox';
import { fillIn, press } from './gestures';

/** Goes from the welcome screen to code entry, and returns the mailed code. */
export async function requestCodeByEmail(address) {
  await press('Continue with e-mail');
  await fillIn('E-mail address', address);
  await press('Send code');
  await screen.findByText('Enter your code');
  return (await readInbox(EMULATOR_PROFILES.test, address)).at(-1).code;
}
