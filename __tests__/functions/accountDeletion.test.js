import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { deleteAccount } from '../../functions/account/deleteAccount';
import { handleDeletionWrite } from '../../functions/account/handleDeletionWrite';
import { resumeAccountDeletions } from '../../functions/account/resumeAccountDeletions';
import { DAY_MS } from '../../functions/runtime/durations';
import { requireWriter } from '../../functions/runtime/requests';
import { getConversationId } from '../../functions/shared/ids';
import { exerciseEveryFeature, PROFILE, readAllDocuments } from '../support/activeMember';
import { createCallableRequest } from '../support/handlerContext';
import { expectRefusal, setUpSignIn } from '../support/signInContext';
import { readDocument, storeDocuments } from '../support/triggerEvents';

const ADDRESS = 'zenobia@example.org';
const { context, signIn } = setUpSignIn();
let userId;

beforeEach(async () => {
  userId = await signIn(ADDRESS);
});

const requestDeletion = (id = userId) => deleteAccount(context, createCallableRequest(id, {}));
const runTrigger = (id = userId) =>
  handleDeletionWrite(context, { params: { userId: id }, after: {} });

async function deleteAndPurge(id = userId) {
  await requestDeletion(id);
  await runTrigger(id);
}

function runDailyFunction() {
  context.clock.advance(DAY_MS);
  return resumeAccountDeletions(context);
}

/** Returns the `texts` that occur in any path or field of the database, in any letter case. */
async function findStoredTexts(texts) {
  const database = JSON.stringify(await readAllDocuments(context.firestore)).toLowerCase();
  return texts.filter((text) => database.includes(text.toLowerCase()));
}

/** Returns the sorted names of the collections in which a document names the member's id. */
async function findCollectionsWithUserId() {
  const documents = Object.entries(await readAllDocuments(context.firestore));
  const names = documents
    .filter((entry) => JSON.stringify(entry).includes(userId))
    .map(([path]) => path.split('/').at(-2));
  return [...new Set(names)].sort();
}

function suspendMember() {
  const suspension = { status: 'suspended', suspensionReason: 'Spam from Zenobia' };
  return context.firestore.doc(`accounts/${userId}`).update(suspension);
}

/** Makes the purge fail when it reaches `collectionName`. Returns the spy. */
function failAtCollection(collectionName) {
  const getCollection = context.firestore.collection.bind(context.firestore);
  return jest.spyOn(context.firestore, 'collection').mockImplementation((name) => {
    if (name === collectionName) throw new Error('interrupted');
    return getCollection(name);
  });
}

test('the call itself ends write access and removes the Auth user, profile and handle', async () => {
  await exerciseEveryFeature(context, userId);

  await requestDeletion();

  const write = requireWriter(context, createCallableRequest(userId));
  await expect(write).rejects.toMatchObject({ code: 'unauthenticated' });
  await expect(context.auth.getUser(userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  expect(Object.keys(await readDocument(context, `users/${userId}`))).toEqual(['deletedAt']);
  expect(await readDocument(context, `handles/@${PROFILE.handle}`)).toBeUndefined();
});

test('a member who used every feature leaves their address, handle, name and photo nowhere', async () => {
  const { photoIds } = await exerciseEveryFeature(context, userId);
  const personalTexts = [PROFILE.handle, 'Zenobia', 'Marsh', PROFILE.bio, ...photoIds];
  expect(await findStoredTexts(personalTexts)).toEqual(personalTexts);

  await deleteAndPurge();

  expect(await findStoredTexts([ADDRESS, 'signInAddresses', ...personalTexts])).toEqual([]);
});

test('the purge keeps item images and the evidence of a reported comment', async () => {
  const { itemImageId } = await exerciseEveryFeature(context, userId);

  await deleteAndPurge();

  expect(await readDocument(context, `media/${itemImageId}`)).toMatchObject({ uploaderId: null });
  expect((await readDocument(context, 'reports/comment')).contentSnapshot.text).toBe('A comment');
});

test('the daily function finishes an interrupted purge, and only shared content remains', async () => {
  await exerciseEveryFeature(context, userId);
  await requestDeletion();
  const failure = failAtCollection('saves');
  await expect(runTrigger()).rejects.toThrow('interrupted');
  failure.mockRestore();
  expect(await findCollectionsWithUserId()).toContain('saves');

  await runDailyFunction();

  const remainingPaths = Object.keys(await readAllDocuments(context.firestore));
  const ownPathPattern = new RegExp(`^lists/|^users/${userId}/|^notifications/[a-z]+_${userId}_`);
  expect(remainingPaths.filter((path) => ownPathPattern.test(path))).toEqual([]);
  // `notifications` and `timeline` are the friend's own.
  expect((await findCollectionsWithUserId()).join(' ')).toBe(
    'accounts comments conversations items messages notifications posts reports timeline users',
  );
});

test('the daily function removes what was written after the first purge', async () => {
  await deleteAndPurge();
  await resumeAccountDeletions(context);
  await storeDocuments(context, { 'notifications/late': { userId } });

  await runDailyFunction();

  expect(await findCollectionsWithUserId()).toEqual(['accounts', 'users']);
});

test('a failed daily purge is reported and stays pending', async () => {
  await requestDeletion();
  failAtCollection('saves');

  await expect(runDailyFunction()).rejects.toThrow('1 account purges failed');

  expect(await readDocument(context, `accountDeletions/${userId}`)).toBeDefined();
});

test('a conversation is deleted with its second participant', async () => {
  await exerciseEveryFeature(context, userId);
  await deleteAndPurge();

  await deleteAndPurge('friend');

  const conversationPath = `conversations/${getConversationId(userId, 'friend')}`;
  expect(await findStoredTexts([conversationPath])).toEqual([]);
});

test('the address starts a fresh account, which a later purge leaves alone', async () => {
  await requestDeletion();
  const newUserId = await signIn(ADDRESS);

  await runDailyFunction();

  expect(newUserId).not.toBe(userId);
  expect(await signIn(ADDRESS)).toBe(newUserId);
});

test('a suspended address is refused before and after the purge, by its hash alone', async () => {
  await suspendMember();
  await requestDeletion();
  await expectRefusal(signIn(ADDRESS), 'address-suspended');

  await runTrigger();
  await runDailyFunction();

  await expectRefusal(signIn(ADDRESS), 'address-suspended');
  const { docs } = await context.firestore.collection('signInAddresses').get();
  expect(docs.map((address) => address.data())).toEqual([{ isSuspended: true }]);
  expect(await readDocument(context, `accounts/${userId}`)).toEqual({ status: 'deleted' });
});

test('the operator script starts the deletion of the account with an address', async () => {
  const options = ['--project', context.projectId, '--address', ' Zenobia@Example.org'];
  const env = { ...process.env, SIGN_IN_HMAC_KEY: context.config.hmacKey };

  await promisify(execFile)('node', ['functions/scripts/requestDeletion.js', ...options], { env });
  await runDailyFunction();

  expect(await readDocument(context, `accounts/${userId}`)).toEqual({ status: 'deleted' });
});
