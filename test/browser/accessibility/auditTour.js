import { openApp } from '../../support/browserApp.js';
import { SANDBOX_ERROR } from '../../support/exportActions.js';
import { auditScreen } from '../../support/screenAudit.js';
import { RENDERING_ERROR } from '../../support/screenFaults.js';
import { runTour } from '../../support/screenTour.js';

const EXPECTED_ERROR = new RegExp(`${SANDBOX_ERROR.source}|${RENDERING_ERROR.source}`);

/** Runs a tour on a fresh install, and returns the violations of all its screens. */
export const auditTour = async (tourName, pageOptions) => {
  const page = await openApp('/', { ...pageOptions, expectedError: EXPECTED_ERROR });
  const violations = [];
  await runTour(tourName, page, async (screenName) => {
    const screenViolations = await auditScreen(page);
    violations.push(...screenViolations.map((violation) => `${screenName}: ${violation}`));
  });
  return violations;
};
