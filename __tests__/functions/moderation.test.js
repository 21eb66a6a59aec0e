import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { correctItem } from '../../functions/moderation/correctItem';
import { setSuspension } from '../../functions/moderation/setSuspension';
import { UNSET_ITEM_FIELDS } from '../../functions/shared/schemas/item';
import { buildItem } from '../support/documents';
import { createCallableRequest, setUpHandlerContext } from '../support/handlerContext';
import { openReport, readModerationActions, storeReportTargets } from '../support/moderation';
import { readDocument, storeDocuments } from '../support/triggerEvents';

const NOT_MODERATOR = { details: { reason: 'not-moderator' } };
const context = setUpHandlerContext();

const readAccount = () => readDocument(context, 'accounts/author');

beforeEach(() => storeReportTargets(context, 'Solarsi'));

describe('correctItem', () => {
  const BOOK = { ...UNSET_ITEM_FIELDS, type: 'work', subtype: 'book', title: 'Solaris' };
  const sendCorrection = (data, userId = 'moderator') =>
    correctItem(context, createCallableRequest(userId, { itemId: 'item', fields: BOOK, ...data }));

  test('changes an item past its edit period and keeps its creator', async () => {
    await sendCorrection();

    expect(await readDocument(context, 'items/item')).toMatchObject({
      title: 'Solaris',
      createdBy: 'author',
    });
  });

  test('resolves the report and records who corrected the item', async () => {
    await openReport(context, 'item');

    await sendCorrection({ reportId: 'report' });

    expect(await readDocument(context, 'reports/report')).toMatchObject({
      status: 'resolved',
      contentSnapshot: null,
    });
    expect(await readModerationActions(context)).toMatchObject([
      { moderatorId: 'moderator', action: 'correct', targetId: 'item', reportId: 'report' },
    ]);
  });

  test('stores the start of an event as a timestamp', async () => {
    const event = { type: 'event', subtype: 'concert', startsAt: 1_000, timeZone: 'UTC' };
    await storeDocuments(context, { 'items/item': buildItem({ type: 'event' }) });

    await sendCorrection({ fields: { ...BOOK, ...event } });

    expect((await readDocument(context, 'items/item')).startsAt.toMillis()).toBe(1_000);
  });

  test.each([
    ['a change of type', { type: 'artist', subtype: null }],
    ['a creator that is not an artist', { creatorIds: ['item'] }],
    ['a missing creator', { creatorIds: ['missing'] }],
    ['a server-written field', { postCount: 9 }],
  ])('refuses %s', async (_, fields) => {
    await expect(sendCorrection({ fields: { ...BOOK, ...fields } })).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  });

  test('refuses a report about something else', async () => {
    await openReport(context, 'post');

    await expect(sendCorrection({ reportId: 'report' })).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  });

  test('refuses the item’s creator', async () => {
    await expect(sendCorrection({}, 'author')).rejects.toMatchObject(NOT_MODERATOR);
  });
});

describe('setSuspension', () => {
  const SUSPENSION = { userId: 'author', isSuspended: true, reason: 'Spam' };
  const REINSTATEMENT = { userId: 'author', isSuspended: false };
  const sendRequest = (data, userId = 'moderator') =>
    setSuspension(context, createCallableRequest(userId, data));

  test('suspends with a reason', async () => {
    await sendRequest(SUSPENSION);

    expect(await readAccount()).toMatchObject({ status: 'suspended', suspensionReason: 'Spam' });
  });

  test('reinstating clears the reason', async () => {
    await sendRequest(SUSPENSION);

    await sendRequest(REINSTATEMENT);

    expect(await readAccount()).toMatchObject({ status: 'active', suspensionReason: null });
  });

  test('records each change once', async () => {
    for (const request of [SUSPENSION, SUSPENSION, REINSTATEMENT]) {
      await sendRequest(request);
      context.clock.advance(1);
    }

    expect(await readModerationActions(context)).toMatchObject([
      { moderatorId: 'moderator', action: 'suspend', targetId: 'author' },
      { moderatorId: 'moderator', action: 'reinstate', targetId: 'author' },
    ]);
  });

  test('refuses a blank reason', async () => {
    await expect(sendRequest({ ...SUSPENSION, reason: ' ' })).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  });

  test('refuses to suspend a moderator', async () => {
    await expect(sendRequest({ ...SUSPENSION, userId: 'moderator' })).rejects.toMatchObject({
      details: { reason: 'target-is-moderator' },
    });
  });

  test('refuses to reinstate a deleted account', async () => {
    await storeDocuments(context, { 'accounts/author': { status: 'deleted' } });

    await expect(sendRequest(REINSTATEMENT)).rejects.toMatchObject({ code: 'not-found' });
  });

  test('refuses a member who is not a moderator', async () => {
    await expect(sendRequest(SUSPENSION, 'reporter')).rejects.toMatchObject(NOT_MODERATOR);
  });
});

describe('the setRole script', () => {
  // The environment of the tests points the Admin SDK at the emulator.
  const runScript = (...args) =>
    promisify(execFile)(
      process.execPath,
      ['functions/scripts/setRole.js', '--project', context.projectId, ...args],
      { env: process.env },
    );

  test('grants the role to a handle as people type it', async () => {
    await storeDocuments(context, { 'handles/@author': { userId: 'author' } });

    await runScript('--handle', '@Author', '--role', 'moderator');

    expect((await readAccount()).role).toBe('moderator');
    expect(await readModerationActions(context)).toMatchObject([{ action: 'grant-role' }]);
  });

  test.each([
    ['an unknown handle', ['--handle', 'nobody', '--role', 'moderator'], '@nobody'],
    ['an unknown role', ['--handle', 'author', '--role', 'admin'], 'Usage'],
  ])('fails for %s', async (_, args, expectedText) => {
    await expect(runScript(...args)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining(expectedText),
    });
  });
});
