import fc from 'fast-check';

import { SEARCH_PAGE_SIZE } from '@/database/search-repository';
import { listSearchSuggestions } from '@/domain/presentation/search-suggestions';
import { addLeaf } from '@/test/add-leaf';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { buildDate, buildSummary, type DraftOptions } from '@/test/leaf-builders';
import { setLeafPrivacy } from '@/workflows/leaves/leaf-commands';
import { listActiveSummaries } from '@/workflows/leaves/leaf-queries';
import { searchLeaves } from '@/workflows/search-leaves';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext(PRO_SETTINGS);
});

/** Returns the titles of the exact matches. */
async function searchTitles(query: string): Promise<string[]> {
  const { leaves, isCloseMatch } = await searchLeaves(context, query);
  return isCloseMatch ? [] : leaves.map(({ title }) => title);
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
    ['wifi', 'Free Wi-Fi'],
    ['wi-fi', 'Free WiFi'],
    ['wi fi', 'Free WiFi'],
    ['joes', 'Joe’s Pizza'],
    ["joe's", 'Joes Pizza'],
    ['hm', 'H&M sale'],
    ['flight ba 178', 'Flight BA178'],
    ['1249', 'Sofa $1,249.00'],
    ['1249.00', 'Sofa $1,249.00'],
    ['$1,249', 'Sofa 1249.00'],
    ['1249', 'Sofa 1 249,00 €'],
    ['2125550142', 'Call +1 (212) 555-0142'],
    ['555-0142', 'Call 212 555 0142'],
    ['plumbers', 'Emergency plumber'],
    ['battery', 'Spare batteries'],
    ['baking', 'Bake sale'],
    ['swimming', 'Swim club'],
  ])('%s finds "%s"', async (query, title) => {
    await addLeaf(context, { kind: 'custom', title });
    await addLeaf(context, { kind: 'custom', title: 'Unrelated' });
    expect(await searchTitles(query)).toEqual([title]);
  });

  test('does not read a decimal point as a group separator', async () => {
    await addLeaf(context, { kind: 'custom', title: 'Socks $12.49' });
    expect(await searchTitles('1249')).toEqual([]);
  });

  test.each<[string, DraftOptions]>([
    ['recipes', { kind: 'recipe', title: 'Lemon tart' }],
    ['taco place', { kind: 'place', title: 'Los Tacos' }],
    ['packages', { kind: 'parcel', title: 'Fernwood' }],
    ['hotel', { kind: 'trip', title: 'The Hoxton', fields: { mode: 'stay' } }],
    ['coupons', { kind: 'code', title: '20% off' }],
  ])('%s finds a leaf by the name of its kind', async (query, draft) => {
    await addLeaf(context, draft);
    await addLeaf(context, { kind: 'note', title: 'Taco night' });
    expect(await searchTitles(query)).toEqual([draft.title]);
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

  test.each(['test', 'tsst'])('returns each match of %s once across pages', async (query) => {
    const leafCount = SEARCH_PAGE_SIZE + 5;
    for (let index = 0; index < leafCount; index += 1) await addLeaf(context, { kind: 'note' });
    const firstPage = await searchLeaves(context, query);
    const secondPage = await searchLeaves(context, query, firstPage.nextCursor);
    const leafIds = [...firstPage.leaves, ...secondPage.leaves].map(({ id }) => id);
    expect(leafIds).toHaveLength(leafCount);
    expect(new Set(leafIds).size).toBe(leafCount);
    expect(secondPage.nextCursor).toBeNull();
  });

  test('does not find a trip by the booking PIN in its text', async () => {
    const lines = ['The Hoxton', 'Confirmation number 4471902', 'PIN code: 7305'];
    await addLeaf(context, {
      kind: 'trip',
      fields: { mode: 'stay', departAt: buildDate('2027-03-17') },
      lines,
    });
    expect(await searchTitles('7305')).toEqual([]);
    expect(await searchTitles('hoxton')).toHaveLength(1);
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
      expect((await searchLeaves(context, query)).leaves).toEqual([]);
    });
    await fc.assert(property, { numRuns: 300 });
  });
});

describe('close matches', () => {
  beforeEach(async () => {
    await addLeaf(context, { kind: 'note', title: 'Emergency plumber 4412' });
    await addLeaf(context, { kind: 'place', title: 'Golden Bakery' });
  });

  test.each([
    ['a wrong letter', 'plummer'],
    ['a wrong first letter', 'olumber'],
    ['a missing letter', 'plmber'],
    ['an extra letter', 'plumbber'],
    ['swapped letters', 'plubmer'],
    ['a typo in an unfinished word', 'emerj'],
    ['a typo in each word', 'emergancy plummer'],
    ['a word that no leaf has', 'cheap emergency plumber'],
    ['a word of another leaf', 'golden emergency plumber'],
    ['stop words', 'where is my plumber'],
  ])('finds a leaf despite %s', async (_, query) => {
    expect(await searchLeaves(context, query)).toMatchObject({
      isCloseMatch: true,
      leaves: [{ title: 'Emergency plumber 4412' }],
    });
  });

  test.each([
    ['two typos in one word', 'plonber'],
    ['a wrong digit', '4413'],
    ['one word of three', 'cheap local plumber'],
    ['only the name of its kind', 'sushi place'],
  ])('does not find a leaf by %s', async (_, query) => {
    expect((await searchLeaves(context, query)).leaves).toEqual([]);
  });

  test('are omitted when there is an exact match', async () => {
    await addLeaf(context, { kind: 'note', title: 'Dr Plummer' });
    expect(await searchTitles('plummer')).toEqual(['Dr Plummer']);
  });
});

describe('the matching line', () => {
  const LINES = ['Quote', 'Kitchen tap', 'The plumber fits the kitchen sink', 'Total $1,249.00'];

  test.each([
    ['1249', 'Total $1,249.00'],
    ['kit', 'Kitchen tap'],
    ['kitchen sink', 'The plumber fits the kitchen sink'],
    ['plummer', 'The plumber fits the kitchen sink'],
    ['quote', undefined],
    ['notes', undefined],
  ])('for %s is %s', async (query, expectedText) => {
    await addLeaf(context, { kind: 'note', title: 'Quote', lines: LINES });
    const { leaves } = await searchLeaves(context, query);
    expect(leaves[0].matchingLine?.text).toBe(expectedText);
  });
});

describe('a sensitive leaf', () => {
  beforeEach(async () => {
    const lines = ['Safe combination', 'Office dial 41 17'];
    const { id } = await addLeaf(context, { kind: 'note', title: lines[0], lines });
    await setLeafPrivacy(context, id, { isSensitive: true, visibleLabel: 'Office' });
  });

  test('is found by its visible label, without any of its text', async () => {
    expect((await searchLeaves(context, 'office')).leaves).toMatchObject([
      { title: 'Office', details: null, matchingLine: null },
    ]);
  });

  test.each(['safe', 'dial', 'combinaton', 'note'])('is not found by %s', async (query) => {
    expect((await searchLeaves(context, query)).leaves).toEqual([]);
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
    await fc.assert(property, { numRuns: 150 });
  });
});
