import {
  composePattern,
  createGlobalPattern,
  createWordPattern,
  findMatches,
} from '@/domain/pattern';
import {
  ACTIVITY,
  ANY_ACTIVITY,
  FUNCTION_WORDS,
  ONLINE_VENUE,
  VENUE_TYPE,
} from '@/extraction/extractors/event/vocabulary';
import { findAddress } from '@/extraction/parsers/address-parser';
import { MASK } from '@/extraction/parsers/dates/token-mask';

export interface VenueCandidate {
  name: string;
  weight: number;
}

const MAX_NAME_WORDS = 7;
const MAX_TEXT_LENGTH = 600;
const WEIGHTS = {
  atCue: 4,
  weakCue: 1,
  venueType: 2.4,
  home: 2,
  online: 3.5,
  address: 2.5,
  commonNoun: 0.5,
};

const CUES = [
  {
    pattern: composePattern`(?:\b(?:venue|location|place)|${VENUE_TYPE})(?:(?:'s name)? is(?: called)?| called) |\bnamed `,
    weight: WEIGHTS.atCue,
  },
  {
    pattern: /(?<!\b(?:look|looking|located|good|bad|us|them|me) )(?:\bat|@|\boutside) /i,
    weight: WEIGHTS.atCue,
  },
  {
    pattern:
      /\b(?:thinking|playing|(?:how|what) about|try|prefer|book(?:ed)?|reserve|confirm:?|let'?s do|go to|going to) /i,
    weight: WEIGHTS.weakCue,
  },
  { pattern: /\b(?:in|to(?! \w+ the\b)|at|from|with) /i, weight: 0 },
  { pattern: /^|[.!?:,] /, weight: 0 },
].map(({ pattern, weight }) => ({
  pattern: createGlobalPattern(composePattern`${pattern}[a-z\d]`),
  weight,
}));

const NAME_CHARACTERS = /^(?:\b(?:st|dr|mt|co)\.|[\p{L}\d'&+ -])+/iu;
const CONNECTOR = /^(?:and|&|of|the|-|\+)$/i;
const NON_VENUE = createWordPattern(`
  home, work, table, tickets?, seats?, reservation, booking, appointment, something, least, most,
  once, night, times?, moment, end, latest, door, weekend, same, address, event, date, details?,
  one, reception, front desk, checkout, risk, cost, \\d{1,3}, \\d+-\\d.*, successfully, great,
  cool, perfect, sure, fine, done, sweet, sorry, actually, hi, hey, oh, well, alright, awesome,
  brilliant, nope, reminder, remember, unfortunately, otherwise, anyway, update, deal, amazing,
  free, busy, open, closed, full, \\w+ (?:people|guests|adults)`);
const NON_VENUE_START = createWordPattern(
  'same, following, nice, good, lovely, usual, other, want, wanna, fancy, need, got, free, sound, bit',
);
const NON_VENUE_NAME = composePattern`^(?:the )?${NON_VENUE}$|^(?:the )?(?:end of|${NON_VENUE_START}(?: \w+)?$)`;
const COMMON_NOUN = composePattern`^(?:the )?${VENUE_TYPE}$`;
const VENUE_TYPE_AT_END = composePattern`${VENUE_TYPE}(?: [1-9]\w?)?$`;
const ACTIVITY_AT_START = composePattern`^(?:the )?${ACTIVITY}`;
const VENUE_END = composePattern`^ is an? \w+ (?:place|spot|${VENUE_TYPE})|^, ${MASK}`;
const SUGGESTION_END = composePattern`^(?:\?| at ${MASK})`;
const HOME = /^(?:mine|ours|yours|(?:my|our|your) (?:place|house|flat|apartment))\b/i;

/** Returns the words at the start of `text`, up to punctuation or a function word. */
export function readName(text: string): string {
  const words = (NAME_CHARACTERS.exec(text.slice(0, 80))?.[0] ?? '').trim().split(' ');
  const endIndex = words.findIndex((word, index) => {
    if (/^works$/i.test(word))
      return index === 0 || /^(?:for|too|then|fine)$/i.test(words[index + 1] ?? '');
    if (!/^(?:and|-)$/i.test(word)) return FUNCTION_WORDS.has(word.toLowerCase());
    return /^(?:the|then|bring|grab|get|go|walk|head)$/i.test(words[index + 1] ?? '');
  });
  const nameWords = words.slice(0, endIndex === -1 ? undefined : endIndex);
  while (CONNECTOR.test(nameWords.at(-1) ?? '')) nameWords.pop();
  return nameWords.length <= MAX_NAME_WORDS ? nameWords.join(' ') : '';
}

function readCandidate(text: string, cueWeight: number): VenueCandidate | null {
  const home = cueWeight >= WEIGHTS.atCue ? HOME.exec(text) : null;
  if (home) return { name: home[0], weight: WEIGHTS.home };
  const name = readName(cueWeight >= WEIGHTS.atCue ? text.replace(/^an? /i, '') : text);
  if (name.length < 2 || NON_VENUE_NAME.test(name)) return null;
  if (COMMON_NOUN.test(name))
    return cueWeight >= WEIGHTS.atCue ? { name, weight: WEIGHTS.commonNoun } : null;
  const address = /^\d+\w? /.test(name) ? findAddress([text.slice(0, 120)]) : null;
  if (address !== null && text.startsWith(address))
    return { name: address, weight: WEIGHTS.address };
  // A street without a suffix such as "Road" still has its house number.
  if (cueWeight >= WEIGHTS.atCue && /^\d{2,5} [a-z]+$/i.test(name))
    return { name, weight: WEIGHTS.address };
  const textAfter = text.slice(name.length);
  const isSuggestion =
    VENUE_END.test(textAfter) || (/ |'s$/i.test(name) && SUGGESTION_END.test(textAfter));
  const hasVenueType = (cueWeight > 0 ? VENUE_TYPE : VENUE_TYPE_AT_END).test(name);
  const isActivity = (cueWeight >= WEIGHTS.atCue ? ACTIVITY_AT_START : ANY_ACTIVITY).test(name);
  if (!hasVenueType && (isActivity || (cueWeight === 0 && !isSuggestion))) return null;
  return { name, weight: cueWeight + (hasVenueType ? WEIGHTS.venueType : 0) };
}

/** Finds venues in running text whose dates are masked: "at Lupa", "the venue is Elm Hall". */
export function findVenuePhrases(maskedText: string): VenueCandidate[] {
  const text = maskedText.slice(0, MAX_TEXT_LENGTH);
  const online = ONLINE_VENUE.exec(text);
  const candidates = CUES.flatMap(({ pattern, weight }) =>
    findMatches(text, pattern).map((match) =>
      readCandidate(text.slice(match.index + match[0].length - 1), weight),
    ),
  );
  return [...candidates, online && { name: online[0], weight: WEIGHTS.online }].filter(
    (candidate) => candidate !== null,
  );
}
