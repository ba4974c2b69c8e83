import { getVisible, waitForText } from '../../support/browserApp.js';
import { findProductId, findProductIdWhere } from '../../support/realProducts.js';
import { getWithText, openInEnglish, openProduct, relaunchWithEditedCatalog } from './actions.js';

const readText = (page, testID) => getVisible(page, testID).innerText();

test('acceptance check 2: a red product shows a red band and "Danger"', async () => {
  const band = getVisible(await openProduct('Lannate'), 'ToxicBand');
  expect(await band.innerText()).toContain('Danger');
  expect(await band.evaluate((element) => getComputedStyle(element).backgroundColor)).toBe(
    'rgb(213, 0, 50)',
  );
});

test('acceptance check 4: a product without residue data shows "Not available", not 0', async () => {
  const text = await readText(await openProduct('Javelin WG'), 'ResidueSection');
  expect(text).toContain('Not available');
  expect(text).not.toMatch(/\d/);
});

test('an understated old category shows Danger and explains the published category', async () => {
  const productId = findProductIdWhere("toxNotice = 'hazardousIngredient' AND toxPublished = 'IV'");
  const page = await openInEnglish(`/product/${productId}`);
  expect(await readText(page, 'ToxicBand')).toContain('Danger');
  expect(await readText(page, 'ProductNotices')).toContain(
    'Published as IV; other registrations of this ingredient are in the highest category. Check the label',
  );
});

test('the band links to the poisoning numbers', async () => {
  const page = await openProduct('Lannate');
  await getVisible(page, 'PoisoningLink').click();
  expect(await readText(page, 'Poisoning')).toContain('911');
});

test('the footer gives the listing date and the disclaimer', async () => {
  const text = await readText(await openProduct('Lannate'), 'SourceSection');
  expect(text).toContain('Listed by COFEPRIS on 18 Nov 2026');
  expect(text).toContain('does not replace professional advice');
});

test('a residue limit is found by crop, with its source', async () => {
  const page = await openProduct('Lannate');
  await getVisible(page, 'AllResidueLimitsButton').click();
  await getVisible(page, 'SheetSearchInput').fill('trigo');
  const limits = getVisible(page, 'ResidueSheet').getByTestId('CropLimits');
  expect(await waitForText(limits, 'Wheat')).toMatch(/mg\/kg\nUS EPA · Wheat.*\n40 CFR .* 2025/);
});

test('an opened product is listed among the recent views', async () => {
  const page = await openProduct('Lannate');
  await getVisible(page, 'ToxicBand').waitFor();
  await getVisible(page, 'BackButton').click();
  expect(await readText(page, 'ProductRowName')).toBe('Lannate');
});

test('an unknown id offers the way Home', async () => {
  const page = await openInEnglish('/product/fictitious-product');
  await page.getByRole('button', { name: 'Go to Home' }).click();
  await page.getByTestId('ProductDetail').waitFor({ state: 'detached' });
  expect(await getVisible(page, 'SearchInput').count()).toBe(1);
});

describe('a product without a use table', () => {
  test('links to a name under the same registration that has one', async () => {
    const productId = findProductIdWhere(
      "registrationNo = 'RSCO-HEDE-0230-346-375-036' AND NOT hasUseTable",
    );
    const page = await openInEnglish(`/product/${productId}`);
    await getWithText(page, 'SameRegistrationLink', 'Faena Clásico').click();
    expect(await waitForText(getVisible(page, 'ProductName'), 'Clásico')).toBe('Faena Clásico');
  });

  test('opens a correction report with its name', async () => {
    const page = await openProduct('Lannate');
    await getVisible(page, 'ReportMissingButton').click();
    expect(await getVisible(page, 'ContactNameInput').inputValue()).toContain('Lannate');
  });

  test('opens the calculator with an empty dose', async () => {
    const page = await openProduct('Lannate');
    await getVisible(page, 'CalculateDoseButton').click();
    await waitForText(getVisible(page, 'CalculatorProductField'), 'Lannate');
    expect(await getVisible(page, 'DoseInput').inputValue()).toBe('');
  });

  test('lists the crops that its registration names, without a dose', async () => {
    const page = await openProduct('Lannate');
    await relaunchWithEditedCatalog(
      page,
      `INSERT INTO uses (recordId, position, id, cropId)
      SELECT recordId, 1, 'sorgo', 'sorgo' FROM products WHERE id = '${findProductId('Lannate')}'`,
    );
    expect(await readText(page, 'RegistryCrops')).toContain('Sorghum');
    expect(await page.getByTestId('DoseCard').count()).toBe(0);
  });
});
