import fs from 'node:fs';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import noop from 'lodash-es/noop.js';
import partition from 'lodash-es/partition.js';
import { formatNumber } from '../../src/domain/numbers.js';
import { CommandError } from '../CommandError.js';
import { replaceTextFile } from '../replaceFile.js';
import { downloadLookupPage } from './downloadLookupPage.js';
import { createPageCache } from './pageCache.js';
import { createLayoutError } from './parseLookupPage.js';
import { formatRegistryTable, toRegistryRows } from './registryTable.js';

const DEFAULT_OPTIONS = {
  cacheDirectory: 'build/registry-pages',
  // The site takes up to 20 s for a page, and can be unavailable for minutes.
  timeoutMs: 90_000,
  retryDelayMs: 10_000,
  clock: { now: () => new Date() },
  log: noop,
};

const downloadAllPages = async (pageCache, options) => {
  const downloadPage = async (offset) => {
    if (offset > 0) await setTimeout(options.pageDelayMs);
    const page = await downloadLookupPage(offset, options);
    page.downloadedAt = options.clock.now().toISOString();
    await pageCache.savePage(page);
    return page;
  };

  // The first page is never read from the cache: it gives the current total.
  const pages = [await downloadPage(0)];
  const { totalCount } = pages[0];
  let offset = pages[0].records.length;
  while (offset < totalCount) {
    options.log(`Read ${formatNumber(offset)} of ${formatNumber(totalCount)} records`);
    const page = pageCache.findPage(offset, totalCount) ?? (await downloadPage(offset));
    if (page.totalCount !== totalCount) {
      throw new CommandError(
        `The list changed from ${totalCount} to ${page.totalCount} records during the download. ` +
          'registry.csv is unchanged; run the command again.',
      );
    }
    pages.push(page);
    offset += page.records.length;
  }
  return pages;
};

/** A column that is blank throughout means that the values have moved away from their labels. */
const assertNoBlankColumn = (rows) => {
  const columnName = Object.keys(rows[0]).find((name) => rows.every((row) => row[name] === ''));
  if (columnName) throw createLayoutError(`no record has a value for ${columnName}`);
};

/**
 * Downloads every page of the regulator's lookup, then replaces `registry.csv`. After a failure the
 * file is unchanged, and the next call resumes from the cached pages.
 * @param {{url: string, sourcesDirectory: string, pageDelayMs: number}} refreshOptions - May also
 *   override `DEFAULT_OPTIONS`.
 * @returns {Promise<{filePath: string, rowCount: number}>}
 */
export const refreshRegistry = async (refreshOptions) => {
  const options = { ...DEFAULT_OPTIONS, ...refreshOptions };
  if (!fs.existsSync(options.sourcesDirectory)) {
    throw new CommandError(`The sources directory ${options.sourcesDirectory} does not exist.`);
  }
  const pageCache = createPageCache(options);
  const allRows = (await downloadAllPages(pageCache, options)).flatMap(toRegistryRows);
  assertNoBlankColumn(allRows);

  const [rows, unnumberedRows] = partition(allRows, 'registration_no');
  for (const row of unnumberedRows) {
    options.log(`Omitted "${row.trade_names}" of ${row.company}: no registration number`);
  }
  const filePath = path.join(options.sourcesDirectory, 'registry.csv');
  await replaceTextFile(filePath, formatRegistryTable(rows));
  pageCache.clear();
  return { filePath, rowCount: rows.length };
};
