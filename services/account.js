import { or, where } from 'firebase/firestore';

import { listenToDocument, listenToPage } from './documents';

const BLOCK_LIMIT = 500;

export function listenToAccount(backend, onAccount, onError) {
  return listenToDocument(backend, `accounts/${backend.userId}`, onAccount, onError);
}

/** Listens to the blocks that the member made or is the target of. */
export function listenToBlocks(backend, onBlocks, onError) {
  const { userId } = backend;
  const involvesMember = or(where('blockerId', '==', userId), where('blockedId', '==', userId));
  return listenToPage(backend, 'blocks', [involvesMember], {
    pageSize: BLOCK_LIMIT,
    onPage: ({ rows }) => onBlocks(rows),
    onError,
  });
}
