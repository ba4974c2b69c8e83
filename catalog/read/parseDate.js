import { foldText } from '../../src/domain/text.js';

/** The two orders in which a numeric date such as 05/09/2025 can be read. */
export const DATE_ORDERS = ['dayFirst', 'monthFirst'];

const MONTH_NAMES = [
  ['enero', 'january'],
  ['febrero', 'february'],
  ['marzo', 'march'],
  ['abril', 'april'],
  ['mayo'],
  ['junio', 'june'],
  ['julio', 'july'],
  ['agosto', 'august'],
  ['septiembre', 'setiembre', 'september'],
  ['octubre', 'october'],
  ['noviembre', 'november'],
  ['diciembre', 'december'],
];

/** As in POSIX, the two-digit years 69 to 99 are in the 1900s. */
const FIRST_YEAR_OF_LAST_CENTURY = 69;

const TIME_SUFFIX = /[t ]\d{1,2}:\d{2}(:\d{2}(\.\d+)?)?(z| ?[ap]\.? ?m\.?)?$/;
const SPANISH_PREPOSITION = / del? /g;

const UNAMBIGUOUS_PATTERNS = [
  // 2025-09-05, 2025/9/5, 2025-09, 2025
  /^(?<year>\d{4})([-/.](?<month>\d{1,2})([-/.](?<day>\d{1,2}))?)?$/,
  // 09/2025
  /^(?<month>\d{1,2})[-/](?<year>\d{4})$/,
  // 5 septiembre 2025, 05-sep-25, sep-25
  /^((?<day>\d{1,2})[-/ ])?(?<month>[a-z]{3,})\.?,?[-/ ](?<year>\d{2}|\d{4})$/,
  // Sep 5, 2025
  /^(?<month>[a-z]{3,})\.? (?<day>\d{1,2}),? (?<year>\d{4})$/,
];

/** 05/09/2025, 5.9.25 or 05-09-2025, but not 25-09-05, which may start with the year. */
const NUMERIC_PATTERN =
  /^(?<first>\d{1,2})[-/.](?<second>\d{1,2})(?:[/.]|-(?=\d{4}))(?<year>\d{2}|\d{4})$/;

const matchDateParts = (text, order) => {
  const pattern = UNAMBIGUOUS_PATTERNS.find((candidate) => candidate.test(text));
  if (pattern) return text.match(pattern).groups;
  if (!NUMERIC_PATTERN.test(text)) return null;
  const { first, second, year } = text.match(NUMERIC_PATTERN).groups;
  return order === 'dayFirst'
    ? { year, month: second, day: first }
    : { year, month: first, day: second };
};

const toYearNumber = (year) => {
  if (year.length === 4) return Number(year);
  return Number(year) + (Number(year) < FIRST_YEAR_OF_LAST_CENTURY ? 2000 : 1900);
};

/** Returns 0 for an unknown month name. */
const toMonthNumber = (month) =>
  /^\d/.test(month)
    ? Number(month)
    : MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(month))) + 1;

const isCalendarDate = (year, month = 1, day = 1) =>
  year >= 1900 && year < 2100 && new Date(year, month - 1, day).getMonth() === month - 1;

/**
 * Parses a date as people and spreadsheets write it in Spanish or English.
 * @param {string} text
 * @param {'dayFirst'|'monthFirst'} order - How to read a numeric date that ends with the year.
 * @returns {string|null} `YYYY-MM-DD`, `YYYY-MM` or `YYYY`; null when `text` is not a date.
 */
export const parseDate = (text, order) => {
  const dateText = foldText(text).replace(TIME_SUFFIX, '').replace(SPANISH_PREPOSITION, ' ');
  const parts = matchDateParts(dateText, order);
  if (!parts) return null;
  const numbers = [toYearNumber(parts.year)];
  if (parts.month) numbers.push(toMonthNumber(parts.month));
  if (parts.day) numbers.push(Number(parts.day));
  if (!isCalendarDate(...numbers)) return null;
  return numbers.map((number) => String(number).padStart(2, '0')).join('-');
};
