import { createWordSet, findMatches } from '@/domain/pattern';
import { findAirportNames } from '@/extraction/extractors/trip/parsers/airport-parser';
import { formatName } from '@/extraction/extractors/trip/parsers/name-format';
import { STATE_SUFFIX } from '@/extraction/extractors/trip/parsers/state-time-zone';
import type { TextSpan } from '@/extraction/parsers/dates/date-phrase';
import { getSpan } from '@/extraction/parsers/dates/date-token';
import { maskSpans } from '@/extraction/parsers/dates/token-mask';

interface NameMatch extends TextSpan {
  name: string;
}

/** Words that tickets print next to a station's name but never in it. */
const STOP_WORDS = createWordSet(`
  a add adult adults advance all am an and any anytime are arr arrival arrive arrives arriving at back
  be before boarding book booked booking by calendar cancel cancelled change changes check class click
  confirmation confirmed date delayed dep depart departing departs departure destination details direct
  doj dropping due duration economy eticket expected fare ferry first flight for frm from go going h has
  have here how hr hrs i if in inbound is it itinerary journey late leaves m me min mins my need next no
  not now of off only or origin out outbound outward passenger pay peak plat platform please pm pnr
  prior ready ref reference reservation reserved return route sailing scan scheduled seat seats see
  service show single standard status stop stops swipe tap terminal the this ticket tickets time to today
  tomorrow total track train travel trip up us valid via view wallet we welcome will with you your
  mon tue wed thu fri sat sun monday tuesday wednesday thursday friday saturday sunday
  jan feb mar apr may jun jul aug sep sept oct nov dec`);
/** These can occur inside a name, as in "Newcastle upon Tyne", but not at either end. */
const PARTICLES = createWordSet('on upon de del la le du di en am u');
const WORD = /[A-Za-zÀ-ÖØ-öø-ž][A-Za-zÀ-ÖØ-öø-ž']*\d*/g;
const NAME_GAP = /^(?:[ -]| & )$/;
const ABBREVIATED_WORD = /\b(?:st|mt|ft)\. $/i;
const LABEL_WORD = /^(?:coach|car|carriage|bus|berth|station|gate)(?: [a-z])?$/i;
const CARRIAGE = /\b(?:coach|car|carriage) (?:[a-z]|\d+)\b/gi;
/** A word before a plain number or a colon is a label: "Route 2601", "Operator:". */
const NUMBER_AFTER = /^ \d+(?:$| (?![a-z]{3}\b))|^: \D/i;
/** In "Boston (South Station)" and "Chicago, IL - Union Station" the city is the name. */
const NOTE_PREFIX = /\($|, [a-z]{2} - $/i;
const NAME_LENGTH = { min: 3, max: 45 };
const STREET_SUFFIX = /^ (?:street|st$|road|rd)\b/i;

function groupWords(text: string, isNameWord: (word: string) => boolean): RegExpExecArray[][] {
  const groups: RegExpExecArray[][] = [];
  let endIndex = 0;
  for (const word of findMatches(text, WORD)) {
    const gap = text.slice(endIndex, word.index);
    const isAbbreviated =
      gap === '. ' && ABBREVIATED_WORD.test(text.slice(0, word.index).slice(-5));
    const isCodePair = gap === '-' && /^[A-Z]{3,4}$/.test(word[0]);
    const group = (NAME_GAP.test(gap) && !isCodePair) || isAbbreviated ? groups.at(-1) : undefined;
    const isParticle = PARTICLES.has(word[0].toLowerCase());
    if (isParticle ? !group : !isNameWord(word[0])) continue;
    if (group) group.push(word);
    else groups.push([word]);
    endIndex = word.index + word[0].length;
  }
  return groups;
}

/** Finds each run of words that can be a proper name. Its position decides whether it is a station. */
export function findProperNames(text: string, hasCapitals: boolean): NameMatch[] {
  const isNameWord = (word: string): boolean =>
    !STOP_WORDS.has(word.toLowerCase()) &&
    !/\d/.test(word) &&
    !(hasCapitals && /^[a-z]/.test(word));
  const maskedText = maskSpans(text, findMatches(text, CARRIAGE).map(getSpan));
  return groupWords(maskedText, isNameWord).flatMap((words) => {
    const [lastWord] = words.filter(([word]) => !PARTICLES.has(word.toLowerCase())).slice(-1);
    const span = { index: words[0].index, endIndex: lastWord.index + lastWord[0].length };
    const name = text.slice(span.index, span.endIndex);
    if (name.length < NAME_LENGTH.min || name.length > NAME_LENGTH.max) return [];
    const isNote =
      NOTE_PREFIX.test(text.slice(0, span.index)) && !STATE_SUFFIX.test(text.slice(span.endIndex));
    if (isNote || LABEL_WORD.test(name) || NUMBER_AFTER.test(text.slice(span.endIndex))) return [];
    // A station code such as "NDLS" keeps its capitals.
    return { ...span, name: /^[A-Z]{3}$|^[^AEIOUa-z]{4}$/.test(name) ? name : formatName(name) };
  });
}

/** Returns the offset of the second city in "London Euston Manchester Piccadilly", else null. */
function findSecondCityIndex(text: string): number | null {
  const [first, ...others] = findAirportNames(text).map((city) => ({
    ...city,
    regions: city.airports.map(({ timeZone }) => timeZone.split('/')[0]),
  }));
  // The second city in "London Victoria" or "London Liverpool Street" is part of one station's name.
  const second = others
    .filter(
      ({ airports, regions, endIndex }) =>
        regions.some((region) => first.regions.includes(region)) &&
        !airports.some((airport) => first.airports.includes(airport)) &&
        !STREET_SUFFIX.test(text.slice(endIndex)),
    )
    .at(-1);
  return second && first.index === 0 ? second.index : null;
}

/** Returns where the second of two stations starts in `text`. A return leg in `names` has them swapped. */
export function findSecondStationIndex(text: string, names: string[]): number | null {
  const space = findMatches(text, / /g).find(({ index }) =>
    names.includes(`${text.slice(index + 1)} ${text.slice(0, index)}`),
  );
  return space ? space.index + 1 : findSecondCityIndex(text);
}
