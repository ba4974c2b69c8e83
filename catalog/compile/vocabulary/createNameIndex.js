import { closest } from 'fastest-levenshtein';
import memoize from 'lodash-es/memoize.js';
import { toSearchKey } from '../../../src/domain/text.js';
import { createCellError } from '../sourceCells.js';

/**
 * Creates a lookup from any spelling of a name to its vocabulary entry.
 * @param {(name: string) => string} [toKey] - Spellings with equal keys are the same name.
 */
export const createNameIndex = (toKey = toSearchKey) => {
  const itemsByKey = new Map();
  const getKey = memoize(toKey);
  const find = (name) => itemsByKey.get(getKey(name))?.entry;

  return {
    /** Adds `names` for `entry`, which `row` defines. A name of another entry is an error. */
    add: (entry, names, row, columnName) => {
      for (const name of names) {
        const item = itemsByKey.get(getKey(name)) ?? { entry, name, row };
        if (item.entry !== entry) {
          const reason = `"${name}" is already in row ${item.row.rowNumber}; keep it in one row`;
          throw createCellError(row, columnName, reason);
        }
        itemsByKey.set(getKey(name), item);
      }
    },
    /** Returns the entry of `name`, or undefined. */
    find,
    /** Tells whether a name of another entry starts with `name`. */
    isPrefixOfOtherName: (name) =>
      [...itemsByKey].some(
        ([key, { entry }]) => key.startsWith(getKey(name)) && entry !== find(name),
      ),
    /** Returns the known name with the smallest edit distance to `name`. */
    findClosestName: (name) => itemsByKey.get(closest(getKey(name), [...itemsByKey.keys()]))?.name,
  };
};
