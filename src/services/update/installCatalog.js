import { loadCatalog } from '../catalog/loadCatalog.js';
import { createTimeSlicer } from '../createTimeSlicer.js';
import { replaceCatalogAndRecordChanges } from './favouriteChanges.js';

/**
 * Makes `newCatalog` the active catalog, and records which favourites it changes.
 * @param {object} context - The app context.
 * @param {object} newCatalog - The result of `parsePayload`.
 * @param {(fraction: number) => void} onProgress - Receives the fraction of rows inserted.
 */
export const installCatalog = (context, newCatalog, onProgress) =>
  replaceCatalogAndRecordChanges(context, newCatalog.version, (database) => {
    const yieldIfDue = createTimeSlicer();
    return loadCatalog(database, newCatalog, (fraction) => {
      onProgress(fraction);
      return yieldIfDue();
    });
  });
