import {
  formatCalendarDay,
  formatTime,
  formatTimeZone,
  hasForeignOffset,
} from '@/domain/time/date-format';
import type { DateValue, TimeContext } from '@/domain/time/date-value';

/** Returns "Tue 16 Mar, 20:00". Text outside the app is not refreshed, so it never says "Today". */
export function formatAbsoluteDate(value: DateValue, time: TimeContext): string {
  const day = formatCalendarDay(value.date, time);
  if (value.time === null) return day;
  const zone = hasForeignOffset(value, time.timeZone) ? ` ${formatTimeZone(value)}` : '';
  return `${day}, ${formatTime(value.time, time.locale)}${zone}`;
}
