import { createChecksum } from '../checksum.js';
import { BACKUP_FORMAT, BACKUP_TABLES, BACKUP_VERSION } from './format.js';

/**
 * Writes the text of a backup file piece by piece, so that it is never in memory as a whole.
 * @param {string} createdAt - An ISO timestamp.
 * @param {Function} forEachPage - `forEachPage(tableName, onPage)` awaits `onPage(rows)` for each
 *   non-empty page of the table's row objects.
 * @param {(text: string) => Promise<void>} appendText - Receives the pieces in order.
 */
export const serializeBackup = async (createdAt, forEachPage, appendText) => {
  const checksum = createChecksum();
  const headerText = JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt });
  let tablePrefix = `${headerText.slice(0, -1)},"tables":{\n`;

  for (const [tableName, { columns }] of Object.entries(BACKUP_TABLES)) {
    await appendText(`${tablePrefix}"${tableName}":{"columns":${JSON.stringify(columns)},"rows":[`);
    let pagePrefix = '\n';
    await forEachPage(tableName, async (rows) => {
      const rowTexts = rows.map((row) => JSON.stringify(columns.map((column) => row[column])));
      checksum.addText(rowTexts.join(''));
      await appendText(pagePrefix + rowTexts.join(',\n'));
      pagePrefix = ',\n';
    });
    tablePrefix = ']},\n';
  }
  await appendText(`]}},\n"checksum":"${checksum.getDigest()}"}\n`);
};
