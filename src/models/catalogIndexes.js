import { LIST_INDEX_STATEMENTS } from './listIndexes.js';
import { SEARCH_INDEX_STATEMENTS } from './searchIndexes.js';

/**
 * The `user_version` of a catalog database. Increment it on any change to the statements below, so
 * that a catalog stored by an earlier build is indexed again.
 */
export const CATALOG_INDEX_VERSION = 2;

/** The statements that index a catalog database, run after its rows are inserted. */
export const CATALOG_INDEX_STATEMENTS = [
  // These come first, so that the indexes below reuse the pages of the tables that they drop.
  ...SEARCH_INDEX_STATEMENTS,
  'CREATE INDEX productsByRecord ON products (recordId)',
  'CREATE INDEX productsBySearchKey ON products (searchKey, recordId)',
  'CREATE INDEX recordsByRegistration ON records (registrationKey)',
  'CREATE INDEX recordsByComposition ON records (compositionKey)',
  'CREATE INDEX recordsByCompany ON records (companyId)',
  'CREATE INDEX recordsByHolder ON records (holderId)',
  'CREATE INDEX recordIngredientsByIngredient ON recordIngredients (ingredientId)',
  'CREATE INDEX usesByCrop ON uses (cropId, pestId)',
  'CREATE INDEX usesByPest ON uses (pestId)',
  ...LIST_INDEX_STATEMENTS,
  `PRAGMA user_version = ${CATALOG_INDEX_VERSION}`,
];
