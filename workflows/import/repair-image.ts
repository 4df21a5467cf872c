import { listScreenshotsByContentHash } from '@/database/backup-repository';
import { getFilePaths, type Screenshot } from '@/domain/images/screenshot';
import { inspectImage } from '@/workflows/import/inspect-image';
import { storeImage } from '@/workflows/import/store-image';
import { deleteTemporaryFiles } from '@/workflows/temporary-files';
import type { WorkflowContext } from '@/workflows/workflow-context';

export async function hasFileContent(
  { services }: WorkflowContext,
  path: string,
): Promise<boolean> {
  return Boolean(await services.fileStore.getFileSize(services.fileStore.getUri(path)));
}

export async function isImageIntact(
  context: WorkflowContext,
  { imagePath, contentHash }: Screenshot,
): Promise<boolean> {
  const { fileStore } = context.services;
  if (!(await hasFileContent(context, imagePath))) return false;
  return (await fileStore.computeHash(fileStore.getUri(imagePath))) === contentHash;
}

/**
 * Rewrites the missing or damaged files of the stored screenshots that have `contentHash`, which
 * must be the hash of `sourceUri`. Returns true when it changed one.
 */
export async function repairImage(
  context: WorkflowContext,
  sourceUri: string,
  contentHash: string,
): Promise<boolean> {
  const { fileStore } = context.services;
  let isRepaired = false;
  for (const screenshot of await listScreenshotsByContentHash(context.database, [contentHash])) {
    const hasThumbnail = await hasFileContent(context, screenshot.thumbnailPath);
    if (hasThumbnail && (await isImageIntact(context, screenshot))) continue;
    const files = await storeImage(context, sourceUri, await inspectImage(context, sourceUri));
    await fileStore.moveFile(files.imagePath, screenshot.imagePath);
    await fileStore.moveFile(files.thumbnailPath, screenshot.thumbnailPath);
    await deleteTemporaryFiles(context, getFilePaths(files));
    isRepaired = true;
  }
  return isRepaired;
}
