import fs from 'node:fs';
import path from 'node:path';
import createKnex from 'knex';

/** Creates a Knex instance on the SQLite file `filePath`, the stand-in for PostgreSQL. */
export const createSqliteKnex = (filePath) => {
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  return createKnex({
    client: 'better-sqlite3',
    connection: { filename: filePath },
    useNullAsDefault: true,
  });
};
