import { formatLogEntry } from '@/domain/log-entry';
import { writeTemporaryFile } from '@/workflows/temporary-files';
import type { WorkflowContext } from '@/workflows/workflow-context';

const LOG_FILE_PATH = 'temporary/nableaf-error-log.txt';

/** Opens the share sheet with the log as a text file. Returns false when the log is empty. */
export async function shareLog(context: WorkflowContext): Promise<boolean> {
  const { documents, fileStore, logger } = context.services;
  const entries = await logger.listEntries();
  if (entries.length === 0) return false;
  const bytes = new TextEncoder().encode(entries.map(formatLogEntry).join('\n'));
  await writeTemporaryFile(context, LOG_FILE_PATH, (writer) => writer.writeBytes(bytes));
  await documents.shareFile(fileStore.getUri(LOG_FILE_PATH), 'text/plain');
  return true;
}
