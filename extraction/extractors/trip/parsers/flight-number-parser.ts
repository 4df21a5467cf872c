import { composePattern, findMatches } from '@/domain/pattern';
import type { Paragraph } from '@/extraction/layout/screen-document';
import { MONTH_NAME, WEEKDAY_NAME } from '@/extraction/lexicon/date-words';
import { findTerms, tokenizeText } from '@/extraction/lexicon/lexicon';
import {
  AIRLINE_DESIGNATORS,
  AIRLINE_NAMES,
  NON_DESIGNATORS,
  WORD_DESIGNATORS,
} from '@/extraction/lexicon/trip/airlines';
import type { TextSpan } from '@/extraction/parsers/dates/date-phrase';
import { getSpan, getTextAfter, getTextBefore } from '@/extraction/parsers/dates/date-token';
import { repairDigits } from '@/extraction/parsers/digit-repair';

type TokenizedText = Pick<Paragraph, 'text' | 'tokens'>;

export interface FlightNumberMatch extends TextSpan {
  flightNumber: string;
  /** False when the text has only the form of a flight number. */
  isCertain: boolean;
}

const MAX_PREFIX_LENGTH = 5;
const UNIT = /[ap]m|kg|km|h|hrs?|hours?|min(?:ut\w+|s)?|days?|miles|points|tier|of/;
const VALUE_START = /(?:['@$£€₹+]|\d[:.]|\b\d+,|\b\w{1,3}-)$/;
const VALUE_END = composePattern`^(?:[:./]\d|,\d+\b|[%'@]|\.? (?:${UNIT}|${MONTH_NAME})\b(?! \d\d?\b(?!:)))`;
const FLIGHT_NUMBER =
  /\b(?<designator>[a-z]{2,3}?|[a-z]\d|\d[a-z])(?<separator> ?- ?| )?(?<digits>o?\d[\do]{0,3})\b/gi;
const NUMBER_AFTER_AIRLINE = /^(?: air ?(?:lines|ways))?(?: (?:flight|flt))? #?(\d{1,4})\b/i;
const FLIGHT_PREFIX = /\b(?:flight|flt|air ?lines|airways)(?: number| no)?\W{0,3}$/i;
const OTHER_VALUE = composePattern`^(?:A3[0-8]\d|B7[3-8]\d|\dh ?\d\d?|(?:${MONTH_NAME}|${WEEKDAY_NAME})\W*\d+|(?:to|at|by) \d+)$`;

/** False for a part of a time, date, price, quantity or longer code. */
export function isWholeCode({ 0: text, input, index }: RegExpExecArray): boolean {
  const prefix = input.slice(Math.max(0, index - MAX_PREFIX_LENGTH), index);
  return !VALUE_START.test(prefix) && !VALUE_END.test(input.slice(index + text.length));
}

export function formatFlightNumber(designator: string, digits: string): string {
  return `${designator.toUpperCase()} ${Number(digits)}`;
}

/** Most typefaces make "O" like "0", and "I" like "1" and "l", so the airline table decides. */
function readDesignator(text: string): string {
  const spellings = [text, text.replace('0', 'O').replace(/^1|(?<=[A-Z])l/, 'I')].map((spelling) =>
    spelling.toUpperCase(),
  );
  return spellings.find((spelling) => AIRLINE_DESIGNATORS.has(spelling)) ?? spellings[0];
}

function readMatch(match: RegExpExecArray): FlightNumberMatch[] {
  const { designator: printedDesignator = '', separator, digits = '' } = match.groups ?? {};
  const [span, designator] = [getSpan(match), readDesignator(printedDesignator)];
  if (NON_DESIGNATORS.has(designator) || OTHER_VALUE.test(match[0])) return [];
  const startsText =
    match.index === 0 && (designator === printedDesignator || match[0] === match.input);
  const isWord = separator !== undefined && WORD_DESIGNATORS.has(designator) && !startsText;
  const isGate = /^[a-z]\d\d$/i.test(match[0]);
  const isCertain =
    (AIRLINE_DESIGNATORS.has(designator) && !isWord && !isGate) ||
    (designator.length === 2 && FLIGHT_PREFIX.test(getTextBefore(match.input, span)));
  return [
    { ...span, flightNumber: formatFlightNumber(designator, repairDigits(digits)), isCertain },
  ];
}

/** Finds all text with the form of a flight number: "BA178", "U2 8531", "6E-204", "Delta 1234". */
export function findFlightCandidates({ text, tokens }: TokenizedText): FlightNumberMatch[] {
  if (!/\d/.test(text)) return [];
  const matches = findMatches(text, FLIGHT_NUMBER)
    .filter((match) => !VALUE_END.test(getTextAfter(text, getSpan(match))))
    .flatMap(readMatch);
  if (matches.some(({ isCertain }) => isCertain)) return matches;
  const namedMatches = findTerms(AIRLINE_NAMES, tokens).flatMap((term) => {
    const match = NUMBER_AFTER_AIRLINE.exec(getTextAfter(text, term));
    if (!match || !isWholeCode(match) || term.categories[0] === 'none') return [];
    const flightNumber = formatFlightNumber(term.categories[0], match[1]);
    return { ...term, endIndex: term.endIndex + match[0].length, flightNumber, isCertain: true };
  });
  return [...namedMatches, ...matches];
}

/** Finds the flight numbers that have a known airline or a label. */
export function findFlightNumbers(text: string): FlightNumberMatch[] {
  return findFlightCandidates({ text, tokens: tokenizeText(text) }).filter(
    ({ isCertain }) => isCertain,
  );
}
