import { doc, getDoc } from 'firebase/firestore';

import { EMULATOR_PROFILES } from '../../dev/emulators/profiles';
import { getServerFirestore } from '../../dev/emulators/writeAsServer';
import { waitUntil } from './waitUntil';

/** Waits until a document of the app project exists and satisfies `isExpected`, and returns it. */
export function waitForDocument(path, isExpected = () => true) {
  const ref = doc(getServerFirestore(EMULATOR_PROFILES.test), path);
  return waitUntil(async () => {
    const document = (await getDoc(ref)).data();
    return document && isExpected(document) && document;
  });
}
