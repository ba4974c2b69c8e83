import { createPhonePage, launchChromium } from './chromium.js';
import { startPreviewServer } from './previewServer.js';

export { getVisible, waitForText } from './locators.js';

let browser;
let cleanupTasks = [];
let violations = [];

beforeAll(async () => {
  browser = await launchChromium();
});

afterEach(async () => {
  const recordedViolations = [...violations];
  for (const cleanUp of cleanupTasks) await cleanUp();
  cleanupTasks = [];
  violations = [];
  expect(recordedViolations).toEqual([]);
});

afterAll(() => browser.close());

/**
 * Opens a fresh install of the app at `path`. The test fails on a console error, an uncaught
 * exception, or a request that leaves the preview's origin.
 * @param {string} [path] - A deep link path.
 * @param {object} [options] - Those of `createPhonePage`, `catalogApi` for `startPreviewServer`, and
 *   `expectedError`, a pattern for the console errors that the test provokes.
 */
export const openApp = async (path = '/', { catalogApi, expectedError, ...pageOptions } = {}) => {
  const server = await startPreviewServer({ catalogApi });
  const page = await createPhonePage(browser, pageOptions);
  cleanupTasks.push(() => page.context().close(), server.close);

  const recordError = (text) => {
    if (!expectedError?.test(text)) violations.push(text);
  };
  page.on('pageerror', (error) => recordError(error.stack));
  page.on('console', (message) => message.type() === 'error' && recordError(message.text()));
  page.on('request', (request) => {
    if (new URL(request.url()).origin !== server.url) {
      violations.push(`Request to another origin: ${request.url()}`);
    }
  });

  await page.goto(server.url + path);
  await page.getByTestId('HomeTab').waitFor({ state: 'attached' });
  return page;
};
