import { toSearchItem } from '../../../src/services/systemSearch/searchItem.js';
import { buildShortcutItems } from '../../../src/services/systemSearch/shortcuts.js';

const buildProduct = (id) => ({ id, tradeName: id });

const listShortcutTitles = (favouriteIds, recentIds) =>
  buildShortcutItems(
    favouriteIds.map((id) => ({ product: id && buildProduct(id) })),
    recentIds.map(buildProduct),
  ).map(({ title }) => title);

test('an item omits the facts that the product lacks', () => {
  const product = {
    id: 'ficticio-1',
    tradeName: 'Ficticio',
    ingredientSummary: null,
    companyName: 'Empresa Ficticia',
    registrationNo: 'RSCO-0000',
  };
  expect(toSearchItem(product)).toEqual({
    url: 'fitoteca://product/ficticio-1',
    title: 'Ficticio',
    description: 'Empresa Ficticia · RSCO-0000',
    keywords: ['Empresa Ficticia', 'RSCO-0000'],
  });
});

test('shortcuts alternate favourites and recent products', () => {
  expect(listShortcutTitles(['f1', 'f2', 'f3'], ['r1'])).toEqual(['f1', 'r1', 'f2', 'f3']);
});

test('a recently viewed favourite has one shortcut', () => {
  expect(listShortcutTitles(['f1'], ['r1', 'f1'])).toEqual(['f1', 'r1']);
});

test('a withdrawn favourite has no shortcut', () => {
  expect(listShortcutTitles([null, 'f2'], [])).toEqual(['f2']);
});

test('there are at most ten shortcuts', () => {
  expect(listShortcutTitles([...'abcdefgh'], [...'ijklmnop'])).toHaveLength(10);
});
