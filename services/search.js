import { orderBy, where } from 'firebase/firestore';

import { ITEM_TYPES } from '../functions/shared/itemTypes';
import { PAGE_SIZE } from '../functions/shared/limits';
import { handleSchema } from '../functions/shared/schemas/profile';
import { normalizeTitle, parseSearchQuery } from '../functions/shared/search';
import { getMatchRank, MATCH_RANK, rankItems, rankPeople } from '../utils/searchRanking';
import { areTitlesSimilar, getMainTitleKey } from '../utils/similarTitles';
import { fetchPage } from './documents';

// With PAGE_SIZE for the term query and 1 for the handle query, a page reads at most 40 documents.
const TITLE_PREFIX_PAGE_SIZE = 12;
const EXACT_TITLE_PAGE_SIZE = 4;
const PEOPLE_PREVIEW_SIZE = 3;
const DUPLICATE_PAGE_SIZE = 10;

const LAST_CODE_POINT = '\u{10ffff}';
const EMPTY_PAGE = { rows: [], nextCursor: null };

/** `category` is an item type, a work's subtype, or null for every item. */
export function getCategoryFilters(category) {
  if (!category) return [];
  if (ITEM_TYPES.includes(category)) return [where('type', '==', category)];
  // Events and places also have the subtype `other`.
  const typeFilters = category === 'other' ? [where('type', '==', 'work')] : [];
  return [...typeFilters, where('subtype', '==', category)];
}

function getTermFilters(text) {
  return parseSearchQuery(text).map((term) => where(`searchTerms.${term}`, '==', true));
}

export function isSearchable(text) {
  return normalizeTitle(text) !== '';
}

/**
 * Runs `queries`, each `{ constraints, pageSize }`, in parallel and joins their rows. The cursor
 * holds one cursor for each query, which is null once that query has no more rows.
 */
async function fetchJoinedPage(backend, path, queries, cursors) {
  const pages = await Promise.all(
    queries.map(({ constraints, pageSize }, index) =>
      cursors?.[index] === null
        ? EMPTY_PAGE
        : fetchPage(backend, path, constraints, { cursor: cursors?.[index], pageSize }),
    ),
  );
  const nextCursors = pages.map((page) => page.nextCursor);
  return {
    rows: pages.flatMap((page) => page.rows),
    nextCursor: nextCursors.some(Boolean) ? nextCursors : null,
  };
}

function toIds(documents) {
  return documents.map(({ id }) => id);
}

/** Returns `{ rows, items, nextCursor }`: item ids, exact titles first. Later pages may repeat ids. */
export async function searchItems(backend, { text, category = null }, cursor) {
  if (!isSearchable(text)) return { ...EMPTY_PAGE, items: [] };
  const title = normalizeTitle(text);
  const filters = getCategoryFilters(category);
  const prefixConstraints = [
    where('normalizedTitle', '>=', title),
    where('normalizedTitle', '<', title + LAST_CODE_POINT),
    orderBy('normalizedTitle'),
  ];
  const queries = [
    {
      constraints: [...filters, where('normalizedTitles', 'array-contains', title)],
      pageSize: EXACT_TITLE_PAGE_SIZE,
    },
    { constraints: [...filters, ...prefixConstraints], pageSize: TITLE_PREFIX_PAGE_SIZE },
    { constraints: [...filters, ...getTermFilters(text)], pageSize: PAGE_SIZE },
  ];
  const page = await fetchJoinedPage(backend, 'items', queries, cursor);
  const items = rankItems(page.rows, text);
  return { rows: toIds(items), items, nextCursor: page.nextCursor };
}

/** Returns `{ rows, users, nextCursor }`: user ids, the exact handle first. */
export async function searchPeople(backend, { text, pageSize = PAGE_SIZE }, cursor) {
  if (!isSearchable(text)) return { ...EMPTY_PAGE, users: [] };
  const handle = handleSchema.safeParse(text).data;
  const queries = [{ constraints: getTermFilters(text), pageSize }];
  // A page size of 2 ends the query, since a handle has one owner.
  if (handle) queries.push({ constraints: [where('handle', '==', handle)], pageSize: 2 });
  const page = await fetchJoinedPage(backend, 'users', queries, cursor);
  const users = rankPeople(page.rows, text);
  return { rows: toIds(users), users, nextCursor: page.nextCursor };
}

/**
 * Returns a page of `{ id, kind }` rows, where `kind` is `items` or `users`. The first page has a
 * few people, after the items with the exact title.
 */
export async function searchItemsAndPeople(backend, text, cursor) {
  const [{ items, nextCursor }, { users }] = await Promise.all([
    searchItems(backend, { text }, cursor),
    cursor ? { users: [] } : searchPeople(backend, { text, pageSize: PEOPLE_PREVIEW_SIZE }),
  ]);
  const title = normalizeTitle(text);
  const exactCount = items.filter(
    (item) => getMatchRank(item.normalizedTitles, title) === MATCH_RANK.exact,
  ).length;
  const rows = items.map(({ id }) => ({ id, kind: 'items' }));
  rows.splice(exactCount, 0, ...users.map(({ id }) => ({ id, kind: 'users' })));
  return { rows, items, users, nextCursor };
}

/** Returns the items of `type` with a title similar to one of `titles`, the main title first. */
export async function findDuplicates(backend, { type, titles }) {
  const searchableTitles = titles.filter(isSearchable);
  if (searchableTitles.length === 0) return [];
  const [mainTitle] = searchableTitles;
  const normalizedTitles = [...new Set(searchableTitles.map(normalizeTitle))];
  const queries = [
    [where('normalizedTitles', 'array-contains-any', normalizedTitles)],
    getTermFilters(getMainTitleKey(mainTitle)),
  ].map((filters) => ({
    constraints: [...getCategoryFilters(type), ...filters],
    pageSize: DUPLICATE_PAGE_SIZE,
  }));
  const { rows } = await fetchJoinedPage(backend, 'items', queries);
  return rankItems(rows, mainTitle).filter((item) =>
    [item.title, ...item.alternateTitles].some((itemTitle) =>
      searchableTitles.some((title) => areTitlesSimilar(title, itemTitle)),
    ),
  );
}
