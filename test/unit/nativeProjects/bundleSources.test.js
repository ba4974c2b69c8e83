import path from 'node:path';
import { listForeignSources } from '../../../scripts/bundleSources.js';

test.each(['index.js', 'src/platform/sqlite.js', 'node_modules/library/dev/index.js'])(
  'a release bundle may contain %s',
  (source) => {
    expect(listForeignSources(['__prelude__', path.resolve(source)])).toEqual([]);
  },
);

test.each(['dev/standIns/sqlite.js', 'test/support/paths.js', 'catalog/cli.js'])(
  'a release bundle may not contain %s',
  (source) => {
    expect(listForeignSources([path.resolve(source)])).toEqual([source]);
  },
);
