import sortBy from 'lodash-es/sortBy.js';
import upperFirst from 'lodash-es/upperFirst.js';
import { toSearchKey, toSortKey } from '../text.js';

/** Returns a catalog entity's English name when `language` is `en` and it has one, else `name`. */
export const getLocalizedName = ({ name, nameEn }, language) =>
  language === 'en' && nameEn ? upperFirst(nameEn) : name;

/** Sorts entities by the name shown in `language`, in Spanish alphabetical order. */
export const sortByLocalizedName = (entities, language) =>
  sortBy(entities, (entity) => toSortKey(getLocalizedName(entity, language)));

/** Returns the name of a catalog entry in the language of `translator`. */
export const formatEntityName = ({ t, language }, entity) =>
  entity.kind === 'type' ? t(`type_${entity.id}`) : getLocalizedName(entity, language);

/** Returns the synonym through which a query found `entity`, unless a name on its row matches. */
export const getMatchedSynonym = ({ scientificName, queryKey, matchedTerm }, displayedName) => {
  if (!matchedTerm) return null;
  const isShown = [displayedName, scientificName]
    .filter(Boolean)
    .map(toSearchKey)
    .some((nameKey) => nameKey.includes(queryKey) || nameKey === toSearchKey(matchedTerm));
  return isShown ? null : matchedTerm;
};
