import { screen, waitFor } from '@testing-library/react-native';

import { LIMITS, PAGE_SIZE } from '../../functions/shared/limits';
import { fetchPostPage } from '../../services/posts';
import { fetchSavePage } from '../../services/saves';
import { press, scrollToEnd } from '../support/app/gestures';
import { closeApp, launchAppAs } from '../support/app/phone';
import { buildItem, buildPost, buildUser } from '../support/documents';
import { createMember } from '../support/members';

// Storing thousands of documents would keep the emulator's triggers busy for minutes.
jest.mock('../../services/posts', () => ({
  ...jest.requireActual('../../services/posts'),
  fetchPostPage: jest.fn(),
}));
jest.mock('../../services/saves', () => ({
  ...jest.requireActual('../../services/saves'),
  fetchSavePage: jest.fn(),
}));

const SAVE_PAGE_SIZE = 30;
// The pages that the cache keeps have their real size. Longer ones after them save scrolls.
const REAL_PAGE_COUNT = 5;
const LONG_PAGE_SIZE = 1000;
const MAX_CACHE_BYTE_COUNT = 1_000_000;
// Each of these characters takes three bytes of UTF-8.
const LONGEST_NOTE = '本'.repeat(LIMITS.postNote);

function buildPage(cursor, pageSize, rowCount) {
  const startIndex = cursor ?? 0;
  const isRealPage = startIndex < REAL_PAGE_COUNT * pageSize;
  const endIndex = Math.min(startIndex + (isRealPage ? pageSize : LONG_PAGE_SIZE), rowCount);
  const rows = Array.from({ length: endIndex - startIndex }, (_, index) => `${startIndex + index}`);
  const items = rows.map((id) =>
    buildItem({ id, title: `Book ${id}`, createdAt: 0, isSaved: true }),
  );
  return { rows, items, nextCursor: endIndex < rowCount ? endIndex : null };
}

function buildFeedPage(cursor, rowCount) {
  const page = buildPage(cursor, PAGE_SIZE, rowCount);
  const posts = page.rows.map((id) =>
    buildPost({ id, authorId: id, itemId: id, note: LONGEST_NOTE, createdAt: 0, isThanked: false }),
  );
  return { ...page, posts, users: page.rows.map((id) => buildUser({ id, createdAt: 0 })) };
}

/** Scrolls until the last row is mounted, and returns the most rows that were mounted at once. */
async function scrollToLastRow(labelPrefix, rowCount) {
  let maxMountedCount = 0;
  const scrollAndCheck = () => {
    const rows = screen.getAllByLabelText(new RegExp(`^${labelPrefix} \\d+$`));
    maxMountedCount = Math.max(maxMountedCount, rows.length);
    // The event bubbles from the row to its list.
    scrollToEnd(rows[0]);
    expect(rows.map((row) => row.props.accessibilityLabel)).toContain(
      `${labelPrefix} ${rowCount - 1}`,
    );
  };
  await waitFor(scrollAndCheck, { interval: 1 });
  return maxMountedCount;
}

async function readCacheFile(phone, member) {
  await closeApp();
  return phone.adapters.fileStorage.getItem(`cache-${member.userId}`);
}

test('scrolling through 1,000 cards keeps the mounted cards and the cache file bounded', async () => {
  fetchPostPage.mockImplementation(async (_, __, cursor) => buildFeedPage(cursor, 1000));
  const member = await createMember();
  const phone = await launchAppAs(member);

  const maxMountedCount = await scrollToLastRow('Open Book', 1000);

  expect(maxMountedCount).toBeLessThanOrEqual(30);
  const cacheFile = await readCacheFile(phone, member);
  expect(cacheFile).toContain(LONGEST_NOTE);
  expect(Buffer.byteLength(cacheFile)).toBeLessThan(MAX_CACHE_BYTE_COUNT);
});

test('scrolling through 4,000 saved items keeps the mounted tiles and the cache file bounded', async () => {
  fetchPostPage.mockResolvedValue(buildFeedPage(null, 0));
  fetchSavePage.mockImplementation(async (_, __, cursor) =>
    buildPage(cursor, SAVE_PAGE_SIZE, 4000),
  );
  const member = await createMember();
  const phone = await launchAppAs(member);
  await press('Saved');

  const maxMountedCount = await scrollToLastRow('Unsave Book', 4000);

  expect(maxMountedCount).toBeLessThanOrEqual(90);
  const cacheFile = await readCacheFile(phone, member);
  expect(cacheFile).toContain('Book 0');
  expect(Buffer.byteLength(cacheFile)).toBeLessThan(MAX_CACHE_BYTE_COUNT);
});
