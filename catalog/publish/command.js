import { createPostgresKnex, requireDatabaseUrl } from '../../server/database.js';
import { describeError } from '../../server/errors.js';
import { migrateDatabase } from '../../server/migrations/index.js';
import { CommandError } from '../CommandError.js';
import { createSourcesOption } from '../sourcesOption.js';
import { MAX_WITHDRAWN_PERCENT, publishCatalog } from './publishCatalog.js';

const RESULT_MESSAGES = {
  published: (version) => `Published version ${version}. Commit the sources and release.json.`,
  unchanged: (version) => `Nothing to publish: the sources match version ${version}.`,
  dryRun: (version) => `Dry run: these changes would be published as version ${version}.`,
};

const openDatabase = async () => {
  let knex;
  try {
    knex = createPostgresKnex(requireDatabaseUrl());
    await migrateDatabase(knex);
    return knex;
  } catch (error) {
    await knex?.destroy();
    throw new CommandError(`Cannot open the release database: ${describeError(error)}`);
  }
};

const runPublish = async (options) => {
  const knex = await openDatabase();
  try {
    const { status, version } = await publishCatalog({
      knex,
      sourcesDirectory: options.sources,
      isDryRun: options.dryRun,
      allowWithdrawals: options.allowWithdrawals,
      log: console.log,
    });
    console.log(RESULT_MESSAGES[status](version));
  } finally {
    await knex.destroy();
  }
};

/** Adds the `publish` command to a commander program. */
export const registerPublishCommand = (program) => {
  program
    .command('publish')
    .description('store the sources as the next version in the database at DATABASE_URL')
    .addOption(createSourcesOption())
    .option('--dry-run', 'print the changes and publish nothing')
    .option(
      '--allow-withdrawals',
      `allow over ${MAX_WITHDRAWN_PERCENT}% of the products to be withdrawn`,
    )
    .action(runPublish);
};
