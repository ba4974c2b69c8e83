import fs from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import packageInfo from '../../../package.json';
import { lightTheme } from '../../../src/themes/themes.js';
import { listFiles, listMatches, listMissingFiles, readText } from './projectFiles.js';

const APP_DIRECTORY = 'ios/Fitoteca';
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const project = xcode.project('ios/Fitoteca.xcodeproj/project.pbxproj').parseSync();
const { objects } = project.hash.project;
const target = project.getFirstTarget().firstTarget;
const infoPlist = plist.parse(readText(APP_DIRECTORY, 'Info.plist'));
const privacyManifest = plist.parse(readText(APP_DIRECTORY, 'PrivacyInfo.xcprivacy'));

const removeQuotes = (text = '') => text.replace(/^"|"$/g, '');

/** Returns `[id, path]` for each source tree file below the group or file reference `id`. */
const listFileEntries = (id, parentPath) => {
  const node = objects.PBXGroup[id] ?? objects.PBXFileReference[id];
  if (node.sourceTree !== '"<group>"') return [];
  const nodePath = path.join(parentPath, removeQuotes(node.path));
  return (
    node.children?.flatMap(({ value }) => listFileEntries(value, nodePath)) ?? [[id, nodePath]]
  );
};

const filePathsById = new Map(
  listFileEntries(project.getFirstProject().firstProject.mainGroup, 'ios'),
);

const listTargetPhases = (type) =>
  target.buildPhases.map(({ value }) => objects[type][value]).filter(Boolean);

const listPhaseFiles = (type) =>
  listTargetPhases(type)
    .flatMap(({ files }) => files)
    .map(({ value }) => filePathsById.get(objects.PBXBuildFile[value].fileRef))
    .sort();

const listApiCategories = ({ NSPrivacyAccessedAPITypes: apiTypes }) =>
  apiTypes.map((apiType) => apiType.NSPrivacyAccessedAPIType);

test('every file in the project exists or is made by CocoaPods', () => {
  const filePaths = [...filePathsById.values()].filter((name) => !name.startsWith('ios/Pods/'));
  expect(listMissingFiles(filePaths)).toEqual([]);
});

test('the target compiles every native source', () => {
  expect(listPhaseFiles('PBXSourcesBuildPhase')).toEqual(
    listFiles(APP_DIRECTORY, /\.(swift|mm?)$/),
  );
});

test('the target copies the asset catalog, the privacy manifest and the fonts', () => {
  expect(listPhaseFiles('PBXResourcesBuildPhase')).toEqual([
    `${APP_DIRECTORY}/Images.xcassets`,
    `${APP_DIRECTORY}/PrivacyInfo.xcprivacy`,
    ...listFiles('src/assets/fonts', /\.(ttf|txt)$/),
  ]);
});

test('the target runs the snapshot script', () => {
  const scriptNames = listTargetPhases('PBXShellScriptBuildPhase').flatMap(({ shellScript }) =>
    listMatches(shellScript, /\$SRCROOT\/([\w.-]+)/g),
  );
  expect(listMissingFiles(scriptNames.map((name) => `ios/${name}`))).toEqual([]);
});

test.each(['Debug', 'Release'])('the %s configuration has the id and the version', (name) => {
  const configuration = objects.XCConfigurationList[
    target.buildConfigurationList
  ].buildConfigurations
    .map(({ value }) => objects.XCBuildConfiguration[value])
    .find((candidate) => candidate.name === name);
  expect(configuration.buildSettings).toMatchObject({
    INFOPLIST_FILE: 'Fitoteca/Info.plist',
    MARKETING_VERSION: packageInfo.version,
    PRODUCT_BUNDLE_IDENTIFIER: expect.stringContaining('mx.fitoteca.app'),
  });
});

test('every image in the asset catalog exists', () => {
  const imagePaths = listFiles(APP_DIRECTORY, /Contents\.json$/).flatMap((contentsPath) => {
    const { images = [] } = JSON.parse(readText(contentsPath));
    return images.map(({ filename }) => path.join(path.dirname(contentsPath), filename));
  });
  expect(listMissingFiles(imagePaths)).toEqual([]);
});

test('the app icon has no alpha channel, which the App Store refuses', () => {
  const bytes = fs.readFileSync(`${APP_DIRECTORY}/Images.xcassets/AppIcon.appiconset/icon.png`);
  expect(bytes[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
});

test("Info.plist registers the theme's fonts", () => {
  const fontFileNames = Object.values(lightTheme.fonts).map((name) => `${name}.ttf`);
  expect(infoPlist.UIAppFonts).toEqual(fontFileNames.sort());
});

test('the splash assets and the scene delegate that Info.plist names exist', () => {
  const { UIColorName, UIImageName } = infoPlist.UILaunchScreen;
  const [scene] =
    infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  expect(
    listMissingFiles([
      `${APP_DIRECTORY}/Images.xcassets/${UIColorName}.colorset`,
      `${APP_DIRECTORY}/Images.xcassets/${UIImageName}.imageset`,
      `${APP_DIRECTORY}/${scene.UISceneDelegateClassName.split('.').pop()}.swift`,
    ]),
  ).toEqual([]);
});

test('Info.plist declares the link schemes and both languages', () => {
  expect(infoPlist).toMatchObject({
    CFBundleURLTypes: [{ CFBundleURLSchemes: ['fitoteca'] }],
    LSApplicationQueriesSchemes: ['mailto', 'tel'],
    CFBundleDevelopmentRegion: 'es',
    CFBundleLocalizations: ['es', 'en'],
  });
});

test('the app requests no permission', () => {
  expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(privacyManifest).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test('the privacy manifest covers every API category that a library declares', () => {
  const libraryCategories = Object.keys(packageInfo.dependencies)
    .map((name) => `node_modules/${name}/ios/PrivacyInfo.xcprivacy`)
    .filter((filePath) => fs.existsSync(filePath))
    .flatMap((filePath) => listApiCategories(plist.parse(readText(filePath))));
  expect(new Set(listApiCategories(privacyManifest))).toEqual(new Set(libraryCategories));
});
