import Papa from 'papaparse';

import { IMPORT_LIMITS } from '../../functions/shared/schemas/importRequests';
import { toSingleLine } from '../singleLine';
import { assertRowCount, ImportError } from './ImportError';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_PREAMBLE_ROW_COUNT = 30;

const toColumnName = (cell) => toSingleLine(cell.replace(/_/g, ' ')).toLowerCase();
const isBlank = (cell) => cell.trim() === '';

/** Tells whether `cells` is a header with each of `columnNames`, which are in lower case. */
export function hasColumns(cells, columnNames) {
  const names = cells.map(toColumnName);
  return columnNames.every((name) => names.includes(name));
}

/** Returns a function from a row's cells to an object keyed by lower-case column name. */
export function createRecordReader(header) {
  const names = header.map(toColumnName);
  return (cells) =>
    Object.fromEntries(
      cells.slice(0, names.length).map((cell, index) => [names[index], cell.trim()]),
    );
}

function decodeText(bytes, fileName) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes).replace(/\r\n?/g, '\n');
  } catch {
    throw new ImportError('not-text', `fileName ${fileName} is not UTF-8 text`, { fileName });
  }
}

/** A preamble defeats the library's own guess, so the delimiter is the one that reveals a header. */
function findHeader(text, formats, getColumnNames) {
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse(text, { delimiter, preview: MAX_PREAMBLE_ROW_COUNT });
    for (const [headerIndex, cells] of data.entries()) {
      const format = formats.find((candidate) => hasColumns(cells, getColumnNames(candidate)));
      if (format) return { format, delimiter, headerIndex, cells };
    }
  }
  return null;
}

function createHeaderError(text, fileName, formats) {
  const hintedFormats = formats.filter((format) => format.hintColumnNames);
  const match = findHeader(text, hintedFormats, (format) => format.hintColumnNames);
  if (!match) return new ImportError('unknown-format', `fileName ${fileName} has no known header`);
  const columnName = match.format.columnNames.find((name) => !hasColumns(match.cells, [name]));
  const message = `fileName ${fileName} has no column ${columnName}`;
  return new ImportError('missing-column', message, { fileName, columnName });
}

/** Returns the rows that are not blank, and stops reading once they pass the limit. */
function parseRows(text, delimiter, fileName) {
  const rows = [];
  let rowNumber = 0;
  function addRow({ data: cells, errors }, parser) {
    rowNumber += 1;
    if (errors.length > 0) {
      const message = `fileName ${fileName}, rowNumber ${rowNumber}: ${errors[0].message}`;
      throw new ImportError('broken-quotes', message, { fileName, rowNumber });
    }
    if (!cells.every(isBlank)) rows.push({ rowNumber, cells });
    if (rows.length > IMPORT_LIMITS.rows + MAX_PREAMBLE_ROW_COUNT) parser.abort();
  }
  Papa.parse(text, { delimiter, newline: '\n', step: addRow });
  return rows;
}

/**
 * Reads a CSV file whose header has the `columnNames` of one of `formats`. Returns that `format`,
 * the `preamble` above the header as arrays of cells, and `rows` of `{ rowNumber, record, isShifted }`.
 * `isShifted` marks a row with more cells than the header, whose values may be in the wrong columns.
 */
export function readTable(bytes, fileName, formats) {
  const text = decodeText(bytes, fileName);
  const match = findHeader(text, formats, (format) => format.columnNames);
  if (!match) throw createHeaderError(text, fileName, formats);
  const allRows = parseRows(text, match.delimiter, fileName);
  const preamble = allRows.filter(({ rowNumber }) => rowNumber <= match.headerIndex);
  const [{ cells: header }, ...rowsBelow] = allRows.slice(preamble.length);
  const dataRows = rowsBelow.filter(
    ({ cells }) => !cells.every((cell, index) => cell === header[index]),
  );
  assertRowCount(dataRows.length);
  const readRecord = createRecordReader(header);
  return {
    format: match.format,
    preamble: preamble.map(({ cells }) => cells),
    rows: dataRows.map(({ rowNumber, cells }) => ({
      rowNumber,
      record: readRecord(cells),
      isShifted: !cells.slice(header.length).every(isBlank),
    })),
  };
}
