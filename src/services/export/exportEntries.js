import chunk from 'lodash-es/chunk.js';
import mapValues from 'lodash-es/mapValues.js';
import { ENTRY_FORM_COLUMNS } from '../../domain/logbook/rowSchemas.js';
import { queryTextRows } from '../database/queryTextRows.js';
import { buildPlaceholders, MAX_SQL_VARIABLES } from '../database/sql.js';

/**
 * @typedef {object} ExportFilter - Dates are local `YYYY-MM-DD` days, and both are included.
 * @property {string} clientId
 * @property {string} startDate
 * @property {string} endDate
 */

const ENTRY_COLUMNS = {
  ...mapValues(ENTRY_FORM_COLUMNS, (_schema, columnName) => `logEntries.${columnName}`),
  clientName: 'clients.name',
  siteName: 'sites.name',
};
const FILTER_SQL = 'FROM logEntries WHERE clientId = ? AND date BETWEEN ? AND ?';
/** An entry without `endTime` counts from the end of its day. */
const ORDER_SQL =
  "ORDER BY date, coalesce(endTime, '24:00'), logEntries.createdAt, logEntries.rowid";

const toFilterParams = ({ clientId, startDate, endDate }) => [clientId, startDate, endDate];

/** Counts the entries of an `ExportFilter`. */
export const countExportEntries = async (userDb, filter) => {
  const sql = `SELECT count(*) AS entryCount ${FILTER_SQL}`;
  const { entryCount } = await userDb.queryOne(sql, toFilterParams(filter));
  return entryCount;
};

/** Returns the `{startDate, endDate}` that covers all of a client's entries, or null without any. */
export const getFullRange = async (userDb, clientId) => {
  const range = await userDb.queryOne(
    `SELECT (SELECT min(date) FROM logEntries WHERE clientId = ?) AS startDate,
      (SELECT max(date) FROM logEntries WHERE clientId = ?) AS endDate`,
    [clientId, clientId],
  );
  return range.startDate ? range : null;
};

/**
 * Reads the entries of an `ExportFilter` in chronological order, with `clientName` and `siteName`,
 * and awaits `onBatch(entries)` for each batch. One transaction keeps the batches consistent.
 */
export const readEntryBatches = (userDb, filter, onBatch) =>
  userDb.transaction(async (transaction) => {
    const rows = await transaction.query(
      `SELECT rowid AS rowId ${FILTER_SQL} ${ORDER_SQL}`,
      toFilterParams(filter),
    );
    for (const batchRows of chunk(rows, MAX_SQL_VARIABLES)) {
      const entries = await queryTextRows(
        transaction,
        ENTRY_COLUMNS,
        `FROM logEntries
          CROSS JOIN clients ON clients.id = logEntries.clientId
          LEFT JOIN sites ON sites.id = logEntries.siteId
          WHERE logEntries.rowid IN (${buildPlaceholders(batchRows.length)}) ${ORDER_SQL}`,
        batchRows.map(({ rowId }) => rowId),
      );
      await onBatch(entries);
    }
  });
