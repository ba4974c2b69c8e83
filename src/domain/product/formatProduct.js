import intersection from 'lodash-es/intersection.js';
import uniq from 'lodash-es/uniq.js';
import { PRODUCT_TYPES, USE_SCOPES } from '../catalog/constants.js';
import { formatNumber } from '../numbers.js';
import { getCropName } from './localizeProduct.js';

/** Joins the parts that are present with `separator`. */
export const joinParts = (parts, separator = ' · ') => parts.filter(Boolean).join(separator);

/** Returns a product's types, such as `Insecticida · Acaricida`. */
export const formatTypes = ({ t }, { types }) =>
  joinParts(intersection(PRODUCT_TYPES, types).map((type) => t(`type_${type}`)));

/** Returns a product's use scopes, or null when it has none. */
export const formatScopes = ({ t }, { scopes }) =>
  joinParts(intersection(USE_SCOPES, scopes).map((scope) => t(`scope_${scope}`))) || null;

/** Returns the band's colour in words and the category as published; empty without a band. */
export const formatBand = ({ t }, { toxCategory, toxPublished }) =>
  joinParts([
    toxCategory !== 'none' && t(`band_${toxCategory}`),
    toxPublished && t('product_category', { category: toxPublished }),
  ]);

/**
 * Returns an ingredient's display name. The source's spelling comes first, because a concentration
 * refers to it: 8 % of `Fósforo (P2O5)` is not 8 % of phosphorus.
 */
export const formatIngredientName = ({ printedName, name }) => printedName ?? name;

/** Returns a concentration, such as `363 g/L` or `≈ 41 %, from the registration number`, or null. */
export const formatConcentration = ({ t }, ingredient) => {
  if (!ingredient.concentration) return null;
  const amount = `${formatNumber(ingredient.concentration)} ${ingredient.concentrationUnit}`;
  return ingredient.concentrationOrigin === 'registrationNo'
    ? t('product_concentration_inferred', { amount })
    : amount;
};

/** Returns a product's ingredients on one line, with the concentrations that its sheet gives. */
export const formatComposition = (translator, { ingredients }) =>
  ingredients
    .map((ingredient) =>
      ingredient.concentrationOrigin === 'sheet'
        ? `${formatIngredientName(ingredient)} ${formatConcentration(translator, ingredient)}`
        : formatIngredientName(ingredient),
    )
    .join(' + ');

const FORMULATION_NOTE_KEYS = {
  tradeName: 'product_formulation_from_name',
  registrationNo: 'product_formulation_from_number',
};

/** Returns `{value, note}` for a product's formulation. `note` marks an inferred value. */
export const describeFormulation = ({ t }, product) => {
  if (!product.formulationId) return { value: null, note: null };
  const noteKey = FORMULATION_NOTE_KEYS[product.formulationOrigin];
  return {
    value: `${product.formulationName} (${product.formulationId})`,
    note: noteKey ? t(noteKey) : null,
  };
};

/** Returns the caption that dates a product's doses. */
export const formatSheetDate = ({ t, formatDate }, { revisedAt }) =>
  revisedAt ? t('product_sheet_date', { date: formatDate(revisedAt) }) : t('product_sheet_undated');

const MAX_LISTED_PEST_COUNT = 3;

/** Returns the first pest names of `uses` and the count of the others; empty without pests. */
export const formatPestNames = ({ t }, uses) => {
  const pestNames = uniq(uses.map(({ pestName }) => pestName).filter(Boolean));
  const names = pestNames.slice(0, MAX_LISTED_PEST_COUNT).join(', ');
  const count = pestNames.length - MAX_LISTED_PEST_COUNT;
  return count > 0 ? t('product_names_and_more', { names, count }) : names;
};

/** Returns the crop, in `language`, and the pest of a catalog use row. */
export const formatUseName = (use, language) =>
  joinParts([getCropName(use, language), use.pestName]);
