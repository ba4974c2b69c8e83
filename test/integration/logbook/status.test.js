/** @jest-environment ./test/support/timeZoneEnvironment.js */
import fc from 'fast-check';
import keyBy from 'lodash-es/keyBy.js';
import mapValues from 'lodash-es/mapValues.js';
import {
  parseLocalDateTime,
  shiftLocalDate,
  toLocalDate,
  toLocalTime,
} from '../../../src/domain/dates.js';
import { TREATMENT_KINDS } from '../../../src/domain/logbook/constants.js';
import { INTERVAL_FIELDS } from '../../../src/domain/logbook/intervals.js';
import { buildSiteStatuses, getSiteStatus } from '../../../src/domain/logbook/siteStatus.js';
import pigIntervalsMigration from '../../../src/models/migrations/004-pig-intervals.js';
import dependentIntervalsMigration from '../../../src/models/migrations/005-dependent-intervals.js';
import { loadEntryFormValues } from '../../../src/services/logbook/entryFormData.js';
import { recordIntervals } from '../../../src/services/logbook/recordIntervals.js';
import { getStatusRows } from '../../../src/services/logbook/statusRows.js';
import {
  buildClient,
  buildEntry,
  buildSite,
  CATTLE_COLUMNS,
  insertLogbook,
} from '../../support/logbookFactory.js';
import { createTestContext } from '../../support/testContext.js';

let context;

beforeAll(async () => {
  context = await createTestContext();
});

const parseLocal = (text) => parseLocalDateTime(...text.split(' '));

const storeEntries = async (columnsList) => {
  const entries = columnsList.map((columns, index) =>
    buildEntry({ id: `entry-${index}`, siteId: 'site-1', ...columns }),
  );
  await context.userDb.execute('DELETE FROM clients');
  await insertLogbook(context.userDb, { clients: [buildClient()], sites: [buildSite()], entries });
  return entries;
};

const loadStatuses = async (now, clientId) =>
  buildSiteStatuses(
    await getStatusRows(context.userDb, { today: toLocalDate(now), clientId }),
    now,
  );

/** Maps each interval field of a site to its local end when running, and otherwise to its state. */
const summarizeSite = (site) =>
  mapValues(keyBy(site.restrictions, 'field'), ({ state, endsAt, hasUnknown }) =>
    endsAt
      ? `${toLocalDate(endsAt)} ${toLocalTime(endsAt)}${hasUnknown ? ' or later' : ''}`
      : state,
  );

const summarizeEntries = async (localNow, ...columnsList) => {
  await storeEntries(columnsList);
  const [site] = await loadStatuses(parseLocal(localNow), 'client-1');
  return summarizeSite(site);
};

describe.each([
  { timeZone: 'America/Mexico_City', utcOffsetHours: 6, springEnd: '09:30', autumnEnd: '09:30' },
  { timeZone: 'America/Tijuana', utcOffsetHours: 8, springEnd: '10:30', autumnEnd: '08:30' },
])('in $timeZone', ({ timeZone, utcOffsetHours, springEnd, autumnEnd }) => {
  beforeAll(() => globalThis.setTimeZone(timeZone));

  test('the time zone is in effect', () => {
    expect(parseLocal('2027-01-15 00:00').getUTCHours()).toBe(utcOffsetHours);
  });

  test('a new entry at 19:30 on 31 January is dated 31 January', async () => {
    const clock = { now: () => parseLocal('2027-01-31 19:30') };
    expect((await loadEntryFormValues({ ...context, clock }, {})).date).toBe('2027-01-31');
  });

  test.each([
    ['an ordinary night', '2027-01-05', '2027-01-06 09:30'],
    ['the night Tijuana starts daylight saving', '2027-03-13', `2027-03-14 ${springEnd}`],
    ['the night Tijuana ends daylight saving', '2027-11-06', `2027-11-07 ${autumnEnd}`],
  ])('re-entry counts 12 elapsed hours from 21:30 on %s', async (_name, date, expectedEnd) => {
    const summary = await summarizeEntries(`${date} 22:00`, { date, endTime: '21:30' });
    expect(summary.reentryHours).toBe(expectedEnd);
  });

  test('an end time that occurs twice counts from its second occurrence', async () => {
    const summary = await summarizeEntries('2027-11-07 08:00', {
      date: '2027-11-07',
      endTime: '01:30',
    });
    expect(summary.reentryHours).toBe('2027-11-07 13:30');
  });

  test('harvest waits for the latest end, in calendar days across daylight saving', async () => {
    const summary = await summarizeEntries(
      '2027-03-09 08:00',
      { date: '2027-03-03', endTime: '10:00', preHarvestDays: '14' },
      { date: '2027-03-08', preHarvestDays: '3' },
    );
    expect(summary.preHarvestDays).toBe('2027-03-17 10:00');
  });

  test.each([
    ['2027-01-13 12:00', '2027-01-21 00:00'],
    ['2027-01-20 23:59', '2027-01-21 00:00'],
    ['2027-01-21 00:00', 'clear'],
  ])('7 days from 13 January without an end time, at %s: %s', async (now, expected) => {
    const summary = await summarizeEntries(now, { date: '2027-01-13', preHarvestDays: '7' });
    expect(summary.preHarvestDays).toBe(expected);
  });

  test('the indexed queries give the same status as reading every entry', async () => {
    const dateArbitrary = fc.nat(20).map((days) => shiftLocalDate('2027-03-01', days));
    const intervalArbitrary = fc.constantFrom(
      null,
      '0',
      '0.5',
      '3',
      '24',
      '47',
      'noLimit',
      'notOnLabel',
      'never',
    );
    const entryArbitrary = fc.record({
      date: dateArbitrary,
      endTime: fc.constantFrom(null, '00:00', '02:30', '23:59'),
      treatmentKind: fc.constantFrom(...TREATMENT_KINDS),
      ...Object.fromEntries(INTERVAL_FIELDS.map((field) => [field, intervalArbitrary])),
    });
    const property = fc.asyncProperty(
      fc.array(entryArbitrary, { minLength: 1, maxLength: 5 }),
      dateArbitrary,
      fc.constantFrom('client-1', undefined),
      async (columnsList, today, clientId) => {
        const entries = (await storeEntries(columnsList)).map((entry) => ({
          ...entry,
          entryCount: 1,
        }));
        const now = parseLocal(`${today} 00:30`);
        const [site] = await loadStatuses(now, clientId);
        const computeStatus = (rows, treatmentKind) =>
          getSiteStatus({ datedEntries: rows, undatedEntries: rows, treatmentKind }, now);
        const expected = computeStatus(entries, site.treatmentKind);
        // An entry whose intervals have all ended need not add its fields to the status.
        const requiredFields = [
          computeStatus([], site.treatmentKind),
          ...entries.map((entry) => computeStatus([entry])),
        ].flatMap(({ restrictions }) => restrictions.map(({ field }) => field));
        expect(Object.keys(summarizeSite(site))).toEqual(expect.arrayContaining(requiredFields));
        expect(summarizeSite(expected)).toMatchObject(summarizeSite(site));
        expect(site.unknownCount).toBe(expected.unknownCount);
      },
    );
    await fc.assert(property, { seed: 20270314, numRuns: 150 });
  });
});

test('an entry saved in one time zone runs to its last minute in another', async () => {
  globalThis.setTimeZone('America/Cancun');
  await storeEntries([{ date: '2027-01-13', preHarvestDays: '7' }]);
  globalThis.setTimeZone('America/Tijuana');
  const [site] = await loadStatuses(parseLocal('2027-01-20 23:59'), 'client-1');
  expect(summarizeSite(site).preHarvestDays).toBe('2027-01-21 00:00');
});

describe('status rules', () => {
  const NOW = '2027-01-05 12:00';
  const YEARS_LATER = '2030-01-01 12:00';

  test.each(['0', 'noLimit', 'notOnLabel'])(
    'harvest waits for re-entry when its own interval is %s',
    async (preHarvestDays) => {
      const summary = await summarizeEntries(NOW, {
        endTime: '10:00',
        reentryHours: '48',
        preHarvestDays,
      });
      expect(summary.preHarvestDays).toBe('2027-01-07 10:00');
    },
  );

  test('harvest is unknown while re-entry is', async () => {
    const summary = await summarizeEntries(YEARS_LATER, {
      reentryHours: null,
      preHarvestDays: '0',
    });
    expect(summary).toEqual({ reentryHours: 'unknown', preHarvestDays: 'unknown' });
  });

  test.each([
    [NOW, '2027-01-07 00:00 or later'],
    [YEARS_LATER, 'unknown'],
  ])('an unknown interval beside one of 1 day, at %s: %s', async (now, expected) => {
    const summary = await summarizeEntries(now, { preHarvestDays: '1' }, { preHarvestDays: null });
    expect(summary.preHarvestDays).toBe(expected);
  });

  test('names each product with an unknown interval, the latest first', async () => {
    await storeEntries([
      { tradeName: 'Ficticio A', date: '2027-01-01', preHarvestDays: null },
      { tradeName: 'Ficticio B', date: '2027-01-03', preHarvestDays: null },
      { tradeName: 'Ficticio C' },
    ]);
    const [site] = await loadStatuses(parseLocal(NOW), 'client-1');
    expect(site.unknownEntries.map((entry) => entry.tradeName)).toEqual([
      'Ficticio B',
      'Ficticio A',
    ]);
  });

  test('intervals that the label does not give are clear', async () => {
    const summary = await summarizeEntries(NOW, {
      reentryHours: 'notOnLabel',
      preHarvestDays: 'notOnLabel',
    });
    expect(summary).toEqual({ reentryHours: 'clear', preHarvestDays: 'clear' });
  });

  test.each([
    ['crop', ['reentryHours', 'preHarvestDays']],
    ['pasture', ['reentryHours', 'grazingDays']],
    ['animals', ['meatWithdrawalDays', 'milkWithdrawalDays']],
    ['premises', ['reentryHours']],
  ])('a %s treatment accounts only for %j', async (treatmentKind, expectedFields) => {
    const summary = await summarizeEntries(NOW, {
      treatmentKind,
      reentryHours: null,
      preHarvestDays: null,
    });
    expect(Object.keys(summary)).toEqual(expectedFields);
  });

  test('a running interval stays visible after a treatment of another kind', async () => {
    const summary = await summarizeEntries(NOW, { date: '2027-01-01' }, CATTLE_COLUMNS);
    expect(summary).toEqual({
      preHarvestDays: '2027-01-09 00:00',
      meatWithdrawalDays: '2027-02-03 00:00',
      milkWithdrawalDays: 'permanent',
    });
  });

  test('a milk prohibition never ends', async () => {
    const summary = await summarizeEntries(YEARS_LATER, CATTLE_COLUMNS);
    expect(summary).toEqual({ meatWithdrawalDays: 'clear', milkWithdrawalDays: 'permanent' });
  });

  describe('a grazing interval behind an unknown re-entry, followed by a crop entry', () => {
    const pasture = {
      date: '2026-06-01',
      treatmentKind: 'pasture',
      reentryHours: null,
      preHarvestDays: null,
      grazingDays: '7',
    };
    const crop = { date: '2026-07-01', reentryHours: null };

    test('stays unknown', async () => {
      expect((await summarizeEntries(NOW, pasture, crop)).grazingDays).toBe('unknown');
    });

    test('stays unknown in a migrated database', async () => {
      await storeEntries([pasture, crop]);
      await context.userDb.execute("UPDATE logEntries SET undatedIntervals = 'reentryHours'");
      for (const sql of dependentIntervalsMigration) await context.userDb.execute(sql);
      const [site] = await loadStatuses(parseLocal(NOW));
      expect(summarizeSite(site).grazingDays).toBe('unknown');
    });
  });

  describe('without a milk withdrawal', () => {
    const cattle = { ...CATTLE_COLUMNS, milkWithdrawalDays: null, date: '2027-01-01' };
    const pigs = { ...cattle, cropId: 'porcinos-en-engorda', date: '2027-01-02' };

    test('pigs account only for meat', async () => {
      expect(await summarizeEntries(YEARS_LATER, pigs)).toEqual({ meatWithdrawalDays: 'clear' });
    });

    test('milk stays unknown for any other animal that shares a site with pigs', async () => {
      const createArbitrary = (...cropIds) =>
        fc
          .record({
            cropId: fc.constantFrom(...cropIds),
            date: fc.constantFrom('2027-01-01', '2027-01-02'),
            meatWithdrawalDays: fc.constantFrom(null, '28', 'never'),
          })
          .map((columns) => ({ ...cattle, ...columns }));
      const property = fc.asyncProperty(
        createArbitrary(null, 'bovinos', 'bovinos-de-engorda', 'caprinos', 'ovinos'),
        fc.array(createArbitrary(pigs.cropId), { maxLength: 3 }),
        async (otherEntry, pigEntries) => {
          const summary = await summarizeEntries(NOW, otherEntry, ...pigEntries);
          expect(summary.milkWithdrawalDays).toBe('unknown');
        },
      );
      await fc.assert(property, { seed: 20270105, numRuns: 60 });
    });

    test('completing pig entries does not hide the unknown milk of cattle', async () => {
      const incompletePigs = { ...pigs, cropText: 'Porcinos', meatWithdrawalDays: null };
      const entries = await storeEntries([cattle, incompletePigs, incompletePigs]);
      await recordIntervals(context, {
        entryId: entries[1].id,
        intervals: { meatWithdrawalDays: '28' },
        includesSimilar: true,
      });
      const [site] = await loadStatuses(parseLocal(YEARS_LATER));
      expect(summarizeSite(site).milkWithdrawalDays).toBe('unknown');
    });

    test('a migrated pig entry does not hide the unknown milk of cattle', async () => {
      await storeEntries([cattle, pigs]);
      await context.userDb.execute("UPDATE logEntries SET undatedIntervals = 'milkWithdrawalDays'");
      await context.userDb.execute(pigIntervalsMigration[0]);
      const [site] = await loadStatuses(parseLocal(YEARS_LATER));
      expect(summarizeSite(site).milkWithdrawalDays).toBe('unknown');
    });
  });

  test('entries without a site have their own status, ahead of a clear site', async () => {
    await storeEntries([{ siteId: null }, { date: '2026-01-01' }]);
    const sites = await loadStatuses(parseLocal(NOW), 'client-1');
    expect(sites.map((site) => [site.siteId, summarizeSite(site).reentryHours])).toEqual([
      [null, '2027-01-06 12:00'],
      ['site-1', 'clear'],
    ]);
  });
});
