import uniqBy from 'lodash-es/uniqBy.js';
import { toSearchKey, toSearchWords } from '../../../src/domain/text.js';

/** Builds the `searchTerms` rows of an entity from its names, CAS number and synonyms. */
export const buildSearchTerms = (
  kind,
  { id, name, nameEn, scientificName, casNo, synonyms = [] },
) => {
  const terms = [name, nameEn, scientificName, casNo, ...synonyms].filter(Boolean);
  const rows = terms.map((term) => ({
    kind,
    searchKey: toSearchKey(term),
    entityId: id,
    searchWords: toSearchWords(term),
    term,
  }));
  return uniqBy(rows, 'searchKey').filter(({ searchKey }) => searchKey);
};
