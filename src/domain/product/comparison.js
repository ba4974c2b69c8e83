import isEqual from 'lodash-es/isEqual.js';
import keyBy from 'lodash-es/keyBy.js';
import mapValues from 'lodash-es/mapValues.js';
import sortBy from 'lodash-es/sortBy.js';
import uniq from 'lodash-es/uniq.js';
import uniqBy from 'lodash-es/uniqBy.js';
import { formatGroup } from '../resistance.js';
import { toSortKey } from '../text.js';
import { groupByCrop, matchesPest, toDirectionsKey } from './uses.js';

/**
 * @typedef {object} AlignedCrop
 * @property {string} id
 * @property {string} name
 * @property {object[][]} sides - The crop's rows in each of the two products.
 * @property {boolean} isDifferent
 */

const toSortedSet = (values) => uniq(values).sort();

const toIngredientKey = ({ id, name, concentration, concentrationUnit }) =>
  [id ?? name, concentration, concentrationUnit].join('|');

const toUseKey = (use) => [use.pestId, toDirectionsKey(use)].join('|');

const toLimitKey = ({ ingredientId, authority, commodity, mgPerKg }) =>
  [ingredientId, authority, commodity, mgPerKg].join('|');

/** The comparable value of each attribute. The order of a list does not count. */
const ATTRIBUTE_SELECTORS = {
  type: ({ types }) => toSortedSet(types),
  company: ({ companyId }) => companyId,
  toxicity: ({ toxCategory, toxPublished }) => [toxCategory, toxPublished],
  ingredients: ({ ingredients }) => toSortedSet(ingredients.map(toIngredientKey)),
  formulation: ({ formulationId }) => formulationId,
  groups: ({ groups }) => toSortedSet(groups.map(formatGroup)),
};

const differsBy = ([first, second], selectValue) =>
  !isEqual(selectValue(first), selectValue(second));

const hasBothSides = ({ sides }) => sides.every((rows) => rows.length > 0);

const alignByCrop = (rowLists) => {
  const cropLists = rowLists.map(groupByCrop);
  const cropIndexes = cropLists.map((crops) => keyBy(crops, 'id'));
  return sortBy(uniqBy(cropLists.flat(), 'id'), ({ name }) => toSortKey(name)).map(
    ({ id, name }) => ({ id, name, sides: cropIndexes.map((index) => index[id]?.rows ?? []) }),
  );
};

const markDifference = (crop, toRowKey) => ({
  ...crop,
  isDifferent: differsBy(crop.sides, (rows) => toSortedSet(rows.map(toRowKey))),
});

/** Returns, for each attribute of two products, whether it differs. */
export const findDifferences = (products) =>
  mapValues(ATTRIBUTE_SELECTORS, (selectValue) => differsBy(products, selectValue));

/**
 * Aligns the uses of the crops that two products have in common, `cropId` first.
 * @returns {AlignedCrop[]}
 */
export const alignCommonCrops = (products, cropId) =>
  sortBy(
    alignByCrop(products.map(({ uses }) => uses)).filter(hasBothSides),
    ({ id }) => id !== cropId,
  ).map((crop) => markDifference(crop, toUseKey));

/**
 * Narrows `commonCrops` to one crop and pest, or returns null unless both products have that use.
 * @returns {?AlignedCrop}
 */
export const findCommonUse = (commonCrops, { cropId, pestId }) => {
  const crop = commonCrops.find(({ id }) => id === cropId);
  if (!crop) return null;
  const sides = crop.sides.map((uses) => uses.filter((use) => matchesPest(use, pestId)));
  return hasBothSides({ sides }) ? markDifference({ ...crop, sides }, toUseKey) : null;
};

/**
 * Aligns two products' lists of residue limits by crop: `cropId`, then the crops with a limit on
 * both sides, then the others.
 * @returns {AlignedCrop[]}
 */
export const alignResidueLimits = (limitLists, cropId) =>
  sortBy(alignByCrop(limitLists), [({ id }) => id !== cropId, (crop) => !hasBothSides(crop)]).map(
    (crop) => markDifference(crop, toLimitKey),
  );
