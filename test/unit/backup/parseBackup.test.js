import fc from 'fast-check';
import { parseBackup } from '../../../src/domain/backup/parseBackup.js';
import { buildBackupText } from '../../support/backupText.js';
import { buildClient, buildEntry } from '../../support/logbookFactory.js';
import { SAMPLE_USER_DATA } from '../../support/userData.js';

let backupText;

beforeAll(async () => {
  backupText = await buildBackupText(SAMPLE_USER_DATA);
});

test.each([
  ['a byte order mark', (text) => `\uFEFF${text}`],
  ['Windows line endings', (text) => text.replaceAll('\n', '\r\n')],
  ['indentation', (text) => JSON.stringify(JSON.parse(text), null, 2)],
  ['escaped accents', (text) => text.replaceAll('ñ', '\\u00f1')],
])('reads the same data from a file with %s', async (_description, rewriteText) => {
  expect(await parseBackup(rewriteText(backupText))).toEqual(await parseBackup(backupText));
});

test.each([
  ['an empty file', 'empty', () => ''],
  ['a CSV export', 'notBackup', () => '\uFEFFFecha,Cliente\r\n2027-01-05,Rancho Ficticio'],
  ['other JSON', 'notBackup', () => '{"version":1}'],
  ['JSON null', 'notBackup', () => 'null'],
  ['a truncated file', 'incomplete', (text) => text.slice(0, 900)],
  ['a later version', 'newerVersion', (text) => text.replace('"version":1', '"version":2')],
  ['a changed dose', 'altered', (text) => text.replace('"1.5"', '"7.5"')],
  ['a missing table', 'altered', (text) => text.replace('"sites"', '"plots"')],
])('refuses %s as %s', async (_description, code, rewriteText) => {
  await expect(parseBackup(rewriteText(backupText))).rejects.toMatchObject({ code });
});

test.each([
  ['a negative dose', { dose: '-1' }, 'dose'],
  ['an impossible date', { date: '2027-02-30' }, 'date'],
  ['a repeated id', { id: 'entry-1' }, 'id'],
  ['an unknown client', { clientId: 'client-9' }, 'clientId'],
  ['an unknown site', { siteId: 'site-9' }, 'siteId'],
])('names the table, row and column of %s', async (_description, columns, column) => {
  const text = await buildBackupText({
    clients: [buildClient()],
    logEntries: [buildEntry(), { ...buildEntry({ id: 'entry-2' }), ...columns }],
  });
  await expect(parseBackup(text)).rejects.toMatchObject({
    code: 'invalidRow',
    params: { tableName: 'logEntries', rowNumber: 2, column },
  });
});

test('one changed character is refused or leaves the rows identical', async () => {
  const { tables } = await parseBackup(backupText);
  const character = fc.string({ unit: 'binary-ascii', minLength: 1, maxLength: 1 });
  await fc.assert(
    fc.asyncProperty(fc.nat(backupText.length - 1), character, async (index, replacement) => {
      const text = backupText.slice(0, index) + replacement + backupText.slice(index + 1);
      await parseBackup(text).then(
        (backup) => expect(backup.tables).toEqual(tables),
        (error) => expect(error.name).toBe('BackupFileError'),
      );
    }),
    { seed: 41, numRuns: 2000 },
  );
});
