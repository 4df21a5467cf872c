import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { getLeafStatusText, getLeafTone } from '@/domain/presentation/leaf-status';
import { DAY_MS } from '@/domain/time/duration';
import { buildDate, buildEventOptions, buildSummary, TEST_TIME } from '@/test/leaf-builders';

function buildEvent(start: string, end?: string): LeafSummary {
  return buildSummary(buildEventOptions(start, end));
}

function getStatusAt(
  leaf: LeafSummary,
  now: number | string,
  timeZone = TEST_TIME.timeZone,
): string {
  return getLeafStatusText(leaf, { ...TEST_TIME, timeZone, now: new Date(now).getTime() });
}

const departAt = buildDate('2027-03-12T21:30');
const arriveAt = buildDate('2027-03-13T09:35', 'Europe/London');
const stayDates = {
  departAt: buildDate('2027-03-11T15:00'),
  arriveAt: buildDate('2027-03-13T11:00'),
};

// New York changes from -05:00 to -04:00 on 14 March 2027, and back on 7 November.
const LEAVES = {
  timedEvent: buildEvent('2027-03-12T20:00'),
  overnightEvent: buildEvent('2027-03-12T22:00', '2027-03-13T02:00'),
  allDayEvent: buildEvent('2027-03-12'),
  dstStartEvent: buildEvent('2027-03-13', '2027-03-15'),
  dstEndEvent: buildEvent('2027-11-06', '2027-11-08'),
  undatedEvent: buildSummary({ kind: 'event' }),
  flight: buildSummary({ kind: 'trip', fields: { departAt, arriveAt } }),
  flightWithoutArrival: buildSummary({ kind: 'trip', fields: { departAt } }),
  stay: buildSummary({ kind: 'trip', fields: { mode: 'stay', ...stayDates } }),
  parcel: buildSummary({ kind: 'parcel', fields: { expectedDate: buildDate('2027-03-11') } }),
  code: buildSummary({ kind: 'code', fields: { expiresAt: buildDate('2027-03-12') } }),
  note: buildSummary({ kind: 'note' }),
};
type Boundary = [leafName: keyof typeof LEAVES, instant: string, before: string, after: string];

describe('getLeafStatusText', () => {
  test.each<Boundary>([
    ['timedEvent', '2027-01-12T00:00-05:00', 'In 2 months', 'In 59 days'],
    ['timedEvent', '2027-03-11T00:00-05:00', 'In 2 days', 'Tomorrow'],
    ['timedEvent', '2027-03-11T20:00-05:00', 'Tomorrow', 'In 24 hours'],
    ['timedEvent', '2027-03-12T10:01-05:00', 'In 10 hours', 'In 9 hours'],
    ['timedEvent', '2027-03-12T17:01-05:00', 'In 3 hours', 'In 2 h 59 min'],
    ['timedEvent', '2027-03-12T19:01-05:00', 'In 1 hour', 'In 59 minutes'],
    ['timedEvent', '2027-03-12T20:00-05:00', 'In 1 minute', 'Happening now'],
    ['timedEvent', '2027-03-12T22:00-05:00', 'Happening now', 'Event ended'],
    ['overnightEvent', '2027-03-13T02:00-05:00', 'Happening now', 'Event ended'],
    ['allDayEvent', '2027-03-11T00:00-05:00', 'In 2 days', 'Tomorrow'],
    ['allDayEvent', '2027-03-12T00:00-05:00', 'Tomorrow', 'Today'],
    ['allDayEvent', '2027-03-13T00:00-05:00', 'Today', 'Event ended'],
    ['dstStartEvent', '2027-03-13T00:00-05:00', 'Tomorrow', 'Day 1 of 3'],
    ['dstStartEvent', '2027-03-15T00:00-04:00', 'Day 2 of 3', 'Day 3 of 3'],
    ['dstStartEvent', '2027-03-16T00:00-04:00', 'Day 3 of 3', 'Event ended'],
    ['dstEndEvent', '2027-11-07T00:00-04:00', 'Day 1 of 3', 'Day 2 of 3'],
    ['dstEndEvent', '2027-11-08T00:00-05:00', 'Day 2 of 3', 'Day 3 of 3'],
    ['dstEndEvent', '2027-11-09T00:00-05:00', 'Day 3 of 3', 'Event ended'],
    ['flight', '2027-03-12T21:30-05:00', 'In 1 minute', 'Lands in 7 hours'],
    ['flight', '2027-03-13T09:35Z', 'Lands in 1 minute', 'Landed'],
    ['flightWithoutArrival', '2027-03-13T00:00-05:00', 'Happening now', 'Falls in 21 hours'],
    ['flightWithoutArrival', '2027-03-13T21:30-05:00', 'Falls in 1 minute', 'Trip ended'],
    ['stay', '2027-03-12T11:00-05:00', 'Day 2 of 3', 'Check-out in 24 hours'],
    ['stay', '2027-03-13T11:00-05:00', 'Check-out in 1 minute', 'Checked out'],
    ['parcel', '2027-03-12T00:00-05:00', 'Today', 'Falls tomorrow'],
    ['parcel', '2027-03-14T00:00-05:00', 'Falls today', 'Delivery day passed'],
    ['code', '2027-03-12T00:00-05:00', 'Expires tomorrow', 'Expires today'],
    ['code', '2027-03-13T00:00-05:00', 'Expires today', 'Code expired'],
    ['note', '2027-04-04T15:00Z', 'Fresh', 'Falls in 5 days'],
    ['note', '2027-04-06T00:00-04:00', 'Falls in 4 days', 'Falls in 3 days'],
    ['note', '2027-04-09T15:00Z', 'Falls in 1 minute', 'Unopened for 30 days'],
    ['undatedEvent', '2027-04-04T15:00Z', 'Needs a date', 'Needs a date · Falls in 5 days'],
  ])('the status of %s changes at %s from "%s" to "%s"', (leafName, instant, before, after) => {
    expect(getStatusAt(LEAVES[leafName], Date.parse(instant) - 1)).toBe(before);
    expect(getStatusAt(LEAVES[leafName], instant)).toBe(after);
  });

  test.each([
    ['start', '2027-03-13T22:00-05:00', '2027-03-14T08:00', 'In 9 hours'],
    ['end', '2027-11-06T22:00-04:00', '2027-11-07T08:00', 'In 11 hours'],
  ])('a countdown across the %s of DST counts elapsed hours', (_change, now, start, expected) => {
    expect(getStatusAt(buildEvent(start), now)).toBe(expected);
  });

  test('the day number follows the zone of the event, not that of the viewer', () => {
    const status = getStatusAt(LEAVES.dstStartEvent, '2027-03-13T22:00-05:00', 'Asia/Tokyo');
    expect(status).toBe('Day 1 of 3');
  });

  test('an event restored after its end has no countdown and does not ask for a date', () => {
    const fields = { start: buildDate('2027-03-01T20:00') };
    const leaf = buildSummary({ kind: 'event', fields, restoredAt: TEST_TIME.now });
    expect(getLeafStatusText(leaf, TEST_TIME)).toBe('Fresh');
  });

  test.each([
    [true, 'You bought it'],
    [false, 'You let it fall'],
  ])('an archived product with isPurchased %s says "%s"', (isPurchased, expected) => {
    const leaf = buildSummary({ kind: 'product', fields: { isPurchased }, manuallyArchivedAt: 0 });
    expect(getLeafStatusText(leaf, TEST_TIME)).toBe(expected);
  });
});

describe('getLeafTone', () => {
  test.each<Boundary>([
    ['timedEvent', '2027-03-05T20:00-05:00', 'pending', 'upcoming'],
    ['timedEvent', '2027-03-11T20:00-05:00', 'upcoming', 'due'],
    ['timedEvent', '2027-03-12T22:00-05:00', 'due', 'expiring'],
    ['note', '2027-04-04T15:00Z', 'pending', 'expiring'],
  ])('the tone of %s changes at %s from %s to %s', (leafName, instant, before, after) => {
    expect(getLeafTone(LEAVES[leafName], Date.parse(instant) - 1)).toBe(before);
    expect(getLeafTone(LEAVES[leafName], Date.parse(instant))).toBe(after);
  });

  test('a kind without an inactivity timeout stays pending', () => {
    expect(getLeafTone(buildSummary({ kind: 'recipe' }), TEST_TIME.now + 400 * DAY_MS)).toBe(
      'pending',
    );
  });
});
