import escape from 'lodash-es/escape.js';
import groupBy from 'lodash-es/groupBy.js';
import partition from 'lodash-es/partition.js';
import { sortByName } from '../logbook/sortByName.js';
import { joinParts } from '../product/formatProduct.js';
import { calculateProductTotals } from './productTotals.js';
import { ENTRY_COLUMNS, formatEntryNote, TOTAL_COLUMNS } from './reportColumns.js';
import { paginateRows, REPORT_CSS, REPORT_HEADER_HEIGHT } from './reportLayout.js';

/** The report holds text typed by the user, so its WebView may run and load nothing. */
const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'";

const SIGNATURE_KEYS = ['report_signature_technician', 'report_signature_client', 'logbook_date'];

const renderEach = (items, renderItem) => items.map(renderItem).join('');

const renderCell = (lines, { isEmphasized }) =>
  `<td${isEmphasized ? ' class="emphasized"' : ''}>` +
  `${renderEach(lines, (line) => `<div>${escape(line)}</div>`)}</td>`;

const renderRow = ({ cells, note }, columns) => `<tbody>
  <tr>${renderEach(cells, (lines, index) => renderCell(lines, columns[index]))}</tr>
  ${note ? `<tr><td></td><td class="note" colspan="${columns.length - 1}">${escape(note)}</td></tr>` : ''}
</tbody>`;

const renderTable = ({ title, caption, columns, items, formatNote, topOffset = 0 }, translator) => {
  const { t } = translator;
  const rows = items.map((item) => ({
    cells: columns.map((column) => column.getLines(item, translator).filter(Boolean)),
    note: formatNote?.(item, t),
  }));
  const pages = paginateRows(rows, columns, topOffset);
  return renderEach(pages, (pageRows, index) => {
    const pageTitle = pages.length > 1 ? `${title} (${index + 1}/${pages.length})` : title;
    return `<section${index > 0 ? ' class="continued"' : ''}><table>
      ${renderEach(columns, (column) => `<col style="width: ${column.widthPercent}%">`)}
      <thead>
        <tr><th class="title" colspan="${columns.length}"><span>${escape(caption)}</span>${escape(pageTitle)}</th></tr>
        <tr>${renderEach(columns, (column) => `<th>${escape(t(column.headerKey))}</th>`)}</tr>
      </thead>
      ${renderEach(pageRows, (row) => renderRow(row, columns))}
    </table></section>`;
  });
};

/** Groups entries by site, in alphabetical order and with those that have no site last. */
const groupBySite = (entries, t) => {
  const [siteEntries, otherEntries] = partition(entries, 'siteId');
  const sites = sortByName(
    Object.values(groupBy(siteEntries, 'siteId')).map((items) => ({
      name: items[0].siteName,
      items,
    })),
  );
  if (otherEntries.length === 0) return sites;
  return [...sites, { name: t('logbook_no_site'), items: otherEntries }];
};

/**
 * Builds the HTML of the PDF report: a table for each site, product totals and signature lines.
 * @param {object} report - `clientName`, `startDate`, `endDate`, `createdAt` (a Date), and
 *   `entries`: stored rows with `siteName`, in chronological order.
 * @param {object} translator - The result of `createTranslator`.
 */
export const buildReportHtml = (report, translator) => {
  const { clientName, startDate, endDate, createdAt, entries } = report;
  const { t, language, formatDate, formatDateTime } = translator;
  const period = `${formatDate(startDate)} – ${formatDate(endDate)}`;
  const caption = joinParts([clientName, period]);
  const summary = joinParts([
    period,
    t('logbook_entry_count', { count: entries.length }),
    t('report_created', { date: formatDateTime(createdAt) }),
  ]);
  const siteTables = groupBySite(entries, t).map(({ name, items }, index) => ({
    title: name,
    columns: ENTRY_COLUMNS,
    items,
    formatNote: formatEntryNote,
    topOffset: index === 0 ? REPORT_HEADER_HEIGHT : 0,
  }));
  const totalsTable = {
    title: t('report_totals'),
    columns: TOTAL_COLUMNS,
    items: calculateProductTotals(entries),
  };

  return `<!DOCTYPE html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
  <title>${escape(joinParts([t('report_title'), clientName]))}</title>
  <style>${REPORT_CSS}</style>
</head>
<body>
  <header><h1>${escape(t('report_title'))}</h1><h2>${escape(clientName)}</h2>${escape(summary)}</header>
  ${renderEach([...siteTables, totalsTable], (table) => renderTable({ ...table, caption }, translator))}
  <footer>
    <div><b>${escape(joinParts([clientName, summary]))}</b></div>
    <div>${escape(t('report_footnote'))}</div>
    ${renderEach(SIGNATURE_KEYS, (key) => `<div class="signature">${escape(t(key))}</div>`)}
  </footer>
</body>
</html>`;
};
