import type { UncertainField } from '@/domain/leaves/draft';
import { getStartTimestamp, shiftDate, type DateValue } from '@/domain/time/date-value';
import { DAY_MS, HOUR_MS } from '@/domain/time/duration';
import { createUncertainField } from '@/extraction/extractor';
import type { LegSchedule, ScheduleSource } from '@/extraction/extractors/trip/legs/leg-schedule';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { addHalfDay } from '@/extraction/parsers/dates/clock-time';
import { isNamedForm } from '@/extraction/parsers/dates/date-phrase';

/** Few legs take longer, so such an arrival without a printed date can be a misread time. */
const MAX_PLAUSIBLE_DURATION_MS = 19 * HOUR_MS;
/** In a longer leg, one of the two printed dates probably belongs to something else. */
const MAX_DATED_DURATION_MS = 4 * DAY_MS;

function listDepartureAlternatives(
  document: ScreenDocument,
  source: ScheduleSource,
  departAt: DateValue,
): DateValue[] {
  const { departure, departureDate, barcodeDate, previousEnd, arrivalDate } = source;
  const otherDates = barcodeDate ? [] : (departureDate?.alternativeDates ?? []);
  const alternatives = otherDates.map((date) => ({ ...departAt, date }));
  const isDatedByCapture = !barcodeDate && !departureDate && !previousEnd && !arrivalDate;
  if (isDatedByCapture) alternatives.push(shiftDate(departAt, 1));
  // Timetables pad a 24-hour time with a zero, so "7:30" can be in the evening.
  if (departure?.time && departure.isMeridiemMissing && departure.time < '10:00') {
    const uses24HourClock = /\b(?:0\d|1[3-9]|2[0-3]):\d\d/.test(document.text);
    if (!uses24HourClock) alternatives.push({ ...departAt, time: addHalfDay(departure.time) });
  }
  return alternatives;
}

/** A leg's only time, alone on its line and without a label, can be its boarding or its arrival. */
function isUnlabelledLoneTime({ departure, arrival, boarding }: ScheduleSource): boolean {
  if (departure === null || arrival !== null || boarding !== null) return false;
  return (
    departure.role === null && departure.date === null && departure.text === departure.line.text
  );
}

export function findUncertainTimes(
  document: ScreenDocument,
  source: ScheduleSource,
  { departAt, arriveAt }: LegSchedule,
): UncertainField[] {
  if (departAt === null) return [];
  const { departure, departureDate, arrival, arrivalDate } = source;
  const fields: UncertainField[] = [];
  const alternatives = listDepartureAlternatives(document, source, departAt);
  const isRelative = isNamedForm(departureDate?.dateForm);
  const durationMs =
    arriveAt && departAt.time ? getStartTimestamp(arriveAt) - getStartTimestamp(departAt) : 0;
  if (
    alternatives.length > 0 ||
    durationMs > MAX_DATED_DURATION_MS ||
    isUnlabelledLoneTime(source) ||
    (isRelative && document.input.isCaptureTimeEstimated)
  ) {
    const sourceText = (departureDate ?? departure)?.text ?? null;
    fields.push(createUncertainField('departAt', sourceText, alternatives));
  }
  if (arrival && durationMs > (arrivalDate ? MAX_DATED_DURATION_MS : MAX_PLAUSIBLE_DURATION_MS)) {
    fields.push(createUncertainField('arriveAt', arrival.text));
  }
  return fields;
}
