import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, doc, getDoc, getFirestore } from 'firebase/firestore/lite';

import { EMULATOR_PROFILES, LOOPBACK_HOST } from '../../dev/emulators/profiles';
import { waitUntil } from './waitUntil';

const { projectId, ports } = EMULATOR_PROFILES.test;

// The lite client polls with plain requests; the full one would open a stream for each read.
const firestore = getFirestore(initializeApp({ projectId }, 'server-documents'));
connectFirestoreEmulator(firestore, LOOPBACK_HOST, ports.firestore, { mockUserToken: 'owner' });

/** Reads a document of the app project past the rules. Returns undefined when it is missing. */
export async function readDocument(path) {
  return (await getDoc(doc(firestore, path))).data();
}

/** Waits until a document of the app project exists and satisfies `isExpected`, and returns it. */
export function waitForDocument(path, isExpected = () => true) {
  return waitUntil(async () => {
    const document = await readDocument(path);
    return document && isExpected(document) && document;
  });
}
