import fs from 'node:fs';
import Papa from 'papaparse';
import { getVisible } from './browserApp.js';

/** The report's sandboxed frame logs this when Playwright injects its own scripts. */
export const SANDBOX_ERROR = /Blocked script execution in 'about:srcdoc'/;

/** Shares the CSV from the export screen, and returns its `fileName` and parsed `records`. */
export const exportCsv = async (page, pressButton = (locator) => locator.click()) => {
  await page.getByRole('radio', { name: 'CSV' }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(getVisible(page, 'CreateExportButton')),
  ]);
  const text = fs.readFileSync(await download.path(), 'utf8');
  const { data: records } = Papa.parse(text, { header: true, skipEmptyLines: true });
  return { fileName: download.suggestedFilename(), records };
};

/** Opens the PDF preview from the export screen, and returns the locator of the report's body. */
export const previewReport = async (page) => {
  await page.getByRole('radio', { name: 'PDF' }).click();
  await getVisible(page, 'CreateExportButton').click();
  return page.frameLocator('iframe').locator('body:has(footer)');
};
