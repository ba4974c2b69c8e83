import { BACKUP_TABLES } from '../../domain/backup/format.js';
import { getLastBackupTime } from './saveBackup.js';

const ROW_COUNTS_SQL = `SELECT ${Object.keys(BACKUP_TABLES)
  .map((tableName) => `(SELECT count(*) FROM ${tableName}) AS ${tableName}`)
  .join(', ')}`;

/** Checks every page, because damage can be confined to rows that other queries do not read. */
const isUserDataDamaged = async (userDb) => {
  try {
    const { integrity_check: result } = await userDb.queryOne('PRAGMA integrity_check(1)');
    return result !== 'ok';
  } catch (error) {
    if (error.isUserDataDamaged) return true;
    throw error;
  }
};

/** Returns `{isDamaged, lastBackupAt, rowCounts}`. `rowCounts` is null for a damaged database. */
export const getBackupStatus = async ({ userDb, settings }) => {
  const isDamaged = await isUserDataDamaged(userDb);
  const rowCounts = isDamaged ? null : await userDb.queryOne(ROW_COUNTS_SQL);
  return { isDamaged, lastBackupAt: getLastBackupTime(settings), rowCounts };
};

/** Renames the user database if it is damaged, so that an empty one replaces it. */
export const archiveUserDataIfDamaged = async ({ userDb }) => {
  if (await isUserDataDamaged(userDb)) await userDb.archiveDamagedFile();
};
