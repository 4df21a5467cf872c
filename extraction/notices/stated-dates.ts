import { composePattern, createGlobalPattern, findMatches } from '@/domain/pattern';
import type { PartialDate, TimeRole } from '@/domain/updates/notice';
import { createLexicon, findTerms, tokenizeText, type Lexicon } from '@/extraction/lexicon/lexicon';
import { ROLE_WORDS, VALUE_CUES } from '@/extraction/lexicon/notice-words';
import { ARROW, DELAY, DETAIL_LABEL, MOVE, REBOOKING, REQUEST } from '@/extraction/notices/cues';
import type { Sentence } from '@/extraction/notices/sentences';
import type { DatePhrase, TextSpan } from '@/extraction/parsers/dates/date-phrase';
import { getSpan } from '@/extraction/parsers/dates/date-token';
import { findDurations } from '@/extraction/parsers/dates/duration';
import { parseDates } from '@/extraction/parsers/dates/parse-dates';
import { maskSpans } from '@/extraction/parsers/dates/token-mask';

const CUE_LEXICON = createLexicon(VALUE_CUES);
const ROLE_LEXICON = createLexicon(ROLE_WORDS);

const CHANGE_VERB = composePattern`${MOVE}|${DELAY}|${REQUEST}|${REBOOKING}`;
const DIRECTION = composePattern`(?:\b(?:to|until|till?|so|(?<=(?:resched|rearrang|rebook)\w+ (?:\w+ ){0,3})for)|${ARROW})(?: (?:the|an?|about|around|approx\w*|this|start at|depart at))*:? ?$`;
/** These would otherwise be read as a range or as a date. */
const NON_DATE = createGlobalPattern(
  composePattern`${DETAIL_LABEL} \d+\b|\b(?:next|following) week\b(?<!day next week)|${ARROW}`,
);
const HEAD_COUNT = /people|guests|party size/i;
const CLAUSE_BREAK = /,| but | and | so /i;
const RANGE_SEPARATOR = / (?=to\b)/gi;
const BARE_HOUR =
  /(?<=\b(?:to|till?|until|from|at|it|that|do|say|about|now|of|not) |^)(1[0-2]|[1-9])(?:[.]?([0-5][05]))?(?:ish)?(?= ?[?!,]|\.?$| (?:instead|to|then|not|tonight|works|ok|is|if|please|now|rather)\b)/gi;
const FORMER_PREFIX = /\bfrom (?:the )?$/i;
const CURRENT_SUFFIX = /^,? (?:instead|rather than|now(?=[.!,]|$| not| btw| by the)|not \d)/i;
const REFUSED_SUFFIX =
  /^ (?:is|was)? ?(?:no good|doesn't|won't|isn't|not |too |out\b|off\b|cancel)/i;

/** A date in a notice. `age` is null when its sentence does not say whether it is the old or the new one. */
export interface StatedDate extends PartialDate, TextSpan {
  timeZone: string | null;
  age: 'former' | 'current' | null;
  role: TimeRole | null;
}

type DateValueSpan = Omit<StatedDate, 'age' | 'role'> & { isRangeEnd?: boolean };

function listCategories<Category extends string>(
  lexicon: Lexicon<Category>,
  text: string,
): Category[] {
  return findTerms(lexicon, tokenizeText(text)).map(({ categories }) => categories[0]);
}

export function findLastRole(text: string): TimeRole | null {
  return listCategories(ROLE_LEXICON, text).at(-1) ?? null;
}

function splitRange(phrase: DatePhrase): DateValueSpan[] {
  const { index, endIndex, date, time, endDate, endTime, timeZone, isMeridiemMissing } = phrase;
  const isWeekday = phrase.dateForm === 'weekday' && !/this|next/i.test(phrase.text);
  const start = { index, endIndex, date, time, timeZone, isWeekday, isMeridiemMissing };
  if (endDate === null && endTime === null) return [start];
  return [start, { ...start, index: endIndex, date: endDate, time: endTime, isRangeEnd: true }];
}

function findValues({ text, side, dateContext }: Sentence): DateValueSpan[] {
  const isFromOldToNew =
    CHANGE_VERB.test(text) && /\bfrom\b/i.test(text) && !/\bnow\b.*\bfrom\b/i.test(text);
  const hiddenMatches = [
    ...findMatches(text, NON_DATE),
    ...(isFromOldToNew ? findMatches(text, RANGE_SEPARATOR) : []),
  ];
  const hiddenSpans = [...hiddenMatches.map(getSpan), ...findDurations(text)];
  const phrases = parseDates(maskSpans(text, hiddenSpans), dateContext);
  const canHaveBareHour = side !== null && !DETAIL_LABEL.test(text) && !HEAD_COUNT.test(text);
  const hours = (canHaveBareHour ? findMatches(maskSpans(text, phrases), BARE_HOUR) : []).map(
    (match) => ({
      ...getSpan(match),
      date: null,
      time: `${match[1].padStart(2, '0')}:${match[2] ?? '00'}`,
      timeZone: null,
      isWeekday: false,
      isMeridiemMissing: true,
    }),
  );
  return [...phrases.flatMap(splitRange), ...hours].sort(
    (first, second) => first.index - second.index,
  );
}

/** `gap` is the text since the previous date of the sentence. */
function readAge(prefix: string, gap: string, suffix: string): StatedDate['age'] | 'unrelated' {
  const lastCue = listCategories(CUE_LEXICON, gap).at(-1) ?? null;
  // In "we changed it, refunds run until May 3", the verb is not that of the date's clause.
  const clause = prefix.slice(prefix.lastIndexOf(', ') + 1);
  const hasChangeVerb = CHANGE_VERB.test(lastCue === 'unrelated' ? clause : prefix);
  if (DIRECTION.test(gap) && (hasChangeVerb || ARROW.test(gap))) return 'current';
  if (FORMER_PREFIX.test(gap) && hasChangeVerb && lastCue !== 'current') return 'former';
  if (CURRENT_SUFFIX.test(suffix) && lastCue !== 'former') return 'current';
  return lastCue !== 'unrelated' && REFUSED_SUFFIX.test(suffix) ? 'former' : lastCue;
}

/** Returns the plan's dates in `sentence`, each with what the words before it say about it. */
export function findStatedDates(sentence: Sentence): StatedDate[] {
  const { text } = sentence;
  const dates: StatedDate[] = [];
  let gapIndex = 0;
  let previous: Pick<StatedDate, 'role'> & { age: ReturnType<typeof readAge> } = {
    age: null,
    role: null,
  };
  for (const { isRangeEnd, ...value } of findValues(sentence)) {
    const gap = text.slice(gapIndex, value.index);
    const ownAge = readAge(text.slice(0, value.index), gap, text.slice(value.endIndex));
    previous = {
      age: ownAge ?? (previous.age !== 'current' && CLAUSE_BREAK.test(gap) ? null : previous.age),
      role: isRangeEnd ? 'end' : (findLastRole(gap) ?? previous.role),
    };
    if (previous.age !== 'unrelated')
      dates.push({ ...value, age: previous.age, role: previous.role });
    gapIndex = value.endIndex;
  }
  return dates;
}
