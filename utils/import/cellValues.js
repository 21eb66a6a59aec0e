import { LIMITS } from '../../functions/shared/limits';
import { toSingleLine } from '../singleLine';

const YEAR_FIRST_DATE = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})(?!\d)/;
const YEAR_LAST_DATE = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4}|\d{2})(?!\d)/;
const NAMED_MONTH_DATE = /^(?:(\d{1,2})\W+([a-z]{3,9})|([a-z]{3,9})\W+(\d{1,2}))\W+(\d{4}|\d{2})$/i;
const SERIAL_DATE = /^\d{5}$/;
const SERIAL_NUMBER_OF_1970 = 25_569;
const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTHS_PER_YEAR = MONTH_PREFIXES.length;

export function cleanLine(text = '') {
  return toSingleLine(text).normalize('NFC');
}

/** Returns `text` within `maxLength` code points, with an ellipsis when it was longer. */
export function shortenText(text, maxLength) {
  const characters = Array.from(text);
  if (characters.length <= maxLength) return text;
  return `${characters
    .slice(0, maxLength - 1)
    .join('')
    .trimEnd()}…`;
}

/** Accepts a spreadsheet's grouping and zero decimals. Returns null for any other text. */
export function parseInteger(text = '') {
  const digits = text
    .replace(/[.,]0{1,2}$/, '')
    .replace(/[\s,.'](?=\d{3}(\D|$))/g, '')
    .replace('−', '-');
  return /^[-+]?\d{1,15}$/.test(digits) ? Number(digits) : null;
}

export function parseYear(text) {
  const year = parseInteger(text);
  return year !== null && year >= LIMITS.yearMin && year <= LIMITS.yearMax ? year : null;
}

function toTime(writtenYear, month, day) {
  const year = writtenYear < 100 ? 2000 + writtenYear : writtenYear;
  const date = new Date(Date.UTC(year, month - 1, day, 12));
  const isValid = year >= 1970 && date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return isValid ? date.getTime() : null;
}

/** Parses the forms that have one reading: year first, a named month, or a serial number. */
function parseUnambiguousDate(text) {
  if (SERIAL_DATE.test(text)) {
    const time = Date.UTC(1970, 0, 1 + Number(text) - SERIAL_NUMBER_OF_1970, 12);
    return time > 0 ? time : null;
  }
  const yearFirstDate = YEAR_FIRST_DATE.exec(text);
  if (yearFirstDate) return toTime(...yearFirstDate.slice(1).map(Number));
  const namedMonthDate = NAMED_MONTH_DATE.exec(text);
  if (!namedMonthDate) return null;
  const [, leadingDay, trailingName, leadingName, trailingDay, year] = namedMonthDate;
  const month = MONTH_PREFIXES.indexOf((leadingName ?? trailingName).slice(0, 3).toLowerCase()) + 1;
  return toTime(Number(year), month, Number(leadingDay ?? trailingDay));
}

/**
 * Returns a function from a cell of the column `texts` to noon UTC of its date, or null. Both
 * services write the year first. A spreadsheet may put it last; the order of day and month then
 * comes from the column's values over 12, and without any, only a date such as 5/5 is read.
 */
export function createDateParser(texts) {
  const yearLastDates = texts.map((text) => YEAR_LAST_DATE.exec(text)).filter(Boolean);
  const isDayFirst = yearLastDates.some(([, first]) => first > MONTHS_PER_YEAR);
  const isMonthFirst = yearLastDates.some(([, , second]) => second > MONTHS_PER_YEAR);

  return function parseDate(text) {
    const [first, second, year] = YEAR_LAST_DATE.exec(text)?.slice(1).map(Number) ?? [];
    if (year === undefined) return parseUnambiguousDate(text);
    if (isDayFirst === isMonthFirst && first !== second) return null;
    return isDayFirst ? toTime(year, second, first) : toTime(year, first, second);
  };
}
