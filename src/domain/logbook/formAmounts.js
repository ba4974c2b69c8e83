import { getBaseUnit, toBaseValue } from '../dose/amounts.js';
import { Decimal } from '../dose/decimal.js';
import { EMPTY_DOSE_FIELDS, parseDoseFields } from '../dose/doseFields.js';
import { calculateTotal } from '../dose/total.js';
import { parseDoseUnit } from '../dose/units.js';
import { parseDecimal } from '../numbers.js';

/** The entry form values that `parseApplication` reads. */
export const APPLICATION_FIELDS = [...Object.keys(EMPTY_DOSE_FIELDS), 'waterL'];

/**
 * The values that `getTotalState` reads. `totalInputs` is null while the total follows the
 * calculation, and otherwise the `inputsKey` at which the user set it.
 */
export const TOTAL_FIELDS = [...APPLICATION_FIELDS, 'totalProduct', 'totalUnit', 'totalInputs'];

/**
 * The values that `getWaterState` reads. `waterInputs` is the `{treatedQuantity, treatedUnit}` at
 * which the user set the water.
 */
export const WATER_FIELDS = [...APPLICATION_FIELDS, 'waterInputs'];

const WATER_SIGNIFICANT_DIGITS = 6;

const parsePositive = (text) => {
  const { value } = parseDecimal(text);
  return value && value !== '0' ? value : null;
};

const isSameAmount = (first, second) =>
  getBaseUnit(first.unit) === getBaseUnit(second.unit) &&
  toBaseValue(first).eq(toBaseValue(second));

/** Parses the `Application` in entry form values. An empty or invalid field gives null. */
export const parseApplication = (values) => ({
  ...parseDoseFields(values),
  waterL: parsePositive(values.waterL),
});

/**
 * Compares the form's total with the calculated one. It is stale, and blocks saving, when the user
 * set it before its inputs last changed, or when it is a mass for a dose by volume or the reverse.
 */
export const getTotalState = (values) => {
  const application = parseApplication(values);
  const { amountUnit, basis } = parseDoseUnit(values.doseUnit);
  const inputsKey = JSON.stringify({
    ...application,
    waterL: basis === 'water' ? application.waterL : null,
  });
  const calculated = calculateTotal(application);
  const value = parsePositive(values.totalProduct);
  const current = value && { value, unit: values.totalUnit };
  const matchesCalculated = Boolean(current && calculated && isSameAmount(current, calculated));
  const hasValidUnit = getBaseUnit(values.totalUnit) === getBaseUnit(amountUnit);
  const isOverridden = values.totalInputs !== null && !matchesCalculated;
  const isOutdated = values.totalInputs !== inputsKey || !hasValidUnit;
  const isStale = Boolean(current) && isOverridden && isOutdated;
  return { calculated, current, inputsKey, amountUnit, hasValidUnit, isOverridden, isStale };
};

/**
 * Tells whether the water was set for another area or number of animals, which blocks saving.
 * `scaledL` is the same spray volume on the current quantity, when the unit is unchanged.
 */
export const getWaterState = (values) => {
  const { treatedQuantity, treatedUnit, waterL } = parseApplication(values);
  const inputs = { treatedQuantity, treatedUnit };
  const previous = values.waterInputs;
  if (!waterL || !treatedQuantity || !previous?.treatedQuantity) return { inputs, isStale: false };
  if (previous.treatedUnit !== treatedUnit) return { inputs, waterL, isStale: true };
  const scaledL = new Decimal(waterL)
    .times(treatedQuantity)
    .div(previous.treatedQuantity)
    .prec(WATER_SIGNIFICANT_DIGITS)
    .toFixed();
  return { inputs, waterL, scaledL, isStale: previous.treatedQuantity !== treatedQuantity };
};

/** Returns the `totalInputs` and `waterInputs` under which the initial `values` are not stale. */
export const getInitialAmountInputs = (values) => {
  const { calculated, current, inputsKey } = getTotalState(values);
  const followsCalculation =
    !current || (current.value === calculated?.value && current.unit === calculated.unit);
  return {
    totalInputs: followsCalculation ? null : inputsKey,
    waterInputs: getWaterState(values).inputs,
  };
};
