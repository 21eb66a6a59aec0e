import { format } from 'date-fns/format';

import { LIMITS } from '../../functions/shared/limits';
import { IMPORT_LIMITS } from '../../functions/shared/schemas/importRequests';
import { describeError } from '../errors';
import { formatQuantity } from '../text';

const ROW_LIMIT = formatQuantity(IMPORT_LIMITS.rows, 'row');
const ACCEPTED_FILES = 'Choose the CSV file from Goodreads, or the ZIP from Letterboxd.';

const ERROR_MESSAGES = {
  'unknown-format': `This isn’t a Goodreads or Letterboxd export. ${ACCEPTED_FILES}`,
  'not-text': `This isn’t a Goodreads or Letterboxd export as they save it. ${ACCEPTED_FILES} If you edited it in a spreadsheet, save it as “CSV UTF-8”.`,
  'missing-column': ({ columnName }) =>
    `This file has no “${columnName}” column, which Foyer needs. Download the export again.`,
  'broken-quotes': ({ rowNumber }) =>
    `Row ${rowNumber} has a quotation mark out of place, so the rows after it can’t be read. Download the export again.`,
  'broken-archive': 'This ZIP file is damaged or incomplete. Download the export again.',
  'ambiguous-file-name':
    'Foyer can’t tell whether you have seen these films. Name the file watched.csv or watchlist.csv, or choose the whole ZIP.',
  'too-large': `This export is larger than ${IMPORT_LIMITS.megabytes} MB, the most that Foyer can import at once.`,
  'too-many-rows': `This export has more than ${ROW_LIMIT}, the most that Foyer can import at once. Choose its files one at a time, or split it.`,
  'no-rows': 'This export has no books or films in it.',
  'import-rate': ({ retryAt }) =>
    `You can import ${ROW_LIMIT} a day. Import this file again after ${format(retryAt, 'EEEE HH:mm')} to add the rest.`,
};

const ROW_REASONS = {
  'missing-title': 'Skipped: it has no title.',
  'missing-id': 'Skipped: it has no Book Id.',
  'shifted-columns': 'Skipped: it has more values than the file has columns.',
  repeated: 'Skipped: it repeats an earlier row.',
  'empty-list': 'Skipped: this list has no films.',
  'unreadable-file': 'Skipped: this file can’t be read.',
  'list-full': `Skipped: the list already has ${LIMITS.listEntries} items.`,
  'title-shortened': 'The title was too long, so it was shortened.',
  'creator-shortened': 'The author’s name was too long, so it was shortened.',
  'note-shortened': `The note was shortened to ${LIMITS.listEntryNote} characters.`,
  'description-shortened': `The description was shortened to ${LIMITS.listDescription} characters.`,
  'invalid-year': 'The year can’t be read, so it was left out.',
  'invalid-date': 'The date added isn’t written like 2024-01-31, so today’s date is used.',
};

export function describeImportError(error) {
  return describeError(error, ERROR_MESSAGES);
}

/** Returns the three lines shown for a skipped or adjusted row. */
export function describeRowIssue({ fileName, rowNumber, title, reason }) {
  return {
    title: title || (rowNumber ? 'Untitled row' : fileName),
    reason: ROW_REASONS[reason],
    source: rowNumber ? `${fileName}, row ${rowNumber}` : fileName,
  };
}
