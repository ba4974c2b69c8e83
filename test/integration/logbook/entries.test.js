import { deleteEntry, getEntry, listEntries } from '../../../src/services/logbook/entries.js';
import { recordIntervals } from '../../../src/services/logbook/recordIntervals.js';
import { findRepeatedGroup } from '../../../src/services/logbook/repeatedGroup.js';
import {
  buildClient,
  buildEntry,
  buildSite,
  insertLogbook,
  seedLogbook,
} from '../../support/logbookFactory.js';
import { createTestContext } from '../../support/testContext.js';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

const storeEntries = (...columnsList) =>
  insertLogbook(context.userDb, {
    clients: [buildClient()],
    sites: [buildSite()],
    entries: columnsList.map(buildEntry),
  });

const listIds = async (options) => {
  const entries = await listEntries(context, {
    clientId: 'client-1',
    limit: 10,
    offset: 0,
    ...options,
  });
  return entries.map((entry) => entry.id);
};

describe('entry list', () => {
  test('pages cover every entry once, newest first', async () => {
    const { entries } = await seedLogbook(context.userDb, { entryCount: 25, dayCount: 4 });
    const pages = await Promise.all([0, 10, 20].map((offset) => listIds({ offset })));
    expect(pages.flat()).toEqual(entries.map((entry) => entry.id).reverse());
  });

  test.each([
    ['site-1', 'on-site'],
    [null, 'no-site'],
  ])('siteId %s lists only its own entries', async (siteId, expectedId) => {
    await storeEntries({ id: 'on-site', siteId: 'site-1' }, { id: 'no-site' });
    expect(await listIds({ siteId })).toEqual([expectedId]);
  });

  test('a deleted entry leaves the others', async () => {
    await storeEntries({ id: 'first' }, { id: 'second' });
    await deleteEntry(context, 'first');
    expect(await listIds()).toEqual(['second']);
  });
});

describe('recordIntervals', () => {
  const UNKNOWN = { preHarvestDays: null };
  const intervals = { reentryHours: '24', preHarvestDays: '14' };

  const recordAndGetOther = async (otherColumns, includesSimilar) => {
    await storeEntries(UNKNOWN, { ...UNKNOWN, id: 'other', ...otherColumns });
    await recordIntervals(context, { entryId: 'entry-1', intervals, includesSimilar });
    return getEntry(context, 'other');
  };

  test('sets the intervals and the columns that status reads', async () => {
    await storeEntries(UNKNOWN);
    await recordIntervals(context, { entryId: 'entry-1', intervals });
    const { updatedAt, ...expectedColumns } = buildEntry(intervals);
    expect(await getEntry(context, 'entry-1')).toMatchObject(expectedColumns);
  });

  test('fills only the unknown intervals of a similar entry', async () => {
    expect(await recordAndGetOther({}, true)).toMatchObject({
      reentryHours: '12',
      preHarvestDays: '14',
    });
  });

  test('leaves a similar entry alone unless asked', async () => {
    expect(await recordAndGetOther({}, false)).toMatchObject(UNKNOWN);
  });

  test.each([
    { cropText: 'Sorgo' },
    { tradeName: 'Otro Ficticio' },
    { productId: 'other-registration' },
    { siteId: 'site-1' },
  ])('leaves alone an entry with %j', async (otherColumns) => {
    expect(await recordAndGetOther(otherColumns, true)).toMatchObject(UNKNOWN);
  });
});

describe('findRepeatedGroup', () => {
  const newEntry = {
    clientId: 'client-1',
    siteId: 'site-1',
    date: '2027-01-20',
    rotationKeys: 'IRAC 3|IRAC 4',
  };

  beforeEach(() => storeEntries({ siteId: 'site-1', rotationKeys: 'IRAC 15|IRAC 3' }));

  test('reports the shared group and the earlier application', async () => {
    expect(await findRepeatedGroup(context.userDb, newEntry)).toEqual({
      sharedKeys: ['IRAC 3'],
      tradeName: 'Producto Ficticio',
      date: '2027-01-05',
    });
  });

  test.each([
    ['the same number in another scheme', { rotationKeys: 'FRAC 3' }],
    ['a number that is a prefix of the earlier one', { rotationKeys: 'IRAC 1' }],
    ['a product without groups', { rotationKeys: null }],
    ['another site', { siteId: null }],
    ['an entry dated before the other', { date: '2027-01-04' }],
    ['an entry more than a year later', { date: '2028-01-20' }],
    ['the stored entry itself', { id: 'entry-1' }],
  ])('ignores %s', async (_name, columns) => {
    expect(await findRepeatedGroup(context.userDb, { ...newEntry, ...columns })).toBeNull();
  });
});
