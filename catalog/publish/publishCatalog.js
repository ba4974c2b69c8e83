import noop from 'lodash-es/noop.js';
import { storeRelease } from '../../server/releaseStore.js';
import { serializePayload, toRowArrays } from '../../src/domain/catalog/payload.js';
import { validateCatalog } from '../../src/domain/catalog/validate.js';
import { formatNumber } from '../../src/domain/numbers.js';
import { CommandError } from '../CommandError.js';
import { compileCatalog } from '../compile/compileCatalog.js';
import { computeContentHash, readRelease, writeRelease } from '../release.js';
import { diffCatalogs } from './diffCatalogs.js';
import { findBaseline } from './findBaseline.js';
import { formatDiff } from './formatDiff.js';

export const MAX_WITHDRAWN_PERCENT = 5;

const assertWithdrawalLimit = (withdrawnCount, { version, productCount }) => {
  if (withdrawnCount * 100 <= productCount * MAX_WITHDRAWN_PERCENT) return;
  throw new CommandError(
    `${formatNumber(withdrawnCount)} of the ${formatNumber(productCount)} products of version ` +
      `${version} would be withdrawn, which is over ${MAX_WITHDRAWN_PERCENT}%. Check the sources ` +
      'for missing rows, or pass --allow-withdrawals.',
  );
};

/**
 * A release replaces the whole catalog, so edits made on an outdated `sourceRelease` would revert
 * the releases after it. The unedited content of `sourceRelease` is a deliberate rollback.
 */
const assertSourcesCurrent = (contentHash, sourceRelease, latestRelease) => {
  const isRollback = contentHash === sourceRelease.contentHash;
  if (sourceRelease.version === latestRelease.version || isRollback) return;
  throw new CommandError(
    `The sources were edited from version ${sourceRelease.version}, but version ` +
      `${latestRelease.version} is published. Merge its sources and its release.json, then ` +
      'publish again.',
  );
};

/** Without the baseline's content, only the net loss of products is known. */
const compareWithBaseline = (tables, baseline) => {
  const { version, productCount } = baseline.release;
  if (!baseline.tables) {
    return {
      withdrawnCount: productCount - tables.products.length,
      summary:
        `The changes cannot be listed: the database has no readable copy of version ${version}.\n` +
        `Products: ${formatNumber(productCount)} -> ${formatNumber(tables.products.length)}`,
    };
  }
  const diff = diffCatalogs(baseline.tables, tables);
  return {
    withdrawnCount: diff.withdrawnProducts.length,
    summary: `Changes since version ${version}\n${formatDiff(diff)}`,
  };
};

/**
 * Compiles the sources, logs what changes, stores them as the next version and updates their
 * `release.json`. Throws `SourceError` or `CommandError` when it refuses.
 * @param {object} options
 * @param {import('knex').Knex} options.knex - Connected to a migrated database.
 * @param {string} options.sourcesDirectory
 * @param {boolean} [options.isDryRun] - Stops before the first write.
 * @param {boolean} [options.allowWithdrawals] - Disables the limit on withdrawn products.
 * @param {string} [options.builtPayloadPath] - See `findBaseline`.
 * @param {(text: string) => void} [options.log]
 * @returns {Promise<{status: 'published'|'unchanged'|'dryRun', version: number}>}
 */
export const publishCatalog = async ({
  knex,
  sourcesDirectory,
  isDryRun = false,
  allowWithdrawals = false,
  builtPayloadPath = 'build/catalog/catalog.json',
  log = noop,
}) => {
  const { tables, report } = compileCatalog(sourcesDirectory);
  const rowArrays = toRowArrays(tables);
  await validateCatalog(rowArrays);
  const contentHash = computeContentHash(tables);
  const sourceRelease = readRelease(sourcesDirectory);
  const baseline = await findBaseline(knex, sourceRelease, builtPayloadPath);

  if (contentHash === baseline.release.contentHash) {
    if (!isDryRun) {
      // A new database lacks the bundled release; an interrupted publish leaves release.json stale.
      await storeRelease(knex, serializePayload({ ...baseline.release, tables: rowArrays }));
      await writeRelease(sourcesDirectory, baseline.release);
    }
    return { status: 'unchanged', version: baseline.release.version };
  }

  assertSourcesCurrent(contentHash, sourceRelease, baseline.release);
  const { summary, withdrawnCount } = compareWithBaseline(tables, baseline);
  log(summary);
  if (report.warnings.length > 0) {
    log(`Warnings: ${formatNumber(report.warnings.length)} (listed by "npm run catalog -- check")`);
  }
  if (!allowWithdrawals) assertWithdrawalLimit(withdrawnCount, baseline.release);

  const version = baseline.release.version + 1;
  const publishedAt = new Date().toISOString();
  const payloadText = serializePayload({ version, publishedAt, tables: rowArrays });
  if (isDryRun) return { status: 'dryRun', version };

  if (!(await storeRelease(knex, payloadText))) {
    throw new CommandError(
      `Another publish stored version ${version} first. Merge its sources, then publish again.`,
    );
  }
  const productCount = tables.products.length;
  await writeRelease(sourcesDirectory, { version, publishedAt, productCount, contentHash });
  return { status: 'published', version };
};
