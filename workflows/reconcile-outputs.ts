import pTimeout from 'p-timeout';

import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { SECOND_MS } from '@/domain/time/duration';
import { reconcileDeviceBackup } from '@/workflows/backup/device-backup';
import { eraseDeletedData } from '@/workflows/erase-deleted-data';
import { reconcileLock } from '@/workflows/leaves/leaf-authorization';
import { listActiveSummaries } from '@/workflows/leaves/leaf-queries';
import { reconcileGeofences } from '@/workflows/reminders/nearby-reminders';
import { reconcileNotifications } from '@/workflows/reminders/reconcile-notifications';
import { SYSTEM_RECONCILERS } from '@/workflows/system/system-reconcilers';
import { enqueueTask } from '@/workflows/task-runner';
import type { WorkflowContext } from '@/workflows/workflow-context';

export const RECONCILER_TIMEOUT_MS = 10 * SECOND_MS;

/** Makes one thing outside the app match the leaves and settings. It must be idempotent. */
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
  const leaves = state.leavesToReconcile;
  const completion = services.logger.logRejection(name, RECONCILERS[name](context, leaves));
  try {
    await pTimeout(completion, { milliseconds: RECONCILER_TIMEOUT_MS });
  } catch (timeoutError) {
    services.logger.logError(name, timeoutError);
    // A device call cannot be cancelled. If it ends late, it may overwrite a newer run's output.
    void completion.then(() => {
      if (state.leavesToReconcile !== leaves) void enqueueReconciler(context, name);
    });
  }
}

function enqueueReconciler(context: WorkflowContext, name: ReconcilerName): Promise<void> {
  return enqueueTask(context, name, () => runReconciler(context, name));
}

/**
 * Runs after each change to data or settings, on each clock tick and on foreground. Each
 * reconciler has its own queue and timeout, so one that fails or stalls delays no other.
 */
export async function reconcileOutputs(context: WorkflowContext): Promise<void> {
  await enqueueTask(context, 'readLeavesToReconcile', async () => {
    context.state.leavesToReconcile = await listActiveSummaries(context);
  });
  const names = Object.keys(RECONCILERS) as ReconcilerName[];
  await Promise.all(names.map((name) => enqueueReconciler(context, name)));
}
