import { formatNumber } from '../numbers.js';
import { Decimal } from './decimal.js';

/** @typedef {{value: string, unit: 'L'|'mL'|'kg'|'g'}} Amount - `value` is decimal text. */

const UNITS = {
  L: { baseUnit: 'mL', factor: 1000 },
  mL: { baseUnit: 'mL', factor: 1 },
  kg: { baseUnit: 'g', factor: 1000 },
  g: { baseUnit: 'g', factor: 1 },
};
const LARGE_UNITS = { mL: 'L', g: 'kg' };

const DISPLAY_DECIMAL_PLACES = 2;
const LONG_DECIMAL_PATTERN = /^\d+\.\d{5,}$/;
const MIN_ROUNDED_VALUE = '0.01';
const SMALL_VALUE_SIGNIFICANT_DIGITS = 2;

/** Returns `mL` for a unit of volume and `g` for a unit of mass. */
export const getBaseUnit = (unit) => UNITS[unit].baseUnit;

/** Returns the value of `amount` in its base unit, as a `Decimal`. */
export const toBaseValue = ({ value, unit }) => new Decimal(value).times(UNITS[unit].factor);

/** Expresses `amount` in L or kg, or in mL or g when it is below one of those. Does not round. */
export const normalizeAmount = (amount) => {
  const baseValue = toBaseValue(amount);
  const baseUnit = getBaseUnit(amount.unit);
  const largeUnit = LARGE_UNITS[baseUnit];
  const unit = baseValue.gte(UNITS[largeUnit].factor) ? largeUnit : baseUnit;
  return { value: baseValue.div(UNITS[unit].factor).toFixed(), unit };
};

const roundForDisplay = (value) => {
  const decimal = new Decimal(value);
  const rounded = decimal.lt(MIN_ROUNDED_VALUE)
    ? decimal.prec(SMALL_VALUE_SIGNIFICANT_DIGITS)
    : decimal.round(DISPLAY_DECIMAL_PLACES);
  return rounded.toFixed();
};

/** Formats `value` with two decimal places, or two significant digits when it is below 0.01. */
export const formatRoundedNumber = (value) => formatNumber(roundForDisplay(value));

/** Formats a calculated `value` for a text input: 1.125 stays exact, 60.6060… gives `60.61`. */
export const formatInputNumber = (value) =>
  LONG_DECIMAL_PATTERN.test(value) ? roundForDisplay(value) : value;

/** Formats an `Amount` for display: 0.00375 L gives `3.75 mL`. */
export const formatAmount = (amount) => {
  const { value, unit } = normalizeAmount(amount);
  return `${formatRoundedNumber(value)} ${unit}`;
};

/** Formats a volume given in litres. */
export const formatLitres = (value) => formatAmount({ value, unit: 'L' });
