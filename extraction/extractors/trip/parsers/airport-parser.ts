import { createWordSet, findMatches } from '@/domain/pattern';
import {
  findAirport,
  findAirportsByName,
  isMajorCode,
  isMajorNameStart,
  type Airport,
} from '@/extraction/airports/airport-table';
import { getPrefix } from '@/extraction/extractors/trip/mentions/mention';
import type { TextSpan } from '@/extraction/parsers/dates/date-phrase';

/** An origin or a destination, as far as the text identifies it. */
export interface Location {
  /** City or station. */
  name: string;
  /** Several for "London", one for "Heathrow" or "LHR", none for a town without an airport. */
  airports: Airport[];
  isCode: boolean;
}

type LocationMatch = Location & TextSpan;

/** Codes that are also words or abbreviations. They count only where the position says so. */
const WORD_CODES = createWordSet(`
  ACC ACE ADD ALA AUS BOD BUD CAN CUR DAD DAR DEL DEN DUD FOR GIG GOT HAM HER IND IST KGS LAS LED LOS
  MAD MAN OAK PAT PEN PER PIT POS REC SAN SAT SAW SEA SIN SUB TAS`);
/** Codes of small airports that tickets print with another meaning. */
const ABBREVIATIONS = createWordSet(`
  JAN FEB MAR APR MAY JUN JUL AUG SEP OCT NOV DEC MON TUE WED THU FRI SUN ADT CHD INF PNR DEP ARR ETA
  ETD STA STD GMT UTC BST CET EST EDT CST CDT MST MDT PST PDT USD GBP EUR AUD INR VAT GST TSA PRE SEQ
  GRP REF TBA TBC TBD AIR THE AND YOU NEW ALL ONE WAY OUT VIA NON BAG ROW CAR BUS APP PDF SMS MRS SAS
  TAP KLM ITA ANA CNF RAC`);
const WORD_NAMES = createWordSet('nice split male cork jersey buffalo phoenix midway');

const CODE_OR_PAIR = /\b[A-Z]{3}(?:[A-Z]{3})?\b/g;
/** A pair follows a date such as "12MAR". Elsewhere "BREEZE" is a word. */
const PAIR_PREFIX = /\b\d\d[A-Z]{3}\b.{1,4}$/;
const WORD = /[A-Za-zÀ-ÖØ-öø-ž]+/g;
const MAX_NAME_WORD_COUNT = 4;
const NAME_GAP = /^(?:[ '/-]|\. ?)$/;
const ROUTE_BEFORE = /\b([A-Z]{3})(?: to | TO |[^\w,.:]{1,5})$/;
const ROUTE_AFTER = /^(?: to | TO |[^\w,.:]{1,5})([A-Z]{3})\b/;
const ROUTE_ALONE = /^[A-Z]{3} ?[-+>»→✈]{1,2} ?[A-Z]{3}$/;
const DATE_START = /^[,.]? (?:[a-z]{3,9} )?\d\d?(?![\d:])/i;
const TIME_OR_TERMINAL = /\d\d?:\d\d(?: ?[ap]m)?|\bT\d\b|\+\d|^(?:from|to)\b/gi;

/** True for either code of "MAN-LHR" or "MAN 07:00 - 11:05 HER". */
function isPairedWithMajorCode(code: string, prefix: string, suffix: string): boolean {
  const matches = [
    ROUTE_BEFORE.exec(prefix.replace(TIME_OR_TERMINAL, '')),
    ROUTE_AFTER.exec(suffix.replace(TIME_OR_TERMINAL, '')),
  ];
  // In a sentence in capitals, a word next to a code is no second code.
  const isSentence =
    !isMajorCode(code) && /[A-Z] $/.test(prefix) && /^ [A-Z]{3} [A-Z]/.test(suffix);
  return !isSentence && matches.some((match) => match && isMajorCode(match[1]));
}

function isCodeInContext(code: string, text: string, index: number): boolean {
  if (ABBREVIATIONS.has(code)) return false;
  if (isMajorCode(code) && !WORD_CODES.has(code)) return true;
  const [prefix, suffix] = [getPrefix(text, index), text.slice(index + 3, index + 40)];
  const followsTime = /:\d\d(?: ?[ap]m| ?hrs)? \(?$/i.test(prefix) && !/^ istanbul/i.test(suffix);
  if ((code === 'IST' && followsTime) || (code === 'SAT' && DATE_START.test(suffix))) return false;
  if (prefix.endsWith('(') && suffix.startsWith(')')) return true;
  if (ROUTE_ALONE.test(text) || isPairedWithMajorCode(code, prefix, suffix)) return true;
  const otherText = (prefix + suffix).replace(TIME_OR_TERMINAL, '');
  // Capitals set a code apart only in text of mixed case.
  return (
    !/\w/.test(otherText) || (isMajorCode(code) && code !== 'SAT' && /[a-z]{2}/.test(otherText))
  );
}

function createAirportLocation(airport: Airport): Location {
  return { name: airport.city, airports: [airport], isCode: true };
}

/** Finds "LHR", and both codes of a reservation system's "JFKLHR". Codes must be in upper case. */
export function findAirportCodes(text: string): LocationMatch[] {
  return findMatches(text, CODE_OR_PAIR).flatMap(({ 0: letters, index }) => {
    const codes = letters.length === 3 ? [letters] : [letters.slice(0, 3), letters.slice(3)];
    const isValid =
      codes.length === 1
        ? isCodeInContext(letters, text, index)
        : codes.every(isMajorCode) && PAIR_PREFIX.test(getPrefix(text, index));
    if (!isValid) return [];
    return codes.flatMap((code, codeIndex) => {
      const airport = findAirport(code);
      const span = { index: index + 3 * codeIndex, endIndex: index + 3 * codeIndex + 3 };
      return airport === null ? [] : { ...createAirportLocation(airport), ...span };
    });
  });
}

function findLongestName(text: string, words: RegExpExecArray[]): LocationMatch | null {
  const { index } = words[0];
  let match: LocationMatch | null = null;
  let endIndex = index;
  for (const word of words) {
    if (word.index > index && !NAME_GAP.test(text.slice(endIndex, word.index))) break;
    endIndex = word.index + word[0].length;
    const airports = findAirportsByName(text.slice(index, endIndex), 'major');
    if (airports.length === 0) continue;
    match = { name: getCityName(airports), airports, isCode: false, index, endIndex };
  }
  return match;
}

/** Of the airports that serve New York, one is in Newark, so the name is that of the majority. */
function getCityName(airports: Airport[]): string {
  return airports.map(({ city }) => city).sort()[airports.length >> 1];
}

/** Finds the names of major airports and their cities, in any letter case. */
export function findAirportNames(text: string): LocationMatch[] {
  const words = findMatches(text, WORD);
  const matches: LocationMatch[] = [];
  words.forEach((word, wordIndex) => {
    const isInPreviousName = word.index < (matches.at(-1)?.endIndex ?? 0);
    if (isInPreviousName || WORD_NAMES.has(word[0]) || !isMajorNameStart(word[0])) return;
    const match = findLongestName(text, words.slice(wordIndex, wordIndex + MAX_NAME_WORD_COUNT));
    if (match !== null) matches.push(match);
  });
  return matches;
}
