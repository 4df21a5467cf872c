import { applyReportedDelay } from '@/domain/trips/reported-delay';
import { authorizeLeaf } from '@/workflows/leaves/leaf-authorization';
import { updateLeaf } from '@/workflows/leaves/write-leaf';
import type { WorkflowContext } from '@/workflows/workflow-context';

/** A negative `delayMs` undoes an earlier report. */
export async function reportDelay(
  context: WorkflowContext,
  leafId: string,
  delayMs: number,
): Promise<void> {
  await authorizeLeaf(context, leafId);
  await updateLeaf(context, leafId, (leaf, now) =>
    leaf.kind === 'trip' ? applyReportedDelay(leaf, delayMs, now) : leaf,
  );
}
