import fs from 'node:fs';
import path from 'node:path';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import partition from 'lodash-es/partition.js';
import packageInfo from '../../../package.json';
import { darkTheme, lightTheme } from '../../../src/themes/themes.js';
import { listFiles, listMatches, listMissingFiles, readText } from './projectFiles.js';

const SOURCE_ROOT = 'android/app/src/main';
const MANIFEST_PATH = `${SOURCE_ROOT}/AndroidManifest.xml`;
const PACKAGE_DIRECTORY = `${SOURCE_ROOT}/java/mx/fitoteca/app`;

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (tagName) => tagName === 'uses-permission',
});
const parseManifest = (filePath) => parser.parse(readText(filePath)).manifest;

const manifest = parseManifest(MANIFEST_PATH);
const { application } = manifest;
const buildScript = readText('android/app/build.gradle');
const xmlPaths = listFiles(SOURCE_ROOT, /\.xml$/);
const kotlinPaths = listFiles(PACKAGE_DIRECTORY, /\.kt$/);

/** Returns every resource as `type/name`. */
const listDefinedResources = () =>
  listFiles(`${SOURCE_ROOT}/res`, /\.(xml|png)$/).flatMap((filePath) => {
    const [type] = path.basename(path.dirname(filePath)).split('-');
    if (type !== 'values') return `${type}/${path.parse(filePath).name}`;
    return Object.entries(parser.parse(readText(filePath)).resources).flatMap(
      ([tagName, elements]) => [elements].flat().map(({ name }) => `${tagName}/${name}`),
    );
  });

test.each(xmlPaths)('%s is well-formed', (filePath) => {
  expect(XMLValidator.validate(readText(filePath))).toBe(true);
});

test('the classes that the manifest names exist', () => {
  const sourcePaths = [application, application.activity].map(
    ({ name }) => `${PACKAGE_DIRECTORY}/${name.slice(1)}.kt`,
  );
  expect(listMissingFiles(sourcePaths)).toEqual([]);
});

test.each(kotlinPaths)('%s declares the package of its directory', (filePath) => {
  const [packageName] = listMatches(readText(filePath), /^package (.+)/gm);
  expect(path.dirname(filePath)).toBe(path.join(SOURCE_ROOT, 'java', ...packageName.split('.')));
});

test('every resource that the app references is defined', () => {
  const references = [
    ...xmlPaths.flatMap((filePath) => listMatches(readText(filePath), /@(\w+\/\w+)/g)),
    ...kotlinPaths.flatMap((filePath) => listMatches(readText(filePath), /\bR\.(\w+\.\w+)/g)),
  ]
    .map((reference) => reference.replace('.', '/'))
    // AppCompat defines the abc_ resources.
    .filter((reference) => !reference.includes('/abc_'));
  expect(references).toContain('mipmap/ic_launcher');
  expect(listDefinedResources()).toEqual(expect.arrayContaining(references));
});

test('the script that Gradle runs exists', () => {
  expect(listMissingFiles(listMatches(buildScript, /"(scripts\/.+?)"/g))).toEqual([]);
});

test('the version name is that of package.json', () => {
  expect(listMatches(buildScript, /versionName "(.+)"/g)).toEqual([packageInfo.version]);
});

test("merged with the libraries' manifests, the app has only network and vibration permissions", () => {
  const libraryManifestPaths = Object.keys(packageInfo.dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((filePath) => fs.existsSync(filePath));
  const permissions = [MANIFEST_PATH, ...libraryManifestPaths].flatMap(
    (filePath) => parseManifest(filePath)['uses-permission'] ?? [],
  );
  const [removed, requested] = partition(permissions, { node: 'remove' });
  const mergedNames = new Set(requested.map(({ name }) => name));
  removed.forEach(({ name }) => mergedNames.delete(name));
  expect([...mergedNames]).toEqual([
    'android.permission.INTERNET',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.VIBRATE',
  ]);
});

test('cloud backup is off', () => {
  expect(application.allowBackup).toBe('false');
});

test('the install referrer library is excluded', () => {
  expect(buildScript).toContain('exclude group: "com.android.installreferrer"');
});

test('the activity opens fitoteca links', () => {
  expect(application.activity['intent-filter']).toContainEqual(
    expect.objectContaining({
      action: { name: 'android.intent.action.VIEW' },
      data: { scheme: 'fitoteca' },
    }),
  );
});

test('mail and phone apps can be queried', () => {
  expect(manifest.queries.intent.map(({ data }) => data.scheme)).toEqual(['mailto', 'tel']);
});

test.each([
  ['values', lightTheme],
  ['values-night', darkTheme],
])("the splash colour in %s is the theme's header colour", (directoryName, theme) => {
  const { resources } = parser.parse(readText(SOURCE_ROOT, 'res', directoryName, 'colors.xml'));
  expect(resources.color).toContainEqual({ name: 'brand_header', '#text': theme.colors.header });
});
