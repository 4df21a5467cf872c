import { composePattern, createGlobalPattern, findMatches } from '@/domain/pattern';
import { addDays, countDaysBetween, getWeekday } from '@/domain/time/date-value';
import {
  WEEKDAY_NAME,
  WEEKDAY_PREFIXES,
  WORD_AFTER_WEEKDAY_HOMONYM,
  WORD_BEFORE_WEEKDAY_HOMONYM,
} from '@/extraction/lexicon/date-words';
import { getUpcomingWeekday } from '@/extraction/parsers/dates/calendar';
import type { DateContext } from '@/extraction/parsers/dates/date-phrase';
import {
  createDayToken,
  getSpan,
  getTextAfter,
  getTextBefore,
  type DayToken,
} from '@/extraction/parsers/dates/date-token';
import { parseNumber } from '@/extraction/parsers/dates/number-words';

const MONDAY = 1;

const PREFIX =
  /(?:next|this) week(?: on|,)?|a week (?:on|from)|(?:this )?(?:up)?coming|this|next|last/;
const SUFFIX = /(?:of )?(?:next|this) week|after next|week|in (?:a|one|two|three|\d) weeks?/;
/** "The first Monday" and "Easter Monday" are not the upcoming Monday. */
const QUALIFIER = /\b(?:first|second|third|fourth|easter) /;
const WEEKDAY = createGlobalPattern(
  composePattern`\b(?:(?<prefix>${PREFIX}) )?(?<name>${WEEKDAY_NAME})(?<!${QUALIFIER}\w+)(?:,? (?<suffix>${SUFFIX}))?\b`,
);

// "sat", "sun" and "wed" are also ordinary words.
const HOMONYM = /^(?:sat|sun|wed|mon)$/i;
const HOMONYM_BEFORE = composePattern`(?:${WORD_BEFORE_WEEKDAY_HOMONYM} |[a-z]')$`;
const HOMONYM_AFTER = composePattern`^[ -]${WORD_AFTER_WEEKDAY_HOMONYM}`;

function isHomonym(text: string, match: RegExpExecArray): boolean {
  if (!HOMONYM.test(match[0])) return false;
  const span = getSpan(match);
  return (
    HOMONYM_BEFORE.test(getTextBefore(text, span)) || HOMONYM_AFTER.test(getTextAfter(text, span))
  );
}

/** Returns the date, followed by its alternatives. Weeks start on Monday. */
function listWeekdayCandidates(weekday: number, modifier: string, referenceDate: string): string[] {
  const upcomingDate = getUpcomingWeekday(referenceDate, weekday);
  const followingDate = addDays(upcomingDate, 7);
  if (modifier === 'last') return [addDays(upcomingDate, -7)];
  if (/^(?:a )?week|after next/.test(modifier)) return [followingDate];
  if (modifier.startsWith('in ')) {
    // The weeks count from this week's occurrence, or from the upcoming one.
    const dayCount = 7 * (parseNumber(modifier.slice(3)) || 1);
    const thisWeekDate = getUpcomingWeekday(
      getUpcomingWeekday(addDays(referenceDate, -6), MONDAY),
      weekday,
    );
    return [...new Set([thisWeekDate, upcomingDate])].map((date) => addDays(date, dayCount));
  }
  if (!modifier.includes('next')) {
    return upcomingDate === referenceDate ? [upcomingDate, followingDate] : [upcomingDate];
  }
  const nextWeekDate = getUpcomingWeekday(
    getUpcomingWeekday(addDays(referenceDate, 1), MONDAY),
    weekday,
  );
  if (modifier.includes('week') || getWeekday(referenceDate) === weekday) return [nextWeekDate];
  if (nextWeekDate !== upcomingDate) return [nextWeekDate, upcomingDate];
  return countDaysBetween(referenceDate, upcomingDate) <= 2
    ? [upcomingDate, followingDate]
    : [upcomingDate];
}

/** Returns 0 for "Sunday" or "sun". */
export function parseWeekday(name: string): number {
  return WEEKDAY_PREFIXES.indexOf(name.slice(0, 3).toLowerCase());
}

/** Finds "Fri", "next Friday", "Friday next week" and "a week on Friday". */
export function findWeekdays(text: string, { referenceDate }: DateContext): DayToken[] {
  return findMatches(text, WEEKDAY)
    .filter((match) => !isHomonym(text, match))
    .map((match) => {
      const { prefix, name = '', suffix } = match.groups ?? {};
      const modifier = (suffix ?? prefix ?? '').toLowerCase();
      const weekday = parseWeekday(name);
      const [date, ...alternativeDates] = listWeekdayCandidates(weekday, modifier, referenceDate);
      return createDayToken(getSpan(match), 'weekday', date, { alternativeDates });
    });
}
