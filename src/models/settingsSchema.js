/** The migrations of the settings database. `value` is JSON text. */
export const SETTINGS_MIGRATIONS = [
  ['CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID'],
];
