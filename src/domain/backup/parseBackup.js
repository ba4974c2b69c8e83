import chunk from 'lodash-es/chunk.js';
import mapValues from 'lodash-es/mapValues.js';
import noop from 'lodash-es/noop.js';
import zipObject from 'lodash-es/zipObject.js';
import { z } from 'zod';
import { createChecksum } from '../checksum.js';
import { BackupFileError } from './BackupFileError.js';
import { BACKUP_FORMAT, BACKUP_TABLES, BACKUP_VERSION } from './format.js';

const ROWS_PER_BATCH = 100;

const tableSchema = z.object({ columns: z.array(z.string()), rows: z.custom(Array.isArray) });

const documentSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  createdAt: z.iso.datetime(),
  tables: z.object(mapValues(BACKUP_TABLES, () => tableSchema)),
  checksum: z.string(),
});

const parseJson = (text) => {
  try {
    return JSON.parse(text);
  } catch {
    if (text === '') throw new BackupFileError('empty');
    throw new BackupFileError(text.includes(`"${BACKUP_FORMAT}"`) ? 'incomplete' : 'notBackup');
  }
};

const parseDocument = (text) => {
  // `trim` also removes a byte order mark.
  const json = parseJson(text.trim());
  if (json?.format !== BACKUP_FORMAT) throw new BackupFileError('notBackup');
  if (json.version > BACKUP_VERSION) throw new BackupFileError('newerVersion');
  const result = documentSchema.safeParse(json);
  if (!result.success) throw new BackupFileError('altered');
  return result.data;
};

const verifyChecksum = async (document, afterBatch) => {
  const checksum = createChecksum();
  for (const tableName of Object.keys(BACKUP_TABLES)) {
    for (const rows of chunk(document.tables[tableName].rows, ROWS_PER_BATCH)) {
      checksum.addText(rows.map((row) => JSON.stringify(row)).join(''));
      await afterBatch();
    }
  }
  if (checksum.getDigest() !== document.checksum) throw new BackupFileError('altered');
};

/** Returns the parsed `row`, or the `invalidColumn` that has a bad value, id or reference. */
const parseRow = (rawRow, tableName, rowMaps) => {
  const { schema, idColumn, references } = BACKUP_TABLES[tableName];
  const { data: row, error } = schema.safeParse(rawRow);
  if (error) return { invalidColumn: error.issues[0].path[0] ?? idColumn };
  if (rowMaps[tableName].has(row[idColumn])) return { invalidColumn: idColumn };
  const invalidColumn = Object.keys(references).find(
    (column) => row[column] !== null && !rowMaps[references[column]].has(row[column]),
  );
  return { row, invalidColumn };
};

const parseTables = async (tables, afterBatch) => {
  const rowMaps = mapValues(BACKUP_TABLES, () => new Map());
  for (const [tableName, { idColumn }] of Object.entries(BACKUP_TABLES)) {
    const { columns, rows } = tables[tableName];
    for (const [index, values] of rows.entries()) {
      if (index % ROWS_PER_BATCH === 0) await afterBatch();
      const { row, invalidColumn: column } = parseRow(
        zipObject(columns, values),
        tableName,
        rowMaps,
      );
      if (column)
        throw new BackupFileError('invalidRow', { tableName, rowNumber: index + 1, column });
      rowMaps[tableName].set(row[idColumn], row);
    }
  }
  return mapValues(rowMaps, (rowsById) => [...rowsById.values()]);
};

/**
 * Verifies the text of a backup file, and returns `{createdAt, tables}` with tables of row objects.
 * Rejects with a `BackupFileError`.
 * @param {string} text - The file's content.
 * @param {() => Promise<void>} [afterBatch] - Awaited between batches of rows.
 */
export const parseBackup = async (text, afterBatch = noop) => {
  const document = parseDocument(text);
  await verifyChecksum(document, afterBatch);
  return { createdAt: document.createdAt, tables: await parseTables(document.tables, afterBatch) };
};
