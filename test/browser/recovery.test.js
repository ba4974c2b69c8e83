import { getVisible, openApp } from '../support/browserApp.js';

/** Runs in the page: makes the calculator's number parsing throw while it renders. */
const injectRenderingFault = () => {
  const { trim } = String.prototype;
  String.prototype.trim = function trimOrThrow() {
    if (String(this) === 'fault') throw new Error('Injected fault');
    return trim.call(this);
  };
};

test('a rendering error shows the recovery screen, whose retry opens Home', async () => {
  const page = await openApp('/calculator', { expectedError: /Injected fault/ });
  await page.evaluate(injectRenderingFault);
  await getVisible(page, 'DoseInput').fill('fault');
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
