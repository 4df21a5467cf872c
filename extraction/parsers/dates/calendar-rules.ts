import { getYear, isMonthFirstLocale } from '@/extraction/parsers/dates/calendar';
import type { DateContext } from '@/extraction/parsers/dates/date-phrase';
import { hasTag, type DateToken, type PrintedDay } from '@/extraction/parsers/dates/date-token';
import { isOnWeekday, isUpcoming, listDates } from '@/extraction/parsers/dates/resolve-day';
import { createGuess, createRule, type Reader } from '@/extraction/parsers/dates/rule-engine';
import { readLikelyTime } from '@/extraction/parsers/dates/time-rules';

const YEAR_DISTANCES = { maxPast: 100, maxFuture: 10, maxForTwoDigits: 3 };
const FRACTION = /^(?:[1-3]\/[2-4]|[1-5]\/5|24\/7)$/;
const TWO_NUMBERS = 'first=DayNumber separator=DateSeparator second=DayNumber DateSeparator';
const GAP = '.|-|/? .|-|/?';
const MONTH_FIRST = `Month ,? ${GAP} the? DayNumber|Spelled`;
/** These make the number before them a count or a price. */
const COUNTED = '#Word|Quantity|Currency';
const LIST = 'Separator|and|.|Weekday';

function isMonthFirst({ locale, isForeignText }: DateContext): boolean {
  return !isForeignText && isMonthFirstLocale(locale);
}

/** Returns NaN for a missing `token`. */
function getYearDistance(token: DateToken | undefined, { referenceDate }: DateContext): number {
  return Number(token?.word.padStart(4, '20')) - getYear(referenceDate);
}

function createDay(day: PrintedDay, isDayFirst: boolean): Partial<DateToken> {
  const tags = ['Day', 'NumberedDay', isDayFirst ? 'DayFirst' : 'MonthFirst'];
  return { tags, value: day.dayNumber, day };
}

/** The locale orders day and month, unless a number or the European "04.05.2027" does. */
const readNumericDate: Reader = ({ first, separator, second, Year }, context) => {
  const year = Year && Number(Year.word.padStart(4, '20'));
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
  const isRange = separator.word === '-' && !hasTag(separator, '#-#');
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
  const isDate = !isCounter && pair.day && isUpcoming(listDates(pair.day, context)[0], context);
  return isDate || hasTag(pair, 'PaddedPair') ? acceptPair({ pair }, context) : null;
};

const readForeignPair: Reader = (match, context) =>
  context.isForeignText ? acceptPair(match, context) : null;

/** True when the day of "2 March 14" is the second number: by an ordinal, a year or the locale. */
function isRivalDay(rival: DateToken, next: DateToken | undefined, context: DateContext): boolean {
  const isYear = (token?: DateToken): boolean =>
    Math.abs(getYearDistance(token, context)) <= YEAR_DISTANCES.maxForTwoDigits;
  if (hasTag(next, 'Month')) return false;
  if (hasTag(rival, 'Ordinal') || (hasTag(next, 'Year') && isYear(next))) return true;
  return isMonthFirst(context) && !isYear(rival) && !hasTag(next, 'Range', 'Infix', 'Number');
}

const readMonthDate: Reader = (match, context) => {
  const { Year, Month, DayNumber, rival, next, otherMonth, otherDay } = match;
  // In the Italian "mar 4 giu", the number belongs to the second month.
  if (otherMonth && !otherDay) return null;
  const isCertain = hasTag(DayNumber, 'Ordinal') || hasTag(Month, '#Month');
  if (rival && !isCertain && isRivalDay(rival, next, context)) return null;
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

/** The third digit of "APRIL 241" is a misread bar or superscript. */
const readLongDayNumber: Reader = ({ ThreeDigits }) => ({
  tags: ['DayNumber'],
  value: Math.floor(ThreeDigits.value / 10),
});

/** These run before the rules for times, which would take their numbers. */
export const NUMBER_RULES = [
  createRule(readMonthDate, [
    '!Infix [Year #-#|#/#|#.#|年 Month=DayNumber #-#|#/#|#.#|月 DayNumber #t|日?] !Month',
    'Start [Year .? Month=TwoDigits .? DayNumber=TwoDigits] !Infix|Number|Word',
    '!DayNumber|Month|Separator [Year DateSeparator Month DateSeparator DayNumber] !Infix',
  ]),
  createRule(readNumericDate, [
    `!Infix|Month [${TWO_NUMBERS} Year]`,
    '!Infix|Month [first=DayNumber separator=.|/ second=DayNumber ,? Year]',
    '!Infix|Month|Number [first=TwoDigits second=TwoDigits Year] !Number',
  ]),
  createRule(readShortNumericDate, [`!Infix|Month [${TWO_NUMBERS} Year=TwoDigits] !Infix|Month`]),
  createGuess(readLongDayNumber, ['Month [ThreeDigits]', '[ThreeDigits] OrdinalSuffix? Month']),
  createRule('Ordinal DayNumber DigitOrdinal', ['!#:#|#.# [DayNumber OrdinalSuffix]']),
  // Recognition reads a superscript "th" as a symbol or a single letter.
  createRule('DayNumber', [
    '!#:# [DayNumber #Superscript|#t Superscript?] Range|and|Weekday|Number|#Symbol|of* Month',
    '!Infix [DayNumber #h|#m] Month',
    'Month Range|DayNumber* [DayNumber #Superscript|#t Superscript?]',
  ]),
  createRule('Word', ['NumberLabel is|has|now|ChangeVerb|from|to* [Number] !Infix|Meridiem|Month']),
];

export const CALENDAR_RULES = [
  createRule(readMonthDate, [
    `!#.#|#:# [DayNumber of? ${GAP} Month] ${GAP} rival=DayNumber? ,? next=!Start`,
    'DayNumber=Ordinal day of Month',
    `[${MONTH_FIRST}] .|of? otherMonth=Month otherDay=DayNumber?`,
    `[${MONTH_FIRST}] #.#|#l|#i Time|Year|BareHour`,
    `[${MONTH_FIRST}] !#Word|#Currency|#.#|#:#`,
  ]),
  // A poster can put a bullet or the weekday between them, but "Issue 5 · May" names no day.
  createRule(readMonthDate, [
    'Start|Weekday|Range|and Separator? [DayNumber Separator|Weekday* Month]',
    'DayNumber=Ordinal Separator|Weekday* Month',
    `[Month Separator|Weekday* DayNumber] !Word|Infix|${COUNTED}`,
  ]),
  createRule(readNumberPair, [
    '!Infix [first=DayNumber|Hour separator=#.#|#/#|#•# second=DayNumber|Minute] !Infix|Month',
  ]),
  createRule('Word', ['[SlashPair] Unit|Quantity|of']),
  createRule(readPairWithWeekday, [
    'Weekday|ShortWeekday Separator|.* [pair=DottedPair|SlashPair .?]',
    '[pair=DottedPair .?] Separator* Weekday',
  ]),
  createRule(readUpcomingPair, ['Start [pair=SlashPair] End?', '[pair=SlashPair] Range SlashPair']),
  createRule(readForeignPair, ['pair=DottedPair #.']),
  createRule(acceptPair, [
    'DateCue|Weekday|Time Separator|.* [pair=SlashPair]',
    '[pair=SlashPair] Separator* at|from? Weekday|Time|LikelyTime',
    '[pair=SlashPair] Separator* at|from? Hour Range',
    '[pair=SlashPair] at BareHour',
    '[pair=DottedPair #.] Separator* Clock',
    'Start [pair=DottedPair #.] End',
    '[pair=SlashPair|DottedPair .?] Range NumberedDay',
    '[pair=PaddedPair .?] Range DottedPair|SlashPair',
    'Day|DayNumber Range [pair=PaddedPair .?]',
    'Day Range [pair=SlashPair]',
  ]),
  createGuess(acceptPair, ['pair=SlashPair', 'pair=DottedPair #.', 'Start [pair=PaddedPair] End']),
  createRule(readSiblingDay, [
    `Day=MonthFirst (|Weekday|)|,* link=Range|and Weekday? the? [DayNumber] !#-#|${COUNTED}`,
    'Day=MonthFirst , [DayNumber] link=,|and DayNumber', // May 4, 11, 18
    'link=MonthFirst , Day=MonthFirst , [DayNumber] !Range|Word',
    `Day=MonthFirst ${LIST}* [DayNumber] !Range|${COUNTED}`,
  ]),
  createRule(readYear, [
    'Day Separator|.|of* Year',
    'Day ,? in the? year? Year',
    'Day ,|of? next|this year',
    "[Day -|' Year=TwoDigits] !Infix",
    "[Day ,|.|/? '? Year=TwoDigits] count=Word|Quantity|Range?",
    '[Day] Time Zone? Year End', // Nov 17 20:14:02 UTC 2027
    '[Day] ,|at|from|Range|Clock* detached=in Year',
    'detached=in Year !SentenceEnd* [Day]',
  ]),
  createRule(readSiblingDay, [
    '!Infix [DayNumber] .|,? link=Range|and Weekday? ,|the? Day=DayFirst',
    `[DayNumber] ${LIST}* link=DayNumber? ${LIST}|DayNumber* Day=DayFirst`,
    'link=DayFirst , [DayNumber] , Day=DayFirst', // 4, 11, 18 May
  ]),
];
