import { getCalendars, getLocales } from 'expo-localization';

import { HOUR_CYCLE_EXTENSION } from '@/domain/time/date-format';
import { MINUTE_MS } from '@/domain/time/duration';
import { formatFixedTimeZone, isValidTimeZone } from '@/domain/time/time-zone';

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTime(): number;
  getTimeZone(): string;
  /** A BCP 47 tag. The device's 24-hour setting is its extension, as in `en-US-u-hc-h23`. */
  getLocale(): string;
  /** Calls `listener` at each minute boundary. Returns a function that removes it. */
  addTickListener(listener: () => void): () => void;
}

function addTickListener(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    const delayMs = MINUTE_MS - (Date.now() % MINUTE_MS);
    timer = setTimeout(() => {
      scheduleTick();
      listener();
    }, delayMs);
  }
  scheduleTick();
  return () => clearTimeout(timer);
}

function getTimeZone(): string {
  const { timeZone } = getCalendars()[0];
  if (timeZone && isValidTimeZone(timeZone)) return timeZone;
  return formatFixedTimeZone(-new Date().getTimezoneOffset());
}

function getLocale(): string {
  // The region setting decides the date order, and on iOS it can differ from the language's.
  const { languageCode, regionCode, languageTag } = getLocales()[0];
  const locale = languageCode && regionCode ? `${languageCode}-${regionCode}` : languageTag;
  const { uses24hourClock } = getCalendars()[0];
  if (uses24hourClock === null) return locale;
  return `${locale}${HOUR_CYCLE_EXTENSION}${uses24hourClock ? 'h23' : 'h12'}`;
}

export function createDeviceClock(): Clock {
  return {
    getTime: () => Date.now(),
    getTimeZone,
    getLocale,
    addTickListener,
  };
}
