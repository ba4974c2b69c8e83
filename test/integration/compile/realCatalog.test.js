import keyBy from 'lodash-es/keyBy.js';
import uniq from 'lodash-es/uniq.js';
import { compileCatalog } from '../../../catalog/compile/compileCatalog.js';
import { readSources } from '../../../catalog/compile/readSources.js';
import { DEFAULT_SOURCES_DIRECTORY } from '../../../catalog/sourcesOption.js';
import { MAIN_PRODUCT_TYPES } from '../../../src/domain/catalog/constants.js';
import { toSearchKey } from '../../../src/domain/text.js';
import { findProducts } from '../../support/fictitiousSources.js';

const sources = readSources(DEFAULT_SOURCES_DIRECTORY);
const { tables, report } = compileCatalog(DEFAULT_SOURCES_DIRECTORY);

const findOmissions = ({ fileName, rowNumber }) =>
  report.omissions.filter((entry) => entry.fileName === fileName && entry.rowNumber === rowNumber);

const searchEntities = (kind, query) =>
  uniq(
    tables.searchTerms
      .filter((term) => term.kind === kind && term.searchKey.includes(toSearchKey(query)))
      .map(({ entityId }) => entityId),
  );

describe('no source row is dropped silently', () => {
  test('every registration is in the catalog or named in the report', () => {
    const registrationKeys = new Set(tables.records.map(({ registrationKey }) => registrationKey));
    const isAccountedFor = (row) => {
      const key = toSearchKey(row.registration_no);
      return (
        registrationKeys.has(key) ||
        findOmissions(row).some(({ message }) => toSearchKey(message).includes(key))
      );
    };
    expect(sources.registry.length).toBeGreaterThan(4000);
    expect(sources.registry.filter((row) => !isAccountedFor(row))).toEqual([]);
  });

  test('every sheet is in the catalog or in the report', () => {
    const isAccountedFor = (row) =>
      findProducts(tables, row.trade_name).some(
        ({ sourceKind }) => sourceKind === 'manufacturerSheet',
      ) || findOmissions(row).length > 0;
    expect(sources.sheets.length).toBeGreaterThan(70);
    expect(sources.sheets.filter((row) => !isAccountedFor(row))).toEqual([]);
  });

  test('every dose is in the catalog or in the report', () => {
    const includedRows = sources.uses.filter((row) => row.dose && findOmissions(row).length === 0);
    expect(tables.uses.filter(({ doseText }) => doseText)).toHaveLength(includedRows.length);
  });
});

describe('coverage', () => {
  test.each(MAIN_PRODUCT_TYPES)('there are %s products', (type) => {
    expect(report.productsByType[type]).toBeGreaterThan(0);
  });

  test('at least 84% of registrations have a resistance group', () => {
    const { count, total } = report.coverage.registrationsWithResistanceGroup;
    expect(count / total).toBeGreaterThanOrEqual(0.84);
  });
});

describe('known products', () => {
  test.each([
    ['Lannate', { toxCategory: 'red' }],
    ['Decis Forte', { toxCategory: 'yellow' }],
    ['Amistar', { toxCategory: 'blue' }],
    ['Exalt', { toxCategory: 'green' }],
    ['Defensa', { toxCategory: 'blue', toxNotice: 'sourcesDisagree', holderId: 'corteva-mx' }],
    ['Tordon 101', { toxCategory: 'blue', toxNotice: 'sourcesDisagree' }],
    ['Kuzor 400 EC', { formulationId: 'EC' }],
    ['Azimut Act', { ingredientSummary: 'Azoxistrobina + Tebuconazol' }],
    ['Rackso', { id: expect.stringMatching(/^racso-/), hasUseTable: 1 }],
    ['Dominex 5CS', { isUnlisted: 1, toxCategory: 'none' }],
    ['Cruiser Advance', { groups: ['IRAC 4A', 'FRAC 12', 'FRAC 4', 'FRAC 1'], hasAllGroups: 1 }],
    ['NemaRoot', { registrationNo: 'RSCO-NEMA-0907-X0003-002-005', types: ['nematicide'] }],
    [
      'Faena Fuerte con Transorb 360',
      { groups: ['HRAC 9'], formulationId: 'SL', reentryHours: '4' },
    ],
  ])('%s', (tradeName, expected) => {
    expect(findProducts(tables, tradeName)).toContainEqual(expect.objectContaining(expected));
  });

  test.each(['Agry-Gent Plus 800 PH', 'Coboxy'])('%s is a WP fungicide for jitomate', (name) => {
    const [product] = findProducts(tables, name);
    expect(product).toMatchObject({ types: ['fungicide'], formulationId: 'WP' });
    expect(product.uses.map(({ cropId }) => cropId)).toContain('jitomate');
  });

  test('no name that ends in EC or CE has another formulation', () => {
    const recordsById = keyBy(tables.records, 'id');
    const formulationIds = tables.products
      .filter(({ tradeName }) => /[\d ](E\.?C|C\.?E)\.?$/.test(tradeName))
      .map(({ recordId }) => recordsById[recordId].formulationId);
    expect(uniq(formulationIds.filter(Boolean))).toEqual(['EC']);
  });

  test('every methyl bromide registration is red', () => {
    const records = tables.records.filter(({ registrationNo }) =>
      registrationNo?.startsWith('RSCO-FUMI-0401'),
    );
    expect(uniq(records.map(({ toxCategory }) => toxCategory))).toEqual(['red']);
  });

  test('only the four class codes that contradict their ingredients are corrected', () => {
    const messages = report.conflicts
      .map(({ message }) => message)
      .filter((message) => message.includes('class code'));
    expect(messages.sort()).toEqual([
      expect.stringMatching(/INAC-0222-0536.*herbicide$/),
      expect.stringMatching(/MEZC-HEDE-0115-0177-X0045.*insecticide$/),
      expect.stringMatching(/MEZC-HEDE-1301G-X0025.*fungicide$/),
      expect.stringMatching(/MEZC-INAC-1229-0681.*herbicide$/),
    ]);
  });

  test('no trade name keeps a trademark sign or joins several names', () => {
    const pattern = /[®™*"“”|]|y\/o|, (?!4-D)|\p{L}{3} ?\/|^\W|\s\s/iu;
    const names = tables.products.map(({ tradeName }) => tradeName.normalize('NFD'));
    expect(names.filter((name) => pattern.test(name))).toEqual([]);
  });
});

describe('search terms', () => {
  test.each([
    ['crop', 'tomatillo', ['tomate-de-cascara']],
    ['crop', 'tomate', ['jitomate', 'tomate', 'tomate-de-cascara']],
    ['crop', 'tomato', ['jitomate']],
    ['crop', 'aguacatero', ['aguacate']],
    ['pest', 'spodoptera frugiperda', ['spodoptera-frugiperda']],
    ['pest', 'gusano elotero', ['helicoverpa-zea']],
    ['ingredient', 'glyphosate', ['glifosato']],
    ['prohibition', 'carbofuran', ['carbofurano']],
  ])('%s "%s"', (kind, query, expectedIds) => {
    expect(searchEntities(kind, query)).toEqual(expectedIds);
  });
});
