import { createDatabase } from '../../../src/services/database/createDatabase.js';
import { runMigrations } from '../../../src/services/database/runMigrations.js';
import { createTestContext } from '../../support/testContext.js';

const CREATE_ITEMS = ['CREATE TABLE items (name TEXT)', "INSERT INTO items VALUES ('first')"];
const ADD_COLUMN = ['ALTER TABLE items ADD COLUMN size TEXT'];

let database;

beforeEach(async () => {
  const { sqlite } = await createTestContext();
  database = createDatabase(await sqlite.openDatabase('migrations.db'));
  await runMigrations(database, [CREATE_ITEMS]);
});

afterEach(() => database.close());

test('only the pending migrations run, and existing rows are kept', async () => {
  await runMigrations(database, [CREATE_ITEMS, ADD_COLUMN]);
  expect(await database.query('SELECT * FROM items')).toEqual([{ name: 'first', size: null }]);
});

test('a migration that fails midway is rolled back', async () => {
  const failingMigration = [...ADD_COLUMN, 'DELETE FROM missingTable'];
  await expect(runMigrations(database, [CREATE_ITEMS, failingMigration])).rejects.toThrow(
    'missingTable',
  );
  expect(await database.query('SELECT * FROM items')).toEqual([{ name: 'first' }]);
  expect(await database.queryOne('PRAGMA user_version')).toEqual({ user_version: 1 });
});

test('a database from a newer app is rejected', async () => {
  await expect(runMigrations(database, [])).rejects.toThrow('user_version 1 is newer');
});
