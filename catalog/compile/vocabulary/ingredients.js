import { toSearchKey } from '../../../src/domain/text.js';
import { toSlug } from '../keys.js';
import { readCasNo, readGroups } from '../parse/ingredientCells.js';
import { createCellError, splitList } from '../sourceCells.js';
import { createNameIndex } from './createNameIndex.js';

const RESTRICTED_USE_KEY = 'usorestringido';

const createIngredient = (row) => ({
  id: toSlug(row.id),
  name: row.name_es,
  nameEn: row.name_en,
  casNo: readCasNo(row),
  prohibitedSince: null,
  groups: readGroups(row),
  isHazardous: false,
  // The types that the ingredient gives a product of the insecticide and acaricide class.
  arthropodTypes: ['insecticide'],
  synonyms: [],
});

/** Creates the ingredient vocabulary from the ingredient table and the tables that annotate it. */
export const createIngredientVocabulary = (sources, report) => {
  const idIndex = createNameIndex();
  const ingredientsByName = new Map();
  const spellingsByKey = new Map();

  const listNameKeys = (row) => [row.id, row.name_es, row.name_en].filter(Boolean).map(toSearchKey);

  const addIngredient = (row) => {
    const ingredient = createIngredient(row);
    idIndex.add(ingredient, [row.id], row, 'id');
    for (const key of listNameKeys(row)) {
      if (!ingredientsByName.has(key)) ingredientsByName.set(key, ingredient);
    }
    return ingredient;
  };

  const getById = (row, columnName, id = row[columnName]) => {
    const ingredient = idIndex.find(id);
    if (ingredient) return ingredient;
    const reason = `"${id}" is not an id in ingredients.csv (closest: "${idIndex.findClosestName(id)}")`;
    throw createCellError(row, columnName, reason);
  };

  const addSpelling = (row) => {
    const key = toSearchKey(row.as_printed);
    const ingredients = splitList(row.ingredient_ids).map((id) =>
      getById(row, 'ingredient_ids', id),
    );
    const ids = ingredients.map(({ id }) => id).join('|');
    const previous = spellingsByKey.get(key);
    if (previous && previous.ids !== ids) {
      const reason = `"${row.as_printed}" has other ingredient_ids in row ${previous.rowNumber}`;
      throw createCellError(row, 'as_printed', reason);
    }
    const isRestricted = row.restricted_use === 'yes' || Boolean(previous?.isRestricted);
    spellingsByKey.set(key, { ingredients, isRestricted, ids, rowNumber: row.rowNumber });
    if (ingredients.length === 1 && !isRestricted) ingredients[0].synonyms.push(row.as_printed);
  };

  const findIngredients = (key) =>
    spellingsByKey.get(key)?.ingredients ??
    (ingredientsByName.has(key) ? [ingredientsByName.get(key)] : undefined);

  /** Marks the ingredients whose whole name or spelling is the prohibited substance's. */
  const addProhibition = (row) => {
    const matches = listNameKeys(row)
      .map(findIngredients)
      .filter((ingredients) => ingredients?.length === 1)
      .flat();
    for (const ingredient of matches.length > 0 ? matches : [addIngredient(row)]) {
      ingredient.prohibitedSince = row.since;
    }
  };

  sources.ingredients.forEach(addIngredient);
  sources.ingredientSpellings.forEach(addSpelling);
  sources.prohibited.forEach(addProhibition);
  for (const row of sources.hazardousIngredients) {
    getById(row, 'ingredient_id').isHazardous = true;
  }
  for (const row of sources.acaricides) {
    getById(row, 'ingredient_id').arthropodTypes =
      row.also_insecticide === 'yes' ? ['insecticide', 'acaricide'] : ['acaricide'];
  }

  return {
    /** Returns the ingredient whose id is in a cell of `row`. An unknown id is an error. */
    getById,
    /**
     * Returns `{printedName, ingredients, isRestricted}` for a name in the `ingredients` cell of
     * `row`. A spelling names any number of ingredients; an unknown one is reported and names none.
     */
    resolveSpelling: (row, printedName) => {
      const key = toSearchKey(printedName);
      const ingredients =
        findIngredients(key) ?? findIngredients(key.replace(RESTRICTED_USE_KEY, ''));
      if (!ingredients) {
        report.addWarning(
          row,
          'ingredients',
          `"${printedName}" is not a known ingredient and is shown as printed; add it to ` +
            'ingredient-spellings.csv',
        );
      }
      const isRestricted =
        spellingsByKey.get(key)?.isRestricted || key.includes(RESTRICTED_USE_KEY);
      return { printedName, ingredients: ingredients ?? [], isRestricted };
    },
  };
};
