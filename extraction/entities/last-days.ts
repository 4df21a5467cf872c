import { composePattern, createGlobalPattern, findMatches } from '@/domain/pattern';
import { addDays, type DateValue } from '@/domain/time/date-value';
import { collectEntities, isOverlapping, type Entity } from '@/extraction/entities/entity';
import type { DateEntity } from '@/extraction/entities/find-entities';
import { hasDirectLabel, hasLabel } from '@/extraction/entities/labels';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { MONTH_NAME, MONTH_PREFIXES } from '@/extraction/lexicon/date-words';
import { createDate, getMonthEnd } from '@/extraction/parsers/dates/calendar';
import { addHalfDay } from '@/extraction/parsers/dates/clock-time';
import { isCalendarForm, isNamedForm } from '@/extraction/parsers/dates/date-phrase';
import { getSpan } from '@/extraction/parsers/dates/date-token';
import type { FieldCandidate } from '@/extraction/ranking/review-hints';

/** Without am or pm, "by 5" is in the afternoon and "by 9" in the morning. */
const EARLIEST_MORNING_TIME = '08:00';
const DAY_COUNT = /\d{1,3} (?:calendar |more )?days?\b/;
const PERIOD = createGlobalPattern(
  composePattern`\b(?:(?:within|have|for)(?: the next)? ${DAY_COUNT}|${DAY_COUNT} (?:left|remaining|from|after)\b|net \d\d\b(?![.,]\d))`,
);
const MONTH_AND_YEAR = createGlobalPattern(
  composePattern`(?<![\d/.-])\b(?:[01]?\d[/.-]|${MONTH_NAME}\.? )20\d\d\b`,
);
const PERIOD_START_CUE = /^net|(?:from|after)$/i;

/** The features that the deadline, expiry and delivery decisions share. */
export const LAST_DAY_PRIORS = {
  isPast: -2,
  isTimeAlone: -2,
  isOnlyUpcomingDate: 1,
  endsRange: 1.3,
  isCounted: -1.5,
  isCountdown: 4.5,
  hasRecordLabel: -4,
  hasFormerLabel: -4,
  readingOrder: -0.2,
};

export interface LastDay extends FieldCandidate<DateValue, keyof typeof LAST_DAY_PRIORS> {
  value: DateValue;
  entity: Entity;
  /** True for "Friday" and "6pm", which depend on when they were written. */
  isRelative?: boolean;
}

/** The time can be a separate phrase: "Friday, no later than 5pm". */
function findTimePhrase({ dates }: ScreenDocument, phrase: DateEntity): DateEntity {
  const neighbors = dates.filter(
    (other) =>
      other !== phrase &&
      (other.line.rowIndex === phrase.line.rowIndex ||
        (other.paragraph === phrase.paragraph && other.index > phrase.index)),
  );
  const isSplit = phrase.time === null && neighbors.length === 1 && neighbors[0].date === null;
  return isSplit ? neighbors[0] : phrase;
}

function getLastTime({ time, endTime, isMeridiemMissing }: DateEntity): string | null {
  const lastTime = endTime ?? time;
  // "Midnight on Sunday" lasts through Sunday, as a date alone does.
  if (lastTime === null || lastTime === '00:00') return null;
  return isMeridiemMissing && lastTime < EARLIEST_MORNING_TIME ? addHalfDay(lastTime) : lastTime;
}

function readPrintedDay(document: ScreenDocument, entity: DateEntity): LastDay {
  const { dateContext, input } = document;
  const timePhrase = findTimePhrase(document, entity);
  // The date parser reads "Monday at midnight" as the start of Tuesday, or else of Monday.
  const dates = [entity.date ?? [], entity.alternativeDates].flat();
  const [date, ...otherDates] = entity.time === '00:00' ? dates.sort().slice(0, 1) : dates;
  const value = {
    date: entity.endDate ?? date ?? dateContext.referenceDate,
    time: getLastTime(timePhrase),
    timeZone: timePhrase.timeZone ?? input.timeZone,
  };
  const upcomingDates = document.dates.filter(
    ({ date, endDate, dateForm }) =>
      isCalendarForm(dateForm) && (endDate ?? date ?? '') > dateContext.referenceDate,
  );
  const isRelative = entity.date === null || isNamedForm(entity.dateForm);
  return {
    value,
    entity,
    sourceText: entity.text,
    alternatives: otherDates.map((otherDate) => ({ ...value, date: otherDate })),
    isRelative,
    isLowConfidence: isRelative && input.isCaptureTimeEstimated,
    features: {
      isPast: value.date < dateContext.referenceDate,
      isTimeAlone: entity.date === null,
      isOnlyUpcomingDate: upcomingDates.length === 1 && upcomingDates[0] === entity,
      endsRange: entity.endDate !== null && isCalendarForm(entity.dateForm),
      hasRecordLabel: hasLabel(entity, 'record', 'accountHistory'),
      hasFormerLabel: hasLabel(entity, 'former', 'formerDeadline'),
      readingOrder: Math.log2(1 + document.dates.indexOf(entity)),
    },
  };
}

/** "Within 14 days of delivery" counts from a printed date, and "5 days left" from today. */
function readCountedDay({ dates, dateContext }: ScreenDocument, entity: Entity): LastDay {
  const { referenceDate, timeZone } = dateContext;
  const { text, paragraph, endIndex } = entity;
  const hasStart =
    PERIOD_START_CUE.test(text) || /^ (?:of|from|after)\b/i.test(paragraph.text.slice(endIndex));
  const printedDates = dates.filter(({ dateForm }) => isCalendarForm(dateForm));
  const namedStart = printedDates.find(
    (date) => hasStart && date.paragraph === paragraph && date.index > endIndex,
  );
  const pastDates = printedDates.flatMap(({ date }) => (date && date <= referenceDate ? date : []));
  const startDates = /left|remaining|next|more/i.test(text)
    ? []
    : [...new Set(pastDates)].sort().reverse();
  const [value, ...alternatives] = [
    namedStart?.date ?? startDates[0] ?? referenceDate,
    ...startDates.slice(1),
  ].map((date) => ({ date: addDays(date, Number(text.replace(/\D/g, ''))), time: null, timeZone }));
  return {
    value,
    entity,
    sourceText: text,
    alternatives,
    isLowConfidence: namedStart === undefined && !(hasStart && startDates.length === 1),
    features: {
      isCounted: true,
      isCountdown: /^net|left|remaining/i.test(text),
      isPast: value.date < referenceDate,
    },
  };
}

/** "Exp 03/2030" lasts through the last day of that month. */
function listMonthEnds(document: ScreenDocument): LastDay[] {
  const { referenceDate, timeZone } = document.dateContext;
  return collectEntities(document, ({ text }) => findMatches(text, MONTH_AND_YEAR).map(getSpan))
    .filter((month) => hasDirectLabel(month, 'expiry'))
    .filter((month) => !document.dates.some((date) => isOverlapping(date, month)))
    .flatMap((entity) => {
      const { text } = entity;
      const month =
        parseInt(text, 10) || 1 + MONTH_PREFIXES.indexOf(text.slice(0, 3).toLowerCase());
      const monthStart = createDate(Number(text.slice(-4)), month, 1);
      if (monthStart === null) return [];
      const value = { date: getMonthEnd(monthStart), time: null, timeZone };
      return { value, entity, sourceText: text, features: { isPast: value.date < referenceDate } };
    });
}

/** Returns the candidates for a deadline: each date, and the end of each range, period and month. */
export function listLastDays(document: ScreenDocument): LastDay[] {
  const { words, dates } = document;
  const hasPeriod = words.has('days') || words.has('day') || words.has('net');
  const periods = hasPeriod
    ? collectEntities(document, ({ text }) => findMatches(text, PERIOD).map(getSpan))
    : [];
  const attachedTimes = dates
    .map((date) => findTimePhrase(document, date))
    .filter((time, index) => time !== dates[index]);
  return [
    ...dates
      .filter(
        (date) =>
          !attachedTimes.includes(date) && !periods.some((period) => isOverlapping(period, date)),
      )
      .map((date) => readPrintedDay(document, date)),
    ...periods.map((period) => readCountedDay(document, period)),
    ...listMonthEnds(document),
  ];
}
