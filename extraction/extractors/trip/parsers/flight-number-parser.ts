import {
  composePattern,
  createGlobalPattern,
  createWordPattern,
  createWordSet,
  findMatches,
} from '@/domain/pattern';
import { getPrefix } from '@/extraction/extractors/trip/mentions/mention';
import {
  AIRLINE_NAME,
  findAirlineDesignator,
  isAirlineDesignator,
} from '@/extraction/extractors/trip/parsers/airlines';
import { MONTH_NAME, WEEKDAY_NAME } from '@/extraction/lexicon/date-words';
import type { TextSpan } from '@/extraction/parsers/dates/date-phrase';
import { getSpan } from '@/extraction/parsers/dates/date-token';
import { repairDigits } from '@/extraction/parsers/digit-repair';

export interface FlightNumberMatch extends TextSpan {
  flightNumber: string;
}

export const FLIGHT_LABEL = /\b(?:flight|flt)(?: ?(?:number|no\b|code|#))?/i;

/** Designators that also stand before a number in ordinary text: "at 10", "Fr 12". */
const WORD_DESIGNATORS = createWordSet('AD AM AS AT BY DE EN ET ID KM LA ME MS NO OK OR OZ TO');
const UNIT = /[ap]m|kg|h|hrs?|hours?|min(?:ute)?s?|days?|miles|points|tier|of/;
const UNIT_OR_MONTH = composePattern`(?:${UNIT}|${MONTH_NAME})\b`;
/** Excludes the start of a time, date, price or quantity. */
const NUMBER_END = composePattern`\b(?![:.,/]\d|%| ${UNIT_OR_MONTH}(?! \d{1,2}\b(?!:)))`;
const DESIGNATOR = /[a-z]{2,3}|[a-z]\d|\d[a-z]/;
const CANDIDATE = createGlobalPattern(
  composePattern`\b(${DESIGNATOR})( ?- ?| )?(\d{1,4})${NUMBER_END}`,
);
const NAMED_AIRLINE_NUMBER = createGlobalPattern(
  composePattern`${AIRLINE_NAME}(?: air ?(?:lines|ways))?(?: ${FLIGHT_LABEL})? #?(\d{1,4})${NUMBER_END}`,
);
const FLIGHT_PREFIX = composePattern`(?:${FLIGHT_LABEL}|\bair(?:lines|ways)|${AIRLINE_NAME})\W{0,3}$`;
const SHORT_WORD = createWordPattern('to, at, on, in, is, of, by, no, for, and, was, has, the');
const LABELLED_NUMBER = /^([a-z\d]{2}|[a-z]{3}) ?-? ?([\dOIl]{1,4})(?![\w:])/i;
const BARE_NUMBER = composePattern`^(\d{1,4})${NUMBER_END}`;
const UNLISTED_NUMBER = /^(?:[a-z]{2}|\d[a-z] ?)\d{3,4}$/i;
const NON_DESIGNATOR = composePattern`${SHORT_WORD}|usd|eur|gbp|aud|inr|rs|seq|row|pnr|\dh|${MONTH_NAME}|${WEEKDAY_NAME}`;
const MISREAD_NUMBER = /\b([A-Zl\d]{2})([ -]?[\dOIl]{2,4})\b/g;
const AIRCRAFT_TYPE = /^A3[0-8]\d$/i;

export function formatFlightNumber(designator: string, digits: string): string {
  return `${designator.toUpperCase()} ${Number(digits)}`;
}

/** Repairs "Al 675" and "EKO18", where the airline table and the format decide. */
function repairFlightNumber(text: string, printedDesignator: string, number: string): string {
  const designator = printedDesignator.replace('l', 'I');
  const isRepairable = isAirlineDesignator(designator) && /\d.*\d/.test(number);
  return isRepairable ? designator + repairDigits(number) : text;
}

function isFlightNumber(match: RegExpExecArray): boolean {
  const [text, printedDesignator, separator] = match;
  const designator = printedDesignator.toUpperCase();
  const hasLabel = FLIGHT_PREFIX.test(getPrefix(match.input, match.index));
  if (AIRCRAFT_TYPE.test(text) || (separator && SHORT_WORD.test(designator))) return false;
  if (!isAirlineDesignator(designator)) return hasLabel && designator.length === 2;
  if (hasLabel || !separator || text === match.input) return true;
  return !WORD_DESIGNATORS.has(designator) || (match.index === 0 && text.startsWith(designator));
}

function createMatch(match: RegExpExecArray, flightNumber: string): FlightNumberMatch {
  return { flightNumber, ...getSpan(match) };
}

/** Finds "BA178", "U2 8531", "6E-204" and "Delta 1234". An unknown designator needs a label. */
export function findFlightNumbers(text: string): FlightNumberMatch[] {
  const repairedText = text.replace(MISREAD_NUMBER, repairFlightNumber);
  const matches = findMatches(repairedText, CANDIDATE).filter(isFlightNumber);
  if (matches.length > 0) {
    return matches.map((match) => createMatch(match, formatFlightNumber(match[1], match[3])));
  }
  return findMatches(text, NAMED_AIRLINE_NUMBER).map((match) =>
    createMatch(match, formatFlightNumber(findAirlineDesignator(match[0]) ?? '', match[1])),
  );
}

/** Finds flight numbers by their form alone, whatever the designator. */
export function findUnlistedFlightNumbers(text: string): FlightNumberMatch[] {
  return findMatches(text, CANDIDATE)
    .filter(([number, designator]) => {
      const isAlone = number === text && !/^[a-z]\d+$/i.test(number);
      return (
        (isAlone || UNLISTED_NUMBER.test(number)) &&
        !NON_DESIGNATOR.test(designator) &&
        /\d\d$/.test(number)
      );
    })
    .map((match) => createMatch(match, formatFlightNumber(match[1], match[3])));
}

/**
 * Parses the value of a "Flight" label, where the format decides between 0 and O or 1 and l.
 * A number alone takes `defaultDesignator`.
 */
export function parseFlightNumber(text: string, defaultDesignator: string | null): string | null {
  const bareNumber = BARE_NUMBER.exec(text)?.[1];
  if (bareNumber !== undefined) {
    // "Flight 1" and "Flight 2" are headings in an itinerary.
    const isFlight = defaultDesignator !== null && bareNumber.length > 1;
    return isFlight ? formatFlightNumber(defaultDesignator, bareNumber) : null;
  }
  const [matchedText, designator, characters] = LABELLED_NUMBER.exec(text) ?? [];
  if (matchedText !== text || !/\d/.test(characters) || SHORT_WORD.test(designator)) return null;
  return formatFlightNumber(designator, repairDigits(characters));
}
