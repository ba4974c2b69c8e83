import { INTERVAL_NEVER } from '../catalog/constants.js';
import { addCalendarDays, addElapsedHours, getEndInstant } from '../dates.js';

/** The entry columns that hold an interval, in display order. */
export const INTERVAL_FIELDS = [
  'reentryHours',
  'preHarvestDays',
  'grazingDays',
  'meatWithdrawalDays',
  'milkWithdrawalDays',
];

/** The entry columns that hold the label's own wording of its intervals. */
export const LABEL_TEXT_FIELDS = ['preHarvestText', 'withdrawalText'];

const REQUIRED_FIELDS = {
  crop: ['reentryHours', 'preHarvestDays'],
  pasture: ['reentryHours', 'grazingDays'],
  animals: ['meatWithdrawalDays', 'milkWithdrawalDays'],
  premises: ['reentryHours'],
};

/** Harvest and grazing need access to the site, so neither can start before re-entry. */
export const FIELDS_AFTER_REENTRY = ['preHarvestDays', 'grazingDays'];

/** Catalog animals that are never milked. Any other animal, or a typed one, may be. */
const NON_DAIRY_CROP_IDS = ['porcinos-en-engorda'];

const listRequiredFields = ({ treatmentKind, cropId }) =>
  treatmentKind === 'animals' && NON_DAIRY_CROP_IDS.includes(cropId)
    ? ['meatWithdrawalDays']
    : REQUIRED_FIELDS[treatmentKind];

/** Returns the unit of an interval field: `hours` or `days`. */
export const getIntervalUnit = (field) => (field === 'reentryHours' ? 'hours' : 'days');

/** Tells whether an interval value is a number, as opposed to a keyword or unknown. */
export const isNumericInterval = (value) => Boolean(value) && !Number.isNaN(Number(value));

/** Tells whether an interval applies to `entry`: it has a value, or the treatment kind requires it. */
export const hasIntervalField = (entry, field) =>
  Boolean(entry[field]) || listRequiredFields(entry).includes(field);

/** Lists the interval fields that apply to `entry`. A listed field without a value is unknown. */
export const listIntervalFields = (entry) =>
  INTERVAL_FIELDS.filter((field) => hasIntervalField(entry, field));

/** Lists the interval fields that apply to `entry` and have no value. */
export const listUnknownFields = (entry) =>
  listRequiredFields(entry).filter((field) => !entry[field]);

/** Lists the interval fields of `entry` that never end. */
export const listPermanentFields = (entry) =>
  INTERVAL_FIELDS.filter((field) => entry[field] === INTERVAL_NEVER);

/**
 * Returns the instant at which the numeric interval `entry[field]` ends, counted from `endTime` or
 * else from the end of `date`.
 */
export const getIntervalEnd = (entry, field) => {
  const start = getEndInstant(entry.date, entry.endTime);
  const length = Number(entry[field]);
  return getIntervalUnit(field) === 'hours'
    ? addElapsedHours(start, length)
    : addCalendarDays(start, Math.ceil(length));
};
