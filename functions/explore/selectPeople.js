import { loadDocuments } from '../runtime/documents.js';
import { getDistinctIds } from '../shared/arrays.js';
import { getPairId } from '../shared/ids.js';

const MAX_CANDIDATE_COUNT = 50;

/** Returns those of `userIds` who are active and whom the viewer may follow but does not yet. */
export async function selectPeople({ firestore }, viewer, userIds) {
  const candidateIds = getDistinctIds(userIds)
    .filter((userId) => userId !== viewer.id && !viewer.blockedUserIds.has(userId))
    .slice(0, MAX_CANDIDATE_COUNT);
  const followIds = candidateIds.map((userId) => getPairId(viewer.id, userId));
  const [accounts, follows] = await Promise.all([
    loadDocuments(firestore, 'accounts', candidateIds),
    loadDocuments(firestore, 'follows', followIds),
  ]);
  const followedIds = new Set(follows.map((follow) => follow.followeeId));
  return accounts
    .filter(({ id, status }) => status === 'active' && !followedIds.has(id))
    .map(({ id }) => id);
}
