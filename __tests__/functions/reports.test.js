import { randomUUID } from 'node:crypto';

import { resolveReport } from '../../functions/moderation/resolveReport';
import { snapshotReport } from '../../functions/moderation/snapshotReport';
import { createCallableRequest, setUpHandlerContext } from '../support/handlerContext';
import {
  CONVERSATION_PATH,
  openReport,
  readModerationActions,
  storeReportTargets,
  TARGET_PATHS,
  writeReport,
} from '../support/moderation';
import { readDocument, storeDocuments } from '../support/triggerEvents';

const REPORTED_TEXT = 'Buy followers';
const TARGET_TYPES = Object.keys(TARGET_PATHS);
const context = setUpHandlerContext();

const readReport = () => readDocument(context, 'reports/report');
const updateDocument = (path, fields) => context.firestore.doc(path).update(fields);
const resolveAs = (userId, resolution) =>
  resolveReport(context, createCallableRequest(userId, { reportId: 'report', resolution }));

beforeEach(() => storeReportTargets(context, REPORTED_TEXT));

describe('snapshotReport', () => {
  test.each(TARGET_TYPES)('opens a %s report with the content and its author', async (type) => {
    await openReport(context, type);

    expect(await readReport()).toMatchObject({
      status: 'open',
      targetAuthorId: 'author',
      contentSnapshot: { text: REPORTED_TEXT },
    });
  });

  test('keeps the snapshot when the event is redelivered after a deletion', async () => {
    const event = await writeReport(context, 'post');
    await snapshotReport(context, event);
    await updateDocument(TARGET_PATHS.post, { status: 'deleted', note: '' });

    await snapshotReport(context, event);

    expect((await readReport()).contentSnapshot.text).toBe(REPORTED_TEXT);
  });

  test('opens a report whose target is already gone', async () => {
    await context.firestore.doc(TARGET_PATHS.list).delete();

    await openReport(context, 'list');

    expect(await readReport()).toMatchObject({ status: 'open', contentSnapshot: null });
  });

  test('does not copy the profile of an account that is being deleted', async () => {
    await updateDocument('accounts/author', { status: 'deleted' });

    await openReport(context, 'user');

    expect((await readReport()).contentSnapshot).toBeNull();
  });
});

describe('resolveReport', () => {
  test('dismissing keeps the content and discards the snapshot', async () => {
    await openReport(context, 'post');

    await resolveAs('moderator', 'dismiss');

    expect((await readDocument(context, TARGET_PATHS.post)).note).toBe(REPORTED_TEXT);
    expect(await readReport()).toMatchObject({
      status: 'resolved',
      resolution: 'dismiss',
      resolvedBy: 'moderator',
      contentSnapshot: null,
    });
  });

  test.each([
    ['post', expect.objectContaining({ status: 'deleted', note: '', topic: null })],
    ['comment', expect.objectContaining({ status: 'deleted', text: '' })],
    ['user', expect.objectContaining({ handle: 'author', displayName: 'Member', bio: '' })],
    ['message', expect.objectContaining({ text: expect.stringMatching(/removed/), itemId: null })],
    ['list', undefined],
    ['item', expect.objectContaining({ title: 'Removed item', alternateTitles: [] })],
  ])('removes a reported %s', async (targetType, expectedTarget) => {
    await openReport(context, targetType);

    await resolveAs('moderator', 'remove');

    expect(await readDocument(context, TARGET_PATHS[targetType])).toEqual(expectedTarget);
  });

  test('removing a message also replaces the preview of its conversation', async () => {
    await openReport(context, 'message');

    await resolveAs('moderator', 'remove');

    expect((await readDocument(context, CONVERSATION_PATH)).lastMessage.text).toMatch(/removed/);
  });

  test.each([
    ['user', 'photoUrl'],
    ['item', 'imageUrl'],
  ])('removing a reported %s deletes only images that its author uploaded', async (type, field) => {
    const [ownImageId, otherImageId] = [randomUUID(), randomUUID()];
    await storeDocuments(context, {
      [`media/${ownImageId}`]: { uploaderId: 'author' },
      [`media/${otherImageId}`]: { uploaderId: 'reporter' },
    });
    await updateDocument(TARGET_PATHS[type], {
      [field]: `https://example.org/${ownImageId}.jpg`,
      thumbnailUrl: `https://example.org/${otherImageId}.jpg`,
    });
    await openReport(context, type);

    await resolveAs('moderator', 'remove');

    const { docs } = await context.firestore.collection('media').get();
    expect(docs.map(({ id }) => id)).toEqual([otherImageId]);
  });

  test('removing writes nothing to the profile of a deleted member', async () => {
    await openReport(context, 'user');
    await storeDocuments(context, {
      'accounts/author': { status: 'deleted' },
      'users/author': { deletedAt: new Date() },
    });

    await resolveAs('moderator', 'remove');

    expect(Object.keys(await readDocument(context, 'users/author'))).toEqual(['deletedAt']);
  });

  test('records who did what once, when the request is repeated', async () => {
    await openReport(context, 'comment');

    await resolveAs('moderator', 'remove');
    await resolveAs('moderator', 'remove');

    expect(await readModerationActions(context)).toMatchObject([
      { moderatorId: 'moderator', action: 'remove', targetId: 'comment', reportId: 'report' },
    ]);
  });

  test('refuses a different resolution of a resolved report', async () => {
    await openReport(context, 'post');
    await resolveAs('moderator', 'dismiss');

    await expect(resolveAs('moderator', 'remove')).rejects.toMatchObject({
      details: { reason: 'already-resolved' },
    });
  });

  test('refuses a missing report', async () => {
    await expect(resolveAs('moderator', 'remove')).rejects.toMatchObject({ code: 'not-found' });
  });

  test('refuses a member who is not a moderator', async () => {
    await openReport(context, 'post');

    await expect(resolveAs('reporter', 'remove')).rejects.toMatchObject({
      details: { reason: 'not-moderator' },
    });
  });
});
