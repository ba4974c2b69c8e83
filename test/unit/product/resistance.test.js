import fc from 'fast-check';
import { classifyRotation, formatGroups } from '../../../src/domain/resistance.js';
import { buildGroups, buildProduct } from './factory.js';

const buildWithGroups = (texts, hasAllGroups = true) =>
  buildProduct({ groups: buildGroups(...texts), hasAllGroups });

test.each([
  [['IRAC 1A'], ['IRAC 1B'], 'repeat'],
  [['IRAC 1A'], ['IRAC 11A'], 'distinct'],
  [['FRAC 3'], ['IRAC 3'], 'distinct'],
  [['HRAC 6', 'HRAC 24'], ['HRAC 24'], 'repeat'],
  [['IRAC UN'], ['IRAC UN'], 'exempt'],
  [['FRAC M01', 'FRAC 41'], ['FRAC M01'], 'exempt'],
  [['FRAC M01'], ['FRAC M02'], 'distinct'],
])('%j followed by %j is %s', (firstGroups, secondGroups, expected) => {
  expect(classifyRotation(buildWithGroups(firstGroups), buildWithGroups(secondGroups))).toBe(
    expected,
  );
});

test('an ingredient without a group makes a rotation unknown', () => {
  const partialProduct = buildWithGroups(['IRAC 4A'], false);
  expect(classifyRotation(buildWithGroups(['IRAC 3A']), partialProduct)).toBe('unknown');
});

test('a shared group is a repeat even when another group is unknown', () => {
  const partialProduct = buildWithGroups(['IRAC 3A'], false);
  expect(classifyRotation(buildWithGroups(['IRAC 3A']), partialProduct)).toBe('repeat');
});

test('the classification does not depend on the order of the products', () => {
  const product = fc
    .tuple(fc.subarray(['IRAC 1A', 'IRAC 1B', 'IRAC UN', 'FRAC 1', 'FRAC M01']), fc.boolean())
    .map((args) => buildWithGroups(...args));
  fc.assert(
    fc.property(product, product, (first, second) => {
      expect(classifyRotation(first, second)).toBe(classifyRotation(second, first));
    }),
    { seed: 31 },
  );
});

test('groups are formatted with their scheme', () => {
  expect(formatGroups(buildGroups('IRAC 1A', 'FRAC 3'))).toBe('IRAC 1A + FRAC 3');
});
