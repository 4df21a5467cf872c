import pTimeout from 'p-timeout';

import { deleteDelivery, getDeliveryTimes, upsertDelivery } from '@/database/reminder-repository';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { isReminderStale } from '@/domain/reminders/leaf-reminders';
import type { Reminder } from '@/domain/reminders/reminder';
import {
  isDeliveryRecorded,
  planReminders,
  type ReminderPlan,
} from '@/domain/reminders/reminder-plan';
import { DAY_MS, SECOND_MS } from '@/domain/time/duration';
import { scheduleReconcile } from '@/workflows/process-state';
import { getTimeContext, type WorkflowContext } from '@/workflows/workflow-context';

const EMPTY_PLAN: ReminderPlan = { scheduledReminders: [], immediateReminders: [] };
const DELIVERY_RETENTION_MS = 30 * DAY_MS;
/** Shorter than the reconciler's timeout, so a run cannot resume with outdated leaves. */
const READ_TIMEOUT_MS = 8 * SECOND_MS;

async function scheduleReminder(context: WorkflowContext, reminder: Reminder): Promise<void> {
  const { database, services, state } = context;
  try {
    await services.notifier.scheduleReminder(reminder);
    state.submittedReminderIds.add(reminder.id);
  } catch (error) {
    services.logger.logError('scheduleReminder', error);
    scheduleReconcile(state);
    // It must not count as delivered, nor stay scheduled with its previous time and title.
    await services.notifier.cancelReminder(reminder.id);
    await deleteDelivery(database, reminder.id);
  }
}

/** Returns one call for each reminder to cancel or schedule. */
function startScheduleUpdates(
  context: WorkflowContext,
  leaves: LeafSummary[],
  currentReminders: Reminder[],
  plannedReminders: Reminder[],
): Promise<void>[] {
  const { clock, notifier } = context.services;
  const now = clock.getTime();
  const plannedIds = new Set(plannedReminders.map(({ id }) => id));
  const cancellations = currentReminders
    .filter(({ id }) => !plannedIds.has(id))
    // An inexact alarm fires late, and cancelling it meanwhile would lose the reminder.
    .filter((reminder) => reminder.fireAt > now || isReminderStale(reminder, leaves, now))
    .map(({ id }) => notifier.cancelReminder(id));

  // A force stop or a revoked exact alarm permission clears Android's alarms, but not the list of
  // scheduled reminders. A process therefore trusts only the entries that it submitted.
  const trustedJson = new Set(
    currentReminders
      .filter(({ id }) => context.state.submittedReminderIds.has(id))
      .map((reminder) => JSON.stringify(reminder)),
  );
  const submissions = plannedReminders
    .filter((reminder) => reminder.fireAt > now && !trustedJson.has(JSON.stringify(reminder)))
    .map((reminder) => scheduleReminder(context, reminder));
  return [...cancellations, ...submissions];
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

async function presentReminders(
  { services }: WorkflowContext,
  reminders: Reminder[],
): Promise<void> {
  const { logger, notifier } = services;
  await Promise.all(
    reminders.map((reminder) =>
      logger.logRejection('presentReminder', notifier.presentReminder(reminder)),
    ),
  );
}

/** Makes the scheduled reminders equal the plan, and dismisses stale ones. It never prompts. */
export async function reconcileNotifications(
  context: WorkflowContext,
  leaves: LeafSummary[],
): Promise<void> {
  const { logger, notifier } = context.services;
  const reads = Promise.all([
    notifier.getPermission(),
    notifier.listScheduledReminders(),
    notifier.listPresentedReminders(),
    getDeliveryTimes(context.database),
  ]);
  const [permission, currentReminders, presentedReminders, deliveryTimes] = await pTimeout(reads, {
    milliseconds: READ_TIMEOUT_MS,
  });
  const time = getTimeContext(context);
  const plan =
    permission === 'granted'
      ? planReminders({ leaves, settings: context.getSettings(), time, deliveryTimes })
      : EMPTY_PLAN;
  // Each delivery makes room for a later reminder.
  scheduleReconcile(context.state, plan.scheduledReminders.at(0)?.fireAt ?? Infinity);

  // The calls run concurrently, so one that is rejected or stalls affects no other reminder.
  const updates = startScheduleUpdates(context, leaves, currentReminders, plan.scheduledReminders);
  const dismissals = presentedReminders
    .filter((reminder) => isReminderStale(reminder, leaves, time.now))
    .map(({ id }) => logger.logRejection('dismissReminder', notifier.dismissReminder(id)));
  const results = await Promise.all([
    ...dismissals,
    ...updates.map((update) => logger.logRejection('updateReminder', update)),
    // Recording precedes presenting, so that a failed write cannot repeat a notification.
    updateDeliveries(context, deliveryTimes, plan, time.now).then(() =>
      presentReminders(context, plan.immediateReminders),
    ),
  ]);
  const hasFailedCall = results.includes(null);
  if (hasFailedCall) scheduleReconcile(context.state);
}

/** An alarm stays inexact until it is scheduled again, so the whole plan is resubmitted. */
export async function requestExactAlarms(context: WorkflowContext): Promise<void> {
  await context.services.notifier.requestExactAlarmPermission();
  context.state.submittedReminderIds.clear();
  context.notifyDataChanged();
}
