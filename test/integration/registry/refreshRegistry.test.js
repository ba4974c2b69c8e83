import { execFile } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import express from 'express';
import times from 'lodash-es/times.js';
import { SOURCE_TABLES } from '../../../catalog/compile/readSources.js';
import { readTable } from '../../../catalog/read/readTable.js';
import { refreshRegistry } from '../../../catalog/registry/refreshRegistry.js';
import { createTempDirectory, removeDirectory } from '../../support/paths.js';
import { buildLookupRecord, renderLookupPage } from '../../support/registryLookup.js';
import { startLoopbackServer } from '../../support/testServer.js';

const ORIGINAL_TEXT = 'original registry';

let directory;
let server;
let records;
let queries;
/** Replaces the response for an offset: `(response, html) => void`. */
let faultsByOffset;

beforeEach(async () => {
  directory = createTempDirectory();
  fs.writeFileSync(path.join(directory, 'registry.csv'), ORIGINAL_TEXT);
  records = times(45, buildLookupRecord);
  queries = [];
  faultsByOffset = {};
  server = await startLoopbackServer(
    express().get('/', ({ query }, response) => {
      queries.push(query);
      const html = renderLookupPage(records, Number(query.offset));
      const fault = faultsByOffset[query.offset];
      if (fault) fault(response, html);
      else response.send(html);
    }),
  );
});

afterEach(async () => {
  await server.close();
  removeDirectory(directory);
});

const runRefresh = (options) =>
  refreshRegistry({
    url: server.baseUrl,
    sourcesDirectory: directory,
    cacheDirectory: path.join(directory, 'cache'),
    pageDelayMs: 0,
    retryDelayMs: 0,
    clock: { now: () => new Date(2027, 0, 31, 23) },
    ...options,
  });

const readRegistryText = () => fs.readFileSync(path.join(directory, 'registry.csv'), 'utf8');
const readRegistry = () => readTable(directory, 'registry.csv', SOURCE_TABLES.registry.columns);
const getRequestedOffsets = () => queries.map(({ offset }) => Number(offset));

describe('a complete download', () => {
  test('requests each page of the empty search', async () => {
    await runRefresh();

    const search = { TipoRegPlafest: '1', TxtBuscar: '', button: 'Buscar', MM_Buscar: 'FrmBuscar' };
    expect(queries).toEqual(['0', '20', '40'].map((offset) => ({ ...search, offset })));
  });

  test('writes every record, in order of registration number', async () => {
    const expectedNumbers = records.map((record) => record.Registro);
    records.reverse();

    await runRefresh();

    expect(readRegistry().map((row) => row.registration_no)).toEqual(expectedNumbers);
  });

  test('writes a record in the conventions of registry.csv', async () => {
    records = [
      buildLookupRecord(1, {
        Empresa: 'FICTICIA & HIJOS,\n  "S.A."',
        'Ingrediente activo': 'FICTICINA+ (+)-TRANS FICTICINA',
        'Categoría toxicológica': 'iv',
        'Nombre comercial': 'FICTICIO 57/43 / FICTICIO Ñ / FICTICIO Ñ',
        Vigencia: '30 DE MARZO DE 2016',
      }),
    ];

    await runRefresh();

    expect(readRegistry()).toEqual([
      {
        registration_no: 'RSCO-INAC-9999-X00001-009-010',
        tox_category: 'IV',
        company: 'FICTICIA & HIJOS, "S.A."',
        ingredients: 'FICTICINA; (+)-TRANS FICTICINA',
        trade_names: 'FICTICIO 57/43|FICTICIO Ñ',
        listed_on: '2027-01-31',
        uses: 'APLICACIÓN FOLIAR EN LOS CULTIVOS DE: MAÍZ Y SORGO.*****',
        validity: '30 DE MARZO DE 2016',
        rowNumber: 2,
      },
    ]);
  });

  test('keeps both listings of a repeated number', async () => {
    records = [buildLookupRecord(1), buildLookupRecord(1, { Vigencia: 'Cancelado' })];

    await runRefresh();

    expect(readRegistry().map((row) => row.validity)).toEqual(['INDETERMINADA', 'Cancelado']);
  });

  test('keeps text that looks like a formula as text', async () => {
    records = [buildLookupRecord(1, { Empresa: '=1+1' })];

    await runRefresh();

    expect(readRegistryText()).toContain(`"'=1+1"`);
    expect(readRegistry()[0].company).toBe('=1+1');
  });

  test('decodes the charset of the response', async () => {
    faultsByOffset[0] = (response, html) =>
      response.type('text/html; charset=iso-8859-1').send(Buffer.from(html, 'latin1'));

    await runRefresh();

    expect(readRegistry()[0].uses).toBe(records[0].Usos);
  });

  test('logs its progress and each omitted record', async () => {
    records[3].Registro = '';
    const log = jest.fn();

    await runRefresh({ log });

    expect(log.mock.calls.flat()).toEqual([
      'Read 20 of 45 records',
      'Read 40 of 45 records',
      'Omitted "FICTICIO 3" of EMPRESA FICTICIA, S.A. DE C.V.: no registration number',
    ]);
  });

  test('runs from the command line', async () => {
    records = [buildLookupRecord(1), buildLookupRecord(2)];
    const args = ['refresh-registry', '--url', server.baseUrl, '--sources', directory];

    await promisify(execFile)(process.execPath, ['catalog/cli.js', ...args]);

    expect(readRegistry()).toHaveLength(2);
  });
});

describe('a failing site', () => {
  test.each([
    ['status 503', (response) => response.sendStatus(503)],
    ['status 429', (response) => response.sendStatus(429)],
    ['a reset connection', (response) => response.destroy()],
    ['a truncated body', (response) => response.write('<html>', () => response.destroy())],
  ])('is retried after %s', async (_name, fault) => {
    faultsByOffset[20] = (response) => {
      faultsByOffset = {};
      fault(response);
    };

    await runRefresh();

    expect(getRequestedOffsets()).toEqual([0, 20, 20, 40]);
  });

  test('is not retried after status 403', async () => {
    faultsByOffset[0] = (response) => response.sendStatus(403);

    await expect(runRefresh()).rejects.toThrow('status code 403');
    expect(getRequestedOffsets()).toEqual([0]);
  });

  test('times out when it never responds', async () => {
    faultsByOffset[0] = () => {};

    await expect(runRefresh({ timeoutMs: 10 })).rejects.toThrow(
      'could not be downloaded (timeout)',
    );
  });

  test.each([
    ['a maintenance page', () => '<h1>En mantenimiento</h1>', 'no "Registros 1 a 20 de N" line'],
    ['a renamed label', (html) => html.replaceAll('Vigencia', 'Vence'), 'no "Vigencia" label'],
    ['a renamed class', (html) => html.replaceAll('modal-body', 'card'), 'has 0 records'],
    ['a missing record', (html) => html.replace('modal-body', 'card'), 'has 19 records'],
    ['an ignored offset', () => renderLookupPage(records, 0), 'offset 0 was sent'],
    ['a changed total', (html) => html.replace('de 45', 'de 46'), 'from 45 to 46 records'],
  ])('leaves the file unchanged after %s', async (_name, changeHtml, expectedMessage) => {
    faultsByOffset[20] = (response, html) => response.send(changeHtml(html));

    await expect(runRefresh()).rejects.toThrow(expectedMessage);
    expect(readRegistryText()).toBe(ORIGINAL_TEXT);
  });

  test('is refused when a label never has a value', async () => {
    records = [buildLookupRecord(1, { Vigencia: '' })];

    await expect(runRefresh()).rejects.toThrow('no record has a value for validity');
  });
});

describe('after the last page failed', () => {
  beforeEach(async () => {
    faultsByOffset[40] = (response) => response.sendStatus(500);
    await expect(runRefresh()).rejects.toThrow('run the command again to resume');
    faultsByOffset = {};
    queries = [];
  });

  test('the file is unchanged', () => {
    expect(readRegistryText()).toBe(ORIGINAL_TEXT);
  });

  test('the next run resumes', async () => {
    await runRefresh();

    expect(getRequestedOffsets()).toEqual([0, 40]);
    expect(readRegistry()).toHaveLength(45);
  });

  test('the next run restarts when the list has changed', async () => {
    records.unshift(buildLookupRecord(99));

    await runRefresh();

    expect(getRequestedOffsets()).toEqual([0, 20, 40]);
  });

  test('a run three days later restarts', async () => {
    await runRefresh({ clock: { now: () => new Date(2027, 1, 3, 23) } });

    expect(getRequestedOffsets()).toEqual([0, 20, 40]);
  });
});
