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

function getNextFireAt({ daysAfterMonday, localTime }: WeeklySchedule, time: TimeContext): number {
  const { startDate } = getCurrentWeek(time);
  const [currentFireAt, followingFireAt] = [0, DAYS_PER_WEEK].map((dayOffset) => {
    const date = addDays(startDate, daysAfterMonday + dayOffset);
    return getStartTimestamp({ date, time: localTime, timeZone: time.timeZone });
  });
  return currentFireAt > time.now ? currentFireAt : followingFireAt;
}

function createCleanupReminder(leaves: readonly LeafSummary[], time: TimeContext): Reminder {
  const fireAt = getNextFireAt(CLEANUP_SCHEDULE, time);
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

function createChallengeReminder(time: TimeContext): Reminder {
  const fireAt = getNextFireAt(CHALLENGE_SCHEDULE, time);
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

/** Plans only the next reminder of each type, and none without active leaves. */
export function planWeeklyReminders(
  activeLeaves: readonly LeafSummary[],
  lastCleanupAt: number | null,
  time: TimeContext,
): Reminder[] {
  if (activeLeaves.length === 0) return [];
  const cleanupReminder = createCleanupReminder(activeLeaves, time);
  const challengeReminder = createChallengeReminder(time);
  const isCleanupRecent =
    lastCleanupAt !== null && cleanupReminder.fireAt - lastCleanupAt <= RECENT_CLEANUP_MS;
  return isCleanupRecent ? [challengeReminder] : [cleanupReminder, challengeReminder];
}
