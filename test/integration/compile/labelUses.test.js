import {
  compileFictitiousSources,
  createSheetRow,
  createUseRow,
} from '../../support/fictitiousSources.js';

const compileUses = (...rows) =>
  compileFictitiousSources({ sheets: [createSheetRow()], uses: rows.map(createUseRow) });

test('two doses for one use are reported as a conflict', () => {
  const { report } = compileUses(
    { crop: 'Plátano', dose: '1 L/ha' },
    { crop: 'Banano', dose: '2 L/ha' },
  );
  expect(report.conflicts).toMatchObject([
    { fileName: 'uses.csv', rowNumber: 3, columnName: 'dose' },
  ]);
});

test('doses for different timings are no conflict', () => {
  const { report } = compileUses(
    { timing: 'Presiembra', dose: '1 L/ha' },
    { timing: 'Posemergencia', dose: '2 L/ha' },
  );
  expect(report.conflicts).toEqual([]);
});

test('a dose for poroto is not a dose for frijol', () => {
  expect(compileUses({ crop: 'Poroto' }).product.uses).toMatchObject([{ cropId: 'poroto' }]);
});

test.each([
  ['Bovinos', 'nematodos-del-ganado'],
  ['Almácigos', 'nematodos-fitoparasitos'],
])('"Nematodos" of %s are %s', (crop, pestId) => {
  expect(compileUses({ crop, pest_common: 'Nematodos' }).product.uses).toMatchObject([{ pestId }]);
});

test.each([
  ['Sphaerotheca fuliginea', 'podosphaera-xanthii'],
  ['Sphaerotheca humuli', 'sphaerotheca-macularis'],
  ['Leptochloa filiformis', 'leptochloa-mucronata'],
])('%s is a synonym of %s', (name, pestId) => {
  expect(compileUses({ pest_scientific: name }).product.uses).toMatchObject([{ pestId }]);
});
