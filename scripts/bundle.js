import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { listForeignSources } from './bundleSources.js';

const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const runMetro = (platform, bundlePath) =>
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      // As in the native builds, which leave optimization to hermesc.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${path.dirname(bundlePath)}`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );

const runHermesc = (bundlePath, bytecodePath) =>
  execFileSync(
    path.join('node_modules/hermes-compiler/hermesc', HERMESC_PATHS[process.platform]),
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );

for (const platform of ['android', 'ios']) {
  const outputDirectory = path.join('build/bundle', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  fs.mkdirSync(outputDirectory, { recursive: true });

  runMetro(platform, bundlePath);
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const foreignSources = listForeignSources(sources);
  if (foreignSources.length > 0) {
    throw new Error(`The ${platform} bundle contains non-app files: ${foreignSources.join(', ')}`);
  }

  runHermesc(bundlePath, bytecodePath);
  const sizeMb = (fs.statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${sources.length} modules, ${sizeMb} MB of bytecode in ${bytecodePath}`,
  );
}
