import { doc, serverTimestamp, updateDoc, writeBatch } from 'firebase/firestore';

import { getHandleId } from '../functions/shared/ids';
import { fetchDocument, listenToDocument } from './documents';
import { awaitRequest, callFunction } from './requests';

export async function checkHandleAvailability(backend, handle) {
  const claim = await fetchDocument(backend, `handles/${getHandleId(handle)}`);
  return claim === null || claim.userId === backend.userId;
}

export function createProfile(
  backend,
  { handle, displayName, photoUrl = null, thumbnailUrl = null },
) {
  const { firestore, userId } = backend;
  const batch = writeBatch(firestore);
  batch.set(doc(firestore, 'handles', getHandleId(handle)), { userId });
  batch.set(doc(firestore, 'users', userId), {
    handle,
    displayName,
    bio: '',
    photoUrl,
    thumbnailUrl,
    featuredArtistIds: [],
    createdAt: serverTimestamp(),
  });
  return awaitRequest(backend, batch.commit());
}

export function updateProfile(backend, fields) {
  return awaitRequest(backend, updateDoc(doc(backend.firestore, 'users', backend.userId), fields));
}

export function deleteAccount(backend) {
  return callFunction(backend, 'deleteAccount', {});
}

export function listenToUser(backend, userId, onUser, onError) {
  return listenToDocument(backend, `users/${userId}`, onUser, onError);
}
