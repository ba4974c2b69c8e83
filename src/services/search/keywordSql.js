import { join, raw, sqltag as sql } from 'sql-template-tag';

/**
 * Selects the entities with a name that has a word starting with `stem`. When `stem` is a crop's
 * whole name, a crop needs the whole word, so that `papa` does not select papaya.
 */
const buildEntitiesSql = (stem) => sql`SELECT kind, entityId FROM searchTerms
  WHERE (instr(searchWords, ${` ${stem}`}) OR searchKey = ${stem})
  AND (kind <> 'crop' OR instr(searchWords || ' ', ${` ${stem} `})
    OR NOT EXISTS (SELECT 1 FROM searchTerms WHERE kind = 'crop' AND searchKey = ${stem}))`;

/**
 * Builds the SQL fragments that match one keyword against a row of `products`, `records` and `uses`.
 * @param {{stem: string, type?: string}} keyword - An element of a parsed query's `keywords`.
 * @param {number} index - Its position, which names its common table expression.
 */
export const buildKeywordSql = ({ stem, type }, index) => {
  const entityTable = `keyword${index}`;
  const selectIds = (kind) => raw(`(SELECT entityId FROM ${entityTable} WHERE kind = '${kind}')`);
  const ingredientRecordIds = sql`SELECT recordId FROM recordIngredients
    WHERE ingredientId IN ${selectIds('ingredient')}`;

  const productConditions = [
    sql`instr(searchWords, ${` ${stem}`})`,
    sql`records.companyId IN ${selectIds('company')}`,
    sql`records.id IN (${ingredientRecordIds})`,
    type && sql`EXISTS (SELECT 1 FROM recordTypes WHERE recordId = records.id AND type = ${type})`,
  ];

  return {
    tableExpression: sql`${raw(entityTable)} AS (${buildEntitiesSql(stem)})`,
    recordIds: sql`${ingredientRecordIds}
      UNION ALL SELECT id FROM records WHERE companyId IN ${selectIds('company')}
      UNION ALL SELECT recordId FROM uses WHERE cropId IN ${selectIds('crop')}
      UNION ALL SELECT recordId FROM uses WHERE pestId IN ${selectIds('pest')}`,
    matchesProduct: sql`(${join(productConditions.filter(Boolean), ' OR ')})`,
    matchesCrop: sql`uses.cropId IN ${selectIds('crop')}`,
    matchesPest: sql`uses.pestId IN ${selectIds('pest')}`,
  };
};
