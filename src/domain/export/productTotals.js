import groupBy from 'lodash-es/groupBy.js';
import { getBaseUnit, normalizeAmount, toBaseValue } from '../dose/amounts.js';
import { sortByName } from '../logbook/sortByName.js';

/** Trade names recur under other registrations, so only a typed product is identified by name. */
const getTotalKey = ({ productId, tradeName, totalUnit }) =>
  [getBaseUnit(totalUnit), productId ?? `typed:${tradeName.toLowerCase()}`].join();

const sumEntries = (entries) => {
  const { tradeName, registrationNo, ingredients, totalUnit } = entries[0];
  const value = entries
    .map((entry) => toBaseValue({ value: entry.totalProduct, unit: entry.totalUnit }))
    .reduce((sum, baseValue) => sum.plus(baseValue));
  return {
    name: tradeName,
    registrationNo,
    ingredients,
    entryCount: entries.length,
    total: normalizeAmount({ value, unit: getBaseUnit(totalUnit) }),
  };
};

/**
 * Sums the product of `entries` exactly: `{name, registrationNo, ingredients, entryCount, total}`.
 * A product that was logged both by volume and by mass has one total for each.
 */
export const calculateProductTotals = (entries) =>
  sortByName(Object.values(groupBy(entries, getTotalKey)).map(sumEntries));
