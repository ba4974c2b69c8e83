import fs from 'node:fs';
import path from 'node:path';
import mapValues from 'lodash-es/mapValues.js';
import Papa from 'papaparse';
import { parseDecimal } from '../../src/domain/numbers.js';
import { foldText } from '../../src/domain/text.js';
import { SourceError } from './SourceError.js';

const CELL_PARSERS = {
  text: (text) => text,
  decimal: (text) => parseDecimal(text).value,
  date: (text) => text.match(/^\d{4}(-\d{2}){0,2}$/)?.[0],
  enum: (text, { values }) => values.find((value) => foldText(value) === foldText(text)),
};

/**
 * Reads a CSV source table. A blank cell is null, a decimal is exact text and a date is ISO text.
 * @param {string} directory
 * @param {string} fileName
 * @param {Object<string, {type: 'text'|'decimal'|'date'|'enum', values?: string[],
 *   isRequired?: boolean, isOptionalColumn?: boolean}>} columns - `isRequired` forbids a blank
 *   cell; `isOptionalColumn` lets the file omit the column.
 * @returns {object[]} Rows keyed by column name, plus `rowNumber`.
 */
export const readTable = (directory, fileName, columns) => {
  const [header, ...rows] = Papa.parse(fs.readFileSync(path.join(directory, fileName), 'utf8'), {
    delimiter: ',',
    skipEmptyLines: true,
  }).data;

  return rows.map((cells, index) => {
    const rowNumber = index + 2;
    const values = mapValues(columns, (column, columnName) => {
      const text = cells[header.indexOf(columnName)]?.trim() ?? '';
      if (text === '' && !column.isRequired) return null;
      const value = CELL_PARSERS[column.type](text, column);
      if (value) return value;
      const reason = `"${text}" is not a valid ${column.type} value`;
      throw new SourceError({ fileName, rowNumber, columnName, reason });
    });
    return { ...values, rowNumber };
  });
};
