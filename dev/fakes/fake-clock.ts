import { createEmitter } from '@/dev/fakes/emitter';
import type { Clock } from '@/services/clock';

/** Each setter notifies the tick listeners once. */
export interface FakeClock extends Clock {
  offsetMs: number;
  timeZoneOverride: string | null;
  localeOverride: string | null;
  /** `time` is a timestamp or an ISO 8601 string with an offset. */
  setTime(time: number | string): void;
  advanceTime(durationMs: number): void;
  setTimeZone(timeZone: string | null): void;
  setLocale(locale: string | null): void;
}

/** Runs at the rate of `baseClock`, with an adjustable offset, zone and locale. */
export function createFakeClock(baseClock: Clock): FakeClock {
  const adjustments = createEmitter();
  const clock: FakeClock = {
    offsetMs: 0,
    timeZoneOverride: null,
    localeOverride: null,
    getTime: () => baseClock.getTime() + clock.offsetMs,
    getTimeZone: () => clock.timeZoneOverride ?? baseClock.getTimeZone(),
    getLocale: () => clock.localeOverride ?? baseClock.getLocale(),
    addTickListener(listener) {
      const removers = [baseClock.addTickListener(listener), adjustments.addListener(listener)];
      return () => removers.forEach((removeListener) => removeListener());
    },
    setTime: (time) => clock.advanceTime(new Date(time).getTime() - clock.getTime()),
    advanceTime(durationMs) {
      if (!Number.isFinite(durationMs)) throw new RangeError(`durationMs is ${durationMs}`);
      clock.offsetMs += durationMs;
      adjustments.emitEvent();
    },
    setTimeZone(timeZone) {
      clock.timeZoneOverride = timeZone;
      adjustments.emitEvent();
    },
    setLocale(locale) {
      clock.localeOverride = locale;
      adjustments.emitEvent();
    },
  };
  return clock;
}
