import { createFields, type LeafFields } from '@/domain/leaves/leaf-fields';
import { getCurrentOccurrence, getRecurrence } from '@/domain/leaves/recurrence';
import { composePattern } from '@/domain/pattern';
import { addDays, getWeekday } from '@/domain/time/date-value';
import { DAYS_PER_WEEK } from '@/domain/time/week';
import { hasLabel } from '@/extraction/entities/labels';
import type { DateMention } from '@/extraction/extractors/event/date-role';
import { resolvePeriod } from '@/extraction/extractors/event/event-period';
import type { EventPlan } from '@/extraction/extractors/event/event-plan';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { WEEKDAY_NAME } from '@/extraction/lexicon/date-words';
import { getUpcomingWeekday } from '@/extraction/parsers/dates/calendar';
import { isCalendarForm } from '@/extraction/parsers/dates/date-phrase';
import { getSpan, getTextAfter } from '@/extraction/parsers/dates/date-token';
import { findHoursParts } from '@/extraction/parsers/hours/hours-parts';

const DAY = composePattern`${WEEKDAY_NAME}s?\b`;
const NEXT_DAY = composePattern`(?:,? and | ?[,&/+-] ?| to )${DAY}`;
const DAY_LIST = composePattern`${DAY}${NEXT_DAY}*|weekdays?\b`;
/** "First Fridays" is monthly, and "closed Mondays" is no plan. */
const OTHER_QUALIFIER =
  /\b(?:first|second|third|fourth|last|\d\w\w|other|alternate|closed|except|open|no \w+)(?: on)? /;
const WEEKLY_DAYS = composePattern`(?<cue>\b(?:every|each|weekly on|every week on) )(?<days>${DAY_LIST})|\b(?<!${OTHER_QUALIFIER})(?=(?:${DAY}(?:,| and| &) )*[a-z]{3,6}day(?:s| \w+ings| nights)\b|[^\n]{3,30} weekly\b)(?<pluralDays>${DAY_LIST})`;
const DAY_INITIALS = /\b(?:[mtw](?:\/(?:th|[twf]))+|mwf|tu?th)\b/;
const LEADING_DAYS = composePattern`(?<=^|\n)${DAY_LIST}|(?<=[:·•|] )${DAY}${NEXT_DAY}+|${DAY_INITIALS}`;
const WEEKLY =
  /\b(?:repeats?:? weekly|every week|recurring (?:booking|class|session))\b|^weekly$/im;
const COURSE_LENGTH = composePattern`\b(?<![:.])(?<count>\d\d?)[ -](?:weeks?\b(?! ago| before)|${WEEKDAY_NAME}s|(?<sessions>sessions|classes|lessons))`;
const NEXT_WEEK_START = /\b(?:start\w*|begin\w*|from) next week\b/i;

type WeeklyFields = Pick<LeafFields<'event'>, 'start' | 'end' | 'repeatWeekdays' | 'repeatUntil'>;

/** Expands "Fri-Mon", "Tue & Thu" or "weekdays". 0 is Sunday. */
function parseWeekdays(text = ''): number[] {
  return findHoursParts(text.toLowerCase())
    .flatMap(({ days = [] }) => days)
    .sort();
}

/** Reads days without "every" or a plural, which repeat on a page that says so or spans several weeks. */
function findUnmarkedWeekdays({ text, dates }: ScreenDocument): number[] {
  const calendarDates = dates.filter(({ dateForm }) => isCalendarForm(dateForm));
  const [first] = calendarDates;
  const lastDate = first?.endDate ?? calendarDates.find((date) => hasLabel(date, 'end'))?.date;
  const isCourse =
    first?.date &&
    lastDate &&
    lastDate > addDays(first.date, DAYS_PER_WEEK) &&
    dates.some(({ time }) => time);
  const isWeekly = WEEKLY.test(text);
  if (!isWeekly && !isCourse) return [];
  const otherText = calendarDates.reduce((rest, date) => rest.replace(date.text, ''), text);
  const weekdays = parseWeekdays(LEADING_DAYS.exec(otherText)?.[0]);
  if (isWeekly) return weekdays.length === 0 && first?.date ? [getWeekday(first.date)] : weekdays;
  // Several days that include a weekend are opening hours.
  return weekdays.length === 1 || weekdays.every((day) => day > 0 && day < 6) ? weekdays : [];
}

/** Reads "every Mon & Wed" or "Tuesdays 6pm". Returns no weekday for a single event. */
export function findRepeatWeekdays(document: ScreenDocument): number[] {
  const { text, dates } = document;
  const match = /day(?: \w+)?s\b|every|each|weekly/i.test(text) ? WEEKLY_DAYS.exec(text) : null;
  if (match === null) return findUnmarkedWeekdays(document);
  const calendarDates = dates.filter(({ dateForm }) => isCalendarForm(dateForm));
  const { days, pluralDays } = match.groups ?? {};
  // "Jazz Fridays" with one date is the name of a series.
  const isSeriesName =
    days === undefined &&
    calendarDates.length === 1 &&
    calendarDates[0].endDate === null &&
    !/^(?: \w+s)?[ ,·•|@-]*(?:(?:at )?(?:\d|noon)|from |start|begin)/i.test(
      getTextAfter(text, getSpan(match)),
    );
  return isSeriesName ? [] : parseWeekdays(days ?? pluralDays);
}

/** Counts "8 weeks" or "6 sessions" from `firstDate`. */
function computeLastDate(text: string, firstDate: string, weekdays: number[]): string | null {
  const { count, sessions } = COURSE_LENGTH.exec(text)?.groups ?? {};
  if (!Number(count)) return null;
  const lastIndex = Number(count) * (sessions ? 1 : weekdays.length) - 1;
  const firstWeek = weekdays.map((weekday) => getUpcomingWeekday(firstDate, weekday)).sort();
  const weekCount = Math.floor(lastIndex / weekdays.length);
  return addDays(firstWeek[lastIndex % weekdays.length], DAYS_PER_WEEK * weekCount);
}

/** Returns the next occurrence of a weekly plan with its rule, or null for a single event. */
export function findWeeklyFields(
  document: ScreenDocument,
  mentions: DateMention[],
  plan: EventPlan,
): WeeklyFields | null {
  const repeatWeekdays = findRepeatWeekdays(document);
  if (repeatWeekdays.length === 0) return null;
  const relevantMentions = mentions.filter(({ role }) => role !== 'unrelated');
  const dates = relevantMentions.filter(({ dateForm }) => isCalendarForm(dateForm));
  const first = dates.find(({ role }) => role !== 'end');
  const time = plan.time ?? relevantMentions.find((mention) => mention.time !== null) ?? null;
  const { text, dateContext } = document;
  const nextMonday = getUpcomingWeekday(addDays(dateContext.referenceDate, 1), 1);
  const firstDate = first?.date ?? (NEXT_WEEK_START.test(text) ? nextMonday : null);
  const date = firstDate ?? dateContext.referenceDate;
  const period = resolvePeriod({ ...plan, day: null, time, end: null }, document, date);
  // "Friday until 25 June" is one range, like "2 March - 20 April".
  const range = relevantMentions.find(
    ({ endDate }) => endDate && endDate > addDays(date, 2 * DAYS_PER_WEEK),
  );
  const lastDate =
    first?.endDate ??
    range?.endDate ??
    dates.find(({ role }) => role === 'end')?.date ??
    (firstDate && computeLastDate(text, firstDate, repeatWeekdays));
  const repeatUntil = lastDate === null ? null : { ...period.start, date: lastDate, time: null };
  const fields = createFields('event', { ...period, repeatWeekdays, repeatUntil });
  const recurrence = getRecurrence({ kind: 'event', fields });
  if (recurrence === null) return null;
  return {
    ...getCurrentOccurrence(recurrence, document.input.capturedAt),
    repeatWeekdays,
    repeatUntil,
  };
}
