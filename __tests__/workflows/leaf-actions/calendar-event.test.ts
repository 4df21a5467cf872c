import { buildDate, buildLeaf, TEST_TIME, type LeafOptions } from '@/test/leaf-builders';
import { createCalendarEvent } from '@/workflows/leaf-actions/calendar-event';

const START = buildDate('2027-03-12T21:30');
const ARRIVAL = buildDate('2027-03-13T09:35', 'Europe/London');
const FIRST_DAY = buildDate('2027-03-12');
const LAST_DAY = buildDate('2027-03-14');

test.each<[string, LeafOptions, object]>([
  [
    'an event without an end lasts 2 hours',
    { kind: 'event', fields: { start: START } },
    { end: buildDate('2027-03-12T23:30') },
  ],
  [
    'an event past midnight ends on the next day',
    { kind: 'event', fields: { start: START, end: buildDate('2027-03-12T02:00') } },
    { end: buildDate('2027-03-13T02:00') },
  ],
  [
    'a range of days stays all-day',
    { kind: 'event', fields: { start: FIRST_DAY, end: LAST_DAY } },
    { start: FIRST_DAY, end: LAST_DAY },
  ],
  [
    'a flight keeps both zones',
    { kind: 'trip', fields: { departAt: START, arriveAt: ARRIVAL } },
    { start: START, end: ARRIVAL },
  ],
  [
    'a flight without an arrival ends at its departure',
    { kind: 'trip', fields: { departAt: START } },
    { end: START },
  ],
  [
    'a stay is all-day',
    { kind: 'trip', fields: { mode: 'stay', departAt: START, arriveAt: LAST_DAY } },
    { start: FIRST_DAY, end: LAST_DAY },
  ],
])('%s', (_title, options, expectedDates) => {
  expect(createCalendarEvent(buildLeaf(options), TEST_TIME)).toMatchObject(expectedDates);
});
