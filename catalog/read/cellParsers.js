import Big from 'big.js';
import uniq from 'lodash-es/uniq.js';
import { parseDecimal } from '../../src/domain/numbers.js';
import { toSearchKey } from '../../src/domain/text.js';
import { DATE_ORDERS, parseDate } from './parseDate.js';

/** A spreadsheet writes a small number in this form: 5E-05. */
const EXPONENT_NOTATION = /^\d([.,]\d+)?e[+-]\d{1,2}$/i;

const parseDecimalCell = (text) => {
  if (EXPONENT_NOTATION.test(text)) return { value: new Big(text.replace(',', '.')).toFixed() };
  const { value, error, readings } = parseDecimal(text);
  if (error === 'ambiguous')
    return { reason: `can mean ${readings.join(' or ')}; write one of these` };
  if (error) return { reason: 'is not a number such as 0.5, without a sign or unit' };
  return { value };
};

const createEnumParser = ({ values }) => {
  const valuesByKey = new Map(values.map((value) => [toSearchKey(value), value]));
  return (text) => {
    const value = valuesByKey.get(toSearchKey(text));
    return value ? { value } : { reason: `is not one of ${values.join(', ')}` };
  };
};

const getValidOrders = (text) => DATE_ORDERS.filter((order) => parseDate(text, order));

/** Returns the one order that a column's dates prove (31/01/2024 is day first), or else both. */
const inferDateOrders = (columnTexts) => {
  const validOrders = uniq(columnTexts).map(getValidOrders);
  const provenOrders = uniq(validOrders.filter((orders) => orders.length === 1).flat());
  return provenOrders.length === 1 ? provenOrders : DATE_ORDERS;
};

const createDateParser = (_column, columnTexts) => {
  const orders = inferDateOrders(columnTexts);
  return (text) => {
    const readings = uniq(orders.map((order) => parseDate(text, order)).filter(Boolean));
    if (readings.length === 1) return { value: readings[0] };
    const problem = readings.length === 0 ? 'is not a date' : `can mean ${readings.join(' or ')}`;
    return { reason: `${problem}; format the column as YYYY-MM-DD` };
  };
};

const PARSER_FACTORIES = {
  text: () => (text) => ({ value: text }),
  decimal: () => parseDecimalCell,
  enum: createEnumParser,
  date: createDateParser,
};

/**
 * Creates the parser for the non-blank cells of one column.
 * @param {{type: string, values?: string[]}} column
 * @param {string[]} columnTexts - Every cell of the column.
 * @returns {(text: string) => {value: string} | {reason: string}}
 */
export const createCellParser = (column, columnTexts) =>
  PARSER_FACTORIES[column.type](column, columnTexts);
