import remove from 'lodash-es/remove.js';
import { getVisible, waitForText } from '../support/browserApp.js';
import {
  buildPayload,
  createCatalogApi,
  getBundledRelease,
  getNextVersion,
  sendGzip,
  sendRelease,
  startGzipResponse,
} from '../support/catalogApi.js';
import { installLogbook } from '../support/logbookActions.js';
import { buildClient, buildEntry } from '../support/logbookFactory.js';
import { openInEnglish, relaunchAt } from './product/actions.js';

/** A real product whose label gives 1.25 to 2 L/ha. */
const PRODUCT = { productId: 'nimbuz-17e01298', tradeName: 'Nimbuz' };
const PRODUCT_PATH = `/product/${PRODUCT.productId}`;
const FAILURE_TEXT = 'Update failed, catalog unchanged.';

const withdrawProduct = ({ products }) => remove(products, { id: PRODUCT.productId });

const editProductUses =
  (columns) =>
  ({ products, uses }) => {
    const { recordId } = products.find((product) => product.id === PRODUCT.productId);
    uses.filter((use) => use.recordId === recordId).forEach((use) => Object.assign(use, columns));
  };

const lowerMaximumDose = editProductUses({ doseText: '1.25 - 1.5 L/ha', doseMax: '1.5' });

/** Opens the app with its launch update waiting for the payload. `response` is the server's. */
const openDuringDownload = async (path) => {
  let catalogApi;
  const pendingResponse = new Promise((resolve) => {
    catalogApi = createCatalogApi(resolve);
  });
  const page = await openInEnglish(path, { catalogApi });
  return { page, response: await pendingResponse };
};

const checkNow = async (page, expectedResult) => {
  await getVisible(page, 'CheckNowButton').click();
  return waitForText(getVisible(page, 'UpdateResult'), expectedResult);
};

const expectInstalledVersion = async (page, version) =>
  expect(await waitForText(getVisible(page, 'InstalledVersion'), `${version}`)).toBe(
    `Version\n${version}`,
  );

test('acceptance check 10: a corrupt payload fails the update and keeps the old catalog', async () => {
  const corruptPayload = buildPayload(withdrawProduct).replace('"1.5"', '"3.5"');
  const page = await openInEnglish('/update', {
    catalogApi: createCatalogApi((response) => sendGzip(response, corruptPayload)),
  });

  await waitForText(getVisible(page, 'UpdateResult'), FAILURE_TEXT);
  await expectInstalledVersion(page, getBundledRelease().version);

  await getVisible(page, 'BackButton').click();
  await getVisible(page, 'SearchInput').fill('nimbuz');
  expect(await getVisible(page, 'ProductRow').first().innerText()).toContain(PRODUCT.tradeName);
});

test('acceptance check 11: an entry keeps the name of a product that an update withdraws', async () => {
  let { version } = getBundledRelease();
  const page = await openInEnglish('/', {
    catalogApi: createCatalogApi(
      (response) => sendGzip(response, buildPayload(withdrawProduct)),
      (response) => sendRelease(response, { version }),
    ),
  });
  await installLogbook(page, { clients: [buildClient()], entries: [buildEntry(PRODUCT)] });
  await getVisible(page, 'ClientRow').click();
  expect(await getVisible(page, 'EntryRow').innerText()).not.toContain('Withdrawn');

  version = getNextVersion();
  for (const testID of ['HomeTab', 'MenuButton', 'MenuCatalogUpdate']) {
    await getVisible(page, testID).click();
  }
  await checkNow(page, 'Catalog updated');
  await getVisible(page, 'LogbookTab').click();

  expect(await waitForText(getVisible(page, 'EntryRow'), 'Withdrawn from catalog')).toContain(
    PRODUCT.tradeName,
  );
});

test('1.8 L/ha warns without a restart when an update lowers the maximum from 2 to 1.5', async () => {
  const { page, response } = await openDuringDownload(PRODUCT_PATH);
  await getVisible(page, 'CalculateDoseButton').first().click();
  await getVisible(page, 'DoseInput').fill('1.8');
  await getVisible(page, 'AreaInput').fill('1');
  expect(await getVisible(page, 'DoseRangeNotice').count()).toBe(0);

  sendGzip(response, buildPayload(lowerMaximumDose));

  expect(await getVisible(page, 'DoseRangeNotice').first().innerText()).toContain('1.5 L/ha');
  expect(await getVisible(page, 'DoseInput').inputValue()).toBe('1.8');
});

test('the banner shows the progress of a download and disappears after the update', async () => {
  const { page, response } = await openDuringDownload('/');
  const gzipBytes = startGzipResponse(response, buildPayload());
  const banner = getVisible(page, 'UpdateBanner');

  response.write(gzipBytes.subarray(0, gzipBytes.length / 2));
  const progressBar = banner.locator('[role=progressbar]:not([aria-valuenow="0"])');
  expect(Number(await progressBar.getAttribute('aria-valuenow'))).toBeLessThan(100);
  expect(await banner.innerText()).toContain('Update available');

  response.end(gzipBytes.subarray(gzipBytes.length / 2));
  await banner.waitFor({ state: 'detached' });
});

test('a retry from the banner installs the update, which survives a relaunch', async () => {
  const bodies = ['<html>Wi-Fi login</html>', buildPayload()];
  const page = await openInEnglish('/', {
    catalogApi: createCatalogApi((response) => sendGzip(response, bodies.shift())),
  });
  await waitForText(getVisible(page, 'UpdateBanner'), FAILURE_TEXT);

  await getVisible(page, 'UpdateRetryButton').click();
  await getVisible(page, 'UpdateBanner').waitFor({ state: 'detached' });

  await relaunchAt(page, '/update');
  await expectInstalledVersion(page, getNextVersion());
});

test('a retry does not reuse a damaged payload from the HTTP cache', async () => {
  const bodies = ['{"damaged":true}', buildPayload()];
  const sendCacheableBody = (response) =>
    sendGzip(response.set('Cache-Control', 'public, max-age=31536000, immutable'), bodies.shift());
  const page = await openInEnglish('/update', { catalogApi: createCatalogApi(sendCacheableBody) });
  await waitForText(getVisible(page, 'UpdateResult'), FAILURE_TEXT);

  await checkNow(page, 'Catalog updated');

  await expectInstalledVersion(page, getNextVersion());
});

test('the banner offers no retry for a catalog that needs a newer app', async () => {
  const page = await openInEnglish('/', {
    catalogApi: (_request, response) => sendRelease(response, { schemaVersion: 99 }),
  });

  await waitForText(getVisible(page, 'UpdateBanner'), FAILURE_TEXT);

  expect(await getVisible(page, 'UpdateRetryButton').count()).toBe(0);
});

test('a changed favourite is reported, across a relaunch, until it is dismissed', async () => {
  const { page, response } = await openDuringDownload(PRODUCT_PATH);
  await getVisible(page, 'FavouriteButton').click();
  await getVisible(page, 'BackButton').click();
  sendGzip(response, buildPayload(lowerMaximumDose));
  await waitForText(getVisible(page, 'UpdateBanner'), '1 of your favourites changed');

  await page.reload();
  await getVisible(page, 'ViewChangesButton').click();
  expect(await getVisible(page, 'FavouriteChangeRow').innerText()).toBe(
    'Nimbuz\nDoses, uses or intervals changed',
  );

  await getVisible(page, 'DismissChangesButton').click();
  await page.getByTestId('UpdateBanner').waitFor({ state: 'detached' });
});

test('returning to the foreground 6 hours after a check installs an update', async () => {
  let { version } = getBundledRelease();
  const page = await openInEnglish('/update', {
    now: new Date('2027-03-01T12:00:00Z'),
    catalogApi: createCatalogApi(
      (response) => sendGzip(response, buildPayload()),
      (response) => sendRelease(response, { version }),
    ),
  });
  await waitForText(getVisible(page, 'UpdateResult'), 'up to date');

  version = getNextVersion();
  await page.clock.setSystemTime('2027-03-01T18:05:00Z');
  // The preview's `AppState` reports `active` on this event while the page is visible.
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  await expectInstalledVersion(page, getNextVersion());
});

describe("the preview's panel", () => {
  let page;

  beforeEach(async () => {
    page = await openInEnglish('/update', { width: 1000, now: new Date('2027-03-01T12:00:00Z') });
    await waitForText(getVisible(page, 'UpdateResult'), 'up to date');
  });

  test.each([
    ['Fixture: succeed', 'Catalog updated', getNextVersion()],
    ['Fixture: status 500', 'The server is unavailable', getBundledRelease().version],
    ['Fixture: corrupt JSON', 'The data arrived damaged', getBundledRelease().version],
  ])('selects "%s"', async (label, expectedResult, expectedVersion) => {
    await page.getByLabel('Update source').selectOption({ label });
    await checkNow(page, expectedResult);
    await expectInstalledVersion(page, expectedVersion);
  });

  test('selects "Fixture: time out"', async () => {
    await page.getByLabel('Update source').selectOption({ label: 'Fixture: time out' });
    await getVisible(page, 'CheckNowButton').click();
    await getVisible(page, 'UpdateSteps').waitFor();
    await page.clock.fastForward(15_000);
    expect(await waitForText(getVisible(page, 'UpdateResult'), FAILURE_TEXT)).toContain('too slow');
  });

  test('switches to airplane mode', async () => {
    await page.getByLabel('Airplane mode').check();
    expect(await checkNow(page, 'No connection')).not.toContain(FAILURE_TEXT);
  });
});
