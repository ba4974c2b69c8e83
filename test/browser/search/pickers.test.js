import { searchProducts } from '../../../src/services/search/searchProducts.js';
import { getVisible, openApp, waitForText } from '../../support/browserApp.js';
import { scrollUntilVisible } from '../../support/locators.js';
import { addClient } from '../../support/logbookActions.js';
import { pauseSecondPass } from '../../support/pauseSecondPass.js';
import { failSqlStatements, SQL_FRAGMENTS } from '../../support/screenFaults.js';
import { createTestContext } from '../../support/testContext.js';

const RESIZED_VIEWPORT = { width: 360, height: 640 };
const TABLET_VIEWPORT = { width: 800, height: 1366 };
/** Beyond the first page of matches, on a phone and on a tablet. */
const SECOND_PAGE_OFFSET = 45;

const findMatch = async (text, offset) => {
  const { catalog } = await createTestContext();
  const [product] = await searchProducts(catalog, text, { limit: 1, offset });
  return product;
};

const openProductPicker = async (options) => {
  const page = await openApp('/calculator', options);
  await getVisible(page, 'CalculatorProductField').click();
  return page;
};

/** Scrolls to a row of the second page of the matches of `text`, and returns its text. */
const scrollToSecondPage = async (page, text) => {
  const { registrationNo } = await findMatch(text, SECOND_PAGE_OFFSET);
  const row = getVisible(page, 'ProductRow').filter({ hasText: registrationNo }).first();
  await scrollUntilVisible(getVisible(page, 'ProductPickerSheet'), row);
  return row.innerText();
};

test('the rows below the first ones follow the query too', async () => {
  const { registrationNo } = await findMatch('mancozeb', 5);
  const page = await openProductPicker();
  await getVisible(page, 'SheetSearchInput').fill('glifosato');
  await waitForText(getVisible(page, 'ProductRow'), 'Glifosato');
  await getVisible(page, 'SheetSearchInput').fill('mancozeb');
  await waitForText(getVisible(page, 'ProductRow'), registrationNo);
  expect(await getVisible(page, 'ProductPickerSheet').innerText()).not.toContain('Glifosato');
});

test('a resize and a keystroke during the second pass cause no rendering error', async () => {
  const { registrationNo } = await findMatch('mancozeb', 4);
  const page = await openProductPicker();
  const input = getVisible(page, 'SheetSearchInput').and(page.locator(':focus'));
  await input.waitFor();
  const resumeRendering = await pauseSecondPass(page, 'ProductRow', () => input.fill('glifosato'));
  await page.setViewportSize(RESIZED_VIEWPORT);
  await input.fill('mancozeb');
  await resumeRendering();
  expect(await waitForText(getVisible(page, 'ProductRow'), registrationNo)).toMatch(/mancozeb/i);
});

test('scrolling the product picker loads its next page', async () => {
  const page = await openProductPicker();
  await getVisible(page, 'SheetSearchInput').fill('mancozeb');
  expect(await scrollToSecondPage(page, 'mancozeb')).toMatch(/mancozeb/i);
});

test('a tablet loads the next page after keystrokes that return the same rows', async () => {
  const page = await openProductPicker(TABLET_VIEWPORT);
  await getVisible(page, 'SheetSearchInput').pressSequentially('mancozeb ');
  expect(await scrollToSecondPage(page, 'mancozeb')).toMatch(/mancozeb/i);
});

test('a retry loads the page that failed', async () => {
  const page = await openProductPicker();
  await getVisible(page, 'SheetSearchInput').fill('mancozeb');
  await getVisible(page, 'ProductRow').first().waitFor();
  const removeFault = await failSqlStatements(page, SQL_FRAGMENTS.productMatches);
  const retryButton = getVisible(page, 'RetryQueryButton');
  await scrollUntilVisible(getVisible(page, 'ProductPickerSheet'), retryButton);
  await retryButton.hover();
  await removeFault();
  await retryButton.click();
  expect(await scrollToSecondPage(page, 'mancozeb')).toMatch(/mancozeb/i);
});

test.each([
  ['chile', 0],
  ['chil', 1],
])('the crop picker offers %s as typed text %i times', async (text, expectedCount) => {
  const page = await openApp('/logbook');
  await addClient(page, 'Rancho Norte');
  await getVisible(page, 'AddEntryButton').click();
  await getVisible(page, 'CropField').click();
  await getVisible(page, 'SheetSearchInput').fill(text);
  await waitForText(getVisible(page, 'CropRow'), 'Chile');
  expect(await getVisible(page, 'UseTypedTextButton').count()).toBe(expectedCount);
});
