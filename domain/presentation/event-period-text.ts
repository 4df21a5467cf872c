import type { LeafPeriod } from '@/domain/leaves/leaf-period';
import { countPeriodDays } from '@/domain/presentation/leaf-status';
import {
  formatCalendarDay,
  formatDate,
  formatTime,
  formatTimeZone,
  formatWeekday,
  hasForeignOffset,
  WEEKDAYS_FROM_MONDAY,
} from '@/domain/time/date-format';
import { getStartTimestamp, type TimeContext } from '@/domain/time/date-value';
import { formatTimestamp } from '@/domain/time/relative-time';

export function formatEventDays(period: LeafPeriod, time: TimeContext): string {
  const { start, end } = period;
  if (end === null || countPeriodDays(period) === 1)
    return formatDate(start.date, 'fullDate', time.locale);
  return [start, end].map(({ date }) => formatCalendarDay(date, time)).join(' – ');
}

/** An event in another zone also gives its start in the viewer's zone. */
export function formatEventTimes(period: LeafPeriod, time: TimeContext): string {
  const { start, end } = period;
  const dayCount = countPeriodDays(period);
  if (start.time === null) return dayCount > 1 ? `${dayCount} days` : 'All day';
  const startText = formatTime(start.time, time.locale);
  const text = end?.time ? `${startText} – ${formatTime(end.time, time.locale)}` : startText;
  if (!hasForeignOffset(start, time.timeZone)) return text;
  const viewerStart = formatTimestamp(getStartTimestamp(start), time);
  return `${text} ${formatTimeZone(start)}\nStarts ${viewerStart} your time`;
}

/** Returns "Every Tuesday" or "Every Mon, Wed". */
export function formatRepeatWeekdays(weekdays: readonly number[], locale: string): string {
  const orderedWeekdays = WEEKDAYS_FROM_MONDAY.filter((weekday) => weekdays.includes(weekday));
  if (orderedWeekdays.length === WEEKDAYS_FROM_MONDAY.length) return 'Every day';
  const style = orderedWeekdays.length === 1 ? 'weekday' : 'shortWeekday';
  const names = orderedWeekdays.map((weekday) => formatWeekday(weekday, locale, style));
  return `Every ${names.join(', ')}`;
}
