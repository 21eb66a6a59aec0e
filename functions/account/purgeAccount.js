import { getTimeline } from '../feed/timeline.js';
import { purgeUploads } from '../media/storedImages.js';
import { deleteMatches } from '../runtime/deleteMatches.js';
import { isExistingAccount } from '../runtime/members.js';
import { iterateQueryPages } from '../runtime/queryPages.js';
import { tryWrite } from '../runtime/writes.js';
import { closeAccount, deleteAuthUser } from './closeAccount.js';

const PAGE_SIZE = 100;

// Each pair is a collection and the field that names the member. Deleting a follow or a thank runs
// its trigger, which corrects other members' counts, timelines and notifications.
const OWNED_DOCUMENT_FIELDS = [
  ['follows', 'followerId'],
  ['follows', 'followeeId'],
  ['thanks', 'userId'],
  ['saves', 'userId'],
  ['blocks', 'blockerId'],
  ['blocks', 'blockedId'],
  ['notifications', 'userId'],
];
const COLLECTIONS_KEYED_BY_USER_ID = ['settings', 'writeRates', 'importRates'];

async function forEachMatch(query, handleSnapshot) {
  for await (const snapshots of iterateQueryPages(query, PAGE_SIZE)) {
    await Promise.all(snapshots.map(handleSnapshot));
  }
}

/** Frees the address for a new account, unless this one was suspended. */
async function releaseSignInAddress(firestore, userId) {
  const account = await firestore.doc(`accounts/${userId}`).get();
  const query = firestore.collection('signInAddresses').where('userId', '==', userId);
  await forEachMatch(query, ({ ref, updateTime }) =>
    account.get('suspensionReason')
      ? ref.set({ isSuspended: true })
      : // A sign-in since the query has given the address to a new account.
        tryWrite(ref.delete({ lastUpdateTime: updateTime })),
  );
  await account.ref.set({ status: 'deleted' });
}

/** Entries go first, because only their list leads to them. */
function deleteLists(firestore, userId) {
  const query = firestore.collection('lists').where('ownerId', '==', userId).select();
  return forEachMatch(query, async ({ ref }) => {
    await deleteMatches(ref.collection('entries'));
    await ref.delete();
  });
}

/** A conversation stays for the other participant, and goes when both accounts are deleted. */
function leaveConversations(firestore, userId) {
  const conversations = firestore.collection('conversations');
  const query = conversations.where('participantIds', 'array-contains', userId);
  return forEachMatch(query, async (conversation) => {
    const { ref } = conversation;
    await ref.collection('readMarkers').doc(userId).delete();
    const otherUserId = conversation.get('participantIds').find((id) => id !== userId);
    if (isExistingAccount(await firestore.doc(`accounts/${otherUserId}`).get())) return;
    await deleteMatches(ref.collection('messages'));
    await ref.delete();
  });
}

/** Other snapshots copy content that outlives the account, and remain as evidence. */
function eraseReportSnapshots(firestore, userId) {
  const query = firestore
    .collection('reports')
    .where('targetAuthorId', '==', userId)
    .where('targetType', 'in', ['user', 'list']);
  return forEachMatch(query, ({ ref }) => ref.update({ contentSnapshot: null }));
}

/** Each step acts on whatever is left, so an interrupted purge resumes by running again. */
export async function purgeAccount(context, userId) {
  const { firestore } = context;
  await firestore.runTransaction((transaction) => closeAccount(context, transaction, userId));
  await deleteAuthUser(context, userId);
  await releaseSignInAddress(firestore, userId);
  await purgeUploads(firestore, userId);
  await eraseReportSnapshots(firestore, userId);
  await deleteLists(firestore, userId);
  for (const [collectionName, fieldName] of OWNED_DOCUMENT_FIELDS) {
    await deleteMatches(firestore.collection(collectionName).where(fieldName, '==', userId));
  }
  await deleteMatches(getTimeline(firestore, userId));
  await leaveConversations(firestore, userId);
  for (const collectionName of COLLECTIONS_KEYED_BY_USER_ID) {
    await firestore.collection(collectionName).doc(userId).delete();
  }
}
