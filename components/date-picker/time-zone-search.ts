import { getTimeZoneCity, isValidTimeZone } from '@/domain/time-zone';
import { findAirportsByName, listCities, type City } from '@/extraction/airports/airport-table';

const MAX_RESULT_COUNT = 20;
const COMMON_TIME_ZONES = [
  'America/Los_Angeles',
  'America/Chicago',
  'America/New_York',
  'Europe/London',
  'Europe/Paris',
  'Asia/Dubai',
  'Asia/Kolkata',
  'Asia/Singapore',
  'Asia/Tokyo',
  'Australia/Sydney',
  'UTC',
];

/** For an empty `query`, returns the cities of `preferredTimeZones` and then of common zones. */
export function searchCities(query: string, preferredTimeZones: string[]): City[] {
  const candidates = [...preferredTimeZones, ...COMMON_TIME_ZONES].map((timeZone) => ({
    name: getTimeZoneCity(timeZone),
    timeZone,
  }));
  const queryKey = query.trim().toLowerCase();
  if (query.trim() !== '') {
    const minorAirports = findAirportsByName(query, 'minor');
    candidates.push(
      ...listCities(),
      ...minorAirports.map(({ city, timeZone }) => ({ name: city, timeZone })),
    );
  }
  const getMatchIndex = ({ name }: City): number => name.toLowerCase().indexOf(queryKey);
  const matches = candidates.filter((city) => getMatchIndex(city) >= 0);
  const uniqueMatches = new Map(matches.map((city) => [`${city.name} ${city.timeZone}`, city]));
  // An older phone's zone data may lack a zone that the table has.
  return [...uniqueMatches.values()]
    .sort((first, second) => getMatchIndex(first) - getMatchIndex(second))
    .slice(0, MAX_RESULT_COUNT)
    .filter(({ timeZone }) => isValidTimeZone(timeZone));
}
