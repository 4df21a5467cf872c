import { getCalendars, getLocales } from 'expo-localization';

import { MINUTE_MS } from '@/domain/duration';

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTime(): number;
  getTimeZone(): string;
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

export function createDeviceClock(): Clock {
  return {
    getTime: () => Date.now(),
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
    getLocale() {
      // The region setting decides the date order, and on iOS it can differ from the language's.
      const { languageCode, regionCode, languageTag } = getLocales()[0];
      return languageCode && regionCode ? `${languageCode}-${regionCode}` : languageTag;
    },
    addTickListener,
  };
}
