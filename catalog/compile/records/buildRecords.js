import { unifyRegistrationToxicity } from '../rules/toxicity.js';
import { readSheets } from './readSheets.js';
import { readListings } from './registryListings.js';
import { buildRegistryRecords, splitByFormulation } from './registryRecords.js';
import { createSheetJoiner } from './sheetJoin.js';
import { buildSheetRecord } from './sheetRecords.js';

const TOX_CONFLICT_MESSAGES = {
  hazardousIngredient: () => 'category III or IV for a hazardous ingredient; shown as red',
  sourcesDisagree: ({ names, toxicity }) =>
    `${names[0].tradeName}: the sources disagree; shown as ${toxicity.toxCategory}`,
  ambiguousName: ({ names, toxicity }) =>
    `${names[0].tradeName}: shown as ${toxicity.toxCategory}, from registrations of the same name`,
};

const buildSheetRecords = (sources, listings, registryRecords, vocabularies, report) => {
  // The regulator's list may keep the old name of a renamed sheet.
  const renamedPairs = sources.renames.map((row) => ({
    registration_no: row.old_registration_no,
    sheet_name: row.trade_name,
    registry_name: row.old_trade_name,
  }));
  const joinSheet = createSheetJoiner(registryRecords, [...sources.sheetNames, ...renamedPairs]);
  const exclusionsByNumber = new Map(
    listings.map(({ registrationKey, exclusion }) => [registrationKey, exclusion]),
  );

  return readSheets(sources.sheets, sources.uses, vocabularies).flatMap((sheet) => {
    const join = joinSheet(sheet);
    const exclusion = sheet.registrationKey && exclusionsByNumber.get(sheet.registrationKey);
    if (join.registration || !exclusion)
      return [buildSheetRecord(sheet, join, vocabularies, report)];
    report.addOmission(sheet.row, `${sheet.tradeName}, ${sheet.registrationNo}: ${exclusion}`);
    return [];
  });
};

/** Builds the records of each registration in force, then one for each manufacturer's sheet. */
export const buildRecords = (sources, vocabularies, report) => {
  const listings = readListings(sources.registry, vocabularies, report);
  const registryRecords = buildRegistryRecords(listings, vocabularies, report);
  const sheetRecords = buildSheetRecords(sources, listings, registryRecords, vocabularies, report);

  const records = unifyRegistrationToxicity([...registryRecords, ...sheetRecords]);
  for (const record of records.filter(({ toxicity }) => toxicity.toxNotice)) {
    const message = TOX_CONFLICT_MESSAGES[record.toxicity.toxNotice](record);
    report.addConflict(record.row, 'tox_category', message);
  }
  return records.flatMap((record) =>
    record.sourceKind === 'regulatorRecord' ? splitByFormulation(record, vocabularies) : record,
  );
};
