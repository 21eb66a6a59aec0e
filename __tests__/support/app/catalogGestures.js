import { fireEvent, screen } from '@testing-library/react-native';

import { fillIn, press } from './gestures';

export async function searchFor(text) {
  await press('Explore', 'tab');
  await fillIn('Search', text);
}

/** Presses the row of the item `title`, which must hold no character special to a RegExp. */
export async function pressItemRow(title) {
  // Polling by label costs far less than polling by role while the results load.
  fireEvent.press(await screen.findByLabelText(new RegExp(`^${title},`)));
}

/** Finds an item that is already searchable, and opens it. */
export async function openItem(title) {
  await searchFor(title);
  await pressItemRow(title);
  await screen.findByText('Posts about this');
}
