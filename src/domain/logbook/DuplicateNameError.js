/** Rejects a client name that another client has, or a site name that the same client already uses. */
export class DuplicateNameError extends Error {
  constructor(duplicateName) {
    super(`Name is already in use: ${duplicateName}`);
    this.name = 'DuplicateNameError';
  }
}
