import type { LeafOfKind } from '@/domain/leaves/leaf';
import { DAY_MS, HOUR_MS } from '@/domain/time/duration';
import { applyReportedDelay, canReportDelay } from '@/domain/trips/reported-delay';
import { applyUpdate } from '@/domain/updates/apply-update';
import { buildDate, buildLeaf, TEST_TIME } from '@/test/leaf-builders';

const REPORTED_AT = TEST_TIME.now + DAY_MS;
const FLIGHT = buildLeaf({
  kind: 'trip',
  fields: {
    departAt: buildDate('2027-03-12T21:30'),
    arriveAt: buildDate('2027-03-13T09:35', 'Europe/London'),
  },
}) as LeafOfKind<'trip'>;
const DELAYED_FLIGHT = applyReportedDelay(FLIGHT, HOUR_MS, REPORTED_AT);

test('a delay moves the departure and the arrival', () => {
  expect(DELAYED_FLIGHT.fields).toMatchObject({
    departAt: { time: '22:30' },
    arriveAt: { time: '10:35' },
  });
});

test.each([
  ['after', REPORTED_AT + 1, '23:00'],
  ['before', REPORTED_AT - 1, '22:30'],
])(
  'a screenshot taken %s the report gives the newer departure',
  (_order, capturedAt, expectedTime) => {
    const update = buildLeaf({
      kind: 'trip',
      capturedAt,
      fields: { departAt: buildDate('2027-03-12T23:00') },
    });

    expect(applyUpdate(DELAYED_FLIGHT, update, capturedAt).fields).toMatchObject({
      departAt: { time: expectedTime },
    });
  },
);

test('a delay can be reported until 24 hours after the scheduled arrival', () => {
  const windowEndAt = Date.parse('2027-03-14T09:35:00Z');

  expect(canReportDelay(FLIGHT, windowEndAt - 1)).toBe(true);
  expect(canReportDelay(FLIGHT, windowEndAt)).toBe(false);
});
