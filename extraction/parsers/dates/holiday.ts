import { composePattern, findMatches } from '@/domain/pattern';
import { addDays } from '@/domain/time/date-value';
import { WEEKDAY_NAME } from '@/extraction/lexicon/date-words';
import {
  getOrdinalWeekday,
  getUpcomingWeekday,
  getYear,
  MAX_PAST_DAYS,
} from '@/extraction/parsers/dates/calendar';
import type { DateContext } from '@/extraction/parsers/dates/date-phrase';
import {
  createDayToken,
  getSpan,
  getTextAfter,
  getTextBefore,
  type DayToken,
} from '@/extraction/parsers/dates/date-token';
import { MASK } from '@/extraction/parsers/dates/token-mask';
import { getLocaleRegion } from '@/extraction/parsers/locale-region';

const [SUNDAY, MONDAY, THURSDAY] = [0, 1, 4];

const HOLIDAYS: [name: RegExp, getDate: (year: number, locale: string) => string][] = [
  [/new year'?s day/, (year) => `${year}-01-01`],
  [/valentine'?s(?: day)?/, (year) => `${year}-02-14`],
  [/st\.? patrick'?s day/, (year) => `${year}-03-17`],
  [/(?<=^|on )good friday/, (year) => addDays(getEasterSunday(year), -2)],
  [/easter monday/, (year) => addDays(getEasterSunday(year), 1)],
  [/easter (?:sun)?day/, getEasterSunday],
  [/hallowe'?en/, (year) => `${year}-10-31`],
  [/thanksgiving(?: day)?/, getThanksgiving],
  [/(?:christ|x)mas eve/, (year) => `${year}-12-24`],
  [/(?:christ|x)mas day/, (year) => `${year}-12-25`],
  [/boxing day/, (year) => `${year}-12-26`],
  [/new year'?s eve/, (year) => `${year}-12-31`],
];
const NAME_GROUPS = HOLIDAYS.map(([name]) => `(${name.source})`);
const HOLIDAY = new RegExp(`\\b(?:${NAME_GROUPS.join('|')})\\b(?! week| eve\\b)`, 'gi');

// Without a weekday, a preposition or a time, a holiday is a theme: "Halloween party on Friday".
const PREPOSITION_BEFORE = /\b(?:on|by|until|till?|day (?:after|before)) $/i;
const TIME_AFTER = composePattern`^(?: dinner| lunch| brunch)?(?:,? ${MASK}| (?:at|from|@) (?:${MASK}|\d))`;

/** Easter is the Sunday after the Paschal full moon, which the Gregorian computus gives. */
function getEasterSunday(year: number): string {
  const [century, lunarCycleYear] = [Math.floor(year / 100), year % 19];
  const correction = century - Math.floor(century / 4) - Math.floor((8 * century + 13) / 25);
  const dayCount = (19 * lunarCycleYear + 15 + correction) % 30;
  const isDayEarlier = dayCount === 29 || (dayCount === 28 && lunarCycleYear > 10);
  const fullMoonDate = addDays(`${year}-03-21`, dayCount - Number(isDayEarlier));
  return getUpcomingWeekday(addDays(fullMoonDate, 1), SUNDAY);
}

function getThanksgiving(year: number, locale: string): string {
  return getLocaleRegion(locale) === 'CA'
    ? getOrdinalWeekday(`${year}-10-01`, 2, MONDAY)
    : getOrdinalWeekday(`${year}-11-01`, 4, THURSDAY);
}

/** Finds "on Christmas Eve" and "Easter Sunday at 11". */
export function findHolidays(text: string, { referenceDate, locale }: DateContext): DayToken[] {
  return findMatches(text, HOLIDAY).flatMap((match) => {
    const span = getSpan(match);
    const isDay =
      WEEKDAY_NAME.test(match[0]) ||
      PREPOSITION_BEFORE.test(getTextBefore(text, span)) ||
      TIME_AFTER.test(getTextAfter(text, span));
    if (!isDay) return [];
    const [, getDate] = HOLIDAYS[match.slice(1).findIndex(Boolean)];
    const earliestDate = addDays(referenceDate, -MAX_PAST_DAYS);
    const [date, nextDate] = [0, 1].map((offset) =>
      getDate(getYear(earliestDate) + offset, locale),
    );
    return createDayToken(span, 'relative', date >= earliestDate ? date : nextDate);
  });
}
