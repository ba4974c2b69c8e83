import { getVisible, openApp, waitForText } from '../../support/browserApp.js';

const searchFor = async (page, text) => {
  await page.getByTestId('SearchInput').fill(text);
  const results = page.getByRole('region', { name: text });
  await results.waitFor();
  return results;
};

const getProductRow = (parent, tradeName) =>
  parent.getByTestId('ProductRow').filter({ hasText: tradeName, visible: true }).first();

test('acceptance check 1: a fresh install finds glifosato offline', async () => {
  // Going offline can interrupt the update check that starts at launch.
  const page = await openApp('/', { expectedError: /ERR_INTERNET_DISCONNECTED/ });
  await page.context().setOffline(true);
  const results = await searchFor(page, 'glifosato');
  expect(await waitForText(results, 'Ingredientes activos')).toContain('Glifosato');
  expect(await getProductRow(results, 'Glifosato').innerText()).toContain('RSCO-HEDE-0230');
});

test('the list of an ingredient opens on its products with a use table', async () => {
  const page = await openApp();
  const results = await searchFor(page, 'glifosato');
  await results.getByTestId('EntityRow').first().click();
  const row = getProductRow(page.getByTestId('ProductList'), 'Faena Fuerte con Transorb 360');
  expect(await row.innerText()).toContain('Con tabla de dosis');
  expect((await row.boundingBox()).y).toBeLessThan(page.viewportSize().height / 2);
});

test('an ingredient leads to the band, composition and dose of one of its products', async () => {
  const page = await openApp();
  const results = await searchFor(page, 'glifosato');
  await results.getByTestId('EntityRow').first().click();
  await getProductRow(page.getByTestId('ProductList'), 'Faena Fuerte con Transorb 360').click();
  expect(await getVisible(page, 'ToxicBand').innerText()).toContain('Precaución');
  expect(await getVisible(page, 'CompositionSection').innerText()).toContain('HRAC 9');
  expect(await getVisible(page, 'DoseText').first().innerText()).toContain('L/ha');
});

test('a dose is one query and one tap from launch', async () => {
  const page = await openApp();
  const results = await searchFor(page, 'gusano cogollero en maíz');
  await getProductRow(results, 'Decis Forte').click();
  expect(await getVisible(page, 'CropField').innerText()).toContain('Maíz');
  expect(await getVisible(page, 'DoseCard').first().innerText()).toMatch(/cogollero/i);
});

test('new results start at the top of a scrolled list', async () => {
  const page = await openApp();
  const results = await searchFor(page, 'cogollero maiz');
  await getProductRow(results, 'Decis Forte').evaluate((row) => row.scrollIntoView());
  await searchFor(page, 'glifosato');
  const heading = await page.getByRole('heading', { name: 'Ingredientes activos' }).boundingBox();
  expect(heading.y).toBeGreaterThan((await page.getByTestId('SearchInput').boundingBox()).y);
});

test('one character does not start a search', async () => {
  const page = await openApp();
  await searchFor(page, 'gl');
  await page.keyboard.press('Backspace');
  await page.getByTestId('CatalogVersion').waitFor();
  expect(await page.getByTestId('SearchResults').count()).toBe(0);
});

test('a misspelled query offers a spelling that finds the ingredient', async () => {
  const page = await openApp();
  await searchFor(page, 'glifozato');
  await page.getByRole('button', { name: '¿Quisiste decir «glifosato»?' }).click();
  expect(await getVisible(page, 'EntityRow').first().innerText()).toContain('Glifosato');
});

test('"No matches" links to the advanced filter', async () => {
  const page = await openApp('/', { locale: 'en-US' });
  const results = await searchFor(page, 'glifozato');
  expect(await results.innerText()).toContain('No matches');
  await results.getByRole('button', { name: 'Advanced filter' }).click();
  expect(await getVisible(page, 'ApplyFilterButton').innerText()).toBe('Apply');
});

test('a pest that the catalog lacks is not blamed on spelling', async () => {
  const page = await openApp();
  await getVisible(page, 'SearchInput').fill('garrapata');
  expect(await getVisible(page, 'NoMatches').innerText()).toContain('No tenemos todas las plagas');
});

test('a prohibited ingredient is answered with its date', async () => {
  const page = await openApp();
  await searchFor(page, 'carbofuran');
  expect(await getVisible(page, 'ProhibitionNotice').innerText()).toMatch(/prohibido.*5 sep 2025/);
});

test('"see all" lists matches beyond those of the group', async () => {
  const page = await openApp();
  await searchFor(page, 'gusano');
  await page.getByRole('button', { name: 'Ver todas las plagas' }).click();
  const fifthRow = page.getByTestId('SearchMatchesScreen').getByTestId('EntityRow').nth(4);
  expect(await fifthRow.innerText()).toMatch(/gusano/i);
});

test('a viewed product is on Home after a restart', async () => {
  const page = await openApp();
  await getProductRow(await searchFor(page, 'lannate'), 'Lannate').click();
  await page.getByTestId('ToxicBand').waitFor();
  await getVisible(page, 'BackButton').click();
  await page.getByRole('button', { name: 'Borrar búsqueda' }).click();
  await page.getByTestId('RecentProducts').waitFor();
  await page.reload();
  expect(await page.getByTestId('RecentProducts').innerText()).toContain('Lannate');
});

test('the favourites shortcut opens the Favourites tab', async () => {
  const page = await openApp();
  await page.getByTestId('FavouritesShortcut').click();
  await page.waitForURL('**/favourites');
  expect(await page.getByTestId('FavouritesTab').getAttribute('aria-selected')).toBe('true');
});
