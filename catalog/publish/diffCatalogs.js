import differenceBy from 'lodash-es/differenceBy.js';
import groupBy from 'lodash-es/groupBy.js';
import keyBy from 'lodash-es/keyBy.js';
import { toRowArrays } from '../../src/domain/catalog/payload.js';

/** The compared fields of a record, with their names for the editor. */
export const RECORD_FIELD_LABELS = {
  registrationNo: 'registration',
  toxCategory: 'category',
  toxPublished: 'category as published',
  restrictedUse: 'restricted use',
  ingredientSummary: 'ingredients',
  reentryHours: 're-entry hours',
};

/** The compared fields of a use. A change of crop, pest, timing or method gives it another id. */
export const USE_FIELD_LABELS = {
  doseText: 'dose',
  doseMin: 'minimum dose',
  doseMax: 'maximum dose',
  doseAmountUnit: 'dose unit',
  doseBasis: 'dose basis',
  doseBasisQuantity: 'dose basis quantity',
  preHarvestDays: 'pre-harvest days',
  preHarvestText: 'pre-harvest text',
  grazingDays: 'grazing days',
  meatWithdrawalDays: 'meat withdrawal days',
  milkWithdrawalDays: 'milk withdrawal days',
  withdrawalText: 'withdrawal text',
};

/** Returns each product with its `record`, and the record with its named `uses`. */
const joinProducts = (tables) => {
  const cropsById = keyBy(tables.crops, 'id');
  const pestsById = keyBy(tables.pests, 'id');
  const uses = tables.uses.map((use) => ({
    ...use,
    cropName: cropsById[use.cropId].name,
    pestName: use.pestName ?? pestsById[use.pestId]?.name,
  }));
  const usesByRecordId = groupBy(uses, 'recordId');
  const recordsById = keyBy(
    tables.records.map((record) => ({ ...record, uses: usesByRecordId[record.id] ?? [] })),
    'id',
  );
  return tables.products.map((product) => ({ ...product, record: recordsById[product.recordId] }));
};

const matchById = (oldItems, newItems) => {
  const oldItemsById = keyBy(oldItems, 'id');
  return {
    added: differenceBy(newItems, oldItems, 'id'),
    removed: differenceBy(oldItems, newItems, 'id'),
    pairs: newItems
      .map((after) => ({ before: oldItemsById[after.id], after }))
      .filter(({ before }) => before),
  };
};

const diffFields = ({ before, after }, fieldLabels) =>
  Object.keys(fieldLabels)
    .map((field) => ({ field, oldValue: before[field] ?? null, newValue: after[field] ?? null }))
    .filter(({ oldValue, newValue }) => oldValue !== newValue);

/** Compares once for `productPairs`, which share their old record and their new record. */
const diffRecord = (productPairs) => {
  const [{ before, after }] = productPairs;
  const uses = matchById(before.record.uses, after.record.uses);
  return {
    products: productPairs.map((pair) => pair.after),
    changes: diffFields({ before: before.record, after: after.record }, RECORD_FIELD_LABELS),
    addedUses: uses.added,
    removedUses: uses.removed,
    changedUses: uses.pairs
      .map((pair) => ({ use: pair.after, changes: diffFields(pair, USE_FIELD_LABELS) }))
      .filter(({ changes }) => changes.length > 0),
  };
};

const hasDifferences = ({ changes, addedUses, removedUses, changedUses }) =>
  [changes, addedUses, removedUses, changedUses].some((items) => items.length > 0);

const listChangedTables = (oldTables, newTables) => {
  const [oldRows, newRows] = [oldTables, newTables].map(toRowArrays);
  return Object.keys(newRows).filter(
    (tableName) => JSON.stringify(oldRows[tableName]) !== JSON.stringify(newRows[tableName]),
  );
};

/** Compares two catalogs, given as tables of row objects, by their stable product and use ids. */
export const diffCatalogs = (oldTables, newTables) => {
  const { added, removed, pairs } = matchById(joinProducts(oldTables), joinProducts(newTables));
  const pairsByRecords = groupBy(
    pairs,
    ({ before, after }) => `${before.recordId}:${after.recordId}`,
  );
  return {
    addedProducts: added,
    withdrawnProducts: removed,
    renamedProducts: pairs.filter(({ before, after }) => before.tradeName !== after.tradeName),
    changedRecords: Object.values(pairsByRecords).map(diffRecord).filter(hasDifferences),
    changedTables: listChangedTables(oldTables, newTables),
  };
};
