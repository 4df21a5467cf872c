import { createFields } from '@/domain/leaves/leaf-fields';
import {
  createDateValue,
  getStartTimestamp,
  shiftDate,
  type DateValue,
} from '@/domain/time/date-value';
import { isValidTimeZone } from '@/domain/time/time-zone';
import type { ExtractedDraft } from '@/extraction/extractor';
import { addMinutes } from '@/extraction/extractors/event/event-period';
import { createDate } from '@/extraction/parsers/dates/calendar';

const DATE_TIME =
  /:(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)(?:T(?<hour>[01]\d|2[0-3])(?<minute>[0-5]\d)\d*(?<utc>Z)?)?$/i;

function parseText(property: string): string | null {
  const value = property.slice(property.indexOf(':') + 1);
  return value.replace(/\\n/gi, ' ').replace(/\\(.)/g, '$1').trim() || null;
}

function parseDateTime(property: string, phoneZone: string): DateValue | null {
  const { year, month, day, hour, minute, utc } = DATE_TIME.exec(property)?.groups ?? {};
  const date = createDate(Number(year), Number(month), Number(day));
  if (date === null) return null;
  const time = hour === undefined ? null : `${hour}:${minute}`;
  if (utc) return createDateValue(getStartTimestamp({ date, time, timeZone: 'UTC' }), phoneZone);
  const zone = /TZID="?(?<zone>[^;":]+)/i.exec(property)?.groups?.zone;
  return { date, time, timeZone: zone && isValidTimeZone(zone) ? zone : phoneZone };
}

/** Adds a duration such as "PT1H30M" or "P2D". */
function addDuration(start: DateValue, property: string): DateValue {
  const [weeks, days, hours, minutes] = [...'WDHM'].map((unit) =>
    Number(new RegExp(`(\\d{1,3})${unit}`, 'i').exec(property)?.[1] ?? 0),
  );
  return addMinutes(shiftDate(start, 7 * weeks + days), 60 * hours + minutes);
}

/** Reads the iCalendar event that an "Add to calendar" QR code holds. */
export function parseCalendarBarcode(payload: string, phoneZone: string): ExtractedDraft | null {
  const event = /BEGIN:VEVENT(?<body>[^]*?)END:VEVENT/i.exec(payload)?.groups?.body ?? '';
  // A line that starts with a space continues the previous one.
  const lines = event.replace(/\r?\n[ \t]/g, '').split(/\r?\n/);
  const getProperty = (name: string): string =>
    lines.find((line) => line.split(/[;:]/)[0].toUpperCase() === name)?.trim() ?? '';
  const start = parseDateTime(getProperty('DTSTART'), phoneZone);
  if (start === null) return null;
  const printedEnd =
    parseDateTime(getProperty('DTEND'), phoneZone) ?? addDuration(start, getProperty('DURATION'));
  // The end of a whole-day event is the day after its last.
  const end = printedEnd.time === null ? shiftDate(printedEnd, -1) : printedEnd;
  const fields = createFields('event', {
    start,
    end: getStartTimestamp(end) > getStartTimestamp(start) ? end : null,
    venue: parseText(getProperty('LOCATION')),
  });
  const title = parseText(getProperty('SUMMARY')) ?? 'Event';
  return { kind: 'event', title, fields, uncertainFields: [] };
}
