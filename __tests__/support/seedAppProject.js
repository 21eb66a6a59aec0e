import { seedCommunity } from '../../dev/demo/seedCommunity';
import { EMULATOR_PROFILES } from '../../dev/emulators/profiles';

/** Jest's global setup: adds the demo community, which the accessibility test tours. */
export default async function seedAppProject() {
  // A run of unit tests alone has no emulator.
  if (process.env.FIREBASE_EMULATOR_HUB) await seedCommunity(EMULATOR_PROFILES.test);
}
