import { normalizeLabelText, NUMBER, parseCertainDecimal } from './labelText.js';

const LITRE = 'l|lts?|litros?';
const KILOGRAM = 'kgs?|kilos?|kilogramos?';
const UNIT_SPELLINGS = {
  L: LITRE,
  mL: String.raw`mls?|c\.?c|cm3|mililitros?`,
  kg: KILOGRAM,
  g: 'g|grs?|gramos?',
};

const DOSE = new RegExp(
  String.raw`^(?:de )?(?<amounts>[\d.,].*?) ?(?<unit>${Object.values(UNIT_SPELLINGS).join('|')})\.?` +
    String.raw`(?: ?/ ?| (?:por|en|x)(?: cada)? | cada )(?<basis>.+)$`,
);
const BASIS_PATTERNS = {
  hectare: /^(?:ha|hectarea)$/,
  water: new RegExp(String.raw`^(${NUMBER})? ?(?:${LITRE})\.?(?: (?:de )?agua)?$`),
  liveWeight: new RegExp(
    String.raw`^(${NUMBER})? ?(?:${KILOGRAM})\.? (?:de )?(?:peso(?: vivo| corporal)?|p\.?v)$`,
  ),
};
const RANGE_SEPARATOR = / ?- ?| a /;
const LIST_SEPARATOR = /, | y /;
/** `1,2 y 3` is either three values or 1.2 and 3. */
const AMBIGUOUS_LIST = /^[1-9]\d*,\d+ y \d+$/;

/** In `1.500 mL/ha` and `400 g/1.000 L`, the point may group thousands, as it does in Spain. */
const AMBIGUOUS_POINT = /(?<![\d,.])[1-9]\d{0,2}\.\d{3}(?!\d)/;
const SMALL_UNITS = ['mL', 'g'];

const OTHER_DOSE = {
  doseBasis: 'other',
  doseMin: null,
  doseMax: null,
  doseAmountUnit: null,
  doseBasisQuantity: null,
};

const isPositive = (value) => Number(value) > 0;

/** Returns the ascending values of `2`, `1 - 2` or `1.0, 1.5 y 2.0`, otherwise null. */
const parseAmounts = (text, unit) => {
  if (AMBIGUOUS_LIST.test(text)) return null;
  if (SMALL_UNITS.includes(unit) && AMBIGUOUS_POINT.test(text)) return null;
  const isList = text.includes(' y ');
  const items = text.split(isList ? LIST_SEPARATOR : RANGE_SEPARATOR);
  // "100 150" is a range that lost its dash as likely as it is a number with grouped thousands.
  if ((!isList && items.length > 2) || items.some((item) => item.includes(' '))) return null;
  const values = items.map(parseCertainDecimal);
  const isAscending = values
    .slice(1)
    .every((value, index) => Number(value) >= Number(values[index]));
  return values.every(isPositive) && isAscending ? values : null;
};

const parseUnit = (text) =>
  Object.keys(UNIT_SPELLINGS).find((unit) => new RegExp(`^(${UNIT_SPELLINGS[unit]})$`).test(text));

const parseBasis = (text) => {
  if (AMBIGUOUS_POINT.test(text)) return null;
  for (const [doseBasis, pattern] of Object.entries(BASIS_PATTERNS)) {
    const match = text.match(pattern);
    const doseBasisQuantity = match && parseCertainDecimal(match[1] ?? '1');
    if (isPositive(doseBasisQuantity)) return { doseBasis, doseBasisQuantity };
  }
  return null;
};

/**
 * Parses a label's dose into the dose columns of `uses`. The whole text must be one amount, range
 * or list per hectare, volume of water or live weight; anything else has the basis `other`.
 */
export const parseDose = (doseText) => {
  const groups = normalizeLabelText(doseText).match(DOSE)?.groups;
  if (!groups) return OTHER_DOSE;
  const doseAmountUnit = parseUnit(groups.unit);
  const amounts = parseAmounts(groups.amounts, doseAmountUnit);
  const basis = parseBasis(groups.basis);
  if (!amounts || !basis) return OTHER_DOSE;
  return { ...basis, doseMin: amounts[0], doseMax: amounts.at(-1), doseAmountUnit };
};
