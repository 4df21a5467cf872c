import { composePattern, createGlobalPattern, findMatches } from '@/domain/pattern';
import { getWeekday } from '@/domain/time/date-value';
import {
  ADJACENT,
  CONJUNCTION,
  readHour,
  type Neighbor,
  type NumberContext,
} from '@/extraction/parsers/dates/bare-hour';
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

const NUMBER_START = /\b(?<![$£€₹#+/]|\d[.,:])/;
const NUMBER_END =
  /(?:-?ish|p|(?<=p-\d\d?)a|a(?=-\d\d?p)|(?<=1[3-9]|2[0-3])h)?\b(?![%°/+']|[.,:]\d)/;
const MINUTES = /(?:\.|(?<=\d\d)h)[0-5][05]|00|15|30|45/;
const NUMBER = createGlobalPattern(
  composePattern`${NUMBER_START}(?<value>\d\d?|${HOUR_WORD})(?<minutes>${MINUTES})?${NUMBER_END}`,
);

export function findNumbers(text: string): NumberToken[] {
  return findMatches(text, NUMBER).map((match) => {
    const { value = '', minutes } = match.groups ?? {};
    const minute = minutes === undefined ? null : Number(minutes.slice(-2));
    return { type: 'number', ...getSpan(match), value: parseNumber(value), minute };
  });
}

function formsDayRange(neighbor: Neighbor | null): boolean {
  if (neighbor?.token.type !== 'day') return false;
  const { token, gap } = neighbor;
  return token.form === 'numeric'
    ? /^(?:\. ?- ?|-)$/.test(gap)
    : token.form === 'monthName' && CONJUNCTION.test(gap);
}

/** Reads the number in "Friday 23", "Fri 7 - Sun 9 May", "3 & 10 July" or "7.-9.5.2027". */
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
  const isInRange = formsDayRange(previous) || formsDayRange(next);
  if (number.minute !== null || (weekday === null && !isInRange)) return null;
  const day = createDayOfMonthToken(number, number.value, context);
  if (day === null || weekday === null) return day;
  const startsRange =
    next?.token.type === 'day' && (RANGE_SEPARATOR.test(next.gap) || CONJUNCTION.test(next.gap));
  const precedesTime = next?.token.type === 'time' && !RANGE_SEPARATOR.test(next.gap);
  const isOnWeekday = getWeekday(day.date) === getWeekday(weekday.date);
  return startsRange || (isOnWeekday && (precedesTime || number.value > 12)) ? day : null;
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
      numberText: text.slice(token.index, token.endIndex),
      secondNextToken: tokens.at(index + 2) ?? null,
      textBefore: getTextBefore(text, token),
      textAfter: getTextAfter(text, token),
    };
    const resolvedToken = readDay(token, numberContext, context) ?? readHour(token, numberContext);
    if (resolvedToken !== null) resolvedTokens.push(resolvedToken);
  });
  return resolvedTokens;
}
