import Big from 'big.js';

const MAX_NUMBER_LENGTH = 20;

const POINT_DECIMAL = /^(\d+\.?\d*|\.\d+)$/;
const COMMA_DECIMAL = /^(\d+,\d*|,\d+)$/;
/** One comma and three digits, such as 1,500: a thousands separator or a decimal comma. */
const AMBIGUOUS_COMMA = /^[1-9]\d{0,2},\d{3}$/;
/** Groups share one separator: in 1 500,250 the comma would be a decimal comma. */
const GROUPED_THOUSANDS = /^[1-9]\d{0,2}([,\s])\d{3}(\1\d{3})*(\.\d*)?$/;

const toPlainDecimal = (text) => new Big(text).toFixed();

/**
 * Parses a non-negative decimal number as people type it.
 * @param {string} input - For example `1.5`, `1,5`, `.75` or `1,500.5`.
 * @returns {{value: string} | {error: 'empty'|'invalid'|'ambiguous', readings?: string[]}}
 */
export const parseDecimal = (input) => {
  const text = input.trim();
  if (text === '') return { error: 'empty' };
  if (text.length > MAX_NUMBER_LENGTH) return { error: 'invalid' };
  if (POINT_DECIMAL.test(text)) return { value: toPlainDecimal(text) };
  if (AMBIGUOUS_COMMA.test(text)) {
    const readings = [text.replace(',', ''), text.replace(',', '.')].map(toPlainDecimal);
    return { error: 'ambiguous', readings };
  }
  if (COMMA_DECIMAL.test(text)) return { value: toPlainDecimal(text.replace(',', '.')) };
  if (GROUPED_THOUSANDS.test(text)) return { value: toPlainDecimal(text.replace(/[,\s]/g, '')) };
  return { error: 'invalid' };
};

/** Groups thousands as in Mexico (1,234.5), keeping every decimal digit of `value`. */
export const formatNumber = (value) =>
  String(value).replace(/\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ','));
