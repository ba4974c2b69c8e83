import groupBy from 'lodash-es/groupBy.js';
import sortBy from 'lodash-es/sortBy.js';
import {
  formatEntityName,
  getLocalizedName,
  sortByLocalizedName,
} from '../../domain/search/entityLabels.js';
import { toSearchKey } from '../../domain/text.js';
import { listProductTypes } from '../search/productTypes.js';
import { searchEntities } from '../search/searchEntities.js';

const MAX_GROUP_EXAMPLES = 3;

const listTypes = async (catalog, translator) => {
  const types = await listProductTypes(catalog);
  const namedTypes = types.map((type) => ({ ...type, name: formatEntityName(translator, type) }));
  return sortByLocalizedName(namedTypes, translator.language);
};

const listFormulations = async (catalog, { language }) => {
  const rows = await catalog.query('SELECT * FROM formulations WHERE productCount > 0 ORDER BY id');
  return rows.map((row) => ({
    id: row.id,
    name: `${row.id} · ${getLocalizedName(row, language)}`,
    productCount: row.productCount,
  }));
};

/** Lists the resistance groups, each described by the ingredients with the most registrations. */
const listResistanceGroups = async (catalog, { language }) => {
  const rows = await catalog.query(
    `SELECT groupId, scheme, groupNumber, name, nameEn
    FROM groupIngredients JOIN ingredients ON id = ingredientId ORDER BY recordCount DESC, ingredientId`,
  );
  const groups = sortBy(Object.values(groupBy(rows, 'groupId')), [
    ([row]) => row.scheme,
    ([row]) => row.groupNumber || Infinity,
    ([row]) => row.groupId,
  ]);
  return groups.map((groupRows) => {
    const ingredientNames = groupRows.map((row) => getLocalizedName(row, language));
    return {
      id: groupRows[0].groupId,
      name: groupRows[0].groupId,
      description: ingredientNames.slice(0, MAX_GROUP_EXAMPLES).join(', '),
      ingredientNames,
    };
  });
};

/** The short lists that have no rows in `searchTerms`. */
const SHORT_LISTS = { type: listTypes, formulation: listFormulations, group: listResistanceGroups };

/**
 * Returns the entries of a Browse segment or a filter picker that match `text`.
 * @param {object} catalog - The catalog database.
 * @param {{kind: string, text?: string, translator: object, page?: object}} options - `kind` is a
 *   key of `FILTER_FIELDS_BY_KIND`. For blank text and the short lists, the first `page` has all.
 */
export const listEntries = async (catalog, { kind, text = '', translator, page }) => {
  const { language } = translator;
  const isSinglePage = kind in SHORT_LISTS || text.trim() === '';
  if (isSinglePage && page?.offset > 0) return [];
  if (!SHORT_LISTS[kind]) return searchEntities(catalog, { kind, text, language, page });
  const queryKey = toSearchKey(text);
  const entries = await SHORT_LISTS[kind](catalog, translator);
  const matches = entries.filter(({ name, ingredientNames = [] }) =>
    [name, ...ingredientNames].some((entryName) => toSearchKey(entryName).includes(queryKey)),
  );
  return sortBy(matches, ({ name }) => !toSearchKey(name).startsWith(queryKey));
};
