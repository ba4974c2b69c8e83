import mapValues from 'lodash-es/mapValues.js';
import { z } from 'zod';
import { createDecimalSchema } from '../formFields.js';
import { DEFAULT_DOSE_UNIT, DOSE_UNIT_PATTERN, getDoseBasis, TREATED_UNITS } from './units.js';

/** The initial values of the fields that the calculator and the logbook share. */
export const EMPTY_DOSE_FIELDS = {
  dose: '',
  doseUnit: DEFAULT_DOSE_UNIT,
  treatedQuantity: '',
  treatedUnit: 'ha',
  liveWeightKg: '',
};

export const doseUnitSchema = z.string().regex(DOSE_UNIT_PATTERN);
export const treatedUnitSchema = z.enum(TREATED_UNITS);

/** The schema of a field that the current units hide: its text is ignored. */
export const hiddenFieldSchema = z.string().transform(() => null);

const doseSchema = createDecimalSchema({ max: 100_000, isRequired: true });
const liveWeightSchema = createDecimalSchema({ max: 2000, isRequired: true });
const TREATED_QUANTITY_SCHEMAS = {
  ha: createDecimalSchema({ max: 10_000, isRequired: true }),
  m2: createDecimalSchema({ max: 100_000_000, isRequired: true }),
  head: createDecimalSchema({ max: 1_000_000, isRequired: true, isInteger: true }),
};

/** Returns the zod shape of the shared dose fields, which depends on the selected units. */
export const getDoseFieldSchemas = ({ doseUnit, treatedUnit }) => ({
  dose: doseSchema,
  doseUnit: doseUnitSchema,
  treatedQuantity: TREATED_QUANTITY_SCHEMAS[treatedUnit],
  treatedUnit: treatedUnitSchema,
  liveWeightKg: getDoseBasis(doseUnit) === 'liveWeight' ? liveWeightSchema : hiddenFieldSchema,
});

/** Parses the shared dose fields of a form being typed. An empty or invalid field gives null. */
export const parseDoseFields = (values) =>
  mapValues(
    getDoseFieldSchemas(values),
    (schema, name) => schema.safeParse(values[name]).data ?? null,
  );
