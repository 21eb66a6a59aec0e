import { screen } from '@testing-library/react-native';

import { createList } from '../../services/lists';
import { createDocumentId } from '../../services/documents';
import { press } from '../support/app/gestures';
import { launchAppAs } from '../support/app/phone';
import { addPost, createMember } from '../support/members';

let member;
let friend;

beforeEach(async () => {
  [member, friend] = await Promise.all([createMember('Ana'), createMember('Bruno')]);
});

async function openOwnProfile() {
  await launchAppAs(member);
  await press('Your profile');
}

test('the Suggestions tab holds suggestions, apart from posts', async () => {
  await addPost(member, { note: 'A post' });
  await addPost(member, { kind: 'suggestion', note: 'A suggestion' });
  await openOwnProfile();
  await screen.findByText('A post');
  expect(screen.queryByText('A suggestion')).toBeNull();

  await press('Suggestions', 'tab');

  expect(await screen.findByText('A suggestion')).toBeOnTheScreen();
  expect(screen.queryByText('A post')).toBeNull();
});

test('"For you" keeps a suggestion from someone the member does not follow', async () => {
  await addPost(friend, { kind: 'suggestion', note: 'For Ana', recipientIds: [member.userId] });
  await openOwnProfile();

  await press('Suggestions', 'tab');
  await press('For you', 'radio');

  expect(await screen.findByText('For Ana')).toBeOnTheScreen();
  expect(screen.getByText('Only you')).toBeOnTheScreen();
});

test("the Lists tab shows the member's lists", async () => {
  await createList(member, createDocumentId(member), {
    title: 'Grey days',
    description: '',
    visibility: 'public',
  });
  await openOwnProfile();

  await press('Lists', 'tab');

  expect(await screen.findByText('Grey days')).toBeOnTheScreen();
});
