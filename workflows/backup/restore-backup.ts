import { insertLockFlag } from '@/database/lock-repository';
import {
  CHECKSUMS_NAME,
  ENCRYPTED_PREFIX,
  isEncryptedEntry,
  listPageScreenshots,
  type BackupPage,
  type Encryption,
} from '@/domain/backup/backup-format';
import type { Cipher } from '@/services/cipher';
import {
  listUnverifiedPages,
  readManifest,
  readPage,
  unpackBackup,
  verifyEntries,
} from '@/workflows/backup/backup-reader';
import { deleteWorkFiles, type ProgressListener } from '@/workflows/backup/file-streams';
import { matchCopies, type BackupLeaf } from '@/workflows/backup/match-copies';
import { stageImages, repairFromBackup, type EntryLookup } from '@/workflows/backup/restore-images';
import { restoreRows, type RestorePlan } from '@/workflows/backup/restore-rows';
import type { WorkflowContext } from '@/workflows/workflow-context';

/** The part of the progress bar that unpacking fills. */
const UNPACK_FRACTION = 0.7;

export interface RestoreSummary {
  addedCount: number;
  /** Stored leaves that took content or privacy from their copy in the backup. */
  updatedCount: number;
  unchangedCount: number;
  /** Records that are left out because they are invalid. */
  invalidCount: number;
  repairedImageCount: number;
  /** Images that are intact neither on this phone nor in the backup. */
  damagedImageCount: number;
  /** Null for a complete file. `totalCount` is null when the manifest has no `leafCount`. */
  truncation: { readCount: number; totalCount: number | null } | null;
}

export interface PickedBackup {
  uri: string;
  encryption: Encryption | null;
}

async function planRestore(context: WorkflowContext, leaves: BackupLeaf[]): Promise<RestorePlan> {
  const storedIds = await matchCopies(context.database, leaves);
  return {
    leafIdsByBackupId: new Map(leaves.map(({ leaf: { id } }) => [id, storedIds.get(id) ?? id])),
    tripGroupIds: new Set(leaves.map(({ leaf }) => leaf.tripGroupId)),
  };
}

/** Adds the results to `summary`. */
async function restorePage(
  context: WorkflowContext,
  page: BackupPage,
  { plan, findEntry }: { plan: RestorePlan; findEntry: EntryLookup },
  summary: RestoreSummary,
): Promise<void> {
  const images = await stageImages(context, listPageScreenshots(page), findEntry);
  const outcomes = await context.database.runTransaction((transaction) =>
    restoreRows(transaction, { ...page, images }, plan, context.services.clock.getTime()),
  );
  for (const outcome of outcomes) summary[`${outcome}Count`] += 1;
  for (const image of images) {
    const outcome = await repairFromBackup(context, image, findEntry);
    if (outcome !== 'intact') summary[`${outcome}ImageCount`] += 1;
  }
}

async function restoreFile(
  context: WorkflowContext,
  uri: string,
  onProgress: ProgressListener,
  cipher: Cipher | null,
): Promise<RestoreSummary> {
  const { version, isLockEnabled, leafCount } = await readManifest(context, uri);
  await deleteWorkFiles(context);
  const entries = await unpackBackup(context, uri, cipher, (fraction) =>
    onProgress(fraction * UNPACK_FRACTION),
  );
  const isTruncated = !entries.has(CHECKSUMS_NAME);
  const pageNames = isTruncated
    ? listUnverifiedPages(entries)
    : await verifyEntries(context, entries, cipher !== null);

  // Only the leaves are kept from this pass, because all recognised lines would fill the memory.
  const leaves: BackupLeaf[] = [];
  let hadSensitiveLeaf = false;
  for (const name of pageNames) {
    const page = await readPage(context, entries, name, version);
    hadSensitiveLeaf ||= page.hadSensitiveLeaf;
    for (const { leaf, screenshots } of page.records) {
      leaves.push({ leaf, contentHashes: screenshots.map(({ contentHash }) => contentHash) });
    }
  }
  const plan = await planRestore(context, leaves);
  // Version 1 did not record the lock, so its sensitive leaves are taken to have had it.
  if (isLockEnabled ?? hadSensitiveLeaf) await insertLockFlag(context.database);

  const summary: RestoreSummary = {
    addedCount: 0,
    updatedCount: 0,
    unchangedCount: 0,
    invalidCount: 0,
    repairedImageCount: 0,
    damagedImageCount: 0,
    truncation: isTruncated ? { readCount: leaves.length, totalCount: leafCount } : null,
  };
  for (const [index, name] of pageNames.entries()) {
    const page = await readPage(context, entries, name, version);
    const prefix = isEncryptedEntry(name) ? ENCRYPTED_PREFIX : '';
    const findEntry: EntryLookup = (path) => entries.get(prefix + path);
    await restorePage(context, page, { plan, findEntry }, summary);
    summary.invalidCount += page.invalidCount;
    onProgress(UNPACK_FRACTION + ((1 - UNPACK_FRACTION) * (index + 1)) / pageNames.length);
  }
  return summary;
}

export async function discardPickedBackup(
  { services }: WorkflowContext,
  uri: string,
): Promise<void> {
  await services.logger.logRejection('deletePickerCopy', services.fileStore.deletePickerCopy(uri));
}

/** Returns null when the picker is cancelled. Pass the URI to `restoreBackup` or `discardPickedBackup`. */
export async function pickBackup(context: WorkflowContext): Promise<PickedBackup | null> {
  const uri = await context.services.documents.pickFile();
  if (uri === null) return null;
  try {
    return { uri, encryption: (await readManifest(context, uri)).encryption };
  } catch (error) {
    await discardPickedBackup(context, uri);
    throw error;
  }
}

/**
 * Validates the whole file first, then adds or merges its leaves. It deletes nothing. Without
 * `cipher`, which `unlockBackup` gives, it leaves out the encrypted ones.
 */
export function restoreBackup(
  context: WorkflowContext,
  uri: string,
  onProgress: ProgressListener,
  cipher: Cipher | null = null,
): Promise<RestoreSummary> {
  return context.state.backupMutex.runExclusive(async () => {
    try {
      return await restoreFile(context, uri, onProgress, cipher);
    } finally {
      context.notifyDataChanged();
      await discardPickedBackup(context, uri);
      await context.services.logger.logRejection('deleteWorkFiles', deleteWorkFiles(context));
    }
  });
}
