import { closest } from 'fastest-levenshtein';
import { toRegistrationKey, toTradeNameKey } from '../keys.js';
import { normalizeRegistrationNo } from '../parse/registrationNumber.js';
import {
  readSheetReentryHours,
  readSheetScopes,
  readSheetToxRatings,
  readSheetTypes,
} from '../parse/sheetCells.js';
import { readSheetComposition } from '../parse/sheetComposition.js';
import { cleanTradeName } from '../parse/tradeNames.js';
import { createCellError } from '../sourceCells.js';

const readSheet = (row, vocabularies) => {
  const types = readSheetTypes(row);
  const registrationKey = toRegistrationKey(row.registration_no);
  return {
    row,
    tradeName: cleanTradeName(row.trade_name),
    registrationNo: registrationKey && normalizeRegistrationNo(row.registration_no),
    registrationKey,
    company: vocabularies.companies.resolve(row),
    types,
    isFertilizer: types.every((type) => type === 'fertilizer'),
    scopes: readSheetScopes(row),
    ratings: readSheetToxRatings(row),
    components: readSheetComposition(row).map(({ name, concentration, concentrationUnit }) => ({
      ...vocabularies.ingredients.resolveSpelling(row, name),
      concentration,
      concentrationUnit,
      concentrationOrigin: concentration && 'sheet',
      isFromSheet: true,
    })),
    reentryHours: readSheetReentryHours(row),
    useRows: [],
  };
};

const indexSheetsByName = (sheets) => {
  const sheetsByName = new Map();
  for (const sheet of sheets) {
    const nameKey = toTradeNameKey(sheet.tradeName);
    if (!nameKey) throw createCellError(sheet.row, 'trade_name', 'the name has no letter or digit');
    const namesakes = sheetsByName.get(nameKey) ?? [];
    const duplicate = namesakes.find((other) => other.registrationKey === sheet.registrationKey);
    if (duplicate) {
      const reason = `"${sheet.tradeName}" with this registration_no is already in row ${duplicate.row.rowNumber}; keep one row`;
      throw createCellError(sheet.row, 'trade_name', reason);
    }
    sheetsByName.set(nameKey, [...namesakes, sheet]);
  }
  return sheetsByName;
};

/** A use row may omit the number when only one sheet has its name. */
const findSheetOfUse = (row, sheetsByName) => {
  const nameKey = toTradeNameKey(row.trade_name);
  const namesakes = sheetsByName.get(nameKey);
  if (!namesakes) {
    const [closestSheet] = sheetsByName.get(closest(nameKey, [...sheetsByName.keys()])) ?? [];
    const hint = closestSheet ? ` (closest: "${closestSheet.tradeName}")` : '';
    const reason = `"${row.trade_name}" has no row in sheets.csv${hint}`;
    throw createCellError(row, 'trade_name', reason);
  }
  const registrationKey = toRegistrationKey(row.registration_no);
  if (!registrationKey && namesakes.length === 1) return namesakes[0];
  const sheet = namesakes.find((namesake) => namesake.registrationKey === registrationKey);
  if (sheet) return sheet;
  const numbers = namesakes.map(({ registrationNo }) => registrationNo ?? 'a blank').join(' or ');
  const reason = `sheets.csv has "${row.trade_name}" with ${numbers}; write the same in both files`;
  throw createCellError(row, 'registration_no', reason);
};

/** Parses the manufacturers' sheets, and attaches to each its rows of the use table. */
export const readSheets = (sheetRows, useRows, vocabularies) => {
  const sheets = sheetRows.map((row) => readSheet(row, vocabularies));
  const sheetsByName = indexSheetsByName(sheets);
  for (const row of useRows) {
    findSheetOfUse(row, sheetsByName).useRows.push(row);
  }
  return sheets;
};
