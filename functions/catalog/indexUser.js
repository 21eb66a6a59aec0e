import { hasChangedFields, syncDerivedFields } from '../runtime/writes.js';
import { buildSearchTermMap } from '../shared/search.js';

export function buildUserIndex({ handle, displayName }) {
  // The prefixed form differs only for a handle of underscores alone, where punctuation counts.
  return { searchTerms: buildSearchTermMap([handle, `@${handle}`, displayName]) };
}

export async function indexUser({ firestore }, { params: { userId }, before, after }) {
  if (!after || !hasChangedFields(before, after, ['handle', 'displayName'])) return;
  await syncDerivedFields(firestore.doc(`users/${userId}`), (user) =>
    user.deletedAt ? null : buildUserIndex(user),
  );
}
