import { Filter } from 'firebase-admin/firestore';

import { POST_KINDS } from '../shared/postKinds.js';

// The audience is part of each query: dropping an addressed suggestion afterwards would reveal it
// through a cursor or a short page.
function getAudienceFilters(viewerId) {
  return [
    Filter.where('isPublic', '==', true),
    Filter.where('recipientIds', 'array-contains', viewerId),
  ];
}

export function buildAuthorQuery(firestore, viewerId, authorId, kinds = POST_KINDS) {
  const query = firestore
    .collection('posts')
    .where('authorId', '==', authorId)
    .where('kind', 'in', kinds);
  return viewerId === authorId ? query : query.where(Filter.or(...getAudienceFilters(viewerId)));
}

export function buildItemQuery(firestore, viewerId, itemId) {
  return firestore
    .collection('posts')
    .where('itemId', '==', itemId)
    .where(Filter.or(...getAudienceFilters(viewerId), Filter.where('authorId', '==', viewerId)));
}
