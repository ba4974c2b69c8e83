import times from 'lodash-es/times.js';
import { insertRows } from '../../src/services/database/sql.js';
import { buildClient, buildEntry, buildSite, CATTLE_COLUMNS } from './logbookFactory.js';

const TIMESTAMP = '2027-01-01T12:00:00.000Z';

/** Builds a stored favourite row. */
export const buildFavourite = (columns) => ({
  productId: 'fictitious-product-1',
  tradeName: 'Producto Ficticio',
  registrationNo: null,
  addedAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
  ...columns,
});

/** Builds a stored recent view row. */
export const buildRecentView = (productId, viewedAt = TIMESTAMP) => ({
  productId,
  viewedAt,
  updatedAt: viewedAt,
});

/** Builds a stored calculator preset row. */
export const buildPreset = (columns) => ({
  id: 'preset-1',
  name: 'Mochila de 15 L',
  productId: null,
  useId: null,
  tradeName: null,
  dose: '1.5',
  doseUnit: 'L/ha',
  treatedQuantity: '2',
  treatedUnit: 'ha',
  liveWeightKg: null,
  tankL: '15',
  sprayVolume: '300',
  createdAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
  ...columns,
});

/** Rows for every user table, with 2 clients and 5 entries. */
export const SAMPLE_USER_DATA = {
  clients: [buildClient(), buildClient({ id: 'client-2', name: 'Establo Ficticio Peña' })],
  sites: [buildSite()],
  logEntries: [
    ...times(4, (index) =>
      buildEntry({
        id: `entry-${index + 1}`,
        siteId: 'site-1',
        notes: 'Viento, "poco"\nsin lluvia',
      }),
    ),
    buildEntry({ id: 'entry-5', clientId: 'client-2', ...CATTLE_COLUMNS }),
  ],
  calcPresets: [buildPreset()],
  favourites: [buildFavourite()],
  recentViews: [buildRecentView('fictitious-product-1')],
};

/** Inserts `rowsByTable` into `userDb` in one transaction. */
export const insertUserData = (userDb, rowsByTable) =>
  userDb.transaction(async (transaction) => {
    for (const [tableName, rows] of Object.entries(rowsByTable)) {
      for (const row of rows) {
        await insertRows(transaction, tableName, Object.keys(row), [Object.values(row)]);
      }
    }
  });

/** Returns every row of every table in `userDb`, sorted by primary key. */
export const dumpUserData = async (userDb) => {
  const rowsByTable = {};
  for (const { name } of await userDb.query(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  )) {
    rowsByTable[name] = await userDb.query(`SELECT * FROM ${name} ORDER BY 1`);
  }
  return rowsByTable;
};
