import memoize from 'lodash-es/memoize.js';
import sortBy from 'lodash-es/sortBy.js';
import { getLocalizedName } from '../search/entityLabels.js';
import { toSortKey } from '../text.js';

const CATALOG_LANGUAGE = 'es';

const getCropSortKey = memoize(toSortKey);

/** Returns the name in `language` of the crop of a use or a residue limit. */
export const getCropName = ({ cropName, cropNameEn }, language) =>
  getLocalizedName({ name: cropName, nameEn: cropNameEn }, language);

/** Orders uses or residue limits by the name of their crop in `language`. */
export const sortByCropName = (rows, language) =>
  sortBy(rows, (row) => getCropSortKey(getCropName(row, language)));

/** Returns uses or residue limits with their crops named and ordered in `language`. */
export const localizeCropRows = (rows, language) => {
  if (language === CATALOG_LANGUAGE) return rows;
  return sortByCropName(rows, language).map((row) => ({
    ...row,
    cropName: getCropName(row, language),
  }));
};

/**
 * Returns `product` with its crops, ingredients and formulation named and ordered in `language`.
 * Label text, such as a dose or a pest's common name, is never translated.
 */
export const localizeProduct = (product, language) => {
  if (!product || language === CATALOG_LANGUAGE) return product;
  const formulation = { name: product.formulationName, nameEn: product.formulationNameEn };
  return {
    ...product,
    formulationName: getLocalizedName(formulation, language),
    ingredients: product.ingredients.map((ingredient) => ({
      ...ingredient,
      name: getLocalizedName(ingredient, language),
    })),
    uses: localizeCropRows(product.uses, language),
  };
};
