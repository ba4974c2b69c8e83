import groupBy from 'lodash-es/groupBy.js';
import sortBy from 'lodash-es/sortBy.js';
import uniqBy from 'lodash-es/uniqBy.js';

/** The columns that must all be equal for two uses to share one dose. */
const DIRECTION_COLUMNS = [
  'doseText',
  'timing',
  'method',
  'preHarvestDays',
  'preHarvestText',
  'grazingDays',
  'meatWithdrawalDays',
  'milkWithdrawalDays',
  'withdrawalText',
];

/** Returns a key that is equal for uses with the same dose, timing, method and intervals. */
export const toDirectionsKey = (use) => JSON.stringify(DIRECTION_COLUMNS.map((name) => use[name]));

/** Tells whether `use` is against `pestId`. Without a `pestId`, no use matches. */
export const matchesPest = (use, pestId) => Boolean(pestId) && use.pestId === pestId;

/**
 * Groups uses or residue limits by crop, in the order of `rows`.
 * @returns {{id: string, name: string, rows: object[]}[]}
 */
export const groupByCrop = (rows) => {
  const rowsByCropId = groupBy(rows, 'cropId');
  return uniqBy(rows, 'cropId').map(({ cropId, cropName }) => ({
    id: cropId,
    name: cropName,
    rows: rowsByCropId[cropId],
  }));
};

/**
 * Returns the crop to display: `cropId`, or without one the first crop that has `pestId`, or the
 * first crop. A `cropId` that the product lacks gives null, never another crop's dose.
 */
export const selectCrop = (crops, { cropId, pestId }) => {
  if (cropId) return crops.find(({ id }) => id === cropId) ?? null;
  return crops.find(({ rows }) => rows.some((use) => matchesPest(use, pestId))) ?? crops[0] ?? null;
};

/**
 * Folds one crop's uses into one array per dose: the pests that share dose, timing, method and
 * intervals. The doses for `pestId` come first, each starting with that pest.
 */
export const groupByDose = (uses, pestId) => {
  const orderedUses = sortBy(uses, (use) => !matchesPest(use, pestId));
  return Object.values(groupBy(orderedUses, toDirectionsKey));
};

/** Tells whether one crop's `uses` give a pest several doses, which depend on timing or method. */
export const hasConditionalDoses = (uses) =>
  Object.values(groupBy(uses, 'pestId')).some(
    (pestUses) => uniqBy(pestUses, 'doseText').length > 1,
  );

/** Returns the label's own wording of a use's intervals, or null when the values say it all. */
export const getIntervalNote = ({ preHarvestText, withdrawalText }) =>
  [preHarvestText, withdrawalText].filter(Boolean).join('. ') || null;
