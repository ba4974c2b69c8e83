import mapValues from 'lodash-es/mapValues.js';
import times from 'lodash-es/times.js';
import { createRandom, pickRandom } from '../../bench/measure.js';
import { shiftLocalDate } from '../../src/domain/dates.js';
import { deriveEntryColumns, toClientNameKey } from '../../src/domain/logbook/derivedColumns.js';
import { entryRowSchema } from '../../src/domain/logbook/rowSchemas.js';
import { insertRows } from '../../src/services/database/sql.js';

const TIMESTAMPS = { createdAt: '2027-01-01T12:00:00.000Z', updatedAt: '2027-01-01T12:00:00.000Z' };
const NULL_ENTRY_COLUMNS = mapValues(entryRowSchema.shape, () => null);
const SEEDED_PRODUCT_COUNT = 60;

/** The columns that make `buildEntry` a cattle treatment. */
export const CATTLE_COLUMNS = {
  treatmentKind: 'animals',
  cropText: 'Bovinos',
  dose: '2',
  doseUnit: 'mL/L',
  treatedQuantity: '85',
  treatedUnit: 'head',
  totalProduct: '680',
  totalUnit: 'mL',
  waterL: '340',
  reentryHours: null,
  preHarvestDays: null,
  meatWithdrawalDays: '28',
  milkWithdrawalDays: 'never',
};

/** Builds a stored client row. */
export const buildClient = ({ name = 'Rancho Ficticio', ...columns } = {}) => ({
  id: 'client-1',
  name,
  nameKey: toClientNameKey(name),
  kind: 'ranch',
  notes: null,
  ...TIMESTAMPS,
  ...columns,
});

/** Builds a stored site row, by default of `buildClient()`. */
export const buildSite = (columns) => ({
  id: 'site-1',
  clientId: 'client-1',
  name: 'Lote Ficticio',
  areaHa: '4',
  ...TIMESTAMPS,
  ...columns,
});

/** Builds a stored entry row, by default of `buildClient()`, with a typed product and no site. */
export const buildEntry = (columns) => {
  const entry = {
    ...NULL_ENTRY_COLUMNS,
    id: 'entry-1',
    clientId: 'client-1',
    date: '2027-01-05',
    treatmentKind: 'crop',
    cropText: 'Maíz',
    tradeName: 'Producto Ficticio',
    dose: '1.5',
    doseUnit: 'L/ha',
    treatedQuantity: '4',
    treatedUnit: 'ha',
    totalProduct: '6',
    totalUnit: 'L',
    reentryHours: '12',
    preHarvestDays: '7',
    ...TIMESTAMPS,
    ...columns,
  };
  return { ...entry, ...deriveEntryColumns(entry) };
};

/** Inserts built rows into `userDb` in one transaction. */
export const insertLogbook = (userDb, { clients = [], sites = [], entries = [] }) =>
  userDb.transaction(async (transaction) => {
    for (const [tableName, rows] of Object.entries({ clients, sites, logEntries: entries })) {
      if (rows.length === 0) continue;
      const columnNames = Object.keys(rows[0]);
      const rowArrays = rows.map((row) => columnNames.map((columnName) => row[columnName]));
      await insertRows(transaction, tableName, columnNames, rowArrays);
    }
  });

/** Of every ten products, one is for cattle and three have an unknown pre-harvest interval. */
const buildProductColumns = (index, random) => ({
  productId: `fictitious-product-${index}`,
  tradeName: `Producto Ficticio ${index}`,
  registrationNo: `FICTICIO-${index}`,
  ingredients: `Ingrediente ficticio ${index} 250 g/L`,
  resistanceGroups: `IRAC ${(index % 12) + 1}`,
  rotationKeys: `IRAC ${(index % 12) + 1}`,
  toxCategory: pickRandom(['red', 'yellow', 'blue', 'green'], random),
  reentryHours: pickRandom(['4', '12', '24', '48'], random),
  preHarvestDays: index % 10 < 3 ? null : pickRandom(['noLimit', '0', '7', '14', '90'], random),
  ...(index % 10 === 9 && CATTLE_COLUMNS),
});

/** Builds amounts that agree with the dose of `product`: whole animals, or quarters of a hectare. */
const buildAmountColumns = (product, entryIndex) => {
  const count = (entryIndex % 400) + 1;
  const areaHa = count / 4;
  const amounts =
    product.treatedUnit === 'head'
      ? { treatedQuantity: count, totalProduct: count * 8, waterL: count * 4 }
      : { treatedQuantity: areaHa, totalProduct: areaHa * 1.5, waterL: areaHa * 200 };
  return mapValues(amounts, String);
};

/**
 * Builds a reproducible logbook, `{clients, sites, entries}`. The entries are spread evenly over the
 * `dayCount` days that end on `lastDate`.
 */
export const buildLogbook = ({
  entryCount,
  clientCount = 1,
  sitesPerClient = 8,
  lastDate = '2027-01-05',
  dayCount = 5 * 365,
  seed = 1,
}) => {
  const random = createRandom(seed);
  const products = times(SEEDED_PRODUCT_COUNT, (index) => buildProductColumns(index, random));
  const clients = times(clientCount, (index) =>
    buildClient({ id: `client-${index + 1}`, name: `Rancho Ficticio ${index + 1}` }),
  );
  const sites = clients.flatMap(({ id: clientId }) =>
    times(sitesPerClient, (index) =>
      buildSite({ id: `${clientId}-site-${index + 1}`, clientId, name: `Lote ${index + 1}` }),
    ),
  );
  const entries = times(entryCount, (index) => {
    const site = pickRandom(sites, random);
    const ageDays = Math.floor(((entryCount - 1 - index) * dayCount) / entryCount);
    const product = pickRandom(products, random);
    return buildEntry({
      ...product,
      ...buildAmountColumns(product, index),
      id: `entry-${index + 1}`,
      clientId: site.clientId,
      siteId: random() < 0.05 ? null : site.id,
      date: shiftLocalDate(lastDate, -ageDays),
      endTime: pickRandom([null, '09:30', '18:00'], random),
      pestText: 'Plaga ficticia',
      applicator: 'Cuadrilla 1',
      notes: pickRandom([null, `Viento ligero, sin lluvia. Orden ${index + 1}.`], random),
    });
  });
  return { clients, sites, entries };
};

/** Inserts `buildLogbook(options)` into `userDb` and returns it. */
export const seedLogbook = async (userDb, options) => {
  const logbook = buildLogbook(options);
  await insertLogbook(userDb, logbook);
  return logbook;
};
