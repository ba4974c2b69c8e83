import fs from 'node:fs';
import path from 'node:path';
import { getCatalogMeta } from '../../../src/services/catalog/catalogMeta.js';
import { generateId } from '../../../src/services/database/generateId.js';
import { createTestContext } from '../../support/testContext.js';

const CORRUPT_CONTENT = 'not a SQLite file '.repeat(100);

const relaunchWithCorruptFile = async (fileName) => {
  const { directory, close } = await createTestContext();
  await close();
  fs.writeFileSync(path.join(directory, fileName), CORRUPT_CONTENT);
  return createTestContext({ directory });
};

describe('settings', () => {
  test('a value persists across a relaunch', async () => {
    const { settings, directory, close } = await createTestContext();
    await settings.set('language', 'en');
    await close();
    expect((await createTestContext({ directory })).settings.get('language')).toBe('en');
  });

  test('a corrupt file is recreated', async () => {
    const { settings } = await relaunchWithCorruptFile('settings.db');
    await settings.set('language', 'en');
    expect(settings.get('language')).toBe('en');
  });
});

describe('a corrupt user database', () => {
  test('rejects queries with isUserDataDamaged and stays on disk', async () => {
    const { userDb, directory } = await relaunchWithCorruptFile('user.db');
    await expect(userDb.query('SELECT * FROM clients')).rejects.toMatchObject({
      isUserDataDamaged: true,
    });
    expect(fs.readFileSync(path.join(directory, 'user.db'), 'utf8')).toBe(CORRUPT_CONTENT);
  });

  test('leaves the catalog readable', async () => {
    const { catalog } = await relaunchWithCorruptFile('user.db');
    expect((await getCatalogMeta(catalog)).productCount).toBeGreaterThan(0);
  });

  test('is replaced by an empty one after it is archived', async () => {
    const { userDb, directory } = await relaunchWithCorruptFile('user.db');
    const archiveName = await userDb.archiveDamagedFile();
    expect(await userDb.query('SELECT * FROM clients')).toEqual([]);
    expect(fs.readFileSync(path.join(directory, archiveName), 'utf8')).toBe(CORRUPT_CONTENT);
  });
});

test('generateId returns a version 4 UUID', async () => {
  const { userDb } = await createTestContext();
  expect(await generateId(userDb)).toMatch(
    /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/,
  );
});
