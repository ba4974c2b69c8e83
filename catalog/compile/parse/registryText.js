import { foldText } from '../../../src/domain/text.js';
import { splitList } from '../sourceCells.js';

// The patterns also accept the regulator's misspellings: "cutivos", "palantas", "formualdoras".
const CROP_LIST =
  /\bcul?tivos?(?: de\b ?:?| ?:)(?<list>.*?)(?<terminator>[.*;]|(?=\bcul?tivos? de\b)|$)/g;
const CROP_SEPARATOR = /(?:,| [ye] )(?![^(]*\))/;
/** A condition that may govern every crop of a list, so that no single name can be trusted. */
const LIST_CONDITION = /geneticamente|transgenic|tolerante|resistente|excepto/;
const NEGATED_SENTENCE = /\b(no (se )?(apli[cq]|us[ae]|utili[zc])|excepto|prohibid)[^.*;]*$/;

const TECHNICAL_GRADE = /pa?lantas? formu\w*doras?|grado tecnico/;
const EXPORT = /exportacion/;
const EXPORT_ONLY = /(exclusiv\w+|unicamente|solo) (para|de) (la |su )?exportacion/;

const SCOPE_PATTERNS = {
  agricultural: /\buso agricola/,
  urban: /\buso (exclusiv\w+ )?(urbano|domestico|industrial)|\bjardineria/,
  livestock: /\buso (exclusiv\w+ )?(pecuario|veterinario)|\b(en|para) (perros|gatos)/,
};

const isNegated = (text, index) => NEGATED_SENTENCE.test(text.slice(0, index));

const statesScope = (text, scope) => {
  const index = text.search(SCOPE_PATTERNS[scope]);
  return index >= 0 && !isNegated(text, index);
};

const findExclusion = (text, hasCrops) => {
  if (TECHNICAL_GRADE.test(text)) return 'technical-grade material for formulating plants';
  if (EXPORT_ONLY.test(text) || (EXPORT.test(text) && !hasCrops)) return 'for export only';
  return null;
};

/**
 * Reads the regulator's "Usos" text.
 * @param {?string} usesText
 * @returns {{cropNames: string[], unterminatedName: ?string, scopes: string[], isRestricted: boolean,
 *   exclusion: ?string}} `unterminatedName` is the last name of a list that may be cut short
 *   ("papa" may be "papaya"). `exclusion` is why the record is not a product for the field.
 */
export const parseRegistryUses = (usesText) => {
  const text = foldText(usesText ?? '').replace(/\s+/g, ' ');
  const cropNames = [];
  let unterminatedName = null;
  for (const { groups, index } of text.matchAll(CROP_LIST)) {
    if (isNegated(text, index)) continue;
    const { list, terminator } = groups;
    const names = LIST_CONDITION.test(list) ? [list.trim()] : splitList(list, CROP_SEPARATOR);
    const isUnterminated = !terminator && text.endsWith(list) && !list.endsWith(',');
    if (isUnterminated) unterminatedName = names.pop() ?? null;
    cropNames.push(...names);
  }
  return {
    cropNames,
    unterminatedName,
    scopes: Object.keys(SCOPE_PATTERNS).filter((scope) => statesScope(text, scope)),
    isRestricted: text.includes('uso restringido'),
    exclusion: findExclusion(text, cropNames.length > 0),
  };
};
