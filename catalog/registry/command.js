import { InvalidArgumentError } from 'commander';
import { formatNumber } from '../../src/domain/numbers.js';
import { createSourcesOption } from '../sourcesOption.js';

const LOOKUP_URL =
  'https://siipris03.cofepris.gob.mx/Resoluciones/Consultas/ConWebRegPlaguicida.asp';
const PAGE_DELAY_MS = 1_000;

const parseUrlOption = (text) => {
  if (/^https?:/.test(text) && URL.canParse(text)) return text;
  throw new InvalidArgumentError('It must be an HTTP or HTTPS URL.');
};

const runRefreshRegistry = async (options) => {
  // Imported on demand: the HTML parser and the HTTP client would slow every other command's start.
  const { refreshRegistry } = await import('./refreshRegistry.js');
  const { filePath, rowCount } = await refreshRegistry({
    url: options.url,
    sourcesDirectory: options.sources,
    pageDelayMs: PAGE_DELAY_MS,
    log: console.log,
  });
  console.log(`Wrote ${formatNumber(rowCount)} records to ${filePath}`);
};

/** Adds the `refresh-registry` command to a commander program. */
export const registerRefreshRegistryCommand = (program) => {
  program
    .command('refresh-registry')
    .description("rewrite registry.csv from the regulator's lookup")
    .addOption(createSourcesOption())
    .option('--url <url>', 'address of the lookup', parseUrlOption, LOOKUP_URL)
    .action(runRefreshRegistry);
};
