import { act, createElement } from 'react';
import { createQueryClient } from '../../../src/hooks/queries.js';
import { useCatalogSearch } from '../../../src/hooks/search/useCatalogSearch.js';
import { renderWithContext } from '../../support/renderWithContext.js';
import { createTestContext } from '../../support/testContext.js';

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
  const { getOutput, rerender } = await renderWithContext(null, { context, queryClient });

  return {
    getAnsweredText: getOutput,
    typeText: (text) => {
      typedTexts.push(text);
      return rerender(createElement(AnsweredText, { text }));
    },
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
