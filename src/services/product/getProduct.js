import mapValues from 'lodash-es/mapValues.js';
import pick from 'lodash-es/pick.js';
import pickBy from 'lodash-es/pickBy.js';
import uniqBy from 'lodash-es/uniqBy.js';
import { CATALOG_TABLES } from '../../domain/catalog/tables.js';
import { formatGroup } from '../../domain/resistance.js';
import { queryTextRows } from '../database/queryTextRows.js';

/**
 * @typedef {object} Ingredient
 * @property {?string} id - Null when the source's spelling is unidentified.
 * @property {string} name - The catalog's name, or the source's spelling when unidentified.
 * @property {?string} nameEn
 * @property {?string} printedName
 * @property {?string} casNo
 * @property {?string} prohibitedSince
 * @property {?string} concentration
 * @property {?string} concentrationUnit
 * @property {?('sheet'|'registrationNo')} concentrationOrigin
 * @property {import('../../domain/resistance.js').ResistanceGroup[]} groups
 */

/**
 * The text columns of a `uses` row, with names. `pestName` is the label's, or else the catalog's.
 * A crop that comes from the regulator's record has neither a pest nor a `doseText`.
 * @typedef {object} Use
 * @property {string} cropName
 * @property {?string} cropNameEn
 * @property {'plant'|'animal'|'site'} cropKind
 * @property {?string} pestScientificName
 */

/**
 * A trade name with every column of its `records` row, flags as booleans.
 * @typedef {object} Product
 * @property {string} id
 * @property {string} tradeName
 * @property {number} recordId - Valid only within one catalog version.
 * @property {string} companyName
 * @property {?string} holderName
 * @property {?string} formulationName
 * @property {?string} formulationNameEn
 * @property {string[]} types
 * @property {string[]} scopes
 * @property {Ingredient[]} ingredients
 * @property {import('../../domain/resistance.js').ResistanceGroup[]} groups - Without repeats.
 * @property {Use[]} uses - By crop name, then in the label's order.
 */

const FLAG_COLUMNS = [
  'isOldScale',
  'isUnlisted',
  'hasPartialComposition',
  'hasAllGroups',
  'hasUseTable',
];

const RECORD_SQL = `SELECT records.*, products.tradeName, products.recordId,
    companies.name AS companyName, holders.name AS holderName,
    formulations.name AS formulationName, formulations.nameEn AS formulationNameEn
  FROM products
  JOIN records ON records.id = products.recordId
  JOIN companies ON companies.id = records.companyId
  LEFT JOIN companies AS holders ON holders.id = records.holderId
  LEFT JOIN formulations ON formulations.id = records.formulationId
  WHERE products.id = ?`;

const TYPES_SQL = 'SELECT type FROM recordTypes WHERE recordId = ?';

const SCOPES_SQL = 'SELECT scope FROM recordScopes WHERE recordId = ?';

const INGREDIENTS_SQL = `SELECT ingredientId AS id, coalesce(name, printedName) AS name, nameEn,
    printedName, casNo, prohibitedSince, concentration, concentrationUnit, concentrationOrigin
  FROM recordIngredients
  LEFT JOIN ingredients ON ingredients.id = ingredientId
  WHERE recordId = ?
  ORDER BY position`;

const GROUPS_SQL =
  'SELECT ingredientId, scheme, code, rotationKey FROM recordGroups WHERE recordId = ?';

const USE_TEXT_COLUMNS = pickBy(CATALOG_TABLES.uses.columns, { type: 'text' });

const USE_COLUMNS = {
  ...mapValues(USE_TEXT_COLUMNS, (_column, columnName) => `uses.${columnName}`),
  cropName: 'crops.name',
  cropNameEn: 'crops.nameEn',
  cropKind: 'crops.kind',
  pestName: 'coalesce(uses.pestName, pests.name)',
  pestScientificName: 'pests.scientificName',
};

const USE_CLAUSES_SQL = `FROM uses
  JOIN crops ON crops.id = uses.cropId
  LEFT JOIN pests ON pests.id = uses.pestId
  WHERE uses.recordId = ?
  ORDER BY crops.sortKey, uses.position`;

const attachGroups = (ingredient, groupRows) => ({
  ...ingredient,
  groups: groupRows
    .filter(({ ingredientId }) => ingredientId === ingredient.id)
    .map(({ ingredientId, ...group }) => group),
});

/**
 * Loads a product, or null when `productId` is not in the catalog. It runs several statements, so
 * call it inside `context.catalog.read`, which keeps them on one catalog version.
 * @returns {Promise<?Product>}
 */
export const getProduct = async (catalog, productId) => {
  const record = await catalog.queryOne(RECORD_SQL, [productId]);
  if (!record) return null;

  const params = [record.recordId];
  const [typeRows, scopeRows, ingredientRows, groupRows, uses] = await Promise.all([
    catalog.query(TYPES_SQL, params),
    catalog.query(SCOPES_SQL, params),
    catalog.query(INGREDIENTS_SQL, params),
    catalog.query(GROUPS_SQL, params),
    queryTextRows(catalog, USE_COLUMNS, USE_CLAUSES_SQL, params),
  ]);
  const ingredients = ingredientRows.map((ingredient) => attachGroups(ingredient, groupRows));

  return {
    ...record,
    ...mapValues(pick(record, FLAG_COLUMNS), Boolean),
    id: productId,
    types: typeRows.map(({ type }) => type),
    scopes: scopeRows.map(({ scope }) => scope),
    ingredients,
    groups: uniqBy(
      ingredients.flatMap(({ groups }) => groups),
      formatGroup,
    ),
    uses,
  };
};
