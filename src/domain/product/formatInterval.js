import { INTERVAL_NEVER, INTERVAL_NO_LIMIT } from '../catalog/constants.js';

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
