import { createHash } from 'node:crypto';
import memoize from 'lodash-es/memoize.js';
import { foldText, splitWords, toSearchKey } from '../../src/domain/text.js';

/** Returns a URL-safe id: `'Caña de azúcar'` gives `'cana-de-azucar'`. */
export const toSlug = (text) => splitWords(text).join('-');

/** Returns the first 8 hexadecimal digits of the SHA-256 of `text`. */
export const computeShortHash = (text) =>
  createHash('sha256').update(text).digest('hex').slice(0, 8);

/**
 * Returns the identity of a trade name. Case, accents, spacing and punctuation do not count, except
 * a decimal separator (`2.5 CE` is not `25 CE`) and a plus sign (`Ca+` is not `Ca`).
 */
export const toTradeNameKey = (tradeName) =>
  foldText(tradeName)
    .replace(/(?<=\d)[.,](?=\d)|\+/g, '_')
    .replace(/[^a-z0-9_]/g, '');

/** Returns the identity of a registration number, or null for a blank or "N/A". */
export const toRegistrationKey = (registrationNo) =>
  /\d/.test(registrationNo ?? '') ? toSearchKey(registrationNo) : null;

const getIdSuffix = memoize((registrationNo) => {
  const registrationKey = toRegistrationKey(registrationNo);
  return registrationKey ? `-${computeShortHash(registrationKey)}` : '';
});

/**
 * Returns the URL-safe id of a trade name under a registration. Phones store these ids in
 * favourites and logbooks, so the result for a given input must never change.
 */
export const toProductId = (tradeName, registrationNo) =>
  toTradeNameKey(tradeName) + getIdSuffix(registrationNo);
