import { getTotalState, getWaterState } from '../../../src/domain/logbook/formAmounts.js';
import { getEditEntryValues } from '../../../src/domain/logbook/initialFormValues.js';
import { buildEntry } from '../../support/logbookFactory.js';

const buildValues = (columns) => getEditEntryValues(buildEntry(columns));

describe('total', () => {
  const editedValues = buildValues({ dose: '1.5', treatedQuantity: '4', totalProduct: '6.5' });

  test('a stored total equal to the calculation follows it', () => {
    expect(buildValues().totalInputs).toBeNull();
  });

  test('a stored total that was edited opens unchanged and not stale', () => {
    expect(getTotalState(editedValues)).toMatchObject({
      current: { value: '6.5', unit: 'L' },
      calculated: { value: '6', unit: 'L' },
      isOverridden: true,
      isStale: false,
    });
  });

  test.each([
    { dose: '2' },
    { treatedQuantity: '5' },
    { doseUnit: 'mL/ha' },
    { doseUnit: 'mL/100L' },
  ])('an edited total is stale after %j', (changes) => {
    expect(getTotalState({ ...editedValues, ...changes }).isStale).toBe(true);
  });

  test.each([
    ['the dose is retyped in another notation', { dose: '1,50' }],
    ['water is added to a dose per hectare', { waterL: '800' }],
    ['the new inputs give that total', { dose: '1.3', treatedQuantity: '5' }],
  ])('an edited total is not stale when %s', (_name, changes) => {
    expect(getTotalState({ ...editedValues, ...changes }).isStale).toBe(false);
  });

  test('a total in litres cannot be confirmed for a dose in kilograms', () => {
    const values = { ...editedValues, doseUnit: 'kg/ha' };
    const { inputsKey } = getTotalState(values);
    expect(getTotalState({ ...values, totalInputs: inputsKey }).isStale).toBe(true);
  });
});

describe('water', () => {
  const values = buildValues({ treatedQuantity: '4', waterL: '800' });

  test('stored water is not stale', () => {
    expect(getWaterState(values).isStale).toBe(false);
  });

  test('a new area makes it stale and offers the same volume per hectare', () => {
    expect(getWaterState({ ...values, treatedQuantity: '5' })).toMatchObject({
      isStale: true,
      scaledL: '1000',
    });
  });

  test('water typed before any area is not stale', () => {
    const waterInputs = getWaterState({ ...values, treatedQuantity: '' }).inputs;
    expect(getWaterState({ ...values, waterInputs }).isStale).toBe(false);
  });
});
