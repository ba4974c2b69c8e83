import countBy from 'lodash-es/countBy.js';
import { getVisible, openApp, waitForText } from '../../support/browserApp.js';
import {
  fillInputs,
  installLogbook,
  pickLabelUse,
  pickProduct,
  saveForm,
} from '../../support/logbookActions.js';
import { buildLogbook } from '../../support/logbookFactory.js';
import { installRenderLog, recordRenders } from '../../support/renderLog.js';

let page;

beforeEach(async () => {
  page = await openApp('/logbook', { now: new Date('2027-01-20T12:00-06:00') });
  await installRenderLog(page);
  await installLogbook(page, buildLogbook({ entryCount: 30 }));
  await getVisible(page, 'ClientRow').click();
  await getVisible(page, 'AddEntryButton').click();
  await pickProduct(page, 'Laudis');
  await pickLabelUse(page, 'quelite');
  await fillInputs(page, { AreaInput: '1' });
});

test('a keystroke in the area re-renders that input and the total only', async () => {
  const names = await recordRenders(page, async () => {
    await getVisible(page, 'AreaInput').press('0');
    await waitForText(getVisible(page, 'TotalUnitField'), /^L$/);
  });
  expect(countBy(names).TextField).toBe(2);
});

test('a save shows the entry before it re-renders the covered lists', async () => {
  await page.clock.pauseAt(new Date('2027-01-20T12:10-06:00'));
  const names = await recordRenders(page, () => saveForm(page, 'EntryAmounts'));
  expect(names).toContain('EntryDetail');
  expect(names).not.toContain('SitePreviewList');
});

test("a save re-renders at most two rows of the client's list", async () => {
  const names = await recordRenders(page, async () => {
    await saveForm(page, 'EntryDetail');
    await page.getByTestId('EntryRow').filter({ hasText: 'Laudis' }).waitFor({ state: 'attached' });
  });
  expect(names).toContain('EntryList');
  expect(countBy(names).EntryRow ?? 0).toBeLessThanOrEqual(2);
});

test('a save does not report the entry as a repeat of its own resistance group', async () => {
  await page.evaluate(() => {
    window.wasNoticeShown = false;
    new MutationObserver(() => {
      if (document.querySelector('[data-testid=RepeatedGroupNotice]')) window.wasNoticeShown = true;
    }).observe(document.body, { childList: true, subtree: true });
  });
  await saveForm(page, 'EntryDetail');
  expect(await page.evaluate(() => window.wasNoticeShown)).toBe(false);
});
