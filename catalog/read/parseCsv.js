import findLastIndex from 'lodash-es/findLastIndex.js';
import mapValues from 'lodash-es/mapValues.js';
import maxBy from 'lodash-es/maxBy.js';
import Papa from 'papaparse';
import { toSearchKey } from '../../src/domain/text.js';
import { SourceError } from './SourceError.js';

const DELIMITERS = [',', ';', '\t'];
const MAX_HEADER_ROW_NUMBER = 20;

const hasText = (cell) => cell.trim() !== '';

/** Finds the delimiter and the row that give the most column names. Rows above it are titles. */
const findHeader = (text, columnNames) => {
  const columnKeys = columnNames.map(toSearchKey);
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse(text, { delimiter, preview: MAX_HEADER_ROW_NUMBER }).data.map((cells, rowIndex) => ({
      delimiter,
      cells,
      rowNumber: rowIndex + 1,
      matchCount: cells.filter((cell) => columnKeys.includes(toSearchKey(cell))).length,
    })),
  );
  return maxBy(
    candidates.filter(({ matchCount }) => matchCount > 0),
    'matchCount',
  );
};

/** Maps each column name to its cell index, which is -1 for an absent optional column. */
const getColumnIndexes = (header, columns, fileName) => {
  const headerKeys = header.cells.map(toSearchKey);
  return mapValues(columns, ({ isOptionalColumn }, columnName) => {
    const location = { fileName, rowNumber: header.rowNumber, columnName };
    const columnKey = toSearchKey(columnName);
    const index = headerKeys.indexOf(columnKey);
    if (index === -1 && !isOptionalColumn) {
      throw new SourceError({ ...location, reason: 'the header lacks this column' });
    }
    if (index !== headerKeys.lastIndexOf(columnKey)) {
      throw new SourceError({ ...location, reason: 'the header has this column twice' });
    }
    return index;
  });
};

/** A row with a surplus or missing delimiter would put its values under the wrong columns. */
const assertCellCounts = (rows, header, fileName) => {
  const namedCellCount = findLastIndex(header.cells, hasText) + 1;
  const row = rows.find(
    ({ cells }) => cells.length < namedCellCount || cells.length > header.cells.length,
  );
  if (!row) return;
  const reason =
    `the header has ${namedCellCount} cells and this row has ${row.cells.length}; give every ` +
    `column a cell, and put quotes around text that contains ${JSON.stringify(header.delimiter)}`;
  throw new SourceError({ fileName, rowNumber: row.rowNumber, reason });
};

/** Sorting a sheet together with its header moves data rows above it, where titles are ignored. */
const assertNoDataAboveHeader = (titleRows, header, requiredIndexes, fileName) => {
  const minFilledCount = Math.min(2, header.matchCount);
  const row = titleRows.find(
    ({ cells }) =>
      cells.filter(hasText).length >= minFilledCount &&
      requiredIndexes.every((index) => hasText(cells[index] ?? '')),
  );
  if (!row) return;
  const reason = `the row looks like data, but the header is in row ${header.rowNumber}; move the header above it`;
  throw new SourceError({ fileName, rowNumber: row.rowNumber, reason });
};

/**
 * Splits CSV text into the non-blank rows below its header.
 * @returns {{columnIndexes: Object<string, number>, rows: {cells: string[], rowNumber: number}[]}}
 */
export const parseCsv = (fileText, fileName, columns) => {
  const text = fileText.replace(/\r\n?/g, '\n');
  const columnNames = Object.keys(columns);
  const header = findHeader(text, columnNames);
  if (!header) {
    const reason = hasText(text)
      ? `the first ${MAX_HEADER_ROW_NUMBER} rows have no header with the columns ${columnNames.join(', ')}`
      : 'the file is empty';
    throw new SourceError({ fileName, reason });
  }
  const columnIndexes = getColumnIndexes(header, columns, fileName);

  const { data, errors } = Papa.parse(text, { delimiter: header.delimiter });
  if (errors.length > 0) {
    const reason = 'the quotes of a cell are unbalanced; write a quote inside quoted text as ""';
    throw new SourceError({ fileName, rowNumber: errors[0].row + 1, reason });
  }

  const filledRows = data
    .map((cells, rowIndex) => ({ cells, rowNumber: rowIndex + 1 }))
    .filter(({ cells }) => cells.some(hasText));
  const titleRows = filledRows.filter(({ rowNumber }) => rowNumber < header.rowNumber);
  const rows = filledRows.filter(({ rowNumber }) => rowNumber > header.rowNumber);
  const requiredIndexes = columnNames
    .filter((name) => columns[name].isRequired)
    .map((name) => columnIndexes[name]);
  assertNoDataAboveHeader(titleRows, header, requiredIndexes, fileName);
  assertCellCounts(rows, header, fileName);
  return { columnIndexes, rows };
};
