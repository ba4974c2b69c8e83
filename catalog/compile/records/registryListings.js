import { toSearchKey } from '../../../src/domain/text.js';
import { toRegistrationKey } from '../keys.js';
import { normalizeRegistrationNo } from '../parse/registrationNumber.js';
import { parseRegistryUses } from '../parse/registryText.js';
import { parseValidity } from '../parse/validity.js';

const CANCELLED_NAME = /\b(cancelad|revocad)[oa]\b/i;

/** Returns why a registry row stays out of the catalog, or null. */
const findExclusion = ({ row, registrationKey, tradeNames, uses, validity }) => {
  if (!registrationKey) return 'no registration number';
  if (validity.status === 'cancelled') return `validity is "${row.validity}"`;
  if (validity.status === 'expired') return `expired on ${validity.validUntil}`;
  if (CANCELLED_NAME.test(row.trade_names)) return 'its trade name says that it is cancelled';
  if (uses.exclusion) return uses.exclusion;
  if (tradeNames.length === 0) return 'no trade name';
  if (!toSearchKey(row.company ?? '')) return 'no company';
  return null;
};

/** Parses each registry row into a listing. `exclusion` is why it stays out of the catalog. */
export const readListings = (rows, vocabularies, report) =>
  rows.map((row) => {
    const listing = {
      row,
      registrationNo: normalizeRegistrationNo(row.registration_no),
      registrationKey: toRegistrationKey(row.registration_no),
      tradeNames: vocabularies.tradeNames.resolve(row),
      uses: parseRegistryUses(row.uses),
      validity: parseValidity(row.validity, row.listed_on),
    };
    const exclusion = findExclusion(listing);
    if (exclusion) report.addOmission(row, `${listing.registrationNo}: ${exclusion}`);
    if (!exclusion && listing.validity.status === 'unreadable') {
      report.addWarning(
        row,
        'validity',
        `"${row.validity}" is not a date, INDETERMINADA, Cancelado or Revocado; the record is ` +
          'kept without an expiry date',
      );
    }
    return { ...listing, exclusion };
  });
