import sortBy from 'lodash-es/sortBy.js';
import upperFirst from 'lodash-es/upperFirst.js';
import { toSearchKey, toSortKey } from '../text.js';

/** Returns a catalog entity's English name when `language` is `en` and it has one, else `name`. */
export const getLocalizedName = ({ name, nameEn }, language) =>
  language === 'en' && nameEn ? upperFirst(nameEn) : name;

/** Sorts entities by the name shown in `language`, in Spanish alphabetical order. */
export const sortByLocalizedName = (entities, language) =>
  sortBy(entities, (entity) => toSortKey(getLocalizedName(entity, language)));

/**
 * Returns the `title`, `subtitle` and `subtitleFont` of an entity's row. When a query matched only
 * a synonym, the title adds it, so that the user sees why the row is listed.
 */
export const getEntityLabels = (entity, language) => {
  const { scientificName, queryKey, matchedTerm } = entity;
  const name = getLocalizedName(entity, language);
  const containsQuery = (text) => text && toSearchKey(text).includes(queryKey);
  const isSynonymMatch = matchedTerm && ![name, scientificName].some(containsQuery);
  return {
    title: isSynonymMatch ? `${name} · ${matchedTerm}` : name,
    subtitle: scientificName,
    subtitleFont: 'italic',
  };
};
