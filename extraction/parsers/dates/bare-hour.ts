import { composePattern } from '@/domain/pattern';
import {
  HOUR_APPROVAL,
  HOUR_CUE,
  RESCHEDULING_VERB,
  TIME_LABEL,
  WORD_AFTER_HOUR,
} from '@/extraction/lexicon/date-words';
import { parseClockTime } from '@/extraction/parsers/dates/clock-time';
import { isCalendarForm } from '@/extraction/parsers/dates/date-phrase';
import {
  RANGE_SEPARATOR,
  type DateToken,
  type NumberToken,
  type TimeToken,
} from '@/extraction/parsers/dates/date-token';

const HOUR_PREPOSITION = composePattern`${HOUR_CUE}|^like|${RESCHEDULING_VERB} (?:\w+ ){0,3}to`;
const CUE_BEFORE = composePattern`(?:${HOUR_PREPOSITION}(?: about| like)? |${TIME_LABEL}(?::| is)? |\b(?:early[,.]|late[,.]|time:) |^time |@ ?|^\*)$`;
const CUE_AFTER = composePattern`^(?:\*| ${HOUR_APPROVAL})`;
const HOUR_END = composePattern`^(?: ?(?:$|[^a-z\d\s-])| - | ${WORD_AFTER_HOUR})`;
/** "19.30", "19h30" and "0800". */
const CLOCK_NOTATION = /\.\d|\dh|^0\d{3}/i;
const QUESTION_START = /(?:^|[.,!?] |\b(?:or|ok|so|yes|yeah|yep|actually) )$/i;
const COUNT_CUE =
  /\b(?:for|of|all|just|only|the|an?|this|that|\w+other|good|big|episode|chapter|season|part|round|game|day|room) $/i;
export const ADJACENT = /^,? (?:the |of )?$/i;
export const CONJUNCTION = /^ ?(?:&|and) ?$/i;

/** A token and the text between it and the number. */
export interface Neighbor {
  token: DateToken;
  gap: string;
}

export interface NumberContext {
  previous: Neighbor | null;
  next: Neighbor | null;
  secondNextToken: DateToken | null;
  numberText: string;
  textBefore: string;
  textAfter: string;
}

function formsTimeRange(neighbor: Neighbor | null, textBefore: string): boolean {
  if (neighbor === null) return false;
  return (
    RANGE_SEPARATOR.test(neighbor.gap) ||
    /^ or $/i.test(neighbor.gap) ||
    (CONJUNCTION.test(neighbor.gap) && /\bbetween /i.test(textBefore))
  );
}

function isNextToDay(neighbor: Neighbor | null): boolean {
  return (
    neighbor !== null &&
    ['day', 'period'].includes(neighbor.token.type) &&
    ADJACENT.test(neighbor.gap)
  );
}

function isCalendarDay(neighbor: Neighbor | null): boolean {
  return (
    neighbor?.token.type === 'day' &&
    isCalendarForm(neighbor.token.form) &&
    !/\w/.test(neighbor.gap)
  );
}

/** True for "14 March · 19.30" and "19.30-21.00", which would otherwise read as prices. */
function isDottedTime(previous: Neighbor | null, textAfter: string): boolean {
  return (
    (previous?.token.type === 'day' && /^ [·•|-] $/.test(previous.gap)) ||
    /^ ?- ?\d\d?\.(?:00|15|30|45)\b/.test(textAfter)
  );
}

/** "7-9pm", "9am-11", "11 till 3" and "3 to 4 tomorrow". */
function startsTimeRange({
  previous,
  next,
  secondNextToken,
  textBefore,
  textAfter,
}: NumberContext): boolean {
  if (next === null || !formsTimeRange(next, textBefore)) return false;
  if (next.token.type !== 'number') return next.token.type === 'time';
  if (/til/i.test(next.gap) || (isCalendarDay(previous) && /^-\d\d?$/.test(textAfter))) return true;
  // "3-1 on Saturday" is a score, so only "3 to 4" can have a preposition before its day.
  const gap = /^ to \S+ on /i.test(textAfter) ? ' on ' : ' ';
  const precedesDay =
    secondNextToken?.type === 'day' && secondNextToken.index === next.token.endIndex + gap.length;
  return (precedesDay && !COUNT_CUE.test(textBefore)) || /^-\d\d?[ap]\b/i.test(textAfter);
}

/** "8 in the morning" and "10 tonight". */
function precedesDayPeriod({
  next,
  secondNextToken,
  textBefore,
  textAfter,
}: NumberContext): boolean {
  if (next?.token.type === 'period') return /^ (?:in the|at) /i.test(textAfter);
  return isNextToDay(next) && secondNextToken?.type === 'period' && !COUNT_CUE.test(textBefore);
}

/** Cues that are too weak for a number in words: "Friday 7", "8 it is", "9?". */
function hasWeakCue({ previous, next, numberText, textBefore, textAfter }: NumberContext): boolean {
  if (isNextToDay(previous) || (CUE_AFTER.test(textAfter) && !COUNT_CUE.test(textBefore)))
    return true;
  if (CLOCK_NOTATION.test(numberText) && isNextToDay(next)) return true;
  const isQuarterHour = /\.(?:15|30|45)$/.test(numberText);
  if (
    isQuarterHour &&
    (/\b(?:for|it's|is|an?|the) $/i.test(textBefore) || /^\?|^ (?:start|ok)/i.test(textAfter))
  )
    return true;
  // Before a full date, a digit is a misread calendar icon.
  const precedesDay = isNextToDay(next) && next?.token.type === 'day' && !/\d/.test(textAfter);
  return QUESTION_START.test(textBefore) && (precedesDay || /^(?:\?| at )/i.test(textAfter));
}

function isHour(context: NumberContext): boolean {
  const { previous, next, numberText, textBefore, textAfter } = context;
  if (startsTimeRange(context) || /^\d\dh\d\d$/i.test(textBefore + numberText + textAfter))
    return true;
  if (CLOCK_NOTATION.test(numberText) && isDottedTime(previous, textAfter)) return true;
  const precedesNumber = next?.token.type === 'number' && formsTimeRange(next, textBefore);
  if (!precedesNumber && !isNextToDay(next) && !HOUR_END.test(textAfter)) return false;
  if (/ish$/i.test(numberText) || CUE_BEFORE.test(textBefore) || precedesDayPeriod(context))
    return true;
  if (previous?.token.type === 'time' && formsTimeRange(previous, textBefore)) return true;
  return /^\d/.test(numberText) && hasWeakCue(context);
}

/** Reads a number without a colon, am or pm as a time when the words around it call for one. */
export function readHour(number: NumberToken, context: NumberContext): TimeToken | null {
  const { numberText, previous, next, textBefore } = context;
  const followsDay = previous?.token.type === 'day' && /^ at $/i.test(previous.gap);
  const precedesDay = number.minute !== null && isNextToDay(next) && /\bat $/i.test(textBefore);
  const hasTimeSyntax = followsDay || precedesDay || CLOCK_NOTATION.test(numberText);
  // "around 1200" and "from 18" are more often a price and an age.
  const isPlausible = hasTimeSyntax
    ? number.value <= 23
    : number.value <= 12 && number.minute !== 0;
  if (number.value === 0 || !isPlausible || !isHour(context)) return null;
  const time = parseClockTime(numberText);
  return time && { type: 'time', index: number.index, endIndex: number.endIndex, ...time };
}
