// Writes the bundled city table. Run `npx tsx scripts/generate-cities.ts` after updating
// city-timezones or scripts/cities/location-names.ts.
import { cityMapping } from 'city-timezones';
import { writeFileSync } from 'node:fs';

import { splitWords } from '@/domain/words';
import {
  CITY_ALIASES,
  COUNTRY_ALIASES,
  ENGLISH_CITY_NAMES,
  REGION_CODES,
} from '@/scripts/cities/location-names';

type SourceCity = (typeof cityMapping)[number];

const OUTPUT_PATH = 'domain/time/cities.generated.json';
const CREDIT = 'Adapted from city-timezones (https://www.npmjs.com/package/city-timezones), MIT.';
const COUNTRIES_WITH_REGIONS = ['US', 'CA', 'AU'];
const MIN_POPULATION = { detailed: 10_000, elsewhere: 80_000 };

function getName({ city_ascii }: SourceCity): string {
  return city_ascii.split(',')[0].replace(/ +/g, ' ').trim();
}

function getAreaCode({ iso2, state_ansi, province }: SourceCity): string {
  const regionCode = state_ansi ?? REGION_CODES.get(province)?.[0];
  return COUNTRIES_WITH_REGIONS.includes(iso2) && regionCode ? `${iso2}-${regionCode}` : iso2;
}

/** China's timetables all use Beijing time, and Ciudad Juárez has had its own zone since 2022. */
function getTimeZone({ iso2, city_ascii, timezone }: SourceCity): string {
  if (iso2 === 'CN') return 'Asia/Shanghai';
  return city_ascii === 'Ciudad Juarez' ? 'America/Ciudad_Juarez' : timezone;
}

function isIncluded({ iso2, timezone, pop }: SourceCity): boolean {
  const isDetailed = COUNTRIES_WITH_REGIONS.includes(iso2) || !/^A[fms]/.test(timezone);
  return pop >= MIN_POPULATION[isDetailed ? 'detailed' : 'elsewhere'];
}

function encodeNames(names: string[]): string {
  return [...new Set(names.map((name) => splitWords(name).join('')))].join('|');
}

const sourceCities = cityMapping
  .filter((city) => city.timezone && /^[A-Z]{2}$/.test(city.iso2) && isIncluded(city))
  .sort((first, second) => second.pop - first.pop);
const unusedAliases = new Map(CITY_ALIASES);
const areas: Record<string, string> = {};
const recordsByGroup: Record<string, string[]> = {};
for (const city of sourceCities) {
  const [name, areaCode] = [getName(city), getAreaCode(city)];
  areas[city.iso2] ??= encodeNames([city.country, ...(COUNTRY_ALIASES.get(city.iso2) ?? [])]);
  areas[areaCode] ??= encodeNames([city.province]);
  const names = [ENGLISH_CITY_NAMES.get(name) ?? [], name, unusedAliases.get(name) ?? []].flat();
  const record = [Math.round(city.pop / 1000), ...names];
  unusedAliases.delete(name);
  (recordsByGroup[`${areaCode} ${getTimeZone(city)}`] ??= []).push(record.join('|'));
}
if (unusedAliases.size > 0) {
  throw new RangeError(`CITY_ALIASES has unknown cities: ${[...unusedAliases.keys()].join(', ')}`);
}

const cities = Object.entries(recordsByGroup).map(([group, records]) => [group, records.join(';')]);
const table = {
  credit: CREDIT,
  areas: Object.fromEntries(Object.entries(areas).sort()),
  cities: Object.fromEntries(cities.sort()),
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(table, null, 2)}\n`);
console.log(`Wrote ${sourceCities.length} cities to ${OUTPUT_PATH}`);
