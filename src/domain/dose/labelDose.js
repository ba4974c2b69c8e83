import { getBaseUnit, toBaseValue } from './amounts.js';
import { Decimal } from './decimal.js';
import { getApplicationSize, getDoseUnitSize } from './total.js';
import { getTreatedUnits, parseDoseUnit } from './units.js';

const BASIS_UNITS = { hectare: 'ha', water: 'L', liveWeight: 'kg' };
const TREATED_UNITS_BY_CROP_KIND = { plant: 'ha', site: 'm2', animal: 'head' };
const STANDARD_WATER_L = '100';
const MAX_PREFILL_DECIMAL_PLACES = 4;

/** Rescales `value` from the basis quantity on the label to `basisQuantity`. */
const rescaleDose = (value, use, basisQuantity) =>
  new Decimal(value).times(basisQuantity).div(use.doseBasisQuantity);

/** A dilution is restated per 100 L, unless it is per litre or the result would need rounding. */
const chooseBasisQuantity = (use) => {
  if (use.doseBasis === 'hectare') return '1';
  if (use.doseBasis === 'liveWeight' || use.doseBasisQuantity === '1') return use.doseBasisQuantity;
  const isExact = [use.doseMin, use.doseMax]
    .map((value) => rescaleDose(value, use, STANDARD_WATER_L))
    .every((dose) => dose.eq(dose.round(MAX_PREFILL_DECIMAL_PLACES)));
  return isExact ? STANDARD_WATER_L : use.doseBasisQuantity;
};

/** Returns `{min, max, doseUnit}` of a catalog use row, or null when its dose is not parsed. */
export const getLabelRange = (use) => {
  const basisUnit = BASIS_UNITS[use?.doseBasis];
  if (!basisUnit) return null;
  const basisQuantity = chooseBasisQuantity(use);
  return {
    min: rescaleDose(use.doseMin, use, basisQuantity).toFixed(),
    max: rescaleDose(use.doseMax, use, basisQuantity).toFixed(),
    doseUnit: `${use.doseAmountUnit}/${basisQuantity === '1' ? '' : basisQuantity}${basisUnit}`,
  };
};

/**
 * Returns the form values `{dose, doseUnit, treatedUnit}` for the minimum dose of a catalog use
 * row, or null when its dose is not parsed. `use.cropKind` selects the treated unit of a dilution.
 */
export const getLabelPrefill = (use) => {
  const range = getLabelRange(use);
  if (!range) return null;
  const treatedUnits = getTreatedUnits(range.doseUnit);
  const cropUnit = TREATED_UNITS_BY_CROP_KIND[use.cropKind];
  const treatedUnit = treatedUnits.includes(cropUnit) ? cropUnit : treatedUnits[0];
  return { dose: range.min, doseUnit: range.doseUnit, treatedUnit };
};

/** Converts the dose of `application` to `targetUnit`, or returns null when an input is missing. */
const convertDose = (application, targetUnit) => {
  const source = parseDoseUnit(application.doseUnit);
  const target = parseDoseUnit(targetUnit);
  const isSameBasis = source.basis === target.basis;
  const sourceSize = isSameBasis ? 1 : getApplicationSize(application, source.basis);
  const targetSize = isSameBasis ? 1 : getApplicationSize(application, target.basis);
  if (!sourceSize || !targetSize) return null;

  // A single division keeps a dose that equals a range limit exact.
  const numerator = toBaseValue({ value: application.dose, unit: source.amountUnit })
    .times(sourceSize)
    .times(getDoseUnitSize(targetUnit));
  const denominator = toBaseValue({ value: '1', unit: target.amountUnit })
    .times(targetSize)
    .times(getDoseUnitSize(application.doseUnit));
  return numerator.div(denominator);
};

/**
 * Compares the dose of an `Application` with the range of a catalog use row.
 * @returns {{status: 'within'|'below'|'above'|'dimensionMismatch'|'notConvertible', range: object,
 *   equivalentDose?: string} | null} `equivalentDose` is in `range.doseUnit`. Null without a dose
 *   or a parsed range.
 */
export const checkDoseRange = (use, application) => {
  const range = getLabelRange(use);
  if (!range || !application.dose) return null;
  const { amountUnit } = parseDoseUnit(application.doseUnit);
  if (getBaseUnit(amountUnit) !== getBaseUnit(use.doseAmountUnit)) {
    return { status: 'dimensionMismatch', range };
  }
  const dose = convertDose(application, range.doseUnit);
  if (!dose) return { status: 'notConvertible', range };
  const comparison = { range, equivalentDose: dose.toFixed() };
  if (dose.lt(range.min)) return { status: 'below', ...comparison };
  if (dose.gt(range.max)) return { status: 'above', ...comparison };
  return { status: 'within', ...comparison };
};
