import { composePattern, createGlobalPattern, findMatches } from '@/domain/pattern';
import type { NoticeChange } from '@/domain/updates/notice';
import {
  createLexicon,
  createPhrasePattern,
  findTerms,
  tokenizeText,
} from '@/extraction/lexicon/lexicon';
import { DETAIL_LABELS, VENUE_LABELS } from '@/extraction/lexicon/notice-words';
import { DETAIL_LABEL } from '@/extraction/notices/cues';
import { findLastRole } from '@/extraction/notices/stated-dates';
import { readAddress } from '@/extraction/parsers/address-parser';
import { MINUTES_PER_DAY } from '@/extraction/parsers/dates/clock-time';
import { findDurations, parseDurationMinutes } from '@/extraction/parsers/dates/duration';

const DETAIL_LEXICON = createLexicon(DETAIL_LABELS);
const DETAIL_VALUE = createGlobalPattern(
  composePattern`(?<=(?:${DETAIL_LABEL}|\b(?:to|now|is|be|in|number|change|assignment|use)|→|[-=]>)[:,]? )(?:[a-z]{0,2}\d{1,3}[a-z]?|[b-hj-z]|a(?=[.,]|$))\b(?![:/']|\.\d| (?:min|hour|hr|[ap]m\b))`,
);
const FORMER_DETAIL = composePattern`\b(?:was|not|instead of|rather than|previous(?:ly)?|old|original(?:ly)?|(?<=\d[a-z]?,? )from):? (?:${DETAIL_LABEL}:? )?$`;

const APPROXIMATION =
  /(?: (?:by|for|of|about|around|approx\w*\.?|roughly|up to|at least|an estimated|another|a further))*:?/;
const SHIFT_VERB = /\b(?:push|mov|bump|shift|bring|brought|put|postpon)\w*(?: \w+){0,4}?/;
const DELAY_PREFIX = composePattern`\bdelay(?:ed)?(?: is| has increased to| now|(?: \w+){1,2}(?= by))*${APPROXIMATION} $`;
/** The words before or after a duration that make it a shift. An earlier row has priority. */
const SHIFT_CUES = [
  { prefix: DELAY_PREFIX, suffix: /^ delay/i },
  { suffix: /^ (?:late|behind|early)\b/i, needsJourney: true },
  { prefix: composePattern`${SHIFT_VERB}${APPROXIMATION} $`, suffix: /^ (?:later|earlier)/i },
];
const EARLIER = /earl(?:y|ier)|forward|\bup (?!to)/i;
const WEEK_SHIFT = /\b(?:to|until|time|do|for)(?: the)? (?:next|following) week\b/i;
const EXTENSION =
  /\bextended (?:\w+ ){0,3}?(?:by|for) (\w+) (?:more |extra |additional )?(?:night|day)|\b(\w+) (?:more|extra|additional) (?:night|day)/i;

const NAME =
  /(?:the )?(?:St\. )?(?:[A-Z\d][\wÀ-ž'&-]*)(?: (?:(?:of|the|and|&|de|la|on) )?[A-Z\d][\wÀ-ž'&-]*){0,5}/;
const LEADING_NAME = new RegExp(`^${NAME.source}`);
const VENUE_LABEL = createPhrasePattern(VENUE_LABELS);
const VENUE_CUE = createGlobalPattern(
  composePattern`\bnew ${VENUE_LABEL}(?: is| will be)?:? |\b(?:mov|chang|switch|relocat)\w+\b.{0,60}?\bto |\bnow (?:be |being )?(?:held |(?:take|takes|taking) place |meeting )?(?:at|in) |${VENUE_LABEL}(?: is now|\b.{0,40} is at) |\b(?:at|to|do|booked|try|about|it's|doing) (?=[^,.]{2,40} instead\b)`,
);

/** Finds the new gate, seat and terminal. `text` has its dates and flight numbers masked. */
export function findDetailChanges(text: string): NoticeChange[] {
  const labels = findTerms(DETAIL_LEXICON, tokenizeText(text));
  return findMatches(text, DETAIL_VALUE).flatMap((match): NoticeChange[] => {
    const prefix = text.slice(0, match.index);
    const fieldName = labels.filter(({ index }) => index < match.index).at(-1)?.categories[0];
    if (!fieldName || findLastRole(prefix) === 'arrival') return [];
    const isFormer = FORMER_DETAIL.test(prefix);
    return isFormer ? [] : [{ type: 'text', fieldName, value: match[0].toUpperCase() }];
  });
}

/** Finds "delayed by 2 hours", "an hour earlier" and "one more night". Only a journey can run late. */
export function findShift(
  text: string,
  isJourney: boolean,
): Extract<NoticeChange, { type: 'shift' }> | null {
  const extension = EXTENSION.exec(text);
  const extraMinutes = extension && parseDurationMinutes(`${extension[1] ?? extension[2]} days`);
  if (extraMinutes) return { type: 'shift', role: 'end', minutes: extraMinutes };
  if (WEEK_SHIFT.test(text)) return { type: 'shift', role: 'start', minutes: 7 * MINUTES_PER_DAY };

  const durations = findDurations(text);
  const shift = SHIFT_CUES.filter(({ needsJourney }) => isJourney || !needsJourney)
    .flatMap(({ prefix, suffix }) =>
      durations.map(({ minutes, textBefore, textAfter }) => ({
        minutes,
        textBefore,
        cue: (prefix?.exec(textBefore)?.[0] ?? '') + (suffix.exec(textAfter)?.[0] ?? ''),
      })),
    )
    .find(({ cue }) => cue !== '');
  if (!shift?.minutes) return null;
  const isArrival = isJourney && findLastRole(shift.textBefore) === 'arrival';
  const isAdditional = /\b(?:another|further|additional)\b/i.test(text);
  return {
    type: 'shift',
    role: isArrival ? 'end' : 'start',
    minutes: EARLIER.test(shift.cue) ? -shift.minutes : shift.minutes,
    isAdditional,
  };
}

/** Finds a new venue and its address. `text` has its dates masked. In a new plan, "at" is enough. */
export function findVenueChanges(text: string, isNewPlan: boolean): NoticeChange[] {
  for (const match of findMatches(text, isNewPlan ? /\bat /gi : VENUE_CUE).reverse()) {
    const rest = text.slice(match.index + match[0].length);
    const name = LEADING_NAME.exec(rest)?.[0];
    if (name === undefined || !/[A-Z][a-zA-Z]/.test(name)) continue;
    const address = readAddress(rest.slice(name.length).replace(/^\W+(?:at )?|\.$/g, ''), []);
    const venue: NoticeChange = { type: 'text', fieldName: 'venue', value: name };
    return address === null
      ? [venue]
      : [venue, { type: 'text', fieldName: 'address', value: address }];
  }
  return [];
}
