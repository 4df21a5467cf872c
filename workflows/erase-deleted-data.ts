import { truncateWriteAheadLog, vacuumAfterDeletion } from '@/database/erasure';
import type { WorkflowContext } from '@/workflows/workflow-context';

/** Removes deleted leaves and search entries from the bytes of the database's files. */
export async function eraseDeletedData({ database, services }: WorkflowContext): Promise<void> {
  // A vacuum blocks every query while it rewrites the file, so it waits for the background.
  if (services.appState.getStatus() === 'background') await vacuumAfterDeletion(database);
  await truncateWriteAheadLog(database);
}
