import { countLeaves } from '@/database/backup-repository';
import type { WorkflowContext } from '@/workflows/workflow-context';

const PROMPT_LEAF_COUNT = 20;

export async function reconcileDeviceBackup(context: WorkflowContext): Promise<void> {
  const isIncluded = context.getSettings().isDeviceBackupEnabled ?? false;
  await context.services.deviceBackup?.setLeavesIncluded(isIncluded);
}

/** Counts archived leaves too. */
export async function isDeviceBackupPromptDue({ database }: WorkflowContext): Promise<boolean> {
  return (await countLeaves(database)) >= PROMPT_LEAF_COUNT;
}
