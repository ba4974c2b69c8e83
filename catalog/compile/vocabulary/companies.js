import { toSearchKey } from '../../../src/domain/text.js';
import { toSlug } from '../keys.js';
import { splitList } from '../sourceCells.js';
import { createNameIndex } from './createNameIndex.js';

const COMPANY_FORMS = ['sa', 'sapi', 'sab', 'sas', 'sc', 'sri', 'sderl', 'sprderl', 'sprrl'];
const CAPITAL_FORMS = ['decv', 'cv', 'demi'];

/** Matches the letters of any of `forms`, with any points and spaces between them. */
const buildFormsPattern = (forms) =>
  forms.map((form) => [...form].map((letter) => String.raw`${letter}[\s.]*`).join('')).join('|');

/** "S.A. de C.V." and its kin at the end of a name. */
const LEGAL_FORM = new RegExp(
  String.raw`[\s,.]+(${buildFormsPattern(COMPANY_FORMS)})(${buildFormsPattern(CAPITAL_FORMS)})?$`,
  'i',
);

const removeLegalForm = (name) => name.replace(LEGAL_FORM, '');

/** Creates the company vocabulary. Spellings that differ only in their legal form are one company. */
export const createCompanyVocabulary = (rows, toDisplayCase, report) => {
  const index = createNameIndex((name) => toSearchKey(removeLegalForm(name)));

  for (const row of rows) {
    const synonyms = splitList(row.synonyms);
    const company = { id: toSlug(row.name), name: row.name, website: row.website, synonyms };
    index.add(company, [row.name], row, 'name');
    index.add(company, synonyms, row, 'synonyms');
  }

  const addCompany = (row) => {
    report.addWarning(
      row,
      'company',
      `"${row.company}" is not in companies.csv and is listed as a new company; add it there, as ` +
        `a row or as a synonym (closest: "${index.findClosestName(row.company)}")`,
    );
    const name = toDisplayCase(removeLegalForm(row.company));
    const company = { id: toSlug(name), name, website: null, synonyms: [] };
    index.add(company, [row.company], row, 'company');
    return company;
  };

  return {
    /** Returns the company in the `company` cell of `row`. An unknown one is added and reported. */
    resolve: (row) => index.find(row.company) ?? addCompany(row),
  };
};
