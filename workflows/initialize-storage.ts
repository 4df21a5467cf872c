import { openDatabase } from '@/database/open-database';
import { deleteOrphanFiles } from '@/workflows/temporary-files';
import type { WorkflowContext } from '@/workflows/workflow-context';

export async function initializeStorage(context: WorkflowContext): Promise<void> {
  await openDatabase(context.database);
  await context.services.logger.logRejection('deleteOrphanFiles', deleteOrphanFiles(context));
}
