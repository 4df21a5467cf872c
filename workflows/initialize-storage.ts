import { openDatabase } from '@/database/open-database';
import { deleteOrphanFiles } from '@/workflows/temporary-files';
import type { WorkflowContext } from '@/workflows/workflow-context';

export async function initializeStorage(context: WorkflowContext): Promise<void> {
  const { fileStore, logger } = context.services;
  await openDatabase(context.database);
  await logger.logRejection('deleteAllPickerCopies', fileStore.deleteAllPickerCopies());
  await logger.logRejection('deleteOrphanFiles', deleteOrphanFiles(context));
}
