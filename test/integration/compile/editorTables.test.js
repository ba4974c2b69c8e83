import {
  compileFictitiousSources,
  createRegistryRow,
  createSheetRow,
  REGISTRATION_NO,
} from '../../support/fictitiousSources.js';

const TWO_NAMES = [createRegistryRow({ trade_names: 'FICTICIO|OTRO FICTICIO' })];

const listTradeNames = ({ tables }) => tables.products.map(({ tradeName }) => tradeName);

describe('withdrawn.csv', () => {
  const createWithdrawal = (tradeName) => ({
    trade_name: tradeName,
    registration_no: REGISTRATION_NO,
    reason: 'Discontinued',
  });

  test('withdraws one name and reports the reason', () => {
    const result = compileFictitiousSources({
      registry: TWO_NAMES,
      withdrawn: [createWithdrawal('ficticio')],
    });
    expect(listTradeNames(result)).toEqual(['Otro Ficticio']);
    expect(result.report.omissions).toMatchObject([
      { message: 'Ficticio: withdrawn (Discontinued)' },
    ]);
  });

  test('a blank name withdraws the whole registration, sheets included', () => {
    const result = compileFictitiousSources({
      registry: TWO_NAMES,
      sheets: [
        createSheetRow(),
        createSheetRow({ trade_name: 'Ficticio Libre', registration_no: '' }),
      ],
      withdrawn: [createWithdrawal('')],
    });
    expect(listTradeNames(result)).toEqual(['Ficticio Libre']);
  });

  test('a row that matches no product is an error', () => {
    expect(() => compileFictitiousSources({ withdrawn: [createWithdrawal('Fictisio')] })).toThrow(
      'withdrawn.csv, row 2, column trade_name:',
    );
  });
});

describe('renames.csv', () => {
  const firstId = compileFictitiousSources().product.id;
  const createRename = (oldName, newName, newNumber = REGISTRATION_NO) => ({
    old_trade_name: oldName,
    old_registration_no: REGISTRATION_NO,
    trade_name: newName,
    registration_no: newNumber,
  });

  test('a product keeps its first id through a new name and then a new number', () => {
    const newNumber = 'RSCO-HEDE-9999-X9002-375-41.0';
    const { tables } = compileFictitiousSources({
      registry: [createRegistryRow({ trade_names: 'FICTICIO MAX', registration_no: newNumber })],
      renames: [
        createRename('Ficticio Max', 'Ficticio Max', newNumber),
        createRename('Ficticio', 'Ficticio Max'),
      ],
    });
    expect(tables.products).toMatchObject([{ id: firstId, tradeName: 'Ficticio Max' }]);
  });

  test('a renamed sheet replaces the old name, which the registry still lists', () => {
    const { tables } = compileFictitiousSources({
      sheets: [createSheetRow({ trade_name: 'Ficticio Max' })],
      renames: [createRename('Ficticio', 'Ficticio Max')],
    });
    expect(tables.products).toMatchObject([{ id: firstId, tradeName: 'Ficticio Max' }]);
  });

  test('two listed products cannot share an id', () => {
    const renames = [createRename('Ficticio', 'Otro Ficticio')];
    expect(() => compileFictitiousSources({ registry: TWO_NAMES, renames })).toThrow(
      'renames.csv, row 2, column old_trade_name:',
    );
  });

  test('a cycle is an error', () => {
    const renames = [createRename('Ficticio', 'Otro'), createRename('Otro', 'Ficticio')];
    expect(() => compileFictitiousSources({ renames })).toThrow('the renames lead back');
  });

  test('a row that matches no product is reported', () => {
    const { report } = compileFictitiousSources({ renames: [createRename('Viejo', 'Fictisio')] });
    expect(report.warnings).toMatchObject([{ fileName: 'renames.csv', rowNumber: 2 }]);
  });
});

describe('residue-limits.csv', () => {
  const createLimit = (overrides) => ({
    ingredient_id: 'glifosato',
    crop: 'Banano',
    mg_per_kg: '0.0005',
    authority: 'Fictitious authority',
    commodity: 'Banana',
    citation: 'Fictitious rule 1',
    as_of: '2025-02-26',
    ...overrides,
  });

  test('a limit keeps every digit and joins its crop by synonym', () => {
    const { tables } = compileFictitiousSources({ residueLimits: [createLimit()] });
    expect(tables.residueLimits).toMatchObject([{ cropId: 'platano', mgPerKg: '0.0005' }]);
  });

  test.each([
    ['mg_per_kg', '0.2', 'row 2 gives 0.0005'],
    ['mg_per_kg', '0.00', 'greater than 0'],
    ['ingredient_id', 'glifozato', 'closest: "glifosato"'],
  ])('a second row with %s %s is an error', (columnName, text, reason) => {
    const residueLimits = [createLimit(), createLimit({ [columnName]: text })];
    expect(() => compileFictitiousSources({ residueLimits })).toThrow(reason);
  });
});

describe('vocabulary files', () => {
  test('a synonym of two crops is an error', () => {
    const crops = ['Jitomate', 'Tomatillo'].map((name) => ({
      id: name,
      name_es: name,
      kind: 'plant',
      synonyms: 'Tomate',
    }));
    expect(() => compileFictitiousSources({ crops })).toThrow(
      'crops.csv, row 3, column synonyms: "Tomate" is already in row 2',
    );
  });

  test.each(['02/06/1976', '76-06-3'])('the CAS number %s is an error', (cas) => {
    const ingredients = [{ id: 'cloropicrina', name_es: 'Cloropicrina', cas }];
    expect(() => compileFictitiousSources({ ingredients })).toThrow(
      'ingredients.csv, row 2, column cas:',
    );
  });
});
