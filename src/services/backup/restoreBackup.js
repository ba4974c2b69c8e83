import chunk from 'lodash-es/chunk.js';
import identity from 'lodash-es/identity.js';
import { BACKUP_TABLES } from '../../domain/backup/format.js';
import { isNewerRow, resolveEntryReferences } from '../../domain/backup/merge.js';
import { deriveEntryColumns } from '../../domain/logbook/derivedColumns.js';
import { createTimeSlicer } from '../createTimeSlicer.js';
import { buildPlaceholders, insertRows } from '../database/sql.js';
import { updateRow } from '../logbook/saveRow.js';
import { archiveUserDataIfDamaged } from './backupStatus.js';
import { restoreClientsAndSites } from './restoreClientsAndSites.js';

const ROWS_PER_BATCH = 200;

/** Recent views are listed by rowid, so they are reinserted in the order of viewing. */
const REORDER_RECENT_VIEWS_SQL =
  'INSERT OR REPLACE INTO recentViews SELECT * FROM recentViews ORDER BY viewedAt, rowid';

/** Writes the new and newer `backupRows` of a table without children, and returns their count. */
const restoreRows = async (transaction, tableName, backupRows, toStoredRow = identity) => {
  const { idColumn } = BACKUP_TABLES[tableName];
  const getIds = (rows) => rows.map((row) => row[idColumn]);
  const buildFromClause = (rows) =>
    `FROM ${tableName} WHERE ${idColumn} IN (${buildPlaceholders(rows.length)})`;
  const yieldIfDue = createTimeSlicer();
  let writtenCount = 0;

  for (const batch of chunk(backupRows, ROWS_PER_BATCH)) {
    await yieldIfDue();
    const localRows = await transaction.query(
      `SELECT ${idColumn}, updatedAt ${buildFromClause(batch)}`,
      getIds(batch),
    );
    const localRowsById = new Map(localRows.map((row) => [row[idColumn], row]));
    const rows = batch
      .filter((row) => isNewerRow(row, localRowsById.get(row[idColumn])))
      .map(toStoredRow);
    if (rows.length === 0) continue;
    await transaction.execute(`DELETE ${buildFromClause(rows)}`, getIds(rows));
    await insertRows(transaction, tableName, Object.keys(rows[0]), rows.map(Object.values));
    writtenCount += rows.length;
  }
  return writtenCount;
};

/**
 * Returns to a restored site the entries that lost it when it was deleted, which does not change
 * their `updatedAt`. Resolves to their count.
 */
const restoreSiteReferences = async (transaction, backupEntries, merged) => {
  const localRows = await transaction.query(
    'SELECT id, updatedAt FROM logEntries WHERE siteId IS NULL',
  );
  const updateTimesById = new Map(localRows.map(({ id, updatedAt }) => [id, updatedAt]));
  const entries = backupEntries.filter(
    ({ id, siteId, updatedAt }) => siteId !== null && updateTimesById.get(id) === updatedAt,
  );
  for (const entry of entries) {
    await updateRow(transaction, 'logEntries', {
      id: entry.id,
      ...resolveEntryReferences(entry, merged),
    });
  }
  return entries.length;
};

/**
 * Merges a backup into the user's data in one transaction, after archiving a damaged database.
 * Resolves to the number of rows added or updated in each table but `recentViews`.
 * @param {object} context - The app context.
 * @param {{tables: object}} backup - The result of `parseBackup`.
 */
export const restoreBackup = async (context, { tables }) => {
  await archiveUserDataIfDamaged(context);
  return context.userDb.transaction(async (transaction) => {
    const { merged, changeCounts } = await restoreClientsAndSites(transaction, tables);
    const toStoredEntry = (entry) => ({
      ...entry,
      ...resolveEntryReferences(entry, merged),
      ...deriveEntryColumns(entry),
    });
    if ((await restoreRows(transaction, 'recentViews', tables.recentViews)) > 0) {
      await transaction.execute(REORDER_RECENT_VIEWS_SQL);
    }
    const writtenCount = await restoreRows(
      transaction,
      'logEntries',
      tables.logEntries,
      toStoredEntry,
    );
    const relinkedCount = await restoreSiteReferences(transaction, tables.logEntries, merged);
    return {
      ...changeCounts,
      logEntries: writtenCount + relinkedCount,
      calcPresets: await restoreRows(transaction, 'calcPresets', tables.calcPresets),
      favourites: await restoreRows(transaction, 'favourites', tables.favourites),
    };
  });
};
