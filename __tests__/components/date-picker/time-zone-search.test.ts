import { searchTimeZones } from '@/components/date-picker/time-zone-search';

const DATE = '2027-03-10';

describe('searchTimeZones', () => {
  it('lists the preferred zones first for an empty query', () => {
    const names = searchTimeZones('', ['Asia/Tokyo', 'Europe/Lisbon'], DATE).map(
      ({ name }) => name,
    );
    expect(names.slice(0, 2)).toEqual(['Tokyo', 'Lisbon']);
  });

  it('lists a city once when several sources have it', () => {
    expect(searchTimeZones('tokyo', ['Asia/Tokyo'], DATE)).toEqual([
      { name: 'Tokyo', timeZone: 'Asia/Tokyo' },
    ]);
  });

  it.each([
    ['san fran', 'America/Los_Angeles'],
    [' MUMBAI ', 'Asia/Kolkata'],
    ['Inverness', 'Europe/London'],
    ['são p', 'America/Sao_Paulo'],
    ['utc', 'UTC'],
    ['pacific', 'America/Los_Angeles'],
    ['Eastern Standard Time', 'America/New_York'],
    ['PST', 'America/Los_Angeles'],
    ['cest', 'Europe/Paris'],
    ['central eur', 'Europe/Paris'],
    ['GMT+5:30', 'Asia/Kolkata'],
    ['America/New_York', 'America/New_York'],
  ])('finds the zone of "%s"', (query, expectedTimeZone) => {
    expect(searchTimeZones(query, [], DATE)[0].timeZone).toBe(expectedTimeZone);
  });

  it.each(['zzzz', '東京', '.*'])('finds nothing for "%s"', (query) => {
    expect(searchTimeZones(query, ['Europe/London'], DATE)).toEqual([]);
  });
});
