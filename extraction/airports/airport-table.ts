import encodedTable from '@/extraction/airports/airports.generated.json';

export interface Airport {
  /** IATA code. */
  code: string;
  city: string;
  timeZone: string;
  /** True for an airport with frequent scheduled flights. */
  isMajor: boolean;
}

export interface City {
  name: string;
  timeZone: string;
}

interface AirportIndex {
  byCode: Map<string, Airport>;
  byName: Map<string, Airport[]>;
  /** The key of each name's first word. */
  firstWordKeys: Set<string>;
}

type AirportTier = 'major' | 'minor';

// The minor tier is fifteen times the size of the major one, and most lookups never reach it.
const indexCache: Partial<Record<AirportTier, AirportIndex>> = {};

/** Gives "São Paulo", "SAO PAULO" and "Sao-Paulo" the same key. */
export function createNameKey(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z]/g, '');
}

function createIndex(tier: AirportTier): AirportIndex {
  const index: AirportIndex = { byCode: new Map(), byName: new Map(), firstWordKeys: new Set() };
  for (const [timeZone, records] of Object.entries(encodedTable[tier])) {
    for (const record of records.split(';')) {
      const [code, ...names] = record.split('|');
      const airport = { code, city: names[0], timeZone, isMajor: tier === 'major' };
      index.byCode.set(code, airport);
      for (const name of names) {
        const key = createNameKey(name);
        if (airport.isMajor) index.firstWordKeys.add(createNameKey(name.split(/[ '.-]/)[0]));
        index.byName.set(key, [...(index.byName.get(key) ?? []), airport]);
      }
    }
  }
  return index;
}

function getIndex(tier: AirportTier): AirportIndex {
  indexCache[tier] ??= createIndex(tier);
  return indexCache[tier];
}

/** Finds an airport by its IATA code, in any letter case. */
export function findAirport(code: string): Airport | null {
  const key = code.toUpperCase();
  return getIndex('major').byCode.get(key) ?? getIndex('minor').byCode.get(key) ?? null;
}

/** Finds the airports of every city called `name`, or the one airport with that name. */
export function findAirportsByName(name: string, tier: AirportTier): Airport[] {
  return getIndex(tier).byName.get(createNameKey(name)) ?? [];
}

export function isMajorCode(code: string): boolean {
  return getIndex('major').byCode.has(code);
}

/** True when the name of a major airport or of its city starts with `word`. */
export function isMajorNameStart(word: string): boolean {
  return getIndex('major').firstWordKeys.has(createNameKey(word));
}

/** Lists the cities that have a major airport, in alphabetical order. */
export function listCities(): City[] {
  const cities = new Map<string, City>();
  for (const { city, timeZone } of getIndex('major').byCode.values()) {
    cities.set(`${createNameKey(city)} ${timeZone}`, { name: city, timeZone });
  }
  return [...cities].sort(([first], [second]) => (first < second ? -1 : 1)).map(([, city]) => city);
}
