import { getVisible, openApp, waitForText } from '../../support/browserApp.js';
import {
  fillMix,
  readResult,
  selectDoseUnit,
  selectOption,
} from '../../support/calculatorActions.js';
import { fillInputs } from '../../support/logbookActions.js';

const selectTreatedUnit = async (page, namePattern) => {
  await getVisible(page, 'TreatedUnitField').click();
  await selectOption(page, namePattern);
};

test('acceptance check 7: 1.5 L/ha on 12 ha gives 18 L in 12 tanks of 1.5 L', async () => {
  const page = await openApp('/calculator', { locale: 'en-US' });
  await fillMix(page, '1.5', '12', '200', '200');
  expect(await readResult(page, 'per tank')).toBe(
    '1.5 L/ha for 12 ha Total product 18 L in 2,400 L of water ' +
      'Number of tanks 12 Product per tank 1.5 L in 200 L of water',
  );
});

test('a partial last tank shows equal loads and full tanks', async () => {
  const page = await openApp('/calculator');
  await fillMix(page, '1,5', '2.2', '1000', '');
  await selectOption(page, '2,000 L');
  const result = await readResult(page, 'Último tanque');
  expect(result).toContain('tanques 2 Producto por tanque 1.65 L en 1,100 L de agua');
  expect(result).toContain('1 tanque lleno 3 L en 2,000 L de agua Último tanque 300 mL en 200 L');
});

test('the drawing of 200,000 loads has five tanks', async () => {
  const page = await openApp('/calculator');
  await fillMix(page, '1', '10000', '300', '15');
  await readResult(page, '200,000');
  expect(await getVisible(page, 'TankDrawing').locator('rect').count()).toBe(5);
});

test('no water drops the tank and the spray volume', async () => {
  const page = await openApp('/calculator');
  await fillMix(page, '250', '3.5', '200', '200');
  await selectDoseUnit(page, 'kg/ha');
  await selectOption(page, 'Sin agua');
  await page.getByTestId('TankInput').waitFor({ state: 'detached' });
  expect(await readResult(page, '875 kg')).toBe('250 kg/ha para 3.5 ha Producto total 875 kg');
});

test('a dilution for cattle takes litres per head', async () => {
  const page = await openApp('/calculator');
  await selectDoseUnit(page, 'mL/L');
  await selectTreatedUnit(page, /^cabezas/);
  await fillMix(page, '2', '85', '4', '200');
  expect(await readResult(page, 'Último')).toMatch(
    /680 mL en 340 L.*400 mL en 200 L.*280 mL en 140 L/,
  );
});

test('a dilution for premises takes millilitres per m² and needs no tank', async () => {
  const page = await openApp('/calculator');
  await selectDoseUnit(page, 'mL/L');
  await selectTreatedUnit(page, /^m²/);
  await fillMix(page, '10', '600', '50', '');
  expect(await readResult(page, '600 m²')).toContain('300 mL en 30 L de agua');
});

test('a dose per live weight gives the amount for each animal', async () => {
  const page = await openApp('/calculator');
  await selectDoseUnit(page, 'mL/50 kg');
  await fillInputs(page, { DoseInput: '1', AreaInput: '40', LiveWeightInput: '350' });
  expect(await readResult(page, '350 kg')).toContain('Producto total 280 mL Por animal 7 mL');
});

test.each(['DoseInput', 'TankInput'])('an invalid %s removes every number', async (testID) => {
  const page = await openApp('/calculator');
  await fillMix(page, '1.5', '12', '200', '200');
  await readResult(page, '18 L');
  await getVisible(page, testID).fill('1/2');
  expect(await getVisible(page, 'CalculatorResult').innerText()).not.toMatch(/\d/);
  expect(await getVisible(page, 'CalculatorFooter').innerText()).not.toMatch(/\d/);
});

test('an ambiguous number names both readings beside its field', async () => {
  const page = await openApp('/calculator');
  await getVisible(page, 'SprayInput').fill('1,500');
  expect(await waitForText(page.getByRole('alert'), '1,500')).toContain('1500 o 1.5');
});

test('hectares are not reinterpreted as animals', async () => {
  const page = await openApp('/calculator');
  await fillMix(page, '1.5', '12', '200', '200');
  await selectDoseUnit(page, 'mL/cabeza');
  expect(await page.getByRole('textbox', { name: 'Animales' }).inputValue()).toBe('');
});

test('a spray volume in L/ha is not reinterpreted as mL/m²', async () => {
  const page = await openApp('/calculator');
  await fillMix(page, '1.5', '600', '200', '15');
  await selectTreatedUnit(page, /^m²/);
  expect(await page.getByRole('textbox', { name: 'mL/m²' }).inputValue()).toBe('');
});

test('the total stays in view in the space that a keyboard leaves on a small phone', async () => {
  const height = 310;
  const page = await openApp('/calculator', { width: 320, height });
  await fillMix(page, '1.5', '12', '200', '200');
  const box = await getVisible(page, 'CalculatorTotal').filter({ hasText: '18 L' }).boundingBox();
  expect(box.y + box.height).toBeLessThanOrEqual(height);
});

test('the product picker opens with its title in view and its search box focused', async () => {
  const page = await openApp('/calculator');
  await getVisible(page, 'CalculatorProductField').click();
  await page.locator('[data-testid="SheetSearchInput"]:focus').waitFor();
  const titleBox = await page.getByRole('dialog').getByRole('heading').first().boundingBox();
  expect(titleBox.y).toBeGreaterThan(32);
});
