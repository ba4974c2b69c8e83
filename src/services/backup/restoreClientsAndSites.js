import isMatch from 'lodash-es/isMatch.js';
import uniq from 'lodash-es/uniq.js';
import { BACKUP_TABLES } from '../../domain/backup/format.js';
import { mergeClientsAndSites } from '../../domain/backup/merge.js';
import { toClientNameKey } from '../../domain/logbook/derivedColumns.js';
import { insertRows } from '../database/sql.js';
import { updateRow } from '../logbook/saveRow.js';

/** The `[tableName, column]` pairs that reference each table. */
const REFERENCING_COLUMNS = {
  clients: [
    ['sites', 'clientId'],
    ['logEntries', 'clientId'],
  ],
  sites: [['logEntries', 'siteId']],
};

const readRows = (transaction, tableName) =>
  transaction.query(`SELECT ${BACKUP_TABLES[tableName].columns.join(', ')} FROM ${tableName}`);

/** INSERT OR REPLACE would cascade to the row's children, and Android's SQLite has no UPSERT. */
const upsertRow = async (transaction, tableName, row) => {
  if ((await updateRow(transaction, tableName, row)) > 0) return;
  await insertRows(transaction, tableName, Object.keys(row), [Object.values(row)]);
};

/** Deletes each row that was joined into another one, after moving its children there. */
const deleteJoinedRows = async (transaction, tableName, mergedRowsById) => {
  for (const [id, mergedRow] of mergedRowsById) {
    if (id === mergedRow.id) continue;
    for (const [childTable, column] of REFERENCING_COLUMNS[tableName]) {
      const sql = `UPDATE ${childTable} SET ${column} = ? WHERE ${column} = ?`;
      await transaction.execute(sql, [mergedRow.id, id]);
    }
    await transaction.execute(`DELETE FROM ${tableName} WHERE id = ?`, [id]);
  }
};

const listMergedRows = (mergedRowsById) => uniq([...mergedRowsById.values()]);

const countChangedRows = (localRows, mergedRowsById) =>
  listMergedRows(mergedRowsById).length -
  localRows.filter((row) => isMatch(mergedRowsById.get(row.id), row)).length;

/**
 * Merges the clients and sites of `backupTables` into the database. Returns `merged`, the result
 * of `mergeClientsAndSites`, and `changeCounts`, the rows added or updated in each table.
 */
export const restoreClientsAndSites = async (transaction, backupTables) => {
  const local = {
    clients: await readRows(transaction, 'clients'),
    sites: await readRows(transaction, 'sites'),
  };
  const merged = mergeClientsAndSites(local, backupTables);

  // Frees the unique keys, so that clients can exchange names. No real key starts with a space.
  await transaction.execute("UPDATE clients SET nameKey = ' ' || id");
  for (const client of listMergedRows(merged.clients)) {
    await upsertRow(transaction, 'clients', { ...client, nameKey: toClientNameKey(client.name) });
  }
  for (const site of listMergedRows(merged.sites)) {
    await upsertRow(transaction, 'sites', site);
  }
  await deleteJoinedRows(transaction, 'sites', merged.sites);
  await deleteJoinedRows(transaction, 'clients', merged.clients);

  const changeCounts = {
    clients: countChangedRows(local.clients, merged.clients),
    sites: countChangedRows(local.sites, merged.sites),
  };
  return { merged, changeCounts };
};
