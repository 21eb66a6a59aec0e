/**
 * Combines a listener's newest page with the rows already loaded, both newest first. Older rows
 * are dropped when the page does not reach them, since rows between the two would be missing.
 */
export function mergeNewestPage(loaded, page, getSortValue) {
  if (!loaded?.rows.length || page.nextCursor == null) return page;
  const boundary = getSortValue(page.rows.at(-1));
  if (boundary > getSortValue(loaded.rows[0])) return page;

  const pageIds = new Set(page.rows.map((row) => row.id));
  const olderRows = loaded.rows.filter(
    (row) => !pageIds.has(row.id) && getSortValue(row) <= boundary,
  );
  if (olderRows.length === 0) return page;
  return { rows: [...page.rows, ...olderRows], nextCursor: loaded.nextCursor };
}

export function appendOlderPage(loaded, page) {
  const loadedIds = new Set(loaded.rows.map((row) => row.id));
  const olderRows = page.rows.filter((row) => !loadedIds.has(row.id));
  return { rows: [...loaded.rows, ...olderRows], nextCursor: page.nextCursor };
}
