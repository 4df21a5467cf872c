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
];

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

const getFormatter = memoizeFunction((timeZone: string) => {
  const names = RENAMED_TIME_ZONES.find((pair) => pair.includes(timeZone)) ?? [timeZone];
  return names.map(createFormatter).find((candidate) => candidate !== null) ?? null;
});

// Hermes lacks `timeZoneName: 'longOffset'`, which date libraries use, so this reads numeric fields.
function computeUtcOffsetMs(timestamp: number, timeZone: string): number {
  const formatter = getFormatter(timeZone);
  if (formatter === null) throw new RangeError(`timeZone "${timeZone}" is not an IANA time zone`);
  const numbers = formatter.format(timestamp).match(/\d+/g) ?? [];
  const [month, day, year, hour, minute] = numbers.map(Number);
  const truncatedTimestamp = Math.floor(timestamp / MINUTE_MS) * MINUTE_MS;
  return Date.UTC(year, month - 1, day, hour % 24, minute) - truncatedTimestamp;
}

const getOffsetSampler = memoizeFunction((timeZone: string) =>
  memoizeFunction((timestamp: number) => computeUtcOffsetMs(timestamp, timeZone)),
);

export function isValidTimeZone(timeZone: string): boolean {
  return getFormatter(timeZone) !== null;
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
