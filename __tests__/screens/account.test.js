import { screen } from '@testing-library/react-native';

import { fetchDocument } from '../../services/documents';
import { setFollowed } from '../../services/follows';
import { deleteAccount } from '../../services/profiles';
import { ImageError } from '../../utils/imageErrors';
import { fillIn, press } from '../support/app/gestures';
import { createPhone, launchApp, launchAppAs } from '../support/app/phone';
import { createStubImagePicker, fetchStatus } from '../support/images';
import { addPost, createMember } from '../support/members';
import { waitForDocument } from '../support/serverDocuments';
import { waitUntil } from '../support/waitUntil';

const UPLOADED_URL = 'https://example.org/photo.jpg';

async function openEditProfile(adapters) {
  const member = await createMember();
  await launchAppAs(member, { adapters: { imagePicker: createStubImagePicker(), ...adapters } });
  await press('Your profile');
  await press('Edit');
  return member;
}

async function saveProfile(member) {
  await press('Save');
  await screen.findByRole('button', { name: 'Edit' });
  return fetchDocument(member, `users/${member.userId}`);
}

test('a visitor reads the privacy policy from Welcome', async () => {
  await launchApp(createPhone());

  await press('Privacy', 'link');

  expect(await screen.findByText('What Foyer stores')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'support@foyer.example' })).toBeOnTheScreen();
});

test('a photo from Profile setup is stored, and removed once it is replaced', async () => {
  const member = await createMember('Ana', { hasProfile: false });
  await launchApp(createPhone({ adapters: { imagePicker: createStubImagePicker() } }), member);
  await fillIn('Name', 'Ana');
  await fillIn('Handle', member.handle);
  await press('Add photo');
  await screen.findByText('Remove photo');
  await press('Enter Foyer');
  await press('Your profile');
  const original = await waitForDocument(`users/${member.userId}`);
  expect(await fetchStatus(original.photoUrl)).toBe(200);

  await press('Edit');
  await press('Change photo');
  await screen.findByRole('progressbar', { name: 'Uploading' });
  const replaced = await saveProfile(member);

  await waitUntil(async () => (await fetchStatus(original.photoUrl)) === 404);
  await waitUntil(async () => (await fetchStatus(original.thumbnailUrl)) === 404);
  expect(await fetchStatus(replaced.photoUrl)).toBe(200);
});

test('a failed upload keeps the form and can be retried', async () => {
  const upload = jest.fn().mockResolvedValue({ url: UPLOADED_URL });
  upload.mockRejectedValueOnce(new ImageError({ code: 'unavailable', message: 'no response' }));
  const member = await openEditProfile({ mediaStore: { upload } });
  await fillIn('Bio', 'Cellist by night.');

  await press('Add photo');
  await screen.findByText(/^Foyer can’t be reached/);
  await press('Retry upload');
  await screen.findByText('Remove photo');

  expect(await saveProfile(member)).toMatchObject({
    bio: 'Cellist by night.',
    photoUrl: UPLOADED_URL,
  });
});

test('a slow upload shows its progress and holds Save until it is cancelled', async () => {
  const upload = async (localUri, kind, { onProgress } = {}) =>
    onProgress ? new Promise(() => onProgress(0.4)) : { url: UPLOADED_URL };
  await openEditProfile({ mediaStore: { upload } });

  await press('Add photo');
  await screen.findByText('Uploading… 40%');
  await screen.findByRole('button', { name: 'Save', disabled: true });
  await press('Cancel upload');

  expect(await screen.findByRole('button', { name: 'Save', disabled: false })).toBeOnTheScreen();
});

test('denied photo access is explained, and the rest of the form saves', async () => {
  const error = new ImageError({ reason: 'photo-access', message: 'permission status is denied' });
  const member = await openEditProfile({ imagePicker: { pickImage: () => Promise.reject(error) } });

  await press('Add photo');
  await screen.findByText('Allow photo access in Settings to add an image');
  await fillIn('Name', ' Hana Sato ');

  expect(await saveProfile(member)).toMatchObject({ displayName: 'Hana Sato', photoUrl: null });
});

test('deleting the account asks first, signs out and erases the phone’s copy', async () => {
  const member = await createMember();
  const phone = await launchAppAs(member);
  await press('Your profile');
  await press('Settings');
  await press(/^Delete account/);

  await press('Delete my account');
  await press('Delete for good');

  await screen.findByText('Continue with e-mail');
  await screen.findByText('Your account has been deleted.');
  await waitForDocument(`users/${member.userId}`, (user) => user.deletedAt);
  expect(JSON.stringify([...phone.adapters.fileStorage.files])).not.toContain(member.userId);
});

test('a deleted member’s suggestion opens as "deleted user", and the follower count drops', async () => {
  const [ana, bruno] = await Promise.all([createMember('Ana'), createMember('Bruno')]);
  await setFollowed(bruno, ana.userId, true);
  const suggestion = { kind: 'suggestion', isPublic: false, recipientIds: [ana.userId] };
  const postId = await addPost(bruno, { ...suggestion, note: 'For the train' });
  await waitForDocument(`notifications/suggestion_${ana.userId}_${bruno.userId}_${postId}`);
  await waitForDocument(`users/${ana.userId}`, (user) => user.followerCount === 1);

  await deleteAccount(bruno);

  await waitForDocument(`users/${ana.userId}`, (user) => user.followerCount === 0);
  await launchAppAs(ana);
  await press(/^Notifications/, 'tab');
  await press(/deleted user.*suggested/i);
  expect(await screen.findByText('For the train')).toBeOnTheScreen();
  expect(screen.getByText('deleted user')).toBeOnTheScreen();
});
