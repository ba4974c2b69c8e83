import express from 'express';
import helmet from 'helmet';
import { createCatalogRouter } from './catalogRouter.js';
import { createErrorHandler, describeError, sendError } from './errors.js';
import { createReleaseReader } from './releaseReader.js';

const ALLOWED_METHODS = ['GET', 'HEAD'];

const HELMET_OPTIONS = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
  },
};

const rejectWriteMethods = (request, response, next) => {
  if (ALLOWED_METHODS.includes(request.method)) next();
  else sendError(response.set('Allow', ALLOWED_METHODS.join(', ')), 405, 'This API is read-only.');
};

/**
 * Creates the Express app of the catalog update API.
 * @param {{knex: import('knex').Knex, logger?: {error: Function}}} services - `knex` is connected
 *   to a migrated database.
 */
export const createServerApp = ({ knex, logger = console }) => {
  const releaseReader = createReleaseReader(knex);
  const app = express();

  // Payloads have stored ETags, and every other response is `no-store`.
  app.disable('etag');
  app.use(helmet(HELMET_OPTIONS));
  app.use(rejectWriteMethods);
  app.use(createCatalogRouter(releaseReader));

  app.get('/health', async (_request, response) => {
    try {
      await releaseReader.findLatestRelease();
      response.set('Cache-Control', 'no-store').json({ status: 'ok' });
    } catch (error) {
      logger.error(`Health check failed: ${describeError(error)}`);
      sendError(response, 503, 'The database is unavailable.');
    }
  });

  app.use((_request, response) => sendError(response, 404, 'This path does not exist.'));
  app.use(createErrorHandler(logger));
  return app;
};
