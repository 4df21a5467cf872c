import { formatDateValue } from '@/domain/time/date-format';
import { buildDate, TEST_TIME } from '@/test/leaf-builders';

describe('formatDateValue', () => {
  it.each([
    [buildDate('2027-03-10T20:00'), 'Tonight, 8:00 PM'],
    [buildDate('2027-03-11'), 'Tomorrow'],
    [buildDate('2027-03-16T08:05'), 'Tue, Mar 16, 8:05 AM'],
    [buildDate('2028-01-03'), 'Mon, Jan 3, 2028'],
    [buildDate('2027-03-11T09:35', 'Europe/London'), 'Tomorrow, 9:35 AM London time'],
    [buildDate('2027-03-11T09:35', 'America/Toronto'), 'Tomorrow, 9:35 AM'],
    [buildDate('2027-03-11T09:00', 'Pacific/Auckland'), 'Thu, Mar 11, 9:00 AM Auckland time'],
  ])('formats %j as "%s"', (value, expected) => {
    expect(formatDateValue(value, TEST_TIME).replace(/\s/g, ' ')).toBe(expected);
  });

  it('follows a 24-hour locale', () => {
    const time = { ...TEST_TIME, locale: 'en-GB' };

    expect(formatDateValue(buildDate('2027-03-11T20:00'), time)).toBe('Tomorrow, 20:00');
  });
});
