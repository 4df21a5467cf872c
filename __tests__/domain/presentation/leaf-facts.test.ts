import { getClipboardText } from '@/domain/presentation/leaf-facts';
import { buildDate, buildLeaf, TEST_TIME } from '@/test/leaf-builders';

const TIME = { ...TEST_TIME, locale: 'en-GB' };

test('copied text has labelled values and absolute dates, and omits empty fields', () => {
  const fields = { start: buildDate('2027-03-11T20:00'), venue: 'Lupa' };

  expect(getClipboardText(buildLeaf({ kind: 'event', title: 'Dinner', fields }), TIME)).toBe(
    'Dinner\nStarts: Thu 11 Mar, 20:00\nWhere: Lupa',
  );
});

test('the copied text of a place includes its opening hours', () => {
  const fields = { hours: [{ day: 1, open: '10:00', close: '18:00' }] };

  expect(getClipboardText(buildLeaf({ kind: 'place', fields }), TIME)).toMatch(
    /^Mon 10:00\s–\s18:00$/m,
  );
});

test('the dates of a stay name their zone after its city', () => {
  const fields = {
    mode: 'stay' as const,
    destinationName: 'Austin',
    departAt: buildDate('2027-03-12T15:00', 'America/Chicago'),
  };

  expect(getClipboardText(buildLeaf({ kind: 'trip', fields }), TIME)).toContain(
    'Check-in: Fri 12 Mar, 15:00 Austin time',
  );
});
