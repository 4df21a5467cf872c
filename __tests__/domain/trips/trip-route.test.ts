import { createFields } from '@/domain/leaves/leaf-fields';
import { describeRoute } from '@/domain/trips/trip-route';
import { buildDate, TEST_TIME } from '@/test/leaf-builders';

const TIME = { ...TEST_TIME, locale: 'en-GB' };
const FLIGHT = createFields('trip', {
  originCode: 'JFK',
  destinationCode: 'LHR',
  departAt: buildDate('2027-03-12T22:30'),
  arriveAt: buildDate('2027-03-13T10:35', 'Europe/London'),
});

test('an overnight flight gives both zones, the day offset and the elapsed time', () => {
  expect(describeRoute(FLIGHT, TIME)).toMatchObject({
    origin: { title: 'JFK', time: '22:30', caption: 'New York time' },
    destination: { title: 'LHR', time: '10:35 +1', caption: 'London time' },
    duration: '7 h 5 min',
  });
});

test('a flight across the date line can arrive on the previous day', () => {
  const departAt = buildDate('2027-03-12T00:30', 'Asia/Tokyo');
  const arriveAt = buildDate('2027-03-11T17:30', 'America/Los_Angeles');

  expect(describeRoute({ ...FLIGHT, departAt, arriveAt }, TIME)).toMatchObject({
    destination: { time: '17:30 −1' },
    duration: '10 h',
  });
});

test('an unknown arrival gives no time and no duration', () => {
  expect(describeRoute({ ...FLIGHT, arriveAt: null }, TIME)).toMatchObject({
    destination: { time: null, caption: 'Time unknown' },
    duration: null,
  });
});

test('a stay counts nights', () => {
  const stay = createFields('trip', {
    mode: 'stay',
    departAt: buildDate('2027-03-13T15:00'),
    arriveAt: buildDate('2027-03-16'),
  });

  expect(describeRoute(stay, TIME).duration).toBe('3 nights');
});
