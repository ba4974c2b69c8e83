import uniqBy from 'lodash-es/uniqBy.js';
import { formatNumber } from '../numbers.js';
import { joinParts } from './formatProduct.js';

const US_AUTHORITY = 'US EPA';

/** Returns a limit with every published digit, and the substance that it is expressed as. */
export const formatLimitValue = ({ t }, { mgPerKg, expressedAs }) => {
  const value = `${formatNumber(mgPerKg)}\u00a0mg/kg`;
  return expressedAs ? t('product_residue_expressed_as', { value, expressedAs }) : value;
};

/** Returns a limit's authority, commodity, citation and date. */
export const formatLimitSource = ({ formatDate }, { authority, commodity, citation, asOf }) =>
  `${joinParts([authority, commodity])}\n${joinParts([citation, formatDate(asOf)])}`;

/** Returns the note that says how to read `limits`, and whose they are. */
export const formatResidueNote = ({ t }, limits) =>
  [
    limits.some(({ authority }) => authority === US_AUTHORITY) && t('product_residue_note_us'),
    limits.length > 0 && t('product_residue_note_use'),
    t('product_residue_note_missing'),
  ]
    .filter(Boolean)
    .join(' ');

/** Pairs each ingredient of `product` with its rows among one crop's `limits`, which may be none. */
export const groupLimitsByIngredient = (product, limits) =>
  uniqBy(product.ingredients, 'name').map(({ id, name }) => ({
    name,
    limits: limits.filter(({ ingredientId }) => ingredientId === id),
  }));
