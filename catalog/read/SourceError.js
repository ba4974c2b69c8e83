import { CommandError } from '../CommandError.js';

/** A fault in a source table that an editor can correct. The message names its location. */
export class SourceError extends CommandError {
  /**
   * @param {{fileName: string, rowNumber?: number, columnName?: string, reason: string}} details -
   *   `rowNumber` is the row as a spreadsheet numbers it.
   */
  constructor({ fileName, rowNumber, columnName, reason }) {
    const location = [
      fileName,
      rowNumber && `row ${rowNumber}`,
      columnName && `column ${columnName}`,
    ];
    super(`${location.filter(Boolean).join(', ')}: ${reason}`);
    this.name = 'SourceError';
    Object.assign(this, { fileName, rowNumber, columnName, reason });
  }
}
