import mapValues from 'lodash-es/mapValues.js';
import memoize from 'lodash-es/memoize.js';
import truncate from 'lodash-es/truncate.js';
import { createCellParser } from './cellParsers.js';
import { findCorruption, normalizeCellText } from './cellText.js';
import { parseCsv } from './parseCsv.js';
import { readSourceFile } from './readSourceFile.js';
import { SourceError } from './SourceError.js';

const MAX_QUOTED_LENGTH = 80;

const quoteCell = (text) => JSON.stringify(truncate(text, { length: MAX_QUOTED_LENGTH }));

const readColumn = ({ fileName, isLossyEncoding, columnIndexes, rows }, column, columnName) => {
  // Memoized because most cells repeat: a product's use rows share their name, dose and method.
  const normalizeText = memoize(normalizeCellText);
  const texts = rows.map(({ cells }) => normalizeText(cells[columnIndexes[columnName]] ?? ''));
  const parseCell = createCellParser(column, texts);
  const readCell = memoize((text) => {
    const corruption = findCorruption(text, { type: column.type, isLossyEncoding });
    return corruption ? { reason: corruption } : parseCell(text);
  });
  const createError = (rowIndex, reason) =>
    new SourceError({ fileName, rowNumber: rows[rowIndex].rowNumber, columnName, reason });

  return texts.map((text, rowIndex) => {
    if (text === '' && column.isRequired) throw createError(rowIndex, 'a value is required');
    if (text === '') return null;
    const { value, reason } = readCell(text);
    if (reason) throw createError(rowIndex, `${quoteCell(text)} ${reason}`);
    return value;
  });
};

/**
 * Reads a CSV source table. A blank cell is null, a decimal is exact text and a date is ISO text.
 * @param {string} directory
 * @param {string} fileName
 * @param {Object<string, {type: 'text'|'decimal'|'date'|'enum', values?: string[],
 *   isRequired?: boolean, isOptionalColumn?: boolean}>} columns - `isRequired` forbids a blank
 *   cell; `isOptionalColumn` lets the file omit the column.
 * @returns {object[]} Rows keyed by column name, plus `rowNumber`.
 * @throws {SourceError} For a file or cell that is invalid or ambiguous.
 */
export const readTable = (directory, fileName, columns) => {
  const { text, isLossyEncoding } = readSourceFile(directory, fileName);
  const table = { fileName, isLossyEncoding, ...parseCsv(text, fileName, columns) };
  const valuesByColumn = mapValues(columns, (column, name) => readColumn(table, column, name));
  return table.rows.map(({ rowNumber }, rowIndex) => ({
    ...mapValues(valuesByColumn, (values) => values[rowIndex]),
    rowNumber,
  }));
};
