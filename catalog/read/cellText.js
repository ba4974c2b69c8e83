/** The soft hyphen, zero-width characters and direction marks of text pasted from a PDF or page. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;
const LIGATURES_AND_FULLWIDTH_FORMS = /[\ufb00-\ufb06\uff01-\uff5e]/g;
/** The apostrophe that keeps a spreadsheet from evaluating a cell as a formula. */
const FORMULA_ESCAPE = /^'(?=[=+\-@])/;

const MONTH =
  '([Ee]ne|[Jj]an|[Ff]eb|[Mm]a[ry]|[Aa][bp]r|[Jj]u[nl]|[Aa]go|[Aa]ug|[Ss]ept?|[Oo]ct|[Nn]ov|[Dd][ie]c)\\.?';

const WRONG_ENCODING =
  'has characters damaged by a wrong encoding; open the original file as UTF-8 and save it as "CSV UTF-8"';

const CORRUPTION_RULES = [
  // Bytes that the decoder could not map.
  { pattern: /[\ufffd\u0080-\u009f]/, reason: WRONG_ENCODING },
  // UTF-8 opened as Windows-1252 (CafÃ©) or as Mac Roman (Caf√©).
  { pattern: /[ÃÂÎ][^\x20-\x7e]|â€|√/, reason: WRONG_ENCODING },
  // Mac Roman (CafŽ, Lim—n, Ma’z) or an MS-DOS code page (Caf‚, Ma¡z) opened as Windows-1252.
  { pattern: /[‡Žƒ‚¢£¤¥]|\p{L}[—¡]\p{Ll}|\p{L}’[a-rt-z]/u, reason: WRONG_ENCODING },
  { pattern: /[^\P{Cc}\s]/u, reason: 'has a control character; type the text again' },
  {
    pattern: /^\s*(#N\/[AD]|#[¡¿]?[\p{Lu}/\d]+[!?]|#{3,}|Err:\d{3})\s*$/u,
    reason: 'is a spreadsheet error; type the value',
  },
  {
    pattern: new RegExp(`^(\\d{1,2}-${MONTH}|${MONTH}-\\d{2})$`),
    reason:
      'was converted to a date by the spreadsheet; format the column as text and type it again',
    appliesTo: ({ type }) => type !== 'date',
  },
  {
    pattern: /\?/,
    reason: 'may have lost a character to "?" in Windows-1252; check it and save as "CSV UTF-8"',
    appliesTo: ({ isLossyEncoding }) => isLossyEncoding,
  },
];

/** Returns `text` in NFC, on one line, with single spaces and no invisible characters. */
export const normalizeCellText = (text) =>
  text
    .replace(FORMULA_ESCAPE, '')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(LIGATURES_AND_FULLWIDTH_FORMS, (character) => character.normalize('NFKC'))
    .normalize('NFC')
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim();

/**
 * Returns why `text` cannot be what the editor typed, or undefined when it is intact.
 * @param {string} text
 * @param {{type: string, isLossyEncoding: boolean}} context - The column type and the file encoding.
 */
export const findCorruption = (text, context) =>
  CORRUPTION_RULES.find(
    ({ pattern, appliesTo }) => pattern.test(text) && (!appliesTo || appliesTo(context)),
  )?.reason;
