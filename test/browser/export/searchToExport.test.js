import { getVisible, openApp, waitForText } from '../../support/browserApp.js';
import { readResult, selectOption } from '../../support/calculatorActions.js';
import { exportCsv, previewReport, SANDBOX_ERROR } from '../../support/exportActions.js';
import { fillInputs, saveForm } from '../../support/logbookActions.js';

test('a dose goes from search to the tank, the logbook and both exports', async () => {
  const page = await openApp('/', {
    now: new Date('2027-03-03T10:00:00-06:00'),
    expectedError: SANDBOX_ERROR,
  });

  await getVisible(page, 'SearchInput').fill('cogollero maiz');
  await getVisible(page, 'ProductRow').filter({ hasText: 'Decis Forte' }).first().click();
  await getVisible(page, 'CalculateDoseButton').first().click();

  await fillInputs(page, { AreaInput: '2', SprayInput: '300' });
  await selectOption(page, '15 L');
  expect(await readResult(page, 'por tanque')).toMatch(/250 mL en 600 L.* 40 .*6\.25 mL en 15 L/);

  await getVisible(page, 'SaveToLogbookButton').click();
  await getVisible(page, 'NewClientButton').click();
  await fillInputs(page, { NameInput: 'Rancho Norte' });
  await saveForm(page, 'EntryForm');
  await waitForText(getVisible(page, 'ClientField'), 'Rancho Norte');
  await saveForm(page, 'EntryDetail');
  await getVisible(page, 'ViewClientButton').click();
  await getVisible(page, 'ExportButton').click();

  expect((await exportCsv(page)).records).toMatchObject([
    {
      Fecha: '2027-03-03',
      Cliente: 'Rancho Norte',
      'Cultivo o uso': 'Maíz',
      'Plaga u objetivo': expect.stringContaining('Gusano cogollero'),
      Producto: 'Decis Forte',
      Registro: expect.stringMatching(/^RSCO-/),
      Advertencia: 'Peligro (banda amarilla)',
      Dosis: '125',
      'Unidad de la dosis': 'mL/ha',
      'Producto total': '250',
      'Unidad del total': 'mL',
      'Agua (L)': '600',
    },
  ]);
  const reportText = await waitForText(await previewReport(page), 'Rancho Norte');
  expect(reportText).toMatch(/Totales por producto.*Decis Forte.*250 mL/s);
});
