import { splitList } from '../sourceCells.js';

const DECORATION = /[®™©*"“”°~]/g;
const HALF_SPACED_HYPHEN = /(?<=\S)- | -(?=\S)/g;
const HAS_ALPHANUMERIC = /[a-z\d]/i;

/** Text in which a slash or a comma is part of one name. */
const PROTECTED_PATTERNS = [
  /\([^()]*\)/, // (35 % w/w)
  /(?<![a-z])(?:g|gr|c|mg|ml)\s?\/\s?(?:l|lt|kg|ml)(?![\p{L}-])/u, // 480 G/L
  /(?<![a-z])[wp]\/[wvp](?![\p{L}-])/u, // 40 % W/V
  /\d\/(?!2,\s?4)(?=\d)/, // TRI-CON 57/43
  /\d,(?=\d)/, // 2,4-D
  /(?<!\d)2, (?=4\W?d)/, // 2, 4-D
];
const SEPARATOR = /\sy\/o\s|[/,;]/;
const PROTECTED_OR_SEPARATOR = new RegExp(
  `(${PROTECTED_PATTERNS.map(({ source }) => source).join('|')})|${SEPARATOR.source}`,
  'giu',
);
/** A lower-case "y" between upper-case names. An upper-case one is a word of "CASA Y JARDIN". */
const CONJUNCTION = /(?<=[A-Z\d%.]) y (?=[A-Z]{2})(?![^(]*\))/g;

/** Removes trademark signs, quotation marks and stray spaces from a trade name. */
export const cleanTradeName = (text) =>
  text
    .replace(/[®™](?=[\p{L}\d])/gu, ' ')
    .replace(DECORATION, '')
    .replace(/[–—_]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(HALF_SPACED_HYPHEN, '-')
    .replace(/^[\s'.-]+|[\s'-]+$/g, '')
    .replace(/(?<=\p{L}{2}|\d|\s)\.$/u, '')
    .trim();

/** Splits text that joins trade names with `/`, `,`, `Y/O` or `y` into clean names. */
export const splitTradeNames = (text) =>
  splitList(
    text
      .replace(PROTECTED_OR_SEPARATOR, (_match, protectedText) => protectedText ?? '|')
      .replace(CONJUNCTION, '|'),
  )
    .map(cleanTradeName)
    .filter((name) => HAS_ALPHANUMERIC.test(name));
