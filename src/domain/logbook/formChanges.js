import isEqual from 'lodash-es/isEqual.js';
import mapValues from 'lodash-es/mapValues.js';
import { EMPTY_DOSE_FIELDS } from '../dose/doseFields.js';
import { getLabelPrefill } from '../dose/labelDose.js';
import { getTreatedUnits } from '../dose/units.js';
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

/** Returns the form changes for a new treatment kind. An empty dose takes units that suit the kind. */
export const getTreatmentKindChanges = ({ dose, treatedUnit }, treatmentKind) => {
  const isAnimals = treatmentKind === 'animals';
  if (dose !== '' || isAnimals === (treatedUnit === 'head')) return { treatmentKind };
  return { treatmentKind, ...EMPTY_DOSE_FIELDS, ...(isAnimals && ANIMAL_UNITS) };
};

/** Returns the form changes that keep the treatment kind in agreement with a new treated unit. */
export const getTreatedUnitChanges = ({ treatmentKind, treatedUnit }) =>
  treatedUnit === 'head' || treatmentKind === 'animals'
    ? { treatmentKind: TREATMENT_KINDS_BY_UNIT[treatedUnit] }
    : {};

/** Drops the selected use, and a pre-filled dose and method unless the user has typed over them. */
const clearUse = ({ dose, method, prefilled }) => ({
  useId: '',
  prefilled: null,
  dose: dose === prefilled?.dose ? '' : dose,
  method: method === prefilled?.method ? '' : method,
});

/** Returns the form changes that a new product and a new crop have in common. */
const getSelectionChanges = (values, product, crop) => {
  const changes = clearUse(values);
  const treatmentKind = inferTreatmentKind(product, crop) ?? values.treatmentKind;
  return { ...changes, ...getTreatmentKindChanges({ ...values, ...changes }, treatmentKind) };
};

/** Returns the form changes for a new product: a catalog `product`, or else `typedName`. */
export const getProductChanges = (values, { product, crop, typedName }) => {
  if (product ? product.id === values.productId : typedName === values.tradeName) return {};
  const snapshot = toProductSnapshot(
    product ?? { tradeName: typedName, ingredients: [], groups: [] },
  );
  return {
    ...toFormValues(snapshot),
    ...getSelectionChanges(values, product, crop),
    ...readIntervalValues(product, { cropId: values.cropId }),
  };
};

/** Returns the form changes for a new crop: a catalog `crop`, or else `typedName`, or none. */
export const getCropChanges = (values, { product, crop, typedName = '' }) => {
  const cropId = crop?.id ?? '';
  if (cropId === values.cropId && (crop || typedName === values.cropText)) return {};
  const intervals = readIntervalValues(product, { cropId });
  return {
    ...(product && toFormValues(toProductSnapshot(product))),
    ...getSelectionChanges(values, product, crop),
    ...intervals,
    // Re-entry does not depend on the crop, so one typed from the container stays valid.
    reentryHours: intervals.reentryHours || values.reentryHours,
    cropId,
    cropText: crop?.name ?? typedName,
  };
};

const getDoseChanges = (values, use) => {
  const prefill = getLabelPrefill(use);
  if (!prefill) return {};
  const keepsQuantity =
    values.treatedQuantity !== '' &&
    getTreatedUnits(prefill.doseUnit).includes(values.treatedUnit) &&
    (values.treatedUnit === 'head') === (prefill.treatedUnit === 'head');
  return keepsQuantity
    ? { ...prefill, treatedUnit: values.treatedUnit }
    : { ...prefill, treatedQuantity: '' };
};

/** Returns the form changes that fill in crop, pest, dose, method and intervals from a label use. */
export const getUseChanges = (values, { product, use }) => {
  const crop = { id: use.cropId, name: use.cropName, kind: use.cropKind };
  const cropChanges = getCropChanges(values, { product, crop });
  const selection = { useId: use.id, cropId: use.cropId, pestText: use.pestName ?? '' };
  const { reentryHours, ...useIntervals } = readIntervalValues(product, selection);
  const previousIntervals = readIntervalValues(product, values);
  const keepsIntervals =
    use.cropId === values.cropId && isEqual({ reentryHours, ...useIntervals }, previousIntervals);
  const doseChanges = getDoseChanges(values, use);
  return {
    ...clearUse(values),
    ...cropChanges,
    ...selection,
    ...(!keepsIntervals && useIntervals),
    ...doseChanges,
    ...(use.method && { method: use.method }),
    prefilled: { dose: doseChanges.dose, method: use.method },
  };
};

/** Returns the form changes for a new site, or none. Its area fills an empty area in hectares. */
export const getSiteChanges = ({ treatedQuantity, treatedUnit }, site) => {
  const fillsArea = treatedQuantity === '' && treatedUnit === 'ha' && site?.areaHa;
  return { siteId: site?.id ?? '', ...(fillsArea && { treatedQuantity: site.areaHa }) };
};
