import { getLeaveAt, getTravelMinutes } from '@/domain/reminders/travel-time';
import { buildDate, buildSummary } from '@/test/leaf-builders';

const VENUE = { latitude: 40.7, longitude: -74 };
const DEGREES_PER_KILOMETER = 1 / 111.32;
const start = buildDate('2027-03-12T20:00');

function buildPosition(distanceKilometers: number) {
  return { ...VENUE, latitude: VENUE.latitude + distanceKilometers * DEGREES_PER_KILOMETER };
}

describe('getTravelMinutes', () => {
  const event = buildSummary({
    kind: 'event',
    fields: { start, coordinates: VENUE, travelMinutes: 45 },
  });

  test('uses the walking time for a short distance', () => {
    expect(getTravelMinutes(event, buildPosition(0.4))).toBe(7);
  });

  test('uses the transit time where it is shorter than walking', () => {
    expect(getTravelMinutes(event, buildPosition(4))).toBe(26);
  });

  test('uses travelMinutes without a position', () => {
    expect(getTravelMinutes(event, null)).toBe(45);
  });

  test('ignores a position in another city', () => {
    expect(getTravelMinutes(event, buildPosition(300))).toBe(45);
  });

  test('uses the travelMinutes of a sensitive event', () => {
    const fields = { start, travelMinutes: 90 };
    const sensitiveEvent = buildSummary({ kind: 'event', fields, isSensitive: true });

    expect(getTravelMinutes(sensitiveEvent, null)).toBe(90);
  });

  test('keeps a travelMinutes of zero', () => {
    const call = buildSummary({ kind: 'event', fields: { start, travelMinutes: 0 } });

    expect(getTravelMinutes(call, buildPosition(1))).toBe(0);
  });
});

describe('getLeaveAt', () => {
  test('subtracts 30 minutes of travel and a 10 minute margin by default', () => {
    const event = buildSummary({ kind: 'event', fields: { start } });

    expect(getLeaveAt(event, null)).toBe(Date.parse('2027-03-12T19:20-05:00'));
  });

  test.each([
    [
      'an all-day event',
      buildSummary({ kind: 'event', fields: { start: buildDate('2027-03-12') } }),
    ],
    ['an undated event', buildSummary({ kind: 'event' })],
    ['a trip', buildSummary({ kind: 'trip', fields: { departAt: start } })],
  ])('returns null for %s', (_description, leaf) => {
    expect(getLeaveAt(leaf, null)).toBeNull();
  });
});
