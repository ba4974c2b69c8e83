import createKnex from 'knex';

const CONNECTION_TIMEOUT_MS = 5_000;
const POSTGRES_URL = /^postgres(ql)?:\/\//;

/** Returns `DATABASE_URL`, or throws an error that says how to set it. */
export const requireDatabaseUrl = () => {
  const databaseUrl = process.env.DATABASE_URL ?? '';
  if (!POSTGRES_URL.test(databaseUrl)) {
    throw new Error(
      'DATABASE_URL must be set to a PostgreSQL URL, such as ' +
        'postgres://user:password@localhost:5432/fitoteca',
    );
  }
  return databaseUrl;
};

/** Creates a Knex instance for the PostgreSQL database at `databaseUrl`. */
export const createPostgresKnex = (databaseUrl) =>
  createKnex({
    client: 'pg',
    connection: { connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS },
    acquireConnectionTimeout: CONNECTION_TIMEOUT_MS,
    pool: { min: 0, max: 5 },
  });
