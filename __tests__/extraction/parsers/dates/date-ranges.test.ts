import { parseDateText } from '@/test/parse-date-text';

describe('ranges', () => {
  it.each([
    '23-25 July',
    'July 23 - 25, 2027',
    'Friday 23 - Sunday 25 July',
    '23rd to 25th July',
    'July 23, 24 & 25',
    'FRI 23 / SAT 24 / SUN 25 JULY',
    'Fri-Sun, July 23-25',
    'July 23 (Fri) - 25 (Sun)',
    '07/23-25',
    '23.07.-25.07.27',
  ])('reads "%s" as three days', (text) => {
    expect(parseDateText(text)).toMatchObject([{ date: '2027-07-23', endDate: '2027-07-25' }]);
  });

  it.each(['July 3, 10, 17', '3, 10 & 17 July', '3, 10, 17 July'])(
    'reads "%s" as separate days',
    (text) => {
      const dates = parseDateText(text).map(({ date }) => date);

      expect(dates).toEqual(['2027-07-03', '2027-07-10', '2027-07-17']);
    },
  );

  it.each([
    ['2 March 10-4', { date: '2027-03-02', endTime: '16:00' }],
    ['Week 2 March 10-14', { date: '2027-03-10', endDate: '2027-03-14' }],
  ])('tells hours from days in "%s"', (text, expectedPhrase) => {
    expect(parseDateText(text)).toMatchObject([expectedPhrase]);
  });

  it('does not take the end day of a range for a year', () => {
    expect(parseDateText('25 July-27 July')).toMatchObject([
      { date: '2027-07-25', endDate: '2027-07-27' },
    ]);
  });

  it('starts a range across months in the earlier month', () => {
    expect(parseDateText('Wed 30 - Fri 2 July')).toMatchObject([
      { date: '2027-06-30', endDate: '2027-07-02' },
    ]);
  });

  it('starts a range across New Year in the earlier year', () => {
    expect(parseDateText('30 Dec - 2 Jan 2028')).toMatchObject([
      { date: '2027-12-30', endDate: '2028-01-02' },
    ]);
  });

  it('keeps a range that is in progress in the current year', () => {
    expect(parseDateText('10 January - 25 April')).toMatchObject([
      { date: '2027-01-10', endDate: '2027-04-25' },
    ]);
  });

  it.each([
    ['7-9pm', '19:00', '21:00'],
    ['11-2pm', '11:00', '14:00'],
    ['10a-2p', '10:00', '14:00'],
    ['14-18h', '14:00', '18:00'],
    ['7 to 10 in the evening', '19:00', '22:00'],
    ['11 to 4 in the afternoon', '11:00', '16:00'],
    ['between 2 p.m. and 4', '14:00', '16:00'],
    ['9am till 1', '09:00', '13:00'],
    ['10pm - 2am', '22:00', '02:00'],
    ['between 2 and 4:30pm', '14:00', '16:30'],
    ['11:00 - 23:30', '11:00', '23:30'],
  ])('reads "%s" as %s to %s', (text, time, endTime) => {
    expect(parseDateText(text)).toMatchObject([{ time, endTime }]);
  });

  it.each(['my shift is from 9am to 5pm', 'moving house on Saturday from 9am to 5pm'])(
    'does not take "%s" for a rescheduling',
    (text) => {
      expect(parseDateText(text)).toMatchObject([{ time: '09:00', endTime: '17:00' }]);
    },
  );

  it('reads a rescheduling as two phrases', () => {
    expect(parseDateText('moved from 6pm to 7pm')).toMatchObject([
      { time: '18:00', endTime: null },
      { time: '19:00' },
    ]);
  });
});
