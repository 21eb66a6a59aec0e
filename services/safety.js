import { deleteDoc, doc, serverTimestamp, setDoc } from 'firebase/firestore';

import { getPairId } from '../functions/shared/ids';
import { awaitRequest } from './requests';

export function setBlocked(backend, blockedId, isBlocked) {
  const { firestore, userId } = backend;
  const blockRef = doc(firestore, 'blocks', getPairId(userId, blockedId));
  const block = { blockerId: userId, blockedId, createdAt: serverTimestamp() };
  return awaitRequest(backend, isBlocked ? setDoc(blockRef, block) : deleteDoc(blockRef));
}

/** `conversationId` is required when `targetType` is `message`. */
export function createReport(
  backend,
  reportId,
  { targetType, targetId, conversationId = null, reason, details = '' },
) {
  const report = {
    reporterId: backend.userId,
    targetType,
    targetId,
    conversationId,
    reason,
    details,
    createdAt: serverTimestamp(),
  };
  return awaitRequest(backend, setDoc(doc(backend.firestore, 'reports', reportId), report));
}
