import { shiftLocalDate } from '../dates.js';
import {
  FIELDS_AFTER_REENTRY,
  INTERVAL_FIELDS,
  isNumericInterval,
  listPermanentFields,
  listUnknownFields,
} from './intervals.js';

/** An interval can start at the end of its day, and daylight saving can move its end by an hour. */
const MARGIN_DAYS = 2;

/** Returns the key under which client names are unique: case and spacing are ignored, accents not. */
export const toClientNameKey = (name) =>
  name.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();

const getRestrictedUntil = (entry) => {
  const dayCounts = INTERVAL_FIELDS.filter((field) => isNumericInterval(entry[field])).map(
    (field) => Math.ceil(field === 'reentryHours' ? entry[field] / 24 : entry[field]),
  );
  if (dayCounts.length === 0) return null;
  return shiftLocalDate(entry.date, Math.max(...dayCounts) + MARGIN_DAYS);
};

/**
 * Computes the indexed columns that status queries filter on. Every write of an entry must set them.
 * Neither depends on the time zone.
 * @returns {{restrictedUntil: ?string, undatedIntervals: ?string}} A day by which every numeric
 *   interval has ended, and a grouping key of the unknown and permanent intervals.
 */
export const deriveEntryColumns = (entry) => {
  const unknownFields = listUnknownFields(entry);
  const dependentFields = unknownFields.includes('reentryHours')
    ? FIELDS_AFTER_REENTRY.filter((field) => entry[field])
    : [];
  const undatedKeys = [
    ...unknownFields,
    ...listPermanentFields(entry).map((field) => `${field}:never`),
    ...dependentFields.map((field) => `${field}:afterReentry`),
  ];
  return {
    restrictedUntil: getRestrictedUntil(entry),
    undatedIntervals: undatedKeys.join() || null,
  };
};
