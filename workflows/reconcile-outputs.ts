import pTimeout from 'p-timeout';

import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { MINUTE_MS, SECOND_MS } from '@/domain/time/duration';
import { reconcileDeviceBackup } from '@/workflows/backup/device-backup';
import { eraseDeletedData } from '@/workflows/erase-deleted-data';
import { refreshActiveLeaves } from '@/workflows/leaves/active-leaves';
import { reconcileLock } from '@/workflows/leaves/leaf-authorization';
import { scheduleReconcile } from '@/workflows/process-state';
import { reconcileGeofences } from '@/workflows/reminders/nearby-reminders';
import { reconcileNotifications } from '@/workflows/reminders/reconcile-notifications';
import { SYSTEM_RECONCILERS } from '@/workflows/system/system-reconcilers';
import { enqueueTask } from '@/workflows/task-runner';
import type { WorkflowContext } from '@/workflows/workflow-context';

export const RECONCILER_TIMEOUT_MS = 10 * SECOND_MS;
/** Live Activities expire, and date texts omit the current year, without a change to any leaf. */
export const MAX_RECONCILE_INTERVAL_MS = 15 * MINUTE_MS;

/**
 * Makes one thing outside the app match the leaves and settings. It must be idempotent.
 * `activeLeaves` is in order of urgency, so most reconcilers read only its start.
 */
type Reconciler = (context: WorkflowContext, activeLeaves: LeafSummary[]) => Promise<void>;

const RECONCILERS = {
  reconcileLock,
  reconcileDeviceBackup,
  reconcileNotifications,
  reconcileGeofences,
  ...SYSTEM_RECONCILERS,
  eraseDeletedData,
} satisfies Record<string, Reconciler>;
type ReconcilerName = keyof typeof RECONCILERS;

async function runReconciler(context: WorkflowContext, name: ReconcilerName): Promise<void> {
  const { services, state } = context;
  const { activeLeaves, reconcileCount } = state;
  function handleFailure(error: unknown): void {
    services.logger.logError(name, error);
    scheduleReconcile(state);
  }

  const completion = RECONCILERS[name](context, activeLeaves.summaries).catch(handleFailure);
  try {
    await pTimeout(completion, { milliseconds: RECONCILER_TIMEOUT_MS });
  } catch (timeoutError) {
    handleFailure(timeoutError);
    // A device call cannot be cancelled. If it ends late, it may overwrite a newer run's output.
    void completion.then(() => {
      if (state.reconcileCount !== reconcileCount) void enqueueReconciler(context, name);
    });
  }
}

function enqueueReconciler(context: WorkflowContext, name: ReconcilerName): Promise<void> {
  return enqueueTask(context, name, () => runReconciler(context, name));
}

/**
 * Runs after each change to data or settings, on foreground and at `state.nextReconcileAt`. Each
 * reconciler has its own queue and timeout, so one that fails or stalls delays no other.
 */
export async function reconcileOutputs(context: WorkflowContext): Promise<void> {
  const { services, state } = context;
  await refreshActiveLeaves(context);
  state.reconcileCount += 1;
  state.nextReconcileAt = services.clock.getTime() + MAX_RECONCILE_INTERVAL_MS;
  const names = Object.keys(RECONCILERS) as ReconcilerName[];
  await Promise.all(names.map((name) => enqueueReconciler(context, name)));
}
