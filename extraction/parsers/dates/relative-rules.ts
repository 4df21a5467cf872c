import { addDays, createDateValue, getStartTimestamp, getWeekday } from '@/domain/time/date-value';
import { MINUTE_MS } from '@/domain/time/duration';
import * as calendar from '@/extraction/parsers/dates/calendar';
import { MINUTES_PER_DAY, parseMinutes } from '@/extraction/parsers/dates/clock-time';
import { isNamedForm, type DateForm } from '@/extraction/parsers/dates/date-phrase';
import { hasTag, type DateToken } from '@/extraction/parsers/dates/date-token';
import { isOnWeekday, listDates } from '@/extraction/parsers/dates/resolve-day';
import { createRule, type Reader } from '@/extraction/parsers/dates/rule-engine';
import { BOUNDARY } from '@/extraction/parsers/dates/time-rules';
import { getLocaleRegion } from '@/extraction/parsers/locale-region';

const [MONDAY, THURSDAY] = [1, 4];
const GOOD_FRIDAY_OFFSET = -2;
const MAX_OFFSET_MINUTES = 366 * MINUTES_PER_DAY;

/** Any later one of `dates` is about as plausible as the first. */
function createDay(form: DateForm, ...dates: string[]): Partial<DateToken> {
  const tags = ['Day', isNamedForm(form) ? 'NamedDay' : 'NumberedDay'];
  return { tags, day: { form, dates: [...new Set(dates)] } };
}

const readHoliday: Reader = ({ Holiday, Easter }, { referenceDate, locale }) => {
  const earliestDate = addDays(referenceDate, -calendar.MAX_PAST_DAYS);
  const [date, nextDate] = [0, 1].flatMap((offset) => {
    const year = calendar.getYear(earliestDate) + offset;
    const easterOffset = Easter?.value ?? GOOD_FRIDAY_OFFSET;
    if (!Holiday) return addDays(calendar.getEasterSunday(year), easterOffset);
    if (!hasTag(Holiday, 'Thanksgiving'))
      return calendar.createDate(year, Math.floor(Holiday.value / 100), Holiday.value % 100) ?? [];
    return getLocaleRegion(locale) === 'CA'
      ? calendar.getOrdinalWeekday(`${year}-10-01`, 2, MONDAY)
      : calendar.getOrdinalWeekday(`${year}-11-01`, 4, THURSDAY);
  });
  return createDay('relative', date >= earliestDate ? date : nextDate);
};

/** Reads "the first Monday of April" and "the last day of the month" as the next such day. */
const readOrdinalDay: Reader = ({ Ordinal, Weekday, Month, Year }, { referenceDate }) => {
  const isNamed = hasTag(Month, 'Month');
  const [date, nextDate] = [0, 1].flatMap((offset) => {
    const start = isNamed
      ? calendar.createDate(Year?.value ?? calendar.getYear(referenceDate) + offset, Month.value, 1)
      : calendar.createDateInMonth(referenceDate, Month.value + offset, 1);
    if (start === null || Ordinal?.value > 4) return [];
    if (!Weekday) return calendar.getMonthEnd(start);
    return calendar.getOrdinalWeekday(start, Ordinal?.value ?? 'last', Weekday.value);
  });
  const form = isNamed ? 'monthName' : 'dayOfMonth';
  return date ? createDay(form, date >= referenceDate ? date : nextDate) : null;
};

const readDayOfMonth: Reader = ({ DayNumber: { value }, RelativeMonth }, { referenceDate }) => {
  if (!RelativeMonth)
    return { ...createDay('dayOfMonth'), day: { form: 'dayOfMonth', dayNumber: value } };
  const date = calendar.createDateInMonth(referenceDate, RelativeMonth.value, value);
  return date === null ? null : createDay('dayOfMonth', date);
};

/** "Friday 23" is a day when it falls on that weekday, and "Friday 7" only with a time. */
const readNumberAfterWeekday: Reader = (match, context) => {
  const token = match.Time || match.DayNumber.value > 12 ? readDayOfMonth(match, context) : null;
  return token?.day && isOnWeekday(token.day, match.Weekday.value, context) ? token : null;
};

/** Weeks start on Monday. */
const readWeekday: Reader = ({ Weekday, last, next, week, after, Days }, { referenceDate }) => {
  const upcoming = calendar.getUpcomingWeekday(referenceDate, Weekday.value);
  const following = addDays(upcoming, 7);
  const isToday = upcoming === referenceDate;
  if (last || after) return createDay('weekday', after ? following : addDays(upcoming, -7));
  if (!next && !Days) return createDay('weekday', upcoming, isToday ? following : upcoming);
  const dayCount = Days ? Days.value / MINUTES_PER_DAY : 7;
  if (dayCount % 7 !== 0) return null;
  const monday = calendar.getUpcomingWeekday(addDays(referenceDate, dayCount - 6), MONDAY);
  const date = calendar.getUpcomingWeekday(monday, Weekday.value);
  if (Days) return createDay('weekday', date, addDays(upcoming, dayCount));
  if (week || isToday) return createDay('weekday', date);
  return createDay('weekday', date, date <= addDays(referenceDate, 2) ? following : upcoming);
};

const readRelativeDay: Reader = ({ RelativeDay, next }, { referenceDate }) => {
  const day = createDay('relative', addDays(referenceDate, RelativeDay?.value ?? (next ? 1 : 0)));
  const hasPeriod = !RelativeDay || hasTag(RelativeDay, 'night');
  return hasPeriod ? { ...day, tags: ['Day', 'NamedDay', 'DayWithPeriod'] } : day;
};

/** Counts "in 2 weeks" in calendar days and "in 2 hours" in elapsed time. */
const readOffset: Reader = ({ Duration, Day, before }, context) => {
  const { referenceDate, referenceTime, timeZone } = context;
  const minutes = (Duration?.value ?? MINUTES_PER_DAY) * (before ? -1 : 1);
  const [startDate] = Day?.day ? listDates(Day.day, context) : [referenceDate];
  if (!startDate || minutes === 0 || minutes > MAX_OFFSET_MINUTES) return null;
  if (Day || hasTag(Duration, 'Days')) {
    return createDay('relative', addDays(startDate, minutes / MINUTES_PER_DAY));
  }
  const timestamp = getStartTimestamp({ date: referenceDate, time: referenceTime, timeZone });
  const { date, time } = createDateValue(timestamp + minutes * MINUTE_MS, timeZone);
  const { day } = createDay('relative', date);
  return { tags: ['Moment'], day, time: { minutes: parseMinutes(time), notation: '24Hour' } };
};

/** Gives `Day` the weekday beside it. Only a weekday's full name can contradict a numbered day. */
const readDayWithName: Reader = ({ Day: { day, tags }, NamedDay, ShortWeekday }, context) => {
  if (!day) return null;
  const [namedDate] = NamedDay?.day?.dates ?? [];
  const weekday = namedDate ? getWeekday(namedDate) : ShortWeekday.value;
  if (tags.includes('NamedDay'))
    return day.dates?.[0] === namedDate ? { day: { ...day, weekday } } : null;
  const isBinding = NamedDay?.day?.form === 'weekday' || isOnWeekday(day, weekday, context);
  if (isBinding) return { tags: ['Day'], day: { ...day, weekday } };
  return NamedDay ? { tags: ['Day'], day } : null;
};

export const ORDINAL_DAY_RULE = createRule(readOrdinalDay, {
  'first Monday of April': 'Ordinal Weekday of|in Month|RelativeMonth Year?',
  'last Monday in April': 'last Weekday of|in Month|RelativeMonth Year?',
  'last day of the month': 'last day of|in Month|RelativeMonth Year?',
});

export const RELATIVE_RULES = [
  // Without a weekday, a preposition or a time, a holiday is a theme: "Halloween party on Friday".
  createRule(readHoliday, {
    'Easter Sunday': 'Easter',
    'on Good Friday': 'Start|on [good friday]',
    'by Halloween': 'on|by|until|till|til [Holiday] !week|weekend|eve',
    'the day after Halloween': 'day after|before [Holiday]',
    'Halloween, 7pm': '[Holiday] dinner|lunch|brunch? ,? Time',
    'Thanksgiving dinner at 4': '[Holiday] dinner|lunch|brunch? at|from Clock',
  }),
  createRule(readDayOfMonth, {
    'the 3rd of next month': 'the? DayNumber=Ordinal of? RelativeMonth',
    'the 14th': `[the DayNumber=DigitOrdinal] ${BOUNDARY}`,
    'on the 14': `on [the DayNumber] ${BOUNDARY}`,
    'Monday fourteenth': `on|Weekday|RelativeDay ,|(? [the? DayNumber=Ordinal] ${BOUNDARY}`,
    '14th at 7pm': '[the? DayNumber=Ordinal] at|Range|,|and? Time|Day',
    'Fri 30 - Sun 2 May': 'Weekday ,? [DayNumber] Range|and Weekday ,? NumberedDay',
  }),
  createRule(readNumberAfterWeekday, {
    'Sunday 14': 'Weekday ,? the? [DayNumber] ,|at|from? Time?',
  }),
  createRule('Word', {
    'Fri-Sun, May 14-16':
      '[Weekday Range|and Weekday] Separator* NumberedDay Range|and NumberedDay',
  }),
  createRule(readWeekday, {
    'next week on Friday': 'next week on|,? Weekday',
    'this week on Friday': 'this week on|,? Weekday',
    'Friday of next week': 'Weekday ,|of? next week',
    'Friday this week': 'Weekday ,|of? this week',
    'Friday at 3pm next week': '[Weekday] Period|at|Clock|Range* next week',
    'Friday after next': 'Weekday after next',
    'Friday week': 'Weekday after=week',
    'Friday in two weeks': 'Weekday ,? in Days',
    'in two weeks on Friday': 'in Days ,|on Weekday',
    'next Friday': 'next Weekday',
    'last Friday': 'this? last|past Weekday',
    'this Friday': '!first|second|third|fourth [this? coming|upcoming? Weekday]',
  }),
  createRule(readRelativeDay, {
    tomorrow: 'RelativeDay',
    'this evening': 'this Period',
    'next morning': 'next morning|evening',
  }),
  createRule(readOffset, {
    '3 days after Friday': '!for [Duration=Days from|after Day]',
    'a week tomorrow': '!for|once|twice|times|Duration [Duration=Weeks on? Day=NamedDay]',
    'the day after Friday': 'the day after Day',
    'the day before Friday': 'the day before Day',
    'in 2 hours': 'in|within about|around? Duration',
    '2 hours later': '[Duration later] !than',
    '2 hours from now': 'Duration from now',
  }),
  createRule(readDayWithName, {
    'Sun, 14 March': 'NamedDay .? Separator* the? Day=NumberedDay',
    'So., 14. März': 'ShortWeekday .? ,? Day=NumberedDay',
    '14 March (Sun)': 'Day=NumberedDay|NamedDay ( NamedDay )',
    '14 March / Sunday': 'Day=NumberedDay|NamedDay Bullet|,|(* NamedDay',
  }),
];
