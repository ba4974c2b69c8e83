import { program } from 'commander';
import { buildCatalog } from '../dev/buildCatalog.js';
import { createPhonePage, launchChromium } from '../test/support/chromium.js';
import { buildPreview, startPreviewServer } from '../test/support/previewServer.js';
import { runTour, TOUR_NAMES } from '../test/support/screenTour.js';

const README_SCREENS = ['home', 'search-use', 'product-dose', 'calculator-result', 'logbook'];
const ANIMATION_DURATION_MS = 500;

const { all, ...pageOptions } = program
  .description("Writes the README's screenshots to docs/screenshots.")
  .option('--all', 'write every screen to build/screenshots instead')
  .option('--width <points>', 'screen width', Number, 390)
  .option('--locale <tag>', 'device locale', 'es-MX')
  .option('--text-scale <factor>', 'system text size', Number, 1)
  .option('--color-scheme <scheme>', 'light or dark', 'light')
  .parse()
  .opts();

const outputDirectory = all ? 'build/screenshots' : 'docs/screenshots';

buildCatalog();
buildPreview('production');
const server = await startPreviewServer({ mode: 'production' });
const browser = await launchChromium();

try {
  for (const tourName of TOUR_NAMES) {
    const page = await createPhonePage(browser, {
      height: 800,
      deviceScaleFactor: all ? 1 : 2,
      ...pageOptions,
    });
    await page.goto(server.url);
    await runTour(tourName, page, async (screenName) => {
      if (!all && !README_SCREENS.includes(screenName)) return;
      if (!all) await page.getByTestId('Toast').waitFor({ state: 'hidden' });
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: `${outputDirectory}/${screenName}.png` });
    });
    await page.context().close();
  }
} finally {
  await browser.close();
  await server.close();
}
