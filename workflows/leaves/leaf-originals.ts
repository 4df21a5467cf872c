import { listExclusiveImages, type StoredImage } from '@/database/screenshot-repository';
import { verifyFiles } from '@/workflows/cleanup/photo-cleanup';
import { listLibraryScreenshots } from '@/workflows/import/new-screenshots';
import { getAssetIds, requirePhotoAccess } from '@/workflows/import/photo-sources';
import { authorizeLeavesOnAnyTier, requirePro } from '@/workflows/leaves/leaf-authorization';
import type { WorkflowContext } from '@/workflows/workflow-context';

type ImageWithOriginal = StoredImage & { assetId: string };

async function filterImagesWithOriginal(
  context: WorkflowContext,
  images: StoredImage[],
): Promise<ImageWithOriginal[]> {
  const { logger } = context.services;
  const assets = await logger.logRejection('listScreenshots', listLibraryScreenshots(context));
  const assetIds = new Set<string | null>(getAssetIds(assets ?? []));
  return images.filter((image): image is ImageWithOriginal => assetIds.has(image.assetId));
}

/** Counts the images that deleting `leafIds` removes, and whose original cannot be found. */
export async function countMissingOriginals(
  context: WorkflowContext,
  leafIds: string[],
): Promise<number> {
  const images = await listExclusiveImages(context.database, leafIds);
  return images.length - (await filterImagesWithOriginal(context, images)).length;
}

/**
 * Deletes from the photo library each original that only `leafIds` use and that is identical to the
 * app's copy. Returns their number, or null when the user refuses the system's confirmation.
 */
export async function deleteLeafOriginals(
  context: WorkflowContext,
  leafIds: string[],
): Promise<number | null> {
  const { logger, photoLibrary } = context.services;
  requirePro(context);
  await requirePhotoAccess(context);
  // The system's confirmation shows the images.
  await authorizeLeavesOnAnyTier(context, leafIds);
  const images = await listExclusiveImages(context.database, leafIds);
  const assetIds: string[] = [];
  for (const image of await filterImagesWithOriginal(context, images)) {
    const byteCount = await logger.logRejection('verifyOriginal', verifyFiles(context, image));
    if (byteCount !== null) assetIds.push(image.assetId);
  }
  if (assetIds.length === 0) return 0;
  return (await photoLibrary.deleteAssets(assetIds)) ? assetIds.length : null;
}
