import { findAirportsByName } from '@/extraction/airports/airport-table';
import { collectEntities, isOverlapping, type Entity } from '@/extraction/entities/entity';
import { hasDirectLabel } from '@/extraction/entities/labels';
import { findContext, type LabelledDocument } from '@/extraction/extractors/trip/context';
import {
  findAirportNames,
  type Location,
} from '@/extraction/extractors/trip/parsers/airport-parser';
import { findProperNames } from '@/extraction/extractors/trip/parsers/name-parser';
import { getRowOffset, sortEntities } from '@/extraction/extractors/trip/position';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { findTerms, tokenizeText } from '@/extraction/lexicon/lexicon';
import { MODE_WORDS } from '@/extraction/lexicon/trip/trip-words';
import { getTextBetween } from '@/extraction/parsers/dates/date-token';

export type LocationEntity = Entity & Location & { role?: string };

const MAX_REFINEMENT_ROW_DISTANCE = 2;
const MAX_HEADER_ROW_INDEX = 5;
/** An arrow or "to", after an optional state, station or terminal. */
const ROUTE_SEPARATOR =
  /^\)?(?:, [a-z]{2}(?: - [\w .]+)?)?(?: ?\([\w .]+\)| ?, terminal \w+)? ?(?:to|nach|naar|para|[aà]|[-~=>»›+→➔➝✈]{1,2}) ?\(?$/i;
const CODE_INTRODUCTION = /^(?!.*\bto\b)[a-z ,./']*\($/i;

function sortWords(name: string): string {
  return name.toLowerCase().split(' ').sort().join();
}

/** True for "London" and "LHR", or for two occurrences of one station. */
export function isSameLocation(first: Location, second: Location): boolean {
  const hasSameAirport = first.airports.some((airport) => second.airports.includes(airport));
  return (
    hasSameAirport ||
    (first.name.length === second.name.length && sortWords(first.name) === sortWords(second.name))
  );
}

function hasGap(pattern: RegExp, first?: Entity, second?: Entity): boolean {
  if (!first || first.paragraph !== second?.paragraph) return false;
  return pattern.test(getTextBetween(first.paragraph.text, first, second));
}

/** True for the two ends of "Leeds to York" or "JFK → LHR". */
export function isWrittenRoute(origin?: Entity, destination?: Entity): boolean {
  return hasGap(ROUTE_SEPARATOR, origin, destination);
}

/** True in an email's "From:" or "To:" line. A ticket has both lines, and no subject or address. */
function isInEmailHeader({ text }: ScreenDocument, { line }: Entity): boolean {
  if (!/^(?:from|to):/i.test(line.text)) return false;
  const hasOrigin = /\b(?:from|origin)\b ?:|^from$/im.test(text);
  return (
    line.text.includes('@') ||
    (line.rowIndex <= MAX_HEADER_ROW_INDEX && (!hasOrigin || /^subject:|^from:.*@/im.test(text)))
  );
}

function addRoles(document: ScreenDocument, locations: LocationEntity[]): LocationEntity[] {
  return sortEntities(locations).flatMap((location) => {
    const [role] = findContext(document, location, 1);
    const isOtherName =
      role === 'nonEndpoint' ||
      (location.code === null && isInEmailHeader(document, location)) ||
      (location.code === null && hasDirectLabel(location, 'passenger'));
    return isOtherName ? [] : { ...location, role };
  });
}

function findNames(document: LabelledDocument): LocationEntity[] {
  return collectEntities(document, (paragraph) => findProperNames(paragraph, document.hasCapitals))
    .filter(
      (name) =>
        !document.labelEntities.some(
          (term) => isOverlapping(term, name) && term.text.includes(name.text),
        ),
    )
    .filter((name) => !hasDirectLabel(name, 'bookingNumber', 'carrierReference'))
    .map((name) => ({ ...name, airports: [], code: null }));
}

/** Narrows "London" to the airport that the nearest "Heathrow" or "LHR" names. */
function findRefinement(locations: LocationEntity[], index: number): Location | undefined {
  const [location, next] = [locations[index], locations.at(index + 1)];
  if (location.code !== null) return;
  // In "Birmingham (BHM)" the code decides, although a larger city has the same name.
  if (next?.code && hasGap(CODE_INTRODUCTION, location, next)) return next;
  const getDistance = (other: Entity): number => Math.abs(getRowOffset(other, location));
  const others = [...locations.slice(index), ...locations.slice(0, index)]
    .filter(({ code, airports }) => code !== null || airports.length < location.airports.length)
    .filter((other) => isSameLocation(location, other))
    .sort((first, second) => getDistance(first) - getDistance(second));
  const isOneAirport = others.every(({ airports }) => airports[0] === others[0].airports[0]);
  return others.find((other) => isOneAirport || getDistance(other) <= MAX_REFINEMENT_ROW_DISTANCE);
}

/** Finds airport codes, the names of major airports, and other names that can be a small airport's town. */
export function findAirportLocations(document: LabelledDocument): LocationEntity[] {
  const towns = findNames(document).flatMap((name, index, names) => {
    const airports = findAirportsByName(name.name, 'minor');
    const isInRoute =
      isWrittenRoute(names[index - 1], name) || isWrittenRoute(name, names[index + 1]);
    return airports.length > 0 || (isInRoute && name.paragraph.lines.length === 1)
      ? { ...name, airports }
      : [];
  });
  const locations = [
    ...collectEntities(document, findAirportNames),
    ...document.airports,
    ...towns,
  ].filter((location, _, all) => all.find((other) => isOverlapping(other, location)) === location);
  return addRoles(document, locations).map((location, index, all) => {
    const { name, airports } = findRefinement(all, index) ?? location;
    return { ...location, name, airports };
  });
}

/** No table lists every station, stop and port, so any proper name is a candidate. */
export function findStationLocations(document: LabelledDocument): LocationEntity[] {
  const isOperator = ({ text }: Entity): boolean =>
    findTerms(MODE_WORDS, tokenizeText(text)).some(
      ({ index, endIndex }) => endIndex - index === text.length,
    );
  return addRoles(
    document,
    findNames(document).filter((name) => !isOperator(name)),
  );
}
