import { createWordPattern } from '@/domain/pattern';
import {
  addDays,
  createDateValue,
  getStartTimestamp,
  shiftDate,
  type DateValue,
} from '@/domain/time/date-value';
import { HOUR_MS } from '@/domain/time/duration';
import type { LegDates } from '@/extraction/extractors/trip/legs/leg-dates';
import type { TimePair } from '@/extraction/extractors/trip/legs/time-pairs';
import type { ScheduleMention } from '@/extraction/extractors/trip/mentions/schedule-mentions';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { addHalfDay, NOON_MINUTES, parseMinutes } from '@/extraction/parsers/dates/clock-time';

/** What is known about the times of one leg. */
export interface ScheduleSource extends TimePair, LegDates {
  boarding: ScheduleMention | null;
  barcodeDate: string | null;
  hasGate: boolean;
  originTimeZone: string;
  destinationTimeZone: string;
  /** The end of the leg that this one connects from. It dates a connection that prints no date. */
  previousEnd: DateValue | null;
}

export interface LegSchedule {
  departAt: DateValue | null;
  arriveAt: DateValue | null;
  boardingAt: DateValue | null;
}

/** A screenshot without a date can show a journey that is already under way. */
const MAX_ELAPSED_MS = 6 * HOUR_MS;
/** These, like a gate or a boarding time, are shown only close to departure. */
const LIVE_STATUS = createWordPattern(
  'on time, delayed, now boarding, departed, landed, en route, in flight',
);
const DAY_OFFSET = /(?<!(?:utc|gmt) ?)\+ ?([12])(?![\d:]| \d{3})|\b(next day)\b/i;

/** Returns the first instant at or after `timestamp` at which a clock in `timeZone` shows `time`. */
function findNextOccurrence(time: string, timeZone: string, timestamp: number): DateValue {
  const value = { ...createDateValue(timestamp, timeZone), time };
  return getStartTimestamp(value) >= timestamp ? value : shiftDate(value, 1);
}

function findDayOffset(document: ScreenDocument, { line }: ScheduleMention): number | null {
  const rows = document.rows.slice(Math.max(0, line.rowIndex - 1), line.rowIndex + 2);
  // A superscript "+1" can be a row of its own, but a row with a time belongs to another leg.
  const ownRows = rows.filter(({ text, lines }) => lines.includes(line) || !/\d:\d/.test(text));
  const match = DAY_OFFSET.exec(ownRows.map(({ text }) => text).join('\n'));
  return match && Number(match[1] ?? 1);
}

/** Returns the earliest instant at which a leg without a printed date can depart, if any is known. */
function findEarliestDeparture(document: ScreenDocument, source: ScheduleSource): number | null {
  const { arrival, arrivalDate, destinationTimeZone: timeZone, previousEnd } = source;
  if (arrival && arrivalDate) {
    return getStartTimestamp({ date: addDays(arrivalDate.date, -1), time: arrival.time, timeZone });
  }
  if (previousEnd) return getStartTimestamp(previousEnd);
  const isDayOfTravel =
    source.hasGate || source.boarding !== null || LIVE_STATUS.test(document.text);
  return isDayOfTravel ? document.input.capturedAt - MAX_ELAPSED_MS : null;
}

function resolveDeparture(document: ScreenDocument, source: ScheduleSource): DateValue | null {
  const { departure, boarding, hasGate, originTimeZone: timeZone } = source;
  const date = source.barcodeDate ?? source.departureDate?.date;
  const time = departure?.time ?? null;
  if (date !== undefined) return { date, time, timeZone };
  const firstTime = time ?? boarding?.time;
  if (!firstTime)
    return hasGate ? { date: document.dateContext.referenceDate, time, timeZone } : null;
  const timestamp = findEarliestDeparture(document, source);
  return timestamp === null
    ? null
    : { ...findNextOccurrence(firstTime, timeZone, timestamp), time };
}

function resolveArrival(
  document: ScreenDocument,
  { departure, arrival, arrivalDate, destinationTimeZone: timeZone }: ScheduleSource,
  departAt: DateValue | null,
): DateValue | null {
  if (!arrival?.time) return null;
  // When the departure has an offset too, both count from the first leg's day.
  const dayOffset =
    /^ ?\(?\+\d/.test(departure?.suffix ?? '') && !arrival.isRangeEnd
      ? null
      : findDayOffset(document, arrival);
  const date = arrivalDate?.date ?? (departAt && dayOffset && addDays(departAt.date, dayOffset));
  const printedValue = date ? { date, time: arrival.time, timeZone } : null;
  if (departAt === null) return printedValue;
  const departureTimestamp = getStartTimestamp(departAt);
  if (printedValue && getStartTimestamp(printedValue) >= departureTimestamp) return printedValue;
  // After a departure at "11:15am", "2:40" is on the 12-hour clock too.
  const isAmbiguous = arrival.isMeridiemMissing && /[ap]m\b/i.test(departure?.text ?? '');
  return (isAmbiguous ? [arrival.time, addHalfDay(arrival.time)] : [arrival.time])
    .map((time) => findNextOccurrence(time, timeZone, departureTimestamp))
    .sort((first, second) => getStartTimestamp(first) - getStartTimestamp(second))[0];
}

/** Boarding at 23:40 for 00:20 is on the day before, and "5:10" for 17:45 is in the afternoon. */
function resolveBoarding(
  boarding: ScheduleMention | null,
  departAt: DateValue | null,
): DateValue | null {
  if (!boarding?.time || departAt === null) return null;
  const leadMinutes = parseMinutes(departAt.time ?? boarding.time) - parseMinutes(boarding.time);
  const isAfternoon = boarding.isMeridiemMissing && leadMinutes >= NOON_MINUTES;
  const time = isAfternoon ? addHalfDay(boarding.time) : boarding.time;
  return shiftDate({ ...departAt, time }, leadMinutes < -NOON_MINUTES ? -1 : 0);
}

export function resolveLegSchedule(document: ScreenDocument, source: ScheduleSource): LegSchedule {
  const departAt = resolveDeparture(document, source);
  return {
    departAt,
    arriveAt: resolveArrival(document, source, departAt),
    boardingAt: resolveBoarding(source.boarding, departAt),
  };
}
