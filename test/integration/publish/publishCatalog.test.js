import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import times from 'lodash-es/times.js';
import { compileCatalog } from '../../../catalog/compile/compileCatalog.js';
import { publishCatalog } from '../../../catalog/publish/publishCatalog.js';
import { computeContentHash, readRelease, writeRelease } from '../../../catalog/release.js';
import { storeRelease } from '../../../server/releaseStore.js';
import { serializePayload, toRowArrays } from '../../../src/domain/catalog/payload.js';
import {
  createFictitiousSources,
  createRegistryRow,
  createSheetRow,
  createUseRow,
  writeSourceTable,
} from '../../support/fictitiousSources.js';
import { removeDirectory } from '../../support/paths.js';
import { createTestDatabase, startTestServer } from '../../support/testServer.js';

const BUNDLED_VERSION = 7;
const PUBLISHED_AT = '2027-01-01T00:00:00Z';

const REGISTRY_ROWS = times(40, (index) =>
  createRegistryRow({
    registration_no: `RSCO-HEDE-9999-X${9000 + index}-375-41.0`,
    trade_names: `Ficticio ${index}`,
  }),
);
const PRODUCT = { trade_name: 'Ficticio 0', registration_no: REGISTRY_ROWS[0].registration_no };
const SHEET = createSheetRow({ ...PRODUCT, reentry_hours: '12' });
const USE = createUseRow({ ...PRODUCT, pest_common: 'Plaga ficticia', preharvest_days: '7' });
const CORRECTED_DOSE = { uses: [{ ...USE, dose: '1-1.5 L/ha' }] };

let sourcesDirectory;
let builtPayloadPath;
let server;
let output;

const writeSources = (changedTables = {}) => {
  const tables = { registry: REGISTRY_ROWS, sheets: [SHEET], uses: [USE], ...changedTables };
  for (const [tableName, rows] of Object.entries(tables)) {
    writeSourceTable(sourcesDirectory, tableName, rows);
  }
};

/** Returns the payload that `build` writes for the current sources. */
const buildPayload = () =>
  serializePayload({
    ...readRelease(sourcesDirectory),
    tables: toRowArrays(compileCatalog(sourcesDirectory).tables),
  });

const runPublish = (options) =>
  publishCatalog({
    knex: server.knex,
    sourcesDirectory,
    builtPayloadPath,
    log: (text) => {
      output += `${text}\n`;
    },
    ...options,
  });

const fetchPayload = async (version) =>
  (await fetch(`${server.baseUrl}/catalog/${version}`)).json();
const listStoredVersions = () =>
  server.knex('catalog_releases').orderBy('version').pluck('version');

beforeEach(async () => {
  sourcesDirectory = createFictitiousSources();
  builtPayloadPath = path.join(sourcesDirectory, 'catalog.json');
  server = await startTestServer();
  output = '';
  writeSources();
  await writeRelease(sourcesDirectory, {
    version: BUNDLED_VERSION,
    publishedAt: PUBLISHED_AT,
    productCount: REGISTRY_ROWS.length,
    contentHash: computeContentHash(compileCatalog(sourcesDirectory).tables),
  });
});

afterEach(async () => {
  await server.close();
  removeDirectory(sourcesDirectory);
});

describe('on an empty database', () => {
  test('unchanged sources are stored as the bundled version', async () => {
    expect(await runPublish()).toEqual({ status: 'unchanged', version: 7 });
    expect(await fetchPayload(7)).toEqual(JSON.parse(buildPayload()));
  });

  test('changed sources get a version above the bundled one', async () => {
    writeSources(CORRECTED_DOSE);

    expect(await runPublish()).toEqual({ status: 'published', version: 8 });
    expect(output).toContain('The changes cannot be listed');
  });

  test('changes are listed against a build of the bundled release', async () => {
    fs.writeFileSync(builtPayloadPath, buildPayload());
    writeSources(CORRECTED_DOSE);

    await runPublish();

    expect(output).toContain('dose: 1-2 L/ha -> 1-1.5 L/ha');
  });

  test('a build of the edited sources does not hide withdrawals', async () => {
    writeSources({ registry: REGISTRY_ROWS.slice(0, 20) });
    fs.writeFileSync(builtPayloadPath, buildPayload());

    await expect(runPublish()).rejects.toThrow('20 of the 40 products');
  });

  test('edits that the preview stored under the bundled version are still published', async () => {
    writeSources(CORRECTED_DOSE);
    await storeRelease(server.knex, buildPayload());

    expect(await runPublish()).toEqual({ status: 'published', version: 8 });
  });

  test('a dry run does not store the bundled version', async () => {
    await runPublish({ isDryRun: true });

    expect(await listStoredVersions()).toEqual([]);
  });
});

describe('on a database with the bundled release', () => {
  beforeEach(() => runPublish());

  test('the server sends the published sources, which release.json describes', async () => {
    writeSources(CORRECTED_DOSE);

    await runPublish();

    expect(await fetchPayload(8)).toEqual(JSON.parse(buildPayload()));
  });

  test.each([
    ['dose: 1-2 L/ha -> 1-1.5 L/ha\n      maximum dose: 2 -> 1.5', CORRECTED_DOSE],
    ['pre-harvest days: 7 -> (blank)', { uses: [{ ...USE, preharvest_days: '' }] }],
    ['meat withdrawal days: (blank) -> 28', { uses: [{ ...USE, withdrawal: 'Carne: 28 días' }] }],
    ['removed use: Maíz / Plaga ficticia\n      dose: 1-2 L/ha', { uses: [] }],
    ['added use: Sorgo / Plaga ficticia', { uses: [USE, { ...USE, crop: 'Sorgo' }] }],
    ['re-entry hours: 12 -> 24', { sheets: [{ ...SHEET, reentry_hours: '24' }] }],
    ['category: green -> red', { sheets: [{ ...SHEET, tox_category: '2' }] }],
    [
      'Added products: 1\n  Ficticio Nuevo (no registration)',
      { sheets: [SHEET, { ...SHEET, trade_name: 'Ficticio Nuevo', registration_no: '' }] },
    ],
    ['Withdrawn products: 1\n  Ficticio 39 (RSCO', { registry: REGISTRY_ROWS.slice(0, 39) }],
    [
      'Withdrawn products: 0\nRenamed products: 1\n  Ficticio 1 -> Ficticio Uno',
      {
        registry: REGISTRY_ROWS.with(1, { ...REGISTRY_ROWS[1], trade_names: 'Ficticio Uno' }),
        renames: [
          {
            old_trade_name: 'Ficticio 1',
            old_registration_no: REGISTRY_ROWS[1].registration_no,
            trade_name: 'Ficticio Uno',
            registration_no: REGISTRY_ROWS[1].registration_no,
          },
        ],
      },
    ],
  ])('the output has %j', async (expectedText, changedTables) => {
    writeSources(changedTables);

    await runPublish();

    expect(output).toContain(expectedText);
  });

  test('shifted record ids are not listed as changes', async () => {
    writeSources({ registry: REGISTRY_ROWS.toSpliced(1, 1) });

    await runPublish();

    expect(output).toContain('Changed records: 0');
  });

  test('a dry run lists the changes and writes nothing', async () => {
    writeSources(CORRECTED_DOSE);

    expect(await runPublish({ isDryRun: true })).toEqual({ status: 'dryRun', version: 8 });
    expect(output).toContain('Changed records: 1');
    expect(await listStoredVersions()).toEqual([7]);
    expect(readRelease(sourcesDirectory).version).toBe(7);
  });

  test('a repeated publish stores nothing', async () => {
    writeSources(CORRECTED_DOSE);
    await runPublish();

    expect(await runPublish()).toEqual({ status: 'unchanged', version: 8 });
    expect(await listStoredVersions()).toEqual([7, 8]);
  });

  test('a repeated publish repairs a stale release.json', async () => {
    const bundledRelease = readRelease(sourcesDirectory);
    writeSources(CORRECTED_DOSE);
    await runPublish();
    const publishedRelease = readRelease(sourcesDirectory);
    await writeRelease(sourcesDirectory, bundledRelease);

    await runPublish();

    expect(readRelease(sourcesDirectory)).toEqual(publishedRelease);
  });

  test('invalid sources store nothing', async () => {
    writeSources({ uses: [{ ...USE, crop: '' }] });

    await expect(runPublish()).rejects.toThrow('uses.csv, row 2, column crop');
    expect(await listStoredVersions()).toEqual([7]);
  });

  test('exactly 5% of the products can be withdrawn', async () => {
    writeSources({ registry: REGISTRY_ROWS.slice(0, 38) });

    expect((await runPublish()).status).toBe('published');
  });

  test('withdrawing over 5% is refused, even when as many products are added', async () => {
    const addedRow = { ...REGISTRY_ROWS[39], trade_names: 'Ficticio A|Ficticio B|Ficticio C' };
    writeSources({ registry: [...REGISTRY_ROWS.slice(0, 37), addedRow] });

    await expect(runPublish()).rejects.toThrow('3 of the 40 products');
    expect(await listStoredVersions()).toEqual([7]);
  });

  test('allowWithdrawals disables the limit', async () => {
    writeSources({ registry: REGISTRY_ROWS.slice(0, 1) });

    expect((await runPublish({ allowWithdrawals: true })).status).toBe('published');
  });

  test('only one of two concurrent publishes gets the version', async () => {
    writeSources(CORRECTED_DOSE);

    const results = await Promise.allSettled([runPublish(), runPublish()]);

    expect(results.filter(({ value }) => value?.status === 'published')).toHaveLength(1);
    expect(await listStoredVersions()).toEqual([7, 8]);
  });

  test('restored earlier sources are published as a new version', async () => {
    const bundledRelease = readRelease(sourcesDirectory);
    writeSources(CORRECTED_DOSE);
    await runPublish();
    writeSources();
    await writeRelease(sourcesDirectory, bundledRelease);

    await runPublish();

    expect((await fetchPayload(9)).tables).toEqual((await fetchPayload(7)).tables);
  });

  test('edits made on an outdated release do not revert a later correction', async () => {
    const bundledRelease = readRelease(sourcesDirectory);
    writeSources(CORRECTED_DOSE);
    await runPublish();
    writeSources({ sheets: [{ ...SHEET, reentry_hours: '24' }] });
    await writeRelease(sourcesDirectory, bundledRelease);

    await expect(runPublish()).rejects.toThrow('edited from version 7, but version 8 is published');
    expect(await listStoredVersions()).toEqual([7, 8]);
  });

  test('a release of another schema version is superseded', async () => {
    const header = { version: 8, publishedAt: PUBLISHED_AT, schemaVersion: 0, productCount: 40 };
    await storeRelease(server.knex, JSON.stringify({ ...header, tables: {} }));

    expect(await runPublish()).toEqual({ status: 'published', version: 9 });
  });
});

describe('the publish command', () => {
  const testOnPostgres = process.env.DATABASE_URL ? test : test.skip;

  const runCommand = (databaseUrl, ...args) =>
    spawnSync(
      process.execPath,
      ['catalog/cli.js', 'publish', '--sources', sourcesDirectory, ...args],
      { env: { ...process.env, DATABASE_URL: databaseUrl }, encoding: 'utf8' },
    );

  test('says that it needs DATABASE_URL', () => {
    expect(runCommand('')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('DATABASE_URL must be set'),
    });
  });

  testOnPostgres('passes its options on', async () => {
    const { databaseUrl, close } = await createTestDatabase();
    writeSources({ registry: REGISTRY_ROWS.slice(0, 1) });

    const { stdout } = runCommand(databaseUrl, '--dry-run', '--allow-withdrawals');
    await close();

    expect(stdout).toContain('would be published as version 8');
  });
});
