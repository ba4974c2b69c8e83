import noop from 'lodash-es/noop.js';
import { UpdateError } from '../domain/catalog/UpdateError.js';

/** A request fails when no data arrives for this long. */
const IDLE_TIMEOUT_MS = 15_000;

const classifyAxiosError = (error) => {
  if (error.message.includes('maxContentLength')) return 'tooLarge';
  return error.response?.status >= 300 ? 'server' : 'network';
};

/**
 * Sends a GET and resolves to the response text, or rejects with an `UpdateError`. Both timeouts
 * use an AbortController, because axios's `timeout` means idle time on iOS and total time on Android.
 * @param {object} client - An axios instance with `responseType: 'text'` and `maxContentLength`.
 * @param {string} url - The path and query.
 * @param {{timeoutMs: number, onText?: Function}} options - The limit for the whole request, and a
 *   listener for the text received so far.
 */
export const requestText = async (client, url, { timeoutMs, onText = noop }) => {
  const { maxContentLength } = client.defaults;
  const controller = new AbortController();
  let abortReason = null;
  let isSettled = false;

  const abortRequest = (code, description) => {
    abortReason ??= new UpdateError(code, `GET ${url} ${description}`);
    controller.abort();
  };
  const startTimer = (delayMs) =>
    setTimeout(() => abortRequest('timeout', `timed out after ${delayMs} ms`), delayMs);

  const totalTimer = startTimer(timeoutMs);
  let idleTimer = startTimer(IDLE_TIMEOUT_MS);

  // Android reports `loaded` and `total` as -1 for a gzip response, so the size is taken from the
  // XMLHttpRequest's text. axios's XMLHttpRequest adapter also ignores `maxContentLength`.
  const handleProgress = ({ event }) => {
    if (isSettled) return;
    clearTimeout(idleTimer);
    idleTimer = startTimer(IDLE_TIMEOUT_MS);
    const receivedText = event.target?.responseText ?? '';
    onText(receivedText);
    if (receivedText.length > maxContentLength) {
      abortRequest('tooLarge', `exceeded ${maxContentLength} bytes`);
    }
  };

  try {
    const { signal } = controller;
    return (await client.get(url, { signal, onDownloadProgress: handleProgress })).data;
  } catch (error) {
    throw abortReason ?? new UpdateError(classifyAxiosError(error), `GET ${url}: ${error.message}`);
  } finally {
    isSettled = true;
    clearTimeout(totalTimer);
    clearTimeout(idleTimer);
  }
};
