import Big from 'big.js';
import { z } from 'zod';
import { formatNumber, parseDecimal } from './numbers.js';

/** Encodes a translation key and its parameters as a validation message. */
const encodeMessage = (key, params) => JSON.stringify({ key, params });

/** Decodes a validation message: the result of `encodeMessage`, or a bare translation key. */
export const decodeMessage = (message) =>
  message.startsWith('{') ? JSON.parse(message) : { key: message };

/** Builds a schema from `parse(text)`, which returns `{value}` or `{message}`. */
const createFieldSchema = (isRequired, parse) =>
  z.string().transform((input, context) => {
    const text = input.trim();
    const emptyResult = isRequired ? { message: 'error_required' } : { value: null };
    const { value, message } = text === '' ? emptyResult : parse(text);
    if (!message) return value;
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  });

/** Creates the schema of a text field. Its output is the trimmed text, or null when empty. */
export const createTextSchema = ({ maxLength, isRequired = false }) =>
  createFieldSchema(isRequired, (text) =>
    text.length > maxLength
      ? { message: encodeMessage('error_too_long', { max: formatNumber(maxLength) }) }
      : { value: text },
  );

/** Creates the schema of a typed number. Its output is exact decimal text, or null when empty. */
export const createDecimalSchema = ({
  max,
  isRequired = false,
  allowsZero = false,
  isInteger = false,
}) =>
  createFieldSchema(isRequired, (text) => {
    const { value, error, readings } = parseDecimal(text);
    if (error === 'ambiguous') {
      const [integer, decimal] = readings;
      return { message: encodeMessage('error_number_ambiguous', { text, integer, decimal }) };
    }
    if (error) return { message: 'error_number_invalid' };
    if (value === '0' && !allowsZero) return { message: 'error_number_zero' };
    if (isInteger && value.includes('.')) return { message: 'error_number_integer' };
    if (new Big(value).gt(max)) {
      return { message: encodeMessage('error_number_max', { max: formatNumber(max) }) };
    }
    return { value };
  });
