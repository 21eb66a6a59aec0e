import { fireEvent, screen } from '@testing-library/react-native';

import { fillIn, press } from './gestures';

/** Opens Post detail from the card that shows `note`. */
export async function openPost(note = 'A note') {
  fireEvent.press(await screen.findByText(note));
  await screen.findByLabelText('Add a comment');
}

export async function openNotification(name) {
  await press(/^Notifications/, 'tab');
  await press(name);
}

/** Chooses a search result in the open item picker. `title` is plain words. */
export async function pickItem(title) {
  await fillIn('Search items', title);
  await press(new RegExp(`^${title}, `));
}
