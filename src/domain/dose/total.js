import { normalizeAmount } from './amounts.js';
import { Decimal } from './decimal.js';
import { parseDoseUnit } from './units.js';

/**
 * @typedef {object} Application - Numbers are decimal text, or null when unknown.
 * @property {string} dose - The amount of product per `doseUnit`.
 * @property {string} doseUnit - A stored dose unit.
 * @property {string} treatedQuantity - The area or the number of animals.
 * @property {'ha'|'m2'|'head'} treatedUnit - The unit of `treatedQuantity`.
 * @property {string} [liveWeightKg] - The live weight of one animal.
 * @property {string} [waterL] - The water of the whole application.
 */

const SQUARE_METRES_PER_HECTARE = 10_000;
/** Bounds a non-terminating total, such as one from 1 mL/30 kg, so that it fits a text field. */
const TOTAL_SIGNIFICANT_DIGITS = 10;

const toBasisSize = (quantity, unit) =>
  new Decimal(quantity).times(unit === 'ha' ? SQUARE_METRES_PER_HECTARE : 1);

/** Returns the size of the denominator of `doseUnit` in m², head, litres or kilograms. */
export const getDoseUnitSize = (doseUnit) => {
  const { basisQuantity, basisUnit } = parseDoseUnit(doseUnit);
  return toBasisSize(basisQuantity, basisUnit);
};

/** Returns the size of `application` on `basis` (m², head, litres or kilograms), or null. */
export const getApplicationSize = (application, basis) => {
  const { treatedQuantity, treatedUnit, liveWeightKg, waterL } = application;
  if (basis === 'water') return waterL ? new Decimal(waterL) : null;
  if (!treatedQuantity) return null;
  const treatedSize = toBasisSize(treatedQuantity, treatedUnit);
  if (treatedUnit !== 'head') return basis === 'area' ? treatedSize : null;
  if (basis === 'liveWeight') return liveWeightKg ? treatedSize.times(liveWeightKg) : null;
  return basis === 'head' ? treatedSize : null;
};

/** Returns the unrounded product `Amount` of an `Application`, or null when an input is missing. */
export const calculateExactTotal = (application) => {
  const { dose, doseUnit } = application;
  const { amountUnit, basis } = parseDoseUnit(doseUnit);
  const applicationSize = getApplicationSize(application, basis);
  if (!dose || !applicationSize) return null;
  const value = applicationSize.times(dose).div(getDoseUnitSize(doseUnit));
  return normalizeAmount({ value, unit: amountUnit });
};

/** Returns the product `Amount` to store for an `Application`, or null when an input is missing. */
export const calculateTotal = (application) => {
  const total = calculateExactTotal(application);
  if (!total) return null;
  return { ...total, value: new Decimal(total.value).prec(TOTAL_SIGNIFICANT_DIGITS).toFixed() };
};
