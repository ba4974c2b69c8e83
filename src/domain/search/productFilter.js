import xor from 'lodash-es/xor.js';
import { formatEntityName } from './entityLabels.js';

/**
 * A product filter. Fields combine with AND and the values of one field with OR; `cropIds` and
 * `pestIds` must match the same use row.
 * @typedef {object} ProductFilter
 * @property {string[]} [types]
 * @property {string[]} [cropIds]
 * @property {string[]} [pestIds]
 * @property {string[]} [companyIds]
 * @property {string[]} [ingredientIds]
 * @property {string[]} [toxCategories]
 * @property {string[]} [formulationIds]
 * @property {string[]} [scopes]
 * @property {string[]} [groups] - Rotation groups such as `IRAC 1`, or codes such as `FRAC M 03`.
 */

/** Keeps the statement of a filter with every field at its limit under SQLite's 999 variables. */
export const MAX_VALUES_PER_FIELD = 50;

/** The filter field that holds the ids of each kind of catalog entry. */
export const FILTER_FIELDS_BY_KIND = {
  crop: 'cropIds',
  pest: 'pestIds',
  ingredient: 'ingredientIds',
  company: 'companyIds',
  type: 'types',
  formulation: 'formulationIds',
  group: 'groups',
};

/** Returns the filter that selects the products of one crop, pest, ingredient, company or type. */
export const createEntityFilter = ({ kind, id }) => ({ [FILTER_FIELDS_BY_KIND[kind]]: [id] });

/** Returns `filter` with `value` added to `field`, or removed if it is already there. */
export const toggleFilterValue = (filter, field, value) => ({
  ...filter,
  [field]: xor(filter[field], [value]),
});

const VALUE_LABELS = {
  types: (t, type) => t(`type_${type}`),
  toxCategories: (t, toxCategory) => t(`filter_tox_${toxCategory}`),
  scopes: (t, scope) => t(`scope_${scope}`),
  formulationIds: (_t, code) => code,
  groups: (_t, code) => code,
};

/**
 * Returns the label of one value of a filter's `field`. A crop, pest, ingredient or company is
 * looked up in `entities`, and has no label when it is not there.
 */
export const formatFilterValue = (translator, field, value, entities = []) => {
  if (VALUE_LABELS[field]) return VALUE_LABELS[field](translator.t, value);
  const entity = entities.find(
    ({ kind, id }) => FILTER_FIELDS_BY_KIND[kind] === field && id === value,
  );
  return entity && formatEntityName(translator, entity);
};

/** Returns `{field, value, label}` for each selected value that has a label. */
export const listFilterSelections = (translator, filter, entities) =>
  Object.entries(filter)
    .flatMap(([field, values = []]) =>
      values.map((value) => ({
        field,
        value,
        label: formatFilterValue(translator, field, value, entities),
      })),
    )
    .filter(({ label }) => label);

/** Tells whether `filter` can match only products that have use rows. */
export const hasUseCondition = ({ cropIds, pestIds }) =>
  Boolean(cropIds?.length || pestIds?.length);
