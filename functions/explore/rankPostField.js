/**
 * Returns the distinct values of `fieldName` among `posts`, which are newest first. A value ranks
 * by its distinct authors, so that repeating a post gains nothing, then by thanks, then by recency.
 */
export function rankPostField(posts, fieldName) {
  const scores = new Map();
  for (const { authorId, thankCount = 0, [fieldName]: value } of posts) {
    if (value === null) continue;
    const score = scores.get(value) ?? { value, authorIds: new Set(), thankCount: 0 };
    score.authorIds.add(authorId);
    score.thankCount += thankCount;
    scores.set(value, score);
  }
  return [...scores.values()]
    .sort(
      (first, second) =>
        second.authorIds.size - first.authorIds.size || second.thankCount - first.thankCount,
    )
    .map(({ value }) => value);
}
