import { DAY_MS, MINUTE_MS } from '@/domain/duration';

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

const formatterCache = new Map<string, Intl.DateTimeFormat | null>();
const dailyOffsetCache = new Map<string, number>();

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
  } catch {
    return null;
  }
}

function getFormatter(timeZone: string): Intl.DateTimeFormat | null {
  let formatter = formatterCache.get(timeZone);
  if (formatter === undefined) {
    const names = RENAMED_TIME_ZONES.find((pair) => pair.includes(timeZone)) ?? [timeZone];
    formatter = names.map(createFormatter).find((candidate) => candidate !== null) ?? null;
    formatterCache.set(timeZone, formatter);
  }
  return formatter;
}

// Hermes lacks `timeZoneName: 'longOffset'`, which date libraries use, so this reads numeric fields.
function computeUtcOffsetMs(timestamp: number, timeZone: string): number {
  const formatter = getFormatter(timeZone);
  if (formatter === null) throw new RangeError(`timeZone "${timeZone}" is not an IANA time zone`);
  const numbers = formatter.format(timestamp).match(/\d+/g) ?? [];
  const [month, day, year, hour, minute] = numbers.map(Number);
  const truncatedTimestamp = Math.floor(timestamp / MINUTE_MS) * MINUTE_MS;
  return Date.UTC(year, month - 1, day, hour % 24, minute) - truncatedTimestamp;
}

function getDailyOffsetMs(epochDay: number, timeZone: string): number {
  const key = `${timeZone} ${epochDay}`;
  let offsetMs = dailyOffsetCache.get(key);
  if (offsetMs === undefined) {
    offsetMs = computeUtcOffsetMs(epochDay * DAY_MS, timeZone);
    dailyOffsetCache.set(key, offsetMs);
  }
  return offsetMs;
}

export function isValidTimeZone(timeZone: string): boolean {
  return getFormatter(timeZone) !== null;
}

/** Returns local time minus UTC. Intl is slow, so only a day with a transition is uncached. */
export function getUtcOffsetMs(timestamp: number, timeZone: string): number {
  const epochDay = Math.floor(timestamp / DAY_MS);
  const offsetMs = getDailyOffsetMs(epochDay, timeZone);
  const hasTransition = offsetMs !== getDailyOffsetMs(epochDay + 1, timeZone);
  return hasTransition ? computeUtcOffsetMs(timestamp, timeZone) : offsetMs;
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
