import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { reconcileLock } from '@/workflows/leaves/leaf-authorization';
import { listActiveSummaries } from '@/workflows/leaves/leaf-queries';
import { reconcileGeofences } from '@/workflows/reminders/nearby-reminders';
import { reconcileNotifications } from '@/workflows/reminders/reconcile-notifications';
import { SYSTEM_RECONCILERS } from '@/workflows/system/system-reconcilers';
import { coalesceTask } from '@/workflows/task-runner';
import type { WorkflowContext } from '@/workflows/workflow-context';

/** Makes one thing outside the app match the leaves and settings. It must be idempotent. */
type Reconciler = (context: WorkflowContext, activeLeaves: LeafSummary[]) => Promise<void>;

const RECONCILERS: Reconciler[] = [
  reconcileLock,
  reconcileNotifications,
  reconcileGeofences,
  ...SYSTEM_RECONCILERS,
];

/** Runs after each change to data or settings, on each clock tick and on foreground. */
export const reconcileOutputs = coalesceTask(async (context) => {
  const activeLeaves = await listActiveSummaries(context);
  await Promise.all(
    RECONCILERS.map((reconcile) =>
      context.services.logger.logRejection('reconcileOutput', reconcile(context, activeLeaves)),
    ),
  );
});
