import fs from 'node:fs';
import path from 'node:path';
import { writeCatalogDatabase } from '../../../catalog/writeSnapshot.js';
import { getCatalogMeta } from '../../../src/services/catalog/catalogMeta.js';
import { loadCatalog } from '../../../src/services/catalog/loadCatalog.js';
import { searchCatalog } from '../../../src/services/search/searchCatalog.js';
import { createTempDirectory } from '../../support/paths.js';
import { buildSmallCatalog } from '../../support/smallCatalog.js';
import { corruptTable, interceptStatements } from '../../support/sqliteFaults.js';
import { createTestContext } from '../../support/testContext.js';

let directory;

beforeEach(() => {
  directory = createTempDirectory();
});

const launchWithBundle = async (version, options) => {
  const bundledCatalogPath = path.join(directory, 'bundle.db');
  await writeCatalogDatabase(bundledCatalogPath, buildSmallCatalog(version));
  return createTestContext({ directory, bundledCatalogPath, ...options });
};

const installVersion = (catalog, version) =>
  catalog.replace((database) => loadCatalog(database, buildSmallCatalog(version)));

/** Leaves a closed app that updated from version 1 to 5, and returns the stored catalog's path. */
const storeVersion5 = async (...statements) => {
  const { catalog, close } = await launchWithBundle(1);
  await installVersion(catalog, 5);
  for (const sql of statements) await catalog.query(sql);
  await close();
  return path.join(directory, 'catalog-b.db');
};

const readVersion = async (catalog) => (await getCatalogMeta(catalog)).version;

test('the first launch copies the bundled catalog', async () => {
  const { catalog } = await launchWithBundle(3);
  expect(await readVersion(catalog)).toBe(3);
});

test('the second launch does not copy it again', async () => {
  await (await launchWithBundle(3)).close();
  const openBundledCatalog = jest.fn();
  await launchWithBundle(3, { wrapSqlite: (sqlite) => ({ ...sqlite, openBundledCatalog }) });
  expect(openBundledCatalog).not.toHaveBeenCalled();
});

test('a first copy that was interrupted is redone', async () => {
  fs.writeFileSync(path.join(directory, 'catalog-a.db'), 'SQLite format 3\0');
  const { catalog } = await launchWithBundle(3);
  expect(await readVersion(catalog)).toBe(3);
});

test('an empty database in place of the bundled asset is an error', async () => {
  const wrapSqlite = (sqlite) => ({ ...sqlite, openBundledCatalog: sqlite.openDatabase });
  await expect(launchWithBundle(1, { wrapSqlite })).rejects.toThrow('catalogMeta');
  fs.rmSync(directory, { recursive: true });
});

test.each([
  [4, 5],
  [6, 6],
])('an app that bundles version %d over stored version 5 opens %d', async (bundled, expected) => {
  await storeVersion5();
  const { catalog } = await launchWithBundle(bundled);
  expect([catalog.getVersion(), await readVersion(catalog)]).toEqual([expected, expected]);
});

test('a stored catalog in another schema is replaced by the bundled one', async () => {
  await storeVersion5('UPDATE catalogMeta SET schemaVersion = 0');
  const { catalog } = await launchWithBundle(2);
  expect(await readVersion(catalog)).toBe(2);
});

describe('a stored catalog with the indexes of an earlier build', () => {
  beforeEach(() =>
    storeVersion5(
      'DROP TABLE searchTrigrams',
      'CREATE TABLE productBlocks (searchKeys TEXT)',
      'PRAGMA user_version = 0',
    ),
  );

  test('is kept and searched when it is newer than the bundled one', async () => {
    const { catalog } = await launchWithBundle(1);
    const { tradeName } = await catalog.queryOne('SELECT tradeName FROM products');
    const { groups } = await searchCatalog(catalog, tradeName.slice(1));
    expect(await readVersion(catalog)).toBe(5);
    expect(groups.at(-1).items[0]).toMatchObject({ tradeName });
  });

  test('survives a launch on a full disk', async () => {
    const wrapSqlite = interceptStatements((statement) => {
      if (statement.includes('CREATE INDEX')) throw new Error('database or disk is full');
    });
    await expect(launchWithBundle(1, { wrapSqlite })).rejects.toThrow('disk is full');
    const { catalog } = await launchWithBundle(1);
    expect(await readVersion(catalog)).toBe(5);
  });

  test('is indexed only once', async () => {
    await (await launchWithBundle(1)).close();
    const indexedBytes = fs.readFileSync(path.join(directory, 'catalog-b.db'));
    await launchWithBundle(1);
    expect(fs.readFileSync(path.join(directory, 'catalog-b.db')).equals(indexedBytes)).toBe(true);
  });

  test('is replaced by a bundled one of the same version', async () => {
    const { settings } = await launchWithBundle(5);
    expect(settings.get('activeCatalogFile')).toBe('catalog-a.db');
  });
});

test.each([
  ['deleted', (filePath) => fs.rmSync(filePath)],
  ['truncated', (filePath) => fs.truncateSync(filePath, fs.statSync(filePath).size - 4096)],
  ['overwritten', (filePath) => fs.writeFileSync(filePath, 'x'.repeat(8192))],
])(
  'a catalog that was %s is restored from the bundle at launch',
  async (_description, damageFile) => {
    damageFile(await storeVersion5());
    const { catalog } = await launchWithBundle(1);
    expect(await readVersion(catalog)).toBe(1);
  },
);

describe('damage that only a later query meets', () => {
  const DOSE_SQL = 'SELECT doseMax FROM uses';
  let catalog;

  beforeEach(async () => {
    corruptTable(await storeVersion5(), 'uses');
    ({ catalog } = await launchWithBundle(1));
  });

  test('is repaired once for concurrent queries, which all succeed', async () => {
    const onSwitch = jest.fn();
    catalog.subscribe(onSwitch);
    const rows = await Promise.all([catalog.queryOne(DOSE_SQL), catalog.queryOne(DOSE_SQL)]);
    expect(rows).toEqual([{ doseMax: '2' }, { doseMax: '2' }]);
    expect(onSwitch).toHaveBeenCalledTimes(1);
  });

  test('does not deadlock a query nested in a read', async () => {
    expect(await catalog.read(() => catalog.queryOne(DOSE_SQL))).toEqual({ doseMax: '2' });
  });
});

test('a read that spans a switch stays on the old version', async () => {
  const { catalog } = await launchWithBundle(1);
  const versions = await catalog.read(async (database) => {
    await installVersion(catalog, 2);
    return { inside: await readVersion(database), outside: await readVersion(catalog) };
  });
  expect(versions).toEqual({ inside: 1, outside: 2 });
});
