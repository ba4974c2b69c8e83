import { parseDecimal } from '../../../src/domain/numbers.js';
import { foldText } from '../../../src/domain/text.js';

/** The regular expression source of a number with any decimal or thousands separators. */
export const NUMBER = String.raw`(?:\d+|(?=[.,]\d))(?:[.,]\d+)*`;

/** Folds a label's text for matching: lower case, no accents, plain hyphens, single spaces. */
export const normalizeLabelText = (text) =>
  foldText(text)
    .replace(/[‐‑–—−]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(/\.\s*$/, '')
    .trim();

/** Returns the exact decimal in `text`, or null when it is invalid or ambiguous (`1,500`). */
export const parseCertainDecimal = (text) => parseDecimal(text).value ?? null;
