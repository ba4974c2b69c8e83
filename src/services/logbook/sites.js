import { toClientNameKey } from '../../domain/logbook/derivedColumns.js';
import { DuplicateNameError } from '../../domain/logbook/DuplicateNameError.js';
import { sortByName } from '../../domain/logbook/sortByName.js';
import { saveRow } from './saveRow.js';

/** Lists the sites of a client by name: `{id, name, areaHa}`. */
export const listSites = async (userDb, clientId) =>
  sortByName(
    await userDb.query('SELECT id, name, areaHa FROM sites WHERE clientId = ?', [clientId]),
  );

/** Saves `{id?, clientId, name, areaHa}` and returns its id. Rejects with `DuplicateNameError`. */
export const saveSite = ({ userDb, clock }, site) =>
  userDb.transaction(async (transaction) => {
    const nameKey = toClientNameKey(site.name);
    const clientSites = await listSites(transaction, site.clientId);
    if (clientSites.some(({ id, name }) => id !== site.id && toClientNameKey(name) === nameKey)) {
      throw new DuplicateNameError(site.name);
    }
    return saveRow(transaction, 'sites', site, clock.now());
  });

/** Deletes a site. Its entries remain, without a site. */
export const deleteSite = ({ userDb }, siteId) =>
  userDb.execute('DELETE FROM sites WHERE id = ?', [siteId]);
