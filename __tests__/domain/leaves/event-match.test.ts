import { isSimilarEvent } from '@/domain/leaves/event-match';
import { buildDate, buildDraft } from '@/test/leaf-builders';

describe('isSimilarEvent', () => {
  const buildEvent = (title: string, start: string, venue: string | null) =>
    buildDraft({ kind: 'event', title, fields: { start: buildDate(start), venue } });
  const existing = buildEvent('Dinner at Lupa', '2027-03-12T19:30', 'Lupa');

  it.each([
    ['a new time on the same day', buildEvent('DINNER', '2027-03-12T20:00', null), true],
    ['a new day at the same venue', buildEvent('Dinner', '2027-03-13T19:30', 'Lupa'), true],
    ['only the same title', buildEvent('Dinner', '2027-03-19T19:30', null), false],
    ['only the same day', buildEvent('Dentist', '2027-03-12T09:00', null), false],
  ])('compares %s', (_name, draft, expected) => {
    expect(isSimilarEvent(existing, draft)).toBe(expected);
  });
});
