import { countLeaves, readBackupPage } from '@/database/backup-repository';
import { hasSensitiveLeaf } from '@/database/leaf-repository';
import {
  BACKUP_MANIFEST,
  listPageFiles,
  MANIFEST_NAME,
  PAGE_NAME_PREFIX,
} from '@/domain/backup/backup-format';
import { createDateValue } from '@/domain/time/date-value';
import type { FileWriter } from '@/services/file-store';
import { createBackupWriter } from '@/workflows/backup/backup-writer';
import { writeTemporaryFile, type ProgressListener } from '@/workflows/backup/file-streams';
import { getAccessContext, requireAuthentication } from '@/workflows/leaves/leaf-authorization';
import { deleteTemporaryFiles } from '@/workflows/temporary-files';
import { getTimeContext, type WorkflowContext } from '@/workflows/workflow-context';

async function writeBackup(
  context: WorkflowContext,
  fileWriter: FileWriter,
  onProgress: ProgressListener,
): Promise<void> {
  const { database } = context;
  const writer = createBackupWriter(context, fileWriter);
  const totalCount = await countLeaves(database);
  const { isLockEnabled } = await getAccessContext(context);
  await writer.addJson(MANIFEST_NAME, { ...BACKUP_MANIFEST, isLockEnabled });
  let writtenCount = 0;
  let lastLeafId = '';
  while (true) {
    const page = await database.runTransaction((transaction) =>
      readBackupPage(transaction, lastLeafId),
    );
    await writer.addJson(`${PAGE_NAME_PREFIX}${writtenCount}.json`, page);
    if (page.records.length === 0) return writer.finishBackup();
    for (const path of listPageFiles(page)) await writer.addFile(path);
    writtenCount += page.records.length;
    lastLeafId = page.records[page.records.length - 1].leaf.id;
    onProgress(writtenCount / totalCount);
  }
}

function createBackupPath(context: WorkflowContext): string {
  const { now, timeZone } = getTimeContext(context);
  const suffix = context.services.createUuid().slice(0, 4);
  return `temporary/nableaf-backup-${createDateValue(now, timeZone).date}-${suffix}.tar`;
}

/** Streams every leaf and image into one file and opens the share sheet. Works on any tier. */
export async function exportBackup(
  context: WorkflowContext,
  onProgress: ProgressListener,
): Promise<void> {
  const { isLockEnabled } = await getAccessContext(context);
  if (isLockEnabled && (await hasSensitiveLeaf(context.database))) {
    await requireAuthentication(context, 'Unlock to back up your private leaves');
  }
  const path = createBackupPath(context);
  try {
    await writeTemporaryFile(context, path, (writer) => writeBackup(context, writer, onProgress));
  } catch (error) {
    await context.services.logger.logRejection(
      'deleteTemporaryFiles',
      deleteTemporaryFiles(context, [path]),
    );
    throw error;
  }
  // The file stays until orphan removal, because the receiving app may read it after this resolves.
  const { documents, fileStore } = context.services;
  await documents.shareFile(fileStore.getUri(path), 'application/x-tar');
}
