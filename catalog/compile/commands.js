import { toRowArrays } from '../../src/domain/catalog/payload.js';
import { validateCatalog } from '../../src/domain/catalog/validate.js';
import { formatNumber } from '../../src/domain/numbers.js';
import { assertPublished, readRelease } from '../release.js';
import { createSourcesOption } from '../sourcesOption.js';
import { writeSnapshot } from '../writeSnapshot.js';
import { compileCatalog } from './compileCatalog.js';
import { formatReport } from './report/formatReport.js';

const compileAndValidate = async (sourcesDirectory) => {
  const { tables, report } = compileCatalog(sourcesDirectory);
  const rowArrays = toRowArrays(tables);
  await validateCatalog(rowArrays);
  return { tables, rowArrays, report };
};

const runCheck = async (options) => {
  const { report } = await compileAndValidate(options.sources);
  console.log(formatReport(report));
};

const runBuild = async (options) => {
  const { tables, rowArrays, report } = await compileAndValidate(options.sources);
  const release = readRelease(options.sources);
  if (options.release) assertPublished(release, tables);

  const { version, publishedAt } = release;
  await writeSnapshot(options.out, { version, publishedAt, tables: rowArrays });
  console.log(formatReport(report));
  console.log(
    `\nWrote version ${version}, ${formatNumber(tables.products.length)} products, to ${options.out}`,
  );
};

/** Adds the `check` and `build` commands to a commander program. */
export const registerCompileCommands = (program) => {
  program
    .command('check')
    .description('compile the sources and print the report, writing nothing')
    .addOption(createSourcesOption())
    .action(runCheck);

  program
    .command('build')
    .description('compile the sources into catalog.db and catalog.json')
    .addOption(createSourcesOption())
    .option('--out <directory>', 'output directory', 'build/catalog')
    .option('--release', 'refuse sources that differ from release.json')
    .action(runBuild);
};
