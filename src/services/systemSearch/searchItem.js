import compact from 'lodash-es/compact.js';

/** Converts a product summary to an item of the `systemSearch` service. */
export const toSearchItem = ({ id, tradeName, ingredientSummary, companyName, registrationNo }) => {
  // Trade names recur under other registrations, so the description has to tell them apart.
  const keywords = compact([ingredientSummary, companyName, registrationNo]);
  return {
    url: `fitoteca://product/${encodeURIComponent(id)}`,
    title: tradeName,
    description: keywords.join(' · '),
    keywords,
  };
};
