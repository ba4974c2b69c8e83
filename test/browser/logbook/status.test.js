import { getVisible, openApp, waitForText } from '../../support/browserApp.js';
import { installLogbook, saveForm } from '../../support/logbookActions.js';
import { buildClient, buildEntry, buildSite } from '../../support/logbookFactory.js';

const openLogbook = async (columnsList, options) => {
  const now = new Date('2027-01-05T22:00-06:00');
  const page = await openApp('/logbook', { locale: 'en-US', now, ...options });
  const entries = columnsList.map((columns, index) =>
    buildEntry({ id: `entry-${index}`, siteId: 'site-1', endTime: '21:30', ...columns }),
  );
  await installLogbook(page, { clients: [buildClient()], sites: [buildSite()], entries });
  return { page, siteList: getVisible(page, 'SitePreviewList') };
};

test.each([
  ['America/Mexico_City', '09:30'],
  ['America/Tijuana', '10:30'],
])('in %s, 12 h from 21:30 on 13 March ends at %s', async (timezoneId, expectedTime) => {
  const now = new Date('2027-03-14T07:00Z');
  const { siteList } = await openLogbook([{ date: '2027-03-13' }], { timezoneId, now });
  expect(await siteList.innerText()).toContain(`No entry until\n14 Mar 2027, ${expectedTime}`);
});

test('the status follows the clock while the screen is open', async () => {
  const { page, siteList } = await openLogbook([{ reentryHours: '1' }]);
  expect(await siteList.innerText()).toContain('No entry until');
  await page.clock.fastForward('31:00');
  expect(await waitForText(siteList, 'No wait pending')).toContain('No harvest until');
});

test('the status is renewed when the app resumes', async () => {
  const { page, siteList } = await openLogbook([{ reentryHours: '1' }]);
  // Timers do not run in the background, so only the resume can renew the status.
  await page.clock.pauseAt(new Date('2027-01-05T22:10-06:00'));
  await page.clock.setSystemTime(new Date('2027-01-05T23:00-06:00'));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  expect(await waitForText(siteList, 'No wait pending')).not.toContain('No entry until');
});

describe('an unknown interval', () => {
  const entries = [{ preHarvestDays: '1' }, { tradeName: 'Ficticio B', preHarvestDays: null }];

  test('stands beside the known date and names its product', async () => {
    const { siteList } = await openLogbook(entries);
    const statusText = await siteList.innerText();
    expect(statusText).toMatch(/No harvest until\s+6 Jan 2027, 21:30 or later/);
    expect(statusText).toMatch(/Ficticio B\s+Interval unknown: check the label/);
  });

  test('can be typed from the container', async () => {
    const { page, siteList } = await openLogbook(entries);
    await getVisible(page, 'RecordIntervalsButton').click();
    await page.getByRole('textbox', { name: 'Pre-harvest interval' }).fill('14');
    await saveForm(page, 'Logbook');
    expect(await waitForText(siteList, '19 Jan 2027, 21:30')).not.toMatch(/unknown/i);
  });

  test('can be recorded as not given by the label', async () => {
    const { page, siteList } = await openLogbook(entries);
    await getVisible(page, 'RecordIntervalsButton').click();
    await page.getByRole('button', { name: 'The label gives none' }).click();
    await saveForm(page, 'Logbook');
    await page.getByTestId('RecordIntervalsButton').waitFor({ state: 'detached' });
    expect(await siteList.innerText()).toMatch(/No harvest until\s+6 Jan 2027, 21:30$/);
  });
});
