import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { buildAccount } from '../support/documents';
import { setUpRulesEnvironment } from '../support/rulesEnvironment';
import * as writes from '../support/rulesWrites';

const { getAs, storeDocuments, writeAs } = setUpRulesEnvironment();

const { buildProfileWrite, buildSet, buildUpdate } = writes;

describe('a new profile', () => {
  const createProfile = (userId, fields) => writeAs(userId, buildProfileWrite(fields, userId));

  beforeEach(() =>
    storeDocuments({ 'accounts/dave': buildAccount(), 'accounts/erin': buildAccount() }),
  );

  test.each(['__a__', '____', 'reader_7'])('accepts the handle %s', async (handle) => {
    await assertSucceeds(createProfile('dave', { handle }));
  });

  test.each(['Ines', 'inês', 'in es', 'ines\n', 'alice'])(
    'refuses the handle %j',
    async (handle) => {
      await assertFails(createProfile('dave', { handle }));
    },
  );

  test('gives a handle to exactly one of two concurrent claims', async () => {
    const userIds = ['dave', 'erin'];

    const results = await Promise.allSettled(
      userIds.map((userId) => createProfile(userId, { handle: 'ines' })),
    );

    const ownerIds = userIds.filter((_, index) => results[index].status === 'fulfilled');
    expect(ownerIds).toEqual([(await getAs('alice', 'handles/@ines')).get('userId')]);
  });

  test('needs the user and the handle in one batch', async () => {
    const [userOperation, handleOperation] = buildProfileWrite({}, 'dave');

    await assertFails(writeAs('dave', [userOperation]));
    await assertFails(writeAs('dave', [handleOperation]));
  });

  test('refuses a second handle in its batch', async () => {
    const secondHandle = buildSet('handles/@second', { userId: 'dave' });

    await assertFails(writeAs('dave', [...buildProfileWrite({}, 'dave'), ...secondHandle]));
  });

  test('refuses an extra field on the handle', async () => {
    const [userOperation] = buildProfileWrite({ handle: 'dave' }, 'dave');
    const handleWrite = buildSet('handles/@dave', { userId: 'dave', extra: 1 });

    await assertFails(writeAs('dave', [userOperation, ...handleWrite]));
  });

  test('needs an account', async () => {
    await assertFails(createProfile('frank'));
  });
});

test('refuses a second handle for an existing profile', async () => {
  await assertFails(writeAs('alice', buildSet('handles/@second', { userId: 'alice' })));
  await assertFails(writeAs('alice', buildProfileWrite({ handle: 'second' })));
});

test.each([
  { displayName: 'قارئ' },
  { bio: 'Two\nlines' },
  { featuredArtistIds: ['artist-2', 'artist-1'] },
])('accepts the profile edit %j', async (fields) => {
  await assertSucceeds(writeAs('alice', buildUpdate('users/alice', fields)));
});

test.each([
  { displayName: '' },
  { displayName: ' \t\n\u00a0\u3000\ufeff' },
  { displayName: 7 },
  { bio: null },
  { photoUrl: 7 },
  { featuredArtistIds: 'artist-1' },
  { featuredArtistIds: ['missing'] },
  { featuredArtistIds: ['artist-1', 'artist-1'] },
  { featuredArtistIds: ['item'] },
  { featuredArtistIds: ['artist-1', 'artist-2', 'artist-3', 'artist-4', 'place'] },
])('refuses the profile edit %j', async (fields) => {
  await assertFails(writeAs('alice', buildUpdate('users/alice', fields)));
});

test.each([
  { messagePermission: 'nobody' },
  { notifications: { follow: 'yes' } },
  { notifications: { unknown: true } },
  { notifications: true },
])('refuses the settings %j', async (fields) => {
  await assertFails(writeAs('alice', writes.buildSettingsWrite(fields)));
});

test.each(['alice', 'deleted-user', 'missing'])('refuses alice following %s', async (userId) => {
  await assertFails(writeAs('alice', writes.buildFollowWrite(userId)));
});

test('refuses a follow whose id names another followee', async () => {
  await assertFails(writeAs('alice', writes.buildFollowWrite('missing', { followeeId: 'bob' })));
});

test.each(['follows', 'thanks', 'saves', 'blocks'])(
  'accepts a repeated deletion in %s',
  async (path) => {
    await assertSucceeds(writeAs('alice', writes.buildDelete(`${path}/alice_missing`)));
  },
);
