import fc from 'fast-check';
import omit from 'lodash-es/omit.js';
import sortBy from 'lodash-es/sortBy.js';
import { listIntervals } from '../../../src/domain/product/intervals.js';
import {
  groupByCrop,
  groupByDose,
  hasConditionalDoses,
  selectCrop,
} from '../../../src/domain/product/uses.js';
import { buildProduct, buildUse } from './factory.js';

const PEST_COLUMNS = ['id', 'pestId', 'pestName'];

describe('groupByDose', () => {
  const variation = fc.oneof(
    fc.constant({}),
    ...Object.keys(omit(buildUse(), [...PEST_COLUMNS, 'cropId', 'cropName', 'cropKind'])).map(
      (column) => fc.record({ [column]: fc.constantFrom('0', '7') }),
    ),
  );
  const useList = fc
    .array(variation, { maxLength: 30 })
    .map((rows) => rows.map((columns, id) => buildUse({ id, pestId: `pest-${id}`, ...columns })));

  test('keeps every use exactly once', () => {
    fc.assert(
      fc.property(useList, (uses) => {
        expect(sortBy(groupByDose(uses, 'pest-3').flat(), 'id')).toEqual(uses);
      }),
      { seed: 32 },
    );
  });

  test('folds only uses that differ in nothing but the pest', () => {
    fc.assert(
      fc.property(useList, (uses) => {
        for (const doseUses of groupByDose(uses)) {
          const directions = doseUses.map((use) => JSON.stringify(omit(use, PEST_COLUMNS)));
          expect(new Set(directions).size).toBe(1);
        }
      }),
      { seed: 33 },
    );
  });

  test('starts with the requested pest and its dose', () => {
    const uses = [
      buildUse({ pestId: 'trips' }),
      buildUse({ pestId: 'pulgon', doseText: '2 L/ha' }),
      buildUse({ pestId: 'picudo', doseText: '2 L/ha' }),
    ];
    expect(groupByDose(uses, 'picudo')).toEqual([[uses[2], uses[1]], [uses[0]]]);
  });
});

describe('selectCrop', () => {
  const crops = groupByCrop([
    buildUse({ cropId: 'ajo' }),
    buildUse({ cropId: 'chile', pestId: 'picudo' }),
    buildUse({ cropId: 'maiz', pestId: null }),
  ]);

  test.each([
    [{}, 'ajo'],
    [{ cropId: null, pestId: null }, 'ajo'],
    [{ pestId: 'picudo' }, 'chile'],
    [{ cropId: 'maiz', pestId: 'picudo' }, 'maiz'],
  ])('%j selects %s', (params, expectedId) => {
    expect(selectCrop(crops, params).id).toBe(expectedId);
  });

  test('a crop that the product lacks selects no other crop', () => {
    expect(selectCrop(crops, { cropId: 'papa' })).toBeNull();
  });
});

test('two doses for one pest are conditional', () => {
  expect(hasConditionalDoses([buildUse(), buildUse({ doseText: '2 L/ha' })])).toBe(true);
});

test('different doses for different pests are not conditional', () => {
  const uses = [buildUse(), buildUse({ pestId: 'picudo', doseText: '2 L/ha' })];
  expect(hasConditionalDoses(uses)).toBe(false);
});

test.each([
  [{}, ['interval_reentry', 'interval_pre_harvest']],
  [{ grazingDays: '0' }, ['interval_reentry', 'interval_pre_harvest', 'interval_grazing']],
  [{ cropId: 'pastizales-y-potreros' }, ['interval_reentry', 'interval_grazing']],
  [{ cropKind: 'animal' }, ['interval_meat', 'interval_milk']],
])('a use with %j lists %j', (columns, expectedKeys) => {
  const intervals = listIntervals(buildProduct(), buildUse(columns));
  expect(intervals.map(({ labelKey }) => labelKey)).toEqual(expectedKeys);
});
