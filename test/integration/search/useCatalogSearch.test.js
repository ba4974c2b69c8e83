import { act, createElement } from 'react';
import { notifyManager, QueryClientProvider } from '@tanstack/react-query';
import { create } from 'react-test-renderer';
import { createQueryClient } from '../../../src/hooks/queries.js';
import { useCatalogSearch } from '../../../src/hooks/search/useCatalogSearch.js';
import { AppContext } from '../../../src/hooks/useAppContext.js';
import { createTestContext } from '../../support/testContext.js';

Object.assign(globalThis, {
  IS_REACT_ACT_ENVIRONMENT: true,
  IS_REACT_NATIVE_TEST_ENVIRONMENT: true,
});
// Observers are notified within `act` instead of from a timer.
notifyManager.setScheduler(queueMicrotask);

const AnsweredText = ({ text }) => useCatalogSearch(text).data?.text ?? null;

/** Renders the hook on the real catalog, holding each answer until `deliverAnswer(text)`. */
const renderSearch = async () => {
  const { catalog } = await createTestContext();
  const queryClient = createQueryClient();
  queryClient.setQueryDefaults(['catalog'], { gcTime: Infinity });
  const heldReads = [];
  const read = (callback) =>
    new Promise((resolve) => heldReads.push({ answer: catalog.read(callback), resolve }));
  const context = { catalog: { read } };
  const typedTexts = [];
  const renderer = await act(() => create(null));

  return {
    getAnsweredText: () => renderer.toJSON(),
    typeText: (text) =>
      act(async () => {
        typedTexts.push(text);
        const search = createElement(
          AppContext,
          { value: context },
          createElement(AnsweredText, { text }),
        );
        renderer.update(createElement(QueryClientProvider, { client: queryClient }, search));
      }),
    deliverAnswer: (text) =>
      act(async () => {
        const { answer, resolve } = heldReads[typedTexts.indexOf(text)];
        resolve(await answer);
      }),
  };
};

test('a stale answer never replaces a newer one', async () => {
  const { typeText, deliverAnswer, getAnsweredText } = await renderSearch();
  await typeText('gli');
  await typeText('glifosato');
  await deliverAnswer('glifosato');
  await deliverAnswer('gli');
  expect(getAnsweredText()).toBe('glifosato');
});

test('the previous answer stays until the next one arrives', async () => {
  const { typeText, deliverAnswer, getAnsweredText } = await renderSearch();
  await typeText('gli');
  await deliverAnswer('gli');
  await typeText('glifosato');
  expect(getAnsweredText()).toBe('gli');
  await deliverAnswer('glifosato');
  expect(getAnsweredText()).toBe('glifosato');
});
