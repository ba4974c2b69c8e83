import { splitWords } from '../../../src/domain/text.js';
import { toSlug } from '../keys.js';
import { createCellError, splitList } from '../sourceCells.js';
import { createNameIndex } from './createNameIndex.js';

/** Gives singular and plural one key: chile and chiles, col and coles. */
const toCropKey = (name) =>
  splitWords(name)
    .map((word) => word.replace(/(?<=.{3})(es|e|s)$/, ''))
    .join('');

/** Creates the vocabulary of crops, animals and sites. */
export const createCropVocabulary = (rows, report) => {
  const index = createNameIndex(toCropKey);

  for (const row of rows) {
    const crop = {
      id: toSlug(row.id),
      name: row.name_es,
      nameEn: row.name_en,
      scientificName: row.scientific_name,
      kind: row.kind,
      synonyms: splitList(row.synonyms),
    };
    index.add(crop, [crop.name], row, 'name_es');
    index.add(crop, [crop.id], row, 'id');
    index.add(crop, crop.synonyms, row, 'synonyms');
  }

  const addCrop = (row, kind) => {
    const id = toSlug(row.crop);
    const isList = splitList(row.crop, /[,;|/]| [yeo] /i).filter(index.find).length > 1;
    if (!id || isList) {
      throw createCellError(
        row,
        'crop',
        `"${row.crop}" is not one crop; write a row for each crop`,
      );
    }
    report.addWarning(
      row,
      'crop',
      `"${row.crop}" is not in crops.csv and is listed as a new crop; add it there, as a row or ` +
        `as a synonym (closest: "${index.findClosestName(row.crop)}")`,
    );
    const crop = { id, name: row.crop, nameEn: null, scientificName: null, kind, synonyms: [] };
    index.add(crop, [crop.name], row, 'crop');
    return crop;
  };

  return {
    find: index.find,
    isPrefixOfOtherName: index.isPrefixOfOtherName,
    /** Returns the crop in the `crop` cell of `row`. An unknown one is added and reported. */
    resolve: (row, defaultKind = 'plant') => index.find(row.crop) ?? addCrop(row, defaultKind),
  };
};
