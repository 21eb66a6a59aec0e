import { isExistingAccount } from '../runtime/members.js';
import { getTargetRef } from './reportTargets.js';

const EMPTY_SNAPSHOT = {
  title: null,
  text: null,
  imageUrl: null,
  itemId: null,
  postId: null,
  listId: null,
};

// Each returns the author's id and the fields of EMPTY_SNAPSHOT that its target type has.
const CONTENT_READERS = {
  post: ({ authorId, topic, note, itemId }, postId) => ({
    authorId,
    title: topic,
    text: note,
    itemId,
    postId,
  }),
  comment: ({ authorId, text, postId }) => ({ authorId, text, postId }),
  user: ({ displayName, bio, photoUrl }, userId) => ({
    authorId: userId,
    title: displayName,
    text: bio,
    imageUrl: photoUrl,
  }),
  message: ({ senderId, text, itemId, listId }) => ({ authorId: senderId, text, itemId, listId }),
  list: ({ ownerId, title, description }, listId) => ({
    authorId: ownerId,
    title,
    text: description,
    listId,
  }),
  item: ({ createdBy, title, alternateTitles, addressText, externalUrl, imageUrl }, itemId) => ({
    authorId: createdBy,
    title,
    text: [...alternateTitles, addressText, externalUrl].filter(Boolean).join('\n'),
    imageUrl,
    itemId,
  }),
};

async function loadEvidence(firestore, transaction, report) {
  const target = await transaction.get(getTargetRef(firestore, report));
  if (!target.exists) return { targetAuthorId: null, contentSnapshot: null };

  const { authorId, ...content } = CONTENT_READERS[report.targetType](target.data(), target.id);
  const account = await transaction.get(firestore.doc(`accounts/${authorId}`));
  // Deletion erases these two, and its purge may already have passed the reports.
  const isErased = !isExistingAccount(account) && ['user', 'list'].includes(report.targetType);
  return {
    // An imported item has no member as its author.
    targetAuthorId: account.exists ? authorId : null,
    contentSnapshot: isErased ? null : { ...EMPTY_SNAPSHOT, ...content },
  };
}

/**
 * Opens a new report with a copy of its target, so that a later edit or deletion does not erase the
 * evidence. Account deletion finds the copy by `targetAuthorId`.
 */
export async function snapshotReport({ firestore }, { params: { reportId }, before }) {
  if (before) return;
  await firestore.runTransaction(async (transaction) => {
    const report = await transaction.get(firestore.doc(`reports/${reportId}`));
    if (!report.exists || report.get('status')) return;
    const evidence = await loadEvidence(firestore, transaction, report.data());
    transaction.update(report.ref, { status: 'open', ...evidence });
  });
}
