import { foldText } from '../../../src/domain/text.js';

/** Reads the regulator's "Vigencia" text. */
export const parseValidity = (validityText) => {
  const text = foldText(validityText ?? '');
  if (/cancelad|revocad/.test(text)) return { status: 'cancelled', validUntil: null };
  if (/^$|indeterminad|indefinid/.test(text)) return { status: 'listed', validUntil: null };
  return { status: 'unreadable', validUntil: null };
};
