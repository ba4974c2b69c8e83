import mapValues from 'lodash-es/mapValues.js';
import { CROP_KINDS, PEST_KINDS } from '../../src/domain/catalog/constants.js';
import { readTable } from '../read/readTable.js';
import { createCellError } from './sourceCells.js';

const text = { type: 'text' };
const date = { type: 'date' };
const decimal = { type: 'decimal' };
const oneOf = (values) => ({ type: 'enum', values });
const yesOrNo = oneOf(['yes', 'no']);
const required = (column) => ({ ...column, isRequired: true });
const optionalColumn = (column) => ({ ...column, isOptionalColumn: true });

/** The file name and the columns of each source table. */
export const SOURCE_TABLES = {
  registry: {
    fileName: 'registry.csv',
    columns: {
      registration_no: required(text),
      tox_category: text,
      company: text,
      ingredients: text,
      trade_names: text,
      listed_on: required(date),
      uses: optionalColumn(text),
      validity: optionalColumn(text),
    },
  },
  sheets: {
    fileName: 'sheets.csv',
    columns: {
      trade_name: required(text),
      registration_no: text,
      company: required(text),
      type: required(text),
      use_scope: required(text),
      tox_category: text,
      formulation: text,
      ingredients: text,
      reentry_hours: text,
      source: text,
      sheet_date: date,
    },
  },
  uses: {
    fileName: 'uses.csv',
    columns: {
      trade_name: required(text),
      registration_no: text,
      crop: required(text),
      pest_common: text,
      pest_scientific: text,
      dose: text,
      timing: text,
      method: text,
      preharvest_days: text,
      withdrawal: text,
    },
  },
  ingredients: {
    fileName: 'ingredients.csv',
    columns: {
      id: required(text),
      name_es: required(text),
      name_en: text,
      cas: text,
      irac: text,
      frac: text,
      hrac: text,
    },
  },
  ingredientSpellings: {
    fileName: 'ingredient-spellings.csv',
    columns: { as_printed: required(text), ingredient_ids: text, restricted_use: yesOrNo },
  },
  hazardousIngredients: {
    fileName: 'hazardous-ingredients.csv',
    columns: { ingredient_id: required(text) },
  },
  acaricides: {
    fileName: 'acaricides.csv',
    columns: { ingredient_id: required(text), also_insecticide: required(yesOrNo) },
  },
  prohibited: {
    fileName: 'prohibited.csv',
    columns: {
      id: required(text),
      name_es: required(text),
      name_en: text,
      since: required(date),
      source: required(text),
    },
  },
  residueLimits: {
    fileName: 'residue-limits.csv',
    columns: {
      ingredient_id: required(text),
      crop: required(text),
      mg_per_kg: required(decimal),
      expressed_as: text,
      authority: required(text),
      commodity: required(text),
      citation: required(text),
      as_of: required(date),
    },
  },
  companies: {
    fileName: 'companies.csv',
    columns: { name: required(text), synonyms: text, website: text },
  },
  crops: {
    fileName: 'crops.csv',
    columns: {
      id: required(text),
      name_es: required(text),
      name_en: text,
      scientific_name: text,
      kind: required(oneOf(CROP_KINDS)),
      synonyms: text,
    },
  },
  pests: {
    fileName: 'pests.csv',
    columns: {
      scientific_name: text,
      name_es: required(text),
      kind: required(oneOf(PEST_KINDS)),
      synonyms: text,
      animal_synonyms: text,
    },
  },
  formulations: {
    fileName: 'formulations.csv',
    columns: {
      code: required(text),
      name_es: required(text),
      name_en: required(text),
      synonyms: text,
      name_suffixes: text,
    },
  },
  formulationCodes: {
    fileName: 'formulation-codes.csv',
    columns: { code: required(decimal), formulation: required(text) },
  },
  registryNames: {
    fileName: 'registry-names.csv',
    columns: { as_printed: required(text), trade_names: required(text) },
  },
  nameCasing: { fileName: 'name-casing.csv', columns: { word: required(text) } },
  sheetNames: {
    fileName: 'sheet-names.csv',
    columns: {
      registration_no: required(text),
      sheet_name: required(text),
      registry_name: required(text),
    },
  },
  renames: {
    fileName: 'renames.csv',
    columns: {
      old_trade_name: required(text),
      old_registration_no: text,
      trade_name: required(text),
      registration_no: text,
    },
  },
  withdrawn: {
    fileName: 'withdrawn.csv',
    columns: { trade_name: text, registration_no: text, reason: required(text) },
  },
};

/** What people type in a cell that has no value. */
const PLACEHOLDER = /^([-–—]+|n[/.][ad]\.?|s\/n|no aplica|no disponible|none)$/i;

const readSource = (sourcesDirectory, { fileName, columns }) =>
  readTable(sourcesDirectory, fileName, columns).map((cells) => {
    const row = { ...cells, fileName };
    for (const [columnName, { isRequired }] of Object.entries(columns)) {
      if (!PLACEHOLDER.test(row[columnName])) continue;
      if (isRequired) throw createCellError(row, columnName, 'a value is required');
      row[columnName] = null;
    }
    return row;
  });

/** Reads every source table. Each row also has the `fileName` and `rowNumber` that locate it. */
export const readSources = (sourcesDirectory) =>
  mapValues(SOURCE_TABLES, (table) => readSource(sourcesDirectory, table));
