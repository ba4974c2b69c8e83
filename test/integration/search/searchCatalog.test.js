import fc from 'fast-check';
import range from 'lodash-es/range.js';
import { getMatchedSynonym } from '../../../src/domain/search/entityLabels.js';
import { EXAMPLE_QUERIES } from '../../../src/domain/search/searchQuery.js';
import { hasMatches } from '../../../src/domain/search/searchResults.js';
import { searchCatalog } from '../../../src/services/search/searchCatalog.js';
import { searchEntities } from '../../../src/services/search/searchEntities.js';
import { suggestSpelling } from '../../../src/services/search/suggestSpelling.js';
import { createTestContext } from '../../support/testContext.js';

let catalog;

beforeAll(async () => {
  ({ catalog } = await createTestContext());
});

const findGroup = async (text, kind) =>
  (await searchCatalog(catalog, text)).groups.find((group) => group.kind === kind);

const findNames = async (text, kind) => (await findGroup(text, kind)).items.map(({ name }) => name);

const findBestMatch = async (text) => (await searchCatalog(catalog, text)).groups[0].items[0];

describe('a part of a search term', () => {
  let terms;
  let termParts;

  const getIds = (entities) => entities.map(({ id }) => id);

  beforeAll(async () => {
    terms = await catalog.query(`SELECT kind, searchKey, entityId FROM searchTerms
      WHERE kind IN ('pest', 'company')`);
    termParts = fc
      .tuple(fc.noBias(fc.nat(terms.length - 1)), fc.nat(4), fc.integer({ min: 2, max: 20 }))
      .map(([index, start, length]) => ({
        kind: terms[index].kind,
        text: terms[index].searchKey.slice(start, start + length),
      }))
      .filter(({ text }) => /^.+[^s]$/.test(text));
  });

  test('finds the same entities as a scan of every term', async () => {
    await fc.assert(
      fc.asyncProperty(termParts, async ({ kind, text }) => {
        const expectedIds = terms
          .filter((term) => term.kind === kind && term.searchKey.includes(text))
          .map(({ entityId }) => entityId);
        const entities = await searchEntities(catalog, { kind, text });
        expect(new Set(getIds(entities))).toEqual(new Set(expectedIds));
      }),
      { seed: 6 },
    );
  });

  test('gives a group with the first of those entities', async () => {
    await fc.assert(
      fc.asyncProperty(termParts, async ({ kind, text }) => {
        const entities = await searchEntities(catalog, { kind, text });
        expect((await findGroup(text, kind)).items).toEqual(entities.slice(0, 3));
      }),
      { seed: 7, numRuns: 40, examples: [[{ kind: 'company', text: 'ag' }]] },
    );
  });
});

describe('entities', () => {
  test.each(['2,4-D', '2,4–D', '2 4 d', '24d'])('%s finds 2,4-D, not prohibited', async (text) => {
    const { groups, prohibitions } = await searchCatalog(catalog, text);
    expect(groups[0].items[0]).toMatchObject({ name: '2,4-D', prohibitedSince: null });
    expect(prohibitions).toEqual([]);
  });

  test.each([
    ['papa', ['Papa', 'Papaya']],
    ['piña', ['Piña', 'Espinaca']],
    ['tomatillo', ['Tomate de cáscara']],
    ['tomate', ['Tomate', 'Jitomate', 'Tomate de cáscara']],
  ])('%s gives the crops %j', async (text, expectedNames) => {
    expect(await findNames(text, 'crop')).toEqual(expectedNames);
  });

  test.each(['z', 'metil'])(
    'the pages of the ingredients for %s form their whole list',
    async (text) => {
      const search = (page) => searchEntities(catalog, { kind: 'ingredient', text, page });
      const expectedEntities = await search();
      const offsets = range(0, expectedEntities.length, 4);
      const pages = await Promise.all(offsets.map((offset) => search({ limit: 4, offset })));
      expect(pages.length).toBeGreaterThan(1);
      expect(pages.flat()).toEqual(expectedEntities);
    },
  );

  test('tomatillo gives only tomate de cáscara in the crop picker', async () => {
    const crops = await searchEntities(catalog, { kind: 'crop', text: 'tomatillo' });
    expect(crops.map((crop) => crop.name)).toEqual(['Tomate de cáscara']);
  });

  test.each([
    ['glifosato', { kind: 'ingredient', name: 'Glifosato' }],
    ['glyphosate', { kind: 'ingredient', name: 'Glifosato' }],
    ['spodoptera frugiperda', { kind: 'pest', name: 'Gusano cogollero' }],
    ['aguacatero', { kind: 'crop', name: 'Aguacate' }],
    ['syngenta', { kind: 'company', name: 'Syngenta Agro' }],
    ['fúngicida', { kind: 'type', id: 'fungicide' }],
  ])('the first result for %s is %j', async (text, expectedMatch) => {
    expect(await findBestMatch(text)).toMatchObject(expectedMatch);
  });

  test.each([
    ['chiles', 'Chile'],
    ['limones', 'Limón'],
    ['nueces', 'Nogal'],
    ['strawberries', 'Fresa'],
    ['arañas rojas', 'Araña roja'],
  ])('the plural %s finds %s first', async (text, expectedName) => {
    expect((await findBestMatch(text)).name).toBe(expectedName);
  });

  test('a plural does not show the singular as a synonym', async () => {
    expect(getMatchedSynonym(await findBestMatch('chiles'), 'Chile')).toBeNull();
  });

  test('filler words do not hide an ingredient', async () => {
    expect((await findBestMatch('dosis de glifosato')).name).toBe('Glifosato');
  });

  test('a group says when it has more matches than it shows', async () => {
    expect((await findGroup('gusano', 'pest')).hasMore).toBe(true);
    expect((await findGroup('tomate', 'crop')).hasMore).toBe(false);
  });
});

describe('products', () => {
  test.each([
    ['lannate', 'Lannate', 'red'],
    ['decis forte', 'Decis Forte', 'yellow'],
    ['amistar', 'Amistar', 'blue'],
    ['exalt', 'Exalt', 'green'],
  ])('the first result for %s is %s, in the %s category', async (text, tradeName, toxCategory) => {
    expect(await findBestMatch(text)).toMatchObject({ tradeName, toxCategory });
  });
});

describe('prohibited ingredients', () => {
  test.each([
    ['carbofurano', 'Carbofurano'],
    ['carbofuran', 'Carbofurano'],
    ['carbofurán 350 para maíz', 'Carbofurano'],
    ['azinfos metilico 35', 'Azinfos metílico'],
    ['paratión etílico', 'Paratión etil'],
    ['2,4-DB', '2,4-DB'],
  ])('%s answers that %s is prohibited, with the date', async (text, name) => {
    const { prohibitions } = await searchCatalog(catalog, text);
    expect(prohibitions).toMatchObject([{ name, prohibitedSince: '2025-09-05' }]);
  });
});

describe('no matches', () => {
  test.each(['%%', '__', "''", '**', '[a', 'glifozato'])('%s has no matches', async (text) => {
    expect(hasMatches(await searchCatalog(catalog, text))).toBe(false);
  });

  test.each([
    ['glifozato', 'glifosato'],
    ['sipermetrina', 'cipermetrina'],
    ['mancoseb', 'mancozeb'],
    ['lanate', 'lannate'],
    ['cogoyero en maíz', 'cogollero en maiz'],
    ['funjicida', 'fungicida'],
    ['endosulfam', 'endosulfan'],
    ['qqqqwwww', null],
    ['%%', null],
  ])('the suggestion for %s is %s', async (text, expectedSuggestion) => {
    expect(await suggestSpelling(catalog, text)).toBe(expectedSuggestion);
  });

  test.each([
    ['lannate 90', 'lannate'],
    ['lorsban 480 em', 'lorsban'],
    ['decis forte 1 litro', 'decis forte'],
    ['herbicida selectivo para maíz', 'herbicida maiz'],
    ['plagas del maíz', 'maiz'],
    ['glifozato cogollero', null],
    ['qqqqwwww 480', null],
  ])('without a correction that matches, %s is shortened to %s', async (text, expectedText) => {
    expect(await suggestSpelling(catalog, text)).toBe(expectedText);
  });
});

test.each(EXAMPLE_QUERIES)('the example query %s finds products', async (text) => {
  expect((await findGroup(text, 'product')).items.length).toBeGreaterThan(0);
});

test.each(['herbicida para maíz', 'fungicida jitomate', 'cenicilla en pepino', 'roya del café'])(
  'every keystroke of %s has matches',
  async (text) => {
    const unmatchedTexts = [];
    for (let length = text.indexOf(' '); length <= text.length; length += 1) {
      const results = await searchCatalog(catalog, text.slice(0, length));
      if (!hasMatches(results)) unmatchedTexts.push(results.text);
    }
    expect(unmatchedTexts).toEqual([]);
  },
);

test('any text of up to 100 characters is answered', async () => {
  const shortWords = fc.array(fc.stringMatching(/^[a-z0-9]{1,3}$/), { maxLength: 25 });
  const texts = fc.oneof(
    fc.string({ maxLength: 100, size: 'max' }),
    shortWords.map((words) => words.join(' ')),
  );
  await fc.assert(
    fc.asyncProperty(texts, async (text) => {
      expect(await searchCatalog(catalog, text)).toMatchObject({ text });
    }),
    { seed: 2, examples: [['man c p s t b m g']] },
  );
});

test.each(['ma', 'zzz', 'glifosato', 'fungicida', 'gusano cogollero en maíz', 'RSCO'])(
  'searching %s takes at most four statements',
  async (text) => {
    const query = jest.fn(catalog.query);
    await searchCatalog({ query }, text);
    expect(query.mock.calls.length).toBeLessThanOrEqual(4);
  },
);
