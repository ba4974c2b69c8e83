import { parseGroupCode } from '../../../catalog/compile/rules/resistanceGroups.js';

/** Builds resistance groups from texts such as `IRAC 1A`. */
export const buildGroups = (...texts) =>
  texts.map((text) => parseGroupCode(text.slice(0, 4), text.slice(5)));

/** Builds a use row of a fictitious product. */
export const buildUse = ({ cropId = 'maiz', pestId = 'trips', ...columns } = {}) => ({
  id: `${cropId}:${pestId}`,
  cropId,
  cropName: cropId,
  cropKind: 'plant',
  pestId,
  pestName: pestId,
  doseText: '1 L/ha',
  timing: null,
  method: null,
  preHarvestDays: null,
  preHarvestText: null,
  grazingDays: null,
  meatWithdrawalDays: null,
  milkWithdrawalDays: null,
  withdrawalText: null,
  ...columns,
});

/** Builds a residue limit of a fictitious ingredient. */
export const buildLimit = ({ cropId = 'maiz', ...columns } = {}) => ({
  ingredientId: 'ficticina',
  cropId,
  cropName: cropId,
  authority: 'US EPA',
  commodity: 'Corn',
  mgPerKg: '0.5',
  expressedAs: null,
  citation: '40 CFR 0.0',
  asOf: '2025-02-26',
  ...columns,
});

/** Builds a fictitious result of `getProduct`. */
export const buildProduct = (fields) => ({
  id: 'producto-ficticio',
  tradeName: 'Producto Ficticio',
  registrationNo: 'RSCO-FICTICIO',
  companyId: 'ficticia',
  toxCategory: 'blue',
  toxPublished: '4',
  formulationId: null,
  reentryHours: null,
  hasAllGroups: true,
  types: ['insecticide'],
  scopes: ['agricultural'],
  ingredients: [],
  groups: [],
  uses: [],
  ...fields,
});
