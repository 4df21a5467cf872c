import { memoizeFunction } from '@/domain/memoize-function';
import encodedTable from '@/domain/time/cities.generated.json';

export interface City {
  name: string;
  /** An ISO country code, with the state or province in the US, Canada and Australia: "US-TX". */
  areaCode: string;
  timeZone: string;
  /** In thousands. */
  population: number;
}

function appendValue<Value>(index: Map<string, Value[]>, key: string, value: Value): void {
  index.set(key, [...(index.get(key) ?? []), value]);
}

const getCityIndex = memoizeFunction<void, Map<string, City[]>>(() => {
  const index = new Map<string, City[]>();
  for (const [group, records] of Object.entries(encodedTable.cities)) {
    const [areaCode, timeZone] = group.split(' ');
    for (const record of records.split(';')) {
      const [population, ...names] = record.split('|');
      const city = { name: names[0], areaCode, timeZone, population: Number(population) };
      for (const name of names) appendValue(index, name.toLowerCase().replace(/\W/g, ''), city);
    }
  }
  return index;
});

const getAreaIndex = memoizeFunction<void, Map<string, string[]>>(() => {
  const index = new Map<string, string[]>();
  for (const [areaCode, names] of Object.entries(encodedTable.areas)) {
    const abbreviation = areaCode.replace(/^..-/, '').toLowerCase();
    for (const key of [abbreviation, ...names.split('|')]) appendValue(index, key, areaCode);
  }
  return index;
});

/** Returns every city whose name is `words`, which are in lower case and without accents. */
export function findCitiesByName(words: readonly string[]): City[] {
  return getCityIndex().get(words.join('')) ?? [];
}

/** Returns the code of every country, state or province whose name or abbreviation is `words`. */
export function findAreaCodes(words: readonly string[]): string[] {
  return getAreaIndex().get(words.join('')) ?? [];
}

/** Returns the zones of an area's cities, each with its share of their population, largest first. */
export function listAreaTimeZones(areaCode: string): { timeZone: string; share: number }[] {
  const populations = new Map<string, number>();
  for (const [group, records] of Object.entries(encodedTable.cities)) {
    if (!group.startsWith(areaCode)) continue;
    const timeZone = group.split(' ')[1];
    const population = records.split(';').reduce((sum, record) => sum + parseInt(record, 10), 0);
    populations.set(timeZone, (populations.get(timeZone) ?? 0) + population);
  }
  const total = [...populations.values()].reduce((sum, population) => sum + population, 0);
  return [...populations]
    .map(([timeZone, population]) => ({ timeZone, share: population / total }))
    .sort((first, second) => second.share - first.share);
}
