import { MAIN_PRODUCT_TYPES } from '../../../src/domain/catalog/constants.js';
import { isChemicalGroup, selectFittingGroups } from './resistanceGroups.js';

const TYPES_BY_CLASS = { HEDE: 'herbicide', FUNG: 'fungicide', NEMA: 'nematicide' };
const CLASSES_BY_SCHEME = { HRAC: 'HEDE', FRAC: 'FUNG', IRAC: 'INAC' };

/** Returns the distinct `types` in catalog order. `other` stands only when nothing else does. */
export const normalizeTypes = (types) => {
  const mainTypes = MAIN_PRODUCT_TYPES.filter((type) => types.includes(type));
  return mainTypes.length > 0 ? mainTypes : ['other'];
};

const getClassTypes = (classCode, ingredients) => {
  if (classCode !== 'INAC') return [TYPES_BY_CLASS[classCode] ?? 'other'];
  if (ingredients.length === 0) return ['insecticide'];
  return ingredients.flatMap(({ arthropodTypes }) => arthropodTypes);
};

/** An ingredient in the lists of two schemes, such as sulphur, implies no type. */
const getIngredientTypes = (ingredient) => {
  const [scheme, otherScheme] = new Set(ingredient.groups.map((group) => group.scheme));
  return scheme && !otherScheme ? getClassTypes(CLASSES_BY_SCHEME[scheme], [ingredient]) : [];
};

/** Only a numbered chemical group proves a type: oils, microbes and multi-sites have several. */
const contradictsTypes = (ingredient, types) =>
  ingredient.groups.some(isChemicalGroup) && selectFittingGroups(ingredient, types).length === 0;

/**
 * Returns the types of a registration. They come from the class codes of its number, or from its
 * ingredients when the number has no class or every ingredient contradicts it (`isCorrected`).
 */
export const deriveTypes = (classCodes, ingredients) => {
  const classTypes = normalizeTypes(classCodes.flatMap((code) => getClassTypes(code, ingredients)));
  const isCorrected =
    ingredients.length > 0 &&
    ingredients.every((ingredient) => contradictsTypes(ingredient, classTypes));
  const usesIngredients = isCorrected || classCodes.length === 0;
  return {
    types: usesIngredients ? normalizeTypes(ingredients.flatMap(getIngredientTypes)) : classTypes,
    isCorrected,
  };
};
