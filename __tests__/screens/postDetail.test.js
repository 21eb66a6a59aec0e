import { screen, waitFor } from '@testing-library/react-native';

import { deleteComment, fetchCommentPage } from '../../services/comments';
import { deletePost } from '../../services/posts';
import { setBlocked } from '../../services/safety';
import { setThanked } from '../../services/thanks';
import { fillIn, press, scrollToEnd } from '../support/app/gestures';
import { launchAppAs } from '../support/app/phone';
import { openNotification, openPost } from '../support/app/postGestures';
import { recordRenders } from '../support/app/renders';
import { addComment, addFeedPost, createFollowedPost } from '../support/exchange';
import { addPost, createMember } from '../support/members';
import { waitForDocument } from '../support/serverDocuments';

function waitForCommentCount(postId, expectedCount) {
  return waitForDocument(`posts/${postId}`, (post) => post.commentCount === expectedCount);
}

async function openFollowedPost(prepare) {
  const fixture = await createFollowedPost();
  await prepare?.(fixture);
  await launchAppAs(fixture.ana);
  await openPost();
  return fixture;
}

afterEach(() => jest.restoreAllMocks());

describe('thanks', () => {
  test('a refused thank shows at once and then rolls back', async () => {
    const { ana, ben, postId } = await createFollowedPost();
    await launchAppAs(ana);
    await screen.findByText('A note');
    await deletePost(ben, postId);

    await press('Thank, 0 thanks');

    expect(screen.getByText('Thanked · 1')).toBeOnTheScreen();
    expect(await screen.findByText(/^That isn’t possible any more/)).toBeOnTheScreen();
    expect(await screen.findByLabelText('Thank, 0 thanks')).toBeOnTheScreen();
  });

  test('a thank on Post detail shows in the feed, and renders no other card', async () => {
    const { postId } = await openFollowedPost(({ ana, ben }) =>
      addFeedPost(ana, ben, { note: 'Another note' }),
    );
    await screen.findByText('No comments yet');
    const getRenderedIds = recordRenders('posts');

    await press('Thank, 0 thanks');
    await screen.findByText('Thanked · 1');
    expect(getRenderedIds()).toEqual([postId]);
    await press('Back');

    expect(await screen.findByText('Another note')).toBeOnTheScreen();
    expect(screen.getByText('Thanked · 1')).toBeOnTheScreen();
  });

  test('a post opened by id shows an earlier thank', async () => {
    const [ana, ben] = await Promise.all([createMember('Ana'), createMember('Ben')]);
    const targetId = await addPost(ben, { kind: 'suggestion', recipientIds: [ana.userId] });
    await setThanked(ana, { targetType: 'post', targetId }, true);
    await launchAppAs(ana);

    await openNotification(/^Ben suggested/);

    expect(await screen.findByRole('button', { name: 'Thanked, 1 thank' })).toBeEnabled();
  });
});

describe('comments', () => {
  test("another member's comment and its deletion arrive live", async () => {
    const { ben, postId } = await openFollowedPost();
    await screen.findByText('No comments yet');

    const commentId = await addComment(ben, postId, 'Just in');
    await screen.findByText('Just in');
    expect(screen.getByLabelText('1 comment')).toBeOnTheScreen();
    await deleteComment(ben, commentId);

    expect(await screen.findByText('Comment deleted')).toBeOnTheScreen();
    expect(screen.queryByText('Just in')).toBeNull();
  });

  test('a live comment that starts a second page is shown', async () => {
    const { ben, postId } = await openFollowedPost(async ({ ben, postId }) => {
      await Promise.all(Array.from({ length: 20 }, () => addComment(ben, postId)));
      await waitForCommentCount(postId, 20);
    });
    await screen.findAllByText('A comment');

    await addComment(ben, postId, 'The 21st');

    await waitFor(() => {
      scrollToEnd(screen.getByTestId('comments'));
      expect(screen.getByText('The 21st')).toBeOnTheScreen();
    });
  });

  test('a member posts a comment and edits it', async () => {
    const { ana, postId } = await openFollowedPost();

    await fillIn('Add a comment', ' Frist ');
    await press('Post comment');
    await press('Options for comment by Ana');
    await press('Edit');
    await fillIn('Your comment', 'First');
    await press('Save comment');

    expect(await screen.findByLabelText('Add a comment')).toHaveDisplayValue('');
    expect(screen.getByText('now · edited')).toBeOnTheScreen();
    expect((await fetchCommentPage(ana, postId)).comments).toMatchObject([{ text: 'First' }]);
  });

  test('deleting an own comment leaves a placeholder and lowers the count', async () => {
    await openFollowedPost(async ({ ana, postId }) => {
      await addComment(ana, postId);
      await waitForCommentCount(postId, 1);
    });

    await press('Options for comment by Ana');
    await press('Delete');
    await press('Delete comment');

    expect(await screen.findByText('Comment deleted')).toBeOnTheScreen();
    expect(await screen.findByLabelText('0 comments')).toBeOnTheScreen();
  });

  test('typing past the limit is flagged, and renders no row', async () => {
    await openFollowedPost(async ({ ben, postId }) => {
      await addComment(ben, postId);
      await waitForCommentCount(postId, 1);
    });
    await screen.findByText('A comment');
    const getRenderedIds = recordRenders('comments');

    await fillIn('Add a comment', 'a'.repeat(1001));

    expect(await screen.findByText('1001/1000')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Post comment' })).toBeDisabled();
    expect(getRenderedIds().filter(Boolean)).toEqual([]);
  });
});

describe('a block made while the post is open', () => {
  test("hides the blocked author's post", async () => {
    const { ana, ben } = await openFollowedPost();

    await setBlocked(ben, ana.userId, true);

    expect(await screen.findByText('Not available')).toBeOnTheScreen();
    expect(screen.queryByText('A note')).toBeNull();
  });

  test("hides a blocked member's comment", async () => {
    const cleo = await createMember('Cleo');
    const { ana } = await openFollowedPost(({ postId }) => addComment(cleo, postId));
    await screen.findByText('A comment');

    await setBlocked(ana, cleo.userId, true);

    expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
  });
});
