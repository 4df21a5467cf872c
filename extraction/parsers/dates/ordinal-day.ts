import {
  createDateInMonth,
  getMonthEnd,
  getOrdinalWeekday,
  getYear,
} from '@/extraction/parsers/dates/calendar';
import { MONTH_NAME } from '@/extraction/parsers/dates/chrono-dates';
import type { DateContext } from '@/extraction/parsers/dates/date-phrase';
import { createDayToken, getSpan, type DayToken } from '@/extraction/parsers/dates/date-token';
import { parseMonth } from '@/extraction/parsers/dates/locale-months';
import { parseNumber } from '@/extraction/parsers/dates/number-words';
import { MASK } from '@/extraction/parsers/dates/token-mask';
import { parseWeekday, WEEKDAY_NAME } from '@/extraction/parsers/dates/weekday';
import { composePattern, createGlobalPattern, findMatches } from '@/extraction/parsers/pattern';

const ORDINAL = /first|second|third|fourth|1st|2nd|3rd|4th|last/;
const MONTH = composePattern` (?:of|in) (${MONTH_NAME}(?: 20\d\d)?|(?:this|next|the|each|every) month)\b`;
/** The lookahead skips the times in "the first Monday 1pm to 3pm of next month". */
const ORDINAL_DAY = createGlobalPattern(
  composePattern`\b(${ORDINAL}) (?:(${WEEKDAY_NAME})|(?<=last )day)(?:${MONTH}|(?= ${MASK}.{1,20}${MONTH}))`,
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
    const [, ordinal, weekdayName] = match;
    const monthText = match[3] ?? match[4];
    const dates = listMonthStarts(monthText, referenceDate).map((monthStart) =>
      weekdayName
        ? getOrdinalWeekday(monthStart, parseNumber(ordinal) || 'last', parseWeekday(weekdayName))
        : getMonthEnd(monthStart),
    );
    const date = dates.find((reading) => reading >= referenceDate) ?? dates[0];
    return createDayToken(
      getSpan(match),
      /month$/i.test(monthText) ? 'dayOfMonth' : 'monthName',
      date,
    );
  });
}
