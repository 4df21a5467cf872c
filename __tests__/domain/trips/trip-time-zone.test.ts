import { getLeafSubtitle } from '@/domain/presentation/leaf-subtitle';
import { flagTripTimeZone } from '@/domain/trips/trip-time-zone';
import {
  buildDate,
  buildDraft,
  buildEventOptions,
  buildLeaf,
  buildSummary,
  TEST_TIME,
} from '@/test/leaf-builders';

const DINNER = buildDraft(buildEventOptions('2027-03-14T19:00'));

const buildArrival = (timeZone: string) =>
  buildLeaf({ kind: 'trip', fields: { arriveAt: buildDate('2027-03-13T09:00', timeZone) } });

test('an event during a trip offers the zone of the destination', () => {
  expect(flagTripTimeZone(DINNER, buildArrival('Europe/London')).uncertainFields).toMatchObject([
    { fieldName: 'start', alternatives: [buildDate('2027-03-14T19:00', 'Europe/London')] },
  ]);
});

test('an event after the return is not flagged', () => {
  expect(flagTripTimeZone(DINNER, buildArrival(TEST_TIME.timeZone))).toBe(DINNER);
});

test.each([
  ['2027-03-14', 1],
  ['2027-03-13', 0],
])('a stay that ends on %s flags %i fields of an event on 14 March', (endDate, expectedCount) => {
  const arriveAt = buildDate(endDate, 'Europe/London');
  const stay = buildLeaf({ kind: 'trip', fields: { mode: 'stay', arriveAt } });

  expect(flagTripTimeZone(DINNER, stay).uncertainFields).toHaveLength(expectedCount);
});

test.each([
  ['America/Chicago', 'Austin time'],
  ['America/Denver', 'Denver time'],
])('a departure from Austin in the zone %s is in "%s"', (timeZone, expectedText) => {
  const fields = { originName: 'Austin', departAt: buildDate('2027-03-14T09:00', timeZone) };

  expect(getLeafSubtitle(buildSummary({ kind: 'trip', fields }), TEST_TIME)).toContain(
    expectedText,
  );
});
