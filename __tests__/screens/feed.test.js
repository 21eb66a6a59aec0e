import { act, screen, waitFor } from '@testing-library/react-native';

import { press, scrollToEnd } from '../support/app/gestures';
import { launchAppAs } from '../support/app/phone';
import { addSettledFollow } from '../support/exchange';
import { addItem, addPost, createMember } from '../support/members';
import { waitForDocument } from '../support/serverDocuments';

let reader;
let author;

async function launchFeedWithPosts(notes) {
  const itemId = await addItem(author);
  for (const note of notes) await addPost(author, { itemId, note });
  await addSettledFollow(reader, author);
  await launchAppAs(reader);
  await screen.findByText(notes.at(-1));
}

beforeEach(async () => {
  [reader, author] = await Promise.all([createMember('Ana'), createMember('قارئ')]);
});

test('scrolling to the end loads the posts after the first 20', async () => {
  await launchFeedWithPosts(Array.from({ length: 21 }, (_, index) => `Note ${index}`));
  expect(screen.queryByText('You’re all caught up.')).toBeNull();

  scrollToEnd(screen.getByTestId('feed'));

  expect(await screen.findByText('Note 0')).toBeOnTheScreen();
  expect(screen.getByText('You’re all caught up.')).toBeOnTheScreen();
});

test('a new post waits behind the "New posts" pill', async () => {
  await launchFeedWithPosts(['First']);

  await addPost(author, { note: 'Second' });
  await screen.findByRole('button', { name: 'New posts' });
  expect(screen.queryByText('Second')).toBeNull();
  await press('New posts');

  expect(await screen.findByText('Second')).toBeOnTheScreen();
});

test('pulling down reloads the feed', async () => {
  await launchFeedWithPosts(['First']);
  const postId = await addPost(author, { note: 'Second' });
  await waitForDocument(`users/${reader.userId}/timeline/${postId}`);

  await act(screen.getByTestId('feed').props.refreshControl.props.onRefresh);

  expect(await screen.findByText('Second')).toBeOnTheScreen();
});

test('unfollowing empties the feed without a manual refresh', async () => {
  await launchFeedWithPosts(['First']);

  await press(/^قارئ, @/);
  await press('Unfollow قارئ');
  await press('Back');

  expect(await screen.findByText('Follow people to fill your feed')).toBeOnTheScreen();
});

test('the handle and time stay in a left-to-right line of their own below an Arabic name', async () => {
  await launchFeedWithPosts(['First']);

  expect(screen.getByText(`@${author.handle} · now`)).toHaveStyle({ writingDirection: 'ltr' });
});

test('a profile counts its followers and lists them', async () => {
  await launchFeedWithPosts(['First']);

  await press(/^قارئ, @/);
  await press('1 follower');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: `Ana, @${reader.handle}` })).toBeOnTheScreen(),
  );
});
