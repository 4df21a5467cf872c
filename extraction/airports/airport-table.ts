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

interface AirportRecord {
  airport: Airport;
  /** The city, then its aliases and the airport's own names. */
  names: string[];
}

type AirportTier = 'major' | 'minor';

interface TierTable {
  getRecords: () => AirportRecord[];
  getCodeIndex: () => Map<string, Airport>;
  getNameIndex: () => Map<string, Airport[]>;
}

/** Returns a getter that runs `createValue` on first use. */
function createLazyGetter<Value>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}

/** Gives "São Paulo", "SAO PAULO" and "Sao-Paulo" the same key. */
export function createNameKey(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z]/g, '');
}

function decodeRecords(tier: AirportTier): AirportRecord[] {
  return Object.entries(encodedTable[tier]).flatMap(([timeZone, records]) =>
    records.split(';').map((record) => {
      const names = record.slice(4).split('|');
      const airport = {
        code: record.slice(0, 3),
        city: names[0],
        timeZone,
        isMajor: tier === 'major',
      };
      return { airport, names };
    }),
  );
}

function indexByName(records: AirportRecord[]): Map<string, Airport[]> {
  const index = new Map<string, Airport[]>();
  for (const { airport, names } of records) {
    for (const key of names.map(createNameKey))
      index.set(key, [...(index.get(key) ?? []), airport]);
  }
  return index;
}

function createTierTable(tier: AirportTier): TierTable {
  const getRecords = createLazyGetter(() => decodeRecords(tier));
  return {
    getRecords,
    getCodeIndex: createLazyGetter(
      () => new Map(getRecords().map(({ airport }) => [airport.code, airport])),
    ),
    getNameIndex: createLazyGetter(() => indexByName(getRecords())),
  };
}

// The minor tier is fifteen times the size of the major one, and most lookups never reach it.
const TABLES = { major: createTierTable('major'), minor: createTierTable('minor') };

const getFirstWordKeys = createLazyGetter(() => {
  const names = TABLES.major.getRecords().flatMap((record) => record.names);
  return new Set(names.map((name) => createNameKey(name.split(/[ '.-]/)[0])));
});

/** Finds an airport by its IATA code, in any letter case. */
export function findAirport(code: string): Airport | null {
  const key = code.toUpperCase();
  return TABLES.major.getCodeIndex().get(key) ?? TABLES.minor.getCodeIndex().get(key) ?? null;
}

/** Finds the airports of every city called `name`, or the one airport with that name. */
export function findAirportsByName(name: string, tier: AirportTier): Airport[] {
  return TABLES[tier].getNameIndex().get(createNameKey(name)) ?? [];
}

export function isMajorCode(code: string): boolean {
  return TABLES.major.getCodeIndex().has(code);
}

/** True when the name of a major airport or of its city starts with `word`. */
export function isMajorNameStart(word: string): boolean {
  return getFirstWordKeys().has(createNameKey(word));
}

/** Lists the cities that have a major airport, in alphabetical order. */
export function listCities(): City[] {
  const cities = new Map<string, City>();
  for (const { city, timeZone } of TABLES.major.getCodeIndex().values()) {
    cities.set(`${createNameKey(city)} ${timeZone}`, { name: city, timeZone });
  }
  return [...cities].sort(([first], [second]) => (first < second ? -1 : 1)).map(([, city]) => city);
}
