import { getKeyFigure } from '@/domain/presentation/key-figure';
import { buildDate, buildLeaf, TEST_TIME } from '@/test/leaf-builders';

const FLIGHT = buildLeaf({
  kind: 'trip',
  fields: {
    boardingAt: buildDate('2027-03-12T11:20', 'UTC'),
    departAt: buildDate('2027-03-12T12:00', 'UTC'),
    arriveAt: buildDate('2027-03-12T15:00', 'UTC'),
  },
});

test.each([
  ['11:00', { label: 'Boards', value: '11:20' }],
  ['11:30', { label: 'Departs', value: '12:00' }],
  ['13:00', { label: 'Lands', value: '15:00' }],
])('at %s the figure of a flight is its next stage', (clockTime, expectedFigure) => {
  const time = { ...TEST_TIME, locale: 'en-GB', now: Date.parse(`2027-03-12T${clockTime}:00Z`) };

  expect(getKeyFigure(FLIGHT, time)).toEqual(expectedFigure);
});

test('the figure of an event in another zone names that zone', () => {
  const fields = { start: buildDate('2027-03-11T20:00', 'Europe/London') };
  const time = { ...TEST_TIME, locale: 'en-GB' };

  expect(getKeyFigure(buildLeaf({ kind: 'event', fields }), time)).toEqual({
    label: 'London time',
    value: '20:00',
  });
});
