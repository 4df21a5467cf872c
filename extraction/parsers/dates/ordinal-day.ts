import { composePattern, createGlobalPattern, findMatches } from '@/domain/pattern';
import { MONTH_NAME, WEEKDAY_NAME } from '@/extraction/lexicon/date-words';
import {
  createDateInMonth,
  getMonthEnd,
  getOrdinalWeekday,
  getYear,
} from '@/extraction/parsers/dates/calendar';
import type { DateContext } from '@/extraction/parsers/dates/date-phrase';
import { createDayToken, getSpan, type DayToken } from '@/extraction/parsers/dates/date-token';
import { parseMonth } from '@/extraction/parsers/dates/month-name-date';
import { parseNumber } from '@/extraction/parsers/dates/number-words';
import { parseWeekday } from '@/extraction/parsers/dates/weekday';

const ORDINAL = /first|second|third|fourth|1st|2nd|3rd|4th|last/;
const MONTH = composePattern`${MONTH_NAME}(?: 20\d\d)?|(?:this|next|the|each|every) month`;
const ORDINAL_DAY = createGlobalPattern(
  composePattern`\b(?<ordinal>${ORDINAL}) (?:(?<weekdayName>${WEEKDAY_NAME})|(?<=last )day) (?:of|in) (?<monthText>${MONTH})\b`,
);

/** Returns the first day of each month that `monthText` can mean, in order. */
function listMonthStarts(monthText: string, referenceDate: string): string[] {
  if (/month$/i.test(monthText)) {
    const monthOffsets = /^next/i.test(monthText) ? [1] : /^this/i.test(monthText) ? [0] : [0, 1];
    return monthOffsets.flatMap((offset) => createDateInMonth(referenceDate, offset, 1) ?? []);
  }
  const [name, printedYear] = monthText.split(' ');
  const years = printedYear ? [printedYear] : [getYear(referenceDate), getYear(referenceDate) + 1];
  return years.map((year) => `${year}-${String(parseMonth(name)).padStart(2, '0')}-01`);
}

/** Finds "the first Monday of April", "the last Friday of the month" and "the last day of May". */
export function findOrdinalDays(text: string, { referenceDate }: DateContext): DayToken[] {
  return findMatches(text, ORDINAL_DAY).map((match) => {
    const { ordinal = '', weekdayName, monthText = '' } = match.groups ?? {};
    const dates = listMonthStarts(monthText, referenceDate).map((monthStart) =>
      weekdayName
        ? getOrdinalWeekday(monthStart, parseNumber(ordinal) || 'last', parseWeekday(weekdayName))
        : getMonthEnd(monthStart),
    );
    const date = dates.find((candidate) => candidate >= referenceDate) ?? dates[0];
    return createDayToken(
      getSpan(match),
      /month$/i.test(monthText) ? 'dayOfMonth' : 'monthName',
      date,
    );
  });
}
