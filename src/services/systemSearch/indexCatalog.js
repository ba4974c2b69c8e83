import { PRODUCT_SUMMARY_COLUMNS, PRODUCT_SUMMARY_JOINS } from '../catalog/productSummary.js';
import { createMutex } from '../createMutex.js';
import { toSearchItem } from './searchItem.js';

/** Settings key of `{version, cursor}`. `cursor` is null once that catalog version is indexed. */
const PROGRESS_KEY = 'systemSearchProgress';

export const INDEX_BATCH_SIZE = 200;

/** Products with a use table are indexed first, so that a system quota excludes only the others. */
const FIRST_PASS_CURSOR = { hasUseTable: 1, sortOrder: 0 };
const SECOND_PASS_CURSOR = { hasUseTable: 0, sortOrder: 0 };

const BATCH_SQL = `SELECT ${PRODUCT_SUMMARY_COLUMNS}, products.sortOrder AS sortOrder
  FROM products ${PRODUCT_SUMMARY_JOINS}
  WHERE records.hasUseTable = ? AND products.sortOrder > ?
  ORDER BY products.sortOrder LIMIT ${INDEX_BATCH_SIZE}`;

const runExclusive = createMutex();

const advanceCursor = (cursor, products) => {
  if (products.length > 0) return { ...cursor, sortOrder: products.at(-1).sortOrder };
  return cursor.hasUseTable ? SECOND_PASS_CURSOR : null;
};

const runIndexStep = async ({ catalog, settings, systemSearch }) => {
  const version = catalog.getVersion();
  const progress = settings.get(PROGRESS_KEY);

  if (progress?.version !== version) {
    if (!(await systemSearch.isIndexAvailable())) return false;
    await systemSearch.clearIndex();
    await settings.set(PROGRESS_KEY, { version, cursor: FIRST_PASS_CURSOR });
    return true;
  }

  const { cursor } = progress;
  if (!cursor) return false;
  const products = await catalog.query(BATCH_SQL, [cursor.hasUseTable, cursor.sortOrder]);
  if (products.length > 0) await systemSearch.indexItems(products.map(toSearchItem));
  await settings.set(PROGRESS_KEY, { version, cursor: advanceCursor(cursor, products) });
  return true;
};

/**
 * Sends the next batch of products to the system index, and resolves to false when nothing is left.
 * A new catalog version first clears the index, which drops withdrawn products. Progress is stored
 * after each batch, so the next launch resumes an interrupted run.
 */
export const indexNextBatch = (context) => runExclusive(() => runIndexStep(context));
