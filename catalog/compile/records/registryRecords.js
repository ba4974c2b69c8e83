import groupBy from 'lodash-es/groupBy.js';
import max from 'lodash-es/max.js';
import uniq from 'lodash-es/uniq.js';
import uniqBy from 'lodash-es/uniqBy.js';
import { parseRegistrationNo } from '../parse/registrationNumber.js';
import { parseToxRatings } from '../parse/toxCategory.js';
import { inferConcentration, listIngredients, toCompositionKey } from '../rules/composition.js';
import { inferFormulations } from '../rules/formulation.js';
import { deriveTypes } from '../rules/productTypes.js';
import { resolveToxicity } from '../rules/toxicity.js';
import { splitList } from '../sourceCells.js';

const readComponents = (row, { ingredients }) =>
  splitList(row.ingredients, ';').map((name) => ingredients.resolveSpelling(row, name));

const readRatings = (row, report) => {
  const ratings = parseToxRatings(row.tox_category);
  if (row.tox_category && ratings.length === 0) {
    const message = `"${row.tox_category}" is not 1 to 5 or I to IV; no category is shown`;
    report.addWarning(row, 'tox_category', message);
  }
  return ratings;
};

const readCrops = ({ row, uses }, { crops }, report) => {
  const { cropNames, unterminatedName } = uses;
  const names = [...cropNames];
  if (unterminatedName && crops.isPrefixOfOtherName(unterminatedName)) {
    const message = `the text may be cut short at "${unterminatedName}", so that crop is not listed`;
    report.addWarning(row, 'uses', `${message}; end the list with a point if it is whole`);
  } else if (unterminatedName) {
    names.push(unterminatedName);
  }
  for (const name of names.filter((cropName) => !crops.find(cropName))) {
    const message = `"${name}" is not in crops.csv and is not listed`;
    report.addWarning(row, 'uses', `${message}; add it there, as a row or as a synonym`);
  }
  return names.map(crops.find).filter(Boolean);
};

const deriveScopes = (parsedNumber, listings) => {
  const scopes = uniq([...parsedNumber.scopes, ...listings.flatMap(({ uses }) => uses.scopes)]);
  const isAgricultural =
    scopes.length === 0 ||
    (parsedNumber.scopes.length === 0 && listings.some(({ uses }) => uses.cropNames.length > 0));
  return isAgricultural ? uniq(['agricultural', ...scopes]) : scopes;
};

/** Builds the record of `listings`, which share a number and a composition. */
const buildRecord = (listings, ratings, vocabularies, report) => {
  const [{ row, registrationNo, registrationKey, components }] = listings;
  const parsedNumber = parseRegistrationNo(registrationNo);
  const ingredients = listIngredients(components);
  const tradeNames = listings.flatMap((listing) => listing.tradeNames);
  const expiryDates = listings.map(({ validity }) => validity.validUntil);

  const { types, isCorrected } = deriveTypes(parsedNumber.classCodes, ingredients);
  if (isCorrected) {
    const message = `${registrationNo}: the ingredients contradict the class code; listed as ${types}`;
    report.addConflict(row, 'registration_no', message);
  }

  return {
    row,
    sourceKind: 'regulatorRecord',
    sourceName: 'COFEPRIS',
    registrationNo,
    registrationKey,
    names: tradeNames.map((tradeName) => ({ tradeName, identityName: tradeName })),
    company: vocabularies.companies.resolve(row),
    holder: null,
    types,
    scopes: deriveScopes(parsedNumber, listings),
    ratings,
    toxicity: resolveToxicity({ ratings, ingredients }),
    components: inferConcentration(components, parsedNumber, tradeNames),
    hasPartialComposition: false,
    isRestricted: listings.some(
      (listing) =>
        listing.uses.isRestricted || listing.components.some(({ isRestricted }) => isRestricted),
    ),
    formulationCode: parsedNumber.formulationCode,
    revisedAt: row.listed_on,
    listedOn: row.listed_on,
    validUntil: expiryDates.includes(null) ? null : max(expiryDates),
    isUnlisted: false,
    reentryHours: null,
    labelUses: [],
    registeredCrops: uniq(listings.flatMap((listing) => readCrops(listing, vocabularies, report))),
  };
};

/**
 * Builds a record for each registration in force. The listings of a repeated number are merged
 * unless their ingredients differ, and all take the most hazardous of their categories.
 */
export const buildRegistryRecords = (listings, vocabularies, report) => {
  const includedListings = listings
    .filter(({ exclusion }) => !exclusion)
    .map((listing) => ({ ...listing, components: readComponents(listing.row, vocabularies) }));

  return Object.values(groupBy(includedListings, 'registrationKey')).flatMap((numberListings) => {
    const [firstListing, ...repeatedListings] = numberListings;
    for (const { row, registrationNo } of repeatedListings) {
      const message = `${registrationNo} is also in row ${firstListing.row.rowNumber}`;
      report.addConflict(row, 'registration_no', `${message}; the names of both rows are listed`);
    }
    const ratings = numberListings.flatMap(({ row }) => readRatings(row, report));
    return Object.values(
      groupBy(numberListings, ({ components }) => toCompositionKey(components)),
    ).map((sameListings) => buildRecord(sameListings, ratings, vocabularies, report));
  });
};

/** Returns a copy of a registry record for each formulation among its trade names. */
export const splitByFormulation = (record, { formulations }) => {
  const tradeNames = record.names.map(({ tradeName }) => tradeName);
  const results = inferFormulations(formulations, tradeNames, record.formulationCode);
  return uniqBy(results, 'formulation').map((result) => ({
    ...record,
    ...result,
    names: record.names.filter((_name, index) => results[index].formulation === result.formulation),
  }));
};
