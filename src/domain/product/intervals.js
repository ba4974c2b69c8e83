import { getIntervalUnit, listIntervalFields } from '../logbook/intervals.js';
import { inferTreatmentKind } from '../logbook/labelFacts.js';

const INTERVAL_LABEL_KEYS = {
  reentryHours: 'interval_reentry',
  preHarvestDays: 'interval_pre_harvest',
  grazingDays: 'interval_grazing',
  meatWithdrawalDays: 'interval_meat',
  milkWithdrawalDays: 'interval_milk',
};

/**
 * Lists the intervals that apply to a use, unknown ones included: the same that a log entry of that
 * use must account for.
 * @returns {{labelKey: string, value: ?string, unit: 'hours'|'days'}[]}
 */
export const listIntervals = (product, use) => {
  const treatmentKind =
    inferTreatmentKind(product, { id: use.cropId, kind: use.cropKind }) ?? 'crop';
  const values = { ...use, reentryHours: product.reentryHours };
  return listIntervalFields({ ...values, treatmentKind }).map((field) => ({
    labelKey: INTERVAL_LABEL_KEYS[field],
    value: values[field],
    unit: getIntervalUnit(field),
  }));
};
