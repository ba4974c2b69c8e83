import fc from 'fast-check';
import pickBy from 'lodash-es/pickBy.js';
import {
  alignCommonCrops,
  alignResidueLimits,
  findCommonUse,
  findDifferences,
} from '../../../src/domain/product/comparison.js';
import { buildGroups, buildLimit, buildProduct, buildUse } from './factory.js';

const CROP_IDS = ['ajo', 'chile', 'maiz', 'papa'];

const buildWithCrops = (cropIds) =>
  buildProduct({ uses: cropIds.map((cropId) => buildUse({ cropId })) });

const buildLimits = (cropIds) => cropIds.map((cropId) => buildLimit({ cropId }));

const listIds = (crops) => crops.map(({ id }) => id);

test.each([
  [{ types: ['insecticide', 'acaricide'] }, { types: ['acaricide', 'insecticide'] }, []],
  [{ toxPublished: '4' }, { toxPublished: 'III' }, ['toxicity']],
  [{ groups: buildGroups('FRAC 3') }, { groups: buildGroups('IRAC 3') }, ['groups']],
  [
    { ingredients: [{ id: 'ficticina', concentration: '10' }] },
    { ingredients: [{ id: 'ficticina', concentration: '20' }] },
    ['ingredients'],
  ],
])('%j and %j differ in %j', (firstFields, secondFields, expectedAttributes) => {
  const differences = findDifferences([buildProduct(firstFields), buildProduct(secondFields)]);
  expect(Object.keys(pickBy(differences))).toEqual(expectedAttributes);
});

test('the common crops are the intersection of both crop lists', () => {
  fc.assert(
    fc.property(fc.subarray(CROP_IDS), fc.shuffledSubarray(CROP_IDS), (firstIds, secondIds) => {
      const commonCrops = alignCommonCrops([firstIds, secondIds].map(buildWithCrops));
      expect(listIds(commonCrops)).toEqual(firstIds.filter((id) => secondIds.includes(id)));
    }),
    { seed: 34 },
  );
});

test('the requested crop comes first', () => {
  const [firstCrop] = alignCommonCrops([CROP_IDS, CROP_IDS].map(buildWithCrops), 'maiz');
  expect(firstCrop.id).toBe('maiz');
});

test.each([
  [{}, false],
  [{ preHarvestDays: '7' }, true],
])('a common crop whose second use has %j is different: %s', (columns, isDifferent) => {
  const products = [buildUse(), buildUse(columns)].map((use) => buildProduct({ uses: [use] }));
  expect(alignCommonCrops(products)).toMatchObject([{ isDifferent }]);
});

describe('findCommonUse', () => {
  const commonCrops = alignCommonCrops([
    buildProduct({ uses: [buildUse({ pestId: 'picudo' }), buildUse()] }),
    buildProduct({ uses: [buildUse()] }),
  ]);

  test('keeps only the rows of the requested pest', () => {
    expect(findCommonUse(commonCrops, { cropId: 'maiz', pestId: 'trips' })).toMatchObject({
      sides: [[buildUse()], [buildUse()]],
      isDifferent: false,
    });
  });

  test('is null when one product lacks the pest', () => {
    expect(findCommonUse(commonCrops, { cropId: 'maiz', pestId: 'picudo' })).toBeNull();
  });
});

test('residue limits on both sides come before those on one side', () => {
  const crops = alignResidueLimits([['ajo', 'papa'], ['papa']].map(buildLimits));
  expect(listIds(crops)).toEqual(['papa', 'ajo']);
});
