import remove from 'lodash-es/remove.js';
import { VERSION_TIMEOUT_MS } from '../src/api/catalogSource.js';
import { parseRelease } from '../src/domain/catalog/payload.js';
import { UpdateError } from '../src/domain/catalog/UpdateError.js';
import { toSearchKey } from '../src/domain/text.js';
import { editPayload } from './editPayload.js';

/**
 * Creates a `CatalogSource` that always offers the bundled catalog under the next version number.
 * @param {object} options - `behaviour` is `succeed`, `timeout`, `serverError` or `corruptJson`;
 *   `readBundledPayload()` resolves to the payload text; and the offered catalog omits the products
 *   named `withdrawnName`.
 */
export const createFixtureCatalogSource = ({ behaviour, readBundledPayload, withdrawnName }) => {
  const buildPayload = async (version) =>
    editPayload(await readBundledPayload(), version, ({ products }) =>
      remove(products, { searchKey: toSearchKey(withdrawnName) }),
    );

  return {
    getVersion: async (localVersion) => {
      if (behaviour === 'timeout') {
        await new Promise((resolve) => setTimeout(resolve, VERSION_TIMEOUT_MS));
        throw new UpdateError('timeout', `Fixture timed out after ${VERSION_TIMEOUT_MS} ms`);
      }
      return parseRelease(await buildPayload(localVersion + 1));
    },
    getCatalog: async (version) => {
      if (behaviour === 'serverError') throw new UpdateError('server', 'Fixture status code 500');
      const payloadText = await buildPayload(version);
      return behaviour === 'corruptJson' ? payloadText.slice(0, -1000) : payloadText;
    },
  };
};
