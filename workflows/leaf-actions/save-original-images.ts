import { listLeafScreenshots } from '@/database/screenshot-repository';
import { authorizeLeafOnAnyTier } from '@/workflows/leaves/leaf-authorization';
import type { WorkflowContext } from '@/workflows/workflow-context';

/** Copies every screenshot of a leaf to the photo library, and returns their count. */
export async function saveOriginalImages(
  context: WorkflowContext,
  leafId: string,
): Promise<number> {
  const { fileStore, photoLibrary } = context.services;
  await authorizeLeafOnAnyTier(context, leafId);
  const screenshots = await listLeafScreenshots(context.database, leafId);
  for (const { imagePath } of screenshots)
    await photoLibrary.saveImage(fileStore.getUri(imagePath));
  return screenshots.length;
}
