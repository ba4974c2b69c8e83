import { toClientNameKey } from '../../domain/logbook/derivedColumns.js';
import { DuplicateNameError } from '../../domain/logbook/DuplicateNameError.js';
import { sortByName } from '../../domain/logbook/sortByName.js';
import { saveRow } from './saveRow.js';

const CLIENTS_SQL = `SELECT id, name, kind, notes,
    (SELECT count(*) FROM logEntries WHERE clientId = clients.id) AS entryCount,
    (SELECT max(date) FROM logEntries WHERE clientId = clients.id) AS lastEntryDate
  FROM clients`;

/** Lists the clients by name: `{id, name, kind, notes, entryCount, lastEntryDate}`. */
export const listClients = async (userDb) => sortByName(await userDb.query(CLIENTS_SQL));

/** Returns one row of `listClients`, or null. */
export const getClient = (userDb, clientId) =>
  userDb.queryOne(`${CLIENTS_SQL} WHERE id = ?`, [clientId]);

/** Saves `{id?, name, kind, notes}` and returns its id. Rejects with `DuplicateNameError`. */
export const saveClient = ({ userDb, clock }, client) =>
  userDb.transaction(async (transaction) => {
    const nameKey = toClientNameKey(client.name);
    const match = await transaction.queryOne('SELECT id FROM clients WHERE nameKey = ?', [nameKey]);
    if (match && match.id !== client.id) throw new DuplicateNameError(client.name);
    return saveRow(transaction, 'clients', { ...client, nameKey }, clock.now());
  });

/** Deletes a client with its sites and entries. */
export const deleteClient = ({ userDb }, clientId) =>
  userDb.execute('DELETE FROM clients WHERE id = ?', [clientId]);
