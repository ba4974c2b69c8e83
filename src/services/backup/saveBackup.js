import { BACKUP_TABLES } from '../../domain/backup/format.js';
import { serializeBackup } from '../../domain/backup/serializeBackup.js';
import { toLocalDate } from '../../domain/dates.js';

const LAST_BACKUP_KEY = 'lastBackupAt';
const ROWS_PER_PAGE = 100;

const forEachPage = async (executor, tableName, onPage) => {
  const sql = `SELECT rowid AS pageKey, ${BACKUP_TABLES[tableName].columns.join(', ')}
    FROM ${tableName} WHERE rowid > ? ORDER BY rowid LIMIT ${ROWS_PER_PAGE}`;
  let rows = await executor.query(sql, [0]);
  while (rows.length > 0) {
    await onPage(rows);
    rows = await executor.query(sql, [rows.at(-1).pageKey]);
  }
};

/** Writes all user data to the file at `path`, from one consistent snapshot. */
export const writeBackupFile = ({ userDb, files, clock }, path) =>
  userDb.transaction(async (transaction) => {
    await files.writeText(path, '');
    await serializeBackup(
      clock.now().toISOString(),
      (tableName, onPage) => forEachPage(transaction, tableName, onPage),
      (text) => files.appendText(path, text),
    );
  });

/** Writes a backup and opens the share sheet. Resolves to false when the user cancels it. */
export const saveBackup = async (context, { fileNamePrefix, title }) => {
  const { clock, files, settings, share } = context;
  const startTime = clock.now();
  const path = files.getCachePath(`${fileNamePrefix}-${toLocalDate(startTime)}.json`);
  await writeBackupFile(context, path);
  const wasShared = await share.shareFile({ path, mimeType: 'application/json', title });
  if (wasShared) await settings.set(LAST_BACKUP_KEY, startTime.toISOString());
  return wasShared;
};

/** Returns the ISO timestamp of the last shared backup, or null. */
export const getLastBackupTime = (settings) => settings.get(LAST_BACKUP_KEY);
