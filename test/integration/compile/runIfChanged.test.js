import fs from 'node:fs';
import path from 'node:path';
import { runIfChanged } from '../../../dev/runIfChanged.js';
import { createTempDirectory, removeDirectory } from '../../support/paths.js';

let directory;
let task;

const resolvePath = (name) => path.join(directory, name);
const writeFile = (name, text) => fs.writeFileSync(resolvePath(name), text);
const runTask = () =>
  runIfChanged({ inputPaths: [resolvePath('input')], outputPath: resolvePath('output') }, task);

beforeEach(() => {
  directory = createTempDirectory();
  fs.mkdirSync(resolvePath('input'));
  writeFile('input/a.csv', 'first');
  task = jest.fn(() => writeFile('output', 'built'));
});

afterEach(() => removeDirectory(directory));

test('skips the task when nothing changed', () => {
  runTask();
  runTask();
  expect(task).toHaveBeenCalledTimes(1);
});

test.each([
  ['an input is edited', () => writeFile('input/a.csv', 'other')],
  ['an input is added', () => writeFile('input/b.csv', '')],
  ['the output is replaced', () => writeFile('output', 'other')],
  ['the output is deleted', () => fs.rmSync(resolvePath('output'))],
])('runs the task again when %s', (_description, changeFiles) => {
  runTask();
  changeFiles();
  runTask();
  expect(task).toHaveBeenCalledTimes(2);
});

test('runs the task again when an input was edited during it', () => {
  task.mockImplementationOnce(() => writeFile('input/a.csv', 'other'));
  runTask();
  runTask();
  expect(task).toHaveBeenCalledTimes(2);
});

test('runs a failed task again', () => {
  task.mockImplementationOnce(() => {
    throw new Error('Task failed');
  });
  expect(runTask).toThrow('Task failed');
  runTask();
  expect(task).toHaveBeenCalledTimes(2);
});
