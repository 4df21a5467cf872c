import { searchCities } from '@/components/date-picker/time-zone-search';

describe('searchCities', () => {
  it('lists the preferred zones first for an empty query', () => {
    const names = searchCities('', ['Asia/Tokyo', 'Europe/Lisbon']).map(({ name }) => name);
    expect(names.slice(0, 2)).toEqual(['Tokyo', 'Lisbon']);
  });

  it('lists a city once when several sources have it', () => {
    expect(searchCities('tokyo', ['Asia/Tokyo'])).toEqual([
      { name: 'Tokyo', timeZone: 'Asia/Tokyo' },
    ]);
  });

  it.each([
    ['san fran', 'America/Los_Angeles'],
    [' MUMBAI ', 'Asia/Kolkata'],
    ['Inverness', 'Europe/London'],
    ['são p', 'America/Sao_Paulo'],
    ['utc', 'UTC'],
  ])('finds the zone of "%s"', (query, expectedTimeZone) => {
    expect(searchCities(query, [])[0].timeZone).toBe(expectedTimeZone);
  });

  it.each(['zzzz', '東京', '.*'])('finds nothing for "%s"', (query) => {
    expect(searchCities(query, ['Europe/London'])).toEqual([]);
  });
});
