import { crc32 } from 'node:zlib';
import fc from 'fast-check';
import {
  getReceivedFraction,
  parsePayload,
  serializePayload,
} from '../../../src/domain/catalog/payload.js';
import { validateCatalog } from '../../../src/domain/catalog/validate.js';
import { buildSmallCatalog, editFirstRow } from '../../support/smallCatalog.js';

const VERSION = 7;
const LONG_CATALOG = buildSmallCatalog(
  VERSION,
  editFirstRow('uses', { method: 'aspersión '.repeat(20_000) }),
);

describe('a payload', () => {
  test('is ASCII and reads back to the same catalog, whatever its text', () =>
    fc.assert(
      fc.asyncProperty(fc.string({ unit: 'binary' }), async (method) => {
        const catalog = buildSmallCatalog(VERSION, editFirstRow('uses', { method }));
        const payloadText = serializePayload(catalog);
        expect(Buffer.byteLength(payloadText)).toBe(payloadText.length);
        expect(await parsePayload(payloadText, VERSION)).toEqual(catalog);
      }),
      { seed: 5 },
    ));

  test("has zlib's CRC-32 of its tables text as the checksum", () => {
    const payloadText = serializePayload(LONG_CATALOG);
    const tablesText = payloadText.split('"tables":')[1].slice(0, -1);
    expect(parseInt(JSON.parse(payloadText).checksum, 16)).toBe(crc32(tablesText));
  });

  test('is refused after any bit of its tables is flipped', () => {
    const payloadText = serializePayload(buildSmallCatalog(VERSION));
    const byteIndex = fc.integer({
      min: payloadText.indexOf('"tables"'),
      max: payloadText.length - 1,
    });
    return fc.assert(
      fc.asyncProperty(byteIndex, fc.nat(7), async (index, bit) => {
        const bytes = Buffer.from(payloadText);
        bytes[index] ^= 1 << bit;
        await expect(parsePayload(bytes.toString(), VERSION)).rejects.toMatchObject({
          code: 'corrupt',
        });
      }),
      { seed: 5, numRuns: 500 },
    );
  });

  test('gives its download progress from its first part', () => {
    const payloadText = serializePayload(LONG_CATALOG);
    expect(getReceivedFraction(payloadText.slice(0, 20))).toBe(0);
    expect(getReceivedFraction(payloadText.slice(0, payloadText.length / 4))).toBeCloseTo(0.25);
    expect(getReceivedFraction(payloadText)).toBe(1);
  });
});

test.each([
  ['table uses is missing', ({ tables }) => delete tables.uses],
  ['uses[1]: expected an array of 20 values', ({ tables }) => tables.uses[1].pop()],
])('validateCatalog reports the structure problem "%s"', async (message, damageCatalog) => {
  const catalog = buildSmallCatalog(VERSION);
  damageCatalog(catalog);
  await expect(validateCatalog(catalog.tables)).rejects.toThrow(message);
});

test.each([
  ['products[0]: tradeName null is required', editFirstRow('products', { tradeName: null })],
  ['uses[0]: doseMax 1.5 is not text', editFirstRow('uses', { doseMax: 1.5 })],
  ['uses[0]: doseMax "1,5" does not match', editFirstRow('uses', { doseMax: '1,5' })],
  ['uses[0]: position "1" is not an integer', editFirstRow('uses', { position: '1' })],
  ['toxCategory "pink" is not one of', editFirstRow('records', { toxCategory: 'pink' })],
  ['pestId "absent" is not an id in pests', editFirstRow('uses', { pestId: 'absent' })],
  ['uses[1]: duplicate (recordId, position)', editFirstRow('uses', { position: 2 })],
  ['products[1]: duplicate (id)', editFirstRow('products', { id: 'fictitious-product-2' })],
  ['Catalog has no products', ({ products }) => products.splice(0)],
])('validateCatalog reports "%s"', async (message, editTables) => {
  const { tables } = buildSmallCatalog(VERSION, editTables);
  await expect(validateCatalog(tables)).rejects.toThrow(message);
});
