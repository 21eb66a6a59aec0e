import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, doc, getFirestore, setDoc } from 'firebase/firestore';

import { LOOPBACK_HOST } from './profiles';

const clientsByProjectId = new Map();

/** Returns a client that bypasses the rules. Unlike the Admin SDK, it also runs in native tests. */
export function getServerFirestore({ projectId, ports }) {
  if (!clientsByProjectId.has(projectId)) {
    const firestore = getFirestore(initializeApp({ projectId }, `server-${projectId}`));
    connectFirestoreEmulator(firestore, LOOPBACK_HOST, ports.firestore, { mockUserToken: 'owner' });
    clientsByProjectId.set(projectId, firestore);
  }
  return clientsByProjectId.get(projectId);
}

export function writeAsServer(profile, path, fields) {
  return setDoc(doc(getServerFirestore(profile), path), fields, { merge: true });
}
