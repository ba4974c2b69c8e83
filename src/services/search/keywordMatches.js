import differenceBy from 'lodash-es/differenceBy.js';
import sortBy from 'lodash-es/sortBy.js';
import { join, raw, sqltag as sql } from 'sql-template-tag';
import { MIN_SELECTIVE_KEYWORD_LENGTH } from '../../domain/search/searchQuery.js';
import { buildPrefixSql, runQuery, selectProductsByName } from './searchSql.js';

/** For each kind of entity, the condition on `records` that a record has one of `entityIds`. */
const RECORD_CONDITIONS = {
  company: (entityIds) => sql`companyId IN ${entityIds} OR holderId IN ${entityIds}`,
  ingredient: (entityIds) =>
    sql`records.id IN (SELECT recordId FROM recordIngredients WHERE ingredientId IN ${entityIds})`,
  crop: (entityIds) => sql`records.id IN (SELECT recordId FROM uses WHERE cropId IN ${entityIds})`,
  pest: (entityIds) => sql`records.id IN (SELECT recordId FROM uses WHERE pestId IN ${entityIds})`,
};

const PRODUCT_KINDS = ['company', 'ingredient'];
const USE_COLUMNS = { crop: raw('uses.cropId'), pest: raw('uses.pestId') };

const joinAlternatives = (conditions) => {
  const presentConditions = conditions.filter(Boolean);
  return presentConditions.length > 0 ? sql`(${join(presentConditions, ' OR ')})` : null;
};

/**
 * Selects the entities of `kind` with a word that starts with the keyword. A crop's whole name
 * selects crops by that whole word (`papas` is not papaya), and only the pests whose whole name is
 * in `queryKey` (`trips en cebolla` is not trips de la cebolla on another crop).
 */
const selectEntityIds = ({ stem, singularKeys }, { kind, isCropName }, queryKey) => {
  if (kind === 'pest' && isCropName) {
    return sql`(SELECT entityId FROM searchTerms
      WHERE kind = 'pest' AND instr(${queryKey}, searchKey) AND instr(searchKey, ${stem}))`;
  }
  const condition =
    kind === 'crop' && isCropName
      ? sql`word IN (${join(singularKeys)})`
      : buildPrefixSql('word', stem);
  return sql`(SELECT entityId FROM termWords WHERE ${condition} AND kind = ${kind})`;
};

/**
 * Adds `entityIds` to each keyword: a subquery for each kind of entity that it matches. A crop name
 * of several words is added as one more keyword, so that `chile bell` is not read as chile and a
 * pest that starts with `bell`.
 */
const resolveKeywords = async (catalog, { key, keywords, phraseKeys }) => {
  const selects = keywords.map(
    ({ stem, singularKeys }) => sql`SELECT DISTINCT ${stem} AS stem, kind,
      EXISTS (SELECT 1 FROM searchTerms WHERE kind = 'crop' AND searchKey IN (${join(singularKeys)}))
        AS isCropName
    FROM termWords WHERE ${buildPrefixSql('word', stem)}`,
  );
  const cropPhraseSelect = sql`SELECT searchKey, kind, 1 FROM searchTerms
    WHERE kind = 'crop' AND searchKey IN (${join(phraseKeys)}) AND searchWords GLOB ' * *'`;
  const rows = await runQuery(catalog, join([...selects, cropPhraseSelect], ' UNION ALL '));
  const cropPhrases = differenceBy(rows, keywords, 'stem').map(({ stem }) => ({
    stem,
    singularKeys: [stem],
    isPhrase: true,
  }));

  return [...keywords, ...cropPhrases].map((keyword) => ({
    ...keyword,
    entityIds: Object.fromEntries(
      rows
        .filter((row) => row.stem === keyword.stem)
        .map((row) => [row.kind, selectEntityIds(keyword, row, key)]),
    ),
  }));
};

const buildRecordConditions = ({ entityIds }, kinds) =>
  kinds.map((kind) => entityIds[kind] && RECORD_CONDITIONS[kind](entityIds[kind]));

/** A whole number matches no longer one: `1%` is not the `15` of `3.15%`. */
const buildNameCondition = ({ stem, isWholeNumber }) =>
  isWholeNumber
    ? sql`searchWords || ' ' GLOB ${`* ${stem}[^0-9]*`}`
    : sql`instr(searchWords, ${` ${stem}`})`;

const buildProductCondition = (keyword) =>
  joinAlternatives([
    buildNameCondition(keyword),
    ...buildRecordConditions(keyword, PRODUCT_KINDS),
    keyword.type &&
      sql`EXISTS (SELECT 1 FROM recordTypes WHERE recordId = records.id AND type = ${keyword.type})`,
  ]);

const buildUseCondition = ({ entityIds }, kind) =>
  entityIds[kind] && sql`${USE_COLUMNS[kind]} IN ${entityIds[kind]}`;

const buildKeywordCondition = (keyword) =>
  joinAlternatives([
    buildUseCondition(keyword, 'crop'),
    buildUseCondition(keyword, 'pest'),
    buildProductCondition(keyword),
  ]);

/** A keyword names a use's crop or pest only when the product itself does not account for it. */
const buildNamedUseCondition = (keywords, kind) =>
  joinAlternatives(
    keywords
      .filter(({ entityIds }) => entityIds[kind])
      .map(
        (keyword) =>
          sql`${buildUseCondition(keyword, kind)} AND NOT ${buildProductCondition(keyword)}`,
      ),
  );

const canBeAnchor = ({ stem, type, isPhrase }) =>
  !type && !isPhrase && stem.length >= MIN_SELECTIVE_KEYWORD_LENGTH;

/** Selects the products that match the keyword that is likely to match the fewest. */
const selectCandidates = (keywords) => {
  const [anchor] = sortBy(keywords.filter(canBeAnchor), [
    ({ entityIds }) => PRODUCT_KINDS.some((kind) => entityIds[kind]),
    ({ stem }) => -stem.length,
  ]);
  const recordCondition = joinAlternatives(
    buildRecordConditions(anchor, Object.keys(RECORD_CONDITIONS)),
  );
  if (!recordCondition) return selectProductsByName(anchor.stem);
  return sql`${selectProductsByName(anchor.stem)} UNION ALL SELECT sortOrder FROM products
    WHERE recordId IN (SELECT id FROM records WHERE ${recordCondition})`;
};

/**
 * Builds the SQL that matches each keyword against any field of a product: name, company,
 * ingredient, type, or the crop and pest of one use row.
 * @returns {Promise<?{candidates: object, condition: object, namesCrop: ?object, namesPest: ?object}>}
 *   `candidates` selects the `sortOrder` of a superset of the matches, which includes every name
 *   that contains the query. The others are conditions on `products`, `records` and, unless
 *   `namesCrop` and `namesPest` are null, `uses`. Null when no keyword is specific enough.
 */
export const buildKeywordMatch = async (catalog, query) => {
  if (!query.keywords.some(canBeAnchor)) return null;
  const keywords = await resolveKeywords(catalog, query);
  return {
    candidates: selectCandidates(keywords),
    condition: join(keywords.map(buildKeywordCondition), ' AND '),
    namesCrop: buildNamedUseCondition(keywords, 'crop'),
    namesPest: buildNamedUseCondition(keywords, 'pest'),
  };
};
