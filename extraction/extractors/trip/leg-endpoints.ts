import { findCitiesInName, findTimeZoneInText, selectCity } from '@/domain/time/city-search';
import { findAirport, findAirportsByName, type Airport } from '@/extraction/airports/airport-table';
import {
  choosePart,
  createChoice,
  type Choice,
  type Selection,
} from '@/extraction/extractors/trip/choice';
import type { Route } from '@/extraction/extractors/trip/leg-parts';
import type { LocationEntity } from '@/extraction/extractors/trip/locations';
import { getTextAfter } from '@/extraction/parsers/dates/date-token';

export interface Endpoint {
  code: Choice;
  name: Choice;
  timeZone?: string | null;
}

type RouteEnd = 'origin' | 'destination';

/** In thousands. Outside Europe, a smaller city often has the name of a European town that the table lacks. */
const MIN_UNCONFIRMED_POPULATION = 300;
/** The lookahead keeps "Boston, or later" from naming Oregon. */
const STATE_SUFFIX = /^, [a-z]{2}\b(?! (?!to )[a-z])/i;

function findStateTimeZone(location?: LocationEntity): string | null {
  const state = location && STATE_SUFFIX.exec(getTextAfter(location.paragraph.text, location));
  return state ? findTimeZoneInText(location.name + state[0]) : null;
}

/** Of several cities with one name, the one in the printed state or the phone's region is meant. */
function selectAirports(location: LocationEntity | undefined, phoneTimeZone: string): Airport[] {
  if (!location || location.code !== null) return location?.airports ?? [];
  const { airports, name } = location;
  const stateTimeZone = findStateTimeZone(location);
  const isInState = ({ timeZone }: Airport): boolean => timeZone === stateTimeZone;
  const preferences = [
    airports.filter(isInState),
    stateTimeZone === null ? [] : findAirportsByName(name, 'minor').filter(isInState),
    airports.filter(({ timeZone }) => timeZone.startsWith(phoneTimeZone.split('/')[0])),
  ];
  return preferences.find(({ length }) => length > 0) ?? airports;
}

export function resolveAirport(
  route: Selection<Route>,
  end: RouteEnd,
  phoneTimeZone: string,
): Endpoint {
  const airports = selectAirports(route.selected?.[end], phoneTimeZone);
  const code = choosePart(route, (candidate) => {
    const [airport, other] = selectAirports(candidate[end], phoneTimeZone);
    return candidate[end]?.code ?? (other ? null : airport?.code);
  });
  const name = choosePart(route, (candidate) => candidate[end]?.name);
  const timeZone =
    new Set(airports.map((airport) => airport.timeZone)).size === 1 ? airports[0].timeZone : null;
  if (code.value !== null) return { code, name: { ...name, isUncertain: false }, timeZone };
  const suggestions = [...airports.map((airport) => airport.code), ...code.suggestions];
  return { code: { ...code, suggestions }, name, timeZone };
}

export function resolveAirportCode(code: string): Endpoint {
  const { city = null, timeZone } = findAirport(code) ?? {};
  return { code: createChoice(code), name: createChoice(city), timeZone };
}

/** Both ends of an overland leg are usually in one country, which decides between cities with one name. */
export function resolveStation(
  route: Selection<Route>,
  end: RouteEnd,
  phoneTimeZone: string,
): Endpoint {
  const ends = [
    route.selected?.[end],
    route.selected?.[end === 'origin' ? 'destination' : 'origin'],
  ];
  const [cities, otherCities] = ends.map((location) => findCitiesInName(location?.name ?? ''));
  const countries = otherCities.map(({ areaCode }) => areaCode.slice(0, 2));
  const confirmedCities = cities.filter(({ areaCode }) => countries.includes(areaCode.slice(0, 2)));
  const likelyCities = cities.filter(
    ({ population, timeZone }) =>
      population >= MIN_UNCONFIRMED_POPULATION ||
      timeZone === phoneTimeZone ||
      timeZone.startsWith('Europe'),
  );
  const city = selectCity(
    confirmedCities.length > 0 ? confirmedCities : likelyCities,
    phoneTimeZone,
  );
  return {
    code: createChoice<string>(null),
    name: choosePart(route, (candidate) => candidate[end]?.name),
    timeZone: findStateTimeZone(ends[0]) ?? city?.timeZone,
  };
}
