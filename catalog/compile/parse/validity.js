import { foldText } from '../../../src/domain/text.js';
import { parseDate } from '../../read/parseDate.js';

/**
 * Reads the regulator's "Vigencia" text. A registration is in force through its last day.
 * @param {?string} validityText - `INDETERMINADA`, `Cancelado`, `Revocado` or a day-first date.
 * @param {string} listedOn - The ISO date on which the regulator's list was read.
 * @returns {{status: 'inForce'|'cancelled'|'expired'|'unreadable', validUntil: ?string}}
 */
export const parseValidity = (validityText, listedOn) => {
  const text = foldText(validityText ?? '').replace(/\.$/, '');
  if (/cancelad|revocad/.test(text)) return { status: 'cancelled', validUntil: null };
  if (/^$|indeterminad|indefinid/.test(text)) return { status: 'inForce', validUntil: null };

  const validUntil = parseDate(text, 'dayFirst');
  if (!validUntil) return { status: 'unreadable', validUntil };
  const isExpired = validUntil < listedOn.slice(0, validUntil.length);
  return { status: isExpired ? 'expired' : 'inForce', validUntil };
};
