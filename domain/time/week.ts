import {
  addDays,
  createDateValue,
  getStartTimestamp,
  getWeekday,
  type TimeContext,
} from '@/domain/time/date-value';

export const DAYS_PER_WEEK = 7;

/** Monday to Sunday in the viewer's zone. */
export interface Week {
  startDate: string;
  startAt: number;
  /** Exclusive. */
  endAt: number;
}

export function getCurrentWeek({ now, timeZone }: TimeContext): Week {
  const today = createDateValue(now, timeZone).date;
  const daysSinceMonday = (getWeekday(today) + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  const startDate = addDays(today, -daysSinceMonday);
  const [startAt, endAt] = [startDate, addDays(startDate, DAYS_PER_WEEK)].map((date) =>
    getStartTimestamp({ date, time: null, timeZone }),
  );
  return { startDate, startAt, endAt };
}
