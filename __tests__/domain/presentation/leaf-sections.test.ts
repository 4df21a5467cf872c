import {
  createSectionRows,
  getArchiveSectionTitle,
  getHomeSectionTitle,
  isRowArchived,
} from '@/domain/presentation/leaf-sections';
import { DAY_MS } from '@/domain/time/duration';
import { buildSummary, TEST_TIME } from '@/test/leaf-builders';

const NO_SCHEDULE = { dueAt: null, archiveAt: null, archiveReason: null };

test.each([
  [-1, 'Ripe now'],
  [DAY_MS, 'Ripe now'],
  [DAY_MS + 1, 'Ripening'],
  [7 * DAY_MS, 'Ripening'],
  [7 * DAY_MS + 1, 'Later'],
])('Home lists a leaf due in %d ms under "%s"', (remainingMs, expected) => {
  const leaf = { ...NO_SCHEDULE, dueAt: TEST_TIME.now + remainingMs };
  expect(getHomeSectionTitle(leaf, TEST_TIME)).toBe(expected);
});

test.each([
  ['2027-03-10T00:01-05:00', 'Fell today'],
  ['2027-03-10T00:00-05:00', 'Fell yesterday'],
  ['2027-03-09T00:00-05:00', 'Fell in the past week'],
  ['2027-03-03T00:01-05:00', 'Fell in the past week'],
  ['2027-03-03T00:00-05:00', 'Fell in March 2027'],
  ['2026-12-31T23:00-05:00', 'Fell in December 2026'],
])('the archive lists a leaf archived at %s under "%s"', (instant, expected) => {
  const leaf = { ...NO_SCHEDULE, archiveAt: Date.parse(instant) };
  expect(getArchiveSectionTitle(leaf, TEST_TIME)).toBe(expected);
});

test('createSectionRows puts one heading before each run of equal titles', () => {
  const leaves = ['a', 'b', 'c'].map((id) => buildSummary({ kind: 'note', id }));
  const rows = createSectionRows(leaves, ['First', 'First', 'Second']);
  const labels = rows.map((row) => (row.type === 'heading' ? row.title : row.leaf.id));
  expect(labels).toEqual(['First', 'a', 'b', 'Second', 'c']);
});

test('a heading counts as archived only when every leaf of its section is', () => {
  const active = buildSummary({ kind: 'note' });
  const archived = { ...active, archiveAt: TEST_TIME.now };
  const rows = createSectionRows([archived, archived, active], ['First', 'Second', 'Second']);
  const results = rows.map((_row, index) => isRowArchived(rows, index, TEST_TIME.now));
  expect(results).toEqual([true, true, false, true, false]);
});
