import { getVisible, openApp, waitForText } from '../../support/browserApp.js';
import { fillMix, readResult, selectLabelUse } from '../../support/calculatorActions.js';
import { pressTwice } from '../../support/logbookActions.js';
import { installFullDatabase } from '../../support/screenFaults.js';

/** Saves a preset of Decis Forte at 130 mL/ha on 3 ha, then relaunches the calculator. */
const openWithPreset = async (pressButton = (locator) => locator.click()) => {
  const page = await openApp('/calculator');
  await selectLabelUse(page, 'Decis Forte', 'maiz cogollero');
  await fillMix(page, '130', '3', '300', '15');
  await getVisible(page, 'SavePresetButton').click();
  await getVisible(page, 'PresetNameInput').fill('Mochila');
  await pressButton(getVisible(page, 'ConfirmPresetButton'));
  await waitForText(getVisible(page, 'Toast'), 'Mezcla guardada');
  await page.reload();
  return page;
};

const selectPreset = async (page) => {
  await getVisible(page, 'PresetsButton').click();
  await getVisible(page, 'PresetRow').click();
};

const loadUnderOtherProduct = async (choiceLabel) => {
  const page = await openWithPreset();
  await selectLabelUse(page, 'Clavis', 'maiz cogollero');
  await selectPreset(page);
  await page.getByRole('button', { name: choiceLabel }).click();
  return page;
};

const readProduct = (page) => getVisible(page, 'CalculatorProductField').innerText();

test('a preset loads its values and its product', async () => {
  const page = await openWithPreset();
  await selectPreset(page);
  expect(await readResult(page, '130 mL/ha para 3 ha')).toContain('6.5 mL en 15 L');
  expect(await readProduct(page)).toBe('Decis Forte');
});

test('Save pressed twice stores one preset', async () => {
  const page = await openWithPreset(pressTwice);
  await getVisible(page, 'PresetsButton').click();
  await waitForText(getVisible(page, 'PresetRow'), 'Mochila');
  expect(await getVisible(page, 'PresetRow').count()).toBe(1);
});

test("another product's preset can load without its dose", async () => {
  const page = await loadUnderOtherProduct('Cargar todo menos la dosis');
  expect(await readResult(page, 'en 15 L')).toContain('0.35 L/ha para 3 ha');
  expect(await readProduct(page)).toBe('Clavis');
});

test("another product's dose loads only together with that product", async () => {
  const page = await loadUnderOtherProduct('Cambiar también producto y dosis');
  expect(await readResult(page, 'en 15 L')).toContain('130 mL/ha para 3 ha');
  expect(await readProduct(page)).toBe('Decis Forte');
});

test('a failed save is reported and keeps the typed name', async () => {
  const page = await openApp('/');
  await installFullDatabase(page, ['calcPresets']);
  await getVisible(page, 'HomeTab').click();
  await getVisible(page, 'CalculatorShortcut').click();
  await fillMix(page, '1', '3', '300', '15');
  await getVisible(page, 'SavePresetButton').click();
  await getVisible(page, 'PresetNameInput').fill('Mochila');
  await getVisible(page, 'ConfirmPresetButton').click();
  expect(await page.getByRole('alert').innerText()).toContain('No se pudo guardar');
  expect(await getVisible(page, 'PresetNameInput').inputValue()).toBe('Mochila');
});

test('deleting the only preset brings back the empty state', async () => {
  const page = await openWithPreset();
  await getVisible(page, 'PresetsButton').click();
  await getVisible(page, 'DeletePresetButton').click();
  await page.getByRole('button', { name: 'Eliminar', exact: true }).click();
  await waitForText(getVisible(page, 'Toast'), 'Mezcla eliminada');
  await getVisible(page, 'PresetsButton').click();
  await waitForText(getVisible(page, 'PresetsPanel'), 'Haz un cálculo');
  expect(await getVisible(page, 'PresetRow').count()).toBe(0);
});
