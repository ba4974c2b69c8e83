import { foldText, splitWords } from '../text.js';

/** Returns the crop and the pest of a catalog use row. */
export const formatUseName = (use) => [use.cropName, use.pestName].filter(Boolean).join(' · ');

/** Returns the use rows whose crop and pest names contain every word of `query`. */
export const filterUses = (uses, query) => {
  const words = splitWords(query);
  if (words.length === 0) return uses;
  return uses.filter((use) => {
    const text = foldText([use.cropName, use.pestName, use.pestScientificName].join(' '));
    return words.every((word) => text.includes(word));
  });
};
