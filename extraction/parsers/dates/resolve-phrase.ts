import { addDays } from '@/domain/time/date-value';
import { formatMinutes, NOON_MINUTES, parseMinutes } from '@/extraction/parsers/dates/clock-time';
import type { DateContext, DatePhrase } from '@/extraction/parsers/dates/date-phrase';
import { hasTag, type ClockTime, type DateToken } from '@/extraction/parsers/dates/date-token';
import { resolvePrintedZone } from '@/extraction/parsers/dates/printed-zone';
import { resolveDays } from '@/extraction/parsers/dates/resolve-day';

/** A plan that started this recently is still today's. */
const MAX_ELAPSED_MINUTES = 120;
const NIGHT_END_MINUTES = 5 * 60;
/** An ambiguous time falls in the twelve hours from this one, as in "11 to 4 in the afternoon". */
const FIRST_HOURS: Record<string, number> = { morning: 0, afternoon: 9, evening: 12, night: 17 };
const PERIODS = Object.keys(FIRST_HOURS);

type ResolvedTimes = Pick<DatePhrase, 'time' | 'endTime' | 'isMeridiemMissing'>;

/** Returns the minutes from `start` to `end` on the 12-hour clock. */
function getHalfDayDistance(start: ClockTime, end: ClockTime): number {
  return (end.minutes - start.minutes + 2 * NOON_MINUTES) % NOON_MINUTES || NOON_MINUTES;
}

/** Returns the interpretation of an ambiguous time that falls in `period`. */
function applyPeriod(minutes: number, period: string): number {
  const firstMinutes = 60 * FIRST_HOURS[period];
  return firstMinutes + ((minutes - firstMinutes + 2 * NOON_MINUTES) % NOON_MINUTES);
}

/** A time without am or pm takes it from the other end of its range, or from the period. */
function resolveTimes(
  times: ClockTime[],
  period: string | undefined,
  prefers24Hours: boolean,
): ResolvedTimes {
  const [start, end] = [times.at(0), times.at(1)];
  if (!start) return { time: null, endTime: null, isMeridiemMissing: false };
  const is24Hour =
    (prefers24Hours && !period) || times.some(({ notation }) => notation === '24Hour');
  let startMinutes = start.minutes;
  if (start.notation !== 'meridiem' && end?.notation === 'meridiem') {
    startMinutes = end.minutes - getHalfDayDistance(start, end) + 2 * NOON_MINUTES;
  } else if (start.notation === 'ambiguous' && !is24Hour && period) {
    startMinutes = applyPeriod(start.minutes, period);
  }
  const isEndInferred = end?.notation === 'ambiguous' && !is24Hour;
  const endMinutes = isEndInferred ? startMinutes + getHalfDayDistance(start, end) : end?.minutes;
  return {
    time: formatMinutes(startMinutes),
    endTime: endMinutes === undefined ? null : formatMinutes(endMinutes),
    isMeridiemMissing:
      !period && !is24Hour && times.every(({ notation }) => notation === 'ambiguous'),
  };
}

/** Returns the days to add for "tonight at 1", and for "Friday 9am" written on Friday afternoon. */
function countSkippedDays(phrase: DatePhrase, isNight: boolean, context: DateContext): number {
  if (phrase.time === null || phrase.endDate !== null) return 0;
  const minutes = parseMinutes(phrase.time);
  if (minutes < NIGHT_END_MINUTES && (isNight || /midnight/i.test(phrase.text))) return 1;
  if (phrase.dateForm !== 'weekday' || phrase.date !== context.referenceDate) return 0;
  const latestMinutes = phrase.isMeridiemMissing ? applyPeriod(minutes, 'evening') : minutes;
  return latestMinutes + MAX_ELAPSED_MINUTES < parseMinutes(context.referenceTime) ? 7 : 0;
}

/** `parts` are the days, times and zones of one phrase, and `words` are its tokens from the lexer. */
export function resolvePhrase(
  parts: DateToken[],
  words: DateToken[],
  wholeText: string,
  context: DateContext,
): DatePhrase {
  const values = parts.filter((part) => hasTag(part, 'Day', 'Time', 'Moment'));
  const days = values.flatMap((part) => (hasTag(part, 'Time') ? [] : (part.day ?? [])));
  const times = values.flatMap((part) => (hasTag(part, 'Day') ? [] : (part.time ?? [])));
  const day = resolveDays(days, context);
  // A leading period can belong to a name, as in "Quiz night, Friday 8pm", so the span omits it.
  const { index } = values[0];
  const { endIndex } = parts[parts.length - 1];
  const text = wholeText.slice(index, endIndex);
  const period = words.flatMap(({ tags }) => tags).find((tag) => PERIODS.includes(tag));
  const zone = parts.find((part) => hasTag(part, 'PrintedZone'))?.word;
  const phrase = {
    index,
    endIndex,
    text,
    date: day?.date ?? null,
    dateForm: day?.form ?? null,
    hasYear: day?.year !== undefined,
    isWeekdayConfirmed: day?.isWeekdayConfirmed ?? false,
    isGarbled: [...words, ...parts].some((token) => hasTag(token, 'Misspelled')),
    alternativeDates: day?.alternativeDates ?? [],
    endDate: day?.endDate ?? null,
    timeZone: zone
      ? resolvePrintedZone(zone, day?.date ?? context.referenceDate, context.timeZone)
      : null,
    ...resolveTimes(times, period, Boolean(context.isForeignText) && /\d ?[:h]/i.test(text)),
  };
  const dayCount = countSkippedDays(phrase, period === 'night', context);
  if (!day || dayCount === 0) return phrase;
  return { ...phrase, date: addDays(day.date, dayCount), alternativeDates: [day.date] };
}
