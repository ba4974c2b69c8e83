import { once } from 'node:events';
import { createServerApp } from './app.js';
import { createPostgresKnex, requireDatabaseUrl } from './database.js';
import { describeError } from './errors.js';
import { startHttpServer } from './httpServer.js';
import { migrateDatabase } from './migrations/index.js';

const DEFAULT_PORT = 3000;
const MAX_PORT = 65_535;
const SHUTDOWN_GRACE_PERIOD_MS = 20_000;

const readPort = () => {
  const port = Number(process.env.PORT || DEFAULT_PORT);
  if (!Number.isInteger(port) || port < 0 || port > MAX_PORT) {
    throw new Error(`PORT must be an integer from 0 to ${MAX_PORT}, not "${process.env.PORT}"`);
  }
  return port;
};

const runServer = async () => {
  const port = readPort();
  const knex = createPostgresKnex(requireDatabaseUrl());
  try {
    await migrateDatabase(knex);
    const server = await startHttpServer(createServerApp({ knex }), { port });
    const shutdownSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
    console.log(`Catalog server listening on port ${server.port}`);
    await shutdownSignal;
    await server.close(SHUTDOWN_GRACE_PERIOD_MS);
  } finally {
    await knex.destroy();
  }
};

try {
  await runServer();
} catch (error) {
  console.error(`The catalog server cannot run: ${describeError(error)}`);
  process.exitCode = 1;
}
