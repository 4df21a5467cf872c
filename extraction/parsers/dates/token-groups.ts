import { composePattern } from '@/domain/pattern';
import { addDays, getWeekday } from '@/domain/time/date-value';
import { CONNECTING_WORD, RESCHEDULING_VERB } from '@/extraction/lexicon/date-words';
import { getUpcomingWeekday } from '@/extraction/parsers/dates/calendar';
import { isNamedForm, type TextSpan } from '@/extraction/parsers/dates/date-phrase';
import {
  getTextBefore,
  getTextBetween,
  RANGE_SEPARATOR,
  type DateToken,
  type DayPeriod,
  type DayToken,
  type TimeToken,
} from '@/extraction/parsers/dates/date-token';

/** The tokens of one phrase. A second day or time is the end of a range. */
export interface TokenGroup extends TextSpan {
  days: DayToken[];
  times: TimeToken[];
  period: DayPeriod | null;
}

const MAX_GAP_LENGTH = 24;
/** Includes the characters that a bullet is misread as. */
const PUNCTUATION = /(?:[ ,:·•|@()«»*+/⋅∙★-]|(?<= )[.Il](?= ))*/;
const CONNECTOR = composePattern`^${PUNCTUATION}(?:${CONNECTING_WORD}${PUNCTUATION}){0,2}$`;
const SAME_DAY_GAP = /^\.?[ ,·•«»+⋅∙|/*★(-]*(?:the )?$/i;
const RESCHEDULING = composePattern`${RESCHEDULING_VERB} (?:\w+ ){0,3}from $`;

/** Selects the reading of `day` that falls on the weekday of `namedDay`, or marks the conflict. */
function applyWeekday(day: DayToken, namedDay: DayToken): DayToken {
  const weekday = getWeekday(namedDay.date);
  const date = [day.date, ...day.fallbackDates].find((candidate) =>
    namedDay.form === 'weekday' ? getWeekday(candidate) === weekday : candidate === namedDay.date,
  );
  if (date !== undefined) {
    // A weekday that selects another year can be a misprint, or stand beside a misread day.
    const isAmbiguous = day.form === 'monthName' && date !== day.date;
    return {
      ...day,
      date,
      alternativeDates: isAmbiguous ? [day.date] : [],
      isWeekdayConfirmed: true,
    };
  }
  if (namedDay.form === 'relative') return day;
  return { ...day, alternativeDates: [getUpcomingWeekday(addDays(day.date, -3), weekday)] };
}

/** Merges the two tokens of "Friday 14 March", "14 March (Fri)" or "Tomorrow, 14 March". */
export function mergeWeekdays(tokens: DateToken[], text: string): DateToken[] {
  const mergedTokens: DateToken[] = [];
  for (const [index, token] of tokens.entries()) {
    const [previous, next] = [mergedTokens.at(-1), tokens.at(index + 1)];
    // In "Fri 4 Jun Mon 7 Jun", the first date has its weekday, so "Mon" starts the second.
    const startsNextDate =
      previous !== tokens[index - 1] &&
      next?.type === 'day' &&
      token.type === 'day' &&
      isSameDay(token, next, text);
    if (
      previous?.type !== 'day' ||
      token.type !== 'day' ||
      !isSameDay(previous, token, text) ||
      startsNextDate
    ) {
      mergedTokens.push(token);
      continue;
    }
    const day = isNamedForm(token.form)
      ? applyWeekday(previous, token)
      : applyWeekday(token, previous);
    const endIndex = token.endIndex + Number(text[token.endIndex] === ')');
    mergedTokens.splice(-1, 1, { ...day, index: previous.index, endIndex });
  }
  return mergedTokens;
}

function isSameDay(first: DayToken, second: DayToken, text: string): boolean {
  const gap = getTextBetween(text, first, second);
  if (!SAME_DAY_GAP.test(gap)) return false;
  if (!isNamedForm(second.form)) return isNamedForm(first.form);
  return !/[.-]/.test(gap) && (!isNamedForm(first.form) || first.date === second.date);
}

function continuesRange(group: TokenGroup, gap: string, text: string): boolean {
  const textBefore = getTextBefore(text, group);
  if (RANGE_SEPARATOR.test(gap)) return !RESCHEDULING.test(textBefore);
  return (
    /^ and $/i.test(gap) && /\bbetween /i.test(textBefore + text.slice(group.index, group.endIndex))
  );
}

function canJoin(group: TokenGroup, token: DateToken, text: string): boolean {
  const gap = getTextBetween(text, group, token);
  if (gap.length > MAX_GAP_LENGTH) return false;
  if (token.type === 'period') return CONNECTOR.test(gap);
  // In "3 May. 10:00", the full stop ends an abbreviation.
  if (gap === '. ' && token.type === 'time' && token.endIndex === text.length)
    return group.times.length === 0;
  const [sameTypeTokens, otherTokens] =
    token.type === 'day' ? [group.days, group.times] : [group.times, group.days];
  if (sameTypeTokens.length !== 1) return sameTypeTokens.length === 0 && CONNECTOR.test(gap);
  if (continuesRange(group, gap, text)) return true;
  // Romance languages use one word for "at" and "to": "de 19h à 22h".
  if (gap === ' at ' && sameTypeTokens[0].endIndex === group.endIndex) return true;
  if (token.type === 'day' && /^ ?(?:&|and) ?$/i.test(gap)) {
    return addDays(token.date, -1).slice(8) === group.days[0].date.slice(8);
  }
  // The second time of "Fri 9am - Sun 6pm" follows the end day, not the separator.
  return (
    otherTokens.length === 2 &&
    sameTypeTokens[0].index < otherTokens[1].index &&
    otherTokens[1].endIndex === group.endIndex &&
    CONNECTOR.test(gap)
  );
}

export function groupTokens(tokens: DateToken[], text: string): TokenGroup[] {
  const groups: TokenGroup[] = [];
  for (const token of tokens) {
    let group = groups.at(-1);
    if (group === undefined || !canJoin(group, token, text)) {
      group = { index: token.index, endIndex: token.endIndex, days: [], times: [], period: null };
      groups.push(group);
    }
    // A leading period can belong to a name, as in "Quiz night, Friday 8pm", so the span omits it.
    if (group.days.length + group.times.length === 0) group.index = token.index;
    group.endIndex = token.endIndex;
    if (token.type === 'day') group.days.push(token);
    if (token.type === 'time') group.times.push(token);
    if (token.type === 'period') group.period ??= token.period;
  }
  return groups.filter(({ days, times }) => days.length + times.length > 0);
}
