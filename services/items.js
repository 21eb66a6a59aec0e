import { doc, serverTimestamp, setDoc } from 'firebase/firestore';

import { awaitRequest } from './requests';

const UNSET_ITEM_FIELDS = {
  subtype: null,
  alternateTitles: [],
  creatorIds: [],
  year: null,
  startsAt: null,
  endsAt: null,
  timeZone: null,
  isAllDay: false,
  venueId: null,
  addressText: null,
  lat: null,
  lng: null,
  imageUrl: null,
  thumbnailUrl: null,
  externalUrl: null,
};

/** `fields` needs `type` and `title`; `startsAt` and `endsAt` are dates. */
export function createItem(backend, itemId, fields) {
  const item = {
    ...UNSET_ITEM_FIELDS,
    ...fields,
    createdBy: backend.userId,
    createdAt: serverTimestamp(),
  };
  return awaitRequest(backend, setDoc(doc(backend.firestore, 'items', itemId), item));
}
