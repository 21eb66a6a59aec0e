import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { clearProject } from './clearProject';
import { expectQueriesToBeIndexed } from './indexUsage';

function createClock() {
  let time = Date.now();
  return {
    now: () => time,
    advance(durationMs) {
      time += durationMs;
    },
  };
}

/**
 * Call at the top of a test file. In each test, the returned object holds an empty project in
 * which no trigger fires: `{ projectId, firestore, auth, clock }`.
 */
export function setUpHandlerContext() {
  // One project for each file, because the emulator compiles the rules for each new one.
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  const context = { projectId };
  let app;

  beforeEach(async () => {
    await clearProject(projectId);
    app = initializeApp({ projectId }, projectId);
    Object.assign(context, {
      firestore: getFirestore(app),
      auth: getAuth(app),
      clock: createClock(),
    });
  });

  afterEach(async () => {
    await context.firestore.terminate();
    await deleteApp(app);
    await expectQueriesToBeIndexed(projectId);
  });

  return context;
}

export function createCallableRequest(userId, data) {
  return { auth: { uid: userId, token: { firebase: { sign_in_provider: 'custom' } } }, data };
}

/** Writes the document, or deletes it when `after` is null, and returns the trigger's event. */
export async function writeAndCreateEvent({ firestore }, path, params, after) {
  const ref = firestore.doc(path);
  const before = (await ref.get()).data() ?? null;
  await (after ? ref.set(after) : ref.delete());
  return { eventId: randomUUID(), params, before, after: (await ref.get()).data() ?? null };
}
