import uniq from 'lodash-es/uniq.js';
import uniqBy from 'lodash-es/uniqBy.js';
import { toSearchKey } from '../../../src/domain/text.js';
import { computeShortHash } from '../keys.js';
import { listIngredients, toCompositionKey } from '../rules/composition.js';
import { selectProductGroups } from '../rules/resistanceGroups.js';

const addPositions = (rows) => rows.map((row, index) => ({ ...row, position: index + 1 }));

const buildComponentRows = (component) => {
  const { ingredients, printedName, isFromSheet } = component;
  const { concentration, concentrationUnit, concentrationOrigin } = component;
  const printedRow = { printedName, concentration, concentrationUnit, concentrationOrigin };
  if (ingredients.length === 0) return [printedRow];
  if (ingredients.length === 1) {
    return [
      {
        ...printedRow,
        ingredientId: ingredients[0].id,
        printedName: isFromSheet ? printedName : null,
      },
    ];
  }
  // The concentration of a name that covers several ingredients belongs to none of them alone.
  const ingredientRows = ingredients.map(({ id }) => ({ ingredientId: id }));
  return concentration ? [printedRow, ...ingredientRows] : ingredientRows;
};

const buildIngredientRows = ({ components }) =>
  addPositions(
    uniqBy(components.flatMap(buildComponentRows), (row) =>
      [row.ingredientId, row.printedName, row.concentration].join('|'),
    ),
  );

const buildGroupRows = ({ components, types }) =>
  listIngredients(components).flatMap((ingredient) =>
    selectProductGroups(ingredient, types).map((group) => ({
      ingredientId: ingredient.id,
      ...group,
    })),
  );

/** A use's id comes from what it treats, when and how, so it survives a corrected dose or interval. */
const addUseIds = (rows) => {
  const countsByHash = new Map();
  return rows.map((row) => {
    const identity = [row.cropId, row.pestId, row.timing, row.method];
    const hash = computeShortHash(identity.map((part) => toSearchKey(part ?? '')).join('|'));
    const count = (countsByHash.get(hash) ?? 0) + 1;
    countsByHash.set(hash, count);
    return { ...row, id: count === 1 ? hash : `${hash}-${count}` };
  });
};

const buildUseRows = ({ labelUses, registeredCrops }) => {
  const labelCrops = new Set(labelUses.map(({ crop }) => crop));
  const rows = [
    ...labelUses.map(({ crop, pest, columns }) => ({
      cropId: crop.id,
      pestId: pest?.id,
      ...columns,
    })),
    ...registeredCrops.filter((crop) => !labelCrops.has(crop)).map(({ id }) => ({ cropId: id })),
  ];
  return addPositions(addUseIds(rows));
};

/** The mark of a mixture counts only for the ingredient that it is printed with. */
const listRestrictedIngredients = ({ components, isRestricted }) =>
  listIngredients(
    components.filter(
      (component) => component.isRestricted || (isRestricted && components.length === 1),
    ),
  );

const getRestrictedUse = (record, ingredients, restrictedIngredients) => {
  if (record.isRestricted) return 'record';
  return ingredients.some((ingredient) => restrictedIngredients.has(ingredient))
    ? 'ingredient'
    : null;
};

const listIngredientNames = ({ ingredients, printedName }) =>
  ingredients.length > 0 ? ingredients.map(({ name }) => name) : [printedName];

const buildRecordRow = (record, restrictedIngredients) => {
  const { components, toxicity, types } = record;
  const ingredients = listIngredients(components);
  const isIdentified =
    components.length > 0 &&
    !record.hasPartialComposition &&
    components.every((component) => component.ingredients.length > 0);
  const hasAllGroups =
    isIdentified &&
    ingredients.every((ingredient) => selectProductGroups(ingredient, types).length > 0);

  return {
    id: record.id,
    registrationNo: record.registrationNo,
    registrationKey: record.registrationKey,
    companyId: record.company.id,
    holderId: record.holder?.id,
    toxCategory: toxicity.toxCategory,
    toxPublished: toxicity.toxPublished,
    toxNotice: toxicity.toxNotice,
    isOldScale: Number(toxicity.isOldScale),
    restrictedUse: getRestrictedUse(record, ingredients, restrictedIngredients),
    formulationId: record.formulation?.id,
    formulationOrigin: record.formulationOrigin,
    sourceKind: record.sourceKind,
    sourceName: record.sourceName,
    revisedAt: record.revisedAt,
    listedOn: record.listedOn,
    validUntil: record.validUntil,
    isUnlisted: Number(record.isUnlisted),
    ingredientSummary: uniq(components.flatMap(listIngredientNames)).join(' + ') || null,
    compositionKey: isIdentified ? toCompositionKey(components) : null,
    hasPartialComposition: Number(record.hasPartialComposition),
    hasAllGroups: Number(hasAllGroups),
    hasUseTable: Number(record.labelUses.length > 0),
    reentryHours: record.reentryHours,
    productCount: record.productCount,
  };
};

/** Builds `records` and its child tables from records that have an `id` and a `productCount`. */
export const buildRecordTables = (records) => {
  const restrictedIngredients = new Set(records.flatMap(listRestrictedIngredients));
  const buildChildTable = (buildRows) =>
    records.flatMap((record) => buildRows(record).map((row) => ({ recordId: record.id, ...row })));

  return {
    records: records.map((record) => buildRecordRow(record, restrictedIngredients)),
    recordTypes: buildChildTable(({ types }) => types.map((type) => ({ type }))),
    recordScopes: buildChildTable(({ scopes }) => scopes.map((scope) => ({ scope }))),
    recordIngredients: buildChildTable(buildIngredientRows),
    recordGroups: buildChildTable(buildGroupRows),
    uses: buildChildTable(buildUseRows),
  };
};
