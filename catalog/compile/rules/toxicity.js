import groupBy from 'lodash-es/groupBy.js';
import minBy from 'lodash-es/minBy.js';
import sortBy from 'lodash-es/sortBy.js';
import { TOX_CATEGORIES } from '../../../src/domain/catalog/constants.js';

/** The older scale's categories that understate the hazard of a hazardous ingredient. */
const UNDERSTATED_CATEGORIES = ['III', 'IV'];

const sortByHazard = (ratings) =>
  sortBy(ratings, [({ colour }) => TOX_CATEGORIES.indexOf(colour), 'published']);

const isOldScaleRating = ({ published }) => published.startsWith('I');

/**
 * Decides a record's colour band: the most hazardous rating wins.
 * @param {object} options
 * @param {{colour: string, published: ?string}[]} options.ratings - From its sheet and registration.
 * @param {object[]} [options.namesakeRatings] - From registrations that only share a sheet's name.
 * @param {object[]} options.ingredients
 * @returns {{toxCategory: string, toxPublished: ?string, toxNotice: ?string, isOldScale: boolean}}
 */
export const resolveToxicity = ({ ratings, namesakeRatings = [], ingredients }) => {
  const allRatings = sortByHazard([...ratings, ...namesakeRatings]);
  const colour = allRatings[0]?.colour ?? 'none';
  const ownCategories = ratings.filter(({ published }) => published);
  const toxicity = {
    toxCategory: colour,
    toxPublished: allRatings.find(({ published }) => published)?.published ?? null,
    toxNotice: null,
    isOldScale: ownCategories.length > 0 && ownCategories.every(isOldScaleRating),
  };

  const understated = allRatings.find(({ published }) =>
    UNDERSTATED_CATEGORIES.includes(published),
  );
  if (understated && colour !== 'red' && ingredients.some(({ isHazardous }) => isHazardous)) {
    return {
      ...toxicity,
      toxCategory: 'red',
      toxPublished: understated.published,
      toxNotice: 'hazardousIngredient',
    };
  }
  if (allRatings.length > 0 && !ratings.some((rating) => rating.colour === colour)) {
    return { ...toxicity, toxNotice: 'ambiguousName' };
  }
  if (ratings.some((rating) => rating.colour !== colour)) {
    return { ...toxicity, toxNotice: 'sourcesDisagree' };
  }
  return toxicity;
};

/** Gives all records of a registration the most hazardous band among them, which may be a sheet's. */
export const unifyRegistrationToxicity = (records) => {
  const recordsByNumber = groupBy(records, 'registrationKey');
  return records.map((record) => {
    if (!record.registrationKey) return record;
    const { toxCategory, toxPublished } = minBy(
      recordsByNumber[record.registrationKey].map(({ toxicity }) => toxicity),
      (toxicity) => TOX_CATEGORIES.indexOf(toxicity.toxCategory),
    );
    if (toxCategory === record.toxicity.toxCategory) return record;
    return {
      ...record,
      toxicity: { ...record.toxicity, toxCategory, toxPublished, toxNotice: 'sourcesDisagree' },
    };
  });
};
