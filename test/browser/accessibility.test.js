import { openApp } from '../support/browserApp.js';
import { SANDBOX_ERROR } from '../support/exportActions.js';
import { auditScreen } from '../support/screenAudit.js';
import { RENDERING_ERROR } from '../support/screenFaults.js';
import { runTour, TOUR_NAMES } from '../support/screenTour.js';

const EXPECTED_ERROR = new RegExp(`${SANDBOX_ERROR.source}|${RENDERING_ERROR.source}`);

describe.each([
  ['in Spanish, 320 wide, with text at 150%', { width: 320, textScale: 1.5 }],
  ['in English, 768 wide, in the dark theme', { width: 768, locale: 'en-US', colorScheme: 'dark' }],
])('%s', (_description, pageOptions) => {
  test.each(TOUR_NAMES)('the %s screens have no accessibility violation', async (tourName) => {
    const page = await openApp('/', { ...pageOptions, expectedError: EXPECTED_ERROR });
    const violations = [];
    await runTour(tourName, page, async (screenName) => {
      const screenViolations = await auditScreen(page);
      violations.push(...screenViolations.map((violation) => `${screenName}: ${violation}`));
    });
    expect(violations).toEqual([]);
  });
});
