import memoize from 'lodash-es/memoize.js';
import { z } from 'zod';
import { createDecimalSchema } from '../formFields.js';
import { EMPTY_DOSE_FIELDS, getDoseFieldSchemas, hiddenFieldSchema } from './doseFields.js';
import { getLabelPrefill } from './labelDose.js';
import { getDoseBasis } from './units.js';

const MAX_VOLUME = 100_000;

export const EMPTY_CALCULATOR_FORM = {
  ...EMPTY_DOSE_FIELDS,
  hasWater: true,
  sprayVolume: '',
  tankL: '',
};

/** Tells whether the water fields apply. Only a dose per area lets the user choose `hasWater`. */
export const isWaterUsed = ({ doseUnit, hasWater }) => {
  const basis = getDoseBasis(doseUnit);
  return basis === 'water' || (basis === 'area' && hasWater);
};

const createCalculatorSchema = (values) => {
  const createVolumeSchema = (isRequired) =>
    isWaterUsed(values) ? createDecimalSchema({ max: MAX_VOLUME, isRequired }) : hiddenFieldSchema;
  return z.object({
    ...getDoseFieldSchemas(values),
    sprayVolume: createVolumeSchema(getDoseBasis(values.doseUnit) === 'water'),
    tankL: createVolumeSchema(false),
  });
};

/** Returns the schema that parses the form `values` into calculator inputs. */
export const getCalculatorSchema = memoize(createCalculatorSchema, (values) =>
  [getDoseBasis(values.doseUnit), values.treatedUnit, values.hasWater].join(),
);

/** Returns the calculator inputs, or null when a field is invalid or a required one is empty. */
export const parseCalculatorForm = (values) =>
  getCalculatorSchema(values).safeParse(values).data ?? null;

/**
 * Returns the form `values` with the dose of the catalog row `use`, or with no dose when the row
 * has none to pre-fill. The quantity and spray volume are cleared if their unit has to change.
 */
export const applyLabelUse = (values, use) => {
  const prefill = getLabelPrefill(use);
  if (!prefill) return { ...values, dose: '' };
  const isSameKind = (prefill.treatedUnit === 'head') === (values.treatedUnit === 'head');
  const hasTypedQuantity = values.treatedQuantity !== '' || values.sprayVolume !== '';
  if (isSameKind && hasTypedQuantity) {
    return { ...values, ...prefill, treatedUnit: values.treatedUnit };
  }
  return { ...values, ...prefill, treatedQuantity: '', sprayVolume: '' };
};

/** Returns the form values of a stored preset. */
export const toPresetFormValues = (preset) => ({
  dose: preset.dose,
  doseUnit: preset.doseUnit,
  treatedQuantity: preset.treatedQuantity,
  treatedUnit: preset.treatedUnit,
  liveWeightKg: preset.liveWeightKg ?? '',
  hasWater: Boolean(preset.sprayVolume ?? preset.tankL),
  sprayVolume: preset.sprayVolume ?? '',
  tankL: preset.tankL ?? '',
});
