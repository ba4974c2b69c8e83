/** A failed catalog update. `code` selects the explanation that the user sees. */
export class UpdateError extends Error {
  /**
   * @param {'network'|'timeout'|'server'|'corrupt'|'tooLarge'|'unsupportedSchema'} code - The cause.
   * @param {string} message - The technical description.
   */
  constructor(code, message) {
    super(message);
    this.name = 'UpdateError';
    this.code = code;
  }
}
