import { parseDecimal } from '../../../src/domain/numbers.js';
import { foldText } from '../../../src/domain/text.js';
import { createCellError, splitList } from '../sourceCells.js';
import { NUMBER } from './labelText.js';

const STANDARD_UNITS = ['%', '% p/p', '% p/v', 'g/L', 'g/kg', 'mg/mL', 'UFC/g', 'UFC/mL'];
const FORMAT_HINT = 'write name|concentration|unit, and separate ingredients with ";"';
const MAX_PERCENTAGE = 100;

/** `Glifosato 360 g/L` or `Glifosato|41%|`: an item whose separators are missing. */
const UNSEPARATED_ITEM = new RegExp(
  String.raw`^([^|%/]+?)[\s|:]+(${NUMBER})\s?(%(?:\s?p/[pv])?|[a-z]+/[a-z]+)\|?$`,
  'i',
);

const toUnitKey = (unit) =>
  foldText(unit)
    .replace(/[\s.]/g, '')
    .replace(/^grs?\//, 'g/')
    .replace(/\/lts?$/, '/l');

const normalizeUnit = (unit) =>
  STANDARD_UNITS.find((standardUnit) => toUnitKey(standardUnit) === toUnitKey(unit)) ?? unit;

const splitFields = (item) =>
  (item.match(UNSEPARATED_ITEM)?.slice(1) ?? item.split('|')).map((field) => field.trim());

const readItem = (row, item) => {
  const createError = (reason) => createCellError(row, 'ingredients', `"${item}": ${reason}`);
  const [name, amount, unit, ...extraFields] = splitFields(item);
  if (!name || extraFields.length > 0 || (amount && !unit)) throw createError(FORMAT_HINT);
  if (!amount) return { name, concentration: null, concentrationUnit: null };

  const { value, readings } = parseDecimal(amount);
  if (readings) throw createError(`${amount} is ambiguous; write ${readings.join(' or ')}`);
  if (!(Number(value) > 0)) throw createError(`${amount} is not a number greater than 0`);
  if (unit === '%' && Number(value) > MAX_PERCENTAGE) throw createError(`${amount} exceeds 100 %`);
  return { name, concentration: value, concentrationUnit: normalizeUnit(unit) };
};

/** Returns `{name, concentration, concentrationUnit}` for each item of a sheet's `ingredients`. */
export const readSheetComposition = (row) =>
  splitList(row.ingredients, ';').map((item) => readItem(row, item));
