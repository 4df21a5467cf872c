import type { WorkflowContext } from '@/workflows/workflow-context';

/** Defers `notifyDataChanged` to one call after `task`, because each call reloads every active leaf. */
export async function runBatch<Result>(
  context: WorkflowContext,
  task: (batchContext: WorkflowContext) => Promise<Result>,
): Promise<Result> {
  let hasChanges = false;
  try {
    return await task({ ...context, notifyDataChanged: () => (hasChanges = true) });
  } finally {
    if (hasChanges) context.notifyDataChanged();
  }
}
