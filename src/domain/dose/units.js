import { formatNumber } from '../numbers.js';

export const DEFAULT_DOSE_UNIT = 'L/ha';

export const TREATED_UNITS = ['ha', 'm2', 'head'];

/** Matches a stored dose unit, such as `L/ha`, `g/m2`, `mL/head`, `mL/100L` or `mL/50kg`. */
export const DOSE_UNIT_PATTERN =
  /^(L|mL|kg|g)\/(?:(ha|m2|head)|((?=[\d.]*[1-9])\d+(?:\.\d+)?)?(L|kg))$/;

const BASES_BY_UNIT = { ha: 'area', m2: 'area', head: 'head', L: 'water', kg: 'liveWeight' };

const TREATED_UNITS_BY_BASIS = {
  area: ['ha', 'm2'],
  head: ['head'],
  liveWeight: ['head'],
  water: TREATED_UNITS,
};

/**
 * Parses a stored dose unit: `mL/100L` gives
 * `{amountUnit: 'mL', basis: 'water', basisQuantity: '100', basisUnit: 'L'}`.
 */
export const parseDoseUnit = (doseUnit) => {
  const match = DOSE_UNIT_PATTERN.exec(doseUnit);
  if (!match) throw new Error(`Invalid doseUnit: ${doseUnit}`);
  const [, amountUnit, treatedUnit, basisQuantity = '1', measuredUnit] = match;
  const basisUnit = treatedUnit ?? measuredUnit;
  return { amountUnit, basis: BASES_BY_UNIT[basisUnit], basisQuantity, basisUnit };
};

/** Returns what `doseUnit` is measured against: `area`, `head`, `water` or `liveWeight`. */
export const getDoseBasis = (doseUnit) => parseDoseUnit(doseUnit).basis;

/** Returns the treated units that `doseUnit` can be applied to, the default first. */
export const getTreatedUnits = (doseUnit) => TREATED_UNITS_BY_BASIS[getDoseBasis(doseUnit)];

/** Tells whether a dose in `doseUnit` can be applied to a quantity in `treatedUnit`. */
export const areUnitsCompatible = (doseUnit, treatedUnit) =>
  getTreatedUnits(doseUnit).includes(treatedUnit);

/** Formats a stored dose unit with the translate function `t`: `mL/100 L`, `g/m²`, `mL/cabeza`. */
export const formatDoseUnit = (doseUnit, t) => {
  const { amountUnit, basisQuantity, basisUnit } = parseDoseUnit(doseUnit);
  if (TREATED_UNITS.includes(basisUnit)) return `${amountUnit}/${t(`dose_per_${basisUnit}`)}`;
  if (basisQuantity === '1') return `${amountUnit}/${basisUnit}`;
  return `${amountUnit}/${formatNumber(basisQuantity)} ${basisUnit}`;
};

/** Formats a dose as it was typed, without rounding: `350 mL/ha`. */
export const formatDose = ({ dose, doseUnit }, t) =>
  `${formatNumber(dose)} ${formatDoseUnit(doseUnit, t)}`;

/** Formats a treated quantity: `2.5 ha`, `600 m²`, `85 cabezas`. */
export const formatTreatedQuantity = ({ treatedQuantity, treatedUnit }, t) => {
  const unitKey = treatedQuantity === '1' ? 'dose_per' : 'dose_treated_unit';
  return `${formatNumber(treatedQuantity)} ${t(`${unitKey}_${treatedUnit}`)}`;
};
