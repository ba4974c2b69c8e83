import isEqual from 'lodash-es/isEqual.js';
import mapValues from 'lodash-es/mapValues.js';
import pickBy from 'lodash-es/pickBy.js';
import { EMPTY_DOSE_FIELDS } from '../dose/doseFields.js';
import { getLabelPrefill } from '../dose/labelDose.js';
import { getTreatedUnits } from '../dose/units.js';
import { parseInterval } from './formSchemas.js';
import {
  inferTreatmentKind,
  listMatchingUses,
  readLabelIntervals,
  toProductSnapshot,
} from './labelFacts.js';

const ANIMAL_UNITS = { doseUnit: 'mL/head', treatedUnit: 'head' };
const TREATMENT_KINDS_BY_UNIT = { ha: 'crop', m2: 'premises', head: 'animals' };

/** Converts entry columns to form values, in which an absent value is the empty string. */
export const toFormValues = (columns) => mapValues(columns, (value) => value ?? '');

/** Returns the catalog's interval values for the crop, pest and use in `values`. */
export const readIntervalValues = (product, values) =>
  toFormValues(readLabelIntervals(product, listMatchingUses(product, values)));

/** An empty dose takes units that suit the kind. */
const getKindAndUnitChanges = ({ dose, treatedUnit }, treatmentKind) => {
  const isAnimals = treatmentKind === 'animals';
  if (dose !== '' || isAnimals === (treatedUnit === 'head')) return { treatmentKind };
  return { treatmentKind, ...EMPTY_DOSE_FIELDS, ...(isAnimals && ANIMAL_UNITS) };
};

/** Returns the form changes for a treatment kind that the user picked. Intervals keep their values. */
export const getTreatmentKindChanges = (values, treatmentKind) => ({
  ...getKindAndUnitChanges(values, treatmentKind),
  isKindExplicit: true,
});

/** Returns the form changes that keep the treatment kind in agreement with a new treated unit. */
export const getTreatedUnitChanges = ({ treatmentKind, treatedUnit }) =>
  treatedUnit === 'head' || treatmentKind === 'animals'
    ? { treatmentKind: TREATMENT_KINDS_BY_UNIT[treatedUnit], isKindExplicit: true }
    : {};

/** Drops the selected use, and a pre-filled dose and method unless the user has typed over them. */
const clearUse = ({ dose, method, prefilled }) => ({
  useId: '',
  prefilled: null,
  dose: dose === prefilled?.dose ? '' : dose,
  method: method === prefilled?.method ? '' : method,
});

/** Returns the form changes that a new product and a new crop have in common. */
const getSelectionChanges = (values, inferredKind) => {
  const changes = clearUse(values);
  const treatmentKind = inferredKind ?? values.treatmentKind;
  return { ...changes, ...getKindAndUnitChanges({ ...values, ...changes }, treatmentKind) };
};

/**
 * Intervals typed before any product or crop was selected belong to the first selection, so the
 * catalog's empty `intervals` erase only those of a `previousName`.
 */
const getIntervalChanges = (intervals, previousName) =>
  previousName === '' ? pickBy(intervals) : intervals;

/** Returns the form changes for a new product: a catalog `product`, or else `typedName`. */
export const getProductChanges = (values, { product, crop, typedName }) => {
  if (product ? product.id === values.productId : typedName === values.tradeName) return {};
  const snapshot = toProductSnapshot(
    product ?? { tradeName: typedName, ingredients: [], groups: [] },
  );
  const inferredKind = values.isKindExplicit ? null : inferTreatmentKind(product, crop);
  // As in the calculator, a catalog product's dose never passes to another trade name.
  const keepsDose = values.productId === '' || snapshot.tradeName === values.tradeName;
  return {
    ...toFormValues(snapshot),
    ...getSelectionChanges(keepsDose ? values : { ...values, dose: '' }, inferredKind),
    ...getIntervalChanges(readIntervalValues(product, { cropId: values.cropId }), values.tradeName),
  };
};

/** Re-entry does not depend on the crop, so a new crop never shortens it. */
const selectLongerReentry = (formHours, labelHours) =>
  labelHours === '' || Number(parseInterval(formHours)) > Number(labelHours)
    ? formHours
    : labelHours;

/** Returns the form changes for a new crop: a catalog `crop`, or else `typedName`, or none. */
export const getCropChanges = (values, { product, crop, typedName = '' }) => {
  const cropId = crop?.id ?? '';
  if (cropId === values.cropId && (crop || typedName === values.cropText)) return {};
  const intervals = readIntervalValues(product, { cropId });
  const inferredKind = values.isKindExplicit && !crop ? null : inferTreatmentKind(product, crop);
  return {
    ...getSelectionChanges(values, inferredKind),
    ...getIntervalChanges(intervals, values.cropText),
    reentryHours: selectLongerReentry(values.reentryHours, intervals.reentryHours),
    cropId,
    cropText: crop?.name ?? typedName,
    cropNameEn: crop?.nameEn ?? '',
  };
};

const getDoseChanges = (values, use) => {
  const prefill = getLabelPrefill(use);
  if (!prefill || values.dose !== '') return {};
  const keepsQuantity =
    values.treatedQuantity !== '' &&
    getTreatedUnits(prefill.doseUnit).includes(values.treatedUnit) &&
    (values.treatedUnit === 'head') === (prefill.treatedUnit === 'head');
  return keepsQuantity
    ? { ...prefill, treatedUnit: values.treatedUnit }
    : { ...prefill, treatedQuantity: '' };
};

/**
 * Returns the form changes that fill in crop, pest, dose, method and intervals from a label use. A
 * dose or method that the user typed records what was applied, so it stays.
 */
export const getUseChanges = (values, { product, use }) => {
  const crop = { id: use.cropId, name: use.cropName, nameEn: use.cropNameEn, kind: use.cropKind };
  const cropChanges = getCropChanges(values, { product, crop });
  const selection = { useId: use.id, cropId: use.cropId, pestText: use.pestName ?? '' };
  const { reentryHours, ...useIntervals } = readIntervalValues(product, selection);
  const previousIntervals = readIntervalValues(product, values);
  const keepsIntervals =
    use.cropId === values.cropId && isEqual({ reentryHours, ...useIntervals }, previousIntervals);
  const clearedValues = clearUse(values);
  const doseChanges = getDoseChanges({ ...values, ...clearedValues }, use);
  return {
    ...clearedValues,
    ...cropChanges,
    ...selection,
    ...(!keepsIntervals && getIntervalChanges(useIntervals, values.cropText)),
    ...doseChanges,
    method: clearedValues.method || (use.method ?? ''),
    prefilled: { dose: doseChanges.dose, method: use.method },
  };
};

/** Returns the form changes for a new site, or none. The area follows the site unless it was typed. */
export const getSiteChanges = (values, site) => {
  const { treatedQuantity, treatedUnit, prefilledAreaHa } = values;
  const siteId = site?.id ?? '';
  const followsSite = treatedUnit === 'ha' && ['', prefilledAreaHa].includes(treatedQuantity);
  if (siteId === values.siteId || !followsSite) return { siteId };
  const areaHa = site?.areaHa ?? '';
  return { siteId, treatedQuantity: areaHa, prefilledAreaHa: areaHa };
};

/** Returns the form changes for a new client, which has none of the previous client's sites. */
export const getClientChanges = (values, clientId) =>
  clientId === values.clientId ? {} : { clientId, ...getSiteChanges(values, null) };
