import sortBy from 'lodash-es/sortBy.js';
import { toSearchKey, toSearchWords, toSortKey } from '../../../src/domain/text.js';

/** Builds the `products` table, in Spanish alphabetical order, from `{id, tradeName, recordId}`. */
export const buildProductTable = (products) =>
  sortBy(products, [({ tradeName }) => toSortKey(tradeName), 'id']).map(
    ({ id, tradeName, recordId }, index) => ({
      sortOrder: index + 1,
      id,
      tradeName,
      recordId,
      searchKey: toSearchKey(tradeName),
      searchWords: toSearchWords(tradeName),
    }),
  );
