import sum from 'lodash-es/sum.js';
import { RESISTANCE_SCHEMES } from '../../../src/domain/catalog/constants.js';
import { parseGroupCode } from '../rules/resistanceGroups.js';
import { createCellError, splitList } from '../sourceCells.js';

const CAS_NUMBER = /^\d{2,7}-\d{2}-\d$/;

const hasValidCheckDigit = (casNo) => {
  const [checkDigit, ...digits] = [...casNo.replaceAll('-', '')].map(Number).reverse();
  return sum(digits.map((digit, index) => digit * (index + 1))) % 10 === checkDigit;
};

/** Returns the CAS number of an ingredient row, or null. A spreadsheet turns 76-06-2 into a date. */
export const readCasNo = (row) => {
  if (!row.cas) return null;
  if (CAS_NUMBER.test(row.cas) && hasValidCheckDigit(row.cas)) return row.cas;
  const reason = `"${row.cas}" is not a CAS number; if it became a date, import the column as text`;
  throw createCellError(row, 'cas', reason);
};

/** Returns the resistance groups in the `irac`, `frac` and `hrac` cells of an ingredient row. */
export const readGroups = (row) =>
  RESISTANCE_SCHEMES.flatMap((scheme) => {
    const columnName = scheme.toLowerCase();
    return splitList(row[columnName], /[/|,;+]/).map((code) => {
      const group = parseGroupCode(scheme, code);
      if (group) return group;
      const reason = `"${row[columnName]}" is not a group code such as 3A, M 01, UN or 6|24`;
      throw createCellError(row, columnName, reason);
    });
  });
