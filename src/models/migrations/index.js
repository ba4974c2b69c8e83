import savedProducts from './001-saved-products.js';
import logbook from './002-logbook.js';
import calculatorPresets from './003-calculator-presets.js';
import pigIntervals from './004-pig-intervals.js';
import dependentIntervals from './005-dependent-intervals.js';

/** The migrations of the user database, in order. Append only: a released migration never changes. */
export const USER_MIGRATIONS = [
  savedProducts,
  logbook,
  calculatorPresets,
  pigIntervals,
  dependentIntervals,
];
