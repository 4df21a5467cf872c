import { getTimeZoneCity, isValidTimeZone } from '@/domain/time/time-zone';
import {
  createNameKey,
  findAirportsByName,
  listCities,
  type City,
} from '@/extraction/airports/airport-table';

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

function findMatchingCities(query: string, suggestedCities: City[]): City[] {
  const queryKey = createNameKey(query);
  if (queryKey === '') return [];
  const partialMatches = [...suggestedCities, ...listCities()]
    .map((city) => ({ city, matchIndex: createNameKey(city.name).indexOf(queryKey) }))
    .filter(({ matchIndex }) => matchIndex >= 0)
    .sort((first, second) => first.matchIndex - second.matchIndex)
    .map(({ city }) => city);
  const minorCities = findAirportsByName(query, 'minor').map(({ city, timeZone }) => ({
    name: city,
    timeZone,
  }));
  return [...partialMatches, ...minorCities];
}

/** For an empty `query`, returns the cities of `preferredTimeZones` and then of common zones. */
export function searchCities(query: string, preferredTimeZones: string[]): City[] {
  const suggestedCities = [...preferredTimeZones, ...COMMON_TIME_ZONES].map((timeZone) => ({
    name: getTimeZoneCity(timeZone),
    timeZone,
  }));
  const cities = query.trim() === '' ? suggestedCities : findMatchingCities(query, suggestedCities);
  const uniqueCities = new Map(cities.map((city) => [`${city.name} ${city.timeZone}`, city]));
  // An older phone's zone data may lack a zone that the table has.
  return [...uniqueCities.values()]
    .slice(0, MAX_RESULT_COUNT)
    .filter(({ timeZone }) => isValidTimeZone(timeZone));
}
