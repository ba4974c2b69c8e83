import union from 'lodash-es/union.js';
import { parseRegistrationNo } from '../parse/registrationNumber.js';
import { inferConcentration, listIngredients, toCompositionKey } from '../rules/composition.js';
import { inferFormulations } from '../rules/formulation.js';
import { normalizeTypes } from '../rules/productTypes.js';
import { resolveToxicity } from '../rules/toxicity.js';
import { buildLabelUses } from './labelUses.js';

/** Returns the sheet's trade name, then those of its registration. */
const listTradeNames = (sheet, registration) =>
  [sheet, ...(registration?.names ?? [])].map(({ tradeName }) => tradeName);

const resolveFormulation = (sheet, registration, parsedNumber, { formulations }, report) => {
  const { row } = sheet;
  const formulation = row.formulation && formulations.findByName(row.formulation);
  if (formulation) return { formulation, formulationOrigin: 'sheet' };
  if (row.formulation) {
    const message = `"${row.formulation}" is not in formulations.csv and is not shown`;
    report.addWarning(row, 'formulation', `${message}; add it there, as a row or as a synonym`);
  }
  const tradeNames = listTradeNames(sheet, registration);
  return inferFormulations(formulations, tradeNames, parsedNumber.formulationCode)[0];
};

/** A sheet without concentrations may name only some ingredients; the registry names them all. */
const resolveComposition = (sheet, registration, parsedNumber) => {
  const { components } = sheet;
  if (components.length > 0 && components.every(({ concentration }) => concentration)) {
    return { components, hasPartialComposition: false };
  }
  if (!registration || registration.components.length === 0) {
    return { components, hasPartialComposition: components.length > 0 };
  }
  const isComplete = components.length >= registration.components.length;
  return {
    components: isComplete
      ? inferConcentration(components, parsedNumber, listTradeNames(sheet, registration))
      : registration.components,
    hasPartialComposition: false,
  };
};

const reportJoin = (sheet, { registration, registryName, namesakes }, isUnlisted, report) => {
  const { row, tradeName } = sheet;
  if (registration && !registryName) {
    const message = `${registration.registrationNo} has no name "${tradeName}", so it is a new product`;
    report.addWarning(row, 'trade_name', `${message}; pair other spellings in sheet-names.csv`);
  }
  if (namesakes.length > 0) {
    const numbers = namesakes.map(({ registrationNo }) => registrationNo).join(', ');
    const message = `${tradeName} is not joined to a registration; the name is under ${numbers}`;
    report.addWarning(row, 'registration_no', `${message}; write the number on its current label`);
  } else if (isUnlisted) {
    const message = `${tradeName} matches no registration and is marked as not in the list`;
    report.addWarning(row, 'registration_no', `${message}; write the number on its current label`);
  }

  const [sheetKey, registryKey] = [sheet, registration].map((source) =>
    toCompositionKey(source?.components ?? []),
  );
  if (sheetKey && registryKey && sheetKey !== registryKey) {
    const message = `${tradeName}: the sheet names ${sheetKey}, the registry ${registryKey}`;
    report.addConflict(row, 'ingredients', message);
  }
};

/**
 * Builds the record of a manufacturer's sheet, completed from its registration.
 * @param {object} sheet - From `readSheets`.
 * @param {object} join - From `joinSheet`.
 * @param {object} vocabularies
 * @param {object} report
 */
export const buildSheetRecord = (sheet, join, vocabularies, report) => {
  const { row } = sheet;
  const { registration, registryName, namesakes } = join;
  const { registrationNo, registrationKey } = registration ?? sheet;
  const parsedNumber = parseRegistrationNo(registrationNo);
  const composition = resolveComposition(sheet, registration, parsedNumber);

  const needsListing = !sheet.isFertilizer && sheet.scopes.includes('agricultural');
  const mayBeListed = Boolean(registration) || (!registrationKey && namesakes.length > 0);
  const isUnlisted = needsListing && !mayBeListed;
  reportJoin(sheet, join, isUnlisted, report);

  return {
    row,
    sourceKind: 'manufacturerSheet',
    sourceName: row.source,
    registrationNo,
    registrationKey,
    // The registry's spelling identifies the product, so that a new sheet does not change its id.
    names: [{ tradeName: sheet.tradeName, identityName: registryName ?? sheet.tradeName }],
    company: sheet.company,
    holder: registration && registration.company !== sheet.company ? registration.company : null,
    types: normalizeTypes(union(sheet.types, registration?.types)),
    scopes: union(sheet.scopes, registration?.scopes),
    toxicity: resolveToxicity({
      ratings: union(sheet.ratings, registration?.ratings),
      namesakeRatings: namesakes.flatMap(({ ratings }) => ratings),
      ingredients: listIngredients(
        [sheet, registration, ...namesakes].flatMap((source) => source?.components ?? []),
      ),
    }),
    ...composition,
    isRestricted: [registration, ...sheet.components].some((source) => source?.isRestricted),
    ...resolveFormulation(sheet, registration, parsedNumber, vocabularies, report),
    revisedAt: row.sheet_date,
    listedOn: registration?.listedOn ?? null,
    validUntil: registration?.validUntil ?? null,
    isUnlisted,
    reentryHours: sheet.reentryHours,
    labelUses: buildLabelUses(sheet, vocabularies, report),
    registeredCrops: registration?.registeredCrops ?? [],
  };
};
