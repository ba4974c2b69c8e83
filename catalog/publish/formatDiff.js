import partition from 'lodash-es/partition.js';
import { formatNumber } from '../../src/domain/numbers.js';
import { RECORD_FIELD_LABELS, USE_FIELD_LABELS } from './diffCatalogs.js';

const FIELD_LABELS = { ...RECORD_FIELD_LABELS, ...USE_FIELD_LABELS };

/** An added or removed use shows the label's dose text, without the parts parsed from it. */
const USE_SUMMARY_FIELDS = [
  'doseText',
  'preHarvestDays',
  'grazingDays',
  'meatWithdrawalDays',
  'milkWithdrawalDays',
];

const indentLines = (lines) => lines.map((line) => `  ${line}`);

const formatProducts = (products) => {
  const tradeNames = products.map(({ tradeName }) => tradeName).join(', ');
  return `${tradeNames} (${products[0].record.registrationNo ?? 'no registration'})`;
};

const formatChange = ({ field, oldValue, newValue }) =>
  `${FIELD_LABELS[field]}: ${oldValue ?? '(blank)'} -> ${newValue ?? '(blank)'}`;

const formatUseName = ({ cropName, pestName, timing, method }) =>
  [cropName, pestName, timing, method].filter(Boolean).join(' / ');

const listUseValues = (use) =>
  USE_SUMMARY_FIELDS.filter((field) => use[field]).map(
    (field) => `${FIELD_LABELS[field]}: ${use[field]}`,
  );

/** The registry gives thousands of uses that name only a crop; those of one record share a line. */
const formatUses = (action, uses) => {
  const [cropOnlyUses, labelUses] = partition(
    uses,
    (use) => !use.pestName && listUseValues(use).length === 0,
  );
  const lines = labelUses.flatMap((use) => [
    `${action} use: ${formatUseName(use)}`,
    ...indentLines(listUseValues(use)),
  ]);
  if (cropOnlyUses.length === 0) return lines;
  return [...lines, `${action} crops: ${cropOnlyUses.map(({ cropName }) => cropName).join(', ')}`];
};

const formatAddedProduct = (product) => [
  `${formatProducts([product])}, category ${product.record.toxCategory}`,
  ...indentLines(formatUses('added', product.record.uses)),
];

const formatChangedRecord = ({ products, changes, addedUses, removedUses, changedUses }) => [
  formatProducts(products),
  ...indentLines([
    ...changes.map(formatChange),
    ...changedUses.flatMap(({ use, changes: useChanges }) => [
      formatUseName(use),
      ...indentLines(useChanges.map(formatChange)),
    ]),
    ...formatUses('removed', removedUses),
    ...formatUses('added', addedUses),
  ]),
];

const formatSection = (title, items, formatItem) => [
  `${title}: ${formatNumber(items.length)}`,
  ...indentLines(items.flatMap(formatItem)),
];

/** Formats the result of `diffCatalogs` for the editor. Every change is listed. */
export const formatDiff = (diff) =>
  [
    ...formatSection('Added products', diff.addedProducts, formatAddedProduct),
    ...formatSection('Withdrawn products', diff.withdrawnProducts, (product) =>
      formatProducts([product]),
    ),
    ...formatSection(
      'Renamed products',
      diff.renamedProducts,
      ({ before, after }) => `${before.tradeName} -> ${formatProducts([after])}`,
    ),
    ...formatSection('Changed records', diff.changedRecords, formatChangedRecord),
    `Changed tables: ${diff.changedTables.join(', ')}`,
  ].join('\n');
