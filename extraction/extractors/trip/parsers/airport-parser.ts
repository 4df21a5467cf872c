import { findMatches } from '@/domain/pattern';
import {
  findAirport,
  findAirportsByName,
  isMajorCode,
  isMajorNameStart,
  type Airport,
} from '@/extraction/airports/airport-table';
import type { Paragraph } from '@/extraction/layout/screen-document';
import { NON_CODES, WORD_CITIES, WORD_CODES } from '@/extraction/lexicon/trip/location-words';
import type { TextSpan } from '@/extraction/parsers/dates/date-phrase';
import { getSpan, getTextAfter, getTextBefore } from '@/extraction/parsers/dates/date-token';

/** An origin or a destination, as far as the text identifies it. */
export interface Location extends TextSpan {
  /** City or station. */
  name: string;
  /** Several for "London", one for "Heathrow" or "LHR", none for a town without an airport. */
  airports: Airport[];
  /** The IATA code, when it is printed. */
  code: string | null;
}

const MAX_NAME_WORD_COUNT = 4;
const CODE = /\b[A-Z]{3}\b/g;
/** A reservation system prints "12MAR JFKLHR". */
const CODE_PAIR = /\b(\d\d[A-Z]{3}\b.{1,4}\b)([A-Z]{3})([A-Z]{3})\b/;
const CODE_BEFORE = /\b([A-Z]{3})(?: to | TO |[^\w,.:]{1,5})$/;
const CODE_AFTER = /^(?: to | TO |[^\w,.:]{1,5})([A-Z]{3})\b/;
const ROUTE_ALONE = /^[A-Z]{3}(?: to | TO | ?[-+>»→✈]{1,2} ?)[A-Z]{3}$/;
const DATE_START = /^[,.]? (?:[a-z]{3,9} )?\d\d?(?![\d:])/i;
const NUMBER_OR_LABEL = /\d\d?:\d\d(?: ?[ap]m)?|\d+(?:[hm]\w*|%)|\bT\d\b|\+\d|^(?:from|to)\b/gi;

function isCodeInContext(code: string, text: string, span: TextSpan): boolean {
  if (NON_CODES.has(code)) return false;
  if (isMajorCode(code) && !WORD_CODES.has(code)) return true;
  const [prefix, suffix] = [getTextBefore(text, span), getTextAfter(text, span)];
  const isZone = /:\d\d(?: ?[ap]m| ?hrs)? \(?$/i.test(prefix) && !/^ istanbul/i.test(suffix);
  if ((code === 'IST' && isZone) || (code === 'SAT' && DATE_START.test(suffix))) return false;
  if ((prefix.endsWith('(') && suffix.startsWith(')')) || ROUTE_ALONE.test(text)) return true;
  const [before, after] = [prefix, suffix].map((part) => part.replace(NUMBER_OR_LABEL, ''));
  if (!/\w/.test(before + after))
    return isMajorCode(code) || !/\d/.test(text) || /\d:\d/.test(text);
  // In a sentence in capitals, a word next to a code is no second code.
  const isSentence = !isMajorCode(code) && /[A-Z] $/.test(prefix) && /^ [A-Z]/.test(suffix);
  const neighbors = [CODE_BEFORE.exec(before), CODE_AFTER.exec(after)];
  if (!isSentence && neighbors.some((match) => match && isMajorCode(match[1]))) return true;
  // Capitals set a code apart only in text of mixed case.
  if (code === 'SAT' || !/[a-z]{2}/.test(before + after)) return false;
  return isMajorCode(code) || text.includes(findAirport(code)?.city ?? '\n');
}

function createCodeLocation(code: string, index: number): Location {
  const airport = findAirport(code);
  const airports = airport === null ? [] : [airport];
  return { name: airport?.city ?? code, airports, code, index, endIndex: index + code.length };
}

/** Finds airport codes, which must be in upper case. A code that the table lacks has no `airports`. */
export function findAirportCodes(text: string): Location[] {
  const pair = CODE_PAIR.exec(text);
  if (pair?.slice(2).some(isMajorCode)) {
    const index = pair.index + pair[1].length;
    return [createCodeLocation(pair[2], index), createCodeLocation(pair[3], index + 3)];
  }
  return findMatches(text, CODE)
    .filter((match) => isCodeInContext(match[0], text, getSpan(match)))
    .map((match) => createCodeLocation(match[0], match.index));
}

/** Finds the names of major airports and their cities, in any letter case. */
export function findAirportNames({ text, tokens }: Pick<Paragraph, 'text' | 'tokens'>): Location[] {
  const locations: Location[] = [];
  tokens.forEach(({ index, endIndex: wordEndIndex }, tokenIndex) => {
    const word = text.slice(index, wordEndIndex);
    const isWord = WORD_CITIES.has(word) && tokens[tokenIndex - 1]?.word !== 'to';
    const isInPreviousName = index < (locations.at(-1)?.endIndex ?? 0);
    if (isInPreviousName || isWord || !isMajorNameStart(word.split("'")[0])) return;
    const longest = tokens
      .slice(tokenIndex, tokenIndex + MAX_NAME_WORD_COUNT)
      .map(({ endIndex }) => text.slice(index, endIndex))
      .filter((name) => !/[\d,(]| - /.test(name) && findAirportsByName(name, 'major').length > 0)
      .at(-1);
    if (longest === undefined) return;
    const airports = findAirportsByName(longest, 'major');
    // Of the airports that serve New York, one is in Newark, so the name is that of the majority.
    const name = airports.map(({ city }) => city).sort()[airports.length >> 1];
    locations.push({ name, airports, code: null, index, endIndex: index + longest.length });
  });
  return locations;
}
