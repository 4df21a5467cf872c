import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { getLeafState } from '@/domain/leaves/lifecycle';
import {
  getEarliestFireAt,
  listLeafReminders,
  type ReminderCandidate,
} from '@/domain/reminders/leaf-reminders';
import { findQuietPeriod } from '@/domain/reminders/quiet-hours';
import type { Reminder } from '@/domain/reminders/reminder';
import { planWeeklyReminders } from '@/domain/reminders/weekly-reminders';
import { isReminderTypeEnabled, type Settings } from '@/domain/settings';
import { insertSorted } from '@/domain/sorted-array';
import type { TimeContext } from '@/domain/time/date-value';
import { HOUR_MS } from '@/domain/time/duration';

/** iOS keeps at most 64 pending notifications. */
const MAX_SCHEDULED_COUNT = 60;
/** A reminder that moves further than this past its delivery is for a rebooking, not a delay. */
const MIN_REPEAT_INTERVAL_MS = 12 * HOUR_MS;

interface ReminderPlanInput {
  /** The active leaves. In order of urgency, the first few fill the plan and the rest are skipped. */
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

/** A leaf's reminder can be presented late or move into the future, and must still fire once. */
export function isDeliveryRecorded({ leafId }: Reminder): boolean {
  return leafId !== null;
}

/** Returns a past reminder at the earliest time that it may fire, or null if that is too late. */
function rescheduleIfPast(
  candidate: ReminderCandidate,
  time: TimeContext,
): ReminderCandidate | null {
  const { type, lateUntil } = candidate;
  if (candidate.fireAt > time.now) return candidate;
  if (lateUntil === null) return null;
  const hasQuietHours = type === 'codeExpiry' || type === 'deadline';
  const quietPeriod = hasQuietHours ? findQuietPeriod(time.now, time.timeZone) : null;
  const fireAt = quietPeriod?.endAt ?? time.now;
  return fireAt < lateUntil ? { ...candidate, fireAt } : null;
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

  function completeCandidate({ fireAt, completeReminder }: ReminderCandidate): Reminder {
    return completeReminder({ ...time, now: fireAt });
  }

  const immediateCandidates: ReminderCandidate[] = [];
  const futureCandidates: ReminderCandidate[] = [];
  /** A candidate from this timestamp on cannot be among the soonest. */
  let cutoffAt = Infinity;

  function addCandidate(planned: ReminderCandidate): void {
    if (!isReminderTypeEnabled(settings, planned.type) || isAlreadyDelivered(planned)) return;
    const candidate = rescheduleIfPast(planned, time);
    if (candidate === null) return;
    if (candidate.fireAt === now) immediateCandidates.push(candidate);
    else insertSorted(futureCandidates, candidate, (first, second) => first.fireAt - second.fireAt);
    cutoffAt = futureCandidates.at(MAX_SCHEDULED_COUNT - 1)?.fireAt ?? Infinity;
  }

  function addLeafCandidates(leaf: LeafSummary): void {
    listLeafReminders(leaf, settings.lastPosition, time, cutoffAt).forEach(addCandidate);
  }

  // Weekly events are added last, when `cutoffAt` limits the occurrences to expand.
  const weeklyEvents: LeafSummary[] = [];
  for (const leaf of leaves) {
    if (getEarliestFireAt(leaf) >= cutoffAt || getLeafState(leaf, now) === 'archived') continue;
    if (leaf.recurrence === null) addLeafCandidates(leaf);
    else weeklyEvents.push(leaf);
  }
  weeklyEvents.forEach(addLeafCandidates);
  for (const reminder of planWeeklyReminders(leaves, settings.lastCleanupAt, time, cutoffAt)) {
    addCandidate({ ...reminder, lateUntil: null, completeReminder: () => reminder });
  }
  return {
    scheduledReminders: futureCandidates.slice(0, MAX_SCHEDULED_COUNT).map(completeCandidate),
    immediateReminders: immediateCandidates.map(completeCandidate),
  };
}
