import { getVisible, openApp, waitForText } from '../support/browserApp.js';

const TRADE_NAME = 'Faena Fuerte con Transorb 360';

/** The stand-in is beside the phone frame, which only a wide window shows. */
const openWideApp = (path = '/') => openApp(path, { width: 1100, height: 900 });

const findSystemResult = async (page, tradeName) => {
  await page.getByTestId('SystemSearchInput').fill(tradeName);
  const result = page.getByTestId('SystemSearchResult').getByText(tradeName, { exact: true });
  await result.first().waitFor();
  return result;
};

const openSystemResult = async (page, tradeName) => {
  await (await findSystemResult(page, tradeName)).first().click();
  return waitForText(page.getByTestId('ProductName'), tradeName);
};

test('a system search result opens Product Detail', async () => {
  expect(await openSystemResult(await openWideApp('/logbook'), TRADE_NAME)).toBe(TRADE_NAME);
});

test('Back leads from a system search result to Home', async () => {
  const page = await openWideApp('/logbook');
  await openSystemResult(page, TRADE_NAME);
  await getVisible(page, 'BackButton').click();
  expect(await getVisible(page, 'RecentProducts').innerText()).toContain(TRADE_NAME);
});

test('a viewed product is offered as a launcher shortcut', async () => {
  const page = await openWideApp();
  await openSystemResult(page, TRADE_NAME);
  await page.getByTestId('ShortcutsToggle').click();
  expect(await page.getByTestId('LauncherShortcut').innerText()).toContain(TRADE_NAME);
});

test('an update removes a withdrawn product from the system search', async () => {
  const page = await openWideApp('/update');
  const result = await findSystemResult(page, TRADE_NAME);

  await page.getByLabel('Update source').selectOption('succeed');
  await page.getByLabel('Trade name to withdraw').fill(TRADE_NAME);
  await getVisible(page, 'CheckNowButton').click();
  await result.waitFor({ state: 'detached', timeout: 60_000 });

  // Lannate follows the withdrawn product in the indexing order.
  await findSystemResult(page, 'Lannate');
  await page.getByTestId('SystemSearchInput').fill(TRADE_NAME);
  await waitForText(page.getByTestId('SystemSearchStatus'), 'No results');
  expect(await result.count()).toBe(0);
});
