import type { ClockTime, DateToken } from '@/extraction/parsers/dates/date-token';

export const MINUTES_PER_DAY = 24 * 60;
export const NOON_MINUTES = 12 * 60;
/** The usual spellings of a time that needs no context: "19:30", "7pm", "7.30 p.m.". */
export const CLOCK_TIME =
  /\d\d?(?: ?[:.]?[0-5]\d(?::\d\d)?)? ?[ap](?:\. ?m\b\.?| ?m\b)|\d\d? ?:[0-5]\d(?::\d\d)?(?:[ap]| ?h(?:rs)?)?\b/i;

export function parseMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Returns HH:mm, wrapping at midnight. */
export function formatMinutes(minutes: number): string {
  const hour = Math.floor(minutes / 60) % 24;
  return `${String(hour).padStart(2, '0')}:${String(minutes % 60).padStart(2, '0')}`;
}

export function addHalfDay(time: string): string {
  return formatMinutes(parseMinutes(time) + NOON_MINUTES);
}

/** Returns the time of a `Clock` token, which can still be a number such as "7" or "1930". */
export function getClockTime({ time, value, word }: DateToken, minute = 0): ClockTime {
  if (time) return time;
  const minutes = /\d{3}/.test(word) ? 60 * Math.floor(value / 100) + (value % 100) : 60 * value;
  const is24Hour = minutes >= 13 * 60 || word.startsWith('0');
  return {
    minutes: (minutes + minute) % MINUTES_PER_DAY,
    notation: is24Hour ? '24Hour' : 'ambiguous',
  };
}
