import { SECOND_MS } from '@/domain/time/duration';
import type { WorkflowContext } from '@/workflows/workflow-context';

export const BATCH_NOTIFICATION_INTERVAL_MS = 4 * SECOND_MS;

/** Throttles `notifyDataChanged` during `task`, because each call refetches every query. */
export async function runBatch<Result>(
  context: WorkflowContext,
  task: (batchContext: WorkflowContext) => Promise<Result>,
): Promise<Result> {
  const { clock } = context.services;
  let notifiedAt = clock.getTime();
  let hasUnreportedChange = false;

  function notifyDataChanged(): void {
    hasUnreportedChange = Math.abs(clock.getTime() - notifiedAt) < BATCH_NOTIFICATION_INTERVAL_MS;
    if (hasUnreportedChange) return;
    notifiedAt = clock.getTime();
    context.notifyDataChanged();
  }

  try {
    return await task({ ...context, notifyDataChanged });
  } finally {
    if (hasUnreportedChange) context.notifyDataChanged();
  }
}
