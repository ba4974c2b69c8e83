import mapValues from 'lodash-es/mapValues.js';
import pick from 'lodash-es/pick.js';
import pickBy from 'lodash-es/pickBy.js';
import { EMPTY_DOSE_FIELDS } from '../dose/doseFields.js';
import { getInitialAmountInputs, getTotalState } from './formAmounts.js';
import {
  getProductChanges,
  getSiteChanges,
  getTreatedUnitChanges,
  getUseChanges,
  readIntervalValues,
  toFormValues,
} from './formChanges.js';
import { LABEL_TEXT_FIELDS } from './intervals.js';
import { toProductSnapshot } from './labelFacts.js';
import { ENTRY_FORM_COLUMNS } from './rowSchemas.js';

const EMPTY_VALUES = {
  ...mapValues(ENTRY_FORM_COLUMNS, () => ''),
  ...EMPTY_DOSE_FIELDS,
  treatmentKind: 'crop',
  totalUnit: 'L',
  useId: '',
  cropNameEn: '',
  // The `{dose, method}` that came from the selected use or from the repeated entry.
  prefilled: null,
  // The area that came from the selected site or from the repeated entry's site.
  prefilledAreaHa: '',
  // True once the user has stated `treatmentKind`, which a product then no longer overrides.
  isKindExplicit: false,
};

/** The values that describe one occasion, which a repeated entry does not inherit. */
const EMPTY_OCCASION_VALUES = pick(EMPTY_VALUES, ['endTime', 'weather', 'lotNumber', 'notes']);

const completeAmounts = (values) => {
  const { calculated, current, amountUnit } = getTotalState(values);
  const total = current ?? calculated ?? { value: '', unit: amountUnit };
  const completed = { ...values, totalProduct: total.value, totalUnit: total.unit };
  return { ...completed, ...getInitialAmountInputs(completed) };
};

/** Returns the form values of a new entry. Every option but `today` may be absent. */
export const getNewEntryValues = ({ today, clientId, site, product, useId, draft }) => {
  const values = { ...EMPTY_VALUES, date: today, clientId: clientId ?? '' };
  const use = product?.uses.find(({ id }) => id === useId);
  if (product) Object.assign(values, getProductChanges(values, { product }));
  if (use) Object.assign(values, getUseChanges(values, { product, use }));
  if (draft) {
    Object.assign(values, toFormValues(draft));
    Object.assign(values, getTreatedUnitChanges(values));
  }
  return completeAmounts({ ...values, ...getSiteChanges(values, site) });
};

/** Returns the form values that edit a stored entry, snapshot and intervals unchanged. */
export const getEditEntryValues = (entry) =>
  completeAmounts({
    ...EMPTY_VALUES,
    ...toFormValues(pick(entry, Object.keys(EMPTY_VALUES))),
    isKindExplicit: true,
  });

/**
 * Returns the form values that repeat a stored entry today. The snapshot and the intervals are read
 * again from `product`; an interval that the catalog does not give keeps the entry's value.
 */
export const getRepeatEntryValues = (entry, { today, product }) => {
  const intervals = readIntervalValues(product, entry);
  return {
    ...getEditEntryValues(entry),
    ...EMPTY_OCCASION_VALUES,
    ...(product && toFormValues(toProductSnapshot(product))),
    ...(product && pick(intervals, LABEL_TEXT_FIELDS)),
    ...pickBy(intervals),
    date: today,
    prefilled: { dose: entry.dose, method: entry.method },
    prefilledAreaHa: entry.siteId ? entry.treatedQuantity : '',
  };
};
