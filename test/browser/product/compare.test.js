import { getVisible, waitForText } from '../../support/browserApp.js';
import { getWithText, openProduct, pickFromSheet, readComparedNames } from './actions.js';

const pickSide = async (page, sideIndex, tradeName) => {
  await getVisible(page, 'ProductSlot').nth(sideIndex).click();
  await pickFromSheet(page, { query: tradeName, testID: 'ProductRow' });
};

const openComparison = async (firstName, secondName) => {
  const page = await openProduct(firstName);
  await getVisible(page, 'CompareButton').click();
  await pickSide(page, 1, secondName);
  return page;
};

const markProduct = (page, tradeName) =>
  page.getByRole('checkbox', { name: `Compare ${tradeName}` }).click();

test('acceptance check 6: picking the same product twice is blocked with a message', async () => {
  const page = await openComparison('Decis Forte', 'Decis Forte');
  expect(await getVisible(page, 'DuplicateNotice').innerText()).toContain('Choose a different one');
  expect(await getVisible(page, 'ProductSlot').nth(1).innerText()).toContain('No product');
});

test('only the rows that differ carry the word "Different"', async () => {
  const page = await openComparison('Decis Forte', 'Clavis');
  expect(await getWithText(page, 'ComparisonRow', 'Type').innerText()).not.toContain('Different');
  expect(await getWithText(page, 'ComparisonRow', 'Ingredients').innerText()).toContain(
    'Different',
  );
});

test.each([
  [0, ['Javelin WG', 'Clavis']],
  [1, ['Decis Forte', 'Javelin WG']],
])('side %i can be swapped', async (sideIndex, expectedNames) => {
  const page = await openComparison('Decis Forte', 'Clavis');
  await pickSide(page, sideIndex, 'Javelin WG');
  await waitForText(getVisible(page, 'ProductSlot'), 'Javelin WG');
  expect(await readComparedNames(page)).toEqual(expectedNames);
});

test('two alternatives open side by side on the dose for the crop and pest', async () => {
  const page = await openProduct('Clavis');
  await getVisible(page, 'AlternativesButton').click();
  await markProduct(page, 'Confirm 2F');
  await markProduct(page, 'Decis Forte');
  await getVisible(page, 'CompareSelectedButton').click();
  expect(await waitForText(getVisible(page, 'ComparisonRow'), '· Gusano cogollero')).toMatch(
    /250 - 500 mL\/ha.*125 – 150 ml\/ha/s,
  );
});

test('one product with the same ingredients is compared with the open product', async () => {
  const page = await openProduct('Faena Clásico');
  await getVisible(page, 'SameIngredientsButton').click();
  await markProduct(page, 'Faena Fuerte con Transorb 360');
  await getVisible(page, 'CompareSelectedButton').click();
  expect(await readComparedNames(page)).toEqual(['Faena Clásico', 'Faena Fuerte con Transorb 360']);
});
