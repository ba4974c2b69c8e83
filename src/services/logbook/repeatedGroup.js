import intersection from 'lodash-es/intersection.js';
import { shiftLocalDate } from '../../domain/dates.js';
import { ROTATION_KEY_SEPARATOR as SEPARATOR } from '../../domain/logbook/constants.js';
import { SITE_FILTER } from './entries.js';

/** A year, because herbicides are rotated from one season to the next. */
const LOOKBACK_DAYS = 365;

const KEY_FILTER = `instr('${SEPARATOR}' || rotationKeys || '${SEPARATOR}', ?)`;

/**
 * Finds the latest earlier entry on the same site that shares a resistance group with `entry`.
 * @param {object} userDb - The user database.
 * @param {object} entry - `clientId`, `siteId`, `date`, `rotationKeys`, and `id` once it is stored.
 * @returns {Promise<?{tradeName: string, date: string, sharedKeys: string[]}>}
 */
export const findRepeatedGroup = async (userDb, { id, clientId, siteId, date, rotationKeys }) => {
  if (!rotationKeys) return null;
  const keys = rotationKeys.split(SEPARATOR);
  const match = await userDb.queryOne(
    `SELECT tradeName, date, rotationKeys FROM logEntries
    WHERE ${SITE_FILTER} AND clientId = ? AND date BETWEEN ? AND ? AND id != ?
      AND (${keys.map(() => KEY_FILTER).join(' OR ')})
    ORDER BY date DESC, createdAt DESC LIMIT 1`,
    [
      siteId,
      clientId,
      shiftLocalDate(date, -LOOKBACK_DAYS),
      date,
      id ?? '',
      ...keys.map((key) => SEPARATOR + key + SEPARATOR),
    ],
  );
  if (!match) return null;
  const sharedKeys = intersection(keys, match.rotationKeys.split(SEPARATOR));
  return { tradeName: match.tradeName, date: match.date, sharedKeys };
};
