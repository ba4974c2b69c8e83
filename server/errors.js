import { STATUS_CODES } from 'node:http';

/** Sends the API's error body, `{error, message}`. No cache may store it. */
export const sendError = (response, status, message) =>
  response
    .status(status)
    .set('Cache-Control', 'no-store')
    .json({ error: STATUS_CODES[status], message });

/** Returns one line for `error`. A refused connection to several addresses has only a `code`. */
export const describeError = (error) => error.message || error.code;

/** Creates the Express error handler. It logs the error alone, and nothing about the request. */
export const createErrorHandler = (logger) => (error, _request, response, _next) => {
  if (error.status === 400) {
    sendError(response, 400, 'The request path is malformed.');
    return;
  }
  logger.error(`Request failed: ${describeError(error)}`);
  sendError(response, 500, 'The catalog could not be read.');
};
