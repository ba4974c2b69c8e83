import pick from 'lodash-es/pick.js';
import pickBy from 'lodash-es/pickBy.js';
import { deriveEntryColumns } from '../../domain/logbook/derivedColumns.js';
import { INTERVAL_FIELDS, listUnknownFields } from '../../domain/logbook/intervals.js';
import { updateRow } from './saveRow.js';

const COLUMN_NAMES = ['id', 'date', 'treatmentKind', 'cropId', ...INTERVAL_FIELDS];

const SIMILAR_SQL = `SELECT ${COLUMN_NAMES.map((name) => `other.${name} AS ${name}`).join(', ')}
  FROM logEntries AS entry
  JOIN logEntries AS other ON other.clientId = entry.clientId AND other.siteId IS entry.siteId
    AND other.productId IS entry.productId AND other.tradeName = entry.tradeName
    AND other.cropText IS entry.cropText AND other.treatmentKind = entry.treatmentKind
  WHERE entry.id = ? AND other.id != entry.id AND other.undatedIntervals IS NOT NULL`;

/** Lists the other entries of the same product, crop and site that have an unknown interval. */
export const listSimilarUnknownEntries = async (userDb, entryId) => {
  const entries = await userDb.query(SIMILAR_SQL, [entryId]);
  return entries.filter((entry) => listUnknownFields(entry).length > 0);
};

/**
 * Sets the `intervals` of an entry. With `includesSimilar`, they also fill the unknown intervals of
 * `listSimilarUnknownEntries`, whose known ones never change.
 */
export const recordIntervals = ({ userDb, clock }, { entryId, intervals, includesSimilar }) =>
  userDb.transaction(async (transaction) => {
    const updateIntervals = (entry, changes) =>
      updateRow(transaction, 'logEntries', {
        ...changes,
        ...deriveEntryColumns({ ...entry, ...changes }),
        id: entry.id,
        updatedAt: clock.now().toISOString(),
      });

    const entry = await transaction.queryOne('SELECT * FROM logEntries WHERE id = ?', [entryId]);
    await updateIntervals(entry, intervals);
    if (!includesSimilar) return;
    for (const similarEntry of await listSimilarUnknownEntries(transaction, entryId)) {
      const changes = pickBy(pick(intervals, listUnknownFields(similarEntry)));
      if (Object.keys(changes).length > 0) await updateIntervals(similarEntry, changes);
    }
  });
