import { redactLeaf } from '@/domain/leaves/leaf-summary';
import {
  createSearchEntry,
  MAX_SEARCH_ENTRY_COUNT,
  selectSearchableLeaves,
} from '@/domain/system/search-entries';
import { DAY_MS } from '@/domain/time/duration';
import { buildDate, buildLeaf, buildSummary, TEST_TIME } from '@/test/leaf-builders';

function buildEvent(timeZone = TEST_TIME.timeZone) {
  const start = buildDate('2027-03-11T20:00', timeZone);
  return buildSummary({ id: 'dinner', kind: 'event', title: 'Dinner', fields: { start } });
}

function createSearchEntries(leaves: LeafSummary[]) {
  return selectSearchableLeaves(leaves).map((leaf) => createSearchEntry(leaf, TEST_TIME));
}

test('gives a dated leaf a subtitle with no relative day name', () => {
  expect(createSearchEntries([buildEvent()])).toEqual([
    { id: 'dinner', title: 'Dinner', subtitle: expect.stringMatching(/^Thu, Mar 11, 8:00\sPM$/) },
  ]);
});

test('names the zone of a time that is not local', () => {
  const [entry] = createSearchEntries([buildEvent('Asia/Tokyo')]);

  expect(entry.subtitle).toMatch(/8:00\sPM Tokyo time$/);
});

test('omits a sensitive leaf, even with a visible label', () => {
  const leaf = buildSummary({ kind: 'note', isSensitive: true, visibleLabel: 'Bank' });

  expect(createSearchEntries([leaf])).toEqual([]);
});

test('omits a leaf whose free access has ended', () => {
  const leaf = redactLeaf(buildLeaf({ kind: 'note' }), {
    now: TEST_TIME.now + DAY_MS,
    isPro: false,
  });

  expect(createSearchEntries([leaf])).toEqual([]);
});

test('omits a leaf with a blank title', () => {
  expect(createSearchEntries([{ ...buildEvent(), title: ' ' }])).toEqual([]);
});

test('keeps the first leaves when there are too many', () => {
  const notes = Array(MAX_SEARCH_ENTRY_COUNT).fill(buildSummary({ kind: 'note' }));

  const entries = createSearchEntries([buildEvent(), ...notes]);

  expect(entries).toHaveLength(MAX_SEARCH_ENTRY_COUNT);
  expect(entries[0].id).toBe('dinner');
});
