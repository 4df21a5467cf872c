import { createFields, type LeafFields } from '@/domain/leaves/leaf-fields';
import type { LeafPeriod } from '@/domain/leaves/leaf-period';
import { getCurrentOccurrence, getRecurrence } from '@/domain/leaves/recurrence';
import { composePattern, createGlobalPattern, findMatches } from '@/domain/pattern';
import { addDays, getWeekday } from '@/domain/time/date-value';
import { DAYS_PER_WEEK } from '@/domain/time/week';
import { collectEntities, isOverlapping, type Entity } from '@/extraction/entities/entity';
import { hasLabel } from '@/extraction/entities/labels';
import { resolvePeriod } from '@/extraction/extractors/event/event-period';
import {
  createMention,
  getPrefix,
  getSuffix,
  type EventPlan,
} from '@/extraction/extractors/event/event-plan';
import type { Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import { MONTH_NAME, WEEKDAY_NAME } from '@/extraction/lexicon/date-words';
import { getMonthEnd, getUpcomingWeekday } from '@/extraction/parsers/dates/calendar';
import { isCalendarForm, type TextSpan } from '@/extraction/parsers/dates/date-phrase';
import { getSpan } from '@/extraction/parsers/dates/date-token';
import { parseDates } from '@/extraction/parsers/dates/parse-dates';
import { findHoursParts } from '@/extraction/parsers/hours/hours-parts';

const WEEKLY_WORDS =
  `every each weekly recurring week weeks sessions classes lessons weekdays mondays
  tuesdays wednesdays thursdays fridays saturdays sundays mornings afternoons evenings nights`.split(
    /\s+/,
  );
const DAY = composePattern`${WEEKDAY_NAME}s?\b\.?`;
const DAY_LIST = createGlobalPattern(
  composePattern`\b(?:${DAY}(?:(?:,? (?:and|&) | ?[,&/+-] ?| to | through )${DAY})*|weekdays?\b|(?<=every )weekend\b|[mtw](?:/(?:th|[twf]))+\b|mwf\b|tu?th\b)`,
);
const WEEKLY_PREFIX = /\b(?:every|each|weekly|every week)(?: on|:)? $/i;
const WEEKLY_SUFFIX = /^,? (?:\w+ings|nights|afternoons|weekly)\b/i;
/** "First Fridays" is monthly, and "closed Mondays" is no plan. */
const OTHER_PREFIX =
  /\b(?:first|second|third|fourth|last|this|next|\d(?:st|nd|rd|th)|other|alternate|closed|except|open|no \w+)(?: on)? $/i;
const WEEKLY_PAGE =
  /\b(?:(?:repeats?|meets|runs):? weekly|(?:every|each) week\b|(?:recurring|weekly|\d-week) (?:booking|class|course|session|lesson|meeting)|weekly$|\d+ weeks (?:from|starting))/im;
const START_PREFIX = /\b(?:start|begin|from|first)[\w ]{0,12}:? $/i;
const TIME_SUFFIX = /^(?: \w+s)?[ ,·•|@-]*(?:at |from )?(?:\d|noon)/i;
const COURSE_LENGTH = composePattern`\b(?<![:.])(?<count>\d\d?)[ -](?:week(?:s?|ly)\b(?! ago| before)|${WEEKDAY_NAME}s|(?<sessions>sessions|classes|lessons))`;
const MONTH_SPAN = composePattern`\b(?:(?:in|(?<first>${MONTH_NAME}) ?(?:-|to|through)|(?<until>until|through)(?: the end of)?) ?(?<last>${MONTH_NAME}))\b(?! \d\d?\b)`;
const SKIPPED_DAY = /\b(?:no \w+|break|half term)\b[^.]*$/i;
const NEXT_WEEK_START = /\b(?:start\w*|begin\w*|from) next week\b/i;

export type WeeklyFields = LeafPeriod & Pick<LeafFields<'event'>, 'repeatWeekdays' | 'repeatUntil'>;

/** Weekdays as printed in one place. 0 is Sunday. */
type WeeklyDays = Entity & { weekdays: number[] };

function listDayGroups({ text }: Paragraph): (TextSpan & { weekdays: number[] })[] {
  return findMatches(text, DAY_LIST).map((match) => ({
    ...getSpan(match),
    weekdays: findHoursParts(match[0].toLowerCase()).flatMap(({ days = [] }) => days),
  }));
}

/** Returns the printed first and last day of a course: a range, two labelled dates or "May to July". */
function findCourseDates({ text, dates, dateContext }: ScreenDocument): (string | undefined)[] {
  const mentions = dates
    .map(createMention)
    .filter((mention) => mention.role !== 'unrelated' && !SKIPPED_DAY.test(getPrefix(mention)));
  const days = mentions.filter(({ dateForm }) => isCalendarForm(dateForm));
  const first = days.find(({ role }) => role !== 'end');
  // "Friday until 25 June" is one range, like "2 March - 20 April".
  const weekdayRange = mentions.find(
    (item) => item.dateForm === 'weekday' && MONTH_NAME.test(item.text),
  );
  const lastDate =
    first?.endDate ?? weekdayRange?.endDate ?? days.find(({ role }) => role === 'end')?.date;
  const months = days.length === 0 ? MONTH_SPAN.exec(text)?.groups : undefined;
  if (!months) return [first?.date ?? undefined, lastDate ?? undefined];
  const [range] = parseDates(`1 ${months.first ?? months.last} - 28 ${months.last}`, dateContext);
  const monthEnd = range?.endDate ? getMonthEnd(`${range.endDate.slice(0, 8)}01`) : undefined;
  return [months.until ? undefined : (range?.date ?? undefined), monthEnd];
}

/** Finds "every Mon & Wed" and "Tuesdays", or any weekday on a page that says "weekly" or spans several weeks. */
export function findWeeklyDays(document: ScreenDocument): WeeklyDays[] {
  const { text, dates, lines, words } = document;
  // Most screenshots fail this test, which is cheaper than the search.
  const hasSpan = dates.some((date) => date.endDate !== null || hasLabel(date, 'end'));
  if (!hasSpan && !WEEKLY_WORDS.some((word) => words.has(word))) return [];
  const groups = collectEntities(document, listDayGroups);
  const isWeekly = WEEKLY_PAGE.test(text);
  if (groups.length === 0 && !isWeekly) return [];
  const calendarDates = dates.filter(({ dateForm }) => isCalendarForm(dateForm));
  const [firstDate, lastDate] = calendarDates.length > 0 ? findCourseDates(document) : [];
  const isCourse =
    !!firstDate &&
    (lastDate ? lastDate > addDays(firstDate, DAYS_PER_WEEK) : COURSE_LENGTH.test(text));

  function isRepeating(group: WeeklyDays): boolean {
    const [prefix, suffix] = [getPrefix(group), getSuffix(group)];
    const hasCue = WEEKLY_PREFIX.test(prefix || `${lines[group.line.index - 1]?.text} `);
    const isPlural = /days/i.test(group.text) || WEEKLY_SUFFIX.test(suffix);
    if (OTHER_PREFIX.test(prefix)) return false;
    if (!hasCue && !isPlural && calendarDates.some((date) => isOverlapping(date, group)))
      return false;
    // Beside one date, "Jazz Fridays" names a series, and another weekday advertises another event.
    if (firstDate && !lastDate && !isCourse && !START_PREFIX.test(getPrefix(calendarDates[0])))
      return (
        group.weekdays.includes(getWeekday(firstDate)) &&
        (hasCue || isWeekly || (isPlural && TIME_SUFFIX.test(suffix)))
      );
    if (hasCue || isPlural || isWeekly) return true;
    // Several days that include a weekend are opening hours.
    const isSchedule =
      group.weekdays.length > 1
        ? group.weekdays.every((day) => day > 0 && day < 6)
        : !/\w $/.test(prefix);
    return isCourse && isSchedule && dates.some(({ time }) => time);
  }

  const repeating = groups.filter(isRepeating);
  const isOnFirstDate = repeating.length === 0 && isWeekly && firstDate;
  return isOnFirstDate ? [{ ...calendarDates[0], weekdays: [getWeekday(firstDate)] }] : repeating;
}

/** Counts "8 weeks" or "6 sessions" from `firstDate`. */
function computeLastDate(text: string, firstDate: string, weekdays: number[]): string | undefined {
  const { count, sessions } = COURSE_LENGTH.exec(text)?.groups ?? {};
  if (!Number(count)) return undefined;
  const lastIndex = Number(count) * (sessions ? 1 : weekdays.length) - 1;
  const firstWeek = weekdays.map((weekday) => getUpcomingWeekday(firstDate, weekday)).sort();
  const weekCount = Math.floor(lastIndex / weekdays.length);
  return addDays(firstWeek[lastIndex % weekdays.length], DAYS_PER_WEEK * weekCount);
}

/** Returns the next occurrence of a weekly plan with its rule, or null for a single event. */
export function findWeeklyFields(document: ScreenDocument, plan: EventPlan): WeeklyFields | null {
  const repeatWeekdays = [
    ...new Set(findWeeklyDays(document).flatMap(({ weekdays }) => weekdays)),
  ].sort();
  if (repeatWeekdays.length === 0) return null;
  const { text, dateContext, input } = document;
  const nextMonday = getUpcomingWeekday(addDays(dateContext.referenceDate, 1), 1);
  const [
    firstDate = NEXT_WEEK_START.test(text) ? nextMonday : undefined,
    lastDate = firstDate && computeLastDate(text, firstDate, repeatWeekdays),
  ] = findCourseDates(document);
  const time = plan.times.find(({ mention }) => mention)?.mention ?? null;
  const session = { ...plan, day: null, time, end: plan.end?.date ? null : plan.end };
  const period = resolvePeriod(session, document, firstDate ?? dateContext.referenceDate);
  const repeatUntil = lastDate ? { ...period.start, date: lastDate, time: null } : null;
  const fields = createFields('event', { ...period, repeatWeekdays, repeatUntil });
  const recurrence = getRecurrence({ kind: 'event', fields });
  return (
    recurrence && {
      ...getCurrentOccurrence(recurrence, input.capturedAt),
      repeatWeekdays,
      repeatUntil,
    }
  );
}
