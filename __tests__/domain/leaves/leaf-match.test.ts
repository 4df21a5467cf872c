import type { LeafFields } from '@/domain/leaves/leaf-fields';
import { isSameFlight, isSimilarEvent } from '@/domain/leaves/leaf-match';
import { buildDate, buildDraft, buildLeaf } from '@/test/leaf-builders';

describe('isSameFlight', () => {
  const departAt = buildDate('2027-03-12T21:30');
  const existing = buildLeaf({
    kind: 'trip',
    fields: { departAt, originCode: 'JFK', destinationCode: 'LHR', passengerName: 'José A Smith' },
  });

  it.each<[string, Partial<LeafFields<'trip'>>, boolean]>([
    ['the same date without a time', { departAt: buildDate('2027-03-12') }, true],
    ['another date', { departAt: buildDate('2027-03-13') }, false],
    ['another origin', { departAt, originCode: 'BOS' }, false],
    ['another destination', { departAt, destinationCode: 'LGW' }, false],
    ['the same passenger in airline format', { departAt, passengerName: 'SMITH/JOSE MR' }, true],
    ['another passenger', { departAt, passengerName: 'Maria Smith' }, false],
    [
      'a passenger who shares only a middle initial',
      { departAt, passengerName: 'Anna Smith' },
      false,
    ],
  ])('compares %s', (_name, fields, expected) => {
    expect(isSameFlight(existing, buildLeaf({ kind: 'trip', fields }))).toBe(expected);
  });

  it.each([
    ['2027-03-13T00:00Z', true],
    ['2027-03-10T00:00Z', false],
  ])('compares an undated notice by its capture time %s', (captureTime, expected) => {
    const notice = buildLeaf({ kind: 'trip', capturedAt: Date.parse(captureTime) });

    expect(isSameFlight(existing, notice)).toBe(expected);
  });

  it('matches a notice whose date was assumed from a capture on the evening before', () => {
    const notice = buildLeaf({
      kind: 'trip',
      fields: { departAt: buildDate('2027-03-11') },
      uncertainFields: [{ fieldName: 'departAt', sourceText: null, alternatives: [] }],
      capturedAt: Date.parse('2027-03-12T03:00Z'),
    });

    expect(isSameFlight(existing, notice)).toBe(true);
  });
});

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
