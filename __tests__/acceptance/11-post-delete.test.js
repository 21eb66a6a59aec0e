import { screen } from '@testing-library/react-native';

import { press } from '../support/app/gestures';
import { launchAppAs } from '../support/app/phone';
import { openNotification } from '../support/app/postGestures';
import { addComment } from '../support/exchange';
import { addPost, createMember } from '../support/members';
import { waitForDocument } from '../support/serverDocuments';

test('a deleted post opens as "Post removed", without its comments', async () => {
  const [ana, ben] = await Promise.all([createMember('Ana'), createMember('Ben')]);
  const postId = await addPost(ben);
  await addComment(ana, postId, 'I agree');
  await launchAppAs(ben);
  await openNotification(/^Ana commented on your post/);
  await screen.findByText('I agree');

  await press('Post options');
  await press('Delete');
  await press('Delete post');
  await screen.findByText('Post removed');
  await waitForDocument(`posts/${postId}`, (post) => post.status === 'deleted');
  await launchAppAs(ben);
  await openNotification(/^Ana commented on your post/);

  expect(await screen.findByText('Post removed')).toBeOnTheScreen();
  expect(screen.queryByText('I agree')).toBeNull();
});
