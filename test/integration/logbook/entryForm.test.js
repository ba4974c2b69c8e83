import fs from 'node:fs';
import { CATALOG_TABLES } from '../../../src/domain/catalog/tables.js';
import { createEntrySchema } from '../../../src/domain/logbook/formSchemas.js';
import { getNewEntryValues } from '../../../src/domain/logbook/initialFormValues.js';
import { entryRowSchema } from '../../../src/domain/logbook/rowSchemas.js';
import { loadCatalog } from '../../../src/services/catalog/loadCatalog.js';
import { getEntry, saveEntry } from '../../../src/services/logbook/entries.js';
import {
  loadEntryFormValues,
  loadProductAndCrop,
} from '../../../src/services/logbook/entryFormData.js';
import { buildClient, buildEntry, buildSite, insertLogbook } from '../../support/logbookFactory.js';
import { REAL_PAYLOAD_PATH } from '../../support/paths.js';
import { createTestContext } from '../../support/testContext.js';

const TODAY = '2027-01-20';

let context;

beforeEach(async () => {
  context = await createTestContext({ clock: { now: () => new Date(`${TODAY}T12:00`) } });
  await insertLogbook(context.userDb, { clients: [buildClient()] });
});

const findUse = (condition) =>
  context.catalog.queryOne(
    `SELECT products.id AS productId, uses.id AS useId, tradeName
    FROM uses JOIN products ON products.recordId = uses.recordId WHERE ${condition}`,
  );

/** Opens the form with `params`, applies `changes`, saves, and returns the stored entry. */
const submitForm = async (params, changes) => {
  const values = { ...(await loadEntryFormValues(context, params)), ...changes };
  const columns = createEntrySchema(values, TODAY).parse(values);
  const id = params.isRepeat ? undefined : params.entryId;
  return getEntry(context, await saveEntry(context, { ...columns, id }));
};

/** Replaces the catalog with one in which `oldValue` of a column becomes `newValue`. */
const updateCatalog = (tableName, columnName, oldValue, newValue) => {
  const payload = JSON.parse(fs.readFileSync(REAL_PAYLOAD_PATH, 'utf8'));
  const columnIndex = Object.keys(CATALOG_TABLES[tableName].columns).indexOf(columnName);
  for (const row of payload.tables[tableName]) {
    if (row[columnIndex] === oldValue) row[columnIndex] = newValue;
  }
  const version = payload.version + 1;
  return context.catalog.replace((database) => loadCatalog(database, { ...payload, version }));
};

test('350 mL/ha on 2 ha is still 700 mL after the note is edited twice', async () => {
  const draft = { dose: '350', doseUnit: 'mL/ha', treatedQuantity: '2' };
  const entry = await submitForm({ draft }, { tradeName: 'Producto Ficticio' });
  await submitForm({ entryId: entry.id }, { notes: 'Primera' });
  const editedEntry = await submitForm({ entryId: entry.id }, { notes: 'Segunda' });
  expect(editedEntry).toEqual({
    ...entry,
    ...draft,
    totalProduct: '700',
    totalUnit: 'mL',
    notes: 'Segunda',
  });
});

test('a typed product saves its total, has no product id and is not withdrawn', async () => {
  const entry = await submitForm(
    { draft: { dose: '2', treatedQuantity: '1.5' } },
    { tradeName: 'Jabón de la casa' },
  );
  expect(entry).toMatchObject({
    totalProduct: '3',
    totalUnit: 'L',
    productId: null,
    isWithdrawn: false,
  });
});

test('a use row fills in the snapshot, crop, pest, dose and intervals', async () => {
  const params = await findUse("tradeName = 'Laudis' AND pestName = 'Quelite'");
  expect(await loadEntryFormValues(context, params)).toMatchObject({
    clientId: 'client-1',
    tradeName: 'Laudis',
    ingredients: 'Tembotrione 420 g/L',
    resistanceGroups: 'HRAC 27',
    toxCategory: 'blue',
    cropText: 'Maíz',
    pestText: 'Quelite',
    dose: '300',
    doseUnit: 'mL/ha',
    reentryHours: '12',
    preHarvestDays: '90',
    preHarvestText: '90 para grano; 47 para forraje',
  });
});

test.each([
  [
    'Endectoplex TF',
    {
      treatmentKind: 'animals',
      treatedUnit: 'head',
      meatWithdrawalDays: '28',
      milkWithdrawalDays: 'never',
    },
  ],
  ['Defensa NF', { treatmentKind: 'pasture', grazingDays: '7' }],
])('a use of %s gives %j', async (tradeName, expectedValues) => {
  const params = await findUse(`tradeName = '${tradeName}'`);
  expect(await loadEntryFormValues(context, params)).toMatchObject(expectedValues);
});

test('no client is preselected when there are several', async () => {
  await insertLogbook(context.userDb, { clients: [buildClient({ id: 'client-2', name: 'Otro' })] });
  expect((await loadEntryFormValues(context, {})).clientId).toBe('');
});

test.each([
  [undefined, 'site-1'],
  [null, ''],
])('for a client with one site, the siteId param %s selects %j', async (siteId, expectedId) => {
  await insertLogbook(context.userDb, { sites: [buildSite()] });
  expect((await loadEntryFormValues(context, { siteId })).siteId).toBe(expectedId);
});

test('every use in the catalog gives a form that saves a valid stored row', async () => {
  const productIds = await context.catalog.query(
    'SELECT id AS productId FROM products WHERE recordId IN (SELECT id FROM records WHERE hasUseTable)',
  );
  const draft = { dose: '1', treatedQuantity: '3', liveWeightKg: '350', waterL: '200' };
  expect(productIds.length).toBeGreaterThan(0);
  for (const ids of productIds) {
    const { product } = await loadProductAndCrop(context.catalog, ids);
    for (const { id: useId } of product.uses) {
      const values = getNewEntryValues({
        today: TODAY,
        clientId: 'client-1',
        product,
        useId,
        draft,
      });
      const row = buildEntry(createEntrySchema(values, TODAY).parse(values));
      expect(entryRowSchema.safeParse(row).error).toBeUndefined();
    }
  }
});

describe('after a catalog update', () => {
  let entry;

  beforeEach(async () => {
    const use = await findUse("preHarvestDays = '7' AND doseBasis = 'hectare'");
    entry = await submitForm({ ...use, draft: { treatedQuantity: '2' } });
  });

  test('an entry saved with 7 days keeps them, also through an edit', async () => {
    await updateCatalog('uses', 'preHarvestDays', '7', '3');
    expect((await submitForm({ entryId: entry.id }, { notes: 'Editada' })).preHarvestDays).toBe(
      '7',
    );
  });

  test('repeating that entry reads the new 3 days', async () => {
    await updateCatalog('uses', 'preHarvestDays', '7', '3');
    expect((await submitForm({ entryId: entry.id, isRepeat: true })).preHarvestDays).toBe('3');
  });

  test('an entry of a removed product is unchanged but marked as withdrawn', async () => {
    await updateCatalog('products', 'id', entry.productId, 'fictitious-replacement');
    expect(await getEntry(context, entry.id)).toEqual({ ...entry, isWithdrawn: true });
  });
});
