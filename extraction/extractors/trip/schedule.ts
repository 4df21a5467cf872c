import { hasForeignOffset } from '@/domain/time/date-format';
import {
  addDays,
  countDaysBetween,
  createDateValue,
  getEndTimestamp,
  getStartTimestamp,
  shiftDate,
  type DateValue,
} from '@/domain/time/date-value';
import { HOUR_MS } from '@/domain/time/duration';
import { hasLabel } from '@/extraction/entities/labels';
import {
  chooseSide,
  createChoice,
  type Choice,
  type TripChoices,
} from '@/extraction/extractors/trip/choice';
import type { Leg } from '@/extraction/extractors/trip/legs';
import type { Side } from '@/extraction/extractors/trip/pairs';
import type { ScheduleEntity } from '@/extraction/extractors/trip/schedule-entities';
import { estimateTimeZone } from '@/extraction/extractors/trip/time-zones';
import { isRental, type TripDocument } from '@/extraction/extractors/trip/trip-document';
import { LIVE_STATUS } from '@/extraction/lexicon/trip/trip-words';
import { addHalfDay, NOON_MINUTES, parseMinutes } from '@/extraction/parsers/dates/clock-time';

/** What is known about the dates of one leg or stay. */
interface ScheduleSource extends Pick<Leg, 'times' | 'days'> {
  startTimeZone?: string;
  endTimeZone?: string | null;
  boarding?: ScheduleEntity;
  barcodeDate?: string | null;
  hasGate?: boolean;
  /** The end of the leg that this one connects from. It dates a connection that prints no date. */
  previousEnd?: DateValue | null;
}

/** A screenshot without a date can show a journey that is already under way. */
const MAX_ELAPSED_MS = 6 * HOUR_MS;
/** A day with a lower score is far from its leg, or has the label of something else. */
const MIN_CERTAIN_DAY_SCORE = -3.5;
const MAX_ADVANCE_DAY_COUNT = 365;
const DAY_OFFSET = /(?<!(?:utc|gmt) ?)\+ ?([12])(?![\d:]| \d{3}| more| h)|\bnext day\b/i;

/** Returns the first instant at or after `timestamp` at which a clock in `timeZone` shows `time`. */
function findNextOccurrence(time: string, timeZone: string, timestamp: number): DateValue {
  const value = { ...createDateValue(timestamp, timeZone), time };
  return getStartTimestamp(value) >= timestamp ? value : shiftDate(value, 1);
}

/** Joins the choices of a day and a time. Each suggestion differs from the value in one of the two. */
function joinDayAndTime(day: Choice, clock: Choice, timeZone: string): Choice<DateValue> {
  const createValue = (date: string | null, time: string | null): DateValue[] =>
    date === null ? [] : [{ date, time, timeZone }];
  const otherDays = day.suggestions.flatMap((date) => createValue(date, clock.value));
  const otherTimes = clock.suggestions.flatMap((time) => createValue(day.value, time));
  const [first, second] = day.isUncertain ? [otherDays, otherTimes] : [otherTimes, otherDays];
  return {
    value: createValue(day.value, clock.value).at(0) ?? null,
    suggestions: [...first.slice(0, 2), ...second, ...first.slice(2)],
    isUncertain: day.isUncertain || clock.isUncertain,
    sourceText: day.sourceText,
  };
}

/** Suggests `alternatives` first, which make `choice` uncertain, and every other printed value last. */
function extendChoice(choice: Choice, alternatives: string[], printed: ScheduleEntity[]): Choice {
  const values = [...alternatives, ...choice.suggestions, ...printed.map(({ value }) => value)];
  const suggestions = [...new Set(values)].filter((value) => value !== choice.value);
  return createChoice(choice.value, suggestions, choice.isUncertain || alternatives.length > 0);
}

/** Marks a day that is ambiguous, past or guessed, or that depends on an estimated capture time. */
function choosePrintedDay(document: TripDocument, days: Leg['days'], side: Side): Choice {
  const day = days[side];
  const isConfirmed = document.days.some(
    ({ value, phrase }) => value === day?.value && phrase.alternativeDates.length === 0,
  );
  const alternatives = day && !isConfirmed && !day.isRangeEnd ? day.phrase.alternativeDates : [];
  const choice = extendChoice(chooseSide(days, side), alternatives, document.days);
  if (!day) return choice;
  const dayCount = countDaysBetween(document.dateContext.referenceDate, day.value);
  const isUncertain =
    choice.isUncertain ||
    dayCount < -1 ||
    dayCount > MAX_ADVANCE_DAY_COUNT ||
    !!day.phrase.isGarbled ||
    !!day.features.hasOtherLabel ||
    (days.score < MIN_CERTAIN_DAY_SCORE && day.phrase.dateForm !== 'relative') ||
    (!!day.features.isNamedDay && !!document.input.isCaptureTimeEstimated);
  return { ...choice, isUncertain, sourceText: day.text };
}

/** A leg that prints no day follows the previous leg, or is on the day of capture. */
function chooseFirstDay(document: TripDocument, source: ScheduleSource, timeZone: string): Choice {
  const { barcodeDate, previousEnd, boarding, hasGate, days, times } = source;
  if (barcodeDate) return createChoice(barcodeDate);
  if (days.start) return choosePrintedDay(document, days, 'start');
  // Only the arrival has a day.
  const isOvernight = times.start && times.end && times.end.value < times.start.value;
  if (days.end && isOvernight) return createChoice(addDays(days.end.value, -1), [days.end.value]);
  if (days.end) return choosePrintedDay(document, days, 'end');
  const time = times.start ?? times.end ?? boarding;
  const earliest = previousEnd
    ? getStartTimestamp(previousEnd)
    : document.input.capturedAt - MAX_ELAPSED_MS;
  const date = time && findNextOccurrence(time.value, timeZone, earliest).date;
  if (previousEnd) return createChoice(date, [], date !== previousEnd.date);
  const today = date ?? document.dateContext.referenceDate;
  // A gate, a boarding time and a live status are shown only close to departure.
  const choice =
    hasGate || boarding || LIVE_STATUS.test(document.text)
      ? createChoice(today, [addDays(today, 1)], !document.interfaceRoles.has('lockScreen'))
      : createChoice(null, time ? [today, addDays(today, 1)] : []);
  return extendChoice(choice, [], document.days);
}

function chooseTime({ times }: TripDocument, selection: Leg['times'], side: Side): Choice {
  const others = times.filter(
    (item) => side === 'start' || !hasLabel(item, 'boarding', 'departure'),
  );
  const [time, choice] = [selection[side], extendChoice(chooseSide(selection, side), [], others)];
  if (!time) return choice;
  // After a departure at "11:15am", "2:40" is on the 12-hour clock too.
  const { text = '', value = '' } = selection.start ?? {};
  if (
    time.phrase.isMeridiemMissing &&
    /m$/i.test(text) &&
    time.value < value &&
    value < addHalfDay(time.value)
  )
    return { ...choice, value: addHalfDay(time.value) };
  // Timetables pad a 24-hour time with a zero, so "7:30" can be in the evening.
  if (side === 'start' && value < '10:00' && times.every(({ phrase }) => phrase.isMeridiemMissing))
    return extendChoice(choice, [addHalfDay(value)], []);
  return choice;
}

/** Returns the days that "+1" beside the arrival time adds to the first day. */
function findDayOffset({ rows }: TripDocument, { start, end }: Leg['times']): number {
  // When the departure has an offset too, both count from the first leg's day.
  if (!start || !end || /^ ?\(?\+\d/.test(start.paragraph.text.slice(start.endIndex))) return 0;
  const match = DAY_OFFSET.exec(rows[end.line.rowIndex].text);
  return match ? Number(match[1] ?? 1) : 0;
}

/** The arrival is on its printed day, else at the first such time after `departAt`. */
function chooseArrival(
  document: TripDocument,
  { days, times }: ScheduleSource,
  departAt: DateValue,
  timeZone: string,
): Choice<DateValue> {
  const day = choosePrintedDay(document, days, 'end');
  const clock = chooseTime(document, times, 'end');
  const isStay = isRental(document.mode);
  const start = getStartTimestamp(departAt);
  const next = clock.value ? findNextOccurrence(clock.value, timeZone, start) : undefined;
  const dayOffset = isStay ? (document.nightCounts.at(0) ?? 0) : findDayOffset(document, times);
  const date = day.value ?? (dayOffset > 0 ? addDays(departAt.date, dayOffset) : null);
  const time = clock.value;
  // A printed arrival outranks the zone of a location, which can be misread.
  const printed = [timeZone, departAt.timeZone].flatMap((zone) =>
    date && (time || isStay) ? { date, time, timeZone: zone } : [],
  );
  const value = [...printed, next].find((item) => item && getEndTimestamp(item) > start);
  if (!value) {
    const laterDays = day.suggestions.filter((other) => other > departAt.date);
    const choice = joinDayAndTime(createChoice(departAt.date, laterDays), clock, timeZone);
    return { ...choice, value: null };
  }
  const isImplausible = isStay
    ? value === next && !times.end?.isRangeEnd
    : value.timeZone !== timeZone;
  const otherDate = next && next.date !== value.date ? next.date : addDays(value.date, 1);
  const suggestions = [otherDate, ...day.suggestions].filter((other) => other !== value.date);
  const isUncertain = isImplausible || (day.isUncertain && value.date !== next?.date);
  const lastDay = { ...day, value: value.date, suggestions, isUncertain };
  return joinDayAndTime(lastDay, clock, value.timeZone);
}

/** Boarding at 23:40 for 00:20 is on the day before, and "5:10" for 17:45 is in the afternoon. */
function resolveBoarding({ value, phrase }: ScheduleEntity, departAt: DateValue): DateValue {
  const leadMinutes = parseMinutes(departAt.time ?? value) - parseMinutes(value);
  const time = phrase.isMeridiemMissing && leadMinutes >= NOON_MINUTES ? addHalfDay(value) : value;
  return shiftDate({ ...departAt, time }, leadMinutes < -NOON_MINUTES ? -1 : 0);
}

/** Marks a time that defaults to the phone's zone, when the booking seems to be from `timeZone`. */
function suggestTimeZone(choice: Choice<DateValue>, timeZone?: string): Choice<DateValue> {
  if (!timeZone || !choice.value?.time || !hasForeignOffset(choice.value, timeZone)) return choice;
  const suggestions = [{ ...choice.value, timeZone }, ...choice.suggestions];
  return { ...choice, suggestions, isUncertain: true };
}

export function chooseSchedule(document: TripDocument, source: ScheduleSource): TripChoices {
  const { times, days, boarding } = source;
  const overlandTimeZone = document.mode === 'flight' ? null : source.endTimeZone;
  const knownTimeZone = source.startTimeZone ?? times.start?.phrase.timeZone ?? overlandTimeZone;
  const startTimeZone = knownTimeZone ?? document.input.timeZone;
  const endTimeZone = source.endTimeZone ?? times.end?.phrase.timeZone ?? startTimeZone;
  const day = chooseFirstDay(document, source, startTimeZone);
  const anchors = isRental(document.mode) ? days : times;
  if (anchors.end && !anchors.start && !boarding)
    return { arriveAt: joinDayAndTime(day, chooseTime(document, times, 'end'), endTimeZone) };
  const departAt = joinDayAndTime(day, chooseTime(document, times, 'start'), startTimeZone);
  if (departAt.value === null) return { departAt };
  const arriveAt = chooseArrival(document, source, departAt.value, endTimeZone);
  arriveAt.isUncertain ||= day.isUncertain;
  const estimatedTimeZone = knownTimeZone ? undefined : estimateTimeZone(document);
  return {
    departAt: suggestTimeZone(departAt, estimatedTimeZone),
    arriveAt: suggestTimeZone(arriveAt, estimatedTimeZone),
    boardingAt: boarding && createChoice(resolveBoarding(boarding, departAt.value)),
  };
}
