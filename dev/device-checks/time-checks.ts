import { assertEqual, type DeviceChecks } from '@/dev/device-checks/device-check';
import { formatTime } from '@/domain/time/date-format';
import { createDateValue } from '@/domain/time/date-value';
import { MINUTE_MS } from '@/domain/time/duration';
import { getUtcOffsetMs } from '@/domain/time/time-zone';

function getLocalTime(isoTime: string, timeZone: string): string {
  return createDateValue(Date.parse(isoTime), timeZone).time;
}

/** Hermes takes zones and formats from the operating system, so a Node test does not cover these. */
export const TIME_CHECKS: DeviceChecks = {
  'the device zone has the offset of the system clock': ({ clock }) => {
    const now = clock.getTime();
    const offsetMinutes = getUtcOffsetMs(now, clock.getTimeZone()) / MINUTE_MS;
    assertEqual(offsetMinutes, -new Date(now).getTimezoneOffset());
  },
  'daylight saving time starts on the minute': () => {
    assertEqual(getLocalTime('2024-03-10T06:59:00Z', 'America/New_York'), '01:59');
    assertEqual(getLocalTime('2024-03-10T07:00:00Z', 'America/New_York'), '03:00');
  },
  'renamed zones are known': () => {
    assertEqual(getLocalTime('2024-01-15T00:00:00Z', 'Asia/Kolkata'), '05:30');
    assertEqual(getLocalTime('2024-01-15T00:00:00Z', 'Europe/Kyiv'), '02:00');
  },
  'the 24-hour setting overrides the locale': () => {
    assertEqual(formatTime('00:30', 'en-US-u-hc-h23'), '00:30');
  },
};
