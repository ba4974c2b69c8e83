import { serializeBackup } from '../../src/domain/backup/serializeBackup.js';

/** Returns the text of a backup file that holds `rowsByTable`. An omitted table is empty. */
export const buildBackupText = async (rowsByTable) => {
  const pieces = [];
  await serializeBackup(
    '2027-01-08T18:00:00.000Z',
    (tableName, onPage) => rowsByTable[tableName]?.length > 0 && onPage(rowsByTable[tableName]),
    (text) => pieces.push(text),
  );
  return pieces.join('');
};
