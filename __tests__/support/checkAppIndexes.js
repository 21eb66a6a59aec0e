import { EMULATOR_PROFILES } from '../../dev/emulators/profiles';
import { findMissingIndexes } from './indexUsage';

/** Jest's global teardown: fails the run when a query of the app or its functions lacks an index. */
export default async function checkAppIndexes() {
  // A run of unit tests alone has no emulator.
  if (!process.env.FIREBASE_EMULATOR_HUB) return;
  const missingIndexes = await findMissingIndexes(EMULATOR_PROFILES.test.projectId);
  if (missingIndexes.length > 0) {
    throw new Error(`firestore.indexes.json lacks:\n${missingIndexes.join('\n')}`);
  }
}
