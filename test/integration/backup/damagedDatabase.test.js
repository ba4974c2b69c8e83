import fs from 'node:fs';
import path from 'node:path';
import { parseBackup } from '../../../src/domain/backup/parseBackup.js';
import {
  archiveUserDataIfDamaged,
  getBackupStatus,
} from '../../../src/services/backup/backupStatus.js';
import { restoreBackup } from '../../../src/services/backup/restoreBackup.js';
import { buildBackupText } from '../../support/backupText.js';
import { corruptTable } from '../../support/sqliteFaults.js';
import { createTestContext } from '../../support/testContext.js';
import { dumpUserData, insertUserData, SAMPLE_USER_DATA } from '../../support/userData.js';

const readArchivedFiles = (directory) =>
  fs
    .readdirSync(directory)
    .filter((fileName) => fileName.startsWith('user-damaged-'))
    .map((fileName) => fs.readFileSync(path.join(directory, fileName), 'base64'));

describe.each([
  ['header', (filePath) => fs.writeFileSync(filePath, fs.readFileSync(filePath).fill(7, 0, 100))],
  ['entry table', (filePath) => corruptTable(filePath, 'logEntries')],
])('a user database with a damaged %s', (_description, damageFile) => {
  let context;
  let damagedContent;

  beforeEach(async () => {
    const { userDb, directory, close } = await createTestContext();
    await insertUserData(userDb, SAMPLE_USER_DATA);
    await close();
    const filePath = path.join(directory, 'user.db');
    damageFile(filePath);
    damagedContent = fs.readFileSync(filePath, 'base64');
    context = await createTestContext({ directory });
  });

  test('is reported', async () => {
    expect(await getBackupStatus(context)).toMatchObject({ isDamaged: true });
  });

  test('is archived and replaced by a restore', async () => {
    await restoreBackup(context, await parseBackup(await buildBackupText(SAMPLE_USER_DATA)));
    expect(await dumpUserData(context.userDb)).toEqual(SAMPLE_USER_DATA);
    expect(readArchivedFiles(context.directory)).toEqual([damagedContent]);
  });

  test('is archived and replaced by an empty one without a backup', async () => {
    await archiveUserDataIfDamaged(context);
    expect(await getBackupStatus(context)).toMatchObject({
      isDamaged: false,
      rowCounts: { clients: 0 },
    });
    expect(readArchivedFiles(context.directory)).toEqual([damagedContent]);
  });
});

test('an intact user database is never archived', async () => {
  const context = await createTestContext();
  await insertUserData(context.userDb, SAMPLE_USER_DATA);
  await archiveUserDataIfDamaged(context);
  expect(await dumpUserData(context.userDb)).toEqual(SAMPLE_USER_DATA);
});
