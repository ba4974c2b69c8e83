import remove from 'lodash-es/remove.js';
import { buildPayload, getBundledRelease, getNextVersion } from '../catalogApi.js';
import { interceptRequest } from '../screenFaults.js';

const PAYLOAD_URL = /\/catalog\/(?!version)/;

export default {
  update: async ({ page, press, fill, visit }) => {
    await fill({ SearchInput: 'nimbuz' });
    await press('ProductRow', 'Nimbuz');
    await press('FavouriteButton');
    await press('BackButton');
    await fill({ SearchInput: '' });
    await press('MenuButton');
    await press('MenuCatalogUpdate');

    await page.context().setOffline(true);
    await press('CheckNowButton');
    await visit('update-offline', 'UpdateResult', /conexión|connection/);
    await page.context().setOffline(false);

    await page.route('**/catalog/version*', (route) =>
      route.fulfill({ json: { ...getBundledRelease(), version: getNextVersion() } }),
    );
    const download = await interceptRequest(page, PAYLOAD_URL, () => press('CheckNowButton'));
    await visit('update-running', 'UpdateSteps');
    await download.fulfill({ body: '<html>Wi-Fi login</html>' });
    await visit('update-failed', 'UpdateResult');
    await press('HomeTab');
    await visit('banner-failed', 'UpdateRetryButton');

    const retry = await interceptRequest(page, PAYLOAD_URL, () => press('UpdateRetryButton'));
    await visit('banner-progress', 'UpdateBanner');
    await retry.fulfill({
      body: buildPayload(({ products }) => remove(products, { tradeName: 'Nimbuz' })),
    });
    await visit('banner-favourites-changed', 'ViewChangesButton');
    await press('ViewChangesButton');
    await visit('update-done', 'FavouriteChangeRow');
    await press('FavouritesTab');
    await visit('favourites-withdrawn', 'WithdrawnFavourite');
  },
};
