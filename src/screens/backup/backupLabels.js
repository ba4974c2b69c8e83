import snakeCase from 'lodash-es/snakeCase.js';
import { BackupFileError } from '../../domain/backup/BackupFileError.js';

/** Returns the user's name for the rows of `tableName`. */
export const getTableLabel = (tableName, t) => t(`backup_table_${snakeCase(tableName)}`);

/** Explains why a picked file was refused. Any error but a `BackupFileError` is a failed read. */
export const describeFileError = (error, t) => {
  if (!(error instanceof BackupFileError)) return t('backup_error_unreadable');
  const { tableName, ...params } = error.params;
  const table = tableName && getTableLabel(tableName, t);
  return t(`backup_error_${snakeCase(error.code)}`, { ...params, table });
};
