import { composePattern, createWordPattern } from '@/domain/pattern';
import { findAirportsByName, type Airport } from '@/extraction/airports/airport-table';
import {
  collectMentions,
  compareMentions,
  findLabelText,
  type Mention,
} from '@/extraction/extractors/trip/mentions/mention';
import type { ScheduleMention } from '@/extraction/extractors/trip/mentions/schedule-mentions';
import {
  findAirportCodes,
  findAirportNames,
  type Location,
} from '@/extraction/extractors/trip/parsers/airport-parser';
import {
  findProperNames,
  findSecondStationIndex,
} from '@/extraction/extractors/trip/parsers/station-parser';
import { findLineAbove, findLineBelow } from '@/extraction/layout/neighbors';
import { locateOffset } from '@/extraction/layout/paragraphs';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { maskSpans } from '@/extraction/parsers/dates/token-mask';

export interface LocationMention extends Location, Mention {
  role: 'origin' | 'destination' | null;
}

const MAX_PARAGRAPH_LENGTH = 400;
const MAX_ROW_CODE_COUNT = 4;
const ORIGIN_LABEL =
  /\b(?:fro?m|origin|source|boarding (?:point|station|at)|departure station)[: ]*$/i;
const DESTINATION_LABEL = /\b(?:to|upto|destination|drop(?:ping)? point|arrival station)[: ]*$/i;
const NON_ENDPOINT_WORD = createWordPattern(`
  via, (?:stop|layover|stopover|change|connection|connect|transfer)s?(?: planes)?(?: in| at)?, air,
  dear, hi, hello, mrs?, ms, miss, passenger, traveller, name, (?:hotels?|weather|cars?) in`);
const NON_ENDPOINT_PREFIX = composePattern`(?<!non.?)${NON_ENDPOINT_WORD}[:, (]*$`;
const NON_ENDPOINT_SUFFIX = /^ (?:air(?:lines|ways)?|(?:local )?time|layover)\b/i;
const VEHICLE_PREFIX =
  /\b(?:your|\d\d|[ap]m) (?:\w+ )?(?:train|coach|bus|ferry|trip|ticket|service) to $/i;
const PERSON_LABEL = /^(?:passenger|traveller|traveler|name)s?(?: name)?:?$/i;
const ROUTE_SEPARATOR =
  /^(?:, [A-Z]{2}(?: - [\w .]+)?)?(?: \([\w .]+\))? ?(?:to|[-~=>»›→➔➝]{1,2}) ?$/i;

function parseRole(text: string): LocationMention['role'] {
  if (ORIGIN_LABEL.test(text)) return 'origin';
  return DESTINATION_LABEL.test(text) ? 'destination' : null;
}

function isLocationLabel(text: string): boolean {
  const role = parseRole(text);
  return role !== null && text.replace(ORIGIN_LABEL, '').replace(DESTINATION_LABEL, '') === '';
}

function addRoles(document: ScreenDocument, mentions: (Location & Mention)[]): LocationMention[] {
  const isLabel = (text: string): boolean => isLocationLabel(text) || PERSON_LABEL.test(text);
  return mentions.flatMap((mention) => {
    const { prefix, suffix, line } = mention;
    if (NON_ENDPOINT_PREFIX.test(prefix) || NON_ENDPOINT_SUFFIX.test(suffix)) return [];
    const label = prefix === '' ? findLabelText(document, line, isLabel) : prefix;
    return PERSON_LABEL.test(label) ? [] : { ...mention, role: parseRole(label) };
  });
}

/** Recognition noise often spells an airfield's code, so such a code needs a second code or a time. */
function isStrayCode(
  { rows, text }: ScreenDocument,
  { isCode, airports, line }: Location & Mention,
  mentions: (Location & Mention)[],
): boolean {
  if (!isCode || line.text.length > 3) return false;
  const rowCodeCount = mentions.filter(
    (other) => other.isCode && other.line.rowIndex === line.rowIndex,
  ).length;
  if (airports[0].isMajor) return rowCodeCount > MAX_ROW_CODE_COUNT;
  return (
    rowCodeCount !== 2 &&
    !/\d:\d\d/.test(rows[line.rowIndex].text) &&
    !text.toLowerCase().includes(airports[0].city.toLowerCase())
  );
}

/** Finds airport codes and the names of major airports and cities. */
export function findAirportMentions(document: ScreenDocument): LocationMention[] {
  const mentions = collectMentions(document, (paragraph) => {
    const text = paragraph.text.slice(0, MAX_PARAGRAPH_LENGTH);
    const names = findAirportNames(text);
    const otherText = maskSpans(text, names);
    return [
      ...names,
      ...findAirportCodes(document.hasCapitals ? otherText : otherText.toUpperCase()),
    ];
  });
  return addRoles(
    document,
    mentions.filter((mention) => !isStrayCode(document, mention, mentions)),
  );
}

function isWrittenRoute(origin?: Mention, destination?: Mention): boolean {
  if (!origin || origin.paragraph !== destination?.paragraph) return false;
  return ROUTE_SEPARATOR.test(origin.paragraph.text.slice(origin.endIndex, destination.index));
}

/** Returns the name on the row of `time`, else the one that starts the line under or over it. */
function findNameAtTime(
  document: ScreenDocument,
  names: LocationMention[],
  time: ScheduleMention,
): LocationMention | undefined {
  // A phrase can start with a date on the line above its time.
  const clockOffset = time.index + Math.max(0, time.text.search(/\d:\d/));
  const { rowIndex } = locateOffset(time.paragraph, clockOffset).line;
  const rowNames = names.filter(({ line }) => line.rowIndex === rowIndex);
  const neighbors = [findLineBelow(document, time.line), findLineAbove(document, time.line)];
  return (
    rowNames.find((name) => compareMentions(name, time) > 0) ??
    rowNames.at(0) ??
    neighbors.flatMap((line) => names.filter((name) => name.line === line && name.index === 0))[0]
  );
}

/** A city in the phone's zone outranks a larger one with the same name elsewhere. */
export function findCityAirports(name: string, timeZone: string): Airport[] {
  const [match] = findAirportNames(name);
  if (match?.airports.some((airport) => airport.timeZone === timeZone)) return match.airports;
  const cityName = match ? name.slice(match.index, match.endIndex) : name;
  const minorAirports = findAirportsByName(cityName, 'minor');
  const localAirports = minorAirports.filter((airport) => airport.timeZone === timeZone);
  return localAirports.length > 0 ? localAirports : (match?.airports ?? minorAirports);
}

/** Splits a line that holds only the origin and the destination, without a separator. */
function splitMergedStations(
  mention: LocationMention,
  mentions: LocationMention[],
): LocationMention[] {
  const { name, role, index, line } = mention;
  const isWholeLine = role === null && name.length === line.text.length;
  const offset = isWholeLine
    ? findSecondStationIndex(
        name,
        mentions.map((other) => other.name),
      )
    : null;
  if (offset === null) return [mention];
  return [
    { ...mention, role: 'origin', name: name.slice(0, offset - 1), endIndex: index + offset - 1 },
    { ...mention, role: 'destination', name: name.slice(offset), index: index + offset },
  ];
}

/** Finds names that no table lists, by position: in "A to B", after a label or next to a time. */
export function findStationMentions(
  document: ScreenDocument,
  schedule: ScheduleMention[],
): LocationMention[] {
  const printedNames = addRoles(
    document,
    collectMentions(document, ({ text }) =>
      findProperNames(text.slice(0, MAX_PARAGRAPH_LENGTH), document.hasCapitals).map((match) => ({
        ...match,
        airports: [],
        isCode: false,
      })),
    ),
  );
  const times = schedule.filter((mention) => mention.time !== null);
  // Where each time has its own line, so has each station.
  const isTimeline =
    times.length > 1 && new Set(times.map(({ line }) => line)).size === times.length;
  const names = isTimeline
    ? printedNames
    : printedNames.flatMap((name) => splitMergedStations(name, printedNames));
  const hasBothRoles = ['origin', 'destination'].every((role) =>
    names.some((name) => name.role === role),
  );
  const stations = names.filter(
    (name, index) =>
      (name.role !== null && (hasBothRoles || VEHICLE_PREFIX.test(name.prefix))) ||
      isWrittenRoute(name, names[index + 1]) ||
      isWrittenRoute(names[index - 1], name),
  );
  const timedStations: LocationMention[] = [];
  for (const time of times.length > 1 ? times : []) {
    const unusedNames = names.filter((name) => !timedStations.includes(name));
    const name = findNameAtTime(document, unusedNames, time);
    if (name) timedStations.push(name);
  }
  return [...new Set([...stations, ...timedStations])].sort(compareMentions).map((station) => ({
    ...station,
    airports: findCityAirports(station.name, document.input.timeZone),
  }));
}
