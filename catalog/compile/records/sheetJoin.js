import groupBy from 'lodash-es/groupBy.js';
import intersection from 'lodash-es/intersection.js';
import uniq from 'lodash-es/uniq.js';
import { toRegistrationKey, toTradeNameKey } from '../keys.js';
import { listIngredients } from '../rules/composition.js';

const groupIntoMap = (items, getKey) => new Map(Object.entries(groupBy(items, getKey)));

const sharesIngredient = (sheet, record) =>
  intersection(listIngredients(sheet.components), listIngredients(record.components)).length > 0;

/** A name alone does not join a fertilizer, or a sheet that names only other ingredients. */
const isCompatible = (sheet, record) =>
  !sheet.isFertilizer &&
  (listIngredients(sheet.components).length === 0 || sharesIngredient(sheet, record));

/**
 * Creates `joinSheet(sheet)`, which returns:
 * - `registration`: the sheet's registry record, found by number, or by a name that has only one;
 * - `registryName`: the sheet's trade name as that record spells it, if the record has it;
 * - `namesakes`: for an unjoined sheet, the records with its name that it could be.
 */
export const createSheetJoiner = (registryRecords, sheetNameRows) => {
  const recordsByNumber = groupIntoMap(registryRecords, 'registrationKey');
  const entriesByName = groupIntoMap(
    registryRecords.flatMap((record) =>
      record.names.map(({ tradeName }) => ({ record, tradeName })),
    ),
    ({ tradeName }) => toTradeNameKey(tradeName),
  );
  const pairsBySheetName = groupIntoMap(sheetNameRows, (row) => toTradeNameKey(row.sheet_name));

  const findEntries = (tradeName) => entriesByName.get(toTradeNameKey(tradeName)) ?? [];

  const findPairedEntries = (sheetName) =>
    (pairsBySheetName.get(toTradeNameKey(sheetName)) ?? []).flatMap((row) =>
      findEntries(row.registry_name).filter(
        ({ record }) => record.registrationKey === toRegistrationKey(row.registration_no),
      ),
    );

  const findRegistration = (sheet, candidates) => {
    if (sheet.registrationKey) {
      const records = recordsByNumber.get(sheet.registrationKey) ?? [];
      return intersection(records, candidates)[0] ?? records[0] ?? null;
    }
    return candidates.length === 1 && isCompatible(sheet, candidates[0]) ? candidates[0] : null;
  };

  return (sheet) => {
    const entries = [...findPairedEntries(sheet.tradeName), ...findEntries(sheet.tradeName)];
    const candidates = uniq(entries.map(({ record }) => record));
    const registration = findRegistration(sheet, candidates);
    const namesakes = candidates.filter(
      (record) => !registration && (!sheet.isFertilizer || sharesIngredient(sheet, record)),
    );
    const registryName = entries.find(({ record }) => record === registration)?.tradeName ?? null;
    return { registration, registryName, namesakes };
  };
};
