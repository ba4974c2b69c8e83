import dayjs from 'dayjs';
import sortBy from 'lodash-es/sortBy.js';
import uniq from 'lodash-es/uniq.js';
import Papa from 'papaparse';
import { splitList } from '../compile/sourceCells.js';

/** A plus sign between ingredients, but not the stereochemical prefix "(+)". */
const INGREDIENT_SEPARATOR = /(?<!\()\+/;
const TRADE_NAME_SEPARATOR = ' / ';

/** Converts the records of a lookup page to rows of `registry.csv`. */
export const toRegistryRows = ({ records, downloadedAt }) =>
  records.map((record) => ({
    registration_no: record.registrationNo.toUpperCase(),
    tox_category: record.toxCategory.toUpperCase(),
    company: record.company,
    ingredients: splitList(record.ingredients, INGREDIENT_SEPARATOR).join('; '),
    trade_names: uniq(splitList(record.tradeNames, TRADE_NAME_SEPARATOR)).join('|'),
    listed_on: dayjs(downloadedAt).format('YYYY-MM-DD'),
    uses: record.uses,
    validity: record.validity,
  }));

/** Returns the text of `registry.csv`. Its byte order mark makes Excel open it as UTF-8. */
export const formatRegistryTable = (rows) => {
  const sortedRows = sortBy(rows, 'registration_no');
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse(sortedRows, { newline: '\n', escapeFormulae: true })}\n`;
};
