import { listCalendarWeeks } from '@/components/date-picker/calendar-month';
import { getMonthStart } from '@/domain/time/date-value';

describe('getMonthStart', () => {
  it('does not skip a shorter month when the date is the 31st', () => {
    expect(getMonthStart('2027-01-31', 1)).toBe('2027-02-01');
  });

  it('crosses a year boundary', () => {
    expect(getMonthStart('2027-01-15', -1)).toBe('2026-12-01');
  });
});

describe('listCalendarWeeks', () => {
  it.each([
    ['en-GB', 'Monday', '2027-03-01'],
    ['en-US', 'Sunday', '2027-02-28'],
    ['ar-EG', 'Saturday', '2027-02-27'],
  ])('starts a week in %s on %s', (locale, _weekday, expectedDate) => {
    expect(listCalendarWeeks('2027-03-01', locale)[0][0]).toBe(expectedDate);
  });

  it.each([
    ['2027-02-01', 4],
    ['2027-03-01', 5],
    ['2027-05-01', 6],
  ])('covers the month of %s with %i weeks', (monthStart, expectedCount) => {
    expect(listCalendarWeeks(monthStart, 'en-GB')).toHaveLength(expectedCount);
  });

  it('includes a leap day that starts a fifth week', () => {
    expect(listCalendarWeeks('2032-02-01', 'en-US')[4][0]).toBe('2032-02-29');
  });
});
