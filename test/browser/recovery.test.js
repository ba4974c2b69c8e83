import { getVisible, openApp } from '../support/browserApp.js';
import { RENDERING_ERROR, triggerRenderingError } from '../support/screenFaults.js';

test('a rendering error shows the recovery screen, whose retry opens Home', async () => {
  const page = await openApp('/calculator', { expectedError: RENDERING_ERROR });
  await triggerRenderingError(page);
  await getVisible(page, 'RecoveryScreen').getByRole('button', { name: 'Reintentar' }).click();
  expect(await getVisible(page, 'SearchInput').inputValue()).toBe('');
});

test('a catalog that cannot be copied shows the recovery screen, whose retry starts the app', async () => {
  const page = await openApp('/');
  await page.route('**/catalog.db', (route) => route.fulfill({ body: '' }), { times: 1 });
  await page.reload();
  await getVisible(page, 'RecoveryScreen').getByRole('button', { name: 'Reintentar' }).click();
  expect(await getVisible(page, 'SearchInput').inputValue()).toBe('');
});
