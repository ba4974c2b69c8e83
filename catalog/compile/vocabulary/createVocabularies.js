import { toSearchKey } from '../../../src/domain/text.js';
import { createDisplayCaser } from '../parse/displayCase.js';
import { splitTradeNames } from '../parse/tradeNames.js';
import { splitList } from '../sourceCells.js';
import { createCompanyVocabulary } from './companies.js';
import { createCropVocabulary } from './crops.js';
import { createFormulationVocabulary } from './formulations.js';
import { createIngredientVocabulary } from './ingredients.js';
import { createPestVocabulary } from './pests.js';

const createTradeNameVocabulary = (correctionRows, toDisplayCase) => {
  const correctionsByKey = new Map(
    correctionRows.map((row) => [toSearchKey(row.as_printed), splitList(row.trade_names)]),
  );
  return {
    /** Returns the display names in the `trade_names` cell of a registry row. */
    resolve: (row) =>
      splitList(row.trade_names)
        .flatMap((item) => correctionsByKey.get(toSearchKey(item)) ?? splitTradeNames(item))
        .map(toDisplayCase),
  };
};

/** Creates the lookups that turn the sources' spellings into catalog entities. */
export const createVocabularies = (sources, report) => {
  const toDisplayCase = createDisplayCaser(sources.nameCasing.map(({ word }) => word));
  return {
    tradeNames: createTradeNameVocabulary(sources.registryNames, toDisplayCase),
    companies: createCompanyVocabulary(sources.companies, toDisplayCase, report),
    crops: createCropVocabulary(sources.crops, report),
    pests: createPestVocabulary(sources.pests, report),
    ingredients: createIngredientVocabulary(sources, report),
    formulations: createFormulationVocabulary(sources.formulations, sources.formulationCodes),
  };
};
