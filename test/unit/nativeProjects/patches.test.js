import { listFiles, listMatches, readText } from './projectFiles.js';

const SQLITE_DIRECTORY = 'node_modules/react-native-sqlite-storage/platforms';

const readAndroidSources = (libraryName) =>
  listFiles(`node_modules/${libraryName}/android/src/main`, /\.(java|kt)$/)
    .map((filePath) => readText(filePath))
    .join('\n');

test('Android opens databases with an error handler that keeps a corrupt file', () => {
  const source = readText(SQLITE_DIRECTORY, 'android/src/main/java/org/pgsqlite/SQLitePlugin.java');
  expect(listMatches(source, /SQLiteDatabase\.openDatabase\([^;]*, (\w+)\);/g)).toEqual([
    'errorHandler',
  ]);
});

test("iOS reports SQLite's reason for a failed open", () => {
  expect(readText(SQLITE_DIRECTORY, 'ios/SQLite.m')).toMatch(/Unable to open .*sqlite3_errmsg/);
});

test('the SQLite library does not call jcenter(), which Gradle 9 lacks', () => {
  expect(readText(SQLITE_DIRECTORY, 'android/build.gradle')).not.toContain('jcenter');
});

test("the PDF writer does not log the report's HTML", () => {
  expect(readAndroidSources('react-native-html-to-pdf')).not.toMatch(/Log\.\w\(.*\$(options|html)/);
});

test("the PDF view does not log the file's path, which names the client", () => {
  expect(readAndroidSources('react-native-pdf')).not.toMatch(/showLog\(.*path/);
});

test('the Android file picker drops its cached launcher before each launch', () => {
  expect(readAndroidSources('@dr.pogodin/react-native-fs')).toMatch(
    /pickFileLauncher = null[^}]*getPickFileLauncher\(\)\.launch/,
  );
});
