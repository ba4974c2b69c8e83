import fc from 'fast-check';
import { formatRoundedNumber } from '../../../src/domain/dose/amounts.js';
import { Decimal } from '../../../src/domain/dose/decimal.js';
import { calculateExactTotal, calculateTotal } from '../../../src/domain/dose/total.js';

const buildApplication = (dose, doseUnit, liveWeightKg) => ({
  dose,
  doseUnit,
  liveWeightKg,
  treatedQuantity: '1',
  treatedUnit: 'head',
});

test.each([
  ['1', 'mL/33kg', '2000', '60.61', 'mL'],
  ['1', 'mL/33kg', '50000', '1.52', 'L'],
  ['0.001', 'mL/33kg', '1', '0.00003', 'mL'],
  ['1', 'mL/kg', '1012.5', '1.0125', 'L'],
])('%s %s for %s kg gives a total of %s %s', (dose, doseUnit, liveWeightKg, value, unit) => {
  expect(calculateTotal(buildApplication(dose, doseUnit, liveWeightKg))).toEqual({ value, unit });
});

describe('any total', () => {
  const decimalArbitrary = fc
    .integer({ min: 1, max: 1_000_000 })
    .map((value) => new Decimal(value).div(1000).toFixed());
  const applicationArbitrary = fc
    .tuple(decimalArbitrary, fc.constantFrom('mL/33kg', 'g/7kg', 'mL/50kg'), decimalArbitrary)
    .map((inputs) => buildApplication(...inputs));
  const assertForEveryApplication = (checkApplication) =>
    fc.assert(fc.property(applicationArbitrary, checkApplication), { seed: 33, numRuns: 300 });

  test('is greater than zero', () => {
    assertForEveryApplication((application) => {
      expect(Number(calculateTotal(application).value)).toBeGreaterThan(0);
    });
  });

  test('is displayed as the same number as the exact total', () => {
    assertForEveryApplication((application) => {
      expect(formatRoundedNumber(calculateTotal(application).value)).toBe(
        formatRoundedNumber(calculateExactTotal(application).value),
      );
    });
  });
});
