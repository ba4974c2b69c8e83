import groupBy from 'lodash-es/groupBy.js';
import uniq from 'lodash-es/uniq.js';
import without from 'lodash-es/without.js';
import { compareProductFacts, readProductFacts } from './productFacts.js';

/**
 * Settings key of the unread `{productId, tradeName, version, changes}` entries. They are written
 * before the catalog switch, so that a kill cannot lose them, and count once `version` is active.
 */
const ENTRIES_KEY = 'favouriteChanges';

const getEntries = (settings) => settings.get(ENTRIES_KEY) ?? [];

const getActiveEntries = ({ settings, catalog }) =>
  getEntries(settings).filter((entry) => entry.version <= catalog.getVersion());

const mergeEntries = (productEntries) => {
  const { productId, tradeName, changes: lastChanges } = productEntries.at(-1);
  const allChanges = uniq(productEntries.flatMap((entry) => entry.changes));
  const changes = lastChanges.includes('withdrawn')
    ? lastChanges
    : without(allChanges, 'withdrawn');
  return { productId, tradeName, changes };
};

/** Returns the favourites, each with its `facts` in the active catalog. */
const snapshotFavourites = async ({ userDb, catalog }) => {
  const favourites = await userDb
    .query('SELECT productId, tradeName FROM favourites ORDER BY tradeName')
    .catch((error) => {
      if (error.isUserDataDamaged) return [];
      throw error;
    });
  const productIds = favourites.map((favourite) => favourite.productId);
  const factsById = await catalog.read((database) => readProductFacts(database, productIds));
  return favourites.map((favourite) => ({
    ...favourite,
    facts: factsById.get(favourite.productId),
  }));
};

/** Stores how `snapshot` differs in `newDatabase`, which holds the catalog of `version`. */
const recordFavouriteChanges = async (context, snapshot, newDatabase, version) => {
  const productIds = snapshot.map((favourite) => favourite.productId);
  const newFactsById = await readProductFacts(newDatabase, productIds);
  const newEntries = snapshot
    .map(({ productId, tradeName, facts }) => {
      const changes = compareProductFacts(facts, newFactsById.get(productId));
      return { productId, tradeName, version, changes };
    })
    .filter((entry) => entry.changes.length > 0);
  await context.settings.set(ENTRIES_KEY, [...getActiveEntries(context), ...newEntries]);
};

/**
 * Runs `context.catalog.replace(populate)` for the catalog of `version`, and records which
 * favourites it changes. `populate` is omitted for the bundled catalog, which is already filled.
 */
export const replaceCatalogAndRecordChanges = async (context, version, populate) => {
  const snapshot = await snapshotFavourites(context);
  await context.catalog.replace(async (database) => {
    await populate?.(database);
    await recordFavouriteChanges(context, snapshot, database, version);
  });
};

/** Returns one `{productId, tradeName, changes}` per favourite changed since the last dismissal. */
export const getFavouriteChanges = (context) =>
  Object.values(groupBy(getActiveEntries(context), 'productId')).map(mergeEntries);

/** Removes the entries that `getFavouriteChanges` returns, and keeps those of a running update. */
export const dismissFavouriteChanges = ({ settings, catalog }) =>
  settings.set(
    ENTRIES_KEY,
    getEntries(settings).filter((entry) => entry.version > catalog.getVersion()),
  );
