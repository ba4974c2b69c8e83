import sortBy from 'lodash-es/sortBy.js';
import { toSortKey } from '../text.js';

const NUMBER_WIDTH = 8;

/** Sorts clients or sites in Spanish alphabetical order, with `Lote 2` before `Lote 10`. */
export const sortByName = (rows) =>
  sortBy(rows, ({ name }) =>
    toSortKey(name ?? '').replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0')),
  );
