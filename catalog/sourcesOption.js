import { fileURLToPath } from 'node:url';
import { Option } from 'commander';

export const DEFAULT_SOURCES_DIRECTORY = fileURLToPath(new URL('sources', import.meta.url));

/** Creates the `--sources` option that every catalog command takes. */
export const createSourcesOption = () =>
  new Option('--sources <directory>', 'directory of the source tables').default(
    DEFAULT_SOURCES_DIRECTORY,
    'catalog/sources',
  );
