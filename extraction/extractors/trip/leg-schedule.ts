import {
  addDays,
  countDaysBetween,
  createDateValue,
  getStartTimestamp,
  shiftDate,
  type DateValue,
} from '@/domain/time/date-value';
import { DAY_MS, HOUR_MS } from '@/domain/time/duration';
import {
  choosePart,
  combineDayAndTime,
  createChoice,
  type Choice,
  type TripChoices,
} from '@/extraction/extractors/trip/choice';
import type { LegOutline } from '@/extraction/extractors/trip/leg-outlines';
import { listEnds } from '@/extraction/extractors/trip/leg-times';
import { getRowOffset } from '@/extraction/extractors/trip/position';
import {
  addAlternativeDates,
  isSameValue,
  type ScheduleEntity,
} from '@/extraction/extractors/trip/schedule-entities';
import type { TripDocument } from '@/extraction/extractors/trip/trip-document';
import { joinText } from '@/extraction/layout/rows';
import { LIVE_STATUS } from '@/extraction/lexicon/trip/trip-words';
import { addHalfDay, NOON_MINUTES, parseMinutes } from '@/extraction/parsers/dates/clock-time';
import { getTextAfter } from '@/extraction/parsers/dates/date-token';

/** What is known about the times of one leg. */
export interface ScheduleSource extends LegOutline {
  boarding: ScheduleEntity | undefined;
  barcodeDate: string | null | undefined;
  hasGate: boolean;
  originTimeZone: string;
  destinationTimeZone: string;
  /** The end of the leg that this one connects from. It dates a connection that prints no date. */
  previousEnd: DateValue | null | undefined;
}

/** A screenshot without a date can show a journey that is already under way. */
const MAX_ELAPSED_MS = 6 * HOUR_MS;
/** A longer leg probably has a misread time, or a date that belongs to something else. */
const MAX_DURATION_MS = { undated: 19 * HOUR_MS, dated: 4 * DAY_MS };
const MAX_ARRIVAL_ROW_DISTANCE = 3;
const DAY_OFFSET = /(?<!(?:utc|gmt) ?)\+ ?([12])(?![\d:]| \d{3}| more)|\b(next day)\b/i;

/** Returns the first instant at or after `timestamp` at which a clock in `timeZone` shows `time`. */
function findNextOccurrence(time: string, timeZone: string, timestamp: number): DateValue {
  const value = { ...createDateValue(timestamp, timeZone), time };
  return getStartTimestamp(value) >= timestamp ? value : shiftDate(value, 1);
}

/** A leg that prints no day follows the previous leg, or is on the day of capture. */
function chooseDay(document: TripDocument, source: ScheduleSource): Choice {
  const { barcodeDate, previousEnd, boarding, hasGate, originTimeZone } = source;
  if (barcodeDate) return createChoice(barcodeDate);
  const printedDay = choosePart(source.day, ({ day }) => day?.value);
  if (printedDay.value !== null) return addAlternativeDates(document, printedDay);
  const time = listEnds(source.times.selected).at(0) ?? boarding;
  const earliest = previousEnd
    ? getStartTimestamp(previousEnd)
    : document.input.capturedAt - MAX_ELAPSED_MS;
  const date = time && findNextOccurrence(time.value, originTimeZone, earliest).date;
  if (previousEnd) return createChoice(date ?? null);
  const value = date ?? document.dateContext.referenceDate;
  // A gate, a boarding time and a live status are shown only close to departure.
  return hasGate || boarding || LIVE_STATUS.test(document.text)
    ? {
        value,
        suggestions: [addDays(value, 1)],
        isUncertain: !document.interfaceRoles.has('lockScreen'),
      }
    : { value: null, suggestions: time ? [value, addDays(value, 1)] : [], isUncertain: false };
}

function chooseDepartureTime({ times }: TripDocument, source: ScheduleSource): Choice {
  const choice = choosePart(source.times, ({ start }) => start?.value);
  choice.suggestions.push(
    ...times.map(({ value }) => value).filter((time) => time !== choice.value),
  );
  const { start } = source.times.selected ?? {};
  if (!start) return choice;
  // Timetables pad a 24-hour time with a zero, so "7:30" can be in the evening.
  const isAmbiguous =
    start.value < '10:00' && times.every(({ phrase }) => phrase.isMeridiemMissing);
  // The only time, without a label, can also be the boarding or the arrival.
  const isUnlabelled = times.length === 1 && !start.label && start.text === start.line.text;
  const suggestions = [isAmbiguous ? addHalfDay(start.value) : [], choice.suggestions].flat();
  return { ...choice, suggestions, isUncertain: choice.isUncertain || isAmbiguous || isUnlabelled };
}

/** Returns the arrival's printed day: in its phrase, in the position of the departure's day, or as "+1". */
function findArrivalDate(
  { days, rows }: TripDocument,
  { times, day }: LegOutline,
  departAt: DateValue,
): string | undefined {
  const [{ start, end }, departureDay] = [times.selected ?? {}, day.selected?.day];
  if (!end) return;
  const rowOffset = start && departureDay && getRowOffset(departureDay, start);
  const printedDay =
    days.find((other) => isSameValue(other, end)) ??
    days
      .filter((other) => other !== departureDay && other.phrase.endDate === null)
      .filter((other) => Math.abs(getRowOffset(other, end)) <= MAX_ARRIVAL_ROW_DISTANCE)
      .filter(
        ({ value }) =>
          Math.abs(countDaysBetween(departAt.date, value)) * DAY_MS < MAX_DURATION_MS.dated,
      )
      .find((other) =>
        other.role ? other.role === 'arrival' : getRowOffset(other, end) === rowOffset,
      );
  // When the departure has an offset too, both count from the first leg's day.
  if (printedDay || !start || /^ ?\(?\+\d/.test(getTextAfter(start.paragraph.text, start)))
    return printedDay?.value;
  // A superscript "+1" can be a row of its own, but a row with a time belongs to another leg.
  const ownRows = rows
    .slice(Math.max(0, end.line.rowIndex - 1), end.line.rowIndex + 2)
    .filter(({ text, lines }) => lines.includes(end.line) || !/\d:\d/.test(text));
  const match = DAY_OFFSET.exec(joinText(ownRows, '\n'));
  return match ? addDays(departAt.date, Number(match[1] ?? 1)) : undefined;
}

function chooseArrival(
  document: TripDocument,
  source: ScheduleSource,
  departAt: DateValue,
): Choice<DateValue> | undefined {
  const { destinationTimeZone: timeZone, times } = source;
  const { start, end } = times.selected ?? {};
  const time = choosePart(times, (pair) => pair.end?.value);
  const findArrival = (clock: string): DateValue =>
    findNextOccurrence(clock, timeZone, getStartTimestamp(departAt));
  if (!end)
    return { value: null, suggestions: time.suggestions.map(findArrival), isUncertain: false };
  const getDurationMs = (value: DateValue): number =>
    getStartTimestamp(value) - getStartTimestamp(departAt);
  // After a departure at "11:15am", "2:40" is on the 12-hour clock too.
  const isAmbiguous = end.phrase.isMeridiemMissing && /m$/i.test(start?.text ?? '');
  const [next] = (isAmbiguous ? [end.value, addHalfDay(end.value)] : [end.value])
    .map(findArrival)
    .sort((first, second) => getDurationMs(first) - getDurationMs(second));
  const date = findArrivalDate(document, source, departAt);
  // A printed arrival outranks the zone of a location, which can be misread.
  const printedValues = date
    ? [
        { ...next, date },
        { ...departAt, date, time: next.time },
      ]
    : [];
  const value = printedValues.find((printed) => getDurationMs(printed) > 0) ?? next;
  // A time that is dated before the departure is that of the booking.
  if (getDurationMs(value) === 0 || (date && date < addDays(departAt.date, -1))) return;
  const isTooLong =
    getDurationMs(value) > MAX_DURATION_MS[value === next && start ? 'undated' : 'dated'];
  const day = {
    value: value.date,
    suggestions: [value.date === next.date ? addDays(value.date, 1) : next.date],
    isUncertain: isTooLong || value.timeZone !== timeZone,
    sourceText: end.phrase.text,
  };
  return combineDayAndTime(day, { ...time, value: value.time }, value.timeZone);
}

/** Boarding at 23:40 for 00:20 is on the day before, and "5:10" for 17:45 is in the afternoon. */
function resolveBoarding({ value, phrase }: ScheduleEntity, departAt: DateValue): DateValue {
  const leadMinutes = parseMinutes(departAt.time ?? value) - parseMinutes(value);
  const time = phrase.isMeridiemMissing && leadMinutes >= NOON_MINUTES ? addHalfDay(value) : value;
  return shiftDate({ ...departAt, time }, leadMinutes < -NOON_MINUTES ? -1 : 0);
}

export function chooseSchedule(document: TripDocument, source: ScheduleSource): TripChoices {
  const { times, boarding, originTimeZone, destinationTimeZone } = source;
  const day = chooseDay(document, source);
  if (times.selected?.end && !times.selected.start && !boarding) {
    const time = choosePart(times, ({ end }) => end?.value);
    return { arriveAt: combineDayAndTime(day, time, destinationTimeZone) };
  }
  const departAt = combineDayAndTime(day, chooseDepartureTime(document, source), originTimeZone);
  if (departAt.value === null) return { departAt };
  const boardingAt = boarding && createChoice(resolveBoarding(boarding, departAt.value));
  const arriveAt = chooseArrival(document, source, departAt.value);
  if (arriveAt && day.isUncertain) arriveAt.isUncertain = true;
  return { departAt, boardingAt, arriveAt };
}
