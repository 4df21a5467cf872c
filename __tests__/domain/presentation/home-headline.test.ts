import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { findHeadlineLeaf, getHomeHeadline } from '@/domain/presentation/home-headline';
import { DAY_MS } from '@/domain/time/duration';
import { buildDate, buildSummary, TEST_TIME } from '@/test/leaf-builders';

function buildEvent(title: string, start: string): LeafSummary {
  return buildSummary({ kind: 'event', title, fields: { start: buildDate(start) } });
}

const archived = buildEvent('Breakfast', '2027-03-10T07:00');
const inProgress = buildEvent('Workshop', '2027-03-10T09:00');
const due = buildEvent('Dinner', '2027-03-10T20:00');
const upcoming = buildEvent('Concert', '2027-03-13T20:00');
const pending = buildEvent('Wedding', '2027-04-10T14:00');
const expiring = buildSummary({
  kind: 'note',
  title: 'Paint',
  importedAt: TEST_TIME.now - 27 * DAY_MS,
});
const undated = buildSummary({ kind: 'recipe' });

test.each([
  ['a due leaf to one in progress', [inProgress, due], 'Next: Dinner', 'In 10 hours'],
  ['a leaf in progress to an upcoming one', [inProgress, upcoming], 'Workshop', 'Happening now'],
  ['an upcoming leaf to an expiring one', [upcoming, expiring], 'Next: Concert', 'In 3 days'],
  ['an expiring leaf to a pending one', [pending, expiring], 'Drying: Paint', 'Falls in 3 days'],
  ['a pending leaf to an undated one', [pending, undated], 'Next: Wedding', 'In 31 days'],
  [
    'no leaf to an archived or undated one',
    [archived, undated],
    'Nothing is ripening',
    'All quiet for now',
  ],
])('the headline prefers %s', (_description, leaves, subject, status) => {
  const leaf = findHeadlineLeaf(leaves, TEST_TIME.now);
  expect(getHomeHeadline(leaf, null, TEST_TIME)).toEqual({ subject, status });
});

test('the headline prefers an evening flight to the afternoon check-in of the same day', () => {
  const stay = buildSummary({
    kind: 'trip',
    fields: { mode: 'stay', departAt: buildDate('2027-03-10T15:00') },
  });
  const flight = buildSummary({
    kind: 'trip',
    fields: { departAt: buildDate('2027-03-10T18:00') },
  });

  expect(findHeadlineLeaf([stay, flight], TEST_TIME.now)).toBe(flight);
});

test.each([
  ['2027-03-09T23:59:59.999-05:00', 'In 20 hours'],
  ['2027-03-10T00:00:00.000-05:00', 'Leave around 7:20 PM'],
  ['2027-03-10T19:19:59.999-05:00', 'Leave around 7:20 PM'],
  ['2027-03-10T19:20:00.000-05:00', 'Time to leave'],
  ['2027-03-10T20:00:00.000-05:00', 'Happening now'],
])('with leaveAt 19:20, the status at %s is "%s"', (instant, expected) => {
  const time = { ...TEST_TIME, now: Date.parse(instant) };
  expect(getHomeHeadline(due, Date.parse('2027-03-10T19:20-05:00'), time).status).toBe(expected);
});
