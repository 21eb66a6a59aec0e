import { DAY_MS } from '../runtime/durations.js';
import { toPlainDocument } from '../shared/documents.js';

const POPULAR_PERIOD_MS = 7 * DAY_MS;

/** Every query has one of these limits, so the reads do not grow with the community. */
const CANDIDATE_LIMITS = {
  posts: 200,
  events: 3,
  requests: 20,
  lists: 30,
  followedUsers: 20,
  newUsers: 10,
};

async function loadRows(query) {
  return (await query.get()).docs.map(toPlainDocument);
}

/** Loads what Explore chooses from. The result is the same for every member. */
export async function loadCandidates({ firestore, clock }) {
  const [posts, items, lists, users] = ['posts', 'items', 'lists', 'users'].map((name) =>
    firestore.collection(name),
  );
  const queries = {
    posts: posts
      .where('isPublic', '==', true)
      .where('createdAt', '>=', new Date(clock.now() - POPULAR_PERIOD_MS))
      .orderBy('createdAt', 'desc')
      .select('authorId', 'itemId', 'isPublic', 'status', 'thankCount'),
    events: items.where('startsAt', '>=', new Date(clock.now())).orderBy('startsAt').select(),
    requests: posts.where('kind', '==', 'request').orderBy('createdAt', 'desc'),
    lists: lists.where('visibility', '==', 'public').orderBy('createdAt', 'desc'),
    followedUsers: users.orderBy('followerCount', 'desc').select(),
    newUsers: users.orderBy('createdAt', 'desc').select(),
  };
  const results = await Promise.all(
    Object.entries(queries).map(async ([name, query]) => [
      name,
      await loadRows(query.limit(CANDIDATE_LIMITS[name])),
    ]),
  );
  return Object.fromEntries(results);
}
