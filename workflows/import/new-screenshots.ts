import {
  deleteAssetDismissals,
  filterNewAssetIds,
  insertAssetDismissals,
} from '@/database/asset-repository';
import type { PhotoAsset } from '@/services/screenshot-query';
import { getAssetIds } from '@/workflows/import/photo-sources';
import { commitChanges, type WorkflowContext } from '@/workflows/workflow-context';

/** The size of the one-tap import. A larger one first states the space that it needs. */
export const RECENT_IMPORT_COUNT = 50;
const SIZE_SAMPLE_COUNT = 12;
/** Assumed when no sampled file is on the device. */
const TYPICAL_IMAGE_BYTES = 1_500_000;
/** The thumbnail and the database rows of one screenshot. */
const OVERHEAD_BYTES = 30_000;

/** Returns the screenshots in the photo library, newest first, or none without full access. */
export async function listLibraryScreenshots({ services }: WorkflowContext): Promise<PhotoAsset[]> {
  const hasAccess = (await services.photoLibrary.getPermission()) === 'granted';
  return hasAccess ? services.photoLibrary.listScreenshots({}) : [];
}

/** Returns those of `assets` that were never imported or dismissed. */
export async function filterNewScreenshots(
  { database }: WorkflowContext,
  assets: PhotoAsset[],
): Promise<PhotoAsset[]> {
  const newIds = await filterNewAssetIds(database, getAssetIds(assets));
  return assets.filter(({ id }) => newIds.has(id));
}

export function dismissAssets(context: WorkflowContext, assetIds: string[]): Promise<void> {
  return commitChanges(context, (transaction) => insertAssetDismissals(transaction, assetIds));
}

export function undoAssetDismissal(context: WorkflowContext, assetIds: string[]): Promise<void> {
  return commitChanges(context, (transaction) => deleteAssetDismissals(transaction, assetIds));
}

export async function getLocalFileSize(
  { services }: WorkflowContext,
  assetId: string,
): Promise<number | null> {
  if (await services.photoLibrary.isAssetInCloud(assetId)) return null;
  return services.fileStore.getFileSize(await services.photoLibrary.getAssetUri(assetId));
}

/** The photo library lists no file sizes, so this measures an evenly spaced sample of `assets`. */
export async function estimateImportBytes(
  context: WorkflowContext,
  assets: PhotoAsset[],
): Promise<number> {
  const stride = Math.ceil(assets.length / SIZE_SAMPLE_COUNT);
  const sizes: number[] = [];
  for (const { id } of assets.filter((_asset, index) => index % stride === 0)) {
    const size = await context.services.logger.logRejection(
      'getLocalFileSize',
      getLocalFileSize(context, id),
    );
    if (size !== null) sizes.push(size);
  }
  const sampleBytes = sizes.reduce((total, size) => total + size, 0);
  const meanBytes = sizes.length === 0 ? TYPICAL_IMAGE_BYTES : sampleBytes / sizes.length;
  return Math.round(assets.length * (meanBytes + OVERHEAD_BYTES));
}
