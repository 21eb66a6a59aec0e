import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

// Each parser returns null for blank input and NaN for unreadable input, which the schema refuses.

const YEAR = /^(?:(-?\d+)|(\d+) ?bce?|(?:ad ?)?(\d+) ?(?:ad|ce)?)$/;
const COORDINATE = /^([+-]?(?:\d+[.,]?\d*|[.,]\d+)) ?°? ?([nsew])?$/;
// A host followed by a port has a dot before its colon.
const URL_SCHEME = /^[a-z][a-z\d+-]*:/i;
const ARABIC_INDIC_DIGITS = /[٠-٩۰-۹]/g;

function normalizeNumberText(text) {
  return text
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .replace(ARABIC_INDIC_DIGITS, (digit) => digit.charCodeAt(0) % 16)
    .replace('٫', '.')
    .replace(/^[−–—]/, '-');
}

/** Accepts "1955", "-441", "441 BCE" and "AD 8". */
export function parseYear(text) {
  const yearText = normalizeNumberText(text).replace(/(?<=[a-z])\./g, '');
  if (yearText === '') return null;
  const [, signedYear, bceYear, commonYear] = YEAR.exec(yearText) ?? [];
  return bceYear ? -Number(bceYear) : Number(signedYear ?? commonYear);
}

/** Accepts "38.7223", "38,7223" and "9.14° W". `hemispheres` is `ns` or `ew`. */
export function parseCoordinate(text, hemispheres) {
  const coordinateText = normalizeNumberText(text);
  if (coordinateText === '') return null;
  const [, degreesText, hemisphere] = COORDINATE.exec(coordinateText) ?? [];
  const degrees = Number(degreesText?.replace(',', '.'));
  if (!hemisphere) return degrees;
  if (!hemispheres.includes(hemisphere) || degrees < 0) return NaN;
  return hemisphere === hemispheres[0] ? degrees : -degrees;
}

/** Adds https:// to a link without a scheme. */
export function parseLink(text) {
  const link = text.trim();
  if (link === '') return null;
  return URL_SCHEME.test(link) ? link : `https://${link.replace(/^\/\//, '')}`;
}

/** Returns the instant at which the clock in `timeZone` shows `date` (yyyy-MM-dd) and `time` (HH:mm). */
export function parseVenueTime({ date, time }, timeZone) {
  if (date === null && time === null) return null;
  if (date === null || time === null) return NaN;
  return fromZonedTime(`${date}T${time}`, timeZone).getTime();
}
