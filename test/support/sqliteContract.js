import fs from 'node:fs';
import path from 'node:path';
import { verifyCatalogDatabase } from '../../src/services/catalog/catalogMeta.js';
import { createDatabase, initializeDatabase } from '../../src/services/database/createDatabase.js';
import { insertRows, isCorruptionError } from '../../src/services/database/sql.js';

const NAME = 'contract.db';
const INSERT_SQL = 'INSERT INTO notes (id, body) VALUES (?, ?)';
const PAGE_SIZE = 4096;

const readIds = async (database) =>
  (await database.query('SELECT id FROM notes ORDER BY id')).map(({ id }) => id);

/** Returns the `storage` of a driver that keeps its files in `directory`. */
export const createDirectoryStorage = (directory) => ({
  get: (name) => fs.readFileSync(path.join(directory, name)),
  set: (name, bytes) => fs.writeFileSync(path.join(directory, name), bytes),
});

/**
 * Declares the behaviour that the app needs from every `sqlite` service.
 * @param {Function} createDriver - Returns `{sqlite, storage}` with no database. `storage` has `get`
 *   and `set` for the bytes of a database file.
 */
export const testSqliteContract = (createDriver) => {
  let sqlite;
  let storage;
  let database;

  const openDatabase = async (name = NAME) => {
    database = createDatabase(await sqlite.openDatabase(name));
    return database;
  };

  const reopenDatabase = async () => {
    await database.close();
    return openDatabase();
  };

  beforeEach(async () => {
    ({ sqlite, storage } = await createDriver());
    await openDatabase();
    await database.execute('CREATE TABLE notes (id INTEGER PRIMARY KEY, body)');
  });

  afterEach(() => database.close());

  test.each([null, '', '0.10', 'Peña «ñ» 🌽', "it's\na ?", 0, -7, 1.5, 2 ** 53 - 1])(
    'stores and returns %j unchanged',
    async (value) => {
      await database.execute(INSERT_SQL, [1, value]);
      expect(await database.query('SELECT body FROM notes')).toEqual([{ body: value }]);
    },
  );

  test('returns an empty array when no row matches', async () => {
    expect(await database.query('SELECT * FROM notes')).toEqual([]);
  });

  test('accepts numbers in a column comparison and in LIMIT', async () => {
    await insertRows(database, 'notes', ['id'], [[2], [10], [30]]);
    const rows = await database.query('SELECT id FROM notes WHERE id > ? LIMIT ?', [9, 1]);
    expect(rows).toEqual([{ id: 10 }]);
  });

  test('reports the number of rows that an UPDATE changed', async () => {
    await insertRows(database, 'notes', ['id'], [[1], [2], [3]]);
    expect(await database.execute('UPDATE notes SET body = ? WHERE id > ?', ['x', 1])).toBe(2);
  });

  test('inserts more values than one statement can bind', async () => {
    const rows = Array.from({ length: 1200 }, (_, index) => [index, 'text']);
    await insertRows(database, 'notes', ['id', 'body'], rows);
    expect(await readIds(database)).toHaveLength(1200);
  });

  test("rejects with an error that has SQLite's message", async () => {
    await expect(database.query('SELECT * FROM absent')).rejects.toMatchObject({
      message: expect.stringContaining('no such table: absent'),
      stack: expect.any(String),
    });
  });

  test('cascades a delete once foreign keys are enabled', async () => {
    await database.execute('PRAGMA foreign_keys = ON');
    await database.execute('CREATE TABLE tags (noteId REFERENCES notes ON DELETE CASCADE)');
    await database.execute(INSERT_SQL, [1, null]);
    await database.execute('INSERT INTO tags VALUES (1)');
    await database.execute('DELETE FROM notes');
    expect(await database.query('SELECT * FROM tags')).toEqual([]);
  });

  test('persists every statement of a committed transaction', async () => {
    await database.transaction(async (transaction) => {
      await transaction.execute(INSERT_SQL, [1, null]);
      await transaction.execute(INSERT_SQL, [2, null]);
    });
    expect(await readIds(await reopenDatabase())).toEqual([1, 2]);
  });

  test.each([
    ['a statement fails', (transaction) => transaction.execute(INSERT_SQL, [1, 'duplicate id'])],
    ['the callback throws', () => Promise.reject(new Error('callback failed'))],
  ])('rolls a transaction back when %s', async (_cause, causeFailure) => {
    const result = database.transaction(async (transaction) => {
      await transaction.execute(INSERT_SQL, [1, null]);
      await causeFailure(transaction);
    });
    await expect(result).rejects.toHaveProperty('message', expect.stringContaining('failed'));
    expect(await readIds(database)).toEqual([]);
  });

  test("keeps a concurrent write out of another caller's failed transaction", async () => {
    await Promise.allSettled([
      database.transaction(async (transaction) => {
        await transaction.execute(INSERT_SQL, [1, null]);
        throw new Error('callback failed');
      }),
      database.execute(INSERT_SQL, [2, null]),
    ]);
    expect(await readIds(database)).toEqual([2]);
  });

  test('discards a transaction that was open when the database closed', async () => {
    await database.execute('BEGIN');
    await database.execute(INSERT_SQL, [1, null]);
    expect(await readIds(await reopenDatabase())).toEqual([]);
  });

  test('persists user_version', async () => {
    await database.transaction((transaction) => transaction.execute('PRAGMA user_version = 3'));
    await reopenDatabase();
    expect(await database.queryOne('PRAGMA user_version')).toEqual({ user_version: 3 });
  });

  test('opens a complete copy of the bundled catalog', async () => {
    await database.close();
    database = createDatabase(await sqlite.openBundledCatalog('catalog-a.db'));
    expect(await verifyCatalogDatabase(database)).toBeGreaterThan(0);
  });

  test.each(['deleteDatabase', 'renameDatabase'])('%s frees the name', async (methodName) => {
    await database.close();
    await sqlite[methodName](NAME, 'renamed.db');
    expect(await (await openDatabase()).query('SELECT name FROM sqlite_master')).toEqual([]);
  });

  test('renameDatabase keeps the rows', async () => {
    await database.execute(INSERT_SQL, [1, null]);
    await database.close();
    await sqlite.renameDatabase(NAME, 'renamed.db');
    expect(await readIds(await openDatabase('renamed.db'))).toEqual([1]);
  });

  test('deleteDatabase accepts an absent file', async () => {
    await expect(sqlite.deleteDatabase('absent.db')).resolves.toBeUndefined();
  });

  describe.each([
    ['header', 0, 100],
    ['schema', 100, PAGE_SIZE],
    ['table page', PAGE_SIZE, 2 * PAGE_SIZE],
  ])('a file with a damaged %s', (_part, startOffset, endOffset) => {
    let damagedBytes;
    let readError;

    beforeEach(async () => {
      await database.close();
      damagedBytes = Buffer.from(storage.get(NAME)).fill(0xff, startOffset, endOffset);
      storage.set(NAME, Uint8Array.from(damagedBytes));
      readError = await sqlite
        .openDatabase(NAME)
        .then((connection) => initializeDatabase(connection, readIds))
        .catch((error) => error);
    });

    test('is reported as corrupt', () => {
      expect(isCorruptionError(readError)).toBe(true);
    });

    test('is left unchanged', () => {
      expect(damagedBytes.equals(storage.get(NAME))).toBe(true);
    });
  });
};
