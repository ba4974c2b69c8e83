import mapValues from 'lodash-es/mapValues.js';
import orderBy from 'lodash-es/orderBy.js';
import { toClientNameKey } from '../logbook/derivedColumns.js';

const getUpdateTime = (row) => Date.parse(row.updatedAt);

const indexById = (rows) => new Map(rows.map((row) => [row.id, row]));

/** Tells whether `backupRow` replaces `localRow`, which is undefined when the id is new. */
export const isNewerRow = (backupRow, localRow) =>
  !localRow || getUpdateTime(backupRow) > getUpdateTime(localRow);

/** Joins rows of one name under the first row's id. Each column takes its newest non-null value. */
const joinRows = (rows) => {
  const newestFirst = orderBy(rows, getUpdateTime, 'desc');
  const getNewestValue = (column) => newestFirst.find((row) => row[column] !== null)?.[column];
  return {
    ...mapValues(rows[0], (_value, column) => getNewestValue(column) ?? null),
    id: rows[0].id,
  };
};

/** Merges by id, then joins by `getNameKey`. Returns a Map from each input id to its merged row. */
const mergeNamedRows = (localRows, backupRows, getNameKey) => {
  const rowsById = indexById(localRows);
  for (const row of backupRows) {
    if (isNewerRow(row, rowsById.get(row.id))) rowsById.set(row.id, row);
  }
  const rowsByName = new Map();
  for (const row of rowsById.values()) {
    const nameKey = getNameKey(row);
    rowsByName.set(nameKey, [...(rowsByName.get(nameKey) ?? []), row]);
  }
  for (const rows of rowsByName.values()) {
    const joinedRow = joinRows(rows);
    rows.forEach((row) => rowsById.set(row.id, joinedRow));
  }
  return rowsById;
};

/**
 * Merges the `clients` and `sites` of a backup into the local ones. Clients of the same name are
 * joined, and so are sites of the same name and client.
 * @returns {{clients: Map, sites: Map}} Maps from each local or backup id to its merged row.
 */
export const mergeClientsAndSites = (local, backup) => {
  const clients = mergeNamedRows(local.clients, backup.clients, ({ name }) =>
    toClientNameKey(name),
  );
  const localSitesById = indexById(local.sites);
  // A local site stays with its client, even if an earlier restore joined it to another client.
  const resolveClient = (site) => {
    const { clientId } = localSitesById.get(site.id) ?? site;
    return { ...site, clientId: clients.get(clientId).id };
  };
  const sites = mergeNamedRows(
    local.sites.map(resolveClient),
    backup.sites.map(resolveClient),
    ({ clientId, name }) => JSON.stringify([clientId, toClientNameKey(name)]),
  );
  return { clients, sites };
};

/** Returns the `{clientId, siteId}` of a backup entry, given the result of `mergeClientsAndSites`. */
export const resolveEntryReferences = ({ clientId, siteId }, { clients, sites }) => {
  const site = sites.get(siteId);
  return site
    ? { clientId: site.clientId, siteId: site.id }
    : { clientId: clients.get(clientId).id, siteId: null };
};
