import fs from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { MAX_FILE_BYTES } from '../../../catalog/read/readSourceFile.js';
import { readTable } from '../../../catalog/read/readTable.js';
import { createTempDirectory, removeDirectory } from '../../support/paths.js';

const FILE_NAME = 'limits.csv';
const COLUMNS = {
  crop_name: { type: 'text', isRequired: true },
  limit: { type: 'decimal' },
};
const CSV_TEXT = 'crop_name,limit\n"Café, ficticio",0.5\nPiña ficticia,\n';
const EXPECTED_ROWS = [
  { crop_name: 'Café, ficticio', limit: '0.5' },
  { crop_name: 'Piña ficticia', limit: null },
];

let directory;

beforeEach(() => {
  directory = createTempDirectory();
});

afterEach(() => removeDirectory(directory));

const readContent = (content, columns = COLUMNS) => {
  fs.writeFileSync(path.join(directory, FILE_NAME), content);
  return readTable(directory, FILE_NAME, columns);
};

const readCells = (column, texts) =>
  readContent(Papa.unparse(texts.map((value) => ({ value }))), { value: column }).map(
    (row) => row.value,
  );

describe('files', () => {
  test.each([
    ['UTF-8', CSV_TEXT],
    ['UTF-8 with a BOM', `\ufeff${CSV_TEXT}`],
    ['UTF-16', iconv.encode(CSV_TEXT, 'utf-16')],
    ['Windows-1252', iconv.encode(CSV_TEXT, 'windows-1252')],
    ['decomposed accents', CSV_TEXT.normalize('NFD')],
    ['mixed line endings', 'crop_name,limit\r\n"Café, ficticio","0.5"\nPiña ficticia,\r'],
    ['semicolons and decimal commas', 'crop_name;limit\nCafé, ficticio;0,5\nPiña ficticia;'],
    ['tabs', 'crop_name\tlimit\nCafé, ficticio\t0.5\nPiña ficticia\t'],
    ['title rows', `sep=,\nLímites; borrador\n,\n${CSV_TEXT}`],
    ['blank rows', `${CSV_TEXT.replace('\n', '\n,\n  \n')},,,\n\n`],
    ['a header in words', CSV_TEXT.replace('crop_name,limit', 'Crop Name , LIMIT')],
    [
      'reordered and unknown columns',
      'limit,note,crop_name,\n.5,x,"Café, ficticio",\n,,Piña ficticia,',
    ],
  ])('reads %s', (_name, content) => {
    expect(readContent(content)).toMatchObject(EXPECTED_ROWS);
  });

  test('reads an ASCII table that has a BOM', () => {
    expect(readContent('\ufeff"crop_name",limit\na,1')).toMatchObject([{ crop_name: 'a' }]);
  });

  test('numbers rows as a spreadsheet does', () => {
    const rows = readContent('Title\n\ncrop_name,limit\n"two\nlines",1\n\nlast,2');

    expect(rows.map((row) => row.rowNumber)).toEqual([4, 6]);
  });

  test('reads an absent optional column as null', () => {
    const columns = { ...COLUMNS, note: { type: 'text', isOptionalColumn: true } };

    expect(readContent(CSV_TEXT, columns)[0].note).toBeNull();
  });

  test('finds a file whose name differs in letter case', () => {
    fs.writeFileSync(path.join(directory, 'Limits.CSV'), CSV_TEXT);

    expect(readTable(directory, FILE_NAME, COLUMNS)).toMatchObject(EXPECTED_ROWS);
  });

  test('reads back any cells with any delimiter', () => {
    const words = fc.constantFrom('a', 'ñ', '"', ',', ';', '1,5', 'x y');
    const cell = fc.string({ unit: words, minLength: 1 });
    const tables = fc.array(fc.record({ first: cell, second: cell }), { minLength: 1 });
    const columns = { first: { type: 'text' }, second: { type: 'text' } };

    fc.assert(
      fc.property(tables, fc.constantFrom(',', ';', '\t'), (rows, delimiter) => {
        expect(readContent(Papa.unparse(rows, { delimiter }), columns)).toMatchObject(rows);
      }),
      { seed: 5 },
    );
  });

  test.each([
    ['an empty file', '', 'limits.csv: the file is empty'],
    ['a binary file', gzipSync(CSV_TEXT), 'limits.csv: the file is not text'],
    ['no header', 'a,1', 'no header with the columns crop_name, limit'],
    ['data above the header', 'a,1\ncrop_name,limit\nz,2', 'row 1: the row looks like data'],
    ['a missing column', 'crop_name\na', 'row 1, column limit: the header lacks this column'],
    [
      'a repeated column',
      'crop_name,limit,Limit',
      'column limit: the header has this column twice',
    ],
    [
      'an unquoted comma',
      'crop_name,limit,note\na,1,5,',
      'row 2: the header has 3 cells and this row has 4',
    ],
    [
      'a missing comma',
      'crop_name,note,limit\na,1',
      'row 2: the header has 3 cells and this row has 2',
    ],
    ['an unclosed quote', 'crop_name,limit\na,1\n"b,2\nc,3', 'row 3: the quotes of a cell'],
    [
      'a blank required cell',
      'crop_name,limit\n ,1',
      'row 2, column crop_name: a value is required',
    ],
    ['Mac Roman', iconv.encode(CSV_TEXT, 'macintosh'), 'wrong encoding'],
    ['an MS-DOS code page', iconv.encode(CSV_TEXT, 'cp850'), 'wrong encoding'],
    ['UTF-8 encoded twice', iconv.decode(Buffer.from(CSV_TEXT), 'windows-1252'), 'wrong encoding'],
    [
      'mixed encodings',
      Buffer.concat([Buffer.from(CSV_TEXT), Buffer.from('Maíz,1', 'latin1')]),
      'wrong encoding',
    ],
    [
      'a character lost in Windows-1252',
      iconv.encode(`${CSV_TEXT}β,1`, 'windows-1252'),
      'row 4, column crop_name: "?" may have lost',
    ],
  ])('refuses %s', (_name, content, expectedMessage) => {
    expect(() => readContent(content)).toThrow(expectedMessage);
  });

  test('refuses any row above the header of a one-column table', () => {
    const columns = { crop_name: COLUMNS.crop_name };

    expect(() => readContent('a\ncrop_name\nz', columns)).toThrow('the row looks like data');
  });

  test('refuses a missing file', () => {
    expect(() => readTable(directory, FILE_NAME, COLUMNS)).toThrow('the file is missing');
  });

  test('refuses a file over the size limit', () => {
    readContent(CSV_TEXT);
    fs.truncateSync(path.join(directory, FILE_NAME), MAX_FILE_BYTES + 1);

    expect(() => readTable(directory, FILE_NAME, COLUMNS)).toThrow('exceeds the limit of 100 MB');
  });
});

describe('cells', () => {
  const text = { type: 'text' };
  const decimal = { type: 'decimal' };
  const date = { type: 'date' };
  const kind = { type: 'enum', values: ['plant', 'animal'] };

  test.each([
    [' 2\u00a0L/ha\n por  ciclo ', '2 L/ha por ciclo', text],
    ['\ufb02ora\u00adción\u200b', 'floración', text],
    ['50 mL/m², 74 µm, lamb’s quarters', '50 mL/m², 74 µm, lamb’s quarters', text],
    ['0,050', '0.05', decimal],
    ['12.0', '12', decimal],
    ['5E-05', '0.00005', decimal],
    ['１２', '12', decimal],
    ['Plant.', 'plant', kind],
    ['04/04/2029', '2029-04-04', date],
  ])('reads %j as %j', (cellText, expected, column) => {
    expect(readCells(column, [cellText])).toEqual([expected]);
  });

  test.each([
    ['1,500', 'can mean 1500 or 1.5', decimal],
    ['-1', 'is not a number', decimal],
    ['0.5 ppm', 'is not a number', decimal],
    ['tree', 'is not one of plant, animal', kind],
    ['05/09/2025', 'can mean 2025-09-05 or 2025-05-09', date],
    ['45030', 'is not a date', date],
    ['#N/A', 'is a spreadsheet error', text],
    ['#¿NOMBRE?', 'is a spreadsheet error', text],
    ['03-jul', 'was converted to a date', text],
    ['Jun-24', 'was converted to a date', text],
    ['dosis\u007f', 'has a control character', text],
  ])('refuses %j, which %s', (cellText, expectedReason, column) => {
    expect(() => readCells(column, [cellText])).toThrow(
      `limits.csv, row 2, column value: ${JSON.stringify(cellText)} ${expectedReason}`,
    );
  });

  test.each([
    ['31/01/2024', '2025-09-05'],
    ['1/31/2024', '2025-05-09'],
  ])('beside %s, 05/09/2025 is %s', (otherDate, expected) => {
    expect(readCells(date, ['05/09/2025', otherDate])).toEqual([expected, '2024-01-31']);
  });

  test('refuses an ambiguous date in a column that mixes both orders', () => {
    expect(() => readCells(date, ['31/01/2024', '1/31/2024', '05/09/2025'])).toThrow('row 4');
  });
});
