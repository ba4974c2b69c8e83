import { z } from 'zod';
import { createTextSchema } from '../formFields.js';
import { formatLitres } from './amounts.js';
import { parseCalculatorForm, toPresetFormValues } from './calculatorForm.js';
import { doseUnitSchema, treatedUnitSchema } from './doseFields.js';
import { SPRAY_UNITS } from './mix.js';
import { areUnitsCompatible, formatDose, formatTreatedQuantity } from './units.js';

const MAX_PRESET_NAME_LENGTH = 80;

export const presetFormSchema = z.object({
  name: createTextSchema({ maxLength: MAX_PRESET_NAME_LENGTH, isRequired: true }),
});

const decimalText = z.string().regex(/^\d+(\.\d+)?$/);

const isCalculable = (preset) =>
  areUnitsCompatible(preset.doseUnit, preset.treatedUnit) &&
  parseCalculatorForm(toPresetFormValues(preset)) !== null;

/** A stored `calcPresets` row. Its numbers follow the rules of the calculator's form. */
export const presetRowSchema = z
  .object({
    id: z.string().min(1),
    name: z.string().min(1).max(MAX_PRESET_NAME_LENGTH),
    productId: z.string().nullable(),
    useId: z.string().nullable(),
    tradeName: z.string().nullable(),
    dose: decimalText,
    doseUnit: doseUnitSchema,
    treatedQuantity: decimalText,
    treatedUnit: treatedUnitSchema,
    liveWeightKg: decimalText.nullable(),
    tankL: decimalText.nullable(),
    sprayVolume: decimalText.nullable(),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
  })
  .refine(isCalculable, {
    message: 'The preset is not a valid calculator input',
    when: ({ issues }) => issues.length === 0,
  });

/** Tells whether `preset` was saved for another product or use row than the selected one. */
export const isPresetConflicting = (preset, { productId, useId }) =>
  Boolean(productId) &&
  (preset.productId !== productId || (Boolean(useId) && preset.useId !== useId));

/** Summarizes the values of a preset, or of parsed calculator inputs, in one line. */
export const describePreset = (preset, t) => {
  const { sprayVolume, tankL, treatedUnit } = preset;
  const parts = [formatDose(preset, t), formatTreatedQuantity(preset, t)];
  if (sprayVolume) {
    const volume = formatDose({ dose: sprayVolume, doseUnit: SPRAY_UNITS[treatedUnit] }, t);
    parts.push(t('preset_spray_volume', { volume }));
  }
  if (tankL) parts.push(t('preset_tank', { volume: formatLitres(tankL) }));
  return parts.join(' · ');
};
