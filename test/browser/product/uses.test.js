import { getVisible, waitForText } from '../../support/browserApp.js';
import { getWithText, openInEnglish, openProduct, pickFromSheet } from './actions.js';

const openArmywormUse = async (options) => {
  const page = await openInEnglish('/', options);
  await getVisible(page, 'SearchInput').fill('cogollero maiz');
  await getWithText(page, 'ProductRow', 'Decis Forte').click();
  return page;
};

test('a crop and pest query opens with that dose in the viewport of a small phone', async () => {
  const page = await openArmywormUse({ width: 320, height: 640 });
  const doseBox = await getWithText(page, 'DoseText', '125 – 150 ml/ha').boundingBox();
  const tabBox = await getVisible(page, 'HomeTab').boundingBox();
  expect(doseBox.y + doseBox.height).toBeLessThan(tabBox.y);
});

test('a dose card shows its pest, sheet date, conditions and intervals', async () => {
  const page = await openArmywormUse();
  const cardText = await getVisible(page, 'DoseCard').first().innerText();
  expect(cardText.split('\n')).toEqual(
    expect.arrayContaining([
      'Spodoptera frugiperda',
      'Corn (maize) · Sheet: 22 Aug 2024',
      'Timing: See label',
      '24 hours',
      '1 day',
    ]),
  );
});

test('Calculate dose pre-fills the minimum of the range', async () => {
  const page = await openArmywormUse();
  await getVisible(page, 'CalculateDoseButton').first().click();
  expect(await getVisible(page, 'DoseInput').inputValue()).toBe('125');
});

test('the crop picker shows only the doses of the chosen crop', async () => {
  const page = await openProduct('Brotanic');
  await getVisible(page, 'CropField').click();
  await pickFromSheet(page, { query: 'mango', testID: 'CropOption' });
  await waitForText(getVisible(page, 'CropField'), 'Mango');
  await getVisible(page, 'DoseCard').nth(1).waitFor();
  expect(await getVisible(page, 'DoseCard').allInnerTexts()).toEqual([
    expect.stringContaining('Mango · Sheet'),
    expect.stringContaining('Mango · Sheet'),
  ]);
});

test('a folded pest list expands to every pest of the dose', async () => {
  const pestList = getVisible(await openProduct('Harness'), 'PestList').first();
  await pestList.getByTestId('PestListToggle').click();
  expect(await waitForText(pestList, 'Show less')).toContain('Amaranthus hybridus');
});

test('logging a dose that several pests share asks for the pest', async () => {
  const page = await openProduct('Harness');
  await getWithText(page, 'DoseCard', 'Suelo pesado').getByTestId('LogApplicationButton').click();
  await getWithText(page, 'PestOption', 'Amaranthus hybridus').click();
  expect(await getVisible(page, 'PestInput').inputValue()).toContain('Quelite o bledo');
  expect(await getVisible(page, 'DoseInput').inputValue()).toBe('2.5');
});

test('a livestock dose shows the meat withdrawal and the ban on dairy animals', async () => {
  const page = await openProduct('Endectoplex TF');
  expect(await getVisible(page, 'IntervalTiles').innerText()).toContain(
    'Meat withdrawal\n28 days\nMilk withdrawal\nDo not use',
  );
});
