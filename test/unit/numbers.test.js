import Big from 'big.js';
import fc from 'fast-check';
import { formatNumber, parseDecimal } from '../../src/domain/numbers.js';

describe('parseDecimal', () => {
  test.each([
    ['1,5', '1.5'],
    ['1.500', '1.5'],
    ['0,750', '0.75'],
    ['.75', '0.75'],
    ['1,500.5', '1500.5'],
    ['1,500,000', '1500000'],
    ['2 000', '2000'],
    [' 12. ', '12'],
    ['007', '7'],
    ['0.0000001', '0.0000001'],
  ])('reads %j as %s', (text, value) => {
    expect(parseDecimal(text)).toEqual({ value });
  });

  test('reports both readings of 1,500', () => {
    expect(parseDecimal('1,500')).toEqual({ error: 'ambiguous', readings: ['1500', '1.5'] });
  });

  test.each([
    '1/2',
    '1e3',
    '1.2.3',
    '-1',
    '.',
    '1.500,5',
    '1 5',
    '1 500,250',
    '2 L',
    '0x10',
    'Infinity',
    '9'.repeat(21),
  ])('refuses %j', (text) => {
    expect(parseDecimal(text)).toEqual({ error: 'invalid' });
  });

  test('returns plain decimal text or an error for any keypad input', () => {
    const keypadText = fc.string({ unit: fc.constantFrom(...'0123456789.,- ') });
    fc.assert(
      fc.property(keypadText, (text) => {
        const { value, error } = parseDecimal(text);
        expect(value ?? error).toMatch(/^(\d+(\.\d*[1-9])?|empty|invalid|ambiguous)$/);
      }),
      { seed: 4, numRuns: 1000 },
    );
  });

  test('reads a pre-filled value back unchanged', () => {
    fc.assert(
      fc.property(fc.nat(), (thousandths) => {
        const value = new Big(thousandths).div(1000).toFixed();
        expect(parseDecimal(value)).toEqual({ value });
      }),
      { seed: 4 },
    );
  });
});

describe('formatNumber', () => {
  test.each([
    ['1234.5', '1,234.5'],
    ['0.12345', '0.12345'],
    [1000000, '1,000,000'],
  ])('formats %j as %s', (value, expected) => {
    expect(formatNumber(value)).toBe(expected);
  });
});
