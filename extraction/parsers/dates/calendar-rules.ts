import { getYear, isMonthFirstLocale } from '@/extraction/parsers/dates/calendar';
import type { DateContext } from '@/extraction/parsers/dates/date-phrase';
import { hasTag, type DateToken, type PrintedDay } from '@/extraction/parsers/dates/date-token';
import { isOnWeekday, isUpcoming, listDates } from '@/extraction/parsers/dates/resolve-day';
import { createGuess, createRule, type Reader } from '@/extraction/parsers/dates/rule-engine';
import { readLikelyTime } from '@/extraction/parsers/dates/time-rules';

const YEAR_DISTANCES = { maxPast: 100, maxFuture: 10, maxForTwoDigits: 3 };
const FRACTION = /^(?:[1-3]\/[2-4]|[1-5]\/5|24\/7)$/;
/** The day and month of "14/03/2027", in either order. */
const TWO_NUMBERS = 'first=DayNumber separator=DateSeparator second=DayNumber DateSeparator';
const INNER_SEPARATOR = 'InnerHyphen|InnerSlash|InnerDot';
/** Up to two characters between a day and its month. */
const GAP = '.|-|/? .|-|/?';
const MONTH_FIRST = `Month ,? ${GAP} the? DayNumber|Spelled`;
/** These make the number before them a count or a price. */
const QUANTITY_TAGS = 'WordSuffix|Quantity|Currency';
/** What can stand between the days of a list. */
const LIST = 'Separator|and|.|Weekday';

function isMonthFirst({ locale, isForeignText }: DateContext): boolean {
  return !isForeignText && isMonthFirstLocale(locale);
}

function getFullYear({ value }: DateToken): number {
  return value < 100 ? 2000 + value : value;
}

function getYearDistance(token: DateToken, { referenceDate }: DateContext): number {
  return getFullYear(token) - getYear(referenceDate);
}

function createDay(day: PrintedDay, isDayFirst: boolean): Partial<DateToken> {
  const tags = ['Day', 'NumberedDay', isDayFirst ? 'DayFirst' : 'MonthFirst'];
  return { tags, value: day.dayNumber, day };
}

/** The locale orders day and month, unless a number or the European "04.05.2027" does. */
const readNumericDate: Reader = ({ first, separator, second, Year }, context) => {
  const year = Year && getFullYear(Year);
  const day = { form: 'numeric', year, isSwappable: true } as const;
  const dayFirst = { ...day, dayNumber: first.value, month: second.value };
  const monthFirst = { ...day, dayNumber: second.value, month: first.value };
  const [[date], [otherDate]] = [dayFirst, monthFirst].map((order) => listDates(order, context));
  if (!date && !otherDate) return null;
  const isPlausible = isUpcoming(date, context) || !isUpcoming(otherDate, context);
  const isEuropean = hasTag(separator, '.') && hasTag(Year, 'Year') && isPlausible;
  const isDayFirst = Boolean(date) && (!otherDate || isEuropean || !isMonthFirst(context));
  return createDay(isDayFirst ? dayFirst : monthFirst, isDayFirst);
};

/** Without a full year the separators must be alike, since "9-5.30" is no date. */
const readShortNumericDate: Reader = (match, context) => {
  const { separator, DateSeparator } = match;
  const isRange = separator.word === '-' && !hasTag(separator, 'InnerHyphen');
  const isDate = !isRange && separator.tags.join() === DateSeparator.tags.join();
  return isDate ? readNumericDate(match, context) : null;
};

/** "1/2" is more often a fraction, and "10.30" a price or a time, so later rules look for a cue. */
const readNumberPair: Reader = (match, context) => {
  const { first, separator, second } = match;
  const word = first.word + separator.word + second.word;
  const date = readNumericDate(match, context);
  const isTime = hasTag(first, 'Hour') && /\.[0-5][05]$/.test(word);
  const time = isTime ? readLikelyTime({ Hour: first, Minute: second }, context) : null;
  const tags = date ? [separator.word === '/' ? 'SlashPair' : 'DottedPair'] : [];
  if (date && !time && word.length === 5) tags.push('PaddedPair');
  if (time && /\.(?:15|30|45)$/.test(word)) tags.push('QuarterHour');
  return { ...date, ...time, word, tags: [...tags, ...(time?.tags ?? [])] };
};

const acceptPair: Reader = ({ pair: { day, word } }) =>
  day ? createDay(day, day.dayNumber === parseInt(word, 10)) : null;

const readPairWithWeekday: Reader = ({ pair, Weekday }, context) =>
  pair.day && isOnWeekday(pair.day, Weekday.value, context) ? acceptPair({ pair }, context) : null;

/** Reads "4/9 Spring fair", but no fraction, rating or page counter such as "2/7". */
const readUpcomingPair: Reader = ({ pair, End }, context) => {
  const isCounter = FRACTION.test(pair.word) || (End && !/1[3-9]|[23]\d/.test(pair.word));
  const [date] = pair.day && !pair.time && !isCounter ? listDates(pair.day, context) : [];
  return isUpcoming(date, context) || hasTag(pair, 'PaddedPair')
    ? acceptPair({ pair }, context)
    : null;
};

const readForeignPair: Reader = (match, context) =>
  context.isForeignText ? acceptPair(match, context) : null;

/** True when the day of "2 March 14" is the second number: by an ordinal, a year or the locale. */
function isCompetingDay(match: Record<string, DateToken>, context: DateContext): boolean {
  const { previous, competitor, next } = match;
  const isYear = (token: DateToken): boolean =>
    Math.abs(getYearDistance(token, context)) <= YEAR_DISTANCES.maxForTwoDigits;
  if (hasTag(next, 'Month')) return false;
  if (hasTag(competitor, 'Ordinal') || (hasTag(next, 'Year') && isYear(next))) return true;
  // The range is of hours in "2 March 10-4", and of days in "Week 2 March 10-14".
  if (hasTag(next, 'Range') && !hasTag(previous, 'Word', 'Unit')) return false;
  return isMonthFirst(context) && !isYear(competitor) && !hasTag(next, 'Infix', 'Number', 'ish');
}

const readMonthDate: Reader = (match, context) => {
  const { Year, Month, DayNumber, competitor } = match;
  const isCertain = hasTag(DayNumber, 'Ordinal') || DayNumber.endIndex === Month.index;
  if (competitor && !isCertain && isCompetingDay(match, context)) return null;
  const form = hasTag(Month, 'Month') ? 'monthName' : 'numeric';
  const day = { form, year: Year?.value, month: Month.value, dayNumber: DayNumber.value } as const;
  return createDay(day, DayNumber.index < Month.index);
};

/** Reads the number that shares the month of `Day`. Without a `link`, it must be the adjacent day. */
const readSiblingDay: Reader = ({ DayNumber: { value, index }, Day, link }) => {
  const dayCount = (Day.value - value) * Math.sign(Day.index - index);
  if (!Day.day || dayCount < 1 || (dayCount > 1 && !link)) return null;
  return createDay({ ...Day.day, dayNumber: value, isSwappable: false }, index < Day.index);
};

/** Two digits after a date can also be a count or an hour: "14 March, 26 guests". */
const readYear: Reader = ({ Day: { day }, Year, next, count, detached }, context) => {
  const distance = Year ? getYearDistance(Year, context) : Number(next.word === 'next');
  const isPlausible = hasTag(Year, 'TwoDigits')
    ? Math.abs(distance) <= (count ? 0 : YEAR_DISTANCES.maxForTwoDigits)
    : distance >= (detached ? 1 : -YEAR_DISTANCES.maxPast) && distance <= YEAR_DISTANCES.maxFuture;
  if (!day || day.year || !isPlausible) return null;
  return { day: { ...day, year: getYear(context.referenceDate) + distance } };
};

/** These run before the rules for times, which would take their numbers. */
export const NUMBER_RULES = [
  createRule(readMonthDate, {
    '2027-03-14T': `!Infix [Year ${INNER_SEPARATOR} Month=DayNumber ${INNER_SEPARATOR} DayNumber t?] !Month`,
    '2027. 03. 14': 'Start [Year .? Month=TwoDigits .? DayNumber=TwoDigits] !Infix|Number|Word',
    '2027年3月14日': 'Year 年 Month=DayNumber 月 DayNumber 日',
    '2028-Mar-14':
      '!DayNumber|Month|Separator [Year DateSeparator Month DateSeparator DayNumber] !Infix',
  }),
  createRule('Separator', {
    '14.15.16 MAY': '[InnerDot] DayNumber InnerDot|DayNumber* Month !DayNumber',
  }),
  createRule(readNumericDate, {
    '3/14/2027': `!Infix|Month [${TWO_NUMBERS} Year]`,
    '14.03 2027': '!Infix|Month [first=DayNumber separator=.|/ second=DayNumber ,? Year]',
    '14 03 2027': '!Infix|Month|Number [first=TwoDigits second=TwoDigits Year] !Number',
  }),
  createRule(readShortNumericDate, {
    '3/14/27': `!Infix|Month [${TWO_NUMBERS} Year=TwoDigits] !Infix|Month`,
  }),
  createRule('Ordinal DayNumber DigitOrdinal', {
    'the 14th': '!InnerColon|InnerDot [DayNumber OrdinalSuffix]',
  }),
  createRule('DayNumber', {
    'on 14™ May':
      '!InnerColon [DayNumber OrdinalMark "?] Range|and|Weekday|Number|OrdinalMark|of* Month',
    '14h May': '!Infix [DayNumber UnitLetter] Month',
    'May 14t': 'Month Range|DayNumber* [DayNumber OrdinalMark "?]',
  }),
  createRule('Word', {
    'gate is now 8': 'NumberLabel is|has|now|ChangeVerb|from|to* [Number] !Infix|Meridiem|Month',
  }),
];

export const CALENDAR_RULES = [
  // In Romance languages, "mar" is also Tuesday.
  createRule('Word', { 'mar 8 giu': '[mar] ,? DayNumber .|of? Month !DayNumber' }),
  createRule(readMonthDate, {
    'on 14 March': `previous=!InnerDot|InnerColon [DayNumber of? ${GAP} Month] ${GAP} competitor=DayNumber? ,? next=!Start`,
    '14th day of March': 'DayNumber=Ordinal day of Month',
    'March 14 Gala': `[${MONTH_FIRST}] !WordSuffix|%|InnerDot|InnerColon`,
    'March 14.7pm': `[${MONTH_FIRST}] InnerDot|l|i Time|Year|BareHour`,
  }),
  // A poster can put a bullet or the weekday between them, but "Issue 5 · May" names no day.
  createRule(readMonthDate, {
    '14 • MAY': 'Start|Weekday|Range|and Separator? [DayNumber Separator|Weekday* Month]',
    'Gala 14th, May': 'DayNumber=Ordinal Separator|Weekday* Month',
    'MAY | 14': `[Month Separator|Weekday* DayNumber] !Word|Infix|Month|${QUANTITY_TAGS}`,
  }),
  createRule(readNumberPair, {
    'on 3/14':
      '!Infix [first=DayNumber|Hour separator=InnerDot|InnerSlash second=DayNumber|Minute] !Infix|Month',
    'Sun 3/ 14': 'Weekday .|,? [first=DayNumber separator=/ second=DayNumber] ,|at|End',
  }),
  createRule('Word', { 'for 1/2 cup': '[SlashPair] Quantity|of' }),
  createRule(readPairWithWeekday, {
    'Sun 14.03': 'Weekday|ShortWeekday Separator|.* [pair=DottedPair|SlashPair .?]',
    '14.03 Sun': '[pair=DottedPair .?] Separator* Weekday',
  }),
  createRule(readUpcomingPair, {
    '4/9 Spring fair': 'Start [pair=SlashPair] End?',
    'Fair 4/9-4/11': '[pair=SlashPair] Range SlashPair',
  }),
  createRule(readForeignPair, { 'Montag oder 14.3.': 'pair=DottedPair TrailingDot' }),
  createRule(acceptPair, {
    'due 3/14': 'DateCue|Weekday|Time Separator|.* [pair=SlashPair]',
    'Gig 3/14, 7pm': '[pair=SlashPair] Separator* at|from? Weekday|Time|LikelyTime',
    'Gig 3/14, 7-9pm': '[pair=SlashPair] Separator* at|from? Hour Range',
    'Gig 3/14 at 7': '[pair=SlashPair] at BareHour',
    '14.3. 19:00': '[pair=DottedPair TrailingDot] Separator* Clock',
    'Sun 14.11.': 'Weekday Separator* [pair=DottedPair TrailingDot]',
    '14.03.': 'Start [pair=DottedPair TrailingDot] End',
    '14.3 - 2.4.2027': '[pair=SlashPair|DottedPair .?] Range NumberedDay',
    '14.03-16.03': '[pair=PaddedPair .?] Range DottedPair|SlashPair',
    '14-16.03': 'Day|DayNumber Range [pair=PaddedPair .?]',
    'on 9/7 - 9/9': 'Day Range [pair=SlashPair]',
  }),
  createGuess(acceptPair, {
    'Fair (3/14)': 'pair=SlashPair',
    'Fair 14.3.': 'pair=DottedPair TrailingDot',
  }),
  createGuess(readUpcomingPair, { '3.14': 'Start [pair=DottedPair] Range? End|Word' }),
  createRule(readSiblingDay, {
    'May 4-9': `Day=MonthFirst (|Weekday|)|,* link=Range|and Weekday? the? [DayNumber] !InnerHyphen|${QUANTITY_TAGS}`,
    'May 4, 11 & 18': 'Day=MonthFirst , [DayNumber] link=,|and DayNumber',
    'May 4, 11, 18': 'link=MonthFirst , Day=MonthFirst , [DayNumber] !Range|Word',
    'MAY 4 • 5 • 6': `Day=MonthFirst ${LIST}* [DayNumber] !Range|${QUANTITY_TAGS}`,
  }),
  createRule(readYear, {
    'May 4, 2028': 'Day Separator|.|of* Year',
    'May 4 in the year 2028': 'Day ,? in the? year? Year',
    'May 4 next year': 'Day ,|of? next|this year',
    '4-May-28 Gala': "[Day -|' Year=TwoDigits] !Infix",
    '4 May 28': "[Day ,|.|/? '? Year=TwoDigits] count=Word|Quantity|Range?",
    'May 4 20:15 UTC 2028': '[Day] Time Zone? Year End',
    'May 4 at 7pm in 2028': '[Day] ,|at|from|Range|Clock* detached=in Year',
    'In 2028 we meet on May 4': 'detached=in Year !SentenceEnd* [Day]',
  }),
  createRule(readSiblingDay, {
    '4-9 May': '!Infix [DayNumber] .|,? link=Range|and Weekday? ,|the? Day=DayFirst',
    '4 • 5 • 6 MAY': `[DayNumber] ${LIST}* link=DayNumber? ${LIST}|DayNumber* Day=DayFirst`,
    '4, 11, 18 May': 'link=DayFirst , [DayNumber] , Day=DayFirst',
  }),
];
