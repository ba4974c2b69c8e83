import { getVisible, openApp, waitForText } from '../../support/browserApp.js';
import { installLogbook, saveForm } from '../../support/logbookActions.js';
import { buildClient, buildEntry, buildSite } from '../../support/logbookFactory.js';
import { failSqlStatements } from '../../support/screenFaults.js';

/** The pre-harvest end of the stored entry, which each test's write makes outdated. */
const OUTDATED_END = '12 Jan 2027, 21:30';
const REPEATED_ENTRY_END = '15 Jan 2027, 00:00';
const EDITED_ENTRY_END = '19 Jan 2027, 21:30';
const RETRY_LABEL = 'Try again';

let page;

/** Runs in the page: records each screen on which `text` is visible after a later DOM change. */
const observeText = (text) => {
  const visibilityOptions = { opacityProperty: true, visibilityProperty: true };
  window.matchingScreens = new Set();
  new MutationObserver(() => {
    for (const row of document.querySelectorAll('[data-testid=RestrictionRow]')) {
      if (row.textContent.includes(text) && row.checkVisibility(visibilityOptions)) {
        const screen = row.closest('[data-testid$=Detail], [data-testid=Logbook]');
        window.matchingScreens.add(screen.dataset.testid);
      }
    }
  }).observe(document.body, { attributes: true, childList: true, subtree: true });
};

const listMatchingScreens = () => page.evaluate(() => [...window.matchingScreens]);
const pressButton = (name) => page.getByRole('button', { name, exact: true }).click();
const pressBack = (testID) => page.getByTestId(testID).last().getByTestId('BackButton').click();
const waitForScreenText = (testID, text) => waitForText(page.getByTestId(testID), text);
const getPreHarvestInput = () => page.getByRole('textbox', { name: 'Pre-harvest interval' });

const editPreHarvestDays = async (text) => {
  await pressButton('Edit entry');
  await getVisible(page, 'AuditSection').click();
  await getPreHarvestInput().fill(text);
};

/** Goes back through the screens `testIDs` to the Logbook tab. Each must show `expectedText`. */
const returnToLogbook = async (testIDs, expectedText) => {
  for (const testID of testIDs) {
    await waitForScreenText(testID, expectedText);
    await pressBack(testID);
  }
  await waitForScreenText('Logbook', expectedText);
};

beforeEach(async () => {
  page = await openApp('/logbook', { locale: 'en-US', now: new Date('2027-01-07T12:00-06:00') });
  const entries = [buildEntry({ siteId: 'site-1', endTime: '21:30' })];
  await installLogbook(page, { clients: [buildClient()], sites: [buildSite()], entries });
  await getVisible(page, 'ClientRow').click();
  await page.getByTestId('ClientDetail').getByTestId('SiteCardHeader').click();
  await page.getByTestId('SiteDetail').getByTestId('EntryRow').click();
  await waitForScreenText('EntryDetail', OUTDATED_END);
  // With the clock paused, the deferred refetch cannot run before a screen is uncovered.
  await page.clock.pauseAt(new Date('2027-01-07T12:10-06:00'));
});

test('no screen shows the previous interval after a new entry is saved', async () => {
  await getVisible(page, 'RepeatEntryButton').click();
  await getVisible(page, 'NotesInput').waitFor();
  await page.evaluate(observeText, OUTDATED_END);
  await saveForm(page, 'EntryDetail');
  await returnToLogbook(
    ['EntryDetail', 'EntryDetail', 'SiteDetail', 'ClientDetail'],
    REPEATED_ENTRY_END,
  );
  expect(await listMatchingScreens()).toEqual([]);
});

test('no screen shows the previous interval after an edit', async () => {
  await editPreHarvestDays('14');
  await page.evaluate(observeText, OUTDATED_END);
  await saveForm(page, 'EntryDetail');
  await returnToLogbook(['EntryDetail', 'SiteDetail', 'ClientDetail'], EDITED_ENTRY_END);
  expect(await listMatchingScreens()).toEqual([]);
});

test('no uncovered screen shows the interval of a deleted entry', async () => {
  await pressButton('Delete entry');
  await page.evaluate(observeText, OUTDATED_END);
  await pressButton('Delete');
  await returnToLogbook(['SiteDetail', 'ClientDetail'], 'No entries');
  // The entry's own screen is visible behind the confirmation, before the deletion.
  expect(await listMatchingScreens()).toEqual(['EntryDetail']);
});

test('a covered screen is refreshed after the delay', async () => {
  await getVisible(page, 'RepeatEntryButton').click();
  await saveForm(page, 'EntryDetail');
  await page.clock.runFor(1000);
  const logbook = page.getByTestId('Logbook').filter({ hasText: REPEATED_ENTRY_END });
  expect(await logbook.textContent()).not.toContain(OUTDATED_END);
});

describe('a failed refetch', () => {
  const ENTRY_READ_SQL = 'FROM logEntries';

  test('shows an error instead of the previous interval', async () => {
    await editPreHarvestDays('14');
    await failSqlStatements(page, ENTRY_READ_SQL);
    await page.evaluate(observeText, OUTDATED_END);
    await getVisible(page, 'SaveButton').click();
    for (const title of ['Entry', 'Site', 'Client']) {
      await page.getByRole('heading', { name: title, exact: true }).waitFor();
      await page.getByRole('button', { name: RETRY_LABEL }).waitFor();
      await getVisible(page, 'BackButton').click();
    }
    await waitForScreenText('Logbook', RETRY_LABEL);
    expect(await listMatchingScreens()).toEqual([]);
  });

  test('shows the new interval after a retry', async () => {
    await editPreHarvestDays('14');
    const removeFault = await failSqlStatements(page, ENTRY_READ_SQL);
    await getVisible(page, 'SaveButton').click();
    await page.getByRole('button', { name: RETRY_LABEL }).waitFor();
    await removeFault();
    await page.evaluate(observeText, OUTDATED_END);
    await pressButton(RETRY_LABEL);
    await waitForScreenText('EntryDetail', EDITED_ENTRY_END);
    expect(await listMatchingScreens()).toEqual([]);
  });
});
