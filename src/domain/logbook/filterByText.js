import { splitWords, toSearchKey } from '../text.js';

/** Keeps the items whose `getText(item)` contains every word of `query`, ignoring case and accents. */
export const filterByText = (items, query, getText) => {
  const words = splitWords(query);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const searchKey = toSearchKey(getText(item));
    return words.every((word) => searchKey.includes(word));
  });
};
