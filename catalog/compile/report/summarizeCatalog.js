import partition from 'lodash-es/partition.js';
import sumBy from 'lodash-es/sumBy.js';
import uniqBy from 'lodash-es/uniqBy.js';
import { PRODUCT_TYPES } from '../../../src/domain/catalog/constants.js';

const measureCoverage = (rows, isCovered) => ({
  count: rows.filter(isCovered).length,
  total: rows.length,
});

const collectRecordIds = (rows) => new Set(rows.map(({ recordId }) => recordId));

/** Returns the row counts, the product count of each type, and `{count, total}` coverage figures. */
export const summarizeCatalog = (tables) => {
  const [sheets, registryRecords] = partition(tables.records, { sourceKind: 'manufacturerSheet' });
  // A registration whose every name has a sheet has no registry record of its own.
  const registrations = uniqBy(
    [...registryRecords, ...sheets].filter(({ listedOn }) => listedOn),
    'registrationKey',
  );
  const idsWithGroup = collectRecordIds(tables.recordGroups);
  const idsWithConcentration = collectRecordIds(
    tables.recordIngredients.filter(({ concentration }) => concentration),
  );
  const keysWithFormulation = new Set(
    tables.records.filter(({ formulationId }) => formulationId).map((row) => row.registrationKey),
  );
  const countProducts = (type) => {
    const recordIds = collectRecordIds(tables.recordTypes.filter((row) => row.type === type));
    return sumBy(tables.records, ({ id, productCount }) => (recordIds.has(id) ? productCount : 0));
  };

  return {
    counts: {
      products: tables.products.length,
      registrations: registrations.length,
      sheets: sheets.length,
      uses: tables.uses.length,
      ingredients: tables.ingredients.length,
      companies: tables.companies.length,
      crops: tables.crops.length,
      pests: tables.pests.length,
      residueLimits: tables.residueLimits.length,
      prohibitions: tables.prohibitions.length,
    },
    productsByType: Object.fromEntries(PRODUCT_TYPES.map((type) => [type, countProducts(type)])),
    coverage: {
      registrationsWithResistanceGroup: measureCoverage(registrations, ({ id }) =>
        idsWithGroup.has(id),
      ),
      registrationsWithFormulation: measureCoverage(registrations, ({ registrationKey }) =>
        keysWithFormulation.has(registrationKey),
      ),
      registrationsWithConcentration: measureCoverage(registrations, ({ id }) =>
        idsWithConcentration.has(id),
      ),
      sheetsWithRegistration: measureCoverage(sheets, ({ listedOn }) => listedOn),
      sheetsWithUseTable: measureCoverage(sheets, ({ hasUseTable }) => hasUseTable),
      calculableDoses: measureCoverage(
        tables.uses.filter(({ doseText }) => doseText),
        ({ doseBasis }) => doseBasis !== 'other',
      ),
    },
  };
};
