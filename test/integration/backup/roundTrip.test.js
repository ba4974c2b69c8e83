import fc from 'fast-check';
import sortBy from 'lodash-es/sortBy.js';
import union from 'lodash-es/union.js';
import { BACKUP_TABLES } from '../../../src/domain/backup/format.js';
import { parseBackup } from '../../../src/domain/backup/parseBackup.js';
import { restoreBackup } from '../../../src/services/backup/restoreBackup.js';
import { writeBackupFile } from '../../../src/services/backup/saveBackup.js';
import { buildClient, buildEntry, buildSite, seedLogbook } from '../../support/logbookFactory.js';
import { createTestContext } from '../../support/testContext.js';
import {
  buildFavourite,
  buildPreset,
  buildRecentView,
  dumpUserData,
  insertUserData,
} from '../../support/userData.js';

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 40 };

// Small pools of ids, names and times, so that two generated phones often collide.
const IDS = ['a', 'b', 'c', 'd', 'constructor'];
const NAMES = ['Peña', 'Pena', '=1+1', '../a/b', '__proto__'];
const updatedAt = fc.constantFrom('2027-01-01T00:00:00.000Z', '2027-01-02T00:00:00.000Z');
const names = fc.shuffledSubarray(NAMES, { minLength: NAMES.length });
const notes = fc.option(
  fc.oneof(fc.string({ unit: 'grapheme' }), fc.constant('a,"b"\r\n\\\u2028')),
);
const dose = fc.constantFrom('0.075', '1.50', '350', '9007199254740993');
const preHarvestDays = fc.constantFrom(null, '0', '7', 'noLimit', 'notOnLabel');

const generateRows = (columns, minLength = 0) =>
  fc.uniqueArray(fc.record({ id: fc.constantFrom(...IDS), updatedAt, ...columns }), {
    selector: (row) => row.id,
    minLength,
  });

const assembleUserData = ({ clientNames, siteNames, ...generated }) => {
  const clients = generated.clients.map((row, index) =>
    buildClient({ ...row, name: clientNames[index] }),
  );
  const sites = generated.sites.map(({ parentIndex, ...row }, index) =>
    buildSite({
      ...row,
      name: siteNames[index],
      clientId: clients[parentIndex % clients.length].id,
    }),
  );
  const entryParents = [
    ...clients.map((client) => ({ clientId: client.id })),
    ...sites.map((site) => ({ clientId: site.clientId, siteId: site.id })),
  ];
  return {
    clients,
    sites,
    logEntries: generated.entries.map(({ parentIndex, ...row }) =>
      buildEntry({ ...row, ...entryParents[parentIndex % entryParents.length] }),
    ),
    calcPresets: generated.presets.map(buildPreset),
    favourites: generated.products.map(({ id, ...row }) =>
      buildFavourite({ ...row, productId: id }),
    ),
    recentViews: generated.products.map((row) => buildRecentView(row.id, row.updatedAt)),
  };
};

const userData = fc
  .record({
    clientNames: names,
    siteNames: names,
    clients: generateRows({ notes }, 1),
    sites: generateRows({ parentIndex: fc.nat(), areaHa: fc.option(dose) }),
    entries: generateRows({ parentIndex: fc.nat(), notes, dose, preHarvestDays }),
    presets: generateRows({}),
    products: generateRows({}),
  })
  .map(assembleUserData);

let context;

beforeAll(async () => {
  context = await createTestContext();
});

const replaceUserData = async (rowsByTable) => {
  await context.userDb.transaction(async (transaction) => {
    for (const tableName of Object.keys(BACKUP_TABLES)) {
      await transaction.execute(`DELETE FROM ${tableName}`);
    }
  });
  await insertUserData(context.userDb, rowsByTable);
};

const createBackup = async () => {
  const path = context.files.getCachePath('backup.json');
  await writeBackupFile(context, path);
  return parseBackup(await context.files.readText(path));
};

/** Backs up the current data, then restores it over `localData`. Returns the backup. */
const restoreOver = async (localData) => {
  const backup = await createBackup();
  await replaceUserData(localData);
  await restoreBackup(context, backup);
  return backup;
};

const assertMergeProperty = (checkMerge) =>
  fc.assert(
    fc.asyncProperty(userData, userData, async (localData, backupData) => {
      await replaceUserData(backupData);
      const backup = await restoreOver(localData);
      await checkMerge({ localData, backup, merged: await dumpUserData(context.userDb) });
    }),
    PROPERTY_OPTIONS,
  );

test('backup then restore gives the same data', () =>
  fc.assert(
    fc.asyncProperty(userData, async (rowsByTable) => {
      await replaceUserData(rowsByTable);
      const expectedData = await dumpUserData(context.userDb);
      await restoreOver({});
      expect(await dumpUserData(context.userDb)).toEqual(expectedData);
    }),
    PROPERTY_OPTIONS,
  ));

test('a logbook of several pages survives the round trip', async () => {
  await replaceUserData({});
  const { entries } = await seedLogbook(context.userDb, { entryCount: 450, clientCount: 3 });
  await restoreOver({});
  expect((await dumpUserData(context.userDb)).logEntries).toEqual(sortBy(entries, 'id'));
});

test('a merge loses no entry', () =>
  assertMergeProperty(({ localData, backup, merged }) => {
    const getEntryIds = ({ logEntries }) => logEntries.map((entry) => entry.id);
    expect(getEntryIds(merged)).toEqual(
      union(getEntryIds(localData), getEntryIds(backup.tables)).sort(),
    );
  }));

test("a merge leaves each entry with its site's client", () =>
  assertMergeProperty(async () => {
    const mismatches = await context.userDb.query(`SELECT logEntries.id AS id FROM logEntries
      JOIN sites ON sites.id = siteId WHERE sites.clientId <> logEntries.clientId`);
    expect(mismatches).toEqual([]);
  }));

test('a repeated restore changes no entry', () =>
  assertMergeProperty(async ({ backup, merged }) => {
    await restoreBackup(context, backup);
    expect((await dumpUserData(context.userDb)).logEntries).toEqual(merged.logEntries);
  }));
