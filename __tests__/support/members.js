import { randomBytes } from 'node:crypto';

import { deleteApp } from 'firebase/app';

import { DEFAULT_TIMEOUTS } from '../../constants/timeouts';
import { connectToEmulators } from '../../dev/emulators/connectToEmulators';
import { EMULATOR_PROFILES } from '../../dev/emulators/profiles';
import { signInAsTestMember } from '../../dev/emulators/signInAsTestMember';
import { createDocumentId } from '../../services/documents';
import { createItem } from '../../services/items';
import { createPost } from '../../services/posts';
import { createProfile } from '../../services/profiles';

// The emulator starts a process for a function's first call, which is slow on a busy machine.
export const TEST_TIMEOUTS = {
  ...DEFAULT_TIMEOUTS,
  request: 45_000,
  probe: 20_000,
  cacheWrite: 50,
  typingDebounce: 20,
};

const openApps = [];

afterEach(() => Promise.all(openApps.splice(0).map(deleteApp)));

/** Test files share one project, so names that are searched for need a unique part. */
export function createUniqueWord() {
  return `x${randomBytes(5).toString('hex')}`;
}

/**
 * Creates a member with a profile, in a client of their own that closes after the test. The result
 * is a `backend` for services, with `handle` and `displayName`.
 */
export async function createMember(
  displayName = 'Member',
  { profile = EMULATOR_PROFILES.test, hasProfile = true } = {},
) {
  const userId = createUniqueWord();
  const { firebase } = connectToEmulators(profile, { appName: userId });
  openApps.push(firebase.app);
  const member = { ...firebase, userId, handle: userId, displayName, timeouts: TEST_TIMEOUTS };
  await signInAsTestMember(profile, firebase.auth, userId);
  if (hasProfile) await createProfile(member, member);
  return member;
}

/** Returns the new item's id. */
export async function addItem(member, fields) {
  const itemId = createDocumentId(member);
  await createItem(member, itemId, { type: 'work', subtype: 'book', title: 'Solaris', ...fields });
  return itemId;
}

/** Returns the new post's id. Without `itemId`, a post or suggestion gets a new item. */
export async function addPost(member, { kind = 'post', itemId, ...fields } = {}) {
  const postId = createDocumentId(member);
  const postItemId = itemId ?? (kind === 'request' ? null : await addItem(member));
  await createPost(member, postId, { kind, itemId: postItemId, note: 'A note', ...fields });
  return postId;
}
