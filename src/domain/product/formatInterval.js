import { INTERVAL_NEVER, INTERVAL_NO_LIMIT } from '../catalog/constants.js';
import { INTERVAL_NOT_ON_LABEL } from '../logbook/constants.js';
import { getIntervalUnit } from '../logbook/intervals.js';

/**
 * Formats a re-entry, pre-harvest, grazing or withdrawal interval. An unknown interval reads
 * "See label", never zero.
 * @param {Function} t - The translate function.
 * @param {?string} interval - Decimal text, `INTERVAL_NO_LIMIT`, `INTERVAL_NEVER` or null.
 * @param {'hours'|'days'} unit - The unit of a numeric `interval`.
 */
export const formatInterval = (t, interval, unit) => {
  if (interval == null) return t('see_label');
  if (interval === INTERVAL_NO_LIMIT) return t('interval_no_limit');
  if (interval === INTERVAL_NEVER) return t('interval_never');
  return t(`interval_${unit}`, { count: Number(interval) });
};

/**
 * Formats the `value` of a log entry's interval `field`. The product has already been applied, so
 * `INTERVAL_NEVER` describes the meat or milk instead of forbidding the use.
 */
export const formatEntryInterval = (t, field, value) => {
  if (!value) return t('logbook_interval_unknown');
  if (value === INTERVAL_NEVER) return t('logbook_interval_never');
  if (value === INTERVAL_NOT_ON_LABEL) return t('logbook_interval_notOnLabel');
  return formatInterval(t, value, getIntervalUnit(field));
};
