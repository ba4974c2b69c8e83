import { getVisible } from './locators.js';
import { fillInputs } from './logbookActions.js';
import { findProductId } from './realProducts.js';
import catalogTours from './screenTours/catalog.js';
import failureTours from './screenTours/failures.js';
import logbookTours from './screenTours/logbook.js';
import menuTours from './screenTours/menu.js';
import updateTours from './screenTours/update.js';

/** Flows that pass through every screen and state, in either language. */
const TOURS = { ...catalogTours, ...logbookTours, ...menuTours, ...updateTours, ...failureTours };

export const TOUR_NAMES = Object.keys(TOURS);

const createActions = (page, onScreen) => {
  const locate = (testID, hasText) => getVisible(page, testID).filter({ hasText }).first();
  const openPath = (path) => page.goto(new URL(path, page.url()).href);
  return {
    page,
    openPath,
    openProduct: (tradeName) => openPath(`/product/${findProductId(tradeName)}`),
    press: (testID, hasText) => locate(testID, hasText).click(),
    fill: (textsByTestID) => fillInputs(page, textsByTestID),
    closePanel: () => page.getByRole('dialog').press('Escape'),
    visit: async (name, testID, hasText) => {
      if (testID) await locate(testID, hasText).scrollIntoViewIfNeeded();
      await onScreen(name);
    },
  };
};

/** Runs one tour on `page`, a fresh install at Home, and awaits `onScreen(name)` at each stop. */
export const runTour = async (tourName, page, onScreen) => {
  await getVisible(page, 'HomeScreen').waitFor();
  await TOURS[tourName](createActions(page, onScreen));
};
