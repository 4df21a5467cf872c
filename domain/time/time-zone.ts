import { memoizeFunction } from '@/domain/memoize-function';
import { DAY_MS, MINUTE_MS } from '@/domain/time/duration';

// Hermes uses the operating system's zone data, and some versions know only one name of each pair.
const RENAMED_TIME_ZONES: readonly (readonly string[])[] = [
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['America/Nuuk', 'America/Godthab'],
  ['America/Argentina/Buenos_Aires', 'America/Buenos_Aires'],
  ['America/Indiana/Indianapolis', 'America/Indianapolis'],
  ['America/Kentucky/Louisville', 'America/Louisville'],
  ['Atlantic/Faroe', 'Atlantic/Faeroe'],
  ['Africa/Asmara', 'Africa/Asmera'],
  ['America/Argentina/Catamarca', 'America/Catamarca'],
  ['America/Argentina/Cordoba', 'America/Cordoba'],
  ['America/Argentina/Jujuy', 'America/Jujuy'],
  ['America/Argentina/Mendoza', 'America/Mendoza'],
  ['America/Atikokan', 'America/Coral_Harbour'],
  ['Pacific/Chuuk', 'Pacific/Truk'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
  ['Pacific/Pohnpei', 'Pacific/Ponape'],
];

/** For each recent or retired zone of the airport table, a zone with the same current rules. */
const SUBSTITUTE_TIME_ZONES = new Map([
  ['America/Ciudad_Juarez', 'America/Denver'],
  ['America/Coyhaique', 'America/Cayenne'],
  ['America/Fort_Nelson', 'America/Dawson_Creek'],
  ['America/Montreal', 'America/Toronto'],
  ['America/Pangnirtung', 'America/Iqaluit'],
  ['America/Punta_Arenas', 'America/Cayenne'],
  ['Asia/Atyrau', 'Asia/Aqtobe'],
  ['Asia/Barnaul', 'Asia/Krasnoyarsk'],
  ['Asia/Chongqing', 'Asia/Shanghai'],
  ['Asia/Qostanay', 'Asia/Aqtobe'],
  ['Asia/Tomsk', 'Asia/Krasnoyarsk'],
  ['Europe/Astrakhan', 'Europe/Samara'],
  ['Europe/Kirov', 'Europe/Moscow'],
  ['Europe/Saratov', 'Europe/Samara'],
  ['Europe/Ulyanovsk', 'Europe/Samara'],
  ['Pacific/Johnston', 'Pacific/Honolulu'],
]);

/** A device whose zone has no name reports an offset, such as "GMT+05:30", which Intl rejects. */
const FIXED_OFFSET_PATTERN = /^(?:GMT|UTC)?([+-])([01]?\d):?([0-5]\d)?$/;
const IANA_NAME_PATTERN =
  /^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\/[\w/-]+$/;

/** No zone changes its offset twice within the longer interval. */
const SAMPLE_INTERVALS_MS = [7 * DAY_MS, DAY_MS];

function createFormatter(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}

const getFormatter = memoizeFunction(createFormatter);

/** Returns the name under which this device knows the rules of `timeZone`, or null. */
export const findSupportedTimeZone = memoizeFunction((timeZone: string): string | null => {
  const alternatives =
    RENAMED_TIME_ZONES.find((pair) => pair.includes(timeZone)) ??
    SUBSTITUTE_TIME_ZONES.get(timeZone) ??
    [];
  return [timeZone, alternatives].flat().find((name) => getFormatter(name) !== null) ?? null;
});

function parseFixedOffsetMs(timeZone: string): number | null {
  const match = FIXED_OFFSET_PATTERN.exec(timeZone);
  if (match === null) return null;
  const [, sign, hours, minutes = '0'] = match;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * MINUTE_MS;
}

/** A zone that is newer than the device's zone data is read as the device's own zone. */
function computeOffsetWithoutIntl(timestamp: number, timeZone: string): number {
  const fixedOffsetMs = parseFixedOffsetMs(timeZone);
  if (fixedOffsetMs !== null) return fixedOffsetMs;
  if (IANA_NAME_PATTERN.test(timeZone)) return -new Date(timestamp).getTimezoneOffset() * MINUTE_MS;
  throw new RangeError(`timeZone "${timeZone}" is not an IANA time zone`);
}

// Hermes lacks `timeZoneName: 'longOffset'`, which date libraries use, so this reads numeric fields.
function computeUtcOffsetMs(timestamp: number, timeZone: string): number {
  const formatter = getFormatter(findSupportedTimeZone(timeZone) ?? timeZone);
  if (formatter === null) return computeOffsetWithoutIntl(timestamp, timeZone);
  const numbers = formatter.format(timestamp).match(/\d+/g) ?? [];
  const [month, day, year, hour, minute] = numbers.map(Number);
  const truncatedTimestamp = Math.floor(timestamp / MINUTE_MS) * MINUTE_MS;
  return Date.UTC(year, month - 1, day, hour % 24, minute) - truncatedTimestamp;
}

const getOffsetSampler = memoizeFunction((timeZone: string) =>
  memoizeFunction((timestamp: number) => computeUtcOffsetMs(timestamp, timeZone)),
);

/** True when `getUtcOffsetMs` accepts `timeZone`. A backup can name a zone that this device lacks. */
export function isValidTimeZone(timeZone: string): boolean {
  return (
    IANA_NAME_PATTERN.test(timeZone) ||
    FIXED_OFFSET_PATTERN.test(timeZone) ||
    getFormatter(timeZone) !== null
  );
}

/** Returns "GMT+05:30" for 330 minutes. */
export function formatFixedTimeZone(offsetMinutes: number): string {
  const time = new Date(Math.abs(offsetMinutes) * MINUTE_MS).toISOString().slice(11, 16);
  return `GMT${offsetMinutes < 0 ? '-' : '+'}${time}`;
}

/** Returns local time minus UTC. Intl is slow, so an interval without a transition is read once. */
export function getUtcOffsetMs(timestamp: number, timeZone: string): number {
  const sampleOffsetMs = getOffsetSampler(timeZone);
  for (const intervalMs of SAMPLE_INTERVALS_MS) {
    const startAt = Math.floor(timestamp / intervalMs) * intervalMs;
    const offsetMs = sampleOffsetMs(startAt);
    if (offsetMs === sampleOffsetMs(startAt + intervalMs)) return offsetMs;
  }
  return sampleOffsetMs(Math.floor(timestamp / MINUTE_MS) * MINUTE_MS);
}

/**
 * Converts a local time, encoded as if it were UTC, to a timestamp. A repeated local time resolves
 * to its first occurrence, and a skipped one moves forward by the length of the gap.
 */
export function convertLocalTime(localTimeMs: number, timeZone: string): number {
  const offsetBeforeMs = getUtcOffsetMs(localTimeMs - DAY_MS, timeZone);
  const offsetAfterMs = getUtcOffsetMs(localTimeMs + DAY_MS, timeZone);
  if (offsetBeforeMs === offsetAfterMs) return localTimeMs - offsetBeforeMs;
  const validOffsetMs = [offsetBeforeMs, offsetAfterMs].find(
    (offsetMs) => getUtcOffsetMs(localTimeMs - offsetMs, timeZone) === offsetMs,
  );
  return localTimeMs - (validOffsetMs ?? offsetBeforeMs);
}

/** Returns "New York" for "America/New_York". */
export function getTimeZoneCity(timeZone: string): string {
  const currentName = RENAMED_TIME_ZONES.find((pair) => pair.includes(timeZone))?.[0] ?? timeZone;
  return currentName.slice(currentName.lastIndexOf('/') + 1).replaceAll('_', ' ');
}
