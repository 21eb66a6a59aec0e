import { screen } from '@testing-library/react-native';
import { doc, getDoc } from 'firebase/firestore';

import { EMULATOR_PROFILES } from '../../dev/emulators/profiles';
import { getServerFirestore } from '../../dev/emulators/writeAsServer';
import { createComment } from '../../services/comments';
import { createDocumentId } from '../../services/documents';
import { setFollowed } from '../../services/follows';
import { sendMessage } from '../../services/messages';
import { setBlocked } from '../../services/safety';
import { press } from '../support/app/gestures';
import { launchAppAs } from '../support/app/phone';
import { addPost, createMember } from '../support/members';
import { waitForDocument } from '../support/serverDocuments';
import { waitUntil } from '../support/waitUntil';

function addComment(member, postId, text) {
  return createComment(member, createDocumentId(member), { postId, text });
}

test('blocking removes the follow, empties the feed of their posts and stops their messages', async () => {
  const [ana, bruno] = await Promise.all([createMember('Ana'), createMember('Bruno')]);
  await addPost(bruno, { note: 'A note by Bruno' });
  await setFollowed(ana, bruno.userId, true);
  await launchAppAs(ana);
  await screen.findByText('A note by Bruno');

  await press(/^Bruno, @/);
  await press('More');
  await press(`Block @${bruno.handle}`);
  await press('Block');
  await screen.findByText('Not available');
  await press('Back');

  expect(await screen.findByText('Follow people to fill your feed')).toBeOnTheScreen();
  expect(screen.queryByText('A note by Bruno')).toBeNull();
  const followPath = `follows/${ana.userId}_${bruno.userId}`;
  const followRef = doc(getServerFirestore(EMULATOR_PROFILES.test), followPath);
  await waitUntil(async () => !(await getDoc(followRef)).exists());
  const message = { messageId: createDocumentId(bruno), recipientId: ana.userId, text: 'Hello' };
  await expect(sendMessage(bruno, message)).rejects.toMatchObject({
    details: { reason: 'recipient-unavailable' },
  });
});

test('a blocked member who comments on the same post leaves no comment, notification or badge', async () => {
  const [ana, bruno, carla] = await Promise.all(
    ['Ana', 'Bruno', 'Carla'].map((name) => createMember(name)),
  );
  const postId = await addPost(carla);
  await setFollowed(ana, carla.userId, true);
  await addComment(ana, postId, 'A comment by Ana');
  await setBlocked(ana, bruno.userId, true);

  await addComment(bruno, postId, 'A comment by Bruno');
  await waitForDocument(`posts/${postId}`, (post) => post.commentCount === 2);
  await launchAppAs(ana);

  await press(/ comments?$/);
  await screen.findByText('A comment by Ana');
  expect(screen.queryByText('A comment by Bruno')).toBeNull();
  await press('Back');
  await press('Notifications', 'tab');
  expect(await screen.findByText('Nothing new yet')).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: /unread/ })).toBeNull();
});
