import {
  addDays,
  createDateValue,
  getMonthStart,
  type TimeContext,
} from '@/domain/time/date-value';
import { DAYS_PER_WEEK, getCurrentWeek } from '@/domain/time/week';
import { parseDates } from '@/extraction/parsers/dates/parse-dates';

/** Calendar days, both inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
  /** The words of the question that gave it. */
  text: string;
}

const NAMED_PERIOD = /\b(?:(this|next|last|the)(?: coming)? (weekend|week|month)|weekend)\b/;
const NAMED_MONTH =
  /\b(?:in|during|for|this) ((?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*(?: \d{4})?)\b(?! \d)/;
const UPCOMING_PERIOD = /\bnext (\d\d?|two|three|four|few|couple)(?: of)? (day|week)s\b/;
const COUNT_WORDS: Record<string, number | undefined> = {
  two: 2,
  three: 3,
  four: 4,
  few: 3,
  couple: 3,
};
const PERIOD_OFFSETS: Record<string, number | undefined> = { last: -1, next: 1 };
const PAST_TENSE = /\b(?:did|was|were|happened)\b/;
const WEEKLY_DAYS = /^(?:on |the |this )?(?:[a-z]+day|weekend)$/;
const MONTHS_PER_YEAR = 12;
const DAYS_FROM_MONDAY_TO_SATURDAY = 5;

function createMonthRange(date: string, monthOffset: number, text: string): DateRange {
  const endDate = addDays(getMonthStart(date, monthOffset + 1), -1);
  return { startDate: getMonthStart(date, monthOffset), endDate, text };
}

function findParsedDays(text: string, time: TimeContext): DateRange | null {
  const today = createDateValue(time.now, time.timeZone);
  const context = { ...time, referenceDate: today.date, referenceTime: today.time };
  const phrase = parseDates(text, context).find(({ date }) => date !== null);
  if (!phrase?.date) return null;
  return { startDate: phrase.date, endDate: phrase.endDate ?? phrase.date, text: phrase.text };
}

function findNamedMonth(text: string, time: TimeContext): DateRange | null {
  const match = NAMED_MONTH.exec(text);
  const firstDay = match && findParsedDays(`1 ${match[1]}`, time);
  return firstDay && createMonthRange(firstDay.startDate, 0, match[0]);
}

function findNamedPeriod(text: string, time: TimeContext): DateRange | null {
  const match = NAMED_PERIOD.exec(text);
  if (match === null) return null;
  const [matchedText, determiner, unit = 'weekend'] = match;
  const offset = PERIOD_OFFSETS[determiner] ?? 0;
  if (unit === 'month') {
    return createMonthRange(createDateValue(time.now, time.timeZone).date, offset, matchedText);
  }
  const monday = addDays(getCurrentWeek(time).startDate, offset * DAYS_PER_WEEK);
  const startDate = unit === 'week' ? monday : addDays(monday, DAYS_FROM_MONDAY_TO_SATURDAY);
  return { startDate, endDate: addDays(monday, DAYS_PER_WEEK - 1), text: matchedText };
}

function findUpcomingPeriod(text: string, time: TimeContext): DateRange | null {
  const match = UPCOMING_PERIOD.exec(text);
  if (match === null) return null;
  const [matchedText, countText, unit] = match;
  const count = COUNT_WORDS[countText] ?? Number(countText);
  const startDate = createDateValue(time.now, time.timeZone).date;
  const endDate = addDays(startDate, unit === 'week' ? count * DAYS_PER_WEEK : count);
  return { startDate, endDate, text: matchedText };
}

/** Returns the latest "Saturday" or "April" that has begun, where the date parser gives the next one. */
function moveToPast(range: DateRange, today: string): DateRange {
  const { startDate, endDate, text } = range;
  if (startDate <= today) return range;
  if (NAMED_MONTH.test(text)) return createMonthRange(startDate, -MONTHS_PER_YEAR, text);
  if (!WEEKLY_DAYS.test(text)) return range;
  return {
    startDate: addDays(startDate, -DAYS_PER_WEEK),
    endDate: addDays(endDate, -DAYS_PER_WEEK),
    text,
  };
}

/** Finds "in April", "on Friday" or "this weekend" in lower-case `text`. */
export function findDateRange(text: string, time: TimeContext): DateRange | null {
  const range =
    findNamedMonth(text, time) ??
    findUpcomingPeriod(text, time) ??
    findParsedDays(text, time) ??
    findNamedPeriod(text, time);
  if (range === null || !PAST_TENSE.test(text)) return range;
  return moveToPast(range, createDateValue(time.now, time.timeZone).date);
}
