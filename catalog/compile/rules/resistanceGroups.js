import { RESISTANCE_SCHEMES } from '../../../src/domain/catalog/constants.js';

const NUMBERED_CODE = /^0?([1-9]\d?)([A-Z]?)$/;
const LETTERED_CODE = /^(BM|M|P|U)0?(\d{1,2})$/;
const UNCLASSIFIED_CODE = /^(UN[A-Z]?|NC|0)$/;
const MICROBIAL_GROUPS = ['IRAC 11', 'IRAC 31'];

const SCHEMES_BY_TYPE = {
  herbicide: ['HRAC'],
  fungicide: ['FRAC'],
  insecticide: ['IRAC'],
  acaricide: ['IRAC'],
  nematicide: RESISTANCE_SCHEMES,
  fertilizer: [],
  other: RESISTANCE_SCHEMES,
};

/**
 * Parses one group code, or returns null. `rotationKey` is shared by subgroups (1A and 1B), and is
 * null for unknown modes of action (UN) and multi-site fungicides (M), which are never a repeat.
 * @returns {?{scheme: string, code: string, rotationKey: ?string}}
 */
export const parseGroupCode = (scheme, text) => {
  const compactCode = text.toUpperCase().replace(/\s/g, '');
  if (UNCLASSIFIED_CODE.test(compactCode)) return { scheme, code: compactCode, rotationKey: null };

  const numberedMatch = compactCode.match(NUMBERED_CODE);
  if (numberedMatch) {
    const [, number, subgroup] = numberedMatch;
    return { scheme, code: number + subgroup, rotationKey: `${scheme} ${number}` };
  }

  const letteredMatch = compactCode.match(LETTERED_CODE);
  if (!letteredMatch) return null;
  const [, letters, number] = letteredMatch;
  const code = `${letters} ${number.padStart(2, '0')}`;
  return { scheme, code, rotationKey: letters === 'M' ? null : `${scheme} ${code}` };
};

/** Returns the groups of `ingredient` whose scheme fits a product of `types`. */
export const selectFittingGroups = (ingredient, types) =>
  ingredient.groups.filter(({ scheme }) =>
    types.some((type) => SCHEMES_BY_TYPE[type].includes(scheme)),
  );

/** Tells whether a group is a numbered chemical one, not an oil, a microbe or a multi-site. */
export const isChemicalGroup = ({ code, rotationKey }) =>
  /^\d/.test(code) && !MICROBIAL_GROUPS.includes(rotationKey);

/**
 * Returns the groups that `ingredient` gives a product of `types`: those that fit or else its
 * chemical groups, because a fungicide in an insecticide mixture still selects for resistance.
 */
export const selectProductGroups = (ingredient, types) => {
  const fittingGroups = selectFittingGroups(ingredient, types);
  return fittingGroups.length > 0 ? fittingGroups : ingredient.groups.filter(isChemicalGroup);
};
