import { serializePayload, toRowArrays, toRowObjects } from '../src/domain/catalog/payload.js';

/**
 * Returns a valid payload of `version`, with the content of `payloadText` after `editTables`.
 * @param {string} payloadText - The payload to start from.
 * @param {number} version - The new payload's version.
 * @param {(tables: object) => void} [editTables] - Mutates tables of row objects.
 */
export const editPayload = (payloadText, version, editTables) => {
  const { publishedAt, tables } = JSON.parse(payloadText);
  const objectTables = toRowObjects(tables);
  editTables?.(objectTables);
  return serializePayload({ version, publishedAt, tables: toRowArrays(objectTables) });
};
