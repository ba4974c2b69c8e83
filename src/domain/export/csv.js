import memoize from 'lodash-es/memoize.js';
import Papa from 'papaparse';
import { TOX_CATEGORIES } from '../catalog/constants.js';
import { formatDoseUnit, TREATED_UNITS } from '../dose/units.js';
import { hasIntervalField, INTERVAL_FIELDS, isNumericInterval } from '../logbook/intervals.js';
import { formatEntryInterval } from '../product/formatInterval.js';
import { getIntervalNote } from '../product/uses.js';
import { formatToxicity } from './formatToxicity.js';

const NEWLINE = '\r\n';
/** Papa Parse's default pattern misses a formula that contains a line break or follows a space. */
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;
/** Text that certainly needs no escaping, such as a date or a number. Papa Parse is slow to call. */
const PLAIN_TEXT_PATTERN = /^\w[\w.:/-]*$/;

/** A numeric interval stays a number. An interval that does not apply to the entry is blank. */
const formatIntervalCell = (entry, field, t) => {
  const value = entry[field];
  if (isNumericInterval(value)) return value;
  return hasIntervalField(entry, field) ? formatEntryInterval(t, field, value) : null;
};

const buildLookup = (keys, getText) => Object.fromEntries(keys.map((key) => [key, getText(key)]));

/** Returns pairs of a header's translation key and `getCell(entry)`. */
const createColumns = (t) => {
  const signalWords = buildLookup(TOX_CATEGORIES, (category) => formatToxicity(category, t));
  const treatedUnits = buildLookup(TREATED_UNITS, (unit) => t(`dose_treated_unit_${unit}`));
  const formatUnit = memoize((doseUnit) => formatDoseUnit(doseUnit, t));
  return [
    ['logbook_date', (entry) => entry.date],
    ['logbook_field_endTime', (entry) => entry.endTime],
    ['logbook_client', (entry) => entry.clientName],
    ['logbook_site', (entry) => entry.siteName ?? t('logbook_no_site')],
    ['logbook_crop', (entry) => entry.cropText],
    ['logbook_field_variety', (entry) => entry.variety],
    ['logbook_field_pestText', (entry) => entry.pestText],
    ['product', (entry) => entry.tradeName],
    [
      'export_product_source',
      (entry) => t(entry.productId ? 'export_from_catalog' : 'logbook_not_in_catalog'),
    ],
    ['logbook_registration', (entry) => entry.registrationNo],
    ['logbook_ingredients', (entry) => entry.ingredients],
    ['logbook_groups', (entry) => entry.resistanceGroups],
    ['export_tox_category', (entry) => entry.toxPublished],
    ['export_signal_word', (entry) => signalWords[entry.toxCategory]],
    ['logbook_field_lotNumber', (entry) => entry.lotNumber],
    ['dose_label', (entry) => entry.dose],
    ['dose_unit_title', (entry) => formatUnit(entry.doseUnit)],
    ['export_treated_quantity', (entry) => entry.treatedQuantity],
    ['export_treated_unit', (entry) => treatedUnits[entry.treatedUnit]],
    ['export_live_weight', (entry) => entry.liveWeightKg],
    ['dose_total', (entry) => entry.totalProduct],
    ['export_total_unit', (entry) => entry.totalUnit],
    ['export_water', (entry) => entry.waterL],
    ...INTERVAL_FIELDS.map((field) => [
      `export_${field}`,
      (entry) => formatIntervalCell(entry, field, t),
    ]),
    ['export_interval_text', getIntervalNote],
    ['logbook_field_method', (entry) => entry.method],
    ['logbook_field_equipment', (entry) => entry.equipment],
    ['logbook_field_weather', (entry) => entry.weather],
    ['logbook_field_applicator', (entry) => entry.applicator],
    ['logbook_field_authorizedBy', (entry) => entry.authorizedBy],
    ['logbook_notes', (entry) => entry.notes],
  ];
};

const escapeCell = (text) =>
  PLAIN_TEXT_PATTERN.test(text)
    ? text
    : Papa.unparse([[text]], { escapeFormulae: FORMULA_PATTERN });

/** Returns the start of the CSV file: the byte order mark and the translated header record. */
export const buildCsvHeader = (t) => {
  const cells = createColumns(t).map(([headerKey]) => escapeCell(t(headerKey)));
  return Papa.BYTE_ORDER_MARK + cells.join(',') + NEWLINE;
};

/** Returns one CSV record for each of `entries`: stored rows with `clientName` and `siteName`. */
export const buildCsvRecords = (entries, t) => {
  const cellGetters = createColumns(t).map(([, getCell]) => getCell);
  // Most values repeat from entry to entry, so each distinct one is escaped only once.
  const cellsByText = new Map();
  const getEscapedCell = (text) => {
    let cell = cellsByText.get(text);
    if (cell === undefined) {
      cell = escapeCell(text);
      cellsByText.set(text, cell);
    }
    return cell;
  };
  const buildRecord = (entry) =>
    cellGetters.map((getCell) => {
      const text = getCell(entry);
      return text ? getEscapedCell(text) : '';
    });
  return entries.map((entry) => buildRecord(entry).join(',') + NEWLINE).join('');
};
