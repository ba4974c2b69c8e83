import fs from 'node:fs';
import { sqlite } from '../../src/platform/sqlite.js';
import { createDirectoryStorage, testSqliteContract } from '../support/sqliteContract.js';
import { directories } from './doubles/device.js';

const storage = createDirectoryStorage(directories.databases);

const listFileNames = (name) => [name, `${name}-journal`, `${name}-shm`, `${name}-wal`];

describe('the SQLite contract', () => {
  testSqliteContract(() => ({ sqlite, storage }));
});

describe('the journal files that a killed process leaves', () => {
  beforeEach(() => listFileNames('old.db').forEach((name) => storage.set(name, 'content')));

  test('are deleted with their database', async () => {
    await sqlite.deleteDatabase('old.db');
    expect(fs.readdirSync(directories.databases)).toEqual([]);
  });

  test('are renamed with their database', async () => {
    await sqlite.renameDatabase('old.db', 'new.db');
    expect(fs.readdirSync(directories.databases).sort()).toEqual(listFileNames('new.db'));
  });
});

test('text after a NUL character is kept', async () => {
  const connection = await sqlite.openDatabase('text.db');
  const { rows } = await connection.execute('SELECT ? AS body', ['before\0after']);
  expect(rows).toEqual([{ body: 'beforeafter' }]);
});

test('a statement on a closed connection rejects', async () => {
  const connection = await sqlite.openDatabase('closed.db');
  await connection.close();
  await expect(connection.execute('SELECT 1', [])).rejects.toThrow('closed.db is closed');
});
