import fs from 'node:fs';
import Database from 'better-sqlite3';
import { getVisible, openApp } from '../../support/browserApp.js';
import { REAL_CATALOG_PATH } from '../../support/paths.js';
import { findProductId } from '../../support/realProducts.js';

/** Opens the app in English at `path`. */
export const openInEnglish = (path, options) => openApp(path, { locale: 'en-US', ...options });

/** Opens the app in English on the real product named `tradeName`. */
export const openProduct = (tradeName) => openInEnglish(`/product/${findProductId(tradeName)}`);

/** Relaunches the app at `path`, keeping its user data. */
export const relaunchAt = (page, path) => page.goto(new URL(path, page.url()).href);

/** Relaunches the app with a bundled catalog that the SQL `statements` have modified. */
export const relaunchWithEditedCatalog = async (page, statements) => {
  const database = new Database(fs.readFileSync(REAL_CATALOG_PATH));
  const body = database.exec(statements).serialize();
  database.close();
  await page.route('**/catalog.db', (route) => route.fulfill({ body }));
  await page.reload();
};

/** Locates the first visible element with `testID` that contains `text`. */
export const getWithText = (page, testID, text) =>
  getVisible(page, testID).filter({ hasText: text }).first();

/** Types `query` in the open sheet and presses its `testID` row that contains `text`. */
export const pickFromSheet = async (page, { query, testID, text = query }) => {
  await getVisible(page, 'SheetSearchInput').fill(query);
  await getWithText(page.getByRole('dialog'), testID, text).click();
};

/** Waits for a comparison and returns the trade names of its two columns. */
export const readComparedNames = async (page) => {
  await getVisible(page, 'ComparisonRow').first().waitFor();
  const slotTexts = await getVisible(page, 'ProductSlot').allInnerTexts();
  return slotTexts.map((text) => text.split('\n')[0]);
};
