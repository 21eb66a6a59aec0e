import { normalizeTitle } from '../functions/shared/search';

const ARTICLES = ['the', 'a', 'an'];
const SUBTITLE = /(?<=\S)\s*[:(：（].*/s;

/** Returns the words of `title` in sorted order, without articles unless it has nothing else. */
function getTitleKey(title) {
  const words = normalizeTitle(title).split(' ');
  const significantWords = words.filter((word) => !ARTICLES.includes(word));
  return (significantWords.length > 0 ? significantWords : words).sort().join(' ');
}

/** Returns the text whose search terms every title similar to `title` has. */
export function getMainTitleKey(title) {
  return getTitleKey(title.replace(SUBTITLE, ''));
}

/** Ignores spelling, word order, articles, and a subtitle that only one of the titles has. */
export function areTitlesSimilar(firstTitle, secondTitle) {
  const [firstKey, secondKey] = [firstTitle, secondTitle].map(getTitleKey);
  return (
    firstKey === secondKey ||
    firstKey === getMainTitleKey(secondTitle) ||
    secondKey === getMainTitleKey(firstTitle)
  );
}
