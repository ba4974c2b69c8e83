import fs from 'node:fs';
import path from 'node:path';
import { Platform } from 'react-native';
import mapValues from 'lodash-es/mapValues.js';
import { createTempDirectory, removeDirectory } from '../../support/paths.js';

export const IS_IOS = Platform.OS === 'ios';

const SANDBOX_LAYOUT = IS_IOS
  ? {
      documents: 'Documents',
      library: 'Library',
      cache: 'Library/Caches',
      databases: 'Library/LocalDatabase',
      temporary: 'tmp',
    }
  : { documents: 'files', cache: 'cache', databases: 'databases', temporary: 'cache' };

export const sandboxRoot = createTempDirectory();

/** The app's directories on the simulated phone. */
export const directories = mapValues(SANDBOX_LAYOUT, (name) => path.join(sandboxRoot, name));

/** Empties the app's directories, as a fresh install does. */
export const resetSandbox = () => {
  removeDirectory(sandboxRoot);
  Object.values(directories).forEach((directory) => fs.mkdirSync(directory, { recursive: true }));
};
