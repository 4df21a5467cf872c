import fc from 'fast-check';

import { SEARCH_PAGE_SIZE } from '@/database/search-repository';
import { listSearchSuggestions } from '@/domain/presentation/search-suggestions';
import { addLeaf } from '@/test/add-leaf';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { buildDate, buildSummary } from '@/test/leaf-builders';
import { searchLeaves } from '@/workflows/archive/search-leaves';
import { listActiveSummaries } from '@/workflows/leaves/leaf-queries';

const SEED = 20270310;
let context: TestContext;

beforeEach(async () => {
  context = await createTestContext(PRO_SETTINGS);
});

async function searchTitles(query: string): Promise<string[]> {
  return (await searchLeaves(context, query)).leaves.map(({ title }) => title);
}

describe('searchLeaves', () => {
  test.each([
    ['l', 'Dinner at Lupa'],
    ['LUP din', 'Dinner at Lupa'],
    ['creme brul', 'Crème brûlée'],
    ['café', 'Cafe Mogador'],
    ["joe's", 'Joe’s Pizza'],
    ['ba178', 'Flight BA 178'],
    ['αθηνα', 'Αθήνα'],
    ['чайка', 'Чайка'],
    ['서울', '서울 여행'],
    ['date ❤️', 'Date night'],
    ['NOT', 'Not for sale'],
    ['"fish" & (chips*', 'Fish & chips'],
    ['title: deeds', 'Title deeds'],
  ])('%s finds "%s"', async (query, title) => {
    await addLeaf(context, { kind: 'custom', title });
    await addLeaf(context, { kind: 'custom', title: 'Unrelated' });
    expect(await searchTitles(query)).toEqual([title]);
  });

  test('finds a word that is only in the recognised text', async () => {
    await addLeaf(context, {
      kind: 'note',
      title: 'Paint',
      lines: ['Paint', 'Setting Plaster 231'],
    });
    expect(await searchTitles('plaster')).toEqual(['Paint']);
  });

  test('requires every word to match', async () => {
    await addLeaf(context, { kind: 'note', title: 'Dinner at Lupa' });
    expect(await searchTitles('dinner OR lunch')).toEqual([]);
  });

  test('orders by state, then title match, then the nearest archive time', async () => {
    const events = [
      ['Lupa last month', '2027-02-10'],
      ['Dinner yesterday', '2027-03-09'],
      ['Lupa next week', '2027-03-17'],
      ['Lupa last week', '2027-03-03'],
      ['Dinner tomorrow', '2027-03-11'],
    ];
    for (const [title, date] of events) {
      await addLeaf(context, {
        kind: 'event',
        title,
        fields: { start: buildDate(date), venue: 'Lupa' },
      });
    }
    expect(await searchTitles('lupa')).toEqual([
      'Lupa next week',
      'Dinner tomorrow',
      'Lupa last week',
      'Lupa last month',
      'Dinner yesterday',
    ]);
  });

  test('returns each match once across pages', async () => {
    const leafCount = SEARCH_PAGE_SIZE + 5;
    for (let index = 0; index < leafCount; index += 1) await addLeaf(context, { kind: 'note' });
    const firstPage = await searchLeaves(context, 'test');
    const secondPage = await searchLeaves(context, 'test', firstPage.nextOffset ?? 0);
    const leafIds = [...firstPage.leaves, ...secondPage.leaves].map(({ id }) => id);
    expect(leafIds).toHaveLength(leafCount);
    expect(new Set(leafIds).size).toBe(leafCount);
    expect(secondPage.nextOffset).toBeNull();
  });

  test('does not find a sensitive leaf', async () => {
    await addLeaf(context, { kind: 'note', title: 'Safe combination', isSensitive: true });
    expect(await searchTitles('safe')).toEqual([]);
  });

  test('requires Pro', async () => {
    context.updateSettings({ isPro: false });
    await expect(searchLeaves(context, 'a')).rejects.toMatchObject({ code: 'upgradeRequired' });
  });

  test('accepts any string as a query', async () => {
    const queries = fc.oneof(
      fc.string(),
      fc.string({ unit: 'binary' }),
      fc.lorem({ maxCount: 2000 }),
    );
    const property = fc.asyncProperty(queries, async (query) => {
      expect(await searchTitles(query)).toEqual([]);
    });
    await fc.assert(property, { seed: SEED, numRuns: 300 });
  });
});

describe('listSearchSuggestions', () => {
  test.each([
    ['Dinner at Lupa', ['Lupa']],
    ['Athens to New York', ['New York']],
    ['Paint colours for the hall', ['Paint colours']],
    ['The Harbour Lights Festival', ['Harbour Lights Festival']],
    ['30% off from Fern & Field', ['Fern & Field']],
    ['🎉 2027', []],
  ])('for "%s" it suggests %j', (title, expected) => {
    const suggestions = listSearchSuggestions([buildSummary({ kind: 'note', title })]);
    expect(suggestions.map(({ query }) => query)).toEqual(expected);
  });

  test('suggests a phrase once, whatever its case', () => {
    const leaves = ['Dinner at Lupa', 'Lunch at LUPA'].map((title) =>
      buildSummary({ kind: 'event', title }),
    );
    expect(listSearchSuggestions(leaves)).toEqual([{ query: 'Lupa', kind: 'event' }]);
  });

  test('skips a sensitive leaf, also when it has a visible label', () => {
    const leaf = buildSummary({ kind: 'note', isSensitive: true, visibleLabel: 'Bank card' });
    expect(listSearchSuggestions([leaf])).toEqual([]);
  });

  test('every suggestion has a search result', async () => {
    const titles = fc
      .oneof(fc.string(), fc.string({ unit: 'grapheme' }), fc.lorem({ maxCount: 5 }))
      .filter((title) => title.trim() !== '');
    const property = fc.asyncProperty(titles, async (title) => {
      const { id } = await addLeaf(context, { kind: 'note', title, lines: [] });
      const leaves = (await listActiveSummaries(context)).filter((leaf) => leaf.id === id);
      for (const { query } of listSearchSuggestions(leaves)) {
        expect(await searchTitles(query)).toContain(title.trim());
      }
    });
    await fc.assert(property, { seed: SEED, numRuns: 150 });
  });
});
