import { normalizeTitle } from '../../functions/shared/search';
import { cleanLine, parseInteger } from './cellValues';
import { ImportError } from './ImportError';

// A format is recognized by its `columnNames`. `readRow(record, fileName)` returns the row's values,
// with `yearText` and `dateText` still unparsed. No format reads a rating, a review or a private note.

const FINAL_PARENTHESES = /(?<=\S) ?\((?:[^()]|\([^()]*\))*\)$/;
// Bounds the backtracking of that pattern. Real titles are a fifth as long.
const MAX_SERIES_SEARCH_LENGTH = 1000;

/** Removes a suffix such as "(Powder Mage, #0.8)". */
function removeSeries(title) {
  if (title.length > MAX_SERIES_SEARCH_LENGTH) return title;
  return title.replace(FINAL_PARENTHESES, (suffix) => (/#\d/.test(suffix) ? '' : suffix));
}

function isBookRead(record) {
  const shelf = record['exclusive shelf'];
  return shelf ? normalizeTitle(shelf) === 'read' : Boolean(record['date read']);
}

function readBook(record) {
  const bookId = parseInteger(record['book id']);
  return {
    externalId: bookId === null ? null : `goodreads:${bookId}`,
    title: removeSeries(cleanLine(record.title)),
    subtype: 'book',
    yearText: record['original publication year'] || record['year published'],
    // Additional authors are mostly translators and narrators, who differ between editions.
    creatorNames: [cleanLine(record.author)].filter(Boolean),
    saveStatus: isBookRead(record) ? 'done' : 'planned',
    dateText: record['date added'],
  };
}

/** Returns null for a cell that is not a link to Letterboxd. The code of a link is case-sensitive. */
export function parseLetterboxdId(uri = '') {
  const [, path] = /(?:boxd\.it|letterboxd\.com)\/([\w/-]{0,150}\w)/i.exec(uri) ?? [];
  return path ? `letterboxd:${path}` : null;
}

function readFilm(record, uri, saveStatus) {
  return {
    externalId: parseLetterboxdId(uri),
    title: cleanLine(record.name),
    subtype: 'movie',
    yearText: record.year,
    creatorNames: [],
    saveStatus,
    dateText: record.date,
  };
}

/** watched.csv and watchlist.csv have the same header. */
function getStatusFromFileName(fileName) {
  const baseName = fileName.split('/').at(-1);
  if (/watchlist/i.test(baseName)) return 'planned';
  if (/watched|ratings/i.test(baseName)) return 'done';
  const message = `fileName ${fileName} must contain watched or watchlist`;
  throw new ImportError('ambiguous-file-name', message, { fileName });
}

/**
 * The first format whose columns are all present applies. A header that has only `hintColumnNames`
 * is of that format too, but lacks a required column.
 */
export const FORMATS = [
  { columnNames: ['book id', 'title'], hintColumnNames: ['exclusive shelf'], readRow: readBook },
  {
    columnNames: ['position', 'name', 'url'],
    hintColumnNames: ['year', 'url', 'description'],
    isList: true,
    readRow: (record) => readFilm(record, record.url, null),
  },
  {
    // In diary.csv and reviews.csv the URI identifies the viewing, not the film.
    columnNames: ['name', 'letterboxd uri', 'watched date'],
    readRow: (record) => readFilm(record, undefined, 'done'),
  },
  {
    columnNames: ['name', 'letterboxd uri', 'rewatch'],
    readRow: (record) => readFilm(record, undefined, 'done'),
  },
  {
    columnNames: ['name', 'letterboxd uri', 'rating'],
    readRow: (record) => readFilm(record, record['letterboxd uri'], 'done'),
  },
  {
    columnNames: ['name', 'letterboxd uri'],
    hintColumnNames: ['letterboxd uri'],
    readRow: (record, fileName) =>
      readFilm(record, record['letterboxd uri'], getStatusFromFileName(fileName)),
  },
];
