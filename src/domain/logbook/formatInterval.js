import { isNumericInterval } from './intervals.js';

/** Formats the value of an entry's interval `field`: `12 h`, `7 días`, a keyword's text or unknown. */
export const formatInterval = (t, field, value) => {
  if (!isNumericInterval(value)) return t(`logbook_interval_${value || 'unknown'}`);
  const key = field === 'reentryHours' ? 'logbook_interval_hours' : 'logbook_interval_days';
  return t(key, { count: Number(value) });
};
