import { EventEmitter, once } from 'node:events';
import { getVisible, openApp, waitForText } from '../../support/browserApp.js';
import {
  fillMix,
  readResult,
  selectLabelUse,
  selectProduct,
} from '../../support/calculatorActions.js';
import { buildPayload, createCatalogApi } from '../../support/catalogApi.js';

/** Opens the calculator on a use whose label dose is 0.35 – 0.4 L/ha. */
const openLabelUse = async (options) => {
  const page = await openApp('/calculator', options);
  await selectLabelUse(page, 'Clavis', 'maiz cogollero');
  return page;
};

test("a use pre-fills its minimum under the label's text", async () => {
  const page = await openLabelUse();
  await waitForText(getVisible(page, 'LabelCard'), '0.35 – 0.4 L/ha');
  expect(await getVisible(page, 'DoseInput').inputValue()).toBe('0.35');
});

test("a season's total is shown and not pre-filled", async () => {
  const page = await openApp('/calculator');
  await selectLabelUse(page, 'Biorend', 'jitomate');
  await waitForText(getVisible(page, 'LabelCard'), 'L/ha por ciclo');
  expect(await getVisible(page, 'DoseInput').inputValue()).toBe('');
});

test('a dose above the range warns and is still calculated', async () => {
  const page = await openLabelUse();
  await fillMix(page, '0.5', '4', '200', '200');
  expect(await waitForText(getVisible(page, 'CalculatorFooter'), '2 L')).toContain(
    'Revisa la dosis',
  );
});

test('a dose does not pass to another product', async () => {
  const page = await openLabelUse();
  await selectProduct(page, 'Decis Forte');
  await waitForText(getVisible(page, 'CalculatorProductField'), 'Decis Forte');
  expect(await getVisible(page, 'DoseInput').inputValue()).toBe('');
});

test('an update that lowers the maximum warns about the typed dose without a restart', async () => {
  const payload = buildPayload((tables) => {
    const { recordId } = tables.products.find(({ tradeName }) => tradeName === 'Clavis');
    for (const use of tables.uses) {
      if (use.recordId === recordId && use.doseMax === '0.4') use.doseMax = '0.36';
    }
  });
  const events = new EventEmitter();
  const formFilled = once(events, 'formFilled');
  const catalogApi = createCatalogApi(async (response) => {
    // Sends the download slowly until the form is filled, within the app's inactivity timeout.
    let sentLength = 0;
    const timer = setInterval(() => response.write(payload[sentLength++]), 500).unref();
    await formFilled;
    clearInterval(timer);
    response.end(payload.slice(sentLength));
  });
  const page = await openLabelUse({ catalogApi });
  await fillMix(page, '0.38', '4', '200', '200');
  const resultBeforeUpdate = await readResult(page, 'por tanque');
  expect(await getVisible(page, 'DoseRangeNotice').count()).toBe(0);

  events.emit('formFilled');

  await waitForText(getVisible(page, 'DoseRangeNotice'), 'El máximo es 0.36 L/ha');
  expect(await readResult(page, 'por tanque')).toBe(resultBeforeUpdate);
});
