import { formatAppLink } from '@/domain/app-link';
import { findStaleLeaves } from '@/domain/cleanup';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { formatCount } from '@/domain/presentation/text-format';
import type { Reminder } from '@/domain/reminders/reminder';
import { addDays, getStartTimestamp, type TimeContext } from '@/domain/time/date-value';
import { DAY_MS } from '@/domain/time/duration';
import { DAYS_PER_WEEK, getCurrentWeek } from '@/domain/time/week';

interface WeeklySchedule {
  daysAfterMonday: number;
  localTime: string;
}

const CLEANUP_SCHEDULE: WeeklySchedule = { daysAfterMonday: 6, localTime: '10:00' };
const CHALLENGE_SCHEDULE: WeeklySchedule = { daysAfterMonday: 0, localTime: '18:00' };
/** A cleanup at most this long before its reminder withdraws the reminder. */
const RECENT_CLEANUP_MS = 2 * DAY_MS;
/** The reminders continue for this many weeks while the app stays closed. */
const WEEK_COUNT = 4;

function listFireTimes(
  { daysAfterMonday, localTime }: WeeklySchedule,
  time: TimeContext,
): number[] {
  const { startDate } = getCurrentWeek(time);
  return Array.from({ length: WEEK_COUNT + 1 }, (_, weekIndex) => {
    const date = addDays(startDate, daysAfterMonday + weekIndex * DAYS_PER_WEEK);
    return getStartTimestamp({ date, time: localTime, timeZone: time.timeZone });
  })
    .filter((fireAt) => fireAt > time.now)
    .slice(0, WEEK_COUNT);
}

function createCleanupReminder(leaves: readonly LeafSummary[], fireAt: number): Reminder {
  const staleCount = findStaleLeaves(leaves, fireAt).length;
  const task =
    staleCount === 0
      ? 'clear caught screenshots out of your photos'
      : `sort ${formatCount(staleCount, 'stale leaf', 'stale leaves')}`;
  return {
    id: `cleanup:${fireAt}`,
    type: 'cleanup',
    leafId: null,
    fireAt,
    title: 'Sunday tidy',
    body: `Take ten minutes to ${task}.`,
    url: formatAppLink({ target: 'cleanup' }),
  };
}

function createChallengeReminder(fireAt: number): Reminder {
  return {
    id: `weeklyChallenge:${fireAt}`,
    type: 'weeklyChallenge',
    leafId: null,
    fireAt,
    title: 'This week’s dare is here',
    body: 'One small challenge from your leaves. You have until Sunday.',
    url: formatAppLink({ target: 'challenge' }),
  };
}

/** Plans nothing without active leaves. It may omit the reminders from `cutoffAt` on. */
export function planWeeklyReminders(
  activeLeaves: readonly LeafSummary[],
  lastCleanupAt: number | null,
  time: TimeContext,
  cutoffAt = Infinity,
): Reminder[] {
  if (activeLeaves.length === 0) return [];
  const cleanupReminders = listFireTimes(CLEANUP_SCHEDULE, time)
    .filter((fireAt) => fireAt < cutoffAt)
    .filter((fireAt) => lastCleanupAt === null || fireAt - lastCleanupAt > RECENT_CLEANUP_MS)
    .map((fireAt) => createCleanupReminder(activeLeaves, fireAt));
  return [
    ...cleanupReminders,
    ...listFireTimes(CHALLENGE_SCHEDULE, time).map(createChallengeReminder),
  ];
}
