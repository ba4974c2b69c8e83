import sum from 'lodash-es/sum.js';
import { RESISTANCE_SCHEMES } from '../../../src/domain/catalog/constants.js';
import { parseGroupCode } from '../rules/resistanceGroups.js';
import { createCellError, splitList } from '../sourceCells.js';

/** The prefix stops a spreadsheet from turning 76-06-2 into a date. */
const CAS_PREFIX = /^CAS\s*/i;
const CAS_NUMBER = /^\d{2,7}-\d{2}-\d$/;

const hasValidCheckDigit = (casNo) => {
  const [checkDigit, ...digits] = [...casNo.replaceAll('-', '')].map(Number).reverse();
  return sum(digits.map((digit, index) => digit * (index + 1))) % 10 === checkDigit;
};

/** Returns the CAS number of an ingredient row, or null. */
export const readCasNo = (row) => {
  if (!row.cas) return null;
  const casNo = row.cas.replace(CAS_PREFIX, '');
  if (CAS_NUMBER.test(casNo) && hasValidCheckDigit(casNo)) return casNo;
  const reason = `"${row.cas}" is not a valid CAS number; write it like "CAS 76-06-2"`;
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
