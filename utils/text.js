/** Keeps right-to-left text from reordering the words and punctuation around it. */
export function isolateText(text) {
  return `\u2068${text}\u2069`;
}

/** Formats a count in at most four characters: 999, 1.2K, 15K, 3.4M. */
export function formatCount(count = 0) {
  // Counter events arrive in any order, so a stored count can be negative for a moment.
  if (count < 1_000) return String(Math.max(0, count));
  const [divisor, suffix] = count < 1_000_000 ? [1_000, 'K'] : [1_000_000, 'M'];
  const tenths = Math.floor((count * 10) / divisor);
  return `${tenths < 100 ? tenths / 10 : Math.floor(tenths / 10)}${suffix}`;
}

/** Formats "1 item" and "2 items". */
export function formatQuantity(count, singular, plural = `${singular}s`) {
  const groupedCount = Math.max(0, count ?? 0).toLocaleString('en');
  return `${groupedCount} ${count === 1 ? singular : plural}`;
}
