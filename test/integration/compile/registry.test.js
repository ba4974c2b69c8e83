import {
  compileFictitiousSources,
  createRegistryRow,
  createSheetRow,
  createUseRow,
  findProducts,
} from '../../support/fictitiousSources.js';

const OTHER_ROW = createRegistryRow({
  registration_no: 'RSCO-HEDE-9999-X9002-375-41.0',
  trade_names: 'OTRO FICTICIO',
});

const compileRow = (overrides) =>
  compileFictitiousSources({ registry: [createRegistryRow(overrides), OTHER_ROW] });

describe('types and groups', () => {
  test.each([
    ['INAC-9999', 'ABAMECTINA', ['insecticide', 'acaricide'], ['IRAC 6']],
    ['INAC-9999', 'PROPARGITE', ['acaricide'], ['IRAC 12C']],
    ['NEMA-9999', 'ABAMECTINA', ['nematicide'], ['IRAC 6']],
    ['FUNG-9999', 'AZUFRE', ['fungicide'], ['FRAC M 02']],
    ['FUNG-9999', 'GENTAMICINA', ['fungicide'], []],
    ['HEDE-9999', 'Ácido pelargónico', ['herbicide'], []],
    ['INAC-9999', '2,4-D', ['herbicide'], ['HRAC 4']],
    ['FUMI-9999', 'FOSFURO DE ALUMINIO', ['other'], ['IRAC 24A']],
    ['MEZC-1699', 'FLUDIOXONIL; TIAMETOXAM', ['fungicide', 'insecticide'], ['FRAC 12', 'IRAC 4A']],
    ['MEZC-1199', 'IMIDACLOPRID; TEBUCONAZOL', ['insecticide'], ['IRAC 4A', 'FRAC 3']],
    ['MEZC-1399', 'FLUDIOXONIL; TIAMETOXAM', ['fungicide'], ['FRAC 12', 'IRAC 4A']],
  ])('%s with %s', (prefix, ingredients, types, groups) => {
    const { product } = compileRow({ registration_no: `RSCO-${prefix}-301-009-020`, ingredients });
    expect(product).toMatchObject({ types, groups });
  });

  test('a mixture with an ingredient of unknown group does not have all groups', () => {
    expect(compileRow({ ingredients: 'GLIFOSATO; MSMA' }).product.hasAllGroups).toBe(0);
  });
});

describe('formulation', () => {
  test.each([
    ['FICTICIO 80% P.H.', '009', 'WP', 'tradeName'],
    ['FICTICIO 5G', '999', 'GR', 'tradeName'],
    ['FICTICIO 280 G/L', '999', null, null],
    ['FICTICIO 150 CS', '375', 'SL', 'tradeName'],
    ['FICTICIO 150 CS', '999', null, null],
    ['FICTICIO-PH', '375', 'SL', 'registrationNo'],
    ['FICTICIO 12G', '034', 'WG', 'registrationNo'],
    ['FICTICIO 720 SC', '375', 'SL', 'registrationNo'],
    ['FICTICIO PLUS', '02', 'WP', 'registrationNo'],
  ])('%s with code %s is %s', (name, code, formulationId, formulationOrigin) => {
    const { product } = compileRow({
      registration_no: `RSCO-HEDE-9999-301-${code}-020`,
      trade_names: `FICTICIO|${name}`,
    });
    expect(product).toMatchObject({ formulationId, formulationOrigin });
  });

  test.each([
    ['Ficticio 40 EC', 'OTRO 40 SC|OTRO 400 SC', '064', 'EC'],
    ['Ficticio CE', 'OTRO', '375', null],
    ['Ficticio 75 G', 'OTRO 75 PH', '002', null],
    ['Ficticio 720 SC', 'OTRO', '375', null],
    ['Ficticio 200 SC', 'OTRO 200 SL', '999', null],
    ['Ficticio', 'OTRO 200 SC', '999', null],
    ['Ficticio 200 SC', 'OTRO 200 SL', '064', 'SC'],
    ['Ficticio 150 CS', 'OTRO 150 SL', '999', 'SL'],
  ])('%s beside %s with code %s is %s', (name, otherNames, code, formulationId) => {
    const { tables } = compileRow({
      registration_no: `RSCO-HEDE-9999-301-${code}-020`,
      trade_names: `${otherNames}|${name}`,
    });
    expect(findProducts(tables, name)).toMatchObject([{ formulationId }]);
  });

  test('a code matches after a spreadsheet drops its leading zeros', () => {
    const { product } = compileFictitiousSources({
      registry: [createRegistryRow({ registration_no: 'RSCO-HEDE-9999-301-002-020' })],
      formulationCodes: [{ code: '2', formulation: 'ph' }],
    });
    expect(product.formulationId).toBe('WP');
  });
});

describe('ingredients', () => {
  test.each([
    ['005', 'FICTICIO 0.005', null],
    ['001', 'FICTICIO 0.5%', null],
    ['0.005', 'FICTICIO 0.005', '0.005'],
    ['010', 'FICTICIO 10.4 EC', '10'],
  ])('a number ending %s with the name %s gives %s', (segment, name, concentration) => {
    const { product } = compileRow({
      registration_no: `RSCO-HEDE-9999-301-033-${segment}`,
      trade_names: `FICTICIO|${name}`,
    });
    expect(product.ingredients).toMatchObject([{ concentration }]);
  });

  test('a sole ingredient takes its concentration from the number', () => {
    expect(compileRow().product.ingredients).toMatchObject([
      { concentration: '41', concentrationUnit: '%', concentrationOrigin: 'registrationNo' },
    ]);
  });

  test.each([
    { ingredients: 'GLIFOSATO; DICAMBA' },
    { ingredients: 'EXTRACTO DE MANZANILLA Y RUDA' },
    { registration_no: 'RSCO-MEZC-1299-301-375-041' },
  ])('a mixture takes no concentration from the number: %j', (overrides) => {
    expect(compileRow(overrides).product.ingredients[0].concentration).toBeNull();
  });

  test('an unknown spelling is shown as printed and reported', () => {
    const { product, report } = compileRow({ ingredients: 'FICTIZOL' });
    expect(product).toMatchObject({ ingredientSummary: 'FICTIZOL', compositionKey: null });
    expect(report.warnings).toMatchObject([
      { fileName: 'registry.csv', rowNumber: 2, columnName: 'ingredients' },
    ]);
  });

  test.each([
    { ingredients: 'GLIFOSATO (USO RESTRINGIDO)' },
    { uses: 'HERBICIDA DE USO RESTRINGIDO.' },
  ])('%j restricts the record, and marks the other records of its ingredient', (overrides) => {
    const { tables } = compileRow(overrides);
    expect(tables.records.map(({ restrictedUse }) => restrictedUse)).toEqual([
      'record',
      'ingredient',
    ]);
  });

  test('a prohibition marks its own ingredient and no similar name', () => {
    const { tables } = compileRow({ ingredients: '2,4-D; 2,4-DB; CARBOFURAN' });
    const prohibited = tables.ingredients.filter(({ prohibitedSince }) => prohibitedSince);
    expect(prohibited.map(({ id }) => id)).toEqual(['2-4-db', 'carbofurano']);
  });
});

describe('a refreshed registry', () => {
  test.each([
    [{ validity: 'Cancelado' }, 'validity is "Cancelado"'],
    [{ validity: 'Revocado' }, 'validity is "Revocado"'],
    [{ validity: '30 DE MARZO DE 2016' }, 'expired on 2016-03-30'],
    [{ uses: 'PARA PLANTAS FORMULADORAS EXCLUSIVAMENTE' }, 'technical-grade'],
    [{ uses: 'EXCLUSIVAMENTE PARA EXPORTACIÓN' }, 'for export only'],
    [{ trade_names: '*****' }, 'no trade name'],
    [{ company: '' }, 'no company'],
  ])('omits and reports %j', (overrides, reason) => {
    const { product, report } = compileRow(overrides);
    expect(product).toBeUndefined();
    expect(report.omissions).toMatchObject([
      { rowNumber: 2, message: expect.stringContaining(reason) },
    ]);
  });

  test.each([
    ['tox_category', '6', { toxCategory: 'none' }],
    ['validity', '20', { validUntil: null }],
  ])('keeps and reports a row whose %s is "%s"', (columnName, text, expected) => {
    const { product, report } = compileRow({ [columnName]: text });
    expect(product).toMatchObject(expected);
    expect(report.warnings).toMatchObject([{ rowNumber: 2, columnName }]);
  });

  test('keeps the expiry date of a registration in force', () => {
    expect(compileRow({ validity: '05/04/2029' }).product.validUntil).toBe('2029-04-05');
  });

  test.each([
    ['RSCO-URB-INAC-999-301-009-020', 'urban'],
    ['RSCO-DOM-MEZC-1199-301-009-020', 'urban'],
    ['RSCO-PEC-INAC-999-301-009-020', 'livestock'],
  ])('%s has the scope %s', (registrationNo, scope) => {
    const { product } = compileRow({ registration_no: registrationNo, ingredients: 'PERMETRINA' });
    expect(product).toMatchObject({ scopes: [scope], types: ['insecticide'] });
  });

  test('registered crops become use rows without a dose, and are not a use table', () => {
    const { product } = compileRow({ uses: 'EN LOS CULTIVOS DE: MAÍZ Y AGUACATERO.*****' });
    expect(product).toMatchObject({
      hasUseTable: 0,
      uses: [
        { cropId: 'maiz', doseText: null },
        { cropId: 'aguacate', doseText: null },
      ],
    });
  });

  test.each([
    ['MAÍZ Y FICTIFLOR.', ['maiz'], 1],
    ['MAÍZ, PAPA', ['maiz'], 1],
    ['MAÍZ Y SORGO', ['maiz', 'sorgo'], 0],
  ])('lists only the certain crops of "%s"', (list, expectedIds, warningCount) => {
    const { product, report } = compileRow({ uses: `EN LOS CULTIVOS DE: ${list}` });
    expect(product.uses.map(({ cropId }) => cropId)).toEqual(expectedIds);
    expect(report.warnings).toHaveLength(warningCount);
  });

  test('a sheet gains the registered crops that its use table lacks', () => {
    const { product } = compileFictitiousSources({
      registry: [createRegistryRow({ uses: 'EN LOS CULTIVOS DE: MAÍZ Y SORGO.' })],
      sheets: [createSheetRow()],
      uses: [createUseRow()],
    });
    expect(product.uses).toMatchObject([
      { cropId: 'maiz', doseMin: '1' },
      { cropId: 'sorgo', doseMin: null },
    ]);
  });

  test('the sheet of a cancelled registration is omitted with it', () => {
    const { product, report } = compileFictitiousSources({
      registry: [createRegistryRow({ validity: 'Cancelado' }), OTHER_ROW],
      sheets: [createSheetRow()],
    });
    expect(product).toBeUndefined();
    expect(report.omissions.map(({ fileName }) => fileName)).toEqual([
      'registry.csv',
      'sheets.csv',
    ]);
  });
});

describe('a number listed twice', () => {
  const compileRepeat = (overrides) =>
    compileFictitiousSources({ registry: [createRegistryRow(overrides), createRegistryRow()] });

  test('lists each name once, under the more hazardous category', () => {
    const { tables } = compileRepeat({ trade_names: 'FICTICIO|FICTICIO PLUS', tox_category: '3' });
    expect(tables.records).toMatchObject([{ productCount: 2, toxCategory: 'yellow' }]);
  });

  test('keeps the renewal of an expired listing', () => {
    const { tables } = compileRepeat({ trade_names: 'VIEJO FICTICIO', validity: '30/03/2016' });
    expect(tables.products).toMatchObject([{ tradeName: 'Ficticio' }]);
  });

  test('keeps the ingredients of each listing when they differ', () => {
    const { tables, product } = compileRepeat({
      trade_names: 'OTRO FICTICIO',
      ingredients: 'DICAMBA',
    });
    expect(product.compositionKey).toBe('glifosato');
    expect(findProducts(tables, 'Otro Ficticio')).toMatchObject([{ compositionKey: 'dicamba' }]);
  });
});
