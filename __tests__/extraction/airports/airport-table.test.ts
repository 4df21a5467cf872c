import { isValidTimeZone } from '@/domain/time/time-zone';
import { findAirport, findAirportsByName, listCities } from '@/extraction/airports/airport-table';
import encodedTable from '@/extraction/airports/airports.generated.json';

describe('findAirport', () => {
  test.each([
    ['JFK', 'New York', 'America/New_York'],
    ['ber', 'Berlin', 'Europe/Berlin'],
    ['DOH', 'Doha', 'Asia/Qatar'],
    ['YXY', 'Whitehorse', 'America/Whitehorse'],
    ['LON', 'London', 'Europe/London'],
  ])('gives the city and zone of %s', (code, city, timeZone) => {
    expect(findAirport(code)).toMatchObject({ city, timeZone });
  });

  test('returns null for an unassigned code', () => {
    expect(findAirport('ZZZ')).toBeNull();
  });
});

describe('findAirportsByName', () => {
  test.each([
    ['Edinburgh', ['EDI']],
    ['SAO PAULO', ['CGH', 'GRU', 'VCP']],
    ['heathrow', ['LHR']],
    ['La Guardia', ['LGA']],
    ['Birmingham', ['BHX']],
    ['Atlantis', []],
  ])('finds the major airports called %s', (name, expectedCodes) => {
    expect(findAirportsByName(name, 'major').map(({ code }) => code)).toEqual(expectedCodes);
  });
});

describe('listCities', () => {
  test('lists a city with several airports once', () => {
    expect(listCities().filter(({ name }) => name === 'London')).toEqual([
      { name: 'London', timeZone: 'Europe/London' },
    ]);
  });
});

test('every zone in the generated table is an IANA zone', () => {
  const timeZones = Object.keys({ ...encodedTable.major, ...encodedTable.minor });
  expect(timeZones.filter((timeZone) => !isValidTimeZone(timeZone))).toEqual([]);
});
