import { foldText } from '../../../src/domain/text.js';
import { createCellError, splitList } from '../sourceCells.js';
import { createNameIndex } from './createNameIndex.js';

/** Splits `Vital 80% P.H.` into `vital`, `80`, `ph`. A unit such as g/L stays one token. */
const splitTokens = (text) =>
  foldText(text)
    .replaceAll('.', '')
    .match(/[a-z/]+|\d+/g) ?? [];

/** Creates the formulation vocabulary, with its three lookups: by name, trade name and code. */
export const createFormulationVocabulary = (rows, codeRows) => {
  const index = createNameIndex();
  const formulationsBySuffix = new Map();

  for (const row of rows) {
    const formulation = { id: row.code.toUpperCase(), name: row.name_es, nameEn: row.name_en };
    index.add(formulation, [row.code, row.name_es, row.name_en], row, 'code');
    index.add(formulation, splitList(row.synonyms), row, 'synonyms');
    for (const suffix of splitList(row.name_suffixes)) {
      const key = splitTokens(suffix).join(' ');
      formulationsBySuffix.set(key, [...(formulationsBySuffix.get(key) ?? []), formulation]);
    }
  }

  const formulationsByCode = new Map();
  for (const row of codeRows) {
    const formulation = index.find(row.formulation);
    if (!formulation) {
      throw createCellError(row, 'formulation', `"${row.formulation}" is not in formulations.csv`);
    }
    formulationsByCode.set(Number(row.code), formulation);
  }

  const findSuffix = (tradeName) => {
    const tokens = splitTokens(tradeName);
    for (let position = tokens.length - 1; position > 0; position -= 1) {
      const [previousToken, token] = tokens.slice(position - 1);
      // A single letter is a suffix only after a number: "5 G".
      if (token.length === 1 && !/\d/.test(previousToken)) continue;
      const suffix = [`${previousToken} ${token}`, token].find((key) =>
        formulationsBySuffix.has(key),
      );
      if (suffix) return { suffix, candidates: formulationsBySuffix.get(suffix) };
    }
    return { suffix: '', candidates: [] };
  };

  return {
    /** Returns the formulation for `PH`, `Polvo humectable` or `Polvo humectable (PH)`. */
    findByName: (name) => index.find(name) ?? index.find(name.replace(/\(.*\)/, '')),
    /** Returns the formulation that a registration number's code usually stands for. */
    findByCode: (code) => formulationsByCode.get(code),
    /** Returns the last `suffix` of a trade name, folded, and the `candidates` that it can mean. */
    findSuffix,
  };
};
