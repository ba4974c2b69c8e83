import fc from 'fast-check';
import { decodeMessage } from '../../../src/domain/formFields.js';
import { clientFormSchema, createEntrySchema } from '../../../src/domain/logbook/formSchemas.js';
import { getEditEntryValues } from '../../../src/domain/logbook/initialFormValues.js';
import { entryRowSchema } from '../../../src/domain/logbook/rowSchemas.js';
import { buildEntry, buildLogbook } from '../../support/logbookFactory.js';

const TODAY = '2027-01-05';

const listErrors = ({ error }) =>
  error?.issues.map(({ path, message }) => [path[0], decodeMessage(message).key]) ?? [];

const parseValues = (values) => createEntrySchema(values, TODAY).safeParse(values);
const parseChanges = (changes, columns) =>
  parseValues({ ...getEditEntryValues(buildEntry(columns)), ...changes });

test.each([
  ['  ', [['name', 'error_required']]],
  ['a'.repeat(80), []],
  ['a'.repeat(81), [['name', 'error_too_long']]],
])('client name %j gives the errors %j', (name, expectedErrors) => {
  const result = clientFormSchema.safeParse({ name, kind: 'ranch', notes: '' });
  expect(listErrors(result)).toEqual(expectedErrors);
});

test.each([
  ['clientId', '', 'error_required'],
  ['tradeName', '', 'error_required'],
  ['date', '', 'error_required'],
  ['date', '2027-01-06', 'logbook_date_future'],
  ['dose', '0', 'error_number_zero'],
  ['dose', '1,500', 'error_number_ambiguous'],
  ['treatedQuantity', '0', 'error_number_zero'],
  ['treatedQuantity', '10000.01', 'error_number_max'],
  ['totalProduct', '', 'error_required'],
  ['reentryHours', '-1', 'error_number_invalid'],
  ['preHarvestDays', '1000', 'error_number_max'],
])('entry field %s rejects %j', (name, text, expectedKey) => {
  expect(listErrors(parseChanges({ [name]: text }))).toEqual([[name, expectedKey]]);
});

test.each([
  ['totalProduct', '6.5'],
  ['waterL', '800'],
])('a stale %s blocks saving', (name, storedValue) => {
  const result = parseChanges({ treatedQuantity: '5' }, { [name]: storedValue });
  expect(listErrors(result)).toEqual([[name, 'logbook_amount_stale_error']]);
});

describe('for any accepted input', () => {
  const numberText = fc.stringMatching(/^ ?\d{0,3}[.,]?\d{1,2}$/);
  const intervalText = fc.oneof(numberText, fc.constantFrom('', 'noLimit', 'notOnLabel', 'never'));
  const columnsArbitrary = fc
    .record({
      tradeName: fc.string({ unit: 'grapheme' }),
      notes: fc.string({ unit: 'grapheme' }),
      dose: numberText,
      treatedQuantity: numberText,
      totalProduct: numberText,
      reentryHours: intervalText,
      milkWithdrawalDays: intervalText,
    })
    .map((changes) => parseChanges(changes).data)
    .filter(Boolean);
  const assertForAll = (predicate) =>
    fc.assert(fc.property(columnsArbitrary, predicate), { seed: 4 });

  test('the saved row passes the stored row schema', () => {
    assertForAll((columns) => {
      expect(entryRowSchema.safeParse(buildEntry(columns)).error).toBeUndefined();
    });
  });

  test('opening and saving the entry again changes nothing', () => {
    assertForAll((columns) => {
      expect(parseValues(getEditEntryValues(columns)).data).toEqual(columns);
    });
  });
});

test('the entry form accepts every seeded entry', () => {
  const { entries } = buildLogbook({ entryCount: 60, lastDate: TODAY });
  expect(entries.flatMap((entry) => listErrors(parseValues(getEditEntryValues(entry))))).toEqual(
    [],
  );
});
