import sortBy from 'lodash-es/sortBy.js';
import { join, raw, sqltag as sql } from 'sql-template-tag';
import { MIN_SELECTIVE_KEYWORD_LENGTH } from '../../domain/search/searchQuery.js';

/** For each kind of entity, the SELECT of the records that have one of `entityIds`. */
const RECORD_SELECTS = {
  company: (entityIds) =>
    sql`SELECT id FROM records WHERE companyId IN ${entityIds} OR holderId IN ${entityIds}`,
  ingredient: (entityIds) =>
    sql`SELECT recordId FROM recordIngredients WHERE ingredientId IN ${entityIds}`,
  crop: (entityIds) => sql`SELECT recordId FROM uses WHERE cropId IN ${entityIds}`,
  pest: (entityIds) => sql`SELECT recordId FROM uses WHERE pestId IN ${entityIds}`,
};

const PRODUCT_KINDS = ['company', 'ingredient'];

const joinAlternatives = (conditions) => {
  const presentConditions = conditions.filter(Boolean);
  return presentConditions.length > 0 ? sql`(${join(presentConditions, ' OR ')})` : null;
};

/** A shorter keyword matches too many entities to list, so it is tested on the entity at hand. */
const isSelective = ({ stem }) => stem.length >= MIN_SELECTIVE_KEYWORD_LENGTH;

/** Lists the SELECTs of the records that have an entity of `kinds` that matches the keyword. */
export const listRecordSelects = ({ entityIds }, kinds = Object.keys(RECORD_SELECTS)) =>
  kinds.filter((kind) => entityIds[kind]).map((kind) => RECORD_SELECTS[kind](entityIds[kind]));

/** Tells whether the products that match a keyword are few enough to be the candidates. */
export const canBeAnchor = (keyword) => !keyword.type && !keyword.isPhrase && isSelective(keyword);

/** Returns the keyword that is likely to match the fewest products, if any. */
export const findAnchor = (keywords) =>
  sortBy(keywords.filter(canBeAnchor), [
    ({ entityIds }) => PRODUCT_KINDS.some((kind) => entityIds[kind]),
    ({ stem }) => -stem.length,
  ])[0];

/** A whole number matches no longer one: `1%` is not the `15` of `3.15%`. */
const buildNameCondition = ({ stem, isWholeNumber }) =>
  isWholeNumber
    ? sql`searchWords || ' ' GLOB ${`* ${stem}[^0-9]*`}`
    : sql`instr(searchWords, ${` ${stem}`})`;

const buildWordCondition = ({ stem, entityIds }, kind, columnName) =>
  entityIds[kind] &&
  sql`EXISTS (SELECT 1 FROM entityWords
    WHERE entityId = ${raw(columnName)} AND kind = ${kind} AND instr(words, ${` ${stem}`}))`;

const listRecordConditions = (keyword) => {
  if (isSelective(keyword)) {
    // The unary plus keeps SQLite from choosing this condition to look rows up by.
    return listRecordSelects(keyword, PRODUCT_KINDS).map((select) => sql`+recordId IN (${select})`);
  }
  return [
    keyword.entityIds.ingredient &&
      sql`EXISTS (SELECT 1 FROM recordIngredients WHERE recordId = products.recordId
        AND ${buildWordCondition(keyword, 'ingredient', 'ingredientId')})`,
    keyword.entityIds.company &&
      sql`(SELECT ${buildWordCondition(keyword, 'company', 'companyId')}
        OR ${buildWordCondition(keyword, 'company', 'holderId')} FROM records WHERE id = recordId)`,
  ];
};

/** Builds the condition on `products` that a name, company, ingredient or type matches `keyword`. */
export const buildProductCondition = (keyword) =>
  joinAlternatives([
    buildNameCondition(keyword),
    ...listRecordConditions(keyword),
    keyword.type &&
      sql`EXISTS (SELECT 1 FROM recordTypes
        WHERE recordId = products.recordId AND type = ${keyword.type})`,
  ]);

const buildUseCondition = (keyword, kind, columnName) =>
  isSelective(keyword) || keyword.isCropName
    ? keyword.entityIds[kind] && sql`+${raw(columnName)} IN ${keyword.entityIds[kind]}`
    : buildWordCondition(keyword, kind, columnName);

/**
 * Builds the SQL of `keywords` that can each match either the product or the crop or pest of a use.
 * @returns {object} `productColumns`, computed once for a row of `products`, and conditions on
 *   those columns: `needsNoUse`, and with a row of `uses`, `matchesUse`, `namesCrop` and
 *   `namesPest`. The last two can be null.
 */
export const buildUseMatch = (keywords) => {
  const matches = keywords.map((keyword, index) => ({
    keyword,
    product: raw(`matchesKeyword${index}`),
    crop: buildUseCondition(keyword, 'crop', 'uses.cropId'),
    pest: buildUseCondition(keyword, 'pest', 'uses.pestId'),
  }));
  const joinMatches = (buildSql, separator) => join(matches.map(buildSql), separator);
  // A keyword names a use's crop or pest only when the product itself does not account for it.
  const buildNamesCondition = (kind) =>
    joinAlternatives(
      matches.map((match) => match[kind] && sql`NOT ${match.product} AND ${match[kind]}`),
    );
  return {
    productColumns: joinMatches(
      ({ keyword, product }) => sql`${buildProductCondition(keyword)} AS ${product}`,
    ),
    needsNoUse: joinMatches(({ product }) => product, ' AND '),
    matchesUse: joinMatches(
      ({ product, crop, pest }) => joinAlternatives([product, crop, pest]),
      ' AND ',
    ),
    namesCrop: buildNamesCondition('crop'),
    namesPest: buildNamesCondition('pest'),
  };
};
