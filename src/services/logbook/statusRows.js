import { INTERVAL_FIELDS } from '../../domain/logbook/intervals.js';
import { sortByName } from '../../domain/logbook/sortByName.js';

const ENTRY_COLUMNS = `id, clientId, siteId, date, endTime, treatmentKind, cropId, tradeName,
  ${INTERVAL_FIELDS.join(', ')}`;

/** Selects the sites, plus one row with a null `siteId` per client that has entries without a site. */
const buildSitesSql = (clientFilter) => `SELECT allSites.*, clients.name AS clientName,
    latest.date AS lastEntryDate, latest.treatmentKind, latest.cropId
  FROM (
    SELECT clientId, id AS siteId, name, areaHa FROM sites
    UNION ALL SELECT id, NULL, NULL, NULL FROM clients
  ) AS allSites
  JOIN clients ON clients.id = allSites.clientId
  LEFT JOIN logEntries AS latest ON latest.rowid = (
    SELECT rowid FROM logEntries
    WHERE siteId IS allSites.siteId AND clientId = allSites.clientId
    ORDER BY date DESC, createdAt DESC LIMIT 1
  )
  WHERE allSites.${clientFilter} AND (allSites.siteId IS NOT NULL OR latest.id IS NOT NULL)`;

const buildDatedSql = (clientFilter) =>
  `SELECT ${ENTRY_COLUMNS} FROM logEntries WHERE ${clientFilter} AND restrictedUntil >= ?`;

/** Selects the latest entry of each group: beside `max(date)`, SQLite takes `rowid` from that row. */
const buildUndatedSql = (clientFilter, groupColumns) => `SELECT ${ENTRY_COLUMNS}, entryCount
  FROM (
    SELECT rowid AS latestRowid, max(date), count(*) AS entryCount
    FROM logEntries
    WHERE ${clientFilter} AND undatedIntervals IS NOT NULL
    GROUP BY ${groupColumns}
  )
  JOIN logEntries ON logEntries.rowid = latestRowid`;

const SITE_GROUP_COLUMNS = 'clientId, siteId, undatedIntervals';

/**
 * Loads the input of `buildSiteStatuses` for one client, or for all when `clientId` is absent.
 * Entries with undated intervals accumulate without limit, so they are grouped: by site and product
 * for one client, and only by site for all.
 * @param {object} userDb - The user database.
 * @param {{today: string, clientId?: string}} options - `today` is the local calendar day.
 */
export const getStatusRows = async (userDb, { today, clientId }) => {
  const clientFilter = clientId ? 'clientId = ?' : 'clientId IN (SELECT id FROM clients)';
  const groupColumns = clientId ? `${SITE_GROUP_COLUMNS}, tradeName` : SITE_GROUP_COLUMNS;
  const params = clientId ? [clientId] : [];
  const [sites, datedEntries, undatedEntries] = await Promise.all([
    userDb.query(buildSitesSql(clientFilter), params),
    userDb.query(buildDatedSql(clientFilter), [...params, today]),
    userDb.query(buildUndatedSql(clientFilter, groupColumns), params),
  ]);
  return { sites: sortByName(sites), datedEntries, undatedEntries };
};
