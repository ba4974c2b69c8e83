import fs from 'node:fs';
import { parseBackup } from '../../../src/domain/backup/parseBackup.js';
import { restoreBackup } from '../../../src/services/backup/restoreBackup.js';
import { deleteSite } from '../../../src/services/logbook/sites.js';
import { buildBackupText } from '../../support/backupText.js';
import { buildClient, buildEntry, buildSite } from '../../support/logbookFactory.js';
import { interceptStatements } from '../../support/sqliteFaults.js';
import { createTestContext } from '../../support/testContext.js';
import {
  buildFavourite,
  buildPreset,
  buildRecentView,
  dumpUserData,
  insertUserData,
  SAMPLE_USER_DATA,
} from '../../support/userData.js';

const EARLIER = '2026-12-01T12:00:00.000Z';
const LATER = '2027-02-01T12:00:00.000Z';

const buildBackup = async (rowsByTable) => parseBackup(await buildBackupText(rowsByTable));

/** Restores `backupData` on a phone that holds `localData`, and returns the resulting rows. */
const mergeUserData = async (localData, backupData) => {
  const context = await createTestContext();
  await insertUserData(context.userDb, localData);
  await restoreBackup(context, await buildBackup(backupData));
  return dumpUserData(context.userDb);
};

const buildEditedData = (text, updatedAt) => ({
  clients: [buildClient({ name: text, updatedAt })],
  sites: [buildSite({ name: text, updatedAt })],
  logEntries: [buildEntry({ notes: text, updatedAt })],
  calcPresets: [buildPreset({ name: text, updatedAt })],
  favourites: [buildFavourite({ tradeName: text, updatedAt })],
  recentViews: [buildRecentView('fictitious-product-1', updatedAt)],
});

test('restoring 2 clients and 5 entries twice gives 2 and 5', async () => {
  const context = await createTestContext();
  const backup = await buildBackup(SAMPLE_USER_DATA);

  expect(await restoreBackup(context, backup)).toMatchObject({ clients: 2, logEntries: 5 });
  expect(await restoreBackup(context, backup)).toMatchObject({ clients: 0, logEntries: 0 });
  expect(await dumpUserData(context.userDb)).toEqual(SAMPLE_USER_DATA);
});

// Users keep old files, so this fixture is never regenerated.
test('restores the frozen version 1 file', async () => {
  const context = await createTestContext();
  const backup = await parseBackup(fs.readFileSync('test/fixtures/backup-v1.json', 'utf8'));

  const changeCounts = await restoreBackup(context, backup);

  expect(changeCounts).toEqual({
    clients: 2,
    sites: 1,
    logEntries: 5,
    calcPresets: 1,
    favourites: 1,
  });
  expect((await dumpUserData(context.userDb)).logEntries[4]).toMatchObject({
    clientId: 'client-2',
    date: '2027-01-05',
    dose: '2',
    doseUnit: 'mL/L',
    totalProduct: '680',
    meatWithdrawalDays: '28',
    milkWithdrawalDays: 'never',
  });
});

test('keeps a newer local edit', async () => {
  const localData = buildEditedData('Local', LATER);
  expect(await mergeUserData(localData, buildEditedData('Respaldo', EARLIER))).toEqual(localData);
});

test('a deleted site returns with its entries', async () => {
  const context = await createTestContext();
  await insertUserData(context.userDb, SAMPLE_USER_DATA);
  await deleteSite(context, 'site-1');
  await restoreBackup(context, await buildBackup(SAMPLE_USER_DATA));
  expect(await dumpUserData(context.userDb)).toEqual(SAMPLE_USER_DATA);
});

test('an entry that the user removed from its site stays without one', async () => {
  const parents = { clients: [buildClient()], sites: [buildSite()] };
  const { logEntries } = await mergeUserData(
    { ...parents, logEntries: [buildEntry({ siteId: null, updatedAt: LATER })] },
    { ...parents, logEntries: [buildEntry({ siteId: 'site-1' })] },
  );
  expect(logEntries[0].siteId).toBeNull();
});

test('applies a newer edit from the backup', async () => {
  const backupData = buildEditedData('Respaldo', LATER);
  expect(await mergeUserData(buildEditedData('Local', EARLIER), backupData)).toEqual(backupData);
});

test('keeps the local entries of a client and site that the backup updates', async () => {
  const { logEntries } = await mergeUserData(SAMPLE_USER_DATA, {
    clients: [buildClient({ updatedAt: LATER })],
    sites: [buildSite({ updatedAt: LATER })],
  });
  expect(logEntries).toEqual(SAMPLE_USER_DATA.logEntries);
});

test('joins clients of the same name, and their sites of the same name', async () => {
  const merged = await mergeUserData(
    {
      clients: [buildClient({ id: 'local', name: 'PEÑA', updatedAt: LATER })],
      sites: [buildSite({ id: 'local-site', clientId: 'local', areaHa: null, updatedAt: LATER })],
    },
    {
      clients: [buildClient({ name: 'peña', notes: 'Entrada por el pozo' })],
      sites: [buildSite({ areaHa: '4' })],
      logEntries: [buildEntry({ siteId: 'site-1' })],
    },
  );
  expect(merged).toMatchObject({
    clients: [{ id: 'local', name: 'PEÑA', notes: 'Entrada por el pozo' }],
    sites: [{ id: 'local-site', areaHa: '4' }],
    logEntries: [{ clientId: 'local', siteId: 'local-site' }],
  });
});

test('does not join names that differ by an accent', async () => {
  const { clients } = await mergeUserData(
    { clients: [buildClient({ id: 'a', name: 'Peña' })] },
    { clients: [buildClient({ id: 'b', name: 'Pena' })] },
  );
  expect(clients.map((client) => client.name)).toEqual(['Peña', 'Pena']);
});

test('keeps all entries when the backup renames a client to the name of another', async () => {
  const renamedClient = buildClient({ id: 'client-2', name: 'Rancho Ficticio', updatedAt: LATER });
  const { clients, logEntries } = await mergeUserData(SAMPLE_USER_DATA, {
    clients: [renamedClient],
  });
  expect(clients).toMatchObject([{ id: 'client-1' }]);
  expect(logEntries.map((entry) => entry.clientId)).toEqual(Array(5).fill('client-1'));
});

test('lets two clients exchange names', async () => {
  const backupClients = [
    buildClient({ id: 'a', name: 'Sur', updatedAt: LATER }),
    buildClient({ id: 'b', name: 'Norte', updatedAt: LATER }),
  ];
  const { clients } = await mergeUserData(
    { clients: [buildClient({ id: 'a', name: 'Norte' }), buildClient({ id: 'b', name: 'Sur' })] },
    { clients: backupClients },
  );
  expect(clients).toEqual(backupClients);
});

test('lists older restored views after the local ones', async () => {
  const context = await createTestContext();
  await insertUserData(context.userDb, { recentViews: [buildRecentView('local', LATER)] });

  await restoreBackup(
    context,
    await buildBackup({ recentViews: [buildRecentView('restored', EARLIER)] }),
  );

  const rows = await context.userDb.query('SELECT productId FROM recentViews ORDER BY rowid DESC');
  expect(rows).toEqual([{ productId: 'local' }, { productId: 'restored' }]);
});

test('a write that fails in the last table changes nothing', async () => {
  const context = await createTestContext({
    wrapSqlite: interceptStatements((statement) => {
      if (statement.includes('INSERT INTO favourites')) throw new Error('database or disk is full');
    }),
  });
  await insertUserData(context.userDb, { clients: [buildClient({ id: 'local', name: 'Local' })] });
  const dataBefore = await dumpUserData(context.userDb);

  await expect(restoreBackup(context, await buildBackup(SAMPLE_USER_DATA))).rejects.toThrow('full');

  expect(await dumpUserData(context.userDb)).toEqual(dataBefore);
});
