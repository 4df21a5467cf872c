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

test.each<[string, LeafOptions]>([
  [
    'Starbucks, 1500 Broadway',
    { kind: 'event', fields: { start: START, venue: 'Starbucks', address: '1500 Broadway' } },
  ],
  [
    'Hotel Sol, 4 Rua Nova',
    {
      kind: 'trip',
      fields: { mode: 'stay', departAt: START, providerName: 'Hotel Sol', address: '4 Rua Nova' },
    },
  ],
  [
    'Hotel Sol, Porto',
    {
      kind: 'trip',
      fields: {
        mode: 'stay',
        departAt: START,
        providerName: 'Hotel Sol',
        destinationName: 'Porto',
      },
    },
  ],
])('the location is "%s"', (expected, options) => {
  expect(createCalendarEvent(buildLeaf(options), TEST_TIME).location).toBe(expected);
});

test('a weekly event repeats from its current occurrence', () => {
  const start = buildDate('2027-03-02T18:00');
  const fields = { start, repeatWeekdays: [2], repeatUntil: buildDate('2027-04-22') };

  expect(createCalendarEvent(buildLeaf({ kind: 'event', fields }), TEST_TIME)).toMatchObject({
    start: buildDate('2027-03-16T18:00'),
    recurrence: { weekdays: [2], lastDate: '2027-04-20' },
  });
});
