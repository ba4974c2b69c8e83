import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { AppRegistry, Linking, NativeModules } from 'react-native';
import '@shopify/flash-list/jestSetup.js';
import { timeoutManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import Papa from 'papaparse';
import { toLocalDate } from '../../src/domain/dates.js';
import { sqlite } from '../../src/platform/sqlite.js';
import { openUserDatabase } from '../../src/services/database/openUserDatabase.js';
import { createDatabase } from '../../src/services/database/createDatabase.js';
import { buildClient, buildEntry, insertLogbook } from '../support/logbookFactory.js';

const { RNShare, SystemSearch } = NativeModules;
const TRADE_NAME = 'Faena Fuerte con Transorb 360';
const WAIT_OPTIONS = { timeout: 90_000 };

// React Query's garbage collection timers would keep the process alive for minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index.js');
const [appKey, getRootComponent] = registerComponent.mock.lastCall;
const Root = getRootComponent();

const findElement = async (testID) => (await screen.findAllByTestId(testID, {}, WAIT_OPTIONS))[0];

const pressElement = async (testID) => fireEvent.press(await findElement(testID));

const waitForCall = async (nativeMethod) => {
  await waitFor(() => expect(nativeMethod).toHaveBeenCalled(), WAIT_OPTIONS);
  return nativeMethod.mock.calls[0];
};

const readProductUrl = async () => {
  const catalog = createDatabase(await sqlite.openBundledCatalog('lookup.db'));
  const { id } = await catalog.queryOne('SELECT id FROM products WHERE tradeName = ?', [
    TRADE_NAME,
  ]);
  return `fitoteca://product/${id}`;
};

// The app runs on real timers and database calls, so its updates cannot be wrapped in act().
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

test('registers the component that both native projects start', () => {
  expect(appKey).toBe('Fitoteca');
});

test('a fresh install searches the bundled catalog', async () => {
  render(<Root />);
  fireEvent.changeText(await findElement('SearchInput'), TRADE_NAME.toLowerCase());
  expect(await findElement('ProductRow')).toHaveTextContent(TRADE_NAME, { exact: false });
});

test('a CSV export reaches the share sheet', async () => {
  const client = buildClient({ name: 'Rancho Peña' });
  const entry = buildEntry({ clientId: client.id, date: toLocalDate(new Date()) });
  await insertLogbook(await openUserDatabase(sqlite), { clients: [client], entries: [entry] });

  render(<Root />);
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
  Linking.getInitialURL.mockResolvedValueOnce(await readProductUrl());
  render(<Root />);
  expect(await findElement('ProductName')).toHaveTextContent(TRADE_NAME);
  await pressElement('BackButton');
  expect(await findElement('HomeScreen')).toBeOnTheScreen();
});

test('an indexed URL opens its product in the running app', async () => {
  render(<Root />);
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
  const url = await readProductUrl();
  Linking.getInitialURL.mockResolvedValueOnce(url);
  render(<Root />);
  const expectedItems = [expect.objectContaining({ url, title: TRADE_NAME })];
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
  render(<Root />);
  expect(await findElement(testID)).toBeOnTheScreen();
});
