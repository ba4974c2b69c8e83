import {
  createDecimalSchema,
  createTextSchema,
  decodeMessage,
} from '../../src/domain/formFields.js';

const getError = (schema, text) => decodeMessage(schema.safeParse(text).error.issues[0].message);

describe('createDecimalSchema', () => {
  const areaSchema = createDecimalSchema({ max: 10_000, isRequired: true });

  test('accepts the maximum', () => {
    expect(areaSchema.parse('10000')).toBe('10000');
  });

  test.each([
    ['10000.01', { key: 'error_number_max', params: { max: '10,000' } }],
    ['0', { key: 'error_number_zero' }],
    ['0,00', { key: 'error_number_zero' }],
    ['-1', { key: 'error_number_invalid' }],
    [' ', { key: 'error_required' }],
    [
      '1,500',
      { key: 'error_number_ambiguous', params: { text: '1,500', integer: '1500', decimal: '1.5' } },
    ],
  ])('refuses %j', (text, expectedError) => {
    expect(getError(areaSchema, text)).toEqual(expectedError);
  });

  test('parses an empty optional field as null', () => {
    expect(createDecimalSchema({ max: 1 }).parse('')).toBeNull();
  });

  test('accepts zero with allowsZero', () => {
    expect(createDecimalSchema({ max: 1, allowsZero: true }).parse('0')).toBe('0');
  });

  test('refuses a fraction with isInteger', () => {
    const schema = createDecimalSchema({ max: 10, isInteger: true });
    expect(getError(schema, '2.5').key).toBe('error_number_integer');
  });
});

describe('createTextSchema', () => {
  const schema = createTextSchema({ maxLength: 4 });

  test('trims before it checks the length', () => {
    expect(schema.parse(' peña ')).toBe('peña');
  });

  test('refuses text longer than maxLength', () => {
    expect(getError(schema, 'peñas')).toEqual({ key: 'error_too_long', params: { max: '4' } });
  });
});
