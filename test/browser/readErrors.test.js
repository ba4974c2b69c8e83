import { getVisible, openApp, waitForText } from '../support/browserApp.js';
import { selectProduct } from '../support/calculatorActions.js';
import { addClient, installAndOpenEntry, saveForm } from '../support/logbookActions.js';
import { findProductId } from '../support/realProducts.js';
import { failSqlStatements, SQL_FRAGMENTS } from '../support/screenFaults.js';

const readNotice = (page) => getVisible(page, 'QueryErrorNotice').innerText();

const fillNewClientFromEntryForm = async () => {
  const page = await openApp('/logbook', { locale: 'en-US' });
  await addClient(page, 'Rancho Norte');
  await getVisible(page, 'AddEntryButton').click();
  await getVisible(page, 'NewClientButton').click();
  await getVisible(page, 'NameInput').fill('Rancho Sur');
  return page;
};

const openStoredEntry = async (columns) => {
  const page = await openApp('/logbook', { locale: 'en-US' });
  await installAndOpenEntry(page, columns);
  await getVisible(page, 'RepeatEntryButton').waitFor();
  return page;
};

describe('the client list fails after a client is added from the entry form', () => {
  let page;
  let removeFault;

  beforeEach(async () => {
    page = await fillNewClientFromEntryForm();
    removeFault = await failSqlStatements(page, SQL_FRAGMENTS.clients);
    await saveForm(page, 'EntryForm');
  });

  test('the form shows an error', async () => {
    expect(await readNotice(page)).toContain('The clients could not be loaded');
  });

  test('a retry shows the added client as selected', async () => {
    await removeFault();
    await getVisible(page, 'RetryQueryButton').click();
    expect(await waitForText(getVisible(page, 'ClientField'), 'Rancho')).toBe('Rancho Sur');
  });
});

test("the entry form shows an error when reading a new client's sites fails", async () => {
  const page = await fillNewClientFromEntryForm();
  await failSqlStatements(page, SQL_FRAGMENTS.sites);
  await saveForm(page, 'EntryForm');
  expect(await readNotice(page)).toContain('The sites could not be loaded');
});

test('the entry form shows an error when reading its product fails', async () => {
  const page = await openStoredEntry({ productId: findProductId('Clavis') });
  await failSqlStatements(page, SQL_FRAGMENTS.product);
  await page.getByRole('button', { name: 'Edit entry' }).click();
  expect(await readNotice(page)).toContain('The product could not be loaded');
});

test('the entry form shows an error when the repeated group check fails', async () => {
  const page = await openStoredEntry({ rotationKeys: 'IRAC 5' });
  await failSqlStatements(page, SQL_FRAGMENTS.repeatedGroup);
  await getVisible(page, 'RepeatEntryButton').click();
  expect(await readNotice(page)).toContain('resistance groups could not be checked');
});

test('the calculator shows an error when reading the picked product fails', async () => {
  const page = await openApp('/calculator', { locale: 'en-US' });
  await failSqlStatements(page, SQL_FRAGMENTS.product);
  await selectProduct(page, 'Clavis');
  expect(await readNotice(page)).toContain('The product could not be loaded');
});

test('a product shows an error when reading the names under its registration fails', async () => {
  const page = await openApp('/', { locale: 'en-US' });
  await failSqlStatements(page, SQL_FRAGMENTS.sameRegistration);
  await getVisible(page, 'SearchInput').fill('MON 79360');
  await getVisible(page, 'ProductRow').first().click();
  expect(await readNotice(page)).toContain('names under this registration could not be loaded');
});
