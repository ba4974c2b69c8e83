import { loadCatalog } from '../catalog/loadCatalog.js';
import { createTimeSlicer } from '../createTimeSlicer.js';
import { recordFavouriteChanges, snapshotFavourites } from './favouriteChanges.js';

/**
 * Makes `newCatalog` the active catalog, and records which favourites it changes.
 * @param {object} context - The app context.
 * @param {object} newCatalog - The result of `parsePayload`.
 * @param {(fraction: number) => void} onProgress - Receives the fraction of rows inserted.
 */
export const installCatalog = async (context, newCatalog, onProgress) => {
  const snapshot = await snapshotFavourites(context);
  const yieldIfDue = createTimeSlicer();
  await context.catalog.replace(async (database) => {
    await loadCatalog(database, newCatalog, (fraction) => {
      onProgress(fraction);
      return yieldIfDue();
    });
    await recordFavouriteChanges(context, snapshot, database, newCatalog.version);
  });
};
