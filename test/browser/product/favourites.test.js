import { getVisible, waitForText } from '../../support/browserApp.js';
import { findProductId } from '../../support/realProducts.js';
import {
  getWithText,
  openInEnglish,
  openProduct,
  readComparedNames,
  relaunchAt,
  relaunchWithEditedCatalog,
} from './actions.js';

const EMPTY_MESSAGE = 'Tap the star on a product to save it.';

const starOpenProduct = async (page) => {
  await page.getByRole('button', { name: 'Add to favourites' }).click();
  await page.getByRole('button', { name: 'Remove from favourites' }).waitFor();
};

const openFavourites = async (firstName, ...otherNames) => {
  const page = await openProduct(firstName);
  await starOpenProduct(page);
  for (const tradeName of otherNames) {
    await relaunchAt(page, `/product/${findProductId(tradeName)}`);
    await starOpenProduct(page);
  }
  await getVisible(page, 'FavouritesTab').click();
  return page;
};

const getRowNames = (page) => page.getByTestId('Favourites').getByTestId('ProductRowName');

const readEmptyState = (page) =>
  page.getByTestId('Favourites').getByTestId('EmptyState').innerText();

const swipeRowLeft = async (page, tradeName) => {
  const { y } = await getWithText(
    page.getByTestId('Favourites'),
    'ProductRow',
    tradeName,
  ).boundingBox();
  await page.mouse.move(280, y + 30);
  await page.mouse.down();
  await page.mouse.move(40, y + 30, { steps: 12 });
  await page.mouse.up();
};

test('acceptance check 5: a starred product is listed, and unstarring restores the empty state', async () => {
  const page = await openInEnglish('/favourites');
  expect(await readEmptyState(page)).toContain(EMPTY_MESSAGE);

  await relaunchAt(page, `/product/${findProductId('Clavis')}`);
  await starOpenProduct(page);
  await getVisible(page, 'FavouritesTab').click();
  expect(await getRowNames(page).innerText()).toBe('Clavis');

  await getVisible(page, 'HomeTab').click();
  await page.getByRole('button', { name: 'Remove from favourites' }).click();
  await getVisible(page, 'FavouritesTab').click();
  expect(await readEmptyState(page)).toContain(EMPTY_MESSAGE);
});

test('the star gives haptic feedback', async () => {
  const page = await openProduct('Clavis');
  await page.evaluate(() => {
    window.vibrationCount = 0;
    navigator.vibrate = () => (window.vibrationCount += 1);
  });
  await starOpenProduct(page);
  expect(await page.evaluate(() => window.vibrationCount)).toBe(1);
});

test('a swipe removes its row without opening the product', async () => {
  const page = await openFavourites('Clavis', 'Lannate');
  await swipeRowLeft(page, 'Lannate');
  await getRowNames(page).filter({ hasText: 'Lannate' }).waitFor({ state: 'detached' });
  expect(await getRowNames(page).allInnerTexts()).toEqual(['Clavis']);
  expect(new URL(page.url()).pathname).toBe('/favourites');
});

test('Undo restores a favourite that its star button removed', async () => {
  const page = await openFavourites('Clavis');
  await page.getByRole('button', { name: 'Remove Clavis from favourites' }).click();
  // The toast slides in, so a mouse release can miss the button that the press hit.
  await page.getByRole('button', { name: 'Undo' }).press('Enter');
  expect(await getRowNames(page).innerText()).toBe('Clavis');
});

test.each([
  ['Date added', ['Lannate', 'Clavis']],
  ['Name', ['Clavis', 'Lannate']],
])('sorting by %s gives %j', async (name, expectedNames) => {
  const page = await openFavourites('Clavis', 'Lannate');
  await page.getByRole('tab', { name }).click();
  await page.getByRole('tab', { name, selected: true }).waitFor();
  await getRowNames(page).nth(1).waitFor();
  expect(await getRowNames(page).allInnerTexts()).toEqual(expectedNames);
});

test('a withdrawn product keeps its name and is labelled', async () => {
  const page = await openFavourites('Clavis');
  await page.waitForURL('**/favourites');
  await relaunchWithEditedCatalog(
    page,
    "DELETE FROM products WHERE tradeName = 'Clavis'; UPDATE catalogMeta SET productCount = (SELECT count(*) FROM products)",
  );
  expect(await getVisible(page, 'WithdrawnFavourite').innerText()).toContain(
    'Clavis\nWithdrawn from catalog',
  );
});

test('two favourites can be compared', async () => {
  const page = await openFavourites('Clavis', 'Lannate');
  await getVisible(page, 'CompareModeButton').click();
  await waitForText(getVisible(page, 'Favourites'), 'Tick two products');
  await getRowNames(page).filter({ hasText: 'Clavis' }).click();
  await getRowNames(page).filter({ hasText: 'Lannate' }).click();
  await getVisible(page, 'CompareSelectedButton').click();
  expect(await readComparedNames(page)).toEqual(['Clavis', 'Lannate']);
});
