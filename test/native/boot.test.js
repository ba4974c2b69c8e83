import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { Linking, NativeModules } from 'react-native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Papa from 'papaparse';
import { toLocalDate } from '../../src/domain/dates.js';
import { sqlite } from '../../src/platform/sqlite.js';
import { openUserDatabase } from '../../src/services/database/openUserDatabase.js';
import { buildClient, buildEntry, insertLogbook } from '../support/logbookFactory.js';
import { findProductId } from '../support/realProducts.js';
import {
  findElement,
  pressElement,
  REGISTERED_APP_KEY,
  renderApp,
  WAIT_OPTIONS,
} from './appDriver.js';

const { RNShare, SystemSearch } = NativeModules;
const TRADE_NAME = 'Faena Fuerte con Transorb 360';
const PRODUCT_URL = `fitoteca://product/${findProductId(TRADE_NAME)}`;

const waitForCall = async (nativeMethod) => {
  await waitFor(() => expect(nativeMethod).toHaveBeenCalled(), WAIT_OPTIONS);
  return nativeMethod.mock.calls[0];
};

test('registers the component that both native projects start', () => {
  expect(REGISTERED_APP_KEY).toBe('Fitoteca');
});

test('a fresh install searches the bundled catalog', async () => {
  renderApp();
  fireEvent.changeText(await findElement('SearchInput'), TRADE_NAME.toLowerCase());
  expect(await findElement('ProductRow')).toHaveTextContent(TRADE_NAME, { exact: false });
});

test('a CSV export reaches the share sheet', async () => {
  const client = buildClient({ name: 'Rancho Peña' });
  const entry = buildEntry({ clientId: client.id, date: toLocalDate(new Date()) });
  await insertLogbook(await openUserDatabase(sqlite), { clients: [client], entries: [entry] });

  renderApp();
  await pressElement('LogbookTab');
  await pressElement('ExportButton');
  fireEvent.press(await screen.findByRole('radio', { name: /CSV/ }, WAIT_OPTIONS));
  await pressElement('CreateExportButton');

  const [{ url, urls = [url] }] = await waitForCall(RNShare.open);
  const csvText = fs.readFileSync(fileURLToPath(urls[0]), 'utf8');
  const [, ...dataRows] = Papa.parse(csvText, { skipEmptyLines: true }).data;
  expect(dataRows).toEqual([expect.arrayContaining(['Rancho Peña', entry.tradeName])]);
});

test('a link at cold start opens the product above Home', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(PRODUCT_URL);
  renderApp();
  expect(await findElement('ProductName')).toHaveTextContent(TRADE_NAME);
  await pressElement('BackButton');
  expect(await findElement('HomeScreen')).toBeOnTheScreen();
});

test('an indexed URL opens its product in the running app', async () => {
  renderApp();
  const [items] = await waitForCall(SystemSearch.indexItems);
  for (const { url, title } of [items[0], items.at(-1)]) {
    const [, sendUrlEvent] = Linking.addEventListener.mock.lastCall;
    act(() => sendUrlEvent({ url }));
    await waitFor(
      () => expect(screen.getByTestId('ProductName')).toHaveTextContent(title),
      WAIT_OPTIONS,
    );
  }
});

test('a viewed product becomes a launcher shortcut', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(PRODUCT_URL);
  renderApp();
  const expectedItems = [expect.objectContaining({ url: PRODUCT_URL, title: TRADE_NAME })];
  await waitFor(
    () => expect(SystemSearch.setShortcuts).toHaveBeenLastCalledWith(expectedItems),
    WAIT_OPTIONS,
  );
});

test.each([
  ['browse', 'BrowseScreen'],
  ['filter', 'FilterScreen'],
  ['favourites', 'Favourites'],
  ['calculator', 'DoseInput'],
  ['contact', 'Contact'],
  ['product/unknown-id', 'ProductNotFound'],
])('fitoteca://%s shows %s', async (path, testID) => {
  Linking.getInitialURL.mockResolvedValueOnce(`fitoteca://${path}`);
  renderApp();
  expect(await findElement(testID)).toBeOnTheScreen();
});
