const TOX_NOTICE_KEYS = {
  hazardousIngredient: 'product_notice_hazardous_ingredient',
  sourcesDisagree: 'product_notice_sources_disagree',
  ambiguousName: 'product_notice_ambiguous_name',
};

/**
 * Lists what qualifies a product's toxic band and legal status, most serious first.
 * @param {{t: Function, formatDate: Function}} translator
 * @param {object} product - The result of `getProduct`.
 * @returns {string[]} The translated sentences.
 */
export const listNotices = ({ t, formatDate }, product) => {
  const prohibitions = product.ingredients
    .filter(({ prohibitedSince }) => prohibitedSince)
    .map(({ name, prohibitedSince }) =>
      t('product_notice_prohibited', { name, date: formatDate(prohibitedSince) }),
    );
  return [
    ...prohibitions,
    product.toxNotice && t(TOX_NOTICE_KEYS[product.toxNotice], { category: product.toxPublished }),
    product.restrictedUse && t(`product_notice_restricted_${product.restrictedUse}`),
    product.isUnlisted &&
      t(product.registrationNo ? 'product_notice_unlisted' : 'product_notice_unlisted_name'),
    product.isOldScale && t('product_notice_old_scale'),
  ].filter(Boolean);
};
