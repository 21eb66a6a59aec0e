import { screen } from '@testing-library/react-native';

import { fillIn, press } from '../support/app/gestures';
import { launchAppAs } from '../support/app/phone';
import { addPost, createMember } from '../support/members';
import { waitForDocument } from '../support/serverDocuments';

test('following a member shows their two posts in the feed, newest first', async () => {
  const [reader, author] = await Promise.all([createMember('Ana'), createMember('Bruno')]);
  await addPost(author, { note: 'The older note' });
  await addPost(author, { note: 'The newer note' });
  await waitForDocument(`users/${author.userId}`, (user) => user.searchTerms);
  await launchAppAs(reader);
  await screen.findByText('Follow people to fill your feed');

  await press('Find people');
  await fillIn('Search', author.handle);
  await press('Follow Bruno');
  await press('Feed', 'tab');

  const notes = await screen.findAllByText(/^The \w+ note$/);
  expect(notes.map((note) => note.props.children)).toEqual(['The newer note', 'The older note']);
});
