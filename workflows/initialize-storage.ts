import { listPendingUris } from '@/database/bulk-import-repository';
import { openDatabase } from '@/database/open-database';
import { clearAssetIds } from '@/database/photo-original-repository';
import { deleteEmptyTripGroups } from '@/database/trip-group-repository';
import { AppError, serializeError } from '@/domain/app-error';
import { UNREAD_ACTIVE_LEAVES } from '@/workflows/process-state';
import { deleteExpiredQuarantine, quarantineDatabase } from '@/workflows/quarantine';
import { deleteOrphanFiles } from '@/workflows/temporary-files';
import type { WorkflowContext } from '@/workflows/workflow-context';

/** An unfinished bulk import still needs its copies, and deletes each after importing it. */
async function deleteUnusedPickerCopies({ database, services }: WorkflowContext): Promise<void> {
  if ((await listPendingUris(database)).length === 0)
    await services.fileStore.deleteAllPickerCopies();
}

export async function initializeStorage(context: WorkflowContext): Promise<void> {
  const { logger } = context.services;
  try {
    await openDatabase(context.database);
  } catch (cause) {
    if (cause instanceof AppError || serializeError(cause).code === 'storageFull') throw cause;
    throw new AppError('databaseUnreadable', 'openDatabase failed', { cause });
  }
  // Leaves move to a new phone without the settings. There, an asset id can mean another photo.
  if (!context.getSettings().hasCompletedOnboarding) {
    await logger.logRejection('clearAssetIds', clearAssetIds(context.database));
  }
  await logger.logRejection('deleteAllPickerCopies', deleteUnusedPickerCopies(context));
  await logger.logRejection('deleteOrphanFiles', deleteOrphanFiles(context));
  await logger.logRejection('deleteExpiredQuarantine', deleteExpiredQuarantine(context));
  await logger.logRejection('deleteEmptyTripGroups', deleteEmptyTripGroups(context.database));
}

/** Starts an empty database. The unreadable one and its images stay until the quarantine expires. */
export async function replaceDatabase(context: WorkflowContext): Promise<void> {
  await quarantineDatabase(context);
  await openDatabase(context.database);
  context.state.activeLeaves = UNREAD_ACTIVE_LEAVES;
  context.state.deletedLeaves.clear();
  context.notifyDataChanged();
}
