import { deleteDoc, doc, orderBy, serverTimestamp, setDoc, where } from 'firebase/firestore';

import { getPairId } from '../functions/shared/ids';
import { fetchDocuments, fetchMatches, fetchPage } from './documents';
import { awaitRequest } from './requests';

export function setFollowed(backend, followeeId, isFollowed) {
  const { firestore, userId } = backend;
  const followRef = doc(firestore, 'follows', getPairId(userId, followeeId));
  const follow = { followerId: userId, followeeId, createdAt: serverTimestamp() };
  return awaitRequest(backend, isFollowed ? setDoc(followRef, follow) : deleteDoc(followRef));
}

/** Returns `{ id, isFollowed }` for each of `userIds`. */
export async function fetchFollowFlags(backend, userIds) {
  const byMember = where('followerId', '==', backend.userId);
  const follows = await fetchMatches(backend, 'follows', 'followeeId', userIds, [byMember]);
  const followedIds = new Set(follows.map((follow) => follow.followeeId));
  return userIds.map((id) => ({ id, isFollowed: followedIds.has(id) }));
}

const RELATION_FIELDS = {
  followers: { filterField: 'followeeId', rowField: 'followerId' },
  following: { filterField: 'followerId', rowField: 'followeeId' },
};

/** Returns a page of user ids; `relation` is `followers` or `following`. */
export async function fetchFollowPage(backend, { userId, relation }, cursor) {
  const { filterField, rowField } = RELATION_FIELDS[relation];
  const constraints = [where(filterField, '==', userId), orderBy('createdAt', 'desc')];
  const page = await fetchPage(backend, 'follows', constraints, { cursor });
  const userIds = page.rows.map((follow) => follow[rowField]);
  const [users, flags] = await Promise.all([
    fetchDocuments(backend, 'users', userIds),
    fetchFollowFlags(backend, userIds),
  ]);
  const flagsById = new Map(flags.map((flag) => [flag.id, flag]));
  return {
    rows: userIds,
    nextCursor: page.nextCursor,
    users: users.map((user) => ({ ...user, ...flagsById.get(user.id) })),
  };
}
