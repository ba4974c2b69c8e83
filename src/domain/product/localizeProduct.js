import memoize from 'lodash-es/memoize.js';
import sortBy from 'lodash-es/sortBy.js';
import { getLocalizedName } from '../search/entityLabels.js';
import { toSortKey } from '../text.js';

const CATALOG_LANGUAGE = 'es';

const getCropSortKey = memoize(toSortKey);

/** Returns uses or residue limits with their crops named and ordered in `language`. */
export const localizeCropRows = (rows, language) => {
  if (language === CATALOG_LANGUAGE) return rows;
  const localizedRows = rows.map((row) => ({
    ...row,
    cropName: getLocalizedName({ name: row.cropName, nameEn: row.cropNameEn }, language),
  }));
  return sortBy(localizedRows, ({ cropName }) => getCropSortKey(cropName));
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
