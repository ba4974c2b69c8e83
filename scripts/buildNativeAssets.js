import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { Command, Option } from 'commander';
import { listReleaseSettingErrors } from './releaseSettings.js';

const SNAPSHOT_NAME = 'catalog.db';

const program = new Command('buildNativeAssets')
  .description('Write the assets that a Gradle or Xcode build packages')
  .addOption(new Option('--platform <name>').choices(['android', 'ios']).makeOptionMandatory())
  .requiredOption('--out <directory>', 'the Android assets directory or the iOS app bundle')
  .option('--release', 'refuse unsafe settings and unpublished catalog sources')
  .parse();
const { platform, out: outputDirectory, release: isRelease } = program.opts();

if (isRelease) {
  const errors = listReleaseSettingErrors(process.env.ENVFILE || '.env');
  // Xcode lists lines that start with "error:" in its issue navigator.
  if (errors.length > 0) program.error(errors.map((message) => `error: ${message}`).join('\n'));
}

// The compiler also writes the update payload, which must stay out of the app.
const catalogDirectory = path.join('build', `catalog-${platform}`);
const { status } = spawnSync(
  process.execPath,
  ['catalog/cli.js', 'build', '--out', catalogDirectory, ...(isRelease ? ['--release'] : [])],
  { stdio: ['ignore', 'ignore', 'inherit'] },
);
if (status !== 0) program.error('error: The catalog snapshot was not built.');

fs.cpSync(path.join(catalogDirectory, SNAPSHOT_NAME), path.join(outputDirectory, SNAPSHOT_NAME));
// The Xcode project references the fonts directly.
if (platform === 'android') {
  fs.cpSync('src/assets/fonts', path.join(outputDirectory, 'fonts'), { recursive: true });
}
