import { createCellError } from '../sourceCells.js';

/** Resolves the ingredient and crop of each residue limit. Two values for one limit are an error. */
export const buildResidueLimits = (rows, { ingredients, crops }, report) => {
  const limitsByKey = new Map();
  for (const row of rows) {
    if (Number(row.mg_per_kg) === 0) {
      throw createCellError(
        row,
        'mg_per_kg',
        'a limit is greater than 0; delete a row without one',
      );
    }
    const ingredient = ingredients.getById(row, 'ingredient_id');
    const crop = crops.resolve(row);
    const key = [ingredient.id, crop.id, row.authority, row.commodity].join('|');
    const original = limitsByKey.get(key)?.row;
    if (!original) {
      limitsByKey.set(key, { row, ingredient, crop });
    } else if (original.mg_per_kg === row.mg_per_kg) {
      report.addOmission(row, `${ingredient.id}, ${row.crop}: repeats row ${original.rowNumber}`);
    } else {
      const reason = `row ${original.rowNumber} gives ${original.mg_per_kg} for the same ingredient, crop and commodity; keep one row`;
      throw createCellError(row, 'mg_per_kg', reason);
    }
  }
  return [...limitsByKey.values()];
};
