import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  query,
  setLogLevel,
} from 'firebase/firestore';

import { buildAccount } from './documents';
import { expectQueriesToBeIndexed } from './indexUsage';
import { INITIAL_DOCUMENTS } from './rulesDocuments';
import { commitWrites } from './rulesWrites';

const RULES_PATH = path.join(__dirname, '../../firestore.rules');
export const HOUR_MS = 3_600_000;

/** The account fields of a member in each state. */
const ACCOUNT_STATES = {
  active: {},
  suspended: { status: 'suspended' },
  deleted: { status: 'deleted' },
  'rate-limited': { writeBlockedUntil: new Date(Date.now() + HOUR_MS) },
  moderator: { role: 'moderator' },
  'suspended moderator': { role: 'moderator', status: 'suspended' },
};

/** Runs a query with a limit. `constraints` may set another limit. */
export function listDocuments(client, collectionPath, ...constraints) {
  return getDocsFromServer(query(collection(client, collectionPath), limit(20), ...constraints));
}

export function getDocument(client, documentPath) {
  return getDocFromServer(doc(client, documentPath));
}

/** Call at the top of a test file, which then has a project of its own with INITIAL_DOCUMENTS. */
export function setUpRulesEnvironment() {
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  const clients = new Map();
  let environment;
  let adminApp;

  /** Writes a map from path to data without the rules. Null deletes the document. */
  function storeDocuments(documents) {
    const firestore = getFirestore(adminApp);
    const batch = firestore.batch();
    for (const [documentPath, data] of Object.entries(documents)) {
      if (data) batch.set(firestore.doc(documentPath), data);
      else batch.delete(firestore.doc(documentPath));
    }
    return batch.commit();
  }

  /** Returns the Firestore client of `userId`, or that of a visitor when it is null. */
  function getClient(userId, provider = 'custom') {
    const key = `${userId}/${provider}`;
    if (!clients.has(key)) {
      const context = userId
        ? environment.authenticatedContext(userId, { firebase: { sign_in_provider: provider } })
        : environment.unauthenticatedContext();
      clients.set(key, context.firestore());
    }
    return clients.get(key);
  }

  function setAccountState(userId, state) {
    return storeDocuments({ [`accounts/${userId}`]: buildAccount(ACCOUNT_STATES[state]) });
  }

  function storeBlock(blockerId, blockedId) {
    const block = { blockerId, blockedId, createdAt: new Date() };
    return storeDocuments({ [`blocks/${blockerId}_${blockedId}`]: block });
  }

  beforeAll(async () => {
    // The SDK logs each refused write as a warning.
    setLogLevel('error');
    const rules = readFileSync(RULES_PATH, 'utf8');
    environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
    adminApp = initializeApp({ projectId }, projectId);
  });

  beforeEach(async () => {
    await environment.clearFirestore();
    await storeDocuments(INITIAL_DOCUMENTS);
  });

  afterEach(() => expectQueriesToBeIndexed(projectId));

  afterAll(async () => {
    await Promise.all([...clients.values()].map((client) => client.terminate()));
    await getFirestore(adminApp).terminate();
    await Promise.all([environment.cleanup(), deleteApp(adminApp)]);
  });

  return {
    getClient,
    storeDocuments,
    setAccountState,
    storeBlock,
    writeAs: (userId, operations) => commitWrites(getClient(userId), operations),
    getAs: (userId, documentPath) => getDocument(getClient(userId), documentPath),
    listAs: (userId, ...queryArguments) => listDocuments(getClient(userId), ...queryArguments),
  };
}
