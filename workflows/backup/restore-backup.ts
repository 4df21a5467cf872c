import { insertLockFlag } from '@/database/lock-repository';
import { hasScreenshot } from '@/database/screenshot-repository';
import { unregisterTemporaryFiles } from '@/database/temporary-file-repository';
import { insertTripGroup } from '@/database/trip-group-repository';
import {
  backupPageSchema,
  type BackupPage,
  type BackupRecord,
} from '@/domain/backup/backup-format';
import { getFilePaths } from '@/domain/images/screenshot';
import { upgradeLeaf } from '@/domain/leaves/leaf-upgrade';
import { isRecordPresent, mergeBranches } from '@/workflows/backup/backup-merge';
import {
  readManifest,
  readJsonEntry,
  requireEntry,
  unpackBackup,
  validateBackup,
  type UnpackedEntries,
} from '@/workflows/backup/backup-reader';
import type { ProgressListener } from '@/workflows/backup/file-streams';
import { linkScreenshot, writeLeaf } from '@/workflows/leaves/write-leaf';
import { deleteTemporaryFiles, reserveTemporaryFiles } from '@/workflows/temporary-files';
import type { WorkflowContext } from '@/workflows/workflow-context';

/** The part of the progress bar that unpacking fills. */
const UNPACK_FRACTION = 0.7;

export interface RestoreSummary {
  addedCount: number;
  /** Leaves that were already present. They keep their current content. */
  skippedCount: number;
}

function upgradePage(page: BackupPage): BackupPage {
  const records = page.records.map((record) => ({ ...record, leaf: upgradeLeaf(record.leaf) }));
  return { ...page, records };
}

async function moveImagesIntoStore(
  context: WorkflowContext,
  records: BackupRecord[],
  entries: UnpackedEntries,
): Promise<void> {
  const paths = new Set<string>();
  for (const screenshot of records.flatMap(({ screenshots }) => screenshots)) {
    if (await hasScreenshot(context.database, screenshot.id)) continue;
    getFilePaths(screenshot).forEach((path) => paths.add(path));
  }
  await reserveTemporaryFiles(context, [...paths]);
  for (const path of paths) {
    await context.services.fileStore.moveFile(requireEntry(entries, path).path, path);
  }
  // Otherwise the final cleanup would look for each moved file.
  const sourcePaths = [...paths].map((path) => requireEntry(entries, path).path);
  await unregisterTemporaryFiles(context.database, sourcePaths);
}

/** Returns the number of added leaves. */
async function restorePage(
  context: WorkflowContext,
  page: BackupPage,
  entries: UnpackedEntries,
): Promise<number> {
  const newRecords: BackupRecord[] = [];
  for (const record of page.records) {
    if (!(await isRecordPresent(context.database, record))) newRecords.push(record);
  }
  // An expiring undo must not remove an image between its move and the commit below.
  context.deletedLeaves.clear();
  await moveImagesIntoStore(context, newRecords, entries);
  await context.database.runTransaction(async (transaction) => {
    const branchIds = await mergeBranches(transaction, page.branches);
    const now = context.services.clock.getTime();

    for (const { leaf, screenshots } of newRecords) {
      const tripGroup = page.tripGroups.find(({ id }) => id === leaf.tripGroupId);
      if (tripGroup !== undefined) await insertTripGroup(transaction, tripGroup);
      const branchId = leaf.branchId && (branchIds.get(leaf.branchId) ?? null);
      await writeLeaf(transaction, { ...leaf, branchId }, now);
      for (const screenshot of screenshots) {
        // On this phone the same asset id can belong to a different photo.
        await linkScreenshot(transaction, leaf.id, { ...screenshot, assetId: null }, now);
      }
    }
  });
  return newRecords.length;
}

/** Validates the whole file first, then adds the leaves that are missing. It deletes nothing. */
export async function restoreBackup(
  context: WorkflowContext,
  uri: string,
  onProgress: ProgressListener,
): Promise<RestoreSummary> {
  const entries: UnpackedEntries = new Map();
  const summary = { addedCount: 0, skippedCount: 0 };
  try {
    await unpackBackup(context, uri, entries, (fraction) => onProgress(fraction * UNPACK_FRACTION));
    const pageEntries = await validateBackup(context, entries);
    const { version, isLockEnabled } = await readManifest(context, entries);
    for (const [index, entry] of pageEntries.entries()) {
      const storedPage = await readJsonEntry(context, entry, backupPageSchema);
      // Version 1 did not record the lock, so its sensitive leaves are taken to have had it.
      if (isLockEnabled ?? storedPage.records.some(({ leaf }) => leaf.isSensitive)) {
        await insertLockFlag(context.database);
      }
      const page = version === 1 ? upgradePage(storedPage) : storedPage;
      const addedCount = await restorePage(context, page, entries);
      summary.addedCount += addedCount;
      summary.skippedCount += page.records.length - addedCount;
      onProgress(UNPACK_FRACTION + ((1 - UNPACK_FRACTION) * (index + 1)) / pageEntries.length);
    }
    return summary;
  } finally {
    context.notifyDataChanged();
    const temporaryPaths = [...entries.values()].map(({ path }) => path);
    const { fileStore, logger } = context.services;
    await logger.logRejection('deletePickerCopy', fileStore.deletePickerCopy(uri));
    await logger.logRejection(
      'deleteTemporaryFiles',
      deleteTemporaryFiles(context, temporaryPaths),
    );
  }
}
