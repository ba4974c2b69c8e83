import { searchEntities } from '../../../src/services/search/searchEntities.js';
import { getVisible, openApp, waitForText } from '../../support/browserApp.js';
import { scrollUntilVisible } from '../../support/locators.js';
import { createTestContext } from '../../support/testContext.js';

/** More than 400 rows of at most 120 pixels. */
const LONG_SCROLL_OFFSET = 50_000;

const getEntryRows = (page) => getVisible(page, 'EntityRow');

test('a crop opens its products, and a product opens on that crop', async () => {
  const page = await openApp('/browse');
  await getEntryRows(page).filter({ hasText: 'Aguacate' }).click();
  await getVisible(page, 'ProductRow').first().click();
  expect(await getVisible(page, 'CropField').innerText()).toContain('Aguacate');
});

test('the end of the index rail jumps to the last letter', async () => {
  const page = await openApp('/browse');
  const rail = getVisible(page, 'IndexRail');
  await getEntryRows(page).first().waitFor();
  const { height } = await rail.boundingBox();
  await rail.click({ position: { x: 20, y: height - 4 } });
  expect(await waitForText(getEntryRows(page), /^Zan/)).toContain('Zanahoria');
});

test('the current letter stays at the top of a scrolled list', async () => {
  const page = await openApp('/browse');
  await getEntryRows(page).first().hover();
  await page.mouse.wheel(0, 600);
  await waitForText(getEntryRows(page), 'Apio');
  const listBox = await getVisible(page, 'EntryList').boundingBox();
  const headingOffsets = await getVisible(page, 'LetterHeading').evaluateAll((headings) =>
    headings.map((heading) => heading.getBoundingClientRect().y),
  );
  expect(headingOffsets).toContain(listBox.y);
});

test('the search box narrows the selected segment', async () => {
  const page = await openApp('/browse');
  await page.getByRole('tab', { name: 'Plaga' }).click();
  await page.getByTestId('BrowseSearchInput').fill('frugiperda');
  expect(await waitForText(getEntryRows(page), 'frugiperda')).toContain('Gusano cogollero');
});

test('scrolling the matches of a search loads their next page', async () => {
  const { catalog } = await createTestContext();
  const matches = await searchEntities(catalog, { kind: 'crop', text: 'a' });
  const page = await openApp('/browse');
  await page.getByTestId('BrowseSearchInput').fill('a');
  await getVisible(page, 'IndexRail').waitFor({ state: 'hidden' });
  const row = getEntryRows(page).getByText(matches[60].name, { exact: true });
  await scrollUntilVisible(getVisible(page, 'EntryList'), row);
  expect(await row.count()).toBe(1);
});

test('another segment starts at the top of a scrolled list', async () => {
  const page = await openApp('/browse');
  await getEntryRows(page).first().hover();
  await page.mouse.wheel(0, 600);
  await waitForText(getEntryRows(page), 'Apio');
  await page.getByRole('tab', { name: 'Ingrediente' }).click();
  const firstRow = getEntryRows(page).filter({ hasText: '1,3-' }).first();
  const listBox = await getVisible(page, 'EntryList').boundingBox();
  await page.waitForFunction(
    (list) => list.scrollTop === 0,
    await getVisible(page, 'EntryList').elementHandle(),
  );
  expect((await firstRow.boundingBox()).y).toBeGreaterThan(listBox.y);
});

test('an open product list is titled in the newly selected language', async () => {
  const page = await openApp('/browse');
  await getEntryRows(page).filter({ hasText: 'Aguacate' }).click();
  for (const testID of ['HomeTab', 'MenuButton', 'MenuLanguage']) {
    await getVisible(page, testID).click();
  }
  await page.getByText('English').click();
  await getVisible(page, 'BrowseTab').click();
  const heading = getVisible(page, 'ProductListScreen').getByRole('heading').first();
  expect(await heading.innerText()).toBe('Avocado');
});

test('the insecticide list keeps under 250 rows mounted after a long scroll', async () => {
  const page = await openApp();
  await page.getByRole('button', { name: 'Insecticida' }).click();
  const list = await page.getByTestId('ProductList').elementHandle();
  await page.waitForFunction(
    ([scrollView, offset]) => {
      scrollView.scrollTop = offset;
      return scrollView.scrollTop >= offset;
    },
    [list, LONG_SCROLL_OFFSET],
    { timeout: 90_000 },
  );
  const mountedRowCount = await page.getByTestId('ProductRow').count();
  expect(mountedRowCount).toBeGreaterThan(0);
  expect(mountedRowCount).toBeLessThan(250);
});
