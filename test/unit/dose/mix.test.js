import { formatAmount, formatLitres } from '../../../src/domain/dose/amounts.js';
import {
  EMPTY_CALCULATOR_FORM,
  parseCalculatorForm,
} from '../../../src/domain/dose/calculatorForm.js';
import { calculateMix, toEntryDraft } from '../../../src/domain/dose/mix.js';

/** Parses a dose such as `1.5 L/ha` and a quantity such as `12 ha` through the form's schema. */
const buildInputs = (doseText, quantityText, fields) => {
  const [dose, doseUnit] = doseText.split(' ');
  const [treatedQuantity, treatedUnit] = quantityText.split(' ');
  return parseCalculatorForm({
    ...EMPTY_CALCULATOR_FORM,
    dose,
    doseUnit,
    treatedQuantity,
    treatedUnit,
    ...fields,
  });
};

const describeGroup = (group) =>
  group && `${group.count} x ${formatAmount(group.product)} in ${formatLitres(group.waterL)}`;

describe('calculateMix', () => {
  test.each([
    ['1.5 L/ha', '12 ha', '200', '200', '18 L', '12 x 1.5 L in 200 L'],
    ['1.5 L/ha', '2.2 ha', '1000', '2000', '3.3 L', '2 x 1.65 L in 1,100 L'],
    ['250 mL/100L', '3 ha', '800', '2000', '6 L', '2 x 3 L in 1,200 L'],
    ['2 L/ha', '0.05 ha', '400', '200', '100 mL', '1 x 100 mL in 20 L'],
    ['0.075 L/ha', '1 ha', '300', '15', '75 mL', '20 x 3.75 mL in 15 L'],
    ['8 g/ha', '2.5 ha', '200', '20', '20 g', '25 x 0.8 g in 20 L'],
    ['1 L/ha', '1.1 ha', '200', '20', '1.1 L', '11 x 100 mL in 20 L'],
    ['300 g/100L', '4 ha', '1000', '2000', '12 kg', '2 x 6 kg in 2,000 L'],
    ['2 mL/L', '85 head', '4', '200', '680 mL', '2 x 340 mL in 170 L'],
  ])('divides %s on %s into equal loads', (dose, quantity, sprayVolume, tankL, ...expected) => {
    const { total, loads } = calculateMix(buildInputs(dose, quantity, { sprayVolume, tankL }));
    expect([formatAmount(total), describeGroup(loads.equal)]).toEqual(expected);
  });

  test.each([
    ['1.5 L/ha', '12 ha', '200', '200', '12 x 1.5 L in 200 L', null],
    ['1.5 L/ha', '2.2 ha', '1000', '2000', '1 x 3 L in 2,000 L', '1 x 300 mL in 200 L'],
    ['250 mL/100L', '3 ha', '800', '2000', '1 x 5 L in 2,000 L', '1 x 1 L in 400 L'],
    ['2 L/ha', '0.05 ha', '400', '200', null, '1 x 100 mL in 20 L'],
    ['1 L/ha', '1.1 ha', '200', '20', '11 x 100 mL in 20 L', null],
    ['2 mL/L', '85 head', '4', '200', '1 x 400 mL in 200 L', '1 x 280 mL in 140 L'],
  ])('divides %s on %s into full tanks', (dose, quantity, sprayVolume, tankL, ...expected) => {
    const { loads } = calculateMix(buildInputs(dose, quantity, { sprayVolume, tankL }));
    expect([describeGroup(loads.full), describeGroup(loads.partial)]).toEqual(expected);
  });

  test('ignores the tank and the spray volume without water', () => {
    const inputs = buildInputs('250 kg/ha', '3.5 ha', {
      hasWater: false,
      sprayVolume: '200',
      tankL: 'x',
    });
    expect(calculateMix(inputs)).toEqual({
      total: { value: '875', unit: 'kg' },
      waterL: null,
      productPerHead: null,
      loads: null,
    });
  });

  test('gives the product for each animal from its live weight', () => {
    const inputs = buildInputs('1 mL/50kg', '40 head', { liveWeightKg: '350' });
    expect(calculateMix(inputs)).toMatchObject({
      total: { value: '280', unit: 'mL' },
      productPerHead: { value: '7', unit: 'mL' },
    });
  });

  test('reads the spray volume of an area in m² as mL/m²', () => {
    expect(calculateMix(buildInputs('10 mL/L', '600 m2', { sprayVolume: '50' }))).toMatchObject({
      total: { value: '300', unit: 'mL' },
      waterL: '30',
      loads: null,
    });
  });

  test.each([
    ['2 L/ha', '500 m2', '100 mL'],
    ['30 g/m2', '0.5 ha', '150 kg'],
  ])('converts the area of %s on %s', (dose, quantity, expected) => {
    expect(formatAmount(calculateMix(buildInputs(dose, quantity)).total)).toBe(expected);
  });

  test('does not underflow on the smallest numbers that can be typed', () => {
    const smallest = `.${'0'.repeat(18)}1`;
    const inputs = buildInputs(`${smallest} mL/200L`, `${smallest} m2`, {
      sprayVolume: smallest,
      tankL: smallest,
    });
    expect(formatAmount(calculateMix(inputs).loads.equal.product)).toMatch(/[1-9]/);
  });
});

describe('toEntryDraft', () => {
  test('carries the unrounded total and the total water', () => {
    expect(toEntryDraft(buildInputs('0.75 L/ha', '1.5 ha', { sprayVolume: '200' }))).toEqual({
      dose: '0.75',
      doseUnit: 'L/ha',
      treatedQuantity: '1.5',
      treatedUnit: 'ha',
      liveWeightKg: null,
      waterL: '300',
      totalProduct: '1.125',
      totalUnit: 'L',
    });
  });

  test('bounds a non-terminating total', () => {
    const draft = toEntryDraft(buildInputs('1 mL/30kg', '1 head', { liveWeightKg: '100' }));
    expect(draft.totalProduct).toBe('3.333333333');
  });
});
