import { SourceError } from '../read/SourceError.js';

/** Creates the error for a cell that an editor must correct. */
export const createCellError = ({ fileName, rowNumber }, columnName, reason) =>
  new SourceError({ fileName, rowNumber, columnName, reason });

/** Splits a cell into its trimmed, non-empty items. A blank cell (null) has none. */
export const splitList = (text, separator = '|') =>
  (text ?? '')
    .split(separator)
    .map((item) => item.trim())
    .filter(Boolean);
