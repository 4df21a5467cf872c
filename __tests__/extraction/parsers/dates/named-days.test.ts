import { parseDates } from '@/extraction/parsers/dates/parse-dates';

function listDates(text: string, referenceDate = '2027-03-03', locale = 'en-US') {
  const context = { referenceDate, referenceTime: '12:00', timeZone: 'America/New_York', locale };
  return parseDates(text, context).flatMap(({ date }) => date ?? []);
}

describe('ordinal days', () => {
  it.each([
    ['the first Monday of April', '2027-04-05'],
    ['2nd Saturday in May', '2027-05-08'],
    ['the first Monday of January', '2028-01-03'],
    ['the third Friday of June 2028', '2028-06-16'],
    ['the first Monday of next month', '2027-04-05'],
    ['the first Monday of every month', '2027-04-05'],
    ['the last Thursday of this month', '2027-03-25'],
    ['the last day of February', '2028-02-29'],
  ])('reads "%s" as %s', (text, date) => {
    expect(listDates(text)).toEqual([date]);
  });

  it('finds no date without a month', () => {
    expect(listDates('the first Monday')).toEqual([]);
  });
});

describe('holidays', () => {
  it.each([
    ['on Christmas Day', '2027-12-25'],
    ["New Year's Eve from 9pm", '2027-12-31'],
    ['Thanksgiving dinner at 4', '2027-11-25'],
    ['the day after Thanksgiving', '2027-11-26'],
    ['on Good Friday', '2027-03-26'],
    ['Easter Monday', '2027-03-29'],
    ["on New Year's Day", '2028-01-01'],
  ])('reads "%s" as %s', (text, date) => {
    expect(listDates(text)).toEqual([date]);
  });

  it.each(['2025-04-20', '2027-03-28', '2028-04-16', '2038-04-25', '2049-04-18'])(
    'computes Easter Sunday as %s',
    (date) => {
      expect(listDates('Easter Sunday', `${date.slice(0, 4)}-03-01`)).toEqual([date]);
    },
  );

  it('puts Thanksgiving in October for a Canadian locale', () => {
    expect(listDates('on Thanksgiving', '2027-03-03', 'en-CA')).toEqual(['2027-10-11']);
  });

  it.each(['Halloween party on Friday', 'sounds good Friday at 7'])(
    'reads only the weekday in "%s"',
    (text) => {
      expect(listDates(text)).toEqual(['2027-03-05']);
    },
  );
});
