import { getVisible, waitForText } from './browserApp.js';
import { fillInputs } from './logbookActions.js';

/** Presses the chip or radio row whose accessible name is `name`, a string or a pattern. */
export const selectOption = (page, name) => page.getByRole('radio', { name, exact: true }).click();

/** Selects a dose unit by its displayed text. */
export const selectDoseUnit = async (page, unitText) => {
  await getVisible(page, 'DoseUnitField').click();
  await selectOption(page, unitText);
};

/** Fills the calculator's four main inputs. */
export const fillMix = (page, dose, area, sprayVolume, tankL) =>
  fillInputs(page, { DoseInput: dose, AreaInput: area, SprayInput: sprayVolume, TankInput: tankL });

/** Picks the catalog product `tradeName` in the calculator. */
export const selectProduct = async (page, tradeName) => {
  await getVisible(page, 'CalculatorProductField').click();
  await getVisible(page, 'SheetSearchInput').fill(tradeName);
  await getVisible(page, 'ProductRow').getByText(tradeName, { exact: true }).first().click();
};

/** Picks `tradeName` and its first label use that matches `query`. */
export const selectLabelUse = async (page, tradeName, query) => {
  await selectProduct(page, tradeName);
  await getVisible(page, 'CalculatorUseField').click();
  await getVisible(page, 'SheetSearchInput').fill(query);
  await getVisible(page, 'UseOption').first().click();
};

/** Waits until the result contains `text`, then returns the whole result on one line. */
export const readResult = async (page, text) =>
  (await waitForText(getVisible(page, 'CalculatorResult'), text)).replace(/\s+/g, ' ');
