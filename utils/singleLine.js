/** Replaces each run of whitespace and control characters with one space, and trims. */
export function toSingleLine(text) {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}
