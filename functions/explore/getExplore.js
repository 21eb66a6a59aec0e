import * as z from 'zod';

import { attachThanks, loadItems, loadUsers } from '../posts/attachments.js';
import { isPostVisible, requireViewer } from '../posts/viewer.js';
import { parseRequest } from '../runtime/requests.js';
import { loadCandidates } from './loadCandidates.js';
import { rankPostField } from './rankPostField.js';
import { selectPeople } from './selectPeople.js';

const SECTION_SIZES = { popular: 24, requests: 3, lists: 10, people: 12 };
const MAX_AUTHOR_COUNT = 20;

const getId = ({ id }) => id;

/** Other members' newest requests, those without an answer first. */
function selectRequests(viewer, requests) {
  const isAnswered = (request) => request.answerCount > 0;
  return requests
    .filter((request) => request.authorId !== viewer.id && isPostVisible(viewer, request))
    .sort((first, second) => isAnswered(first) - isAnswered(second));
}

function selectLists(viewer, lists) {
  return lists.filter(
    ({ ownerId, entryCount }) =>
      entryCount > 0 && ownerId !== viewer.id && !viewer.blockedUserIds.has(ownerId),
  );
}

async function isCatalogEmpty({ firestore }) {
  return (await firestore.collection('items').select().limit(1).get()).empty;
}

/** Returns `sections`, each an array of ids, with every entity that their rows show. */
export async function getExplore(context, request) {
  const viewer = await requireViewer(context, request);
  parseRequest(z.strictObject({}), request.data);
  const candidates = await loadCandidates(context);

  const weekPosts = candidates.posts.filter((post) => isPostVisible(viewer, post));
  const popularIds = rankPostField(weekPosts, 'itemId').slice(0, SECTION_SIZES.popular);
  const eventIds = candidates.events.map(getId);
  const requests = selectRequests(viewer, candidates.requests).slice(0, SECTION_SIZES.requests);
  const lists = selectLists(viewer, candidates.lists).slice(0, SECTION_SIZES.lists);
  const itemIds = [
    ...popularIds,
    ...eventIds,
    ...requests.map(({ itemId }) => itemId),
    ...lists.flatMap(({ previewItemIds = [] }) => previewItemIds),
  ];

  const [followableIds, posts, items] = await Promise.all([
    selectPeople(context, viewer, [
      ...rankPostField(weekPosts, 'authorId').slice(0, MAX_AUTHOR_COUNT),
      ...candidates.followedUsers.map(getId),
      ...candidates.newUsers.map(getId),
    ]),
    attachThanks(context, viewer.id, requests),
    loadItems(context, viewer.id, itemIds),
  ]);
  const peopleIds = followableIds.slice(0, SECTION_SIZES.people);
  const users = await loadUsers(context, [
    ...peopleIds,
    ...requests.map(({ authorId }) => authorId),
    ...lists.map(({ ownerId }) => ownerId),
  ]);

  return {
    sections: {
      popular: popularIds,
      events: eventIds,
      requests: requests.map(getId),
      lists: lists.map(getId),
      people: peopleIds,
    },
    isCatalogEmpty: items.length === 0 && (await isCatalogEmpty(context)),
    posts,
    items,
    lists,
    users: users.map((user) =>
      peopleIds.includes(user.id) ? { ...user, isFollowed: false } : user,
    ),
  };
}
