import { foldText, splitWords } from './searchText.js';

const MAX_PREFIX_LENGTH = 15;
export const MAX_INDEXED_TERM_COUNT = 2000;
export const MAX_QUERY_TERM_COUNT = 10;

// Korean has spaces, but particles attach to words and the spacing of compounds varies.
const UNSPACED_RUN =
  /([\p{Script=Han}\p{Script=Hiragana}\p{Script=Hangul}\p{Script=Thai}\p{Script=Lao}\p{Script=Khmer}\p{Script=Myanmar}\p{Script=Tibetan}ー]+)/u;
const WORD_START = /^[\p{L}\p{N}\p{M}]/u;
const NON_WORD_CHARACTERS = /[^\p{L}\p{N}\p{M}\s]/gu;
const ARABIC_ARTICLE = /(^|\s)ال/g;

/** Returns the form in which two spellings of one title are equal. */
export function normalizeTitle(text) {
  return splitWords(foldText(text)).join(' ');
}

/** Returns the terms under which `texts` are found. Earlier texts have priority at the limit. */
export function buildSearchTerms(texts) {
  const terms = texts.flatMap(getIndexedWords).flatMap(splitRuns).flatMap(getIndexedTerms);
  return [...new Set(terms)].slice(0, MAX_INDEXED_TERM_COUNT);
}

/** Returns `buildSearchTerms(texts)` in its stored form, `{ term: true }`. */
export function buildSearchTermMap(texts) {
  return Object.fromEntries(buildSearchTerms(texts).map((term) => [term, true]));
}

/** Returns the terms that must all match, longest first. Each is a valid field path segment. */
export function parseSearchQuery(text) {
  const terms = splitWords(foldText(text)).flatMap(splitRuns).flatMap(getQueryTerms);
  return [...new Set(terms)]
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_QUERY_TERM_COUNT);
}

function getIndexedWords(text) {
  const foldedText = foldText(text);
  const spellings = [
    foldedText,
    foldedText.replace(/'/g, ' '), // "etranger" finds L'Étranger.
    foldedText.replace(NON_WORD_CHARACTERS, ''), // "rem" finds R.E.M.
    foldedText.replace(ARABIC_ARTICLE, '$1'),
    foldedText.replace(/([가-힣])\s+(?=[가-힣])/g, '$1'),
  ];
  return spellings.flatMap(splitWords);
}

/** Splits a word where it changes between a spaced and an unspaced script. */
function splitRuns(word) {
  return word.split(UNSPACED_RUN).filter(Boolean);
}

function getIndexedTerms(run) {
  if (!WORD_START.test(run)) return [encodeSymbol(run)];
  const characters = Array.from(run);
  if (UNSPACED_RUN.test(run)) return [...characters, ...getBigrams(characters)];
  return characters
    .slice(0, MAX_PREFIX_LENGTH)
    .map((_, index) => characters.slice(0, index + 1).join(''));
}

function getQueryTerms(run) {
  if (!WORD_START.test(run)) return [encodeSymbol(run)];
  const characters = Array.from(run);
  if (UNSPACED_RUN.test(run) && characters.length > 1) return getBigrams(characters);
  return [characters.slice(0, MAX_PREFIX_LENGTH).join('')];
}

function getBigrams(characters) {
  return characters.slice(1).map((character, index) => characters[index] + character);
}

/** A field path cannot hold characters such as `.`, `*` and `/`. No word has an underscore. */
function encodeSymbol(symbol) {
  return `_${symbol.codePointAt(0).toString(16)}`;
}
