import fc from 'fast-check';
import {
  formatAmount,
  formatLitres,
  getBaseUnit,
  toBaseValue,
} from '../../../src/domain/dose/amounts.js';
import { Decimal } from '../../../src/domain/dose/decimal.js';
import { calculateMix } from '../../../src/domain/dose/mix.js';
import { parseDoseUnit } from '../../../src/domain/dose/units.js';

/** Covers the truncation of a non-terminating quotient. */
const TOLERANCE = '1e-50';

const createDecimalArbitrary = (max) =>
  fc.integer({ min: 1, max: max * 1000 }).map((value) => new Decimal(value).div(1000).toFixed());

const inputsArbitrary = fc.record({
  dose: createDecimalArbitrary(1000),
  doseUnit: fc.constantFrom('L/ha', 'g/ha', 'g/m2', 'mL/100L', 'kg/300L', 'mL/L'),
  treatedQuantity: createDecimalArbitrary(10_000),
  treatedUnit: fc.constantFrom('ha', 'm2'),
  sprayVolume: createDecimalArbitrary(3000),
  tankL: createDecimalArbitrary(5000),
});

/** Runs `checkPlan(groups, mix, inputs)` on both ways to divide each generated mix. */
const assertForEveryPlan = (checkPlan) =>
  fc.assert(
    fc.property(inputsArbitrary, (inputs) => {
      const mix = calculateMix(inputs);
      const { equal, full, partial } = mix.loads;
      checkPlan([equal], mix, inputs);
      checkPlan([full, partial].filter(Boolean), mix, inputs);
    }),
    { seed: 7, numRuns: 300 },
  );

const sumLoads = (groups, getValue) =>
  groups.reduce(
    (sum, group) => sum.plus(new Decimal(getValue(group)).times(group.count)),
    new Decimal(0),
  );

const isWithinTolerance = (actual, expected) => actual.minus(expected).abs().lt(TOLERANCE);

test('the product of the loads adds up to the total', () => {
  assertForEveryPlan((groups, { total }) => {
    const sum = sumLoads(groups, (group) => toBaseValue(group.product));
    expect(isWithinTolerance(sum, toBaseValue(total))).toBe(true);
  });
});

test('the water of the loads adds up to the total', () => {
  assertForEveryPlan((groups, { waterL }) => {
    const sum = sumLoads(groups, (group) => group.waterL);
    expect(isWithinTolerance(sum, waterL)).toBe(true);
  });
});

test('every load has the same concentration', () => {
  assertForEveryPlan((groups, { total, waterL }) => {
    for (const group of groups) {
      const concentration = toBaseValue(group.product).div(group.waterL);
      expect(isWithinTolerance(concentration, toBaseValue(total).div(waterL))).toBe(true);
    }
  });
});

test('the tank count is the smallest that holds the water', () => {
  assertForEveryPlan((groups, { waterL }, { tankL }) => {
    const capacityL = sumLoads(groups, () => tankL);
    expect(capacityL.gte(waterL)).toBe(true);
    expect(capacityL.minus(tankL).lt(waterL)).toBe(true);
  });
});

test('no load is displayed as zero', () => {
  assertForEveryPlan((groups) => {
    for (const group of groups) {
      expect(formatAmount(group.product)).toMatch(/[1-9]/);
      expect(formatLitres(group.waterL)).toMatch(/[1-9]/);
    }
  });
});

test('mass never becomes volume', () => {
  assertForEveryPlan((groups, _mix, { doseUnit }) => {
    const expectedUnit = getBaseUnit(parseDoseUnit(doseUnit).amountUnit);
    for (const group of groups) expect(getBaseUnit(group.product.unit)).toBe(expectedUnit);
  });
});
