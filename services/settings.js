import { doc, setDoc } from 'firebase/firestore';

import { listenToDocument } from './documents';
import { awaitRequest } from './requests';

/** A notification type that is absent from `notifications` is on. */
export const DEFAULT_SETTINGS = { notifications: {}, messagePermission: 'everyone' };

export function listenToSettings(backend, onSettings, onError) {
  const handleDocument = (document) => onSettings(document ?? DEFAULT_SETTINGS);
  return listenToDocument(backend, `settings/${backend.userId}`, handleDocument, onError);
}

export function saveSettings(backend, { notifications, messagePermission }) {
  const settingsRef = doc(backend.firestore, 'settings', backend.userId);
  return awaitRequest(backend, setDoc(settingsRef, { notifications, messagePermission }));
}
