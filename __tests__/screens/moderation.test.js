import { fireEvent, screen, within } from '@testing-library/react-native';
import { collection, getDocs, query, where } from 'firebase/firestore';

import { EMULATOR_PROFILES } from '../../dev/emulators/profiles';
import { getServerFirestore, writeAsServer } from '../../dev/emulators/writeAsServer';
import { createDocumentId } from '../../services/documents';
import { setFollowed } from '../../services/follows';
import { editPost } from '../../services/posts';
import { createReport } from '../../services/safety';
import { fillIn, press } from '../support/app/gestures';
import { launchAppAs } from '../support/app/phone';
import { addItem, addPost, createMember, createUniqueWord } from '../support/members';
import { waitForDocument } from '../support/serverDocuments';
import { waitUntil } from '../support/waitUntil';

const storeAsServer = (path, fields) => writeAsServer(EMULATOR_PROFILES.test, path, fields);

async function fetchReportsBy({ userId }) {
  const reports = collection(getServerFirestore(EMULATOR_PROFILES.test), 'reports');
  const { docs } = await getDocs(query(reports, where('reporterId', '==', userId)));
  return docs.map((report) => report.data());
}

/** Returns the id of an open report, backdated to precede those of other tests in the queue. */
async function addReport(reporter, fields) {
  const reportId = createDocumentId(reporter);
  await createReport(reporter, reportId, { reason: 'spam', ...fields });
  await waitForDocument(`reports/${reportId}`, (report) => report.status === 'open');
  await storeAsServer(`reports/${reportId}`, { createdAt: new Date(0) });
  return reportId;
}

async function openQueue(moderator, reportId) {
  await storeAsServer(`accounts/${moderator.userId}`, { role: 'moderator' });
  await launchAppAs(moderator);
  await press('Your profile');
  await press('Settings');
  await press('Reports');
  return within(await screen.findByTestId(`report-${reportId}`));
}

let member;
let author;

beforeEach(async () => {
  [member, author] = await Promise.all([createMember('Ana'), createMember('Bruno')]);
});

describe('a member', () => {
  beforeEach(async () => {
    await addPost(author);
    await setFollowed(member, author.userId, true);
  });

  async function openAuthorMenu() {
    await launchAppAs(member);
    await press(/^Bruno, @/);
    await press('More');
  }

  test('who chooses "Also report" sends a report after the block', async () => {
    await openAuthorMenu();

    await press(`Block @${author.handle}`);
    await press('Also report', 'switch');
    await press('Block');
    await press('Harassment', 'radio');
    await fillIn('Details (optional)', ' Will not stop ');
    await press('Send report');

    await screen.findByText('Thank you. A moderator will take a look.');
    expect(await fetchReportsBy(member)).toMatchObject([
      { targetId: author.userId, reason: 'harassment', details: 'Will not stop' },
    ]);
  });

  test('who is suspended sees why, and can still report once they choose a reason', async () => {
    const suspension = { status: 'suspended', suspensionReason: 'Repeated spam' };
    await storeAsServer(`accounts/${member.userId}`, suspension);
    await openAuthorMenu();

    await press('Report member');
    await screen.findByText(/suspended.*Repeated spam/);
    await press('Send report');
    await screen.findByText('Choose a reason.');
    await press('Spam', 'radio');
    await press('Send report');

    expect(await screen.findByText(/^Thank you/)).toBeOnTheScreen();
  });
});

describe('a moderator', () => {
  test('sees a post as it was reported, and removes it', async () => {
    const postId = await addPost(author, { note: 'Buy followers' });
    const reportId = await addReport(member, { targetType: 'post', targetId: postId });
    await editPost(author, postId, { note: 'A harmless note' });
    const card = await openQueue(member, reportId);
    expect(card.getByText('Buy followers')).toBeOnTheScreen();

    fireEvent.press(card.getByRole('button', { name: 'Remove' }));
    await press('Remove content');

    await screen.findByText('Content removed');
    expect(await waitForDocument(`posts/${postId}`)).toMatchObject({ status: 'deleted' });
    await waitUntil(() => screen.queryByTestId(`report-${reportId}`) === null);
  });

  test('corrects a reported item in the editor, which resolves the report', async () => {
    const title = createUniqueWord();
    const itemId = await addItem(author, { title: createUniqueWord() });
    const report = { targetType: 'item', targetId: itemId, reason: 'error' };
    const reportId = await addReport(member, report);
    const card = await openQueue(member, reportId);

    fireEvent.press(card.getByRole('button', { name: 'Correct item' }));
    await fillIn('Title', title);
    await press(/^Save/);

    await screen.findByRole('heading', { name: 'Reports' });
    await waitUntil(() => screen.queryByTestId(`report-${reportId}`) === null);
    expect(await waitForDocument(`items/${itemId}`)).toMatchObject({ title });
  });

  test('suspends a reported member, dismisses the report and reinstates them', async () => {
    const reportId = await addReport(member, { targetType: 'user', targetId: author.userId });
    const card = await openQueue(member, reportId);

    await press(`Suspend @${author.handle}`);
    await fillIn('Reason', `Spam by ${author.handle}`);
    await press('Suspend');
    await screen.findByRole('button', { name: `Reinstate @${author.handle}` });
    fireEvent.press(card.getByRole('button', { name: 'Dismiss' }));
    await screen.findByText('Report dismissed');
    await press('Back');
    await press('Suspended members');
    await screen.findByText(`Spam by ${author.handle}`);
    await press(`Reinstate @${author.handle}`);

    await screen.findByText(`Reinstated @${author.handle}`);
    expect(await waitForDocument(`accounts/${author.userId}`)).toMatchObject({ status: 'active' });
  });
});
