import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { getLeafState } from '@/domain/leaves/lifecycle';
import {
  completeReminder,
  listLeafReminders,
  type ReminderCandidate,
} from '@/domain/reminders/leaf-reminders';
import type { Reminder } from '@/domain/reminders/reminder';
import { planWeeklyReminders } from '@/domain/reminders/weekly-reminders';
import { isReminderTypeEnabled, type Settings } from '@/domain/settings';
import type { TimeContext } from '@/domain/time/date-value';
import { HOUR_MS } from '@/domain/time/duration';

/** iOS keeps at most 64 pending notifications. */
const MAX_SCHEDULED_COUNT = 60;
/** A reminder that moves further than this past its delivery is for a rebooking, not a delay. */
const MIN_REPEAT_INTERVAL_MS = 12 * HOUR_MS;

interface ReminderPlanInput {
  leaves: readonly LeafSummary[];
  settings: Settings;
  time: TimeContext;
  /** By reminder id, when a reminder fired or is scheduled to fire. */
  deliveryTimes: ReadonlyMap<string, number>;
}

export interface ReminderPlan {
  /** In order of `fireAt`, which is in the future. */
  scheduledReminders: Reminder[];
  /** To present now. Their `fireAt` is the current time. */
  immediateReminders: Reminder[];
}

/** A delay or a new position can move these types into the future again after they have fired. */
export function isDeliveryRecorded({ type }: Reminder): boolean {
  return type === 'ticket' || type === 'leave';
}

export function planReminders({
  leaves,
  settings,
  time,
  deliveryTimes,
}: ReminderPlanInput): ReminderPlan {
  const { now } = time;

  function isAlreadyDelivered({ id, fireAt }: ReminderCandidate): boolean {
    const deliveredAt = deliveryTimes.get(id) ?? Infinity;
    return deliveredAt <= now && fireAt - deliveredAt < MIN_REPEAT_INTERVAL_MS;
  }

  /** A longer estimate can move a scheduled leave reminder into the past. It must still fire. */
  function isPresentedLate({ id, type }: ReminderCandidate): boolean {
    return type === 'ticket' || (type === 'leave' && deliveryTimes.has(id));
  }

  const activeLeaves = leaves.filter((leaf) => getLeafState(leaf, now) !== 'archived');
  const weeklyReminders = planWeeklyReminders(activeLeaves, settings.lastCleanupAt, time);
  const reminders = activeLeaves
    .flatMap((leaf) => listLeafReminders(leaf, settings.lastPosition, time))
    .concat(weeklyReminders.map((reminder) => ({ ...reminder, formatBody: () => reminder.body })))
    .filter(({ type }) => isReminderTypeEnabled(settings, type))
    .filter((reminder) => !isAlreadyDelivered(reminder));
  return {
    scheduledReminders: reminders
      .filter(({ fireAt }) => fireAt > now)
      .sort((first, second) => first.fireAt - second.fireAt)
      .slice(0, MAX_SCHEDULED_COUNT)
      .map(completeReminder),
    immediateReminders: reminders
      .filter((reminder) => reminder.fireAt <= now && isPresentedLate(reminder))
      .map((reminder) => completeReminder({ ...reminder, fireAt: now })),
  };
}
