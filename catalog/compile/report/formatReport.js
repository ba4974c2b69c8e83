import groupBy from 'lodash-es/groupBy.js';
import lowerCase from 'lodash-es/lowerCase.js';
import sortBy from 'lodash-es/sortBy.js';
import { formatNumber } from '../../../src/domain/numbers.js';

const formatSection = (title, lines) => [title, ...lines.map((line) => `  ${line}`)].join('\n');

const formatCounts = (counts) =>
  Object.entries(counts).map(([name, count]) => `${lowerCase(name)}: ${formatNumber(count)}`);

const formatCoverage = ([name, { count, total }]) => {
  const percentage = total > 0 ? ` (${((100 * count) / total).toFixed(1)}%)` : '';
  return `${lowerCase(name)}: ${formatNumber(count)} of ${formatNumber(total)}${percentage}`;
};

const getLineKey = ({ fileName, columnName, message }) => [fileName, columnName, message].join();

const formatLine = (sameEntries) => {
  const [{ fileName, columnName, message }] = sameEntries;
  const rowNumbers = [...new Set(sameEntries.map(({ rowNumber }) => rowNumber))];
  const rows = `${rowNumbers.length === 1 ? 'row' : 'rows'} ${rowNumbers.join(' ')}`;
  return `${fileName}, ${rows}${columnName ? `, column ${columnName}` : ''}: ${message}`;
};

/** Entries that differ only in their row share a line. */
const formatEntries = (entries) =>
  Object.values(groupBy(sortBy(entries, ['fileName', 'rowNumber']), getLineKey)).map(formatLine);

/** Formats the report of `compileCatalog` as text, with the summary figures last. */
export const formatReport = ({
  omissions,
  conflicts,
  warnings,
  counts,
  productsByType,
  coverage,
}) =>
  [
    formatSection(`Left out (${omissions.length})`, formatEntries(omissions)),
    formatSection(`Conflicts (${conflicts.length})`, formatEntries(conflicts)),
    formatSection(`Warnings (${warnings.length})`, formatEntries(warnings)),
    formatSection('Counts', formatCounts(counts)),
    formatSection('Products by type', formatCounts(productsByType)),
    formatSection('Coverage', Object.entries(coverage).map(formatCoverage)),
  ].join('\n\n');
