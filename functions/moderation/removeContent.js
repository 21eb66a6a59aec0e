import { getImageRef } from '../media/storedImages.js';
import { isExistingAccount } from '../runtime/members.js';
import { getTargetRef } from './reportTargets.js';

const IMAGE_ID_PATTERN = /\/([0-9a-f-]{36})\.jpg$/;
const REMOVED_MESSAGE = {
  text: 'This message was removed by a moderator.',
  itemId: null,
  listId: null,
};
const RESET_PROFILE = {
  displayName: 'Member',
  bio: '',
  photoUrl: null,
  thumbnailUrl: null,
  featuredArtistIds: [],
};
// An item is emptied, not deleted, because posts, saves and lists refer to it.
const REMOVED_ITEM = {
  title: 'Removed item',
  alternateTitles: [],
  creatorIds: [],
  addressText: null,
  lat: null,
  lng: null,
  imageUrl: null,
  thumbnailUrl: null,
  externalUrl: null,
};

/** A member can store the URL of another's image, so only the author's own uploads are deleted. */
async function deleteImages(transaction, { ref }, { authorId, urls }) {
  const imageRefs = urls
    .map((url) => url?.match(IMAGE_ID_PATTERN)?.[1])
    .filter(Boolean)
    .map((imageId) => getImageRef(ref.firestore, imageId));
  if (imageRefs.length === 0) return;
  const images = await transaction.getAll(...imageRefs, { fieldMask: ['uploaderId'] });
  images
    .filter((image) => image.get('uploaderId') === authorId)
    .forEach((image) => transaction.delete(image.ref));
}

async function removeMessage(transaction, { ref }) {
  const conversation = await transaction.get(ref.parent.parent);
  const lastMessage = conversation.get('lastMessage');
  transaction.update(ref, REMOVED_MESSAGE);
  if (lastMessage?.id === ref.id) {
    transaction.update(conversation.ref, { lastMessage: { ...lastMessage, ...REMOVED_MESSAGE } });
  }
}

async function resetProfile(transaction, user) {
  const account = await transaction.get(user.ref.firestore.doc(`accounts/${user.id}`));
  if (!isExistingAccount(account)) return;
  const urls = [user.get('photoUrl'), user.get('thumbnailUrl')];
  await deleteImages(transaction, user, { authorId: user.id, urls });
  transaction.update(user.ref, RESET_PROFILE);
}

async function emptyItem(transaction, item) {
  const urls = [item.get('imageUrl'), item.get('thumbnailUrl')];
  await deleteImages(transaction, item, { authorId: item.get('createdBy'), urls });
  transaction.update(item.ref, REMOVED_ITEM);
}

const REMOVERS = {
  post: (transaction, { ref }) =>
    transaction.update(ref, { status: 'deleted', note: '', topic: null }),
  comment: (transaction, { ref }) => transaction.update(ref, { status: 'deleted', text: '' }),
  user: resetProfile,
  message: removeMessage,
  list: (transaction, { ref }) => transaction.delete(ref),
  item: emptyItem,
};

/** Removes the target of `report`, if it exists. It reads, so call it before any other write. */
export async function removeContent({ firestore }, transaction, report) {
  const target = await transaction.get(getTargetRef(firestore, report));
  if (target.exists) await REMOVERS[report.targetType](transaction, target);
}
