import sumBy from 'lodash-es/sumBy.js';

// Sizes are CSS pixels. The page is the printable area of US Letter landscape on iOS, which prints
// a pixel larger than Android does.
const PAGE_WIDTH = 920;
const PAGE_HEIGHT = 690;
const LINE_HEIGHT = 13;
const CELL_PADDING = 4;
const AVERAGE_CHARACTER_WIDTH = 4.8;
const UPPERCASE_CHARACTER_WIDTH = 7;
const TABLE_HEADER_HEIGHT = 55;

export const REPORT_HEADER_HEIGHT = 80;

/** Uses only CSS 2.1 layout, for old WebViews. Those without `@bottom-right` omit page numbers. */
export const REPORT_CSS = `
@page { size: letter landscape; margin: 10mm; @bottom-right { content: counter(page) " / " counter(pages); font: 9px Arial, sans-serif; } }
@media screen { body { padding: 10mm; } }
html { -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { margin: 0; background: #fff; color: #111; font: 10px/${LINE_HEIGHT}px Arial, Helvetica, sans-serif; word-wrap: break-word; }
header { margin-bottom: 12px; padding-bottom: 8px; border-bottom: 2px solid #06393c; }
h1 { margin: 0; color: #06393c; font-size: 20px; line-height: 26px; }
h2 { margin: 0; font-size: 14px; line-height: 19px; }
table { width: 100%; margin-bottom: 14px; border-collapse: collapse; table-layout: fixed; }
thead { display: table-header-group; }
section, thead, tbody, footer { page-break-inside: avoid; }
header + section { page-break-inside: auto; }
th, td { padding: ${CELL_PADDING}px; text-align: left; vertical-align: top; white-space: pre-wrap; }
th { color: #06393c; }
tbody { border-top: 1px solid #9bb; border-bottom: 1px solid #9bb; }
.continued { page-break-before: always; }
.title { background: #d2f0eb; font-size: 12px; }
.title span { float: right; max-width: 60%; margin-left: 12px; font-size: 10px; font-weight: normal; }
.emphasized div:first-child { font-weight: bold; }
.note { padding-top: 0; font-style: italic; }
.signature { display: inline-block; width: 28%; margin: 50px 5% 0 0; padding-top: 4px; border-top: 1px solid #111; }
`;

const estimateTextWidth = (text) => {
  const otherCount = text.replace(/[A-Z]/g, '').length;
  return (
    otherCount * AVERAGE_CHARACTER_WIDTH + (text.length - otherCount) * UPPERCASE_CHARACTER_WIDTH
  );
};

const estimateCellHeight = (lines, widthPercent) => {
  const width = (PAGE_WIDTH * widthPercent) / 100 - 2 * CELL_PADDING;
  const lineCount = sumBy(lines.join('\n').split('\n'), (line) =>
    Math.max(1, Math.ceil(estimateTextWidth(line) / width)),
  );
  return lineCount * LINE_HEIGHT + 2 * CELL_PADDING;
};

const estimateRowHeight = ({ cells, note }, columns) =>
  Math.max(...cells.map((lines, index) => estimateCellHeight(lines, columns[index].widthPercent))) +
  (note ? estimateCellHeight([note], 100 - columns[0].widthPercent) : 0);

/**
 * Splits `rows` (`{cells, note}`) into groups that each fit one page, by estimated height. WebKit
 * does not repeat a table's header on later pages, so each group is printed as its own table.
 * @param {object[]} rows - Each of `cells` is a list of text lines.
 * @param {object[]} columns - The `ReportColumn` of each cell.
 * @param {number} topOffset - The height already used on the first page.
 */
export const paginateRows = (rows, columns, topOffset) => {
  const pages = [[]];
  let usedHeight = topOffset + TABLE_HEADER_HEIGHT;
  for (const row of rows) {
    const rowHeight = estimateRowHeight(row, columns);
    if (usedHeight + rowHeight > PAGE_HEIGHT && pages.at(-1).length > 0) {
      pages.push([]);
      usedHeight = TABLE_HEADER_HEIGHT;
    }
    pages.at(-1).push(row);
    usedHeight += rowHeight;
  }
  return pages;
};
