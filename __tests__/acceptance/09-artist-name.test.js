import { screen } from '@testing-library/react-native';

import { updateProfile } from '../../services/profiles';
import { fillIn, press } from '../support/app/gestures';
import { launchAppAs } from '../support/app/phone';
import { addItem, createMember, createUniqueWord } from '../support/members';
import { waitForDocument } from '../support/serverDocuments';

async function addArtists(member, artistCount) {
  const addArtist = async () => {
    const title = `Trio ${createUniqueWord()}`;
    return { title, id: await addItem(member, { type: 'artist', subtype: null, title }) };
  };
  return Promise.all(Array.from({ length: artistCount }, addArtist));
}

async function openEditProfile(member) {
  await launchAppAs(member);
  await press('Your profile');
  await press('Edit');
}

async function featureArtist({ id, title }) {
  await waitForDocument(`items/${id}`, (item) => item.searchTerms);
  await press('Add artist name');
  await fillIn('Search items', title);
  await press(new RegExp(`^${title}, Artist`));
  await screen.findByRole('button', { name: `Move or remove ${title}` });
}

/** Saves the form and returns the artist names that the profile shows. */
async function saveAndReadNames() {
  await press('Save');
  await screen.findByRole('button', { name: 'Edit' });
  return screen.getAllByText(/^Trio /).map((text) => text.props.children);
}

test('two featured artists appear on the profile in the member’s order', async () => {
  const member = await createMember();
  const [first, second] = await addArtists(member, 2);
  await openEditProfile(member);

  await featureArtist(first);
  await featureArtist(second);
  await press(`Move or remove ${second.title}`);
  await press('Move up');

  expect(await saveAndReadNames()).toEqual([second.title, first.title]);
});

test('a sixth artist is refused with a notice', async () => {
  const member = await createMember();
  const artists = await addArtists(member, 5);
  await updateProfile(member, { featuredArtistIds: artists.map((artist) => artist.id) });
  await openEditProfile(member);

  await press('Add artist name');

  expect(await screen.findByText(/^You can feature up to 5 artist names/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Search items')).toBeNull();
});
