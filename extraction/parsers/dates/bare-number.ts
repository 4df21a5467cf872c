import { getWeekday } from '@/domain/date-value';
import { createTimeToken } from '@/extraction/parsers/dates/clock-time';
import type { DateContext } from '@/extraction/parsers/dates/date-phrase';
import {
  getSpan,
  getTextAfter,
  getTextBefore,
  getTextBetween,
  RANGE_SEPARATOR,
  type DateToken,
  type DayToken,
  type NumberToken,
} from '@/extraction/parsers/dates/date-token';
import { HOUR_WORD, parseNumber } from '@/extraction/parsers/dates/number-words';
import { createDayOfMonthToken } from '@/extraction/parsers/dates/relative-day';
import {
  composePattern,
  createGlobalPattern,
  createWordPattern,
  findMatches,
} from '@/extraction/parsers/pattern';

const NUMBER = createGlobalPattern(
  composePattern`\b(?<![$£€₹#+/]|\d[.,:])(?:(\d\d?)(?:\.([0-5]\d)|(15|30|45))?|(${HOUR_WORD}))(?:-?ish|p)?\b(?![%°/+']|[.,:]\d)`,
);

const HOUR_PREPOSITION = createWordPattern(`
  at, around, by, from, till?, until, after, before, between, make (?:it|that), say, (?:how|what) about,
  do, maybe, now, not, instead of, (?:mov|push|chang|switch|shift|bump)\\w+ (?:\\w+ ){0,3}to`);
const TIME_LABEL = createWordPattern('time(?=:), doors(?: open)?, starts?, kick[ -]?off');
const CUE_BEFORE = composePattern`(?:${HOUR_PREPOSITION}(?: about| like)? |${TIME_LABEL}:? |@ ?|^\*)$`;
const CUE_AFTER =
  /^(?:\*| (?:it is|works|then|sharp|instead|suits|(?:is|sounds) (?:fine|good|great|perfect|better|ok|too))\b)/i;
/** Any other word after a number makes it a count: "at 4 people", "at 12 High Street". */
const WORD_AFTER_HOUR = createWordPattern(`
  at, on, in, for, to, till?, until, and, or, but, so, if, then, with, is, it, works?, sharp, instead,
  please, pls, ok, okay, sounds, suits, though, tho, now, as, outside, near, by, i, we, you, yeah, right, lol,
  because, cos, before, after, this, next, would, should, see, not, too, latest, [ecmp][sd]?t`);
const HOUR_END = composePattern`^(?: ?(?:$|[^a-z\d\s-])| - | ${WORD_AFTER_HOUR})`;
const QUESTION_START = /(?:^|[.,!?] |\b(?:or|ok|so|yes|yeah|yep|actually) )$/i;
const ADJACENT = /^,? (?:the )?$/i;
const CONJUNCTION = /^ ?(?:&|and) ?$/i;

/** A token and the text between it and the number. */
interface Neighbor {
  token: DateToken;
  gap: string;
}

interface NumberContext {
  previous: Neighbor | null;
  next: Neighbor | null;
  textBefore: string;
  textAfter: string;
}

export function findNumbers(text: string): NumberToken[] {
  return findMatches(text, NUMBER).map((match) => {
    const minuteText = match[2] ?? match[3];
    const minute = minuteText === undefined ? null : Number(minuteText);
    return { type: 'number', ...getSpan(match), value: parseNumber(match[1] ?? match[4]), minute };
  });
}

function isDayRangePartner(neighbor: Neighbor | null): boolean {
  if (neighbor?.token.type !== 'day') return false;
  return neighbor.token.form === 'monthName' && CONJUNCTION.test(neighbor.gap);
}

/** Reads the number in "Friday 23", "Fri 7 - Sun 9 May" or "23 & 24 July". */
function readDay(
  number: NumberToken,
  { previous, next }: NumberContext,
  context: DateContext,
): DayToken | null {
  const weekday =
    previous?.token.type === 'day' &&
    previous.token.form === 'weekday' &&
    ADJACENT.test(previous.gap)
      ? previous.token
      : null;
  const isInRange = isDayRangePartner(previous) || isDayRangePartner(next);
  if (number.minute !== null || (weekday === null && !isInRange)) return null;
  const day = createDayOfMonthToken(number, number.value, context);
  if (day === null || weekday === null) return day;
  const startsRange =
    next?.token.type === 'day' && (RANGE_SEPARATOR.test(next.gap) || CONJUNCTION.test(next.gap));
  const precedesTime = next?.token.type === 'time' && !RANGE_SEPARATOR.test(next.gap);
  const isOnWeekday = getWeekday(day.date) === getWeekday(weekday.date);
  return startsRange || (isOnWeekday && (precedesTime || number.value > 12)) ? day : null;
}

function isTimeRangePartner(neighbor: Neighbor | null, textBefore: string): boolean {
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

/** True for "14 March · 19.30" and "19.30-21.00", which would otherwise read as prices. */
function isDottedTime(previous: Neighbor | null, textAfter: string): boolean {
  return (
    (previous?.token.type === 'day' && /^ [·•|-] $/.test(previous.gap)) ||
    /^ ?- ?\d\d?\.(?:00|15|30|45)\b/.test(textAfter)
  );
}

function isHour(
  numberText: string,
  { previous, next, textBefore, textAfter }: NumberContext,
): boolean {
  const startsRange = next?.token.type !== 'day' && isTimeRangePartner(next, textBefore);
  if (startsRange && next?.token.type === 'time') return true;
  if (!startsRange && !isNextToDay(next) && !HOUR_END.test(textAfter)) return false;
  if (/ish$/i.test(numberText) || CUE_BEFORE.test(textBefore)) return true;
  if (previous?.token.type === 'time' && isTimeRangePartner(previous, textBefore)) return true;
  if (next?.token.type === 'period' && /^ (?:in the|at) /i.test(textAfter)) return true;
  if (/^[a-z]|p$/i.test(numberText)) return false;
  if (isNextToDay(previous) || (CUE_AFTER.test(textAfter) && !/\b(?:for|of) $/i.test(textBefore)))
    return true;
  if (numberText.includes('.') && (isNextToDay(next) || isDottedTime(previous, textAfter)))
    return true;
  return (
    QUESTION_START.test(textBefore) &&
    (/^(?:\?| at )/i.test(textAfter) || (isNextToDay(next) && next?.token.type === 'day'))
  );
}

/** Replaces each number in `tokens` with a day or a time, or removes it. */
export function resolveNumbers(
  tokens: DateToken[],
  text: string,
  context: DateContext,
): DateToken[] {
  const resolvedTokens: DateToken[] = [];
  tokens.forEach((token, index) => {
    if (token.type !== 'number') {
      resolvedTokens.push(token);
      return;
    }
    const [previous, next] = [resolvedTokens.at(-1), tokens.at(index + 1)];
    const numberContext = {
      previous: previous ? { token: previous, gap: getTextBetween(text, previous, token) } : null,
      next: next ? { token: next, gap: getTextBetween(text, token, next) } : null,
      textBefore: getTextBefore(text, token),
      textAfter: getTextAfter(text, token),
    };
    const resolvedToken =
      readDay(token, numberContext, context) ?? readHour(token, text, numberContext);
    if (resolvedToken !== null) resolvedTokens.push(resolvedToken);
  });
  return resolvedTokens;
}

function readHour(number: NumberToken, text: string, context: NumberContext): DateToken | null {
  const numberText = text.slice(number.index, number.endIndex);
  const isInRange = number.value >= 1 && number.value <= (numberText.includes('.') ? 23 : 12);
  if (!isInRange || !isHour(numberText, context)) return null;
  const hourText = numberText.startsWith('0') ? `0${number.value}` : String(number.value);
  return createTimeToken(number, hourText, number.minute ?? 0, /p$/i.exec(numberText)?.[0]);
}
