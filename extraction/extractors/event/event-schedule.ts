import type { UncertainField } from '@/domain/leaves/draft';
import { composePattern } from '@/domain/pattern';
import {
  addDays,
  createDateValue,
  getStartTimestamp,
  type DateValue,
} from '@/domain/time/date-value';
import { MINUTE_MS } from '@/domain/time/duration';
import type { DateMention } from '@/extraction/extractors/event/date-role';
import type { EventPlan } from '@/extraction/extractors/event/event-plan';
import { maskDates } from '@/extraction/extractors/event/masked-text';
import { guessMeridiem } from '@/extraction/extractors/event/meridiem';
import { DURATION } from '@/extraction/extractors/event/time-shift';
import { hasUnreadSchedule, isInNextWeek } from '@/extraction/extractors/event/unread-text';
import { ANY_ACTIVITY } from '@/extraction/extractors/event/vocabulary';
import { findLabelledValue } from '@/extraction/layout/labelled-value';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { addHalfDay } from '@/extraction/parsers/dates/clock-time';
import { isCalendarForm } from '@/extraction/parsers/dates/date-phrase';
import { parseDurationMinutes } from '@/extraction/parsers/dates/duration';

const MAX_ALTERNATIVE_COUNT = 3;
const MAX_DURATION_TEXT_LENGTH = 40;

const DURATION_AFTER =
  /^ (?:and )?(?:it )?(?:will )?(?:last(?:s|ing)?(?: for)?|(?:runs? )?for) (.*(?:h(?:ou)?r|min).*)/i;
const DURATION_SUBJECT = composePattern`slot|block|break|chat|demo|review|${ANY_ACTIVITY}(?: with \w+)?`;
/** "two hours from" and "a 30-minute call on". */
const DURATION_BEFORE = composePattern`(${DURATION}(?: ${DURATION})?) (?:from|starting|${DURATION_SUBJECT})(?: at| on)? $`;

interface EventSchedule {
  start: DateValue | null;
  end: DateValue | null;
  uncertainFields: UncertainField[];
}

function addMinutes(value: DateValue, minutes: number): DateValue {
  if (minutes === 0 || value.time === null) return value;
  return createDateValue(getStartTimestamp(value) + minutes * MINUTE_MS, value.timeZone);
}

/** Returns the time of `mention`, followed by its other reading when am or pm is a guess. */
function listTimeReadings(
  mention: DateMention | null,
  plan: EventPlan,
  document: ScreenDocument,
): string[] {
  if (!mention?.time) return [];
  if (!mention.isMeridiemMissing) return [mention.time];
  const { isAfternoon, isCertain } = guessMeridiem(mention.time, plan, document);
  const time = isAfternoon === mention.time >= '12:00' ? mention.time : addHalfDay(mention.time);
  return isCertain ? [time] : [time, addHalfDay(time)];
}

function findDurationMinutes({ day, time }: EventPlan, document: ScreenDocument): number | null {
  const parseValue = (text: string): number | null =>
    parseDurationMinutes(text.slice(0, MAX_DURATION_TEXT_LENGTH).replace(/-(?=[a-z])/i, ' '));
  const phrase = [time, day]
    .flatMap((mention) => mention ?? [])
    .map(
      ({ textBefore, textAfter }) =>
        (DURATION_AFTER.exec(textAfter) ?? DURATION_BEFORE.exec(textBefore))?.[1],
    )
    .find(Boolean);
  return phrase
    ? parseValue(phrase)
    : findLabelledValue(document, { label: /^duration\b/i, parseValue });
}

function getEndTime({ time, end }: EventPlan, startTime: string): string | null {
  if (time?.endTime) return time.time === startTime ? time.endTime : addHalfDay(time.endTime);
  if (!end?.time) return null;
  const isSameHalfDay =
    end.isMeridiemMissing && end.time < startTime && addHalfDay(end.time) > startTime;
  return isSameHalfDay ? addHalfDay(end.time) : end.time;
}

function resolveEnd(plan: EventPlan, start: DateValue, document: ScreenDocument): DateValue | null {
  const lastDate = plan.day?.endDate ?? plan.end?.date ?? start.date;
  const time = start.time === null ? null : getEndTime(plan, start.time);
  if (lastDate > start.date) return { ...start, date: lastDate, time };
  if (start.time === null || time === start.time) return null;
  if (time !== null)
    return { ...start, date: addDays(start.date, Number(time < start.time)), time };
  const durationMinutes = findDurationMinutes(plan, document);
  return durationMinutes === null ? null : addMinutes(start, durationMinutes);
}

/** A time without a day is on the day that its message was sent. */
function getDefaultDate({ time }: EventPlan, { messages, dateContext }: ScreenDocument): string {
  return (
    messages.find(({ paragraph }) => paragraph === time?.paragraph)?.sentDate ??
    dateContext.referenceDate
  );
}

function listAlternativeDates({ day, source }: EventPlan, date: string): string[] {
  if (day === null) return [addDays(date, 1)];
  // Unlike a message, a page does not say in which week it was written.
  const isWeekUnknown = source === 'page' && day.dateForm === 'weekday';
  const dates = [day.date ?? date, ...day.alternativeDates];
  return isWeekUnknown ? [...dates, addDays(date, 7)] : dates;
}

function listAlternatives(
  plan: EventPlan,
  start: DateValue,
  document: ScreenDocument,
): DateValue[] {
  const readings = [
    start,
    ...listAlternativeDates(plan, start.date).map((date) => ({ ...start, date })),
    ...plan.competingMentions.map((mention) => ({
      ...start,
      date: mention.date ?? start.date,
      time: listTimeReadings(mention, plan, document).at(0) ?? start.time,
    })),
    ...listTimeReadings(plan.time, plan, document).map((time) => ({ ...start, time })),
  ];
  const distinctReadings = new Map(readings.map((value) => [`${value.date} ${value.time}`, value]));
  return [...distinctReadings.values()].slice(1, 1 + MAX_ALTERNATIVE_COUNT);
}

/** Converts the mentions of a plan to a start and an end, and reports a doubtful start. */
export function resolveEventSchedule(plan: EventPlan, document: ScreenDocument): EventSchedule {
  const { day, time, shiftMinutes } = plan;
  if (day === null && time === null) return { start: null, end: null, uncertainFields: [] };
  const maskedText = [...maskDates(document).values()].join('\n');
  const date = day?.date ?? getDefaultDate(plan, document);
  const start = {
    date: addDays(date, isInNextWeek(plan, maskedText, document.dateContext) ? 7 : 0),
    time: listTimeReadings(time, plan, document).at(0) ?? null,
    timeZone: time?.timeZone ?? plan.end?.timeZone ?? document.input.timeZone,
  };
  const end = resolveEnd(plan, start, document);
  const alternatives = shiftMinutes === 0 ? listAlternatives(plan, start, document) : [start];
  const isUncertain =
    alternatives.length > 0 ||
    hasUnreadSchedule(plan, maskedText) ||
    (document.input.isCaptureTimeEstimated && !isCalendarForm(day?.dateForm));
  const sourceText = [...new Set([day?.text, time?.text])].filter(Boolean).join(' … ');
  return {
    start: addMinutes(start, shiftMinutes),
    end: end && addMinutes(end, shiftMinutes),
    uncertainFields: isUncertain ? [{ fieldName: 'start', sourceText, alternatives }] : [],
  };
}
