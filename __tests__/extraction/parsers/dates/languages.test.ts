import { parseDates } from '@/extraction/parsers/dates/parse-dates';

const CONTEXT = {
  referenceDate: '2027-03-03',
  referenceTime: '12:00',
  timeZone: 'America/New_York',
  locale: 'en-US',
};

describe('parseDates on an English phone', () => {
  it.each([
    'Samstag, 10. April 2027, 20.30 Uhr',
    'samedi 10 avril à 20h30',
    'sábado 10 de abril a las 20:30',
    'sabato 10 aprile ore 20.30',
    '10 de abril de 2027 às 20h30',
    'zaterdag 10 april om 20.30 uur',
    'Sa, 10.04. 20:30 Uhr',
    '10 de abril a las 8:30 de la noche',
  ])('reads all of "%s"', (text) => {
    expect(parseDates(text, CONTEXT)).toMatchObject([{ text, date: '2027-04-10', time: '20:30' }]);
  });

  it('reads a French range of days', () => {
    expect(parseDates('du 9 au 11 avril', CONTEXT)).toMatchObject([
      { date: '2027-04-09', endDate: '2027-04-11' },
    ]);
  });

  it('reads a dotted date with a full year day first', () => {
    expect(parseDates('05.04.2027', CONTEXT)).toMatchObject([{ date: '2027-04-05' }]);
  });

  it.each(['3 out of 5', '2 set menus'])('finds no foreign month in "%s"', (text) => {
    expect(parseDates(text, CONTEXT)).toEqual([]);
  });

  it.each([
    ['2 July in 2028', '2028-07-02'],
    ['May. 9, 2027', '2027-05-09'],
    ['SAT 10.04', '2027-04-10'],
    ['12 0CT0BER', '2027-10-12'],
    ['10N0V', '2027-11-10'],
    ['April10,2027', '2027-04-10'],
  ])('reads "%s" as %s', (text, date) => {
    expect(parseDates(text, CONTEXT)).toMatchObject([{ date }]);
  });
});
