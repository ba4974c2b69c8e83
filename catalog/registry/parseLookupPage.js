import { loadBuffer } from 'cheerio';
import mapValues from 'lodash-es/mapValues.js';
import { toSearchKey } from '../../src/domain/text.js';
import { CommandError } from '../CommandError.js';
import { normalizeCellText } from '../read/cellText.js';

const FIELD_LABELS = {
  registrationNo: 'Registro',
  company: 'Empresa',
  ingredients: 'Ingrediente activo',
  toxCategory: 'Categoría toxicológica',
  tradeNames: 'Nombre comercial',
  uses: 'Usos',
  validity: 'Vigencia',
};

const RANGE_LINE = /Registros\s+([\d,]+)\s+a\s+([\d,]+)\s+de\s+([\d,]+)/;

/** Creates the error for a page that does not have the expected layout. */
export const createLayoutError = (problem) =>
  new CommandError(`Unexpected lookup page: ${problem}. The site's layout may have changed.`);

/** Assigns each node of a record's paragraph to the label before it. */
const groupTextByLabel = ($, recordElement) => {
  const textsByLabelKey = new Map();
  let texts = [];
  for (const node of $(recordElement).find('p').contents()) {
    const text = node.name === 'br' ? ' ' : $(node).text();
    if (node.name === 'strong' && text.trim().endsWith(':')) {
      texts = [];
      textsByLabelKey.set(toSearchKey(text), texts);
    } else {
      texts.push(text);
    }
  }
  return textsByLabelKey;
};

const parseRecord = ($, recordElement) => {
  const textsByLabelKey = groupTextByLabel($, recordElement);
  return mapValues(FIELD_LABELS, (label) => {
    const texts = textsByLabelKey.get(toSearchKey(label));
    if (!texts) throw createLayoutError(`a record has no "${label}" label`);
    return normalizeCellText(texts.join('').replace(/\p{Cc}/gu, ' '));
  });
};

/**
 * Parses one result page of the regulator's lookup.
 * @param {Buffer} bytes
 * @param {string} [charset] - The charset parameter of the response's Content-Type.
 * @returns {{offset: number, totalCount: number, records: object[]}}
 */
export const parseLookupPage = (bytes, charset) => {
  const $ = loadBuffer(bytes, {
    encoding: { transportLayerEncodingLabel: charset, defaultEncoding: 'utf-8' },
  });
  // The innermost element, so that digits of a neighbouring element do not extend the total.
  const rangeMatch = $(':contains("Registros")')
    .toArray()
    .map((element) => $(element).text().match(RANGE_LINE))
    .findLast(Boolean);
  if (!rangeMatch) throw createLayoutError('it has no "Registros 1 a 20 de N" line');
  const [firstNumber, lastNumber, totalCount] = rangeMatch
    .slice(1)
    .map((digits) => Number(digits.replaceAll(',', '')));

  const records = $('.modal-body')
    .toArray()
    .map((element) => parseRecord($, element));
  if (records.length === 0 || records.length !== lastNumber - firstNumber + 1) {
    throw createLayoutError(`it says "${rangeMatch[0]}" and has ${records.length} records`);
  }
  return { offset: firstNumber - 1, totalCount, records };
};
