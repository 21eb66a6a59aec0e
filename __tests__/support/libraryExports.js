import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';

export const WATCHED_HEADER = 'Date,Name,Year,Letterboxd URI';

/** Returns the text of a Goodreads export. Each of `books` holds the columns that matter. */
export function buildGoodreadsCsv(books, papaOptions = { newline: '\n' }) {
  const rows = books.map((book, index) => ({
    'Book Id': index + 1,
    Title: `Book ${index + 1}`,
    Author: 'Stanisław Lem',
    ISBN: '="0156027607"',
    'My Rating': 5,
    'Year Published': 2002,
    'Original Publication Year': 1961,
    'Date Added': '2020/12/24',
    'Exclusive Shelf': 'read',
    'My Review': 'A review,\nin two lines',
    'Private Notes': 'A private note',
    ...book,
  }));
  return Papa.unparse(rows, papaOptions);
}

/** Returns the text of a Letterboxd list. Each of `films` holds the columns that matter. */
export function buildLetterboxdListCsv(films, title = 'Slow films') {
  const rows = films.map((film, index) => ({
    Position: index + 1,
    Name: `Film ${index + 1}`,
    Year: 1979,
    URL: `https://boxd.it/f${index + 1}`,
    Description: '',
    ...film,
  }));
  return [
    'Letterboxd list export v7',
    'Date,Name,Tags,URL,Description',
    `2023-04-17,${title},,https://boxd.it/list1,For rainy days`,
    '',
    Papa.unparse(rows, { newline: '\n' }),
  ].join('\n');
}

export function createDefaultRows(rowCount) {
  return Array.from({ length: rowCount }, () => ({}));
}

export function buildArchive(textsByPath) {
  const files = Object.entries(textsByPath).map(([path, text]) => [path, strToU8(text)]);
  return zipSync(Object.fromEntries(files));
}
