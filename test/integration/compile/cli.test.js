import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { compileCatalog } from '../../../catalog/compile/compileCatalog.js';
import { computeContentHash, readRelease, writeRelease } from '../../../catalog/release.js';
import { getCatalogMeta } from '../../../src/services/catalog/catalogMeta.js';
import {
  createFictitiousSources,
  createSheetRow,
  createUseRow,
  writeSourceTable,
} from '../../support/fictitiousSources.js';
import { REAL_CATALOG_PATH, REAL_PAYLOAD_PATH, removeDirectory } from '../../support/paths.js';
import { createTestContext } from '../../support/testContext.js';

let sourcesDirectory;
let outputDirectory;

const runCli = (...args) =>
  spawnSync(process.execPath, ['catalog/cli.js', ...args], { encoding: 'utf8' });

const runBuild = (...args) =>
  runCli('build', '--sources', sourcesDirectory, '--out', outputDirectory, ...args);

const readOutput = (fileName) => fs.readFileSync(path.join(outputDirectory, fileName));

beforeEach(() => {
  sourcesDirectory = createFictitiousSources({ sheets: [createSheetRow()] });
  outputDirectory = path.join(sourcesDirectory, 'output');
});

afterEach(() => removeDirectory(sourcesDirectory));

test('two builds of the real sources give the same bytes', () => {
  runCli('build', '--out', outputDirectory);

  expect(readOutput('catalog.db').equals(fs.readFileSync(REAL_CATALOG_PATH))).toBe(true);
  expect(readOutput('catalog.json').equals(fs.readFileSync(REAL_PAYLOAD_PATH))).toBe(true);
});

test('check prints the report', () => {
  writeSourceTable(sourcesDirectory, 'uses', [createUseRow({ crop: 'Sorgho' })]);

  const { status, stdout } = runCli('check', '--sources', sourcesDirectory);

  expect(status).toBe(0);
  expect(stdout).toContain('uses.csv, row 2, column crop: "Sorgho" is not in crops.csv');
  expect(stdout).toContain('registrations with resistance group: 1 of 1 (100.0%)');
});

test('a source error is one line with exit status 1', () => {
  writeSourceTable(sourcesDirectory, 'sheets', [createSheetRow({ type: 'herbisida' })]);

  const { status, stderr } = runCli('check', '--sources', sourcesDirectory);

  expect(status).toBe(1);
  expect(stderr).toMatch(/^error: sheets\.csv, row 2, column type: .*\n$/);
});

test('build --release refuses sources that differ from release.json', () => {
  const { status, stderr } = runBuild('--release');

  expect(status).toBe(1);
  expect(stderr).toContain('the sources differ from published version');
  expect(fs.existsSync(outputDirectory)).toBe(false);
});

test('build --release writes a snapshot that the app opens at the published version', async () => {
  const release = { version: 7, publishedAt: '2027-02-01T00:00:00Z', productCount: 1 };
  const contentHash = computeContentHash(compileCatalog(sourcesDirectory).tables);
  await writeRelease(sourcesDirectory, { ...release, contentHash });

  runBuild('--release');

  const { catalog } = await createTestContext({
    bundledCatalogPath: path.join(outputDirectory, 'catalog.db'),
  });
  expect(await getCatalogMeta(catalog)).toMatchObject(release);
});

test('a release.json without a version is an error that names the file', () => {
  fs.writeFileSync(path.join(sourcesDirectory, 'release.json'), '{}');

  expect(() => readRelease(sourcesDirectory)).toThrow(/^release\.json: .*version/s);
});
