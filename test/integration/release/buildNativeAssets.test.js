import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { listReleaseSettingErrors } from '../../../scripts/releaseSettings.js';
import { lightTheme } from '../../../src/themes/themes.js';
import { createTempDirectory, REAL_CATALOG_PATH, removeDirectory } from '../../support/paths.js';

const API_LINE = 'API_URL=https://catalogo.fitoteca.example';
const CONTACT_LINE = 'CONTACT_EMAIL=contacto@fitoteca.example';

let directory;
let outputDirectory;

const writeEnvFile = (lines) => {
  const envPath = path.join(directory, 'settings.env');
  fs.writeFileSync(envPath, lines.join('\n'));
  return envPath;
};

const runAndroidStep = (options = [], env = {}) =>
  spawnSync(
    process.execPath,
    ['scripts/buildNativeAssets.js', '--platform=android', `--out=${outputDirectory}`, ...options],
    { env: { ...process.env, ...env }, encoding: 'utf8' },
  );

/** Runs the Xcode build phase with the build settings that it reads. */
const runIosStep = (configuration, env = {}) =>
  spawnSync('bash', ['ios/build-catalog.sh'], {
    encoding: 'utf8',
    env: {
      ...process.env,
      CONFIGURATION: configuration,
      SRCROOT: path.resolve('ios'),
      PODFILE_DIR: path.resolve('ios'),
      REACT_NATIVE_PATH: path.resolve('node_modules/react-native'),
      TARGET_BUILD_DIR: directory,
      UNLOCALIZED_RESOURCES_FOLDER_PATH: path.basename(outputDirectory),
      ...env,
    },
  });

const hasRealSnapshot = () =>
  fs
    .readFileSync(path.join(outputDirectory, 'catalog.db'))
    .equals(fs.readFileSync(REAL_CATALOG_PATH));

beforeEach(() => {
  directory = createTempDirectory();
  outputDirectory = path.join(directory, 'build output');
});

afterEach(() => removeDirectory(directory));

test('the Android step packages the snapshot and the fonts', () => {
  runAndroidStep();
  expect(fs.readdirSync(outputDirectory)).toEqual(['catalog.db', 'fonts']);
  expect(hasRealSnapshot()).toBe(true);
  expect(fs.readdirSync(path.join(outputDirectory, 'fonts'))).toEqual(
    expect.arrayContaining(Object.values(lightTheme.fonts).map((name) => `${name}.ttf`)),
  );
});

test('the iOS step packages only the snapshot', () => {
  runIosStep('Debug');
  expect(fs.readdirSync(outputDirectory)).toEqual(['catalog.db']);
  expect(hasRealSnapshot()).toBe(true);
});

test.each([
  ['Android', (env) => runAndroidStep(['--release'], env)],
  ['iOS', (env) => runIosStep('Release', env)],
])('an %s release stops on the development settings', (_platform, runStep) => {
  expect(runStep({ ENVFILE: '.env.template' })).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/error: API_URL .* https:.*\nerror: CONTACT_EMAIL /),
  });
});

test('quoted values and comment lines are accepted', () => {
  const envPath = writeEnvFile(['# Production', 'API_URL="https://a.example/v1"', CONTACT_LINE]);
  expect(listReleaseSettingErrors(envPath)).toEqual([]);
});

test.each([
  [['API_URL=http://catalogo.fitoteca.example', CONTACT_LINE], /^API_URL .* https:/],
  [['API_URL=catalogo.fitoteca.example', CONTACT_LINE], /^API_URL .* https:/],
  [[CONTACT_LINE], /^API_URL .* https:/],
  [[API_LINE], /^CONTACT_EMAIL .* email address/],
  [[API_LINE, 'CONTACT_EMAIL=contacto'], /^CONTACT_EMAIL .* email address/],
  [[`${API_LINE} # production`, CONTACT_LINE], /comment after a value/],
])('the settings %j are refused', (lines, expectedMessage) => {
  expect(listReleaseSettingErrors(writeEnvFile(lines))).toEqual([
    expect.stringMatching(expectedMessage),
  ]);
});

test('a missing environment file is refused', () => {
  expect(listReleaseSettingErrors('absent.env')).toEqual([
    expect.stringContaining('absent.env does not exist'),
  ]);
});
