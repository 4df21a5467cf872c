import { markRecipeMade } from '@/workflows/leaves/leaf-commands';
import type { WorkflowContext } from '@/workflows/workflow-context';

/** Counts each "Made it" report from the watch once. */
export function subscribeToWatchReports(context: WorkflowContext): () => void {
  const { watch } = context.services.system;
  if (watch === null) return () => {};
  const handledReportIds = new Set<string>();
  return watch.addReportListener(({ reportId, leafId }) => {
    if (handledReportIds.has(reportId)) return;
    handledReportIds.add(reportId);
    void context.services.logger.logRejection('markRecipeMade', markRecipeMade(context, leafId));
  });
}
