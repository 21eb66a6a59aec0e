import { deleteDoc, doc, serverTimestamp, setDoc } from 'firebase/firestore';

import { getPairId } from '../functions/shared/ids';
import { fetchDocument } from './documents';
import { awaitRequest } from './requests';

export function setThanked(backend, { targetType, targetId }, isThanked) {
  const { firestore, userId } = backend;
  const thankRef = doc(firestore, 'thanks', getPairId(userId, targetId));
  const thank = { userId, targetType, targetId, createdAt: serverTimestamp() };
  return awaitRequest(backend, isThanked ? setDoc(thankRef, thank) : deleteDoc(thankRef));
}

export async function fetchIsThanked(backend, targetId) {
  return (await fetchDocument(backend, `thanks/${getPairId(backend.userId, targetId)}`)) !== null;
}
