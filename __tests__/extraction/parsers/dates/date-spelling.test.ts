import { parseDates } from '@/extraction/parsers/dates/parse-dates';

function parseText(text: string, locale = 'en-US') {
  return parseDates(text, {
    referenceDate: '2027-03-03',
    referenceTime: '12:00',
    timeZone: 'UTC',
    locale,
  });
}

describe('parseDates', () => {
  it.each(['1O May', 'May l0', '10 May 2O27', '05/1O/2027', 'May 1Oth'])(
    'repairs the digits of "%s"',
    (text) => {
      expect(parseText(text)).toMatchObject([{ date: '2027-05-10' }]);
    },
  );

  it.each([
    ['de-DE', '10. Mai 2027'],
    ['es-ES', '10 de mayo de 2027'],
    ['it-IT', '10 mag'],
  ])('reads a month in the language of %s', (locale, text) => {
    expect(parseText(text, locale)).toMatchObject([{ date: '2027-05-10' }]);
  });

  it('gives both interpretations of a weekday some weeks ahead', () => {
    expect(parseText('Tuesday in two weeks')).toMatchObject([
      { date: '2027-03-16', alternativeDates: ['2027-03-23'] },
    ]);
  });

  it.each([
    ['seven oh five am', '07:05'],
    ['4 p m', '16:00'],
    ['noonish', '12:00'],
    ['sat 7p', '19:00'],
    ['7.3Opm', '19:30'],
  ])('reads "%s" as %s', (text, time) => {
    expect(parseText(text)).toMatchObject([{ time }]);
  });
});
