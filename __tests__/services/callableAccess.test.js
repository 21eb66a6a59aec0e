import { createUserWithEmailAndPassword } from 'firebase/auth';

import { connectToEmulators } from '../../dev/emulators/connectToEmulators';
import { EMULATOR_PROFILES } from '../../dev/emulators/profiles';
import { readInbox } from '../../dev/emulators/readInbox';
import { writeAsServer } from '../../dev/emulators/writeAsServer';
import * as cloudFunctions from '../../functions/index';
import { UNSET_ITEM_FIELDS } from '../../functions/shared/schemas/item';
import { buildAccount } from '../support/documents';
import { buildMalformedRequests, buildOversizedRequests } from '../support/invalidRequests';
import { addItem, addPost, createMember, createUniqueWord } from '../support/members';

const PROFILE = EMULATOR_PROFILES.test;
const { firebase, config } = connectToEmulators(PROFILE, { appName: 'callable-access' });
const BOOK = { subtype: 'book', title: 'Solaris', year: 1961 };

/** Calls over HTTP with exactly this ID token. Returns `OK`, or the status and any reason. */
async function sendRequest(name, idToken, data) {
  const response = await fetch(`${config.functionsUrl}/${name}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(idToken && { Authorization: `Bearer ${idToken}` }),
    },
    body: JSON.stringify({ data }),
  });
  const { error } = await response.json();
  return error ? [error.status, error.details?.reason].filter(Boolean).join(' ') : 'OK';
}

const createAddress = () => `${createUniqueWord()}@example.org`;

async function createVerifyRequest() {
  const emailOrPhone = createAddress();
  await sendRequest('requestCode', null, { emailOrPhone });
  const [{ code }] = await readInbox(PROFILE, emailOrPhone);
  return { emailOrPhone, code };
}

// Every caller has the moderator role, so that the role is never the cause of a refusal.
function storeAccount(userId, fields) {
  const account = buildAccount({ role: 'moderator', ...fields });
  return writeAsServer(PROFILE, `accounts/${userId}`, account);
}

async function createMemberToken(accountFields) {
  const { auth, userId } = await createMember();
  await storeAccount(userId, accountFields);
  return auth.currentUser.getIdToken();
}

const TOKEN_FACTORIES = {
  visitor: () => null,
  async 'password-provider user'() {
    const password = createUniqueWord();
    const { user } = await createUserWithEmailAndPassword(firebase.auth, createAddress(), password);
    await storeAccount(user.uid);
    return user.getIdToken();
  },
  'suspended member': () => createMemberToken({ status: 'suspended' }),
  async 'deleted member with a live token'() {
    const idToken = await createMemberToken();
    expect(await sendRequest('deleteAccount', idToken, {})).toBe('OK');
    return idToken;
  },
};

/** Returns the expected outcome for each caller of TOKEN_FACTORIES. */
function buildOutcomes(nonMemberOutcome, suspendedOutcome) {
  return {
    visitor: nonMemberOutcome,
    'password-provider user': nonMemberOutcome,
    'suspended member': suspendedOutcome,
    'deleted member with a live token': nonMemberOutcome,
  };
}

const ANYONE = buildOutcomes('OK', 'OK');
const MEMBERS = buildOutcomes('UNAUTHENTICATED', 'OK');
const WRITERS = buildOutcomes('UNAUTHENTICATED', 'PERMISSION_DENIED suspended');

let targets;
const sharedTokens = {};

/** Each callable's expected outcomes, and a function that returns a valid request. */
const CALLABLES = {
  requestCode: [ANYONE, () => ({ emailOrPhone: createAddress() })],
  verifyCode: [ANYONE, createVerifyRequest],
  listPosts: [MEMBERS, () => ({ source: 'item', sourceId: targets.itemId, kinds: ['post'] })],
  listComments: [MEMBERS, () => ({ postId: targets.postId, cursor: null })],
  getExplore: [MEMBERS, () => ({})],
  exportData: [MEMBERS, () => ({ cursor: null })],
  deleteAccount: [MEMBERS, () => ({})],
  sendMessage: [
    WRITERS,
    () => ({ messageId: 'message', recipientId: targets.userId, text: 'Hello', listId: null }),
  ],
  importLibrary: [
    WRITERS,
    () => ({
      target: 'saves',
      entries: [{ ...BOOK, externalId: '1', creatorNames: [], saveStatus: 'done', addedAt: null }],
    }),
  ],
  resolveReport: [WRITERS, () => ({ reportId: 'report', resolution: 'dismiss' })],
  correctItem: [
    WRITERS,
    () => ({ itemId: targets.itemId, fields: { ...UNSET_ITEM_FIELDS, ...BOOK, type: 'work' } }),
  ],
  setSuspension: [WRITERS, () => ({ userId: targets.userId, isSuspended: true, reason: 'Spam' })],
};

const callableNames = Object.entries(cloudFunctions)
  .filter(([, cloudFunction]) => cloudFunction.__endpoint.callableTrigger)
  .map(([name]) => name);

beforeAll(async () => {
  const author = await createMember();
  const itemId = await addItem(author);
  targets = { userId: author.userId, itemId, postId: await addPost(author, { itemId }) };
  sharedTokens.moderator = await createMemberToken();
  for (const [caller, createToken] of Object.entries(TOKEN_FACTORIES)) {
    sharedTokens[caller] = await createToken();
  }
});

test('the table has a row for every callable of functions/index.js', () => {
  expect(Object.keys(CALLABLES).sort()).toEqual([...callableNames].sort());
});

describe.each(callableNames)('%s', (name) => {
  const [expectedOutcomes, createRequest] = CALLABLES[name] ?? [];

  test.each(Object.keys(TOKEN_FACTORIES))('gives the expected outcome to a %s', async (caller) => {
    // deleteAccount ends its caller's account, so it cannot use a shared one.
    const idToken =
      name === 'deleteAccount' ? await TOKEN_FACTORIES[caller]() : sharedTokens[caller];

    expect(await sendRequest(name, idToken, await createRequest())).toBe(expectedOutcomes[caller]);
  });

  test.each([
    ['malformed', buildMalformedRequests],
    ['oversized', buildOversizedRequests],
  ])('refuses %s requests', async (_, buildRequests) => {
    for (const [description, request] of buildRequests(await createRequest())) {
      const outcome = await sendRequest(name, sharedTokens.moderator, request);
      expect({ description, outcome }).toEqual({ description, outcome: 'INVALID_ARGUMENT' });
    }
  });
});
