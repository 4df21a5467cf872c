import type { OpeningInterval } from '@/domain/leaves/leaf-fields';
import { formatWeeklyHours, getOpeningStatusText, isOpenNow } from '@/domain/opening-hours';
import { getStartTimestamp, type TimeContext } from '@/domain/time/date-value';
import { buildDate, TEST_TIME } from '@/test/leaf-builders';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

function buildHours(days: number[], open: string, close: string): OpeningInterval[] {
  return days.map((day) => ({ day, open, close }));
}

function buildTime(localTime: string): TimeContext {
  return { ...TEST_TIME, locale: 'en-GB', now: getStartTimestamp(buildDate(localTime)) };
}

// 2027-03-06 is a Saturday.
describe('isOpenNow', () => {
  it.each([
    ['2027-03-06T01:00', false],
    ['2027-03-06T17:59', false],
    ['2027-03-06T18:00', true],
    ['2027-03-07T01:00', true],
    ['2027-03-07T02:00', false],
    ['2027-03-07T19:00', false],
  ])('at %s returns %s for Saturday 18:00 to 02:00', (localTime, expected) => {
    expect(isOpenNow(buildHours([6], '18:00', '02:00'), buildTime(localTime))).toBe(expected);
  });

  it('treats equal opening and closing times as 24 hours', () => {
    expect(isOpenNow(buildHours([6], '00:00', '00:00'), buildTime('2027-03-06T23:59'))).toBe(true);
  });

  it('uses the local time on the day of a daylight saving transition', () => {
    expect(isOpenNow(buildHours([0], '09:00', '10:00'), buildTime('2027-03-14T09:30'))).toBe(true);
  });
});

describe('getOpeningStatusText', () => {
  it.each([
    ['Hours unknown', []],
    ['Open now · until 17:00', buildHours([6], '10:00', '17:00')],
    [
      'Open now · until 11:00',
      [...buildHours([6], '10:00', '00:00'), ...buildHours([0], '00:00', '11:00')],
    ],
    ['Open now', buildHours(EVERY_DAY, '00:00', '00:00')],
    ['Closed · opens 18:00', buildHours(EVERY_DAY, '18:00', '02:00')],
    ['Closed · opens Mon 10:00', buildHours([5, 1], '10:00', '17:00')],
    ['Closed · opens Sat 10:00', buildHours([6], '10:00', '11:00')],
  ])('returns "%s" on Saturday at noon', (expected, hours) => {
    expect(getOpeningStatusText(hours, buildTime('2027-03-06T12:00'))).toBe(expected);
  });
});

describe('formatWeeklyHours', () => {
  it('merges consecutive days with equal hours', () => {
    const hours = [
      ...buildHours([1, 2], '18:00', '22:00'),
      ...buildHours([1, 2, 3], '12:00', '15:00'),
    ];
    expect(formatWeeklyHours(hours, 'en-GB')).toEqual([
      { days: 'Mon – Tue', hours: '12:00 – 15:00, 18:00 – 22:00' },
      { days: 'Wed', hours: '12:00 – 15:00' },
      { days: 'Thu – Sun', hours: 'Closed' },
    ]);
  });

  it('returns no rows for unknown hours', () => {
    expect(formatWeeklyHours([], 'en-GB')).toEqual([]);
  });
});
