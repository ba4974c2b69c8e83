import mapValues from 'lodash-es/mapValues.js';
import { z } from 'zod';
import { AMOUNT_UNITS } from '../catalog/constants.js';
import { getDoseFieldSchemas } from '../dose/doseFields.js';
import { createDecimalSchema, createTextSchema } from '../formFields.js';
import {
  CLIENT_KINDS,
  INTERVAL_KEYWORDS,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_TEXT_LENGTH,
  TREATMENT_KINDS,
} from './constants.js';
import { getTotalState, getWaterState } from './formAmounts.js';
import { INTERVAL_FIELDS } from './intervals.js';
import { ENTRY_FORM_COLUMNS } from './rowSchemas.js';

const MAX_AREA_HA = 10_000;
const MAX_AMOUNT = 1_000_000_000;
const MAX_INTERVAL = 999;

const nameSchema = createTextSchema({ maxLength: MAX_NAME_LENGTH, isRequired: true });
const textSchema = createTextSchema({ maxLength: MAX_TEXT_LENGTH });
const requiredTextSchema = createTextSchema({ maxLength: MAX_TEXT_LENGTH, isRequired: true });
const longTextSchema = createTextSchema({ maxLength: MAX_NOTES_LENGTH });
const totalSchema = createDecimalSchema({ max: MAX_AMOUNT, isRequired: true });
const waterSchema = createDecimalSchema({ max: MAX_AMOUNT });
const numericIntervalSchema = createDecimalSchema({ max: MAX_INTERVAL, allowsZero: true });
const staleAmountSchema = z.never('logbook_amount_stale_error');

export const clientFormSchema = z.object({
  name: nameSchema,
  kind: z.enum(CLIENT_KINDS),
  notes: longTextSchema,
});

export const siteFormSchema = z.object({
  name: nameSchema,
  areaHa: createDecimalSchema({ max: MAX_AREA_HA }),
});

const getIntervalSchema = (text) =>
  INTERVAL_KEYWORDS.includes(text) ? z.string() : numericIntervalSchema;

/** Parses the text of an interval field. An empty or invalid one gives null. */
export const parseInterval = (text) => getIntervalSchema(text).safeParse(text).data ?? null;

/** Creates the schema of the interval fields in `values`. Each holds a number or a keyword. */
export const createIntervalsSchema = (values) =>
  z.object(
    Object.fromEntries(INTERVAL_FIELDS.map((field) => [field, getIntervalSchema(values[field])])),
  );

/** Creates the schema that turns the entry form's `values` into entry columns. */
export const createEntrySchema = (values, today) =>
  z.object({
    ...mapValues(ENTRY_FORM_COLUMNS, () => textSchema),
    ...getDoseFieldSchemas(values),
    ...createIntervalsSchema(values).shape,
    clientId: requiredTextSchema,
    date: z.iso.date('error_required').refine((date) => date <= today, 'logbook_date_future'),
    treatmentKind: z.enum(TREATMENT_KINDS),
    tradeName: requiredTextSchema,
    ingredients: longTextSchema,
    totalProduct: getTotalState(values).isStale ? staleAmountSchema : totalSchema,
    totalUnit: z.enum(AMOUNT_UNITS),
    waterL: getWaterState(values).isStale ? staleAmountSchema : waterSchema,
    notes: longTextSchema,
  });
