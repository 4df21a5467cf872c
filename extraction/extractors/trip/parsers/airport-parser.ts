import { findMatches } from '@/domain/pattern';
import {
  findAirport,
  findAirportsByKey,
  isMajorCode,
  type Airport,
} from '@/extraction/airports/airport-table';
import type { Paragraph } from '@/extraction/layout/screen-document';
import { NON_CODES, WORD_CITIES, WORD_CODES } from '@/extraction/lexicon/trip/location-words';
import type { TextSpan } from '@/extraction/parsers/dates/date-phrase';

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
/** Recognition can change the case of a letter, read "O" as "0", or drop the space before a time. */
const CODE = /\b(?![a-z]{3})(?<!\b\w\w?-)[A-Za-z][A-Za-z0]{2}(?=\b|\d\d?:\d\d)/g;
const WORD_WITH_VOWEL = /[aeiou](?![A-Z])|^[AEIOU][a-z]{2}/;
/** A reservation system prints "12MAR JFKLHR". */
const CODE_PAIR = /\b(\d\d[A-Z]{3}\b.{1,4}\b)([A-Z]{3})([A-Z]{3})\b/;
const CODE_ROUTE = /\b([A-Z]{3})(?: to | TO | ?[-→>] ?)(?!\1)([A-Z]{3})\b/;
/** India's time zone, and Saturday. */
const DATE_WORD =
  /:\d\d(?: ?[ap]m| ?hrs)? \(?IST(?! istanbul)|SAT[,.]? (?:[a-z]{3,9} )?\d\d?(?![\d:])/i;
/** What a line of codes can have besides them: times, durations, terminals and "to". */
const ROUTE_TEXT = /\d\d?:\d\d(?: ?[ap]m)?|\d+(?:[hm]\w*|%)|\bT\d\b|\+\d|\b(?:from|to)\b|\W/gi;

/** A code that is also a word, or is a small airport's, needs brackets, a line of codes or its city. */
function isCodeInContext(code: string, { input: text, index }: RegExpExecArray): boolean {
  if (NON_CODES.has(code)) return false;
  if (isMajorCode(code) && !WORD_CODES.has(code)) return true;
  const route = CODE_ROUTE.exec(text)?.slice(1);
  if (route?.includes(code) && route.every(isMajorCode)) return true;
  if (DATE_WORD.exec(text)?.[0].includes(code)) return false;
  const words = text.split(ROUTE_TEXT).filter(Boolean);
  if (
    text.startsWith(`(${code})`, index - 1) ||
    (isMajorCode(code) && index === 0 && /^\w+ [/·•] /.test(text)) ||
    /^(?:[A-Z]{3},?){1,2}$/.test(words.join())
  )
    return true;
  // Capitals set a code apart only in text of mixed case.
  if (!/[a-z]{2}/.test(words.join()))
    return isMajorCode(code) && words.some((word) => isMajorCode(word) && !WORD_CODES.has(word));
  return (
    isMajorCode(code) || words.some(isMajorCode) || text.includes(findAirport(code)?.city ?? '\n')
  );
}

function createCodeLocation(code: string, index: number): Location {
  const airport = findAirport(code);
  const airports = airport === null ? [] : [airport];
  return { name: airport?.city ?? code, airports, code, index, endIndex: index + code.length };
}

/** Finds airport codes. A code that the table lacks has no `airports`. */
export function findAirportCodes(text: string): Location[] {
  const pair = CODE_PAIR.exec(text);
  if (pair?.slice(2).some(isMajorCode)) {
    const index = pair.index + pair[1].length;
    return [createCodeLocation(pair[2], index), createCodeLocation(pair[3], index + 3)];
  }
  return findMatches(text, CODE).flatMap((match) => {
    const code = match[0].toUpperCase().replace('0', 'O');
    const isMisread = isMajorCode(code) && !WORD_CODES.has(code) && !WORD_WITH_VOWEL.test(match[0]);
    const isCode = (code === match[0] || isMisread) && isCodeInContext(code, match);
    return isCode ? createCodeLocation(code, match.index) : [];
  });
}

/** Finds the names of major airports and their cities, in any letter case. */
export function findAirportNames({ text, tokens }: Pick<Paragraph, 'text' | 'tokens'>): Location[] {
  const locations: Location[] = [];
  tokens.forEach(({ index, endIndex: wordEndIndex }, tokenIndex) => {
    const isWord =
      WORD_CITIES.has(text.slice(index, wordEndIndex)) && tokens[tokenIndex - 1]?.word !== 'to';
    if (isWord || index < (locations.at(-1)?.endIndex ?? 0)) return;
    let key = '';
    for (const { word, endIndex } of tokens.slice(tokenIndex, tokenIndex + MAX_NAME_WORD_COUNT)) {
      key += word.replace("'", '');
      const airports = findAirportsByKey(key, 'major');
      if (airports.length === 0 || /[,(]| - /.test(text.slice(index, endIndex))) continue;
      if (locations.at(-1)?.index === index) locations.pop();
      // Of the airports that serve New York, one is in Newark, so the name is that of the majority.
      const name = airports.map(({ city }) => city).sort()[airports.length >> 1];
      locations.push({ name, airports, code: null, index, endIndex });
    }
  });
  return locations;
}
