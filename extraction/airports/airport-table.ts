import type { Coordinates } from '@/domain/leaves/leaf-fields';
import { memoizeFunction } from '@/domain/memoize-function';
import encodedTable from '@/extraction/airports/airports.generated.json';

export interface Airport {
  /** IATA code. */
  code: string;
  city: string;
  /** The city, then its aliases and the airport's own names. */
  names: string[];
  timeZone: string;
  /** True for an airport with frequent scheduled flights. */
  isMajor: boolean;
  /** In whole degrees. Only a major airport has them. */
  coordinates: Coordinates | null;
}

export interface City {
  name: string;
  timeZone: string;
}

/** The minor tier is fifteen times the size of the major one, and most lookups never reach it. */
type AirportTier = 'major' | 'minor';

/** Gives "São Paulo", "SAO PAULO" and "Sao-Paulo" the same key. */
export function createNameKey(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z]/g, '');
}

const listAirports = memoizeFunction((tier: AirportTier): Airport[] =>
  Object.entries(encodedTable[tier]).flatMap(([timeZone, records]) =>
    records.split(';').map((record) => {
      const [key, ...names] = record.split('|');
      const [code, latitude, longitude] = key.split(' ');
      const coordinates = latitude ? { latitude: +latitude, longitude: +longitude } : null;
      return { code, city: names[0], names, timeZone, coordinates, isMajor: tier === 'major' };
    }),
  ),
);

const getCodeIndex = memoizeFunction(
  (tier: AirportTier) => new Map(listAirports(tier).map((airport) => [airport.code, airport])),
);

const getNameIndex = memoizeFunction((tier: AirportTier) => {
  const index = new Map<string, Airport[]>();
  for (const airport of listAirports(tier))
    for (const key of airport.names.map(createNameKey))
      index.set(key, [...(index.get(key) ?? []), airport]);
  return index;
});

/** Finds an airport by its IATA code, in any letter case. */
export function findAirport(code: string): Airport | null {
  const key = code.toUpperCase();
  return getCodeIndex('major').get(key) ?? getCodeIndex('minor').get(key) ?? null;
}

export function isMajorCode(code: string): boolean {
  return getCodeIndex('major').has(code);
}

/** Like `findAirportsByName`, for a `key` that is already in the form of `createNameKey`. */
export function findAirportsByKey(key: string, tier: AirportTier): Airport[] {
  return getNameIndex(tier).get(key) ?? [];
}

/** Finds the airports of every city called `name`, or the one airport with that name. */
export function findAirportsByName(name: string, tier: AirportTier): Airport[] {
  return findAirportsByKey(createNameKey(name), tier);
}

/** Lists the cities that have a major airport, in alphabetical order. */
export function listCities(): City[] {
  const cities = new Map<string, City>();
  for (const { city, timeZone } of listAirports('major'))
    cities.set(`${createNameKey(city)} ${timeZone}`, { name: city, timeZone });
  return [...cities].sort(([first], [second]) => (first < second ? -1 : 1)).map(([, city]) => city);
}
