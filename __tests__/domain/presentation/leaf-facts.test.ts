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
