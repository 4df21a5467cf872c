import { parseDateText } from '@/test/parse-date-text';

describe('calendar dates', () => {
  it.each([
    '14 March',
    '14th of March',
    'March the 14th',
    'Mar. 14, 2027',
    'March fourteenth',
    'March the fourteenth',
    '14MAR27',
    '14-Mar-2027',
    "14 Mar '27",
    'Sun,Mar14,2027',
    '2027-03-14',
    '2027-Mar-14',
    '2027. 03. 14',
    '14 • MARCH • 2027',
    'SUN | MAR | 14',
    '14th (Sun) March',
    '14.03 2027',
    '03 14 2027',
    'March fourteen',
    '3/14/27',
    '14/03/2027',
    '14.03.2027',
    'Date:14-03-27',
    'on 3/14',
    'the 14th',
    'Sunday 14',
    '14th of this month',
  ])('reads "%s" as 14 March', (text) => {
    expect(parseDateText(text)).toMatchObject([
      { date: '2027-03-14', time: null, alternativeDates: [] },
    ]);
  });

  it.each([
    ['1 February', '2027-02-01'],
    ['31 January', '2028-01-31'],
    ['29 February', '2028-02-29'],
    ['Tuesday 14 March', '2028-03-14'],
    ['14 March, 20 guests', '2027-03-14'],
    ['14 March 1200 Main Street', '2027-03-14'],
  ])('infers the year of "%s" as in %s', (text, date) => {
    expect(parseDateText(text)).toMatchObject([{ date, hasYear: false }]);
  });

  it.each([
    ['en-US', '2027-04-05'],
    ['en-GB', '2027-05-04'],
    ['en-AU', '2027-05-04'],
    ['en-IN', '2027-05-04'],
  ])('orders day and month by the locale %s', (locale, date) => {
    expect(parseDateText('04/05/2027', { locale })).toMatchObject([{ date }]);
  });

  it.each([
    ['en-US', '2027-05-06'],
    ['en-GB', '2027-05-02'],
  ])('takes the day on either side of a month by the locale %s', (locale, date) => {
    expect(parseDateText('Studio 2 May 6', { locale })).toMatchObject([{ date }]);
  });

  it('lets a weekday override the order of the locale', () => {
    expect(parseDateText('Tue 04/05/2027')).toMatchObject([
      { date: '2027-05-04', alternativeDates: [] },
    ]);
  });

  it('gives each of two adjacent dates its own weekday', () => {
    expect(parseDateText('Fri, Jun 4 Mon, Jun 7')).toMatchObject([
      { date: '2027-06-04', alternativeDates: [] },
      { date: '2027-06-07', alternativeDates: [] },
    ]);
  });

  it('offers the swapped order when only that is in the near future', () => {
    expect(parseDateText('10/03/2027')).toMatchObject([
      { date: '2027-10-03', alternativeDates: ['2027-03-10'] },
    ]);
  });

  it('offers the nearest such weekday when the weekday contradicts the date', () => {
    expect(parseDateText('Saturday 14 March 2027')).toMatchObject([
      { date: '2027-03-14', alternativeDates: ['2027-03-13'] },
    ]);
  });
});

describe('relative dates', () => {
  it.each([
    ['tonight', '2027-03-03'],
    ['tmrw', '2027-03-04'],
    ['the day after tomorrow', '2027-03-05'],
    ['Fri', '2027-03-05'],
    ["Friday's game", '2027-03-05'],
    ['last Friday', '2027-02-26'],
    ['next Monday', '2027-03-08'],
    ['Friday next week', '2027-03-12'],
    ['a week on Friday', '2027-03-12'],
    ['Friday after next', '2027-03-12'],
    ['in 2 weeks', '2027-03-17'],
    ['two weeks from tomorrow', '2027-03-18'],
    ['on the 2nd', '2027-04-02'],
    ['a week tomorrow', '2027-03-11'],
    ['in a fortnight', '2027-03-17'],
    ['the 12th next month', '2027-04-12'],
    ['5 June next year', '2028-06-05'],
    ['the day before 5 June', '2027-06-04'],
  ])('reads "%s" as %s', (text, date) => {
    expect(parseDateText(text)).toMatchObject([{ date, alternativeDates: [] }]);
  });

  it('gives both interpretations of "next" for a weekday later in the same week', () => {
    expect(parseDateText('next Friday')).toMatchObject([
      { date: '2027-03-12', alternativeDates: ['2027-03-05'] },
    ]);
  });

  it('gives both interpretations of a weekday some weeks ahead', () => {
    expect(parseDateText('Tuesday in two weeks')).toMatchObject([
      { date: '2027-03-16', alternativeDates: ['2027-03-23'] },
    ]);
  });

  it("moves today's weekday to next week when its time has passed", () => {
    expect(parseDateText('Wednesday 9am')).toMatchObject([{ date: '2027-03-10' }]);
  });

  it("keeps today's weekday when the evening interpretation of its time is still ahead", () => {
    expect(parseDateText('Wednesday at 7')).toMatchObject([{ date: '2027-03-03' }]);
  });

  it('puts the small hours of a night on the next day', () => {
    expect(parseDateText('tonight at 1')).toMatchObject([{ date: '2027-03-04', time: '01:00' }]);
  });

  it('counts an offset in elapsed time across a daylight saving change', () => {
    const context = { referenceDate: '2027-03-14', referenceTime: '01:00' };
    expect(parseDateText('in 2 hours', context)).toMatchObject([
      { date: '2027-03-14', time: '04:00' },
    ]);
  });
});

describe('times', () => {
  it.each([
    '19:30',
    '7:30pm',
    '7.30 p.m.',
    '730pm',
    '7:30p',
    '7:3O PM',
    '1930 hrs',
    'seven thirty pm',
    'half past seven in the evening',
    'evening 7:30',
    'at 19.30',
    'at 19h30',
    '19h30',
    '7:30:15 pm',
    '7.3Opm',
    '7.30 til late',
    '2027-03-14T19:30:00',
  ])('reads "%s" as 19:30', (text) => {
    expect(parseDateText(text)).toMatchObject([{ time: '19:30', isMeridiemMissing: false }]);
  });

  it.each([
    ['7:30', '07:30'],
    ['half 7', '07:30'],
    ['quarter to 8', '07:45'],
    ["8 o'clock", '08:00'],
    ['make it 8', '08:00'],
    ['8 it is', '08:00'],
    ['8ish', '08:00'],
    ['8?', '08:00'],
    ['bring dinner forward to 6', '06:00'],
    ['bump it to 730', '07:30'],
    ['make dinner 8', '08:00'],
    ['at ten to seven', '06:50'],
    ['11 till 3', '11:00'],
    ['3/14 at 8', '08:00'],
  ])('reads "%s" as %s without a meridiem', (text, time) => {
    expect(parseDateText(text)).toMatchObject([{ time, isMeridiemMissing: true }]);
  });

  it.each([
    ['noon', '12:00'],
    ['12pm', '12:00'],
    ['noonish', '12:00'],
    ['5 Dec noon', '12:00'],
    ['seven oh five am', '07:05'],
    ['4 p m', '16:00'],
    ['sat 7p', '19:00'],
    ['Monday at 6a', '06:00'],
    ['by 7 of Friday', '07:00'],
    ['11:14 St Albans', '11:14'],
    ['at 0800', '08:00'],
    ['12:15am', '00:15'],
    ['at midnight', '00:00'],
  ])('reads "%s" as %s', (text, time) => {
    expect(parseDateText(text)).toMatchObject([{ time }]);
  });

  it.each([
    ['7pm PT', 'America/Los_Angeles'],
    ['7pm (Central Time)', 'America/Chicago'],
    ['7pm UK time', 'Europe/London'],
    ['7pm IST', 'Asia/Kolkata'],
    ['7:00 PMBST', 'Europe/London'],
    ['7pm AEDT', 'Australia/Sydney'],
    ['7pm GMT+08:00', 'Etc/GMT-8'],
    ['7pm UTC+5:30', 'Asia/Kolkata'],
    ['7pm Central Park', null],
  ])('reads the zone of "%s" as %s', (text, timeZone) => {
    expect(parseDateText(text)).toMatchObject([{ time: '19:00', timeZone }]);
  });
});

describe('text without a date', () => {
  it.each([
    'table for 4',
    'at 12 High Street',
    'around 1200 per head',
    '$7.30',
    '1/2 cup',
    'open 24/7',
    'the 3rd floor',
    'we sat down',
    'you may go',
    '31/02/2027',
    '415-555-0142',
    'call us at 0800 555 0142',
    'Midnight Library',
    'call us at 415-555-0142',
    'from 2,400 a month',
    'gate changed to 8',
    'Issue 5 · May 2027',
    'the total is 12.50',
    '20 minutes later than planned',
  ])('finds nothing in "%s"', (text) => {
    expect(parseDateText(text)).toEqual([]);
  });
});
