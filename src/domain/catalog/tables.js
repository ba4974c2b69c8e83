import {
  AMOUNT_UNITS,
  CROP_KINDS,
  DOSE_BASES,
  PEST_KINDS,
  PRODUCT_TYPES,
  RESISTANCE_SCHEMES,
  TOX_CATEGORIES,
  USE_SCOPES,
} from './constants.js';

/** Increment on any change to `CATALOG_TABLES`: an app rejects a schema version it does not know. */
export const CATALOG_SCHEMA_VERSION = 1;

const text = { type: 'text' };
const integer = { type: 'integer' };
/** An exact decimal number, stored as text. */
const decimal = { type: 'text', pattern: /^\d+(\.\d+)?$/ };
/** A decimal number, `INTERVAL_NO_LIMIT` or `INTERVAL_NEVER`. */
const interval = { type: 'text', pattern: /^(\d+(\.\d+)?|noLimit|never)$/ };
/** An ISO date; a source may give only the year or the month. */
const date = { type: 'text', pattern: /^\d{4}(-\d{2}){0,2}$/ };
const flag = { type: 'integer', values: [0, 1] };
const oneOf = (values) => ({ type: 'text', values });
const optional = (column) => ({ ...column, isNullable: true });
const idOf = (tableName, column = text) => ({ ...column, references: tableName });

const recordId = idOf('records', integer);

/**
 * The catalog format, shared by the compiler, the server and the app. A payload row is an array in
 * the column order given here, and a table is listed after the tables that it references.
 */
export const CATALOG_TABLES = {
  companies: {
    primaryKey: ['id'],
    columns: {
      id: text,
      name: text,
      website: optional(text),
      sortKey: text,
      productCount: integer,
    },
  },
  ingredients: {
    primaryKey: ['id'],
    columns: {
      id: text,
      name: text,
      nameEn: optional(text),
      casNo: optional(text),
      prohibitedSince: optional(date),
      sortKey: text,
      productCount: integer,
    },
  },
  prohibitions: {
    primaryKey: ['id'],
    columns: { id: text, name: text, nameEn: optional(text), since: date, source: text },
  },
  crops: {
    primaryKey: ['id'],
    columns: {
      id: text,
      name: text,
      nameEn: optional(text),
      scientificName: optional(text),
      kind: oneOf(CROP_KINDS),
      sortKey: text,
      productCount: integer,
    },
  },
  pests: {
    primaryKey: ['id'],
    columns: {
      id: text,
      name: text,
      scientificName: optional(text),
      kind: oneOf(PEST_KINDS),
      sortKey: text,
      productCount: integer,
    },
  },
  // `id` is the international code, such as WP.
  formulations: {
    primaryKey: ['id'],
    columns: { id: text, name: text, nameEn: text, productCount: integer },
  },
  // Every searchable name of an entity other than a product: synonyms, English and scientific names.
  searchTerms: {
    primaryKey: ['kind', 'searchKey', 'entityId'],
    columns: {
      kind: oneOf(['ingredient', 'company', 'crop', 'pest', 'prohibition']),
      searchKey: text,
      entityId: text,
      searchWords: text,
      term: text,
    },
  },
  // The facts that trade names share: one record per registration and formulation, and one per sheet.
  // `id` is not stable between catalog versions.
  records: {
    primaryKey: ['id'],
    columns: {
      id: integer,
      registrationNo: optional(text),
      // `toSearchKey(registrationNo)`; equal for all records of one registration.
      registrationKey: optional(text),
      // The seller on a sheet, otherwise the registration holder.
      companyId: idOf('companies'),
      // The registration holder, when it differs from `companyId`.
      holderId: optional(idOf('companies')),
      toxCategory: oneOf(TOX_CATEGORIES),
      // The category as published: 1 to 5, or I to IV on the older scale.
      toxPublished: optional(text),
      // Why `toxCategory` is not simply the colour of `toxPublished`.
      toxNotice: optional(oneOf(['hazardousIngredient', 'sourcesDisagree', 'ambiguousName'])),
      isOldScale: flag,
      // `record`: this record says "restricted use". `ingredient`: only other records do.
      restrictedUse: optional(oneOf(['record', 'ingredient'])),
      formulationId: optional(idOf('formulations')),
      formulationOrigin: optional(oneOf(['sheet', 'tradeName', 'registrationNo'])),
      sourceKind: oneOf(['manufacturerSheet', 'regulatorRecord']),
      sourceName: optional(text),
      revisedAt: optional(date),
      // The date on which the regulator listed the registration.
      listedOn: optional(date),
      validUntil: optional(date),
      // A sheet's agricultural pesticide that matches no registration in the regulator's list.
      isUnlisted: flag,
      // Ingredient names for list rows, joined by ' + '.
      ingredientSummary: optional(text),
      // Sorted ingredient ids joined by '+'; null when an ingredient is unidentified.
      compositionKey: optional(text),
      hasPartialComposition: flag,
      // 1 when the composition is complete and every ingredient has a resistance group.
      hasAllGroups: flag,
      // 1 when a sheet gives use rows. Crops taken from the registry do not count.
      hasUseTable: flag,
      reentryHours: optional(interval),
      productCount: integer,
    },
  },
  // One trade name under one registration. `id` is stable between catalog versions.
  products: {
    primaryKey: ['sortOrder'],
    columns: {
      // Position in Spanish alphabetical order, from 1.
      sortOrder: integer,
      id: { ...text, isUnique: true },
      tradeName: text,
      recordId,
      searchKey: text,
      searchWords: text,
    },
  },
  recordTypes: {
    primaryKey: ['recordId', 'type'],
    columns: { recordId, type: oneOf(PRODUCT_TYPES) },
  },
  recordScopes: {
    primaryKey: ['recordId', 'scope'],
    columns: { recordId, scope: oneOf(USE_SCOPES) },
  },
  recordIngredients: {
    primaryKey: ['recordId', 'position'],
    columns: {
      recordId,
      position: integer,
      ingredientId: optional(idOf('ingredients')),
      // The source's spelling, kept when it is unidentified or comes from a sheet.
      printedName: optional(text),
      concentration: optional(decimal),
      concentrationUnit: optional(text),
      concentrationOrigin: optional(oneOf(['sheet', 'registrationNo'])),
    },
  },
  recordGroups: {
    primaryKey: ['recordId', 'ingredientId', 'scheme', 'code'],
    columns: {
      recordId,
      ingredientId: idOf('ingredients'),
      scheme: oneOf(RESISTANCE_SCHEMES),
      code: text,
      // The group that counts for rotation, such as 'IRAC 1' for 1A and 1B. Null for codes that
      // never count as a repeat (UN, multi-site M).
      rotationKey: optional(text),
    },
  },
  uses: {
    primaryKey: ['recordId', 'position'],
    columns: {
      recordId,
      position: integer,
      // Unique within the record, and unchanged by a correction of the dose or an interval.
      id: text,
      cropId: idOf('crops'),
      pestId: optional(idOf('pests')),
      // The common name on this label.
      pestName: optional(text),
      doseText: optional(text),
      doseBasis: optional(oneOf(DOSE_BASES)),
      doseMin: optional(decimal),
      doseMax: optional(decimal),
      doseAmountUnit: optional(oneOf(AMOUNT_UNITS)),
      // Hectares, litres of water or kilograms of live weight: '200' in 300 mL/200 L.
      doseBasisQuantity: optional(decimal),
      timing: optional(text),
      method: optional(text),
      // The longest value when the label gives several.
      preHarvestDays: optional(interval),
      // The label's text, when it says more than `preHarvestDays` or `grazingDays`.
      preHarvestText: optional(text),
      grazingDays: optional(interval),
      meatWithdrawalDays: optional(interval),
      milkWithdrawalDays: optional(interval),
      withdrawalText: optional(text),
    },
  },
  residueLimits: {
    primaryKey: ['ingredientId', 'cropId', 'authority', 'commodity'],
    columns: {
      ingredientId: idOf('ingredients'),
      cropId: idOf('crops'),
      authority: text,
      commodity: text,
      mgPerKg: decimal,
      expressedAs: optional(text),
      citation: text,
      asOf: date,
    },
  },
};
