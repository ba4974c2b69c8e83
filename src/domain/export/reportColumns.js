import { formatAmount, formatLitres } from '../dose/amounts.js';
import { formatDose, formatTreatedQuantity } from '../dose/units.js';
import { isNumericInterval, listIntervalFields } from '../logbook/intervals.js';
import { getSiteStatus } from '../logbook/siteStatus.js';
import { formatNumber } from '../numbers.js';
import { formatEntryInterval } from '../product/formatInterval.js';
import { joinParts } from '../product/formatProduct.js';
import { getIntervalNote } from '../product/uses.js';
import { formatToxicity } from './formatToxicity.js';

/**
 * @typedef {object} ReportColumn
 * @property {string} headerKey - The translation key of the header.
 * @property {number} widthPercent - The share of the table's width.
 * @property {boolean} [isEmphasized] - Whether the cell's first line is bold.
 * @property {Function} getLines - Given a row and the translator, returns the cell's lines of plain
 *   text. Empty lines are omitted.
 */

/** The earliest valid Date, at which every interval still has its end ahead. */
const MIN_DATE = new Date(-8.64e15);

const addLabel = (label, value) => value && `${label}: ${value}`;

const listIntervalLines = (entry, { t, formatDateTime }) => {
  const { restrictions } = getSiteStatus(
    { datedEntries: [entry], undatedEntries: [entry] },
    MIN_DATE,
  );
  const lines = listIntervalFields(entry).map((field) => {
    const { endsAt, hasUnknown } = restrictions.find((item) => item.field === field) ?? {};
    const endKey = hasUnknown ? 'report_until_at_least' : 'report_until';
    const endText = isNumericInterval(entry[field]) && `${t(endKey)} ${formatDateTime(endsAt)}`;
    const text = joinParts([formatEntryInterval(t, field, entry[field]), endText], ', ');
    return addLabel(t(`logbook_status_${field}`), text);
  });
  const note = getIntervalNote(entry);
  return [...lines, note && t('logbook_interval_label_text', { text: note })];
};

/** The `ReportColumn` list of a site's entries. */
export const ENTRY_COLUMNS = [
  {
    headerKey: 'logbook_date',
    widthPercent: 8.5,
    isEmphasized: true,
    getLines: (entry, { t, formatDate }) => [
      formatDate(entry.date),
      addLabel(t('report_end_time'), entry.endTime),
    ],
  },
  {
    headerKey: 'report_crop_and_pest',
    widthPercent: 12,
    getLines: (entry, { t }) => [
      entry.cropText,
      addLabel(t('logbook_field_variety'), entry.variety),
      entry.pestText,
    ],
  },
  {
    headerKey: 'product',
    widthPercent: 24,
    isEmphasized: true,
    getLines: (entry, { t }) => [
      entry.tradeName,
      !entry.productId && t('logbook_not_in_catalog'),
      entry.registrationNo,
      joinParts([entry.ingredients, entry.resistanceGroups]),
      joinParts([
        addLabel(t('report_category'), entry.toxPublished),
        formatToxicity(entry.toxCategory, t),
      ]),
      addLabel(t('report_lot'), entry.lotNumber),
    ],
  },
  {
    headerKey: 'report_dose_and_quantity',
    widthPercent: 9,
    getLines: (entry, { t }) => [
      formatDose(entry, t),
      formatTreatedQuantity(entry, t),
      entry.liveWeightKg && t('report_live_weight', { weight: formatNumber(entry.liveWeightKg) }),
    ],
  },
  {
    headerKey: 'dose_total',
    widthPercent: 9,
    isEmphasized: true,
    getLines: (entry, { t }) => [
      formatAmount({ value: entry.totalProduct, unit: entry.totalUnit }),
      entry.waterL && addLabel(t('report_water'), formatLitres(entry.waterL)),
    ],
  },
  { headerKey: 'report_intervals', widthPercent: 23.5, getLines: listIntervalLines },
  {
    headerKey: 'report_staff',
    widthPercent: 14,
    getLines: (entry, { t }) => [
      addLabel(t('report_applicator'), entry.applicator),
      addLabel(t('logbook_field_authorizedBy'), entry.authorizedBy),
    ],
  },
];

/** Returns the free text that is printed under an entry's cells, across the table. */
export const formatEntryNote = (entry, t) => {
  const conditions = ['method', 'equipment', 'weather'].map((field) =>
    addLabel(t(`logbook_field_${field}`), entry[field]),
  );
  return joinParts([joinParts(conditions), addLabel(t('logbook_notes'), entry.notes)], '\n');
};

/** The `ReportColumn` list of the result of `calculateProductTotals`. */
export const TOTAL_COLUMNS = [
  {
    headerKey: 'product',
    widthPercent: 25,
    isEmphasized: true,
    getLines: (row) => [row.name],
  },
  { headerKey: 'logbook_registration', widthPercent: 27, getLines: (row) => [row.registrationNo] },
  { headerKey: 'logbook_ingredients', widthPercent: 28, getLines: (row) => [row.ingredients] },
  {
    headerKey: 'logbook_entries',
    widthPercent: 9,
    getLines: (row) => [formatNumber(row.entryCount)],
  },
  {
    headerKey: 'dose_total',
    widthPercent: 11,
    isEmphasized: true,
    getLines: (row) => [formatAmount(row.total)],
  },
];
