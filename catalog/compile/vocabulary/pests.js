import { toSearchKey } from '../../../src/domain/text.js';
import { toSlug } from '../keys.js';
import { splitList } from '../sourceCells.js';
import { createNameIndex } from './createNameIndex.js';

/** Gives `Fusarium`, `Fusarium sp.` and `Fusarium spp` one key. */
const toPestKey = (name) => toSearchKey(name.replace(/\sspp?\.?$/i, ''));

/**
 * Creates the pest vocabulary. One common name can cover several organisms, so it identifies a pest
 * only when there is no scientific name.
 */
export const createPestVocabulary = (rows, report) => {
  const index = createNameIndex(toPestKey);
  // "Nematodos" of cattle are not those of the soil.
  const animalIndex = createNameIndex(toPestKey);

  for (const row of rows) {
    const columnName = row.scientific_name ? 'scientific_name' : 'name_es';
    const pest = {
      id: toSlug(row[columnName]),
      name: row.name_es,
      scientificName: row.scientific_name,
      kind: row.kind,
      synonyms: splitList(row.synonyms),
    };
    index.add(pest, [row[columnName]], row, columnName);
    index.add(pest, pest.synonyms, row, 'synonyms');
    animalIndex.add(pest, splitList(row.animal_synonyms), row, 'animal_synonyms');
  }

  const addPest = (row, columnName) => {
    const name = row[columnName];
    const fix = row.pest_scientific
      ? `add it there, as a row or as a synonym (closest: "${index.findClosestName(name)}")`
      : 'fill in pest_scientific, or add the pest there';
    report.addWarning(
      row,
      columnName,
      `"${name}" is not in pests.csv and is listed as a new pest; ${fix}`,
    );
    const pest = {
      id: toSlug(name),
      name: row.pest_common ?? name,
      scientificName: row.pest_scientific,
      kind: 'other',
      synonyms: [],
    };
    index.add(pest, [name], row, columnName);
    return pest;
  };

  return {
    /** Returns the pest of a use row on `crop`, or null. An unknown one is added and reported. */
    resolve: (row, crop) => {
      const columnName = row.pest_scientific ? 'pest_scientific' : 'pest_common';
      const name = row[columnName];
      if (!name) return null;
      const animalPest = crop.kind === 'animal' ? animalIndex.find(name) : null;
      return animalPest ?? index.find(name) ?? addPest(row, columnName);
    },
  };
};
