import { parseOpeningHours } from '@/extraction/parsers/opening-hours-parser';

const listDays = (text: string) => parseOpeningHours(text).intervals.map(({ day }) => day);
const listIntervals = (text: string) =>
  parseOpeningHours(text).intervals.map(({ day, open, close }) => `${day} ${open}-${close}`);

describe('parseOpeningHours', () => {
  it.each([
    ['Tue-Thu 10-6', [2, 3, 4]],
    ['SATURDAY THROUGH MONDAY 10-6', [0, 1, 6]],
    ['Mon., Weds., and Fri.: 10-6', [1, 3, 5]],
    ['M-W, F 10-6', [1, 2, 3, 5]],
    ['Tu 10-6', [2]],
    ['M0N-WED 10-6', [1, 2, 3]],
    ['MONDAYTOWEDNESDAY 10AM-6PM', [1, 2, 3]],
    ['Monday (Labor Day) 10-6', [1]],
    ['MWF 10-6', [1, 3, 5]],
    ['TTh 10-6', [2, 4]],
    ['S-S 10-6', [0, 6]],
    ['Weekends & public holidays 10-6', [0, 6]],
    ['10am-6pm, 7 days a week', [0, 1, 2, 3, 4, 5, 6]],
    ['Daily 10-6, closed Mondays', [0, 2, 3, 4, 5, 6]],
    ['Daily except Tuesday 10am-6pm', [0, 1, 3, 4, 5, 6]],
    ['Mon-Wed 10-6\nTue closed', [1, 3]],
    ['Closed Mon, Tue-Thu 10am-6pm', [2, 3, 4]],
    ['Mon closed Tue 10-6', [2]],
    ['Hours: 10am-6pm, Sunday closed', [1, 2, 3, 4, 5, 6]],
    ['Sun-Sat 10-6', [0, 1, 2, 3, 4, 5, 6]],
    ['24/7', [0, 1, 2, 3, 4, 5, 6]],
  ])('reads the days of %j', (text, expectedDays) => {
    expect(listDays(text)).toEqual(expectedDays);
  });

  it.each([
    ['8.30 a.m. to 4 p.m.', '08:30-16:00'],
    ['730am-530pm', '07:30-17:30'],
    ['7a-3p', '07:00-15:00'],
    ['opens 9am closes 5pm', '09:00-17:00'],
    ['Spm-lam', '17:00-01:00'],
    ['0730-1600', '07:30-16:00'],
    ['7:30am 4:00pm', '07:30-16:00'],
    ['between 8am and 4pm', '08:00-16:00'],
    ['08:00:00-16:00:00', '08:00-16:00'],
    ['9h-18h', '09:00-18:00'],
    ['6-11 pm', '18:00-23:00'],
    ['11-3 pm', '11:00-15:00'],
    ['10-4', '10:00-16:00'],
    ['10-4 walk-ins welcome', '10:00-16:00'],
    ['open all day', '00:00-00:00'],
    ['5-11', '17:00-23:00'],
    ['9-10', '09:00-22:00'],
    ['12:00-21:00', '12:00-21:00'],
    ['5:30-22:00', '05:30-22:00'],
    ['10:00-24:00', '10:00-00:00'],
    ['6pm-2am', '18:00-02:00'],
    ['18:00-2:00', '18:00-02:00'],
    ['12 noon till midnight', '12:00-00:00'],
    ['open 24 hours', '00:00-00:00'],
  ])('reads the times %j', (text, expectedTimes) => {
    expect(listIntervals(`Monday ${text}`)).toEqual([`1 ${expectedTimes}`]);
  });

  it.each([
    'Mon 12-3pm & 6-10pm',
    'Mon 12-3pm/6-10pm',
    'Monday\n12-3pm\n6-10pm',
    'Mon lunch 12-3pm, dinner 6-10pm',
    'Lunch\nMon 12-3pm\nDinner\nMon 6-10pm',
  ])('reads both shifts of %j', (text) => {
    expect(listIntervals(text)).toEqual(['1 12:00-15:00', '1 18:00-22:00']);
  });

  it.each(['9am-5pm Fri, 10am-2pm Sat', '9am-5pm\nFriday\n10am-2pm\nSaturday'])(
    'reads times that precede their days in %j',
    (text) => {
      expect(listIntervals(text)).toEqual(['5 09:00-17:00', '6 10:00-14:00']);
    },
  );

  it.each([
    ['Mi - Sa 10:00 - 18:00 Uhr', [3, 4, 5, 6]],
    ['Du mardi au jeudi de 10h à 18h', [2, 3, 4]],
    ['Lunes a miércoles: 10:00 a 18:00', [1, 2, 3]],
    ['Ven - Dom 10:00-18:00', [0, 5, 6]],
    ['Segunda a quarta-feira das 10h às 18h', [1, 2, 3]],
    ['wo t/m vr 10.00 - 18.00 uur', [3, 4, 5]],
  ])('reads the days of %j in another language', (text, expectedDays) => {
    expect(listDays(text)).toEqual(expectedDays);
  });

  it('reads no day from a range whose first day is in an unsupported language', () => {
    expect(listDays('Ti - Fr 10-18')).toEqual([]);
  });

  it.each([
    'Mon 9-5 (closed 12-1)',
    'Mon 9-5 except 12-1pm',
    'Mon 9-5, 12-1 lunch break',
    'Mon 9-5\nLunch break\n12-1',
    'Mon 9-5\nBreak 12:00-13:00',
    'Mon 9-5\nWe close for lunch between 12 and 1pm',
    'Mon 9-5\nClosed Mondays noon-1pm',
  ])('splits the day at the break in %j', (text) => {
    expect(listIntervals(text)).toEqual(['1 09:00-12:00', '1 13:00-17:00']);
  });

  it('reports times that it could not assign to a day', () => {
    expect(parseOpeningHours('Summer\nDaily 9-8\nWinter\nDaily 10-4').hasUnreadTimes).toBe(true);
  });

  it('reads a sentence that wraps between the days and their times', () => {
    expect(listIntervals('Fri\n9-5, Sat\n10-2')).toEqual(['5 09:00-17:00', '6 10:00-14:00']);
  });

  it('lets a single day override a range of days', () => {
    expect(listIntervals('Thu 9-8\nThu-Fri 9-5')).toEqual(['4 09:00-20:00', '5 09:00-17:00']);
  });

  it('ignores a happy hour', () => {
    expect(listIntervals('Happy hour Fri 4-6pm\nFri 3-11pm')).toEqual(['5 15:00-23:00']);
  });

  it('reports that it assumed every day for times without days', () => {
    expect(parseOpeningHours('Hours: 9am-5pm').isEveryDayAssumed).toBe(true);
  });

  it.each([
    'Sat 23-25 July',
    'Mon 555-0142',
    'Popular times Saturdays\n9am 12pm 3pm',
    'Friday $20-30',
    'Sunday\n12-14 Mill Lane',
    'Sunday, 14 November 6:10 am - 6:58 am',
    'Mon 25:00-31:00',
  ])('finds no hours in %j', (text) => {
    expect(listIntervals(text)).toEqual([]);
  });
});
