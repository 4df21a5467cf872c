import {
  truncateLogAfterOverwrite,
  truncateWriteAheadLog,
  vacuumAfterDeletion,
} from '@/database/erasure';
import type { WorkflowContext } from '@/workflows/workflow-context';

/** Removes deleted leaves and search entries from the bytes of the database's files. */
export async function eraseDeletedData({ database, services }: WorkflowContext): Promise<void> {
  if (services.appState.getStatus() !== 'background') return truncateLogAfterOverwrite(database);
  // A vacuum blocks every query while it rewrites the file, so it waits for the background.
  await vacuumAfterDeletion(database);
  await truncateWriteAheadLog(database);
}
