import { addDays, countDaysBetween, getMonthStart, getWeekday } from '@/domain/time/date-value';
import { DAYS_PER_WEEK } from '@/domain/time/week';
import { getLocaleRegion } from '@/extraction/parsers/locale-region';

// Hermes has no Intl.Locale, so these lists stand in for its week data. Other regions use Monday.
const SUNDAY_FIRST_REGIONS =
  'BR CA CO HK ID IL IN JP KE KR MX PE PH PK PR PT SA SG TH TW US VE ZA'.split(' ');
const SATURDAY_FIRST_REGIONS = 'AF BH DZ EG IQ IR JO KW LY OM QA SD SY'.split(' ');

function getFirstWeekday(locale: string): number {
  const region = getLocaleRegion(locale);
  if (SUNDAY_FIRST_REGIONS.includes(region)) return 0;
  return SATURDAY_FIRST_REGIONS.includes(region) ? 6 : 1;
}

/** Returns the whole weeks that cover a month, including days of the adjacent months. */
export function listCalendarWeeks(monthStart: string, locale: string): string[][] {
  const leadingDayCount =
    (getWeekday(monthStart) - getFirstWeekday(locale) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const firstDate = addDays(monthStart, -leadingDayCount);
  const dayCount = countDaysBetween(firstDate, getMonthStart(monthStart, 1));
  return Array.from({ length: Math.ceil(dayCount / DAYS_PER_WEEK) }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) =>
      addDays(firstDate, weekIndex * DAYS_PER_WEEK + dayIndex),
    ),
  );
}
