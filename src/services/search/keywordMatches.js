import partition from 'lodash-es/partition.js';
import sortBy from 'lodash-es/sortBy.js';
import { join, raw, sqltag as sql } from 'sql-template-tag';
import { MIN_SELECTIVE_KEYWORD_LENGTH } from '../../domain/search/searchQuery.js';
import { buildSubstringSql, getBlockIds } from './substringIndex.js';

/** For each kind of entity, the condition on `records` that a record has one of `entityIds`. */
const RECORD_CONDITIONS = {
  company: (entityIds) => sql`companyId IN ${entityIds} OR holderId IN ${entityIds}`,
  ingredient: (entityIds) =>
    sql`records.id IN (SELECT recordId FROM recordIngredients WHERE ingredientId IN ${entityIds})`,
  crop: (entityIds) => sql`records.id IN (SELECT recordId FROM uses WHERE cropId IN ${entityIds})`,
  pest: (entityIds) => sql`records.id IN (SELECT recordId FROM uses WHERE pestId IN ${entityIds})`,
};

const PRODUCT_KINDS = ['company', 'ingredient'];
const USE_COLUMNS = { crop: 'uses.cropId', pest: 'uses.pestId' };
const SQL_TRUE = raw('1');

const joinAlternatives = (conditions) => {
  const presentConditions = conditions.filter(Boolean);
  return presentConditions.length > 0 ? sql`(${join(presentConditions, ' OR ')})` : null;
};

/** A whole number matches no longer one: `1%` is not the `15` of `3.15%`. */
const buildNameCondition = ({ stem, isWholeNumber }) =>
  isWholeNumber
    ? sql`searchWords || ' ' GLOB ${`* ${stem}[^0-9]*`}`
    : sql`instr(searchWords, ${` ${stem}`})`;

const isSelective = ({ stem }) => stem.length >= MIN_SELECTIVE_KEYWORD_LENGTH;

/**
 * Builds the condition that the entity in `columnName` matches the keyword. A short keyword matches
 * too many entities to list them, so it is looked for in the words of the one at hand.
 */
const buildEntityCondition = (keyword, kind, columnName) => {
  if (!keyword.entityIds[kind]) return null;
  // The unary plus stops SQLite from reading the rows by this column's index.
  return isSelective(keyword) || keyword.isCropName
    ? sql`+${raw(columnName)} IN ${keyword.entityIds[kind]}`
    : sql`instr((SELECT words FROM entityWords
        WHERE entityId = ${raw(columnName)} AND kind = ${kind}), ${` ${keyword.stem}`})`;
};

const buildProductCondition = (keyword) =>
  joinAlternatives([
    buildNameCondition(keyword),
    buildEntityCondition(keyword, 'company', 'companyId'),
    buildEntityCondition(keyword, 'company', 'holderId'),
    keyword.entityIds.ingredient &&
      sql`EXISTS (SELECT 1 FROM recordIngredients WHERE recordId = records.id
        AND ${buildEntityCondition(keyword, 'ingredient', 'ingredientId')})`,
    keyword.type &&
      sql`EXISTS (SELECT 1 FROM recordTypes WHERE recordId = records.id AND type = ${keyword.type})`,
  ]);

/** Builds the SQL of the keywords that can name a crop or a pest. */
const buildUseMatch = (keywords) => {
  const matches = keywords.map((keyword, index) => ({
    keyword,
    product: raw(`matchesKeyword${index}`),
    crop: buildEntityCondition(keyword, 'crop', USE_COLUMNS.crop),
    pest: buildEntityCondition(keyword, 'pest', USE_COLUMNS.pest),
  }));
  // A keyword names a use's crop or pest only when the product itself does not account for it.
  const buildNamesCondition = (kind) =>
    joinAlternatives(
      matches.map((match) => match[kind] && sql`NOT ${match.product} AND ${match[kind]}`),
    );
  return {
    productColumns: join(
      matches.map(({ keyword, product }) => sql`${buildProductCondition(keyword)} AS ${product}`),
    ),
    condition: join(
      matches.map(({ product, crop, pest }) => joinAlternatives([product, crop, pest])),
      ' AND ',
    ),
    namesCrop: buildNamesCondition('crop'),
    namesPest: buildNamesCondition('pest'),
  };
};

const canBeAnchor = (keyword) => !keyword.type && !keyword.isPhrase && isSelective(keyword);

/** Lists the stems of a `SearchQuery` from which the candidates of a keyword match can be found. */
export const listAnchorStems = ({ keywords, isNumberPrefix }) =>
  isNumberPrefix ? [] : keywords.filter(canBeAnchor).map(({ stem }) => stem);

/** Selects the products that match the keyword that is likely to match the fewest. */
const selectCandidates = ({ keywords, blockLists }) => {
  const [anchor] = sortBy(keywords.filter(canBeAnchor), [
    ({ entityIds }) => PRODUCT_KINDS.some((kind) => entityIds[kind]),
    ({ stem }) => getBlockIds(blockLists, 'product', stem).length,
  ]);
  const nameMatches = sql`SELECT sortOrder ${buildSubstringSql(blockLists, 'product', anchor.stem)}`;
  const recordCondition = joinAlternatives(
    Object.entries(anchor.entityIds).map(([kind, entityIds]) => RECORD_CONDITIONS[kind](entityIds)),
  );
  if (!recordCondition) return nameMatches;
  return sql`${nameMatches} UNION ALL SELECT sortOrder FROM products
    WHERE recordId IN (SELECT id FROM records WHERE ${recordCondition})`;
};

/**
 * Builds the SQL that matches each keyword of a `SearchPlan` against any field of a product: name,
 * company, ingredient, type, or the crop and pest of one use row.
 * @returns {?{candidates: object, productCondition: object, useMatch: ?object}} `candidates`
 *   selects the `sortOrder` of a superset of the matches, which includes every name that contains
 *   the query. `productCondition`, on `products` and `records`, covers the keywords that name no
 *   crop or pest. `useMatch` covers the others: its `condition`, `namesCrop` and `namesPest` read
 *   `uses` and its `productColumns`. Null when no keyword is specific enough.
 */
export const buildKeywordMatch = (plan) => {
  if (!plan.keywords.some(canBeAnchor)) return null;
  const [useKeywords, productKeywords] = partition(
    sortBy(plan.keywords, ({ stem }) => -stem.length),
    ({ entityIds }) => entityIds.crop ?? entityIds.pest,
  );
  return {
    candidates: selectCandidates(plan),
    productCondition: join([SQL_TRUE, ...productKeywords.map(buildProductCondition)], ' AND '),
    useMatch: useKeywords.length > 0 ? buildUseMatch(useKeywords) : null,
  };
};
