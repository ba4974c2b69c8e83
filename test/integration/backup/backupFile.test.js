import path from 'node:path';
import { getBackupStatus } from '../../../src/services/backup/backupStatus.js';
import { pickBackup } from '../../../src/services/backup/pickBackup.js';
import { saveBackup } from '../../../src/services/backup/saveBackup.js';
import { createTestContext } from '../../support/testContext.js';

const NOW = new Date(2027, 0, 31, 19, 30);
const LABELS = { fileNamePrefix: 'fitoteca-respaldo', title: 'Guardar respaldo' };

const createContext = (shareFile) =>
  createTestContext({ clock: { now: () => NOW }, share: { shareFile } });

test('the shared file is named after the local date', async () => {
  const shareFile = jest.fn().mockResolvedValue(true);
  await saveBackup(await createContext(shareFile), LABELS);
  expect(path.basename(shareFile.mock.lastCall[0].path)).toBe('fitoteca-respaldo-2027-01-31.json');
});

test('a shared backup sets the date of the last backup', async () => {
  const context = await createContext(async () => true);
  await saveBackup(context, LABELS);
  expect(await getBackupStatus(context)).toMatchObject({ lastBackupAt: NOW.toISOString() });
});

test('a cancelled share does not count as a backup', async () => {
  const context = await createContext(async () => false);
  await saveBackup(context, LABELS);
  expect(await getBackupStatus(context)).toMatchObject({ lastBackupAt: null });
});

test('a cancelled picker gives no backup', async () => {
  expect(await pickBackup({ pickFile: async () => null })).toBeNull();
});

test('a file over 100 MB is refused before it is read', async () => {
  const files = { pickFile: async () => ({ path: 'video.mp4', size: 100_000_001 }) };
  await expect(pickBackup(files)).rejects.toMatchObject({ code: 'tooLarge' });
});
