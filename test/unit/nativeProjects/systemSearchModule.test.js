import { listMatches, readText } from './projectFiles.js';

const ANDROID_DIRECTORY = 'android/app/src/main/java/mx/fitoteca/app';

const adapterSource = readText('src/platform/systemSearch.js');
const kotlinSource = readText(ANDROID_DIRECTORY, 'systemsearch/SystemSearchModule.kt');
const objectiveCSource = readText('ios/Fitoteca/FTCSystemSearch.m');

const [moduleName] = listMatches(adapterSource, /const \{ (\w+) \} = NativeModules/g);

/** Returns `name(parameter)` for each match of `pattern`, which captures those two. */
const listSignatures = (source, pattern) =>
  [...source.matchAll(pattern)].map(([, name, parameter = '']) => `${name}(${parameter})`).sort();

const adapterSignatures = listSignatures(adapterSource, /\bSystemSearch\.(\w+)\((\w*)\)/g);

test('the adapter calls four native methods', () => {
  expect(adapterSignatures).toHaveLength(4);
});

describe.each([
  {
    platform: 'Android',
    source: kotlinSource,
    namePattern: /const val NAME = "(\w+)"/g,
    methodPattern: /@ReactMethod\s+fun (\w+)\((?:(\w+): ReadableArray, )?promise: Promise\)/g,
  },
  {
    platform: 'iOS',
    source: objectiveCSource,
    namePattern: /RCT_EXPORT_MODULE\((\w+)\)/g,
    methodPattern:
      /RCT_EXPORT_METHOD\((\w+):(?:\(NSArray \*\)(\w+)\s+resolve:)?\(RCTPromiseResolveBlock\)/g,
  },
])('the $platform module', ({ source, namePattern, methodPattern }) => {
  test('has the name that the adapter reads', () => {
    expect(listMatches(source, namePattern)).toEqual([moduleName]);
  });

  test('exports the promise methods that the adapter calls', () => {
    expect(listSignatures(source, methodPattern)).toEqual(adapterSignatures);
  });
});

test('the Android application registers the package', () => {
  expect(readText(ANDROID_DIRECTORY, 'MainApplication.kt')).toContain('add(SystemSearchPackage())');
});
