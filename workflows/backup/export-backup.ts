import {
  countLeaves,
  listPlainBranches,
  measureRecords,
  readBackupBatch,
} from '@/database/backup-repository';
import { hasSensitiveLeaf } from '@/database/leaf-repository';
import {
  BACKUP_MANIFEST,
  ENCRYPTED_PREFIX,
  MANIFEST_NAME,
  type BackupPage,
} from '@/domain/backup/backup-format';
import { TAR_BLOCK_BYTES } from '@/domain/backup/tar-header';
import { getRedactedTitle } from '@/domain/leaves/leaf-summary';
import { createDateValue } from '@/domain/time/date-value';
import { createBackupKey } from '@/workflows/backup/backup-encryption';
import { createBackupWriter, type BackupWriter } from '@/workflows/backup/backup-writer';
import {
  deleteWorkFiles,
  WORK_FILE_PREFIX,
  type ProgressListener,
} from '@/workflows/backup/file-streams';
import { requireFreeSpace } from '@/workflows/free-space';
import { getAccessContext, requireAuthentication } from '@/workflows/leaves/leaf-authorization';
import { writeTemporaryFile } from '@/workflows/temporary-files';
import { getTimeContext, type WorkflowContext } from '@/workflows/workflow-context';

/** An upper bound for the header, padding, encryption tags and checksum of one entry. */
const ENTRY_OVERHEAD_BYTES = 3 * TAR_BLOCK_BYTES;

export interface ExportSummary {
  /** The redacted titles of the leaves that have a missing or damaged image. */
  damagedLeafTitles: string[];
  /** Invalid rows that are included without their invalid values. */
  recoveredCount: number;
  /** Invalid rows that are left out because they cannot be recovered. */
  invalidCount: number;
}

/** Returns the redacted titles of the leaves that have a missing or damaged image. */
async function writePage(
  writer: BackupWriter,
  page: BackupPage,
  prefix: string,
  leafIndex: number,
): Promise<string[]> {
  if (page.records.length + page.branches.length === 0) return [];
  await writer.addJson(`${prefix}leaves-${leafIndex}.json`, page);
  const titlesByLeafId = new Map<string, string>();
  for (const { leaf, screenshots } of page.records) {
    for (const { imagePath, thumbnailPath, contentHash } of screenshots) {
      const hash = await writer.addFile(prefix + imagePath, imagePath);
      if (hash !== contentHash) titlesByLeafId.set(leaf.id, getRedactedTitle(leaf));
      await writer.addFile(prefix + thumbnailPath, thumbnailPath);
    }
  }
  return [...titlesByLeafId.values()];
}

async function writePages(
  { database }: WorkflowContext,
  writer: BackupWriter,
  onProgress: ProgressListener,
): Promise<ExportSummary> {
  const summary: ExportSummary = { damagedLeafTitles: [], recoveredCount: 0, invalidCount: 0 };
  const totalCount = await countLeaves(database);
  let leafIndex = 0;
  let lastLeafId = '';
  while (true) {
    const { plainPage, sensitivePage, leafIds, recoveredCount } = await database.runTransaction(
      (transaction) => readBackupBatch(transaction, lastLeafId),
    );
    if (leafIds.length === 0) break;
    summary.damagedLeafTitles.push(
      ...(await writePage(writer, plainPage, '', leafIndex)),
      ...(await writePage(writer, sensitivePage, ENCRYPTED_PREFIX, leafIndex)),
    );
    summary.recoveredCount += recoveredCount;
    summary.invalidCount +=
      leafIds.length - plainPage.records.length - sensitivePage.records.length;
    leafIndex += leafIds.length;
    lastLeafId = leafIds[leafIds.length - 1];
    onProgress(leafIndex / totalCount);
  }
  // The last page adds the branches that no leaf refers to.
  const branches = await listPlainBranches(database);
  await writePage(writer, { branches, tripGroups: [], records: [] }, '', leafIndex);
  return summary;
}

async function estimateBackupSize({ database, services }: WorkflowContext): Promise<number> {
  const { fileStore } = services;
  const { byteCount, paths } = await measureRecords(database);
  let totalBytes = byteCount + paths.length * ENTRY_OVERHEAD_BYTES;
  for (const path of paths)
    totalBytes += (await fileStore.getFileSize(fileStore.getUri(path))) ?? 0;
  return totalBytes;
}

async function writeBackup(
  context: WorkflowContext,
  path: string,
  onProgress: ProgressListener,
  passphrase: string | null,
): Promise<ExportSummary> {
  await deleteWorkFiles(context);
  await requireFreeSpace(context, await estimateBackupSize(context));
  const { isLockEnabled } = await getAccessContext(context);
  const key = passphrase === null ? null : await createBackupKey(context, passphrase);
  const leafCount = await countLeaves(context.database);
  const manifest = { ...BACKUP_MANIFEST, isLockEnabled, leafCount, encryption: key?.encryption };
  try {
    return await writeTemporaryFile(context, path, async (fileWriter) => {
      const writer = createBackupWriter(context, fileWriter, key?.cipher ?? null);
      await writer.addJson(MANIFEST_NAME, manifest);
      const summary = await writePages(context, writer, onProgress);
      await writer.finishBackup();
      return summary;
    });
  } catch (error) {
    await context.services.logger.logRejection('deleteWorkFiles', deleteWorkFiles(context));
    throw error;
  }
}

function createBackupPath(context: WorkflowContext): string {
  const { now, timeZone } = getTimeContext(context);
  const suffix = context.services.createUuid().slice(0, 4);
  return `${WORK_FILE_PREFIX}${createDateValue(now, timeZone).date}-${suffix}.tar`;
}

export function isPassphraseRequired({ database }: WorkflowContext): Promise<boolean> {
  return hasSensitiveLeaf(database);
}

/**
 * Streams every leaf and image into one file and opens the share sheet. Works on any tier. It
 * rejects when a leaf is sensitive and `passphrase` is null.
 */
export async function exportBackup(
  context: WorkflowContext,
  onProgress: ProgressListener,
  passphrase: string | null,
): Promise<ExportSummary> {
  const { isLockEnabled } = await getAccessContext(context);
  if (isLockEnabled && (await hasSensitiveLeaf(context.database))) {
    await requireAuthentication(context, 'Unlock to back up your private leaves');
  }
  const path = createBackupPath(context);
  const summary = await context.state.backupMutex.runExclusive(() =>
    writeBackup(context, path, onProgress, passphrase),
  );
  // The file is not deleted here, because the receiving app may read it after this resolves.
  const { documents, fileStore } = context.services;
  await documents.shareFile(fileStore.getUri(path), 'application/x-tar');
  return summary;
}
