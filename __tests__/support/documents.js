// Builders of valid stored documents. Each takes the fields that matter to the test.

import { UNSET_ITEM_FIELDS } from '../../functions/shared/schemas/item.js';

const CREATED_AT = new Date('2026-01-01T12:00:00Z');

export function buildAccount(fields) {
  return {
    status: 'active',
    role: 'member',
    writeBlockedUntil: null,
    timelineUpdatedAt: null,
    suspensionReason: null,
    ...fields,
  };
}

export function buildUser(fields) {
  return {
    handle: 'reader',
    displayName: 'Reader',
    bio: '',
    photoUrl: null,
    thumbnailUrl: null,
    featuredArtistIds: [],
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function buildItem(fields) {
  return {
    ...UNSET_ITEM_FIELDS,
    type: 'work',
    subtype: 'book',
    title: 'Solaris',
    createdBy: 'creator',
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function buildPost(fields) {
  return {
    kind: 'post',
    authorId: 'author',
    itemId: 'item',
    note: 'A note',
    topic: null,
    recipientIds: [],
    isPublic: true,
    answersRequestId: null,
    status: 'published',
    createdAt: CREATED_AT,
    editedAt: null,
    ...fields,
  };
}

export function buildComment(fields) {
  return {
    postId: 'post',
    authorId: 'commenter',
    text: 'A comment',
    status: 'published',
    createdAt: CREATED_AT,
    editedAt: null,
    ...fields,
  };
}

export function buildList(fields) {
  return {
    ownerId: 'owner',
    title: 'A list',
    description: '',
    visibility: 'public',
    entryCount: 0,
    lastChangedItemId: null,
    createdAt: CREATED_AT,
    ...fields,
  };
}

/** Stores the account and profile of a member through the Admin SDK. */
export async function storeMember({ firestore }, userId, { account, user } = {}) {
  await Promise.all([
    firestore.doc(`accounts/${userId}`).set(buildAccount(account)),
    firestore.doc(`users/${userId}`).set(buildUser({ handle: userId, ...user })),
  ]);
}
