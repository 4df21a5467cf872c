import { listScreenshotsByContentHash } from '@/database/backup-repository';
import { unregisterTemporaryFiles } from '@/database/temporary-file-repository';
import { getFilePaths, type Screenshot } from '@/domain/images/screenshot';
import type { UnpackedEntry } from '@/workflows/backup/backup-reader';
import { hasFileContent, isImageIntact, repairImage } from '@/workflows/import/repair-image';
import { reserveTemporaryFiles } from '@/workflows/temporary-files';
import type { WorkflowContext } from '@/workflows/workflow-context';

/** Returns undefined for a file that was missing at export. */
export type EntryLookup = (path: string) => UnpackedEntry | undefined;

export interface StagedImage {
  backupScreenshot: Screenshot;
  /** The row to link: a stored one with the same hash, or else a new one. */
  screenshot: Screenshot;
  isNew: boolean;
}

/** Keeps an expiring undo from deleting a file between its move and the commit that claims it. */
function renewRelatedUndo({ services, state }: WorkflowContext, paths: string[]): void {
  for (const deletedLeaf of state.deletedLeaves.values()) {
    const isRelated = deletedLeaf.screenshots.some(({ imagePath }) => paths.includes(imagePath));
    if (isRelated) deletedLeaf.deletedAt = services.clock.getTime();
  }
}

async function moveFiles(
  context: WorkflowContext,
  screenshots: Screenshot[],
  findEntry: EntryLookup,
): Promise<void> {
  const sourcesByPath = new Map<string, string>();
  for (const screenshot of screenshots) {
    const isIntact = findEntry(screenshot.imagePath)?.checksum === screenshot.contentHash;
    for (const path of getFilePaths(screenshot)) {
      const entry = findEntry(path);
      // A deleted leaf or a quarantined database can have left a better file at that path.
      if (entry && (isIntact || !(await hasFileContent(context, path)))) {
        sourcesByPath.set(path, entry.path);
      }
    }
  }
  await reserveTemporaryFiles(context, [...sourcesByPath.keys()]);
  for (const [path, sourcePath] of sourcesByPath) {
    await context.services.fileStore.moveFile(sourcePath, path);
  }
  // Otherwise the final cleanup would look for each moved file.
  await unregisterTemporaryFiles(context.database, [...sourcesByPath.values()]);
}

/** Moves the files of each image that is new to this phone. They are temporary until linked. */
export async function stageImages(
  context: WorkflowContext,
  backupScreenshots: Screenshot[],
  findEntry: EntryLookup,
): Promise<StagedImage[]> {
  renewRelatedUndo(context, backupScreenshots.flatMap(getFilePaths));
  const hashes = backupScreenshots.map(({ contentHash }) => contentHash);
  const storedScreenshots = await listScreenshotsByContentHash(context.database, hashes);
  const images = backupScreenshots.map((backupScreenshot) => {
    const stored =
      storedScreenshots.find(({ id }) => id === backupScreenshot.id) ??
      storedScreenshots.find(({ contentHash }) => contentHash === backupScreenshot.contentHash);
    // On this phone the same asset id can belong to a different photo.
    const screenshot = stored ?? { ...backupScreenshot, assetId: null };
    return { backupScreenshot, screenshot, isNew: stored === undefined };
  });
  const newScreenshots = images.filter(({ isNew }) => isNew).map(({ screenshot }) => screenshot);
  await moveFiles(context, newScreenshots, findEntry);
  return images;
}

/** Repairs a linked image from the backup where that is needed and possible. */
export async function repairFromBackup(
  context: WorkflowContext,
  { backupScreenshot, screenshot, isNew }: StagedImage,
  findEntry: EntryLookup,
): Promise<'intact' | 'repaired' | 'damaged'> {
  const { fileStore, logger } = context.services;
  const entry = findEntry(backupScreenshot.imagePath);
  if (entry?.checksum !== screenshot.contentHash) {
    return (await isImageIntact(context, screenshot)) ? 'intact' : 'damaged';
  }
  if (isNew && (await hasFileContent(context, screenshot.thumbnailPath))) return 'intact';
  const sourceUri = fileStore.getUri(isNew ? screenshot.imagePath : entry.path);
  const repair = repairImage(context, sourceUri, screenshot.contentHash);
  const isRepaired = await logger.logRejection('repairImage', repair);
  if (isRepaired === null) return 'damaged';
  return isRepaired ? 'repaired' : 'intact';
}
