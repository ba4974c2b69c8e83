/** A file that cannot be restored. `code` and `params` select the message that the user sees. */
export class BackupFileError extends Error {
  /**
   * @param {'tooLarge'|'empty'|'notBackup'|'newerVersion'|'incomplete'|'altered'|'invalidRow'} code - The cause.
   * @param {object} [params] - For `invalidRow`: `tableName`, `rowNumber` (from 1) and `column`.
   */
  constructor(code, params = {}) {
    super(`Backup file refused: ${code} ${JSON.stringify(params)}`);
    this.name = 'BackupFileError';
    this.code = code;
    this.params = params;
  }
}
