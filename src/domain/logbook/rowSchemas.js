import { z } from 'zod';
import { AMOUNT_UNITS, TOX_CATEGORIES } from '../catalog/constants.js';
import { doseUnitSchema, treatedUnitSchema } from '../dose/doseFields.js';
import { CLIENT_KINDS, INTERVAL_KEYWORDS, MAX_NAME_LENGTH, TREATMENT_KINDS } from './constants.js';

const INTERVAL_PATTERN = new RegExp(`^(\\d{1,4}(\\.\\d+)?|${INTERVAL_KEYWORDS.join('|')})$`);

const text = z.string().min(1);
const optionalText = z.string().nullable();
const name = z.string().trim().min(1).max(MAX_NAME_LENGTH);
const positiveDecimal = z.string().regex(/^(?=.*[1-9])\d+(\.\d+)?$/);
const interval = z.string().regex(INTERVAL_PATTERN).nullable();
const timestamps = { createdAt: z.iso.datetime(), updatedAt: z.iso.datetime() };

/** A stored client, without the derived `nameKey`. */
export const clientRowSchema = z.object({
  id: text,
  name,
  kind: z.enum(CLIENT_KINDS),
  notes: optionalText,
  ...timestamps,
});

/** A stored site. */
export const siteRowSchema = z.object({
  id: text,
  clientId: text,
  name,
  areaHa: positiveDecimal.nullable(),
  ...timestamps,
});

/** A stored entry, without the columns of `deriveEntryColumns`. */
export const entryRowSchema = z.object({
  id: text,
  clientId: text,
  siteId: text.nullable(),
  date: z.iso.date(),
  endTime: z.iso.time({ precision: -1 }).nullable(),
  treatmentKind: z.enum(TREATMENT_KINDS),
  cropId: text.nullable(),
  // The crop's name at save time, or the typed one.
  cropText: optionalText,
  pestText: optionalText,
  // Null for a typed product that is not in the catalog.
  productId: text.nullable(),
  tradeName: text,
  registrationNo: optionalText,
  ingredients: optionalText,
  resistanceGroups: optionalText,
  rotationKeys: optionalText,
  toxCategory: z.enum(TOX_CATEGORIES).nullable(),
  toxPublished: optionalText,
  dose: positiveDecimal,
  doseUnit: doseUnitSchema,
  treatedQuantity: positiveDecimal,
  treatedUnit: treatedUnitSchema,
  liveWeightKg: positiveDecimal.nullable(),
  totalProduct: positiveDecimal,
  totalUnit: z.enum(AMOUNT_UNITS),
  waterL: positiveDecimal.nullable(),
  method: optionalText,
  applicator: optionalText,
  notes: optionalText,
  variety: optionalText,
  equipment: optionalText,
  weather: optionalText,
  authorizedBy: optionalText,
  lotNumber: optionalText,
  reentryHours: interval,
  preHarvestDays: interval,
  preHarvestText: optionalText,
  grazingDays: interval,
  meatWithdrawalDays: interval,
  milkWithdrawalDays: interval,
  withdrawalText: optionalText,
  ...timestamps,
});

/** The schemas of the entry columns that the entry form sets, by column name. */
export const ENTRY_FORM_COLUMNS = entryRowSchema.omit({
  id: true,
  createdAt: true,
  updatedAt: true,
}).shape;
