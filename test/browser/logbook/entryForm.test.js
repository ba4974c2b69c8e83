import { getVisible, openApp, waitForText } from '../../support/browserApp.js';
import { exportCsv } from '../../support/exportActions.js';
import {
  addClient,
  fillInputs,
  installAndOpenEntry,
  pickDateTime,
  pickLabelUse,
  pickProduct,
  pressTwice,
  saveForm,
  typeProduct,
} from '../../support/logbookActions.js';
import { CATTLE_COLUMNS } from '../../support/logbookFactory.js';

const OPTIONS = { locale: 'en-US', now: new Date('2027-01-20T22:00-06:00') };

const openNewEntry = async () => {
  const page = await openApp('/logbook', OPTIONS);
  await addClient(page, 'Rancho Norte');
  await getVisible(page, 'AddEntryButton').click();
  return page;
};

const openFilledEntry = async () => {
  const page = await openNewEntry();
  await typeProduct(page, 'Jabón de la casa');
  await fillInputs(page, { DoseInput: '2', AreaInput: '1.5' });
  return page;
};

const openStoredEntry = async (columns) => {
  const page = await openApp('/logbook', OPTIONS);
  await installAndOpenEntry(page, columns);
  return page;
};

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
const readText = (page, testID) => getVisible(page, testID).innerText();

/** Returns the text of the entry screen once it shows `statusText` and its second render pass. */
const readEntryDetail = (page, statusText) =>
  waitForText(page.getByTestId('EntryDetail').filter({ hasText: 'Total product' }), statusText);

test('an entry from a label use lands on the re-entry and harvest times', async () => {
  const page = await openNewEntry();
  await pickProduct(page, 'Laudis');
  await pickLabelUse(page, 'quelite');
  await fillInputs(page, { AreaInput: '4' });
  await getVisible(page, 'AuditSection').click();
  await pickDateTime(page, 'EndTimeField', '21:30');
  await saveForm(page, 'EntryDetail');

  const detailText = await readEntryDetail(page, 'No entry until');
  expect(detailText).toMatch(/No entry until\s+21 Jan 2027, 09:30/);
  expect(detailText).toMatch(/No harvest until\s+20 Apr 2027, 21:30/);
  expect(detailText).toMatch(/Total product\s+1.2 L/);
});

test("a client and a site are added in place, keeping the calculator's values", async () => {
  const page = await openApp('/calculator', OPTIONS);
  await fillInputs(page, {
    DoseInput: '1.5',
    AreaInput: '12',
    TankInput: '200',
    SprayInput: '200',
  });
  await pressButton(page, 'Save to logbook');
  await typeProduct(page, 'Producto Ficticio');
  await getVisible(page, 'ClientField').click();
  await fillInputs(page, { NameInput: 'Rancho Norte' });
  await saveForm(page, 'EntryForm');
  await getVisible(page, 'NewSiteButton').click();
  await fillInputs(page, { SiteAreaInput: '30', NameInput: 'Lote 3' });
  await saveForm(page, 'EntryForm');
  await saveForm(page, 'EntryDetail');

  const detailText = await readEntryDetail(page, 'Lote 3');
  expect(detailText).toMatch(/Rancho Norte[^]+1.5 L\/ha[^]+12 ha[^]+2,400 L[^]+18 L/);
});

test('a cattle treatment asks about meat and milk, not harvest', async () => {
  const page = await openNewEntry();
  await pickProduct(page, 'Endectoplex TF');
  await pickLabelUse(page, 'bovinos');
  const headerText = await waitForText(page.getByTestId('AuditSection'), 'Meat: 28 days');
  expect(headerText).toContain('Milk: Not for consumption');
  expect(headerText).not.toMatch(/Harvest|Re-entry/);
});

test('a pig treatment asks about milk only once its animal changes to cattle', async () => {
  const page = await openNewEntry();
  await pickProduct(page, 'Endectoplex Iny');
  await pickLabelUse(page, 'porcinos');
  const auditSection = page.getByTestId('AuditSection');
  expect(await waitForText(auditSection, 'Meat: 28 days')).not.toContain('Milk');

  await getVisible(page, 'CropField').click();
  await getVisible(page, 'SheetSearchInput').fill('vacas');
  await getVisible(page, 'CropRow').getByText('Cattle', { exact: true }).click();
  expect(await waitForText(auditSection, 'Milk')).toContain('Milk: Unknown');
});

test.each([
  ['hides an empty water field', null, 0],
  ['keeps a filled water field', '20', 1],
])('a dose by live weight %s', async (_description, waterL, expectedCount) => {
  const columns = { ...CATTLE_COLUMNS, doseUnit: 'mL/50kg', liveWeightKg: '200', waterL };
  const page = await openStoredEntry(columns);
  await pressButton(page, 'Edit entry');
  await getVisible(page, 'LiveWeightInput').waitFor();
  expect(await getVisible(page, 'WaterInput').count()).toBe(expectedCount);
});

test('a catalog crop is named in the interface language', async () => {
  const page = await openNewEntry();
  await pickProduct(page, 'Endectoplex TF');
  await pickLabelUse(page, 'goats');
  expect(await readText(page, 'CropField')).toBe('Goats');
  await fillInputs(page, { AreaInput: '10', LiveWeightInput: '40' });
  await saveForm(page, 'EntryDetail');
  expect(await readText(page, 'EntryDetail')).toContain('20 Jan 2027 · Goats');
});

test('a known interval still restricts the site after the treatment kind changes', async () => {
  const page = await openStoredEntry({ date: '2027-01-20', preHarvestDays: '7' });
  await pressButton(page, 'Edit entry');
  await getVisible(page, 'TreatmentKindField').click();
  await page.getByRole('radio', { name: 'Animals' }).click();
  await saveForm(page, 'EntryDetail');
  expect(await waitForText(getVisible(page, 'SiteCard'), 'Meat')).toMatch(
    /No harvest until\s+28 Jan/,
  );
});

test('Save pressed twice gives one entry', async () => {
  const page = await openFilledEntry();
  await pressTwice(getVisible(page, 'SaveButton'));
  await getVisible(page, 'ViewClientButton').click();
  expect(await waitForText(page.getByTestId('ClientDetail'), 'Not in the catalog')).toContain(
    '1 entry',
  );
});

test('a failed save is shown and keeps what was typed', async () => {
  const page = await openFilledEntry();
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Storage is full', 'QuotaExceededError');
    };
  });
  await getVisible(page, 'SaveButton').click();
  expect(await readText(page, 'Toast')).toContain('Could not save');
  expect(await getVisible(page, 'TotalInput').inputValue()).toBe('3');
});

test('closing a changed form asks first', async () => {
  const page = await openFilledEntry();
  await pressButton(page, 'Close');
  await pressButton(page, 'Keep editing');
  expect(await getVisible(page, 'DoseInput').inputValue()).toBe('2');
});

test('closing an unchanged form does not ask', async () => {
  const page = await openStoredEntry();
  await pressButton(page, 'Edit entry');
  await pressButton(page, 'Close');
  await page.getByTestId('EntryForm').waitFor({ state: 'detached' });
  expect(await page.getByTestId('ConfirmPanel').count()).toBe(0);
});

describe('a non-terminating total', () => {
  let page;

  beforeEach(async () => {
    const amounts = { dose: '1', doseUnit: 'mL/33kg', liveWeightKg: '264', waterL: null };
    page = await openStoredEntry({ ...CATTLE_COLUMNS, ...amounts });
    await pressButton(page, 'Edit entry');
    await fillInputs(page, { AreaInput: '5', LiveWeightInput: '400' });
  });

  test('is displayed with two decimal places', async () => {
    expect(await getVisible(page, 'TotalInput').inputValue()).toBe('60.61');
  });

  test('is exported with ten significant digits', async () => {
    await saveForm(page, 'EntryDetail');
    await page.getByTestId('EntryDetail').getByTestId('BackButton').click();
    await page.getByTestId('ClientDetail').getByRole('button', { name: 'Export' }).click();
    const { records } = await exportCsv(page);
    expect(records[0]['Total product']).toBe('60.60606061');
  });

  test('can be replaced by a typed total with many decimal places', async () => {
    await fillInputs(page, { TotalInput: '60.123456' });
    expect(await getVisible(page, 'TotalInput').inputValue()).toBe('60.123456');
  });
});

test('the recalculation of a stored total is announced', async () => {
  const page = await openStoredEntry({ dose: '1.5', treatedQuantity: '4', totalProduct: '6' });
  await pressButton(page, 'Edit entry');
  await fillInputs(page, { DoseInput: '2' });
  expect(await readText(page, 'TotalNotice')).toContain('It was 6 L');
  expect(await getVisible(page, 'TotalInput').inputValue()).toBe('8');
});

test.each([
  ['Keep 6.5 L', '6.5 L'],
  ['Use 8 L', '8 L'],
])('an edited total must be confirmed after a dose change: %s', async (choice, expectedTotal) => {
  const page = await openStoredEntry({ dose: '1.5', treatedQuantity: '4', totalProduct: '6.5' });
  await pressButton(page, 'Edit entry');
  await fillInputs(page, { DoseInput: '2' });
  await getVisible(page, 'SaveButton').click();
  await waitForText(page.getByRole('alert'), 'Confirm this amount');
  await pressButton(page, choice);
  await saveForm(page, 'EntryDetail');
  expect(await waitForText(page.getByTestId('EntryAmounts'), '2 L/ha')).toContain(expectedTotal);
});

test('an invalid interval opens the collapsed section', async () => {
  const page = await openFilledEntry();
  await getVisible(page, 'AuditSection').click();
  await page.getByRole('textbox', { name: 'Re-entry interval' }).fill('1/2');
  await getVisible(page, 'AuditSection').click();
  await getVisible(page, 'SaveButton').click();
  expect(await page.getByTestId('IntervalField').getByRole('alert').innerText()).toContain(
    'number',
  );
});

test('repeating a resistance group gets a notice and still saves', async () => {
  const page = await openStoredEntry({ rotationKeys: 'IRAC 5' });
  await pressButton(page, 'Repeat');
  expect(await readText(page, 'RepeatedGroupNotice')).toMatch(/IRAC 5[^]+5 Jan 2027/);
  await saveForm(page, 'EntryDetail');
  await pressButton(page, 'View client');
  await waitForText(page.getByTestId('ClientDetail'), '2 entries');
});

test('a deleted entry no longer restricts its site', async () => {
  const page = await openStoredEntry({ date: '2027-01-20' });
  await pressButton(page, 'Delete entry');
  await pressButton(page, 'Delete');
  expect(await waitForText(page.getByTestId('ClientDetail'), 'Add its plots')).not.toContain(
    'until',
  );
});
