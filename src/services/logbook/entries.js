import compact from 'lodash-es/compact.js';
import uniq from 'lodash-es/uniq.js';
import { deriveEntryColumns } from '../../domain/logbook/derivedColumns.js';
import { loadEnglishCropNames } from '../catalog/cropNames.js';
import { getProductSummaries } from '../catalog/productSummary.js';
import { saveRow } from './saveRow.js';

/** Matches a site, or no site. Android binds null as the empty string in a SELECT. */
export const SITE_FILTER = "siteId IS nullif(?, '')";

const SITE_NAME_COLUMN = '(SELECT name FROM sites WHERE sites.id = siteId) AS siteName';

const ENTRY_SQL = `SELECT *, ${SITE_NAME_COLUMN},
    (SELECT name FROM clients WHERE clients.id = clientId) AS clientName
  FROM logEntries WHERE id = ?`;

const buildListSql = (filter) => `SELECT *, ${SITE_NAME_COLUMN}
  FROM logEntries WHERE ${filter}
  ORDER BY date DESC, createdAt DESC, rowid DESC LIMIT ? OFFSET ?`;

/** Adds `cropNameEn` and `isWithdrawn`. A typed product was never listed, so it is not withdrawn. */
const addCatalogColumns = async (catalog, entries) => {
  const productIds = uniq(compact(entries.map((entry) => entry.productId)));
  const listedIds = (await getProductSummaries(catalog, productIds)).map((product) => product.id);
  const cropNamesEn = await loadEnglishCropNames(catalog);
  return entries.map((entry) => ({
    ...entry,
    cropNameEn: cropNamesEn.get(entry.cropId) ?? null,
    isWithdrawn: entry.productId !== null && !listedIds.includes(entry.productId),
  }));
};

/**
 * Lists one page of a client's entries, newest first, with `siteName` and `isWithdrawn`. A `siteId`
 * narrows it to that site, or when null to the entries without a site.
 */
export const listEntries = async ({ userDb, catalog }, { clientId, siteId, limit, offset }) => {
  const [filter, params] =
    siteId === undefined
      ? ['clientId = ?', [clientId]]
      : [`clientId = ? AND ${SITE_FILTER}`, [clientId, siteId]];
  const entries = await userDb.query(buildListSql(filter), [...params, limit, offset]);
  return addCatalogColumns(catalog, entries);
};

/** Returns an entry with `clientName`, `siteName` and `isWithdrawn`, or null. */
export const getEntry = async ({ userDb, catalog }, entryId) => {
  const [entry] = await addCatalogColumns(catalog, await userDb.query(ENTRY_SQL, [entryId]));
  return entry ?? null;
};

/** Saves the output of `createEntrySchema`, with the `id` of the entry to edit, and returns the id. */
export const saveEntry = ({ userDb, clock }, entry) =>
  saveRow(userDb, 'logEntries', { ...entry, ...deriveEntryColumns(entry) }, clock.now());

/** Deletes an entry. */
export const deleteEntry = ({ userDb }, entryId) =>
  userDb.execute('DELETE FROM logEntries WHERE id = ?', [entryId]);
