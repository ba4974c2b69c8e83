import Big from 'big.js';

const PESTICIDE_NUMBER = /^R[SA]CO[- ][^/]+$/;
const VETERINARY_NUMBER = /Q-\d/;
const NUMERIC_SEGMENT = /^\d+(\.\d+)?$/;
/** Ingredient, serial, formulation and concentration. */
const FULL_SEGMENT_COUNT = 4;
const MAX_PERCENTAGE = 100;

const SCOPES_BY_SEGMENT = {
  FOR: 'agricultural',
  URB: 'urban',
  DOM: 'urban',
  JAR: 'urban',
  IND: 'urban',
  BIO: 'urban',
  PEC: 'livestock',
};
const NON_CLASS_SEGMENTS = ['MEZC', ...Object.keys(SCOPES_BY_SEGMENT)];

/** The class of a mixture without class letters, by the first two digits of its ingredient code. */
const MIXTURE_CLASSES = {
  '01': 'INAC',
  '02': 'HEDE',
  '03': 'FUNG',
  11: 'INAC',
  12: 'HEDE',
  13: 'FUNG',
  14: 'FUMI',
};

/** Returns a registration number in upper case, with plain hyphens and no spaces around them. */
export const normalizeRegistrationNo = (text) => text.toUpperCase().replace(/\s*[-‐‑–—]\s*/g, '-');

const parsePercentage = (segment) => {
  if (!NUMERIC_SEGMENT.test(segment)) return null;
  const value = new Big(segment);
  return value.gt(0) && value.lte(MAX_PERCENTAGE) ? value.toFixed() : null;
};

/**
 * Reads what a pesticide's number encodes, as in `RSCO-URB-MEZC-INAC-0119-390-009-2.5`.
 * @param {?string} registrationNo - A normalized number. Other kinds of number encode nothing.
 * @returns {{classCodes: string[], scopes: string[], isMixture: boolean, formulationCode: ?number,
 *   percentage: ?string}}
 */
export const parseRegistrationNo = (registrationNo) => {
  const text = registrationNo ?? '';
  const segments = PESTICIDE_NUMBER.test(text) ? text.split(/[- ]+/).slice(1) : [];
  const letterSegments = segments.filter((segment) => !/\d/.test(segment));
  const codeSegments = segments.filter((segment) => /\d/.test(segment));

  const isMixture = letterSegments.includes('MEZC');
  const classCodes = letterSegments.filter((segment) => !NON_CLASS_SEGMENTS.includes(segment));
  const ingredientCode = codeSegments[0]?.replace(/^0(?=\d{4})/, '');
  const mixtureClass = isMixture && MIXTURE_CLASSES[ingredientCode?.slice(0, 2)];
  if (classCodes.length === 0 && mixtureClass) classCodes.push(mixtureClass);

  const scopes = letterSegments.map((segment) => SCOPES_BY_SEGMENT[segment]).filter(Boolean);
  const isComplete = codeSegments.length >= FULL_SEGMENT_COUNT;
  const hasFormulationCode = isComplete && /^\d+$/.test(codeSegments.at(-2));
  return {
    classCodes,
    scopes: VETERINARY_NUMBER.test(text) && segments.length === 0 ? ['livestock'] : scopes,
    isMixture,
    formulationCode: hasFormulationCode ? Number(codeSegments.at(-2)) : null,
    percentage: isComplete ? parsePercentage(codeSegments.at(-1)) : null,
  };
};
