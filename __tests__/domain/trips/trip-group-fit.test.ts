import { getTripExtent, isWithinTrip } from '@/domain/trips/trip-group-fit';
import { buildDate, buildSummary, type DraftOptions } from '@/test/leaf-builders';

const buildLeg = (originName: string, destinationName: string, date: string) =>
  buildSummary({
    kind: 'trip',
    fields: { originName, destinationName, departAt: buildDate(date) },
  });
const buildDinner = (address: string, start: string): DraftOptions => ({
  kind: 'event',
  fields: { address, start: buildDate(start) },
});

const EXTENT = getTripExtent([
  buildLeg('New York', 'Boston', '2027-03-12'),
  buildLeg('Boston', 'New York', '2027-03-15'),
]);

test.each<[string, DraftOptions, boolean]>([
  ['a dinner at the destination', buildDinner('9 Park St, Boston', '2027-03-13T19:00'), true],
  ['a dinner there after the return', buildDinner('9 Park St, Boston', '2027-03-16T19:00'), false],
  ['a dinner at home', buildDinner('9 Park Ave, New York', '2027-03-13T19:00'), false],
  ['a place at the destination', { kind: 'place', fields: { address: '1 Elm St, Boston' } }, true],
])('decides whether %s is within the trip', (_name, options, expected) => {
  expect(isWithinTrip(buildSummary(options), EXTENT)).toBe(expected);
});
