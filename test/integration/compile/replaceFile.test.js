import fs from 'node:fs';
import path from 'node:path';
import { replaceFile, replaceTextFile } from '../../../catalog/replaceFile.js';
import { createTempDirectory, removeDirectory } from '../../support/paths.js';

const directory = createTempDirectory();

afterAll(() => removeDirectory(directory));

test('a write that fails midway leaves the previous file and no temporary file', async () => {
  const filePath = path.join(directory, 'catalog.json');
  await replaceTextFile(filePath, 'previous');

  const replacement = replaceFile(filePath, (temporaryPath) => {
    fs.writeFileSync(temporaryPath, 'partial');
    throw new Error('disk full');
  });

  await expect(replacement).rejects.toThrow('disk full');
  expect(fs.readFileSync(filePath, 'utf8')).toBe('previous');
  expect(fs.readdirSync(directory)).toEqual(['catalog.json']);
});
