import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

/** The first argument of every handler. Tests pass their own. */
export const context = {
  firestore: getFirestore(initializeApp()),
  clock: { now: () => Date.now() },
};
