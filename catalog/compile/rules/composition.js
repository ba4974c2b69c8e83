import uniq from 'lodash-es/uniq.js';

/**
 * @typedef {object} Component - One name in a source's list of ingredients.
 * @property {string} printedName
 * @property {object[]} ingredients - The ingredients that the name stands for; none if unidentified.
 * @property {boolean} isRestricted - The source prints "uso restringido" with the name.
 * @property {?string} [concentration]
 * @property {?string} [concentrationUnit]
 * @property {?string} [concentrationOrigin]
 */

const STRENGTH_BELOW_ONE = /(?<![\d.,])0[.,]\d/;

/** Returns the distinct identified ingredients of `components`. */
export const listIngredients = (components) =>
  uniq(components.flatMap(({ ingredients }) => ingredients));

/** Returns the sorted ids of the identified ingredients, joined by `+`. */
export const toCompositionKey = (components) =>
  listIngredients(components)
    .map(({ id }) => id)
    .sort()
    .join('+');

/** A whole segment misstates a strength below 1 %: 0.005 % ends `005`, and 0.5 % `001`. */
const contradictsTradeNames = (percentage, tradeNames) =>
  Number.isInteger(Number(percentage)) &&
  tradeNames.some((tradeName) => STRENGTH_BELOW_ONE.test(tradeName));

/**
 * Gives a sole ingredient without a concentration the percentage in the registration number. The
 * number of a mixture holds the sum of its ingredients, which says nothing about any one of them.
 * @param {Component[]} components
 * @param {{isMixture: boolean, percentage: ?string}} parsedNumber - From `parseRegistrationNo`.
 * @param {string[]} tradeNames - The names under the registration.
 */
export const inferConcentration = (components, { isMixture, percentage }, tradeNames) => {
  const [component] = components;
  const isSoleIngredient = components.length === 1 && component.ingredients.length <= 1;
  if (!isSoleIngredient || isMixture || !percentage || component.concentration) return components;
  if (contradictsTradeNames(percentage, tradeNames)) return components;
  return [
    {
      ...component,
      concentration: percentage,
      concentrationUnit: '%',
      concentrationOrigin: 'registrationNo',
    },
  ];
};
