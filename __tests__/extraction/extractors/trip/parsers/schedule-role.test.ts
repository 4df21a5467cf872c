import { parseScheduleRole } from '@/extraction/extractors/trip/parsers/schedule-role';

describe('parseScheduleRole', () => {
  it.each([
    ['Departs', 'departure'],
    ['Check in now for your flight leaving at', 'departure'],
    ['Boarding point', 'departure'],
    ['leaves Chicago and lands at', 'arrival'],
    ['BOARDING TIME', 'boarding'],
    ['Boarding ends', 'unrelated'],
    ['Departure gate closes at', 'unrelated'],
    ['Arrive at the airport by', 'unrelated'],
    ['Original departure time:', 'unrelated'],
    ['Departs in', 'unrelated'],
    ['Boarding pass', null],
  ])('reads %j as %s', (text, expected) => {
    expect(parseScheduleRole(text)).toBe(expected);
  });
});
