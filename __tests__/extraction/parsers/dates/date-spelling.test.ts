import type { DateContext } from '@/extraction/parsers/dates/date-phrase';
import { parseDates } from '@/extraction/parsers/dates/parse-dates';

function parseText(text: string, overrides: Partial<DateContext> = {}) {
  const context = { referenceDate: '2027-03-03', referenceTime: '12:00', timeZone: 'UTC' };
  return parseDates(text, { ...context, locale: 'en-US', ...overrides });
}

describe('look-alike characters', () => {
  it.each(['1O May', 'May l0', '10 May 2O27', '05/1O/2027', 'May 1Oth', '10" May', 'May 10t'])(
    'are repaired in "%s" without a mark',
    (text) => {
      expect(parseText(text)).toMatchObject([{ text, date: '2027-05-10', isGarbled: false }]);
    },
  );

  it.each([
    ['10CT', '2027-10-01'],
    ['100CT27', '2027-10-10'],
    ['JUL10', '2027-07-10'],
    ['Apri1 9', '2027-04-09'],
  ])('divide "%s" into the day and month of %s', (text, date) => {
    expect(parseText(text)).toMatchObject([{ date }]);
  });
});

describe('lost spaces', () => {
  it.each([
    'Sat13March7pm',
    'SaturdayMarch 13 7PM',
    'Mar 13at7:00 PM',
    '3/13/27,7:00 PM',
    '13THMARCH20277PMONWARDS',
    'SAT.MAR.13.7PM',
  ])('do not hide the start in "%s"', (text) => {
    expect(parseText(text)).toMatchObject([{ date: '2027-03-13', time: '19:00' }]);
  });

  it.each(['07:05AMLAS', 'SYD07:05', '07 :05'])('do not hide the time in "%s"', (text) => {
    expect(parseText(text)).toMatchObject([{ time: '07:05' }]);
  });

  it.each(['12Mayfair', '5 Martha Lane', 'Booking 4ON7TO', 'at B7'])(
    'are not assumed in "%s"',
    (text) => {
      expect(parseText(text)).toEqual([]);
    },
  );
});

describe('a misspelled month', () => {
  it('is read and marked when its name is long', () => {
    expect(parseText('Septmber 9 at 7pm')).toMatchObject([{ date: '2027-09-09', isGarbled: true }]);
  });

  it('is not read when its name is short', () => {
    expect(parseText('Marsh 9')).toEqual([]);
  });
});

describe('a day number that lost its first digit', () => {
  it('is restored by its weekday, with the printed day as an alternative', () => {
    const [{ date, alternativeDates }] = parseText('Tuesday April 3');
    expect([date, alternativeDates[0]]).toEqual(['2027-04-13', '2027-04-03']);
  });
});

describe('an hour above 12 with pm', () => {
  it('is read and marked', () => {
    expect(parseText('17pm')).toMatchObject([{ time: '17:00', isGarbled: true }]);
  });
});

describe('guesses', () => {
  it.each([
    ['Marsh 9', { date: '2027-03-09' }],
    ['fair (4/22)', { date: '2027-04-22' }],
    ['19.00', { time: '19:00' }],
    ['1900-2200', { time: '19:00', endTime: '22:00' }],
  ])('read "%s" when the context allows them', (text, expectedPhrase) => {
    expect(parseText(text, { allowsGuesses: true })).toMatchObject([expectedPhrase]);
  });

  it.each(['$19.00', '19.00 €', '4.9 (212 ratings)'])('leave "%s" unread', (text) => {
    expect(parseText(text, { allowsGuesses: true })).toEqual([]);
  });
});
