import { DEMO_MEMBERS, getDemoAddress } from '../demo/members';
import { checkIsSeeded, seedCommunity } from '../demo/seedCommunity';
import { EMULATOR_PROFILES } from '../emulators/profiles';
import { readInbox } from '../emulators/readInbox';

const profile = EMULATOR_PROFILES.dev;

async function seed() {
  await readInbox(profile, '').catch(() => {
    throw new Error(`Nothing answers on port ${profile.ports.inbox}. Run "npm run dev" first.`);
  });
  if (await checkIsSeeded(profile)) console.log('The demo community is already there.');
  else await seedCommunity(profile);

  console.log('\nTest logins (the code appears in the "npm run dev" terminal):');
  DEMO_MEMBERS.forEach(({ handle, displayName }, index) => {
    console.log(
      `  ${getDemoAddress(handle).padEnd(36)}${displayName}${index === 0 ? ' (moderator)' : ''}`,
    );
  });
}

// Firestore's open streams would keep the process alive.
seed().then(
  () => process.exit(0),
  (error) => {
    console.error(error.message);
    process.exit(1);
  },
);
