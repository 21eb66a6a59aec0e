import { LIMITS } from '../../functions/shared/limits';
import { IMPORT_LIMITS } from '../../functions/shared/schemas/importRequests';
import { cleanLine, createDateParser, parseInteger, parseYear, shortenText } from './cellValues';
import { FORMATS, parseLetterboxdId } from './formats';
import { createRecordReader, hasColumns, readTable } from './readTable';

// Leaves room for the " (12)" of a list that is split.
const LIST_TITLE_LENGTH = LIMITS.listTitle - 5;

/** Collects the rows of one file that are left out or changed, each with its `reason`. */
function createReport(fileName) {
  const skippedRows = [];
  const adjustedRows = [];
  const adjustRow = (title, reason) => adjustedRows.push({ fileName, title, reason });
  return {
    skippedRows,
    adjustedRows,
    adjustRow,
    skipRow: (rowNumber, title, reason) =>
      skippedRows.push({
        fileName,
        rowNumber,
        title: shortenText(title, LIMITS.itemTitle),
        reason,
      }),
    fitText(text, maxLength, reason, title) {
      const fittedText = shortenText(text, maxLength);
      if (fittedText !== text) adjustRow(title ?? fittedText, reason);
      return fittedText;
    },
  };
}

function buildEntry({ yearText, dateText, ...values }, parseDate, report) {
  const title = report.fitText(values.title, LIMITS.itemTitle, 'title-shortened');
  const creatorNames = values.creatorNames.map((name) =>
    report.fitText(name, LIMITS.itemTitle, 'creator-shortened', title),
  );
  const year = parseYear(yearText);
  const addedAt = parseDate(dateText ?? '');
  if (yearText && year === null) report.adjustRow(title, 'invalid-year');
  if (dateText && addedAt === null) report.adjustRow(title, 'invalid-date');
  return { ...values, title, creatorNames, year, addedAt };
}

function getSkipReason({ isShifted }, values, seenIds) {
  if (isShifted) return 'shifted-columns';
  if (values.title === '') return 'missing-title';
  if (values.subtype === 'book' && values.externalId === null) return 'missing-id';
  return seenIds.has(values.externalId) ? 'repeated' : null;
}

/** Returns `{ record, entry }` for each row that can be imported. */
function readRows({ format, rows }, fileName, report) {
  const rowValues = rows.map(({ record }) => format.readRow(record, fileName));
  const parseDate = createDateParser(rowValues.map(({ dateText = '' }) => dateText));
  const seenIds = new Set();
  return rows.flatMap((row, index) => {
    const values = rowValues[index];
    const reason = getSkipReason(row, values, seenIds);
    if (reason) {
      report.skipRow(row.rowNumber, values.title, reason);
      return [];
    }
    if (values.externalId !== null) seenIds.add(values.externalId);
    return { record: row.record, entry: buildEntry(values, parseDate, report) };
  });
}

function readListDetails(preamble, fileName, report) {
  const headerIndex = preamble.findIndex((cells) => hasColumns(cells, ['name']));
  const {
    name,
    url,
    description = '',
  } = headerIndex < 0
    ? {}
    : createRecordReader(preamble[headerIndex])(preamble[headerIndex + 1] ?? []);
  const baseName = fileName.replace(/^.*\/|\.csv$/gi, '');
  const fullTitle = cleanLine(name) || cleanLine(baseName) || 'Letterboxd list';
  const title = report.fitText(fullTitle, LIST_TITLE_LENGTH, 'title-shortened');
  return {
    externalId: parseLetterboxdId(url) ?? shortenText(fullTitle, IMPORT_LIMITS.externalId),
    title,
    description: report.fitText(
      description.normalize('NFC'),
      LIMITS.listDescription,
      'description-shortened',
      title,
    ),
  };
}

function buildListEntries(rows, report) {
  const getPosition = ({ record }) => parseInteger(record.position) ?? Number.MAX_SAFE_INTEGER;
  return [...rows]
    .sort((first, second) => getPosition(first) - getPosition(second))
    .map(({ record, entry }) => {
      const note = (record.description ?? '').normalize('NFC');
      const fittedNote = report.fitText(note, LIMITS.listEntryNote, 'note-shortened', entry.title);
      return { ...entry, note: fittedNote || null };
    });
}

/** Parses one CSV file of either service into the result of `parseLibraryExport`. */
export function parseCsvFile(bytes, fileName) {
  const table = readTable(bytes, fileName, FORMATS);
  const report = createReport(fileName);
  const rows = readRows(table, fileName, report);
  const { skippedRows, adjustedRows } = report;
  if (!table.format.isList) {
    return { entries: rows.map(({ entry }) => entry), lists: [], skippedRows, adjustedRows };
  }
  const list = {
    ...readListDetails(table.preamble, fileName, report),
    entries: buildListEntries(rows, report),
  };
  if (rows.length === 0) report.skipRow(null, list.title, 'empty-list');
  return { entries: [], lists: rows.length > 0 ? [list] : [], skippedRows, adjustedRows };
}
