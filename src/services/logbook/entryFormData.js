import { toLocalDate } from '../../domain/dates.js';
import {
  getEditEntryValues,
  getNewEntryValues,
  getRepeatEntryValues,
} from '../../domain/logbook/initialFormValues.js';
import { getProduct } from '../product/getProduct.js';
import { getEntry } from './entries.js';
import { listSites } from './sites.js';

/** Loads `{product, crop}` from the catalog. Each is null when its id is empty or withdrawn. */
export const loadProductAndCrop = (catalog, { productId, cropId }) =>
  catalog.read(async (database) => ({
    product: productId ? await getProduct(database, productId) : null,
    crop: cropId
      ? await database.queryOne('SELECT id, name, nameEn, kind FROM crops WHERE id = ?', [cropId])
      : null,
  }));

const findOnlyClientId = async (userDb) => {
  const clients = await userDb.query('SELECT id FROM clients LIMIT 2');
  return clients.length === 1 ? clients[0].id : null;
};

/** Without a `siteId`, a client's only site is selected: an entry left off it would leave it clear. */
const findInitialSite = async (userDb, clientId, siteId) => {
  const sites = await listSites(userDb, clientId);
  if (siteId === undefined && sites.length === 1) return sites[0];
  return sites.find(({ id }) => id === siteId);
};

/**
 * Loads the entry form's initial values, or null when the entry to edit or repeat does not exist.
 * @param {object} context - The app context.
 * @param {object} params - `entryId` and `isRepeat`; or for a new entry any of `clientId`, `siteId`,
 *   `productId`, `useId` and the calculator's `draft`.
 */
export const loadEntryFormValues = async (context, params) => {
  const { catalog, userDb, clock } = context;
  const today = toLocalDate(clock.now());
  if (params.entryId) {
    const entry = await getEntry(context, params.entryId);
    if (!entry) return null;
    if (!params.isRepeat) return getEditEntryValues(entry);
    const { product } = await loadProductAndCrop(catalog, entry);
    return getRepeatEntryValues(entry, { today, product });
  }
  const { siteId, useId, draft } = params;
  const { product } = await loadProductAndCrop(catalog, params);
  const clientId = params.clientId ?? (await findOnlyClientId(userDb));
  const site = await findInitialSite(userDb, clientId, siteId);
  return getNewEntryValues({ today, clientId, site, product, useId, draft });
};
