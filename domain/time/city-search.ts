import { createWordSet, findMatches } from '@/domain/pattern';
import {
  findAreaCodes,
  findCitiesByName,
  listAreaTimeZones,
  type City,
} from '@/domain/time/city-table';
import { splitWords } from '@/domain/words';

const MAX_NAME_WORD_COUNT = 4;
/** In thousands. Without its state or country, a smaller city's name is often a district's too. */
const MIN_POPULATION = { alone: 100, afterName: 500 };
/** A city competes with the largest of its name from this share of that city's population. */
const MIN_POPULATION_SHARE = { nearby: 0.03, elsewhere: 0.2 };
/** A state or country has one zone when this share of its city population lives in it. */
const MIN_ZONE_SHARE = { region: 0.5, country: 0.85 };

const COMPONENT_SEPARATOR = /[,;:\n()·•|]| - | in (?!\d)|\b\d{4} [a-z]{2}(?= )|\b\d\S*/i;
/** A five-digit postcode. In North America it would follow a state, so here it means a city abroad. */
const UNQUALIFIED_POSTCODE = /[ ,]\d{3} ?\d{2}\b/;
/** Only after a comma is "AT" or "AM" the code of a country. */
const ABBREVIATION = /, ?([a-z]{2,3})(?= ?(?:[,()\n-]|$)| \d{4})/g;
/** Each group is the abbreviation of a state or province. */
const POSTCODES = {
  US: /(?:, ?(?=[a-z])|\b(?=[A-Z]{2}))([A-Za-z]{2}),? \d{5}\b/,
  AU: /\b(nsw|vic|qld|wa|sa|tas|act|nt),? (?!20[23]\d\b)\d{4}\b/i,
  CA: /\b([a-z]{2}),? [a-z]\d[a-z] ?\d[a-z]\d\b/i,
  GB: /\b[a-z]{1,2}\d[a-z\d]? \d(?!st|nd|rd|th)[abd-hjlnp-uw-z]{2}\b/i,
};
/** After a city's name, these make it a street's or a building's: "Paris Street". */
const NAME_SUFFIXES = createWordSet(`
  street st road rd avenue ave boulevard blvd lane ln drive dr way square sq place pl court terrace
  highway hwy circus gardens house room hall suite inn strasse str`);
/** Before a city's name, these do the same: "Via Roma", "Hotel Bristol". */
const NAME_PREFIXES = createWordSet(`
  via viale corso piazza rue avenue calle avenida rua plaza de di du del of the hotel cafe little new`);
/** Words that an airport or a station adds to its city's name. */
const STATION_WORDS = createWordSet(`
  airport international intl station central centraal centrale hbf hauptbahnhof downtown city centre center`);
/** Alone, these are more often a word, a person or a district than the city or country. */
const AMBIGUOUS_NAMES = createWordSet(`
  victoria georgia jordan chad turkey jersey reading mobile split male george david kingston richmond
  hamilton windsor aurora independence springs enterprise centennial newport waterloo island cambridge`);

interface NameMatch {
  cities: City[];
  wordIndex: number;
  /** True when only a station's words follow the name in its component. */
  isAtEnd: boolean;
}

function findNames(words: string[]): NameMatch[] {
  const matches: NameMatch[] = [];
  for (let wordIndex = 0; wordIndex < words.length; wordIndex++) {
    const maxEndIndex = Math.min(words.length, wordIndex + MAX_NAME_WORD_COUNT);
    for (let endIndex = maxEndIndex; endIndex > wordIndex; endIndex--) {
      const cities = findCitiesByName(words.slice(wordIndex, endIndex));
      if (cities.length === 0) continue;
      const laterWords = words.slice(endIndex);
      // The "St" of "London St Pancras" is "Saint".
      const isSaint = laterWords[0] === 'st' && (laterWords[1]?.length ?? 0) > 5;
      const isStreet = NAME_SUFFIXES.has(laterWords[0]) && !isSaint;
      const isAtEnd = laterWords.every((word) => STATION_WORDS.has(word));
      if (!isStreet && !NAME_PREFIXES.has(words[wordIndex - 1])) {
        matches.push({ cities, wordIndex, isAtEnd });
      }
      wordIndex = endIndex - 1;
      break;
    }
  }
  return matches;
}

function splitComponents(text: string): string[][] {
  return text
    .split(COMPONENT_SEPARATOR)
    .map(splitWords)
    .filter((words) => words.length > 0);
}

/** Returns the possible areas of an address: by its postcode, else by its last state or country. */
function findAddressAreas(text: string, components: string[][]): string[] {
  for (const [country, pattern] of Object.entries(POSTCODES)) {
    const match = pattern.exec(text);
    const codes = match ? findAreaCodes(splitWords(match[1] ?? country)) : [];
    const areaCode = codes.find((code) => code.startsWith(country));
    if (areaCode !== undefined) return [areaCode];
  }
  const abbreviations = findMatches(text.toLowerCase(), ABBREVIATION).map((match) => match[1]);
  const [last = [], previous = []] = components
    .filter((words, index) => index > 0 || components.length === 1)
    .filter((words) => words.join('').length > 3 || abbreviations.includes(words[0]))
    .filter((words) => components.length > 2 || !AMBIGUOUS_NAMES.has(words.join('')))
    .map(findAreaCodes)
    .filter((codes) => codes.length > 0)
    .reverse();
  const regions = previous.filter((code) => last.some((country) => code.startsWith(country)));
  return regions.length > 0 ? regions : last;
}

/** Of cities with one name, returns the one in `nearbyTimeZone`, else one that is much the largest. */
export function selectCity(cities: readonly City[], nearbyTimeZone?: string): City | null {
  const sortedCities = [...cities].sort((first, second) => second.population - first.population);
  const listFromShare = (share: number): City[] =>
    sortedCities.filter(({ population }) => population >= share * sortedCities[0].population);
  const nearbyCity = listFromShare(MIN_POPULATION_SHARE.nearby).find(
    ({ timeZone }) => timeZone === nearbyTimeZone,
  );
  const timeZones = listFromShare(MIN_POPULATION_SHARE.elsewhere).map(({ timeZone }) => timeZone);
  return nearbyCity ?? (new Set(timeZones).size === 1 ? sortedCities[0] : null);
}

/** Returns the cities that the largest city's name in `name` can mean: "Leeds" in "Park Plaza Leeds". */
export function findCitiesInName(name: string): City[] {
  const getPopulation = ({ cities }: NameMatch): number =>
    Math.max(...cities.map(({ population }) => population));
  const matches = splitComponents(name).flatMap(findNames);
  return (
    matches.sort((first, second) => getPopulation(second) - getPopulation(first)).at(0)?.cities ??
    []
  );
}

/** A name without an area must be a whole component, or a large city that ends a longer name. */
function listUnqualifiedCities(words: string[]): City[] {
  const match = findNames(words).find(({ isAtEnd }) => isAtEnd);
  if (!match || match.wordIndex === 1 || AMBIGUOUS_NAMES.has(words[match.wordIndex])) return [];
  const minPopulation = MIN_POPULATION[match.wordIndex === 0 ? 'alone' : 'afterName'];
  return match.cities.some(({ population }) => population >= minPopulation) ? match.cities : [];
}

/** Returns the city of an address, a venue or a station, or null when `text` names none for certain. */
export function findCityInText(text: string, nearbyTimeZone?: string): City | null {
  const components = splitComponents(text);
  const areaCodes = findAddressAreas(text, components);
  const isInArea = (city: City): boolean =>
    areaCodes.some((code) => city.areaCode.startsWith(code));
  const candidates =
    areaCodes.length > 0
      ? components.flatMap(findNames).map(({ cities }) => cities.filter(isInArea))
      : components.map(listUnqualifiedCities);
  // An address names its city after its building and district.
  const cities = candidates.filter(({ length }) => length > 0).at(-1) ?? [];
  const isAbroad = areaCodes.length === 0 && UNQUALIFIED_POSTCODE.test(text);
  return (isAbroad ? selectCity(cities) : null) ?? selectCity(cities, nearbyTimeZone);
}

/**
 * Returns the zone of the city, state or country in an address, a venue or a station.
 * `nearbyTimeZone`, usually the phone's, decides between cities with one name.
 */
export function findTimeZoneInText(text: string, nearbyTimeZone?: string): string | null {
  const city = findCityInText(text, nearbyTimeZone);
  if (city !== null) return city.timeZone;
  const areaCodes = findAddressAreas(text, splitComponents(text));
  // After an unknown town, "CA" is California rather than Canada.
  const areaCode = areaCodes.find((code) => code.startsWith('US-')) ?? areaCodes.at(0);
  if (areaCode === undefined) return null;
  const [{ timeZone, share }] = listAreaTimeZones(areaCode);
  return share >= MIN_ZONE_SHARE[areaCode.includes('-') ? 'region' : 'country'] ? timeZone : null;
}

/** Returns the name of the last city in `text` that is in `timeZone`. */
export function findZoneCity(text: string, timeZone: string): string | null {
  for (const component of text.split(COMPONENT_SEPARATOR).reverse()) {
    const cities = findNames(splitWords(component)).flatMap((match) => match.cities);
    const city = cities.filter((other) => other.timeZone === timeZone).at(-1);
    if (city !== undefined) return city.name;
  }
  return null;
}
