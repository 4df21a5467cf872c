import { getTimeZoneCity, isValidTimeZone } from '@/domain/time/time-zone';
import { splitWords } from '@/domain/words';
import {
  createNameKey,
  findAirportsByName,
  listCities,
  type City,
} from '@/extraction/airports/airport-table';
import { resolvePrintedZone } from '@/extraction/parsers/dates/printed-zone';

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

const TIME_ZONES_BY_NAME = {
  'Pacific Time (PT, PST, PDT)': 'America/Los_Angeles',
  'Mountain Time (MT, MST, MDT)': 'America/Denver',
  'Arizona Time (MST)': 'America/Phoenix',
  'Central Time (CT, CST, CDT)': 'America/Chicago',
  'Eastern Time (ET, EST, EDT)': 'America/New_York',
  'Atlantic Time (AST, ADT)': 'America/Halifax',
  'Alaska Time (AKST, AKDT)': 'America/Anchorage',
  'Hawaii Time (HST)': 'Pacific/Honolulu',
  'Brazil Time (BRT)': 'America/Sao_Paulo',
  'Coordinated Universal Time (UTC)': 'UTC',
  'British Time (UK, GMT, BST)': 'Europe/London',
  'Western European Time (WET, WEST)': 'Europe/Lisbon',
  'Central European Time (CET, CEST)': 'Europe/Paris',
  'Eastern European Time (EET, EEST)': 'Europe/Athens',
  'South Africa Time (SAST)': 'Africa/Johannesburg',
  'Gulf Time (GST)': 'Asia/Dubai',
  'India Time (IST)': 'Asia/Kolkata',
  'China Time (CST)': 'Asia/Shanghai',
  'Hong Kong Time (HKT)': 'Asia/Hong_Kong',
  'Singapore Time (SGT)': 'Asia/Singapore',
  'Japan Time (JST)': 'Asia/Tokyo',
  'Korea Time (KST)': 'Asia/Seoul',
  'Australian Western Time (AWST)': 'Australia/Perth',
  'Australian Central Time (ACST, ACDT)': 'Australia/Adelaide',
  'Australian Eastern Time (AEST, AEDT)': 'Australia/Sydney',
  'New Zealand Time (NZST, NZDT)': 'Pacific/Auckland',
};
const ZONE_QUALIFIERS = /\b(?:standard|daylight|summer|time ?zone|time)\b|^\w+\//gi;
const UTC_OFFSET = /^(?:utc|gmt)? ?([+-][\d:]+)$/i;

/** Each word of `query` must start a word of the zone's name. */
function findNamedZones(query: string): City[] {
  const queryWords = splitWords(query);
  if (queryWords.length === 0) return [];
  return Object.entries(TIME_ZONES_BY_NAME)
    .filter(([name]) =>
      queryWords.every((prefix) => splitWords(name).some((word) => word.startsWith(prefix))),
    )
    .map(([name, timeZone]) => ({ name, timeZone }));
}

function findMatchingZones(query: string, suggestedCities: City[], date: string): City[] {
  const offset = UTC_OFFSET.exec(query)?.[1];
  if (offset !== undefined) {
    const timeZone = resolvePrintedZone(offset, date, suggestedCities[0].timeZone);
    return timeZone === null ? [] : [{ name: `UTC${offset}`, timeZone }];
  }
  const name = query.replace(ZONE_QUALIFIERS, '').replaceAll('_', ' ').trim();
  return [...findNamedZones(name), ...findMatchingCities(name, suggestedCities)];
}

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

/**
 * Finds zones by city, name, abbreviation or their offset on `date`. For an empty `query`, returns
 * the cities of `preferredTimeZones` and then of common zones.
 */
export function searchTimeZones(query: string, preferredTimeZones: string[], date: string): City[] {
  const suggestedCities = [...preferredTimeZones, ...COMMON_TIME_ZONES].map((timeZone) => ({
    name: getTimeZoneCity(timeZone),
    timeZone,
  }));
  const cities =
    query.trim() === '' ? suggestedCities : findMatchingZones(query.trim(), suggestedCities, date);
  const uniqueCities = new Map(cities.map((city) => [`${city.name} ${city.timeZone}`, city]));
  // An older phone's zone data may lack a zone that the table has.
  return [...uniqueCities.values()]
    .slice(0, MAX_RESULT_COUNT)
    .filter(({ timeZone }) => isValidTimeZone(timeZone));
}
