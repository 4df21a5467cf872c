import type { Screenshot, ScreenshotSource } from '@/domain/images/screenshot';
import {
  createDateValue,
  dateValueSchema,
  getStartTimestamp,
  type DateValue,
  type TimeContext,
} from '@/domain/time/date-value';
import { DAY_MS, SECOND_MS } from '@/domain/time/duration';

type CaptureTime = Pick<Screenshot, 'capturedAt' | 'isCaptureTimeEstimated'>;

/** EXIF's "2027:03:03 18:20:00+01:00" and XMP's "2027-03-03T18:20:00.5Z". */
const METADATA_TIME =
  /^(\d{4})[:-](\d\d)[:-](\d\d)[ T](\d\d:\d\d)(?::(\d\d))?[.\d]*(Z|[+-]\d\d:\d\d)?/;
/** "Screenshot_20270303-182000", "Screenshot 2027-03-03 at 6.20.00 PM" and "IMG-20270303-WA0001". */
const FILE_NAME_DATE = /(?:^|[\s_-])(20\d\d)[._-]?(\d\d)[._-]?(\d\d)(.*)/;
const FILE_NAME_TIME =
  /^(?:[T_-]| (?:\D{1,8} )?)?(\d\d?)[._-]?(\d\d)[._-]?(\d\d)(?:\s?([ap])\.?m\b)?/i;

/** Returns null for an invalid or future `value`. */
function createCaptureTime(
  value: DateValue,
  seconds: string,
  { now, timeZone }: TimeContext,
): CaptureTime | null {
  if (!dateValueSchema.safeParse(value).success) return null;
  const capturedAt = getStartTimestamp(value) + Number(seconds) * SECOND_MS;
  if (capturedAt > now + DAY_MS) return null;
  // "Tomorrow" has two interpretations when the day in the device's zone is not the day of the capture.
  const isOtherDay = createDateValue(capturedAt, timeZone).date !== value.date;
  return { capturedAt, isCaptureTimeEstimated: value.time === null || isOtherDay };
}

function parseMetadataTime(text: string, time: TimeContext): CaptureTime | null {
  const match = METADATA_TIME.exec(text);
  if (match === null) return null;
  const [, year, month, day, timeOfDay, seconds = '0', offset] = match;
  const timeZone = offset === undefined ? time.timeZone : `GMT${offset.replace('Z', '+00:00')}`;
  const value = { date: `${year}-${month}-${day}`, time: timeOfDay, timeZone };
  return createCaptureTime(value, seconds, time);
}

/** `meridiem` is "a" or "p" in either case, or undefined on a 24-hour clock. */
function formatHour(hour: number, meridiem: string | undefined): string {
  const afternoonOffset = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  return String(meridiem === undefined ? hour : (hour % 12) + afternoonOffset).padStart(2, '0');
}

function parseFileName(fileName: string, time: TimeContext): CaptureTime | null {
  const dateMatch = FILE_NAME_DATE.exec(fileName);
  if (dateMatch === null) return null;
  const [, year, month, day, remainder] = dateMatch;
  const [, hour, minute, seconds = '0', meridiem] = FILE_NAME_TIME.exec(remainder) ?? [];
  const timeOfDay = hour === undefined ? null : `${formatHour(Number(hour), meridiem)}:${minute}`;
  const value = { date: `${year}-${month}-${day}`, time: timeOfDay, timeZone: time.timeZone };
  return createCaptureTime(value, seconds, time);
}

/** Prefers the photo library's time, then `originalTime`, then the file name, then `time.now`. */
export function resolveCaptureTime(
  { capturedAt, fileName }: Pick<ScreenshotSource, 'capturedAt' | 'fileName'>,
  originalTime: string | null,
  time: TimeContext,
): CaptureTime {
  if (capturedAt !== null) return { capturedAt, isCaptureTimeEstimated: false };
  const captureTime =
    parseMetadataTime(originalTime ?? '', time) ?? parseFileName(fileName ?? '', time);
  return captureTime ?? { capturedAt: time.now, isCaptureTimeEstimated: true };
}
