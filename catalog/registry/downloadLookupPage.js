import { MIMEType } from 'node:util';
import axios from 'axios';
import pRetry from 'p-retry';
import { describeError } from '../../server/errors.js';
import { CommandError } from '../CommandError.js';
import { createLayoutError, parseLookupPage } from './parseLookupPage.js';

/** A search for pesticide records with an empty search text, which lists all of them. */
const SEARCH_PARAMETERS = {
  TipoRegPlafest: '1',
  TxtBuscar: '',
  button: 'Buscar',
  MM_Buscar: 'FrmBuscar',
};

const MAX_PAGE_BYTES = 5_000_000;
const RETRY_COUNT = 5;
const RETRYABLE_CLIENT_STATUSES = [408, 429];

const isRetryable = ({ status }) =>
  !(status >= 400 && status < 500) || RETRYABLE_CLIENT_STATUSES.includes(status);

const describeFailure = (error) => (axios.isCancel(error) ? 'timeout' : describeError(error));

const requestPage = async (offset, { url, timeoutMs, retryDelayMs, log }) => {
  const sendRequest = () =>
    axios.get(url, {
      params: { ...SEARCH_PARAMETERS, offset },
      headers: { Accept: 'text/html', 'User-Agent': 'Fitoteca catalog refresh' },
      responseType: 'arraybuffer',
      maxContentLength: MAX_PAGE_BYTES,
      signal: AbortSignal.timeout(timeoutMs),
    });
  try {
    return await pRetry(sendRequest, {
      retries: RETRY_COUNT,
      minTimeout: retryDelayMs,
      shouldRetry: isRetryable,
      onFailedAttempt: (error) =>
        log(`Offset ${offset}, attempt ${error.attemptNumber}: ${describeFailure(error)}`),
    });
  } catch (error) {
    throw new CommandError(
      `The page at offset ${offset} could not be downloaded (${describeFailure(error)}). ` +
        'registry.csv is unchanged; run the command again to resume.',
    );
  }
};

/**
 * Downloads and parses the lookup page that starts at `offset`, with exponential backoff.
 * @param {number} offset
 * @param {{url: string, timeoutMs: number, retryDelayMs: number, log: Function}} options
 */
export const downloadLookupPage = async (offset, options) => {
  const { data, headers } = await requestPage(offset, options);
  const charset = new MIMEType(headers['content-type'] ?? 'text/html').params.get('charset');
  const page = parseLookupPage(data, charset);
  if (page.offset !== offset) {
    throw createLayoutError(`offset ${offset} was requested and offset ${page.offset} was sent`);
  }
  return page;
};
