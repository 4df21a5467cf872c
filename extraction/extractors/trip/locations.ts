import { findCitiesInName, findTimeZoneInText } from '@/domain/time/city-search';
import { findAirportsByName, type Airport } from '@/extraction/airports/airport-table';
import { collectEntities, isOverlapping, type Entity } from '@/extraction/entities/entity';
import { hasDirectLabel } from '@/extraction/entities/labels';
import { SIDES, type TripEntity } from '@/extraction/extractors/trip/pairs';
import {
  findAirportNames,
  type Location,
} from '@/extraction/extractors/trip/parsers/airport-parser';
import { findProperNames } from '@/extraction/extractors/trip/parsers/name-parser';
import { countRowsTo, sortEntities } from '@/extraction/extractors/trip/position';
import { findContext } from '@/extraction/extractors/trip/ticket-labels';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { LABELS } from '@/extraction/lexicon/labels';
import { removeTerms, tokenizeText } from '@/extraction/lexicon/lexicon';
import { MODE_WORDS } from '@/extraction/lexicon/trip/trip-words';

type PrintedLocation = Entity & Location;
export type LocationEntity = TripEntity & Location;

const MAX_REFINEMENT_ROW_DISTANCE = 2;
const MAX_HEADER_ROW_INDEX = 5;
/** An arrow or "to", after an optional state, station or terminal. */
const ROUTE_SEPARATOR =
  /^\)?(?:, [a-z]{2}(?: - [\w .]+)?)?(?: ?\([\w .]+\)| ?, terminal \w+)? ?(?:to|nach|naar|para|[aà]|[-~=>»›+→➔➝✈]{1,2}) ?\(?$/i;
const CODE_INTRODUCTION = /^(?!.*\bto\b)[a-z ,./']*\($/i;
/** The lookahead keeps "Boston, or later" from naming Oregon. */
const STATE_SUFFIX = /^, [a-z]{2}\b(?! (?!to )[a-z])/i;

/** True for "London" and "LHR", or for two occurrences of one station. */
export function isSameLocation(first: Location, second: Location): boolean {
  return (
    first.name === second.name || first.airports.some((item) => second.airports.includes(item))
  );
}

function hasGap(pattern: RegExp, first?: Entity, second?: Entity): boolean {
  if (!first || first.paragraph !== second?.paragraph) return false;
  return pattern.test(first.paragraph.text.slice(first.endIndex, second.index));
}

/** True for the two ends of "Leeds to York" or "JFK → LHR". */
export function isWrittenRoute(origin?: Entity, destination?: Entity): boolean {
  return hasGap(ROUTE_SEPARATOR, origin, destination);
}

export function findStateTimeZone({ name, paragraph, endIndex }: PrintedLocation): string | null {
  const state = STATE_SUFFIX.exec(paragraph.text.slice(endIndex));
  return state && findTimeZoneInText(name + state[0]);
}

/** True in an email's "From:" or "To:" line. A ticket has both lines, and no subject or address. */
function isInEmailHeader({ text }: ScreenDocument, { line }: Entity): boolean {
  if (line.rowIndex > MAX_HEADER_ROW_INDEX || !/^(?:from|to):/i.test(line.text)) return false;
  return !/\b(?:from|origin)\b ?:|^from$/im.test(text) || /^subject:|^from:.*@/im.test(text);
}

/** No table lists every station, stop and port, so any proper name is a candidate. */
function findStations(document: ScreenDocument): PrintedLocation[] {
  return collectEntities(document, (paragraph) => findProperNames(paragraph, document.hasCapitals))
    .filter(({ text }) => removeTerms(LABELS, removeTerms(MODE_WORDS, tokenizeText(text))).length)
    .map((name) => ({ ...name, airports: [], code: null }));
}

/** Narrows "London" to the nearest "Heathrow" or "LHR", else to the printed state or the phone's region. */
function narrowAirports(locations: PrintedLocation[], index: number, timeZone: string): Airport[] {
  const [location, next] = [locations[index], locations.at(index + 1)];
  const { airports, code, name } = location;
  if (code !== null) return airports;
  // In "Birmingham (BHM)" the code decides, although a larger city has the same name.
  if (next?.code && hasGap(CODE_INTRODUCTION, location, next)) return next.airports;
  const getDistance = (other: Entity): number => countRowsTo(location, [other]);
  const others = [...locations.slice(index), ...locations.slice(0, index)]
    .filter((other) => other.code !== null || other.airports.length < airports.length)
    .filter((other) => isSameLocation(location, other))
    .sort((first, second) => getDistance(first) - getDistance(second));
  const isOneAirport = others.every((other) => other.airports[0] === others[0].airports[0]);
  const stateTimeZone = findStateTimeZone(location);
  const isInState = (airport: Airport): boolean => airport.timeZone === stateTimeZone;
  const preferences = [
    others.find((item) => isOneAirport || getDistance(item) <= MAX_REFINEMENT_ROW_DISTANCE)
      ?.airports,
    airports.filter(isInState),
    stateTimeZone ? findAirportsByName(name, 'minor').filter(isInState) : [],
    airports.filter((airport) => airport.timeZone.startsWith(timeZone.split('/')[0])),
  ];
  return preferences.find((list) => list?.length) ?? airports;
}

/** Finds airport codes, the names of major airports, and the towns of small ones. */
function findAirports(document: ScreenDocument): PrintedLocation[] {
  const towns = findStations(document)
    .map((town) => ({ ...town, airports: findAirportsByName(town.name, 'minor') }))
    .filter(({ airports }) => airports.length > 0);
  const matches = [...collectEntities(document, findAirportNames), ...document.airports, ...towns];
  const locations = sortEntities(
    matches.filter((match) => matches.find((other) => isOverlapping(other, match)) === match),
  );
  return locations.map((location, index) => {
    const airports = narrowAirports(locations, index, document.input.timeZone);
    const name = airports.length === 1 ? airports[0].city : location.name;
    return { ...location, airports, name };
  });
}

/** Finds the possible origins and destinations. The value of each is its airport's code, else its name. */
export function findLocations(document: ScreenDocument, isFlight: boolean): LocationEntity[] {
  const locations = isFlight ? findAirports(document) : sortEntities(findStations(document));
  return locations.flatMap((location, index) => {
    const { name, code, airports } = location;
    const [previous, next] = [locations[index - 1], locations[index + 1]];
    const [context] = findContext(document, location, 1);
    const isPerson = isInEmailHeader(document, location) || hasDirectLabel(location, 'passenger');
    if (context === 'stopover' || ((isPerson || context === 'name') && code === null)) return [];
    const isKnown = isFlight ? airports[0]?.isMajor : findCitiesInName(name).length > 0;
    const features = {
      isCode: code !== null,
      isKnown,
      isUnknown: !isKnown && !(code && airports[0]),
      // "KEF" in "BOS - KEF - OSL".
      isStopover:
        !!previous?.code && isWrittenRoute(previous, location) && isWrittenRoute(location, next),
    };
    const isBeforeTo = /^ (?:to|→) /i.test(location.paragraph.text.slice(location.endIndex));
    const side = SIDES.find((item) => item === (context ?? (isBeforeTo && 'start')));
    return { ...location, value: code ?? airports[0]?.code ?? name, features, side };
  });
}
