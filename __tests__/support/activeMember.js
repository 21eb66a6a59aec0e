import { indexUser } from '../../functions/catalog/indexUser';
import { importLibrary } from '../../functions/import/importLibrary';
import { storeImage } from '../../functions/media/storedImages';
import { sendMessage } from '../../functions/messages/sendMessage';
import { snapshotReport } from '../../functions/moderation/snapshotReport';
import { handleCommentWrite } from '../../functions/triggers/handleCommentWrite';
import { handleFollowWrite } from '../../functions/triggers/handleFollowWrite';
import { handlePostWrite } from '../../functions/triggers/handlePostWrite';
import { handleThankWrite } from '../../functions/triggers/handleThankWrite';
import { getConversationId } from '../../functions/shared/ids';
import { buildItem, buildList, buildUser } from './documents';
import { createCallableRequest, writeAndCreateEvent } from './handlerContext';
import { buildJpegBytes } from './images';
import {
  storeBlock,
  storeDocuments,
  storeMembers,
  writeComment,
  writeFollow,
  writePost,
  writeSuggestion,
  writeThank,
} from './triggerEvents';

export const PROFILE = { handle: 'quillon', displayName: 'Zenobia Marsh', bio: 'Plays theremin' };

async function storeProfile(context, userId) {
  const upload = (kind) =>
    storeImage(context, { uploaderId: userId, kind, bytes: buildJpegBytes() });
  // The second `profile` upload is one that the member abandoned.
  const photoIds = await Promise.all(['profile', 'profileThumbnail', 'profile'].map(upload));
  const itemImageId = await upload('item');
  const [photoUrl, thumbnailUrl] = photoIds.map((id) => `https://example.org/${id}.jpg`);
  const user = buildUser({ ...PROFILE, photoUrl, thumbnailUrl, featuredArtistIds: ['artist'] });
  await indexUser(context, await writeAndCreateEvent(context, `users/${userId}`, { userId }, user));
  await context.firestore.doc(`handles/@${PROFILE.handle}`).set({ userId });
  await context.auth.createUser({ uid: userId });
  return { photoIds, itemImageId };
}

async function exchangeWithFriend(context, userId) {
  await handleFollowWrite(context, await writeFollow(context, userId, 'friend'));
  await handleFollowWrite(context, await writeFollow(context, 'friend', userId));
  await handlePostWrite(context, await writePost(context, 'post', { authorId: 'friend' }));
  const suggestion = await writeSuggestion(context, 'suggestion', ['friend'], { authorId: userId });
  await handlePostWrite(context, suggestion);
  await handleCommentWrite(context, await writeComment(context, 'comment', { authorId: userId }));
  await handleThankWrite(context, await writeThank(context, userId, 'post'));
  const message = { messageId: 'message', recipientId: 'friend', text: 'Hello' };
  await sendMessage(context, createCallableRequest(userId, message));
}

function importList(context, userId) {
  const list = {
    externalId: `https://example.org/${PROFILE.handle}/list`,
    partIndex: 0,
    title: 'Films',
    description: PROFILE.bio,
  };
  const film = {
    externalId: 'stalker',
    title: 'Stalker',
    subtype: 'movie',
    year: 1979,
    creatorNames: [],
  };
  const data = { target: 'list', list, entries: [{ ...film, note: PROFILE.displayName }] };
  return importLibrary(context, createCallableRequest(userId, data));
}

async function fileReport(context, reportId, report) {
  const event = await writeAndCreateEvent(context, `reports/${reportId}`, { reportId }, report);
  await snapshotReport(context, event);
}

/** Has the signed-in `userId` use every feature, with the members `friend` and `stranger`. */
export async function exerciseEveryFeature(context, userId) {
  await storeMembers(context, ['friend', 'stranger']);
  const imageIds = await storeProfile(context, userId);
  await storeDocuments(context, {
    'items/item': buildItem({ createdBy: userId }),
    'lists/list': buildList({ ownerId: userId, title: `${PROFILE.displayName} recommends` }),
    'lists/list/entries/item': { listId: 'list', itemId: 'item', position: 1, note: null },
    [`saves/${userId}_item`]: { userId, itemId: 'item', saveStatus: 'planned' },
    [`settings/${userId}`]: { notifications: {}, messagePermission: 'following' },
    [`conversations/${getConversationId(userId, 'friend')}/readMarkers/${userId}`]: { readAt: 1 },
  });
  await exchangeWithFriend(context, userId);
  await importList(context, userId);
  await storeBlock(context, userId, 'stranger');
  await storeBlock(context, 'stranger', userId);
  const report = { reporterId: 'stranger', reason: 'spam', details: '' };
  await fileReport(context, 'user', { ...report, targetType: 'user', targetId: userId });
  await fileReport(context, 'list', { ...report, targetType: 'list', targetId: 'list' });
  await fileReport(context, 'comment', { ...report, targetType: 'comment', targetId: 'comment' });
  return imageIds;
}

/** Returns `{ path: data }` for every document under `parent`, at any depth. */
export async function readAllDocuments(parent) {
  const collections = await parent.listCollections();
  const refs = (
    await Promise.all(collections.map((collection) => collection.listDocuments()))
  ).flat();
  const subtrees = await Promise.all(
    refs.map(async (ref) => {
      const [snapshot, descendants] = await Promise.all([ref.get(), readAllDocuments(ref)]);
      return snapshot.exists ? { [ref.path]: snapshot.data(), ...descendants } : descendants;
    }),
  );
  return Object.assign({}, ...subtrees);
}
