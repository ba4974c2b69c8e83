import {
  compileFictitiousSources,
  createRegistryRow,
  createSheetRow,
  createUseRow,
  findProducts,
  REGISTRATION_NO,
} from '../../support/fictitiousSources.js';

const OTHER_NUMBER = 'RSCO-HEDE-9999-X9002-375-41.0';

const compileSheet = (overrides, otherTables) => {
  const result = compileFictitiousSources({ sheets: [createSheetRow(overrides)], ...otherTables });
  const record = result.tables.records.find(({ sourceKind }) => sourceKind === 'manufacturerSheet');
  return { ...result, record };
};

const compileUses = (...rows) => compileSheet({}, { uses: rows.map(createUseRow) });

describe('joining a sheet', () => {
  test('a sheet replaces the registry entry of its name and keeps its id', () => {
    const { id } = compileFictitiousSources().product;
    const { tables, record } = compileSheet({ trade_name: 'Fictício®' });
    expect(tables.products).toMatchObject([{ id, tradeName: 'Fictício', recordId: record.id }]);
  });

  test('sheet-names.csv joins another spelling of the name', () => {
    const { tables } = compileSheet(
      { trade_name: 'Fiktisio 36 SL' },
      {
        sheetNames: [
          {
            registration_no: REGISTRATION_NO,
            sheet_name: 'Fiktisio 36 SL',
            registry_name: 'FICTICIO',
          },
        ],
      },
    );
    expect(tables.products).toMatchObject([{ id: compileFictitiousSources().product.id }]);
  });

  test('other names of the registration do not get its doses', () => {
    const registry = [createRegistryRow({ trade_names: 'FICTICIO|OTRO FICTICIO' })];
    const { tables } = compileSheet({}, { registry, uses: [createUseRow()] });
    expect(findProducts(tables, 'Otro Ficticio')).toMatchObject([{ hasUseTable: 0, uses: [] }]);
  });

  test.each([
    ['5', '4', { toxCategory: 'blue', toxPublished: '4', toxNotice: 'sourcesDisagree' }],
    ['4', '5', { toxCategory: 'blue', toxPublished: '4', toxNotice: null }],
  ])(
    'other names take the more hazardous of registry %s and sheet %s',
    (registryCategory, sheetCategory, expected) => {
      const registry = [
        createRegistryRow({
          trade_names: 'FICTICIO|OTRO FICTICIO',
          tox_category: registryCategory,
        }),
      ];
      const { tables } = compileSheet({ tox_category: sheetCategory }, { registry });
      expect(findProducts(tables, 'Otro Ficticio')).toMatchObject([expected]);
    },
  );

  test('the seller is the company, and the registration holder is kept', () => {
    expect(compileSheet({ company: 'Vendedora Ficticia SA de CV' }).record).toMatchObject({
      companyId: 'vendedora-ficticia',
      holderId: 'empresa-ficticia',
    });
  });

  test('a sheet without a number joins the only registration of its name', () => {
    expect(compileSheet({ registration_no: '' }).record.registrationNo).toBe(REGISTRATION_NO);
  });

  test('a name under two registrations stays unjoined, with the more hazardous category', () => {
    const registry = [
      createRegistryRow(),
      createRegistryRow({ registration_no: OTHER_NUMBER, tox_category: '3' }),
    ];
    expect(compileSheet({ registration_no: '' }, { registry }).record).toMatchObject({
      registrationNo: null,
      toxCategory: 'yellow',
      toxNotice: 'ambiguousName',
      isUnlisted: 0,
    });
  });

  test.each([{ type: 'fertilizer', ingredients: '' }, { ingredients: 'Dicamba|480|g/L' }])(
    'a name alone does not join a different product: %j',
    (overrides) => {
      expect(compileSheet({ registration_no: '', ...overrides }).record.registrationNo).toBeNull();
    },
  );

  test.each([
    [{}, 1],
    [{ type: 'fertilizer' }, 0],
    [{ use_scope: 'urban' }, 0],
  ])('with a number outside the list, %j has isUnlisted %i', (overrides, isUnlisted) => {
    const { record } = compileSheet({ registration_no: OTHER_NUMBER, ...overrides });
    expect(record).toMatchObject({ isUnlisted, listedOn: null });
  });

  test('the registration completes a partial composition', () => {
    const registry = [createRegistryRow({ ingredients: 'GLIFOSATO; DICAMBA' })];
    const { record } = compileSheet({ ingredients: 'Glifosato||' }, { registry });
    expect(record).toMatchObject({ compositionKey: 'dicamba+glifosato', hasPartialComposition: 0 });
  });

  test('an unjoined partial composition claims neither all ingredients nor all groups', () => {
    const { record } = compileSheet({ registration_no: OTHER_NUMBER, ingredients: 'Glifosato||' });
    expect(record).toMatchObject({
      hasPartialComposition: 1,
      compositionKey: null,
      hasAllGroups: 0,
    });
  });
});

describe('sheet cells as editors type them', () => {
  const CLEAN_CELLS = { tox_category: '4', formulation: 'WP', reentry_hours: '12' };

  test.each([
    { registration_no: ` ${REGISTRATION_NO.toLowerCase().replaceAll('-', ' – ')}` },
    { company: 'EMPRESA FICTÍCIA S. de R.L. de C.V.' },
    { type: 'Herbicida', use_scope: 'Uso agrícola' },
    { tox_category: 'Categoría 4, banda azul' },
    { formulation: 'polvo humectable (PH)' },
    { reentry_hours: '12 horas' },
    { ingredients: 'Glifosato | 360,0 | gr/lt;' },
    { ingredients: 'Glifosato 360 g/l' },
  ])('%j gives the clean result', (overrides) => {
    const { tables, report } = compileSheet({ ...CLEAN_CELLS, ...overrides });
    expect(tables).toEqual(compileSheet(CLEAN_CELLS).tables);
    expect(report.warnings).toEqual([]);
  });

  test.each([
    ['type', 'herbisida', 'herbicide, fungicide'],
    ['use_scope', 'campo', 'agricultural, urban, livestock'],
    ['tox_category', 'Peligro', 'no band colour'],
    ['reentry_hours', 'al secar', 'number of hours'],
    ['ingredients', 'Glifosato|1,500|g/L', 'write 1500 or 1.5'],
    ['ingredients', 'Glifosato|360', 'name|concentration|unit'],
    ['ingredients', 'Glifosato||, Dicamba||', 'separate ingredients with ";"'],
    ['ingredients', 'Glifosato|0|%', 'greater than 0'],
    ['ingredients', 'Glifosato|360|%', 'exceeds 100 %'],
    ['company', '-', 'a value is required'],
  ])('%s "%s" is an error that names the cell and the fix', (columnName, text, fix) => {
    const compile = () => compileSheet({ [columnName]: text });
    expect(compile).toThrow(`sheets.csv, row 2, column ${columnName}:`);
    expect(compile).toThrow(fix);
  });

  test('a second sheet of one product is an error', () => {
    const sheets = [createSheetRow(), createSheetRow({ registration_no: '' })];
    expect(() => compileFictitiousSources({ sheets })).toThrow(/row 3.*same product as row 2/);
  });
});

describe('use rows', () => {
  test.each([
    ['AGUACATERO', 'aguacate'],
    ['jitomates', 'jitomate'],
    ['Tomate', 'tomate'],
    ['tomate verde', 'tomate-de-cascara'],
    ['Algodonero genéticamente modificado tolerante a glifosato', 'algodon-tolerante-a-glifosato'],
  ])('crop %s is %s', (crop, cropId) => {
    expect(compileUses({ crop }).product.uses).toMatchObject([{ cropId }]);
  });

  test('the corrected scientific name identifies a pest, whatever its common name', () => {
    const { tables } = compileUses(
      { pest_common: 'Pulgón', pest_scientific: 'Aphis gossipii' },
      { pest_common: 'Pulgón del melón', pest_scientific: 'APHIS GOSSYPII' },
      { pest_common: 'Pulgón', pest_scientific: 'Myzus persicae' },
    );
    expect(tables.pests.map(({ id }) => id)).toEqual(['aphis-gossypii', 'myzus-persicae']);
  });

  test('a dash or N/A is a blank', () => {
    const { tables } = compileUses({
      pest_common: '-',
      pest_scientific: 'N/A',
      withdrawal: 'No aplica',
    });
    expect(tables).toEqual(compileUses({}).tables);
  });

  test.each([
    ['crop', 'Sorgho', 'closest: "Sorgo"'],
    ['pest_scientific', 'Spodoptera frujiperda', 'closest: "Spodoptera frugiperda"'],
    ['pest_common', 'Bicho ficticio', 'fill in pest_scientific'],
    ['dose', '1,500 mL/ha', 'never pre-filled'],
    ['preharvest_days', '3 meses', '90 para grano'],
  ])('%s "%s" is kept, with a warning that names the cell', (columnName, text, hint) => {
    const { product, report } = compileUses({ [columnName]: text });
    expect(product.uses).toHaveLength(1);
    expect(report.warnings).toEqual([
      { fileName: 'uses.csv', rowNumber: 2, columnName, message: expect.stringContaining(hint) },
    ]);
  });

  test.each([
    ['trade_name', 'Ficticia'],
    ['registration_no', OTHER_NUMBER],
    ['crop', 'Maíz, sorgo'],
    ['crop', 'Maíz y sorgo'],
  ])('%s "%s" is an error that names the cell', (columnName, text) => {
    expect(() => compileUses({ [columnName]: text })).toThrow(
      `uses.csv, row 2, column ${columnName}:`,
    );
  });

  test('a use keeps its id when its dose and interval change and a row is inserted before it', () => {
    const [use] = compileUses({}).product.uses;
    const { product } = compileUses(
      { timing: 'En presiembra' },
      { dose: '3 L/ha', preharvest_days: '7' },
    );
    expect(product.uses[1]).toMatchObject({ id: use.id, doseMin: '3' });
  });

  test('rows that differ only in their dose have different ids', () => {
    const [first, second] = compileUses({}, { dose: '3 L/ha' }).product.uses;
    expect(first.id).not.toBe(second.id);
  });
});
