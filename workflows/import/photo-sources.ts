import pTimeout from 'p-timeout';

import { AppError } from '@/domain/app-error';
import type { ScreenshotSource } from '@/domain/images/screenshot';
import { SECOND_MS } from '@/domain/time/duration';
import type { PhotoAsset } from '@/services/screenshot-query';
import type { WorkflowContext } from '@/workflows/workflow-context';

const CLOUD_DOWNLOAD_TIMEOUT_MS = 15 * SECOND_MS;

/** Asks for access the first time. Limited access is refused, because it hides new screenshots. */
export async function requirePhotoAccess({ services }: WorkflowContext): Promise<void> {
  const { photoLibrary } = services;
  let permission = await photoLibrary.getPermission();
  if (permission === 'undetermined') permission = await photoLibrary.requestPermission();
  if (permission === 'granted') return;
  const code = permission === 'limited' ? 'photoAccessLimited' : 'photoAccessDenied';
  throw new AppError(code, `Photo permission is "${permission}"`);
}

export function getAssetIds(assets: readonly PhotoAsset[]): string[] {
  return assets.map(({ id }) => id);
}

export async function resolveAsset(
  { services }: WorkflowContext,
  { id, capturedAt }: PhotoAsset,
): Promise<ScreenshotSource> {
  const { photoLibrary } = services;
  const isInCloud = await photoLibrary.isAssetInCloud(id);
  try {
    const options = { milliseconds: CLOUD_DOWNLOAD_TIMEOUT_MS };
    return { uri: await pTimeout(photoLibrary.getAssetUri(id), options), assetId: id, capturedAt };
  } catch (cause) {
    const code = isInCloud ? 'assetInCloud' : 'fileNotFound';
    throw new AppError(code, `getAssetUri failed for assetId "${id}"`, { cause });
  }
}

/** Returns null for an asset that is only in the cloud. */
export async function hashLocalAsset(
  { services }: WorkflowContext,
  assetId: string,
): Promise<string | null> {
  const { fileStore, photoLibrary } = services;
  if (await photoLibrary.isAssetInCloud(assetId)) return null;
  return fileStore.computeHash(await photoLibrary.getAssetUri(assetId));
}

export async function findLatestScreenshot(context: WorkflowContext): Promise<ScreenshotSource> {
  await requirePhotoAccess(context);
  const assets = await context.services.photoLibrary.listScreenshots({ limit: 1 });
  if (assets.length === 0) throw new AppError('noScreenshots', 'listScreenshots returned 0 assets');
  return resolveAsset(context, assets[0]);
}

/** Deletes the copies that a picker or the share sheet made. The user's own files are not touched. */
export async function deleteSourceCopies(
  { services }: WorkflowContext,
  uris: string[],
): Promise<void> {
  const { fileStore, logger } = services;
  for (const uri of uris)
    await logger.logRejection('deletePickerCopy', fileStore.deletePickerCopy(uri));
}
