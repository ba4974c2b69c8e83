import { getVisible, openApp, waitForText } from '../../support/browserApp.js';

const pickValue = async (page, fieldTestID, name) => {
  await page.getByTestId(fieldTestID).click();
  await page.getByTestId('SheetSearchInput').fill(name);
  await page.getByTestId('FilterPickerSheet').getByRole('checkbox', { name }).first().click();
  await page.getByTestId('PickerDoneButton').click();
};

const waitForCount = (page, text) => waitForText(page.getByTestId('FilterCount'), text);
const waitForFullCount = (page) => waitForCount(page, /^\d{2},\d{3} productos/);

test('acceptance check 3: type, crop and formulation combine, and the count is the list length', async () => {
  const page = await openApp('/filter');
  await page.getByRole('checkbox', { name: 'Fungicida' }).click();
  await pickValue(page, 'CropFilterField', 'Jitomate');
  await pickValue(page, 'FormulationFilterField', 'WP');
  expect(await waitForCount(page, /^2 /)).toBe('2 productos');

  await page.getByTestId('ApplyFilterButton').click();
  const names = getVisible(page, 'ProductRowName');
  await names.nth(1).waitFor();
  expect(await names.allInnerTexts()).toEqual(['Agry-Gent Plus 800 PH', 'Coboxy']);
  expect(await getVisible(page, 'ProductCount').innerText()).toBe('2 productos');
});

test('Clear resets every filter', async () => {
  const page = await openApp('/filter');
  const fullCount = await waitForFullCount(page);
  await page.getByRole('checkbox', { name: 'Herbicida' }).click();
  await pickValue(page, 'IngredientFilterField', 'Glifosato');
  await waitForCount(page, /^\d{3} /);
  await page.getByTestId('ClearFilterButton').click();
  expect(await waitForFullCount(page)).toBe(fullCount);
  expect(await page.getByTestId('SelectedValueChip').count()).toBe(0);
  expect(await page.getByRole('checkbox', { checked: true }).count()).toBe(0);
});

test('pressing a chip removes its value', async () => {
  const page = await openApp('/filter');
  const fullCount = await waitForFullCount(page);
  await pickValue(page, 'CropFilterField', 'Tomatillo');
  await waitForCount(page, /^\d{2} /);
  await page.getByRole('button', { name: 'Quitar: Tomate de cáscara' }).click();
  expect(await waitForFullCount(page)).toBe(fullCount);
});

test('choosing a crop says that only products with a use table can match', async () => {
  const page = await openApp('/filter');
  await pickValue(page, 'CropFilterField', 'Sorgo');
  expect(await page.getByTestId('FilterScreen').innerText()).toContain('con tabla de dosis');
});

test("a list's filter button starts from that list's filter", async () => {
  const page = await openApp();
  await page.getByRole('button', { name: 'Nematicida' }).click();
  await page.getByTestId('ProductListScreen').getByTestId('FilterButton').click();
  expect(await page.getByRole('checkbox', { checked: true }).innerText()).toBe('Nematicida');
});
