import { createDateValue, getStartTimestamp, shiftDate } from '@/domain/time/date-value';

const START_TIME = '22:00';
const END_TIME = '08:00';

interface QuietPeriod {
  startAt: number;
  /** Exclusive. */
  endAt: number;
}

/** Returns the night that contains `timestamp`, or null when it is daytime in `timeZone`. */
export function findQuietPeriod(timestamp: number, timeZone: string): QuietPeriod | null {
  const value = createDateValue(timestamp, timeZone);
  if (value.time >= END_TIME && value.time < START_TIME) return null;
  const firstDay = shiftDate(value, value.time < END_TIME ? -1 : 0);
  return {
    startAt: getStartTimestamp({ ...firstDay, time: START_TIME }),
    endAt: getStartTimestamp({ ...shiftDate(firstDay, 1), time: END_TIME }),
  };
}
