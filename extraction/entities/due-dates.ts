import { addDays, type DateValue } from '@/domain/time/date-value';
import { isOverlapping, type Entity } from '@/extraction/entities/entity';
import type { DateEntity } from '@/extraction/entities/find-entities';
import { hasDirectLabel } from '@/extraction/entities/labels';
import { describeEntity, matchEntities } from '@/extraction/entities/term-context';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { MONTH_PREFIXES } from '@/extraction/lexicon/date-words';
import type { Lexicon } from '@/extraction/lexicon/lexicon';
import { createDate, getMonthEnd } from '@/extraction/parsers/dates/calendar';
import { addHalfDay } from '@/extraction/parsers/dates/clock-time';
import { isCalendarForm, isNamedForm } from '@/extraction/parsers/dates/date-phrase';
import type { FieldCandidate } from '@/extraction/ranking/review-hints';

/** Without am or pm, "by 5" is in the afternoon and "by 9" in the morning. */
const EARLIEST_MORNING_TIME = '08:00';
const PERIOD =
  /\b(?:(?:within|have|for)(?: the next)? \d{1,3} (?:calendar |more )?days?|\d{1,3} days? (?:left|remaining|from|after)|net \d\d(?![.,]\d))\b/gi;
const MONTH_AND_YEAR = /(?<![\d/.-])\b(?:[01]?\d[/.-]|[a-z]{3,9}\.? )20\d\d\b/gi;

/** The features that the deadline, expiry and delivery decisions share. */
export const DUE_DATE_PRIORS = {
  'label.record': -4,
  'label.accountHistory': -4,
  'label.former': -4,
  'label.formerDeadline': -4,
  isPast: -2,
  isTimeAlone: -2,
  isOnlyUpcomingDate: 2,
  endsRange: 1.7,
  isCounted: -1.5,
  readingOrder: -0.2,
};

export type DueDate = FieldCandidate<DateValue> & { value: DateValue; entity: Entity };

/** The time can be a separate phrase: "Friday, no later than 5pm". */
function findSeparateTime({ dates }: ScreenDocument, day: DateEntity): DateEntity | null {
  const neighbors = dates.filter((other) =>
    other.line.rowIndex === day.line.rowIndex
      ? other !== day
      : other.paragraph === day.paragraph && other.index > day.index,
  );
  return day.time === null && neighbors.length === 1 && !neighbors[0].date ? neighbors[0] : null;
}

function getLastTime({ time, endTime, isMeridiemMissing }: DateEntity): string | null {
  const lastTime = endTime ?? time;
  // "Midnight on Sunday" lasts through Sunday, as a date alone does.
  if (lastTime === null || lastTime === '00:00') return null;
  return isMeridiemMissing && lastTime < EARLIEST_MORNING_TIME ? addHalfDay(lastTime) : lastTime;
}

function readPrintedDate(document: ScreenDocument, entity: DateEntity): DueDate {
  const { referenceDate, timeZone } = document.dateContext;
  const timePhrase = findSeparateTime(document, entity) ?? entity;
  // The date parser reads "Monday at midnight" as the start of Tuesday, or else of Monday.
  const dates = [entity.endDate ?? entity.date ?? referenceDate, ...entity.alternativeDates];
  const [value, ...alternatives] = (entity.time === '00:00' ? dates.sort().slice(0, 1) : dates).map(
    (date) => ({ date, time: getLastTime(timePhrase), timeZone: timePhrase.timeZone ?? timeZone }),
  );
  const upcomingDates = document.dates.filter(
    (other) =>
      isCalendarForm(other.dateForm) && (other.endDate ?? other.date ?? '') > referenceDate,
  );
  const features = {
    isRelative: entity.date === null || isNamedForm(entity.dateForm),
    isTimeAlone: entity.date === null,
    isOnlyUpcomingDate: upcomingDates.length === 1 && upcomingDates[0] === entity,
    endsRange: entity.endDate !== null && isCalendarForm(entity.dateForm),
    readingOrder: Math.log2(1 + document.dates.indexOf(entity)),
  };
  const isLowConfidence = features.isRelative && document.input.isCaptureTimeEstimated;
  return { value, alternatives, entity, isLowConfidence, features };
}

/** "Within 14 days of delivery" counts from the latest past date, and "5 days left" from today. */
function readPeriod({ dates, dateContext }: ScreenDocument, entity: Entity): DueDate {
  const { referenceDate, timeZone } = dateContext;
  const { text, paragraph, index } = entity;
  const pastDates = dates.flatMap(({ date, dateForm }) =>
    date && isCalendarForm(dateForm) && date <= referenceDate ? date : [],
  );
  const isFromToday = pastDates.length === 0 || /left|remaining|next|more/i.test(text);
  const [value, ...alternatives] = [...new Set(isFromToday ? [referenceDate] : pastDates)]
    .sort()
    .reverse()
    .map((date) => ({
      date: addDays(date, Number(text.replace(/\D/g, ''))),
      time: null,
      timeZone,
    }));
  const namesStart = /^net|days? (?:of|from|after)\b/i.test(paragraph.text.slice(index));
  const features = { isCounted: true, isCountdown: /^net|left|remaining/i.test(text) };
  return { value, alternatives, entity, isLowConfidence: isFromToday || !namesStart, features };
}

/** "Exp 03/2030" lasts through the last day of that month. */
function readMonthEnd({ dates, input }: ScreenDocument, entity: Entity): DueDate[] {
  const { text } = entity;
  const month = parseInt(text, 10) || 1 + MONTH_PREFIXES.indexOf(text.slice(0, 3).toLowerCase());
  const start = hasDirectLabel(entity, 'expiry') && createDate(Number(text.slice(-4)), month, 1);
  if (!start || dates.some((date) => isOverlapping(date, entity))) return [];
  const value = { date: getMonthEnd(start), time: null, timeZone: input.timeZone };
  return [{ value, entity, features: {} }];
}

/** Returns each date, and the end of each range, period and month, described by the words of `lexicon`. */
export function listDueDates(document: ScreenDocument, lexicon: Lexicon<string>): DueDate[] {
  const { text, dates, dateContext } = document;
  const periods = / day|net \d/i.test(text) ? matchEntities(document, PERIOD) : [];
  const months = /20\d\d\b/.test(text) ? matchEntities(document, MONTH_AND_YEAR) : [];
  const usedSpans = [
    ...periods,
    ...dates.flatMap((date) => findSeparateTime(document, date) ?? []),
  ];
  const printedDates = dates.filter((date) => !usedSpans.some((span) => isOverlapping(span, date)));
  return [
    ...printedDates.map((date) => readPrintedDate(document, date)),
    ...periods.map((period) => readPeriod(document, period)),
    ...months.flatMap((month) => readMonthEnd(document, month)),
  ].map((dueDate) => {
    const { entity, value } = dueDate;
    const features = {
      ...dueDate.features,
      ...describeEntity(document, entity, lexicon),
      isPast: value.date < dateContext.referenceDate,
      isToday: value.date === dateContext.referenceDate && value.time === null,
    };
    return { ...dueDate, sourceText: entity.text, features };
  });
}
