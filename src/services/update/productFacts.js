import chunk from 'lodash-es/chunk.js';
import groupBy from 'lodash-es/groupBy.js';
import { buildPlaceholders } from '../database/sql.js';

/** A product can have hundreds of use rows, so a small batch keeps each result short. */
const PRODUCTS_PER_BATCH = 10;

/**
 * The columns and joins of each topic that a change is reported under. Record ids, positions,
 * counts and listing dates are omitted, because they change while the product stays the same.
 */
const TOPICS = {
  uses: {
    columns: `reentryHours, cropId, pestId, doseText, doseBasis, doseMin, doseMax, doseAmountUnit,
      doseBasisQuantity, timing, method, preHarvestDays, preHarvestText, grazingDays,
      meatWithdrawalDays, milkWithdrawalDays, withdrawalText`,
    joins: 'LEFT JOIN uses USING (recordId)',
  },
  safety: {
    columns: 'toxCategory, toxPublished, restrictedUse, prohibitedSince',
    joins: `LEFT JOIN recordIngredients USING (recordId)
      LEFT JOIN ingredients ON ingredients.id = ingredientId`,
  },
  composition: {
    columns: `formulationId, coalesce(ingredientId, printedName) AS ingredient, concentration,
      concentrationUnit, scheme, code`,
    joins: `LEFT JOIN recordIngredients USING (recordId)
      LEFT JOIN recordGroups USING (recordId, ingredientId)`,
  },
  residues: {
    columns: 'ingredientId, cropId, authority, commodity, mgPerKg',
    joins: 'JOIN recordIngredients USING (recordId) JOIN residueLimits USING (ingredientId)',
  },
  registration: {
    columns: 'tradeName, registrationNo, companyId, isUnlisted, type',
    joins: 'LEFT JOIN recordTypes USING (recordId)',
  },
};

/** Returns a Map from each of `productIds` in the catalog to its comparable text by topic. */
export const readProductFacts = async (database, productIds) => {
  const factsByProductId = new Map();
  for (const ids of chunk(productIds, PRODUCTS_PER_BATCH)) {
    for (const [topic, { columns, joins }] of Object.entries(TOPICS)) {
      const rows = await database.query(
        `SELECT DISTINCT products.id AS productId, ${columns}
        FROM products JOIN records ON records.id = products.recordId ${joins}
        WHERE products.id IN (${buildPlaceholders(ids.length)})`,
        ids,
      );
      for (const [productId, productRows] of Object.entries(groupBy(rows, 'productId'))) {
        // The iOS driver returns a row's columns in no defined order.
        const columnNames = Object.keys(productRows[0]).sort();
        const rowTexts = productRows.map((row) => JSON.stringify(row, columnNames));
        const facts = { ...factsByProductId.get(productId), [topic]: rowTexts.sort().join() };
        factsByProductId.set(productId, facts);
      }
    }
  }
  return factsByProductId;
};

/** Returns `['withdrawn']`, `['reinstated']` or the topics that differ. Absent facts are undefined. */
export const compareProductFacts = (oldFacts, newFacts) => {
  if (!newFacts) return oldFacts ? ['withdrawn'] : [];
  if (!oldFacts) return ['reinstated'];
  return Object.keys(TOPICS).filter((topic) => oldFacts[topic] !== newFacts[topic]);
};
