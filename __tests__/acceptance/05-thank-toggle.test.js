import { screen } from '@testing-library/react-native';

import { press } from '../support/app/gestures';
import { launchAppAs } from '../support/app/phone';
import { openPost } from '../support/app/postGestures';
import { addComment, createFollowedPost } from '../support/exchange';
import { waitForDocument } from '../support/serverDocuments';

function waitForThankCount(commentId, expectedCount) {
  return waitForDocument(`comments/${commentId}`, ({ thankCount }) => thankCount === expectedCount);
}

test('thanking a comment twice raises its count by 1 and then restores it', async () => {
  const { ana, ben, postId } = await createFollowedPost();
  const commentId = await addComment(ben, postId);
  await launchAppAs(ana);
  await openPost();

  await press('Thank comment, 0 thanks');
  expect(await screen.findByLabelText('Thanked comment, 1 thank')).toBeOnTheScreen();
  await waitForThankCount(commentId, 1);

  await press('Thanked comment, 1 thank');
  expect(await screen.findByLabelText('Thank comment, 0 thanks')).toBeOnTheScreen();
  await waitForThankCount(commentId, 0);
});

test('Thank is disabled on an own comment', async () => {
  const { ana, postId } = await createFollowedPost();
  await addComment(ana, postId);
  await launchAppAs(ana);

  await openPost();

  expect(await screen.findByRole('button', { name: 'Thank comment, 0 thanks' })).toBeDisabled();
});
