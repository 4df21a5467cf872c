import { deleteDelivery, getDeliveryTimes, upsertDelivery } from '@/database/reminder-repository';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import type { Reminder } from '@/domain/reminders/reminder';
import {
  isDeliveryRecorded,
  planReminders,
  type ReminderPlan,
} from '@/domain/reminders/reminder-plan';
import { DAY_MS } from '@/domain/time/duration';
import { getTimeContext, type WorkflowContext } from '@/workflows/workflow-context';

const EMPTY_PLAN: ReminderPlan = { scheduledReminders: [], immediateReminders: [] };
const DELIVERY_RETENTION_MS = 30 * DAY_MS;

/**
 * A force stop or a revoked exact alarm permission clears Android's alarms, but not the list of
 * scheduled reminders. A process therefore trusts that list only after it has submitted a plan.
 */
const submittedContexts = new WeakSet<WorkflowContext>();

/** True when its leaf has since been archived, deleted, renamed or made sensitive. */
function isReminderStale({ leafId, title }: Reminder, leaves: LeafSummary[]): boolean {
  return leafId !== null && !leaves.some((leaf) => leaf.id === leafId && leaf.title === title);
}

async function updateSchedule(
  context: WorkflowContext,
  leaves: LeafSummary[],
  currentReminders: Reminder[],
  plannedReminders: Reminder[],
): Promise<void> {
  const { clock, notifier } = context.services;
  const plannedIds = new Set(plannedReminders.map(({ id }) => id));
  for (const reminder of currentReminders.filter(({ id }) => !plannedIds.has(id))) {
    // An inexact alarm fires late, and cancelling it meanwhile would lose the reminder.
    const isOverdue = reminder.fireAt <= clock.getTime();
    if (!isOverdue || isReminderStale(reminder, leaves)) await notifier.cancelReminder(reminder.id);
  }

  const trustedReminders = submittedContexts.has(context) ? currentReminders : [];
  const trustedJson = new Set(trustedReminders.map((reminder) => JSON.stringify(reminder)));
  for (const reminder of plannedReminders) {
    const isChanged = !trustedJson.has(JSON.stringify(reminder));
    if (isChanged && reminder.fireAt > clock.getTime()) await notifier.scheduleReminder(reminder);
  }
  submittedContexts.add(context);
}

async function updateDeliveries(
  { database }: WorkflowContext,
  deliveryTimes: ReadonlyMap<string, number>,
  plan: ReminderPlan,
  now: number,
): Promise<void> {
  const reminders = [...plan.scheduledReminders, ...plan.immediateReminders].filter(
    isDeliveryRecorded,
  );
  const staleDeliveries = [...deliveryTimes].filter(([reminderId, fireAt]) => {
    const isWithdrawn = fireAt > now && !reminders.some(({ id }) => id === reminderId);
    return isWithdrawn || now - fireAt > DELIVERY_RETENTION_MS;
  });
  const changedReminders = reminders.filter(({ id, fireAt }) => deliveryTimes.get(id) !== fireAt);
  if (staleDeliveries.length + changedReminders.length === 0) return;
  await database.runTransaction(async (transaction) => {
    for (const [reminderId] of staleDeliveries) await deleteDelivery(transaction, reminderId);
    for (const reminder of changedReminders) await upsertDelivery(transaction, reminder);
  });
}

/** Applies the difference between the scheduled and the planned reminders. It never prompts. */
export async function reconcileNotifications(
  context: WorkflowContext,
  leaves: LeafSummary[],
): Promise<void> {
  const { notifier } = context.services;
  const [permission, currentReminders, deliveryTimes] = await Promise.all([
    notifier.getPermission(),
    notifier.listScheduledReminders(),
    getDeliveryTimes(context.database),
  ]);
  const time = getTimeContext(context);
  const plan =
    permission === 'granted'
      ? planReminders({ leaves, settings: context.getSettings(), time, deliveryTimes })
      : EMPTY_PLAN;

  await updateSchedule(context, leaves, currentReminders, plan.scheduledReminders);
  // Recording precedes presenting, so that a failed write cannot repeat a notification.
  await updateDeliveries(context, deliveryTimes, plan, time.now);
  for (const reminder of plan.immediateReminders) await notifier.presentReminder(reminder);
}

/** An alarm stays inexact until it is scheduled again, so the whole plan is resubmitted. */
export async function requestExactAlarms(context: WorkflowContext): Promise<void> {
  await context.services.notifier.requestExactAlarmPermission();
  submittedContexts.delete(context);
  context.notifyDataChanged();
}
