import { findLeaf } from '@/database/leaf-repository';
import { listImportedAssets, type ImportedAsset } from '@/database/photo-original-repository';
import { redactLeaf } from '@/domain/leaves/leaf-summary';
import { completeCleanup } from '@/workflows/cleanup/complete-cleanup';
import { linkOriginals } from '@/workflows/cleanup/link-originals';
import { requirePhotoAccess } from '@/workflows/import/photo-sources';
import { requireAuthentication, requirePro } from '@/workflows/leaves/leaf-authorization';
import { getTierContext, type WorkflowContext } from '@/workflows/workflow-context';

export const MAX_BATCH_SIZE = 60;
const ASSETS_PER_QUERY = 200;
/** Bounds the search in a library whose originals are mostly in the cloud. */
const MAX_UNVERIFIED_COUNT = 500;
/** Bounds the search in a library whose screenshots are mostly not imported. */
const MAX_HASHED_COUNT = 1000;

/** A photo library asset that is byte-identical to the app's copy. */
export interface VerifiedOriginal {
  assetId: string;
  byteCount: number;
  /** The redacted title of its leaf. */
  title: string;
  isSensitive: boolean;
  /** Null when `isSensitive`. */
  thumbnailPath: string | null;
}

export interface OriginalBatch {
  originals: VerifiedOriginal[];
  /** The assets that were edited, are only in the cloud, or have a damaged copy. */
  unverifiedCount: number;
  /** The `cursor` of the next batch, or null when no older original remains. */
  nextCursor: string | null;
}

/** Returns the original's size, or null unless it and the copy both have the stored hash. */
export async function verifyFiles(
  { services }: WorkflowContext,
  asset: Pick<ImportedAsset, 'assetId' | 'imagePath' | 'contentHash'>,
): Promise<number | null> {
  const { fileStore, photoLibrary } = services;
  if (await photoLibrary.isAssetInCloud(asset.assetId)) return null;
  const originalUri = await photoLibrary.getAssetUri(asset.assetId);
  const uris = [originalUri, fileStore.getUri(asset.imagePath)];
  const hashes = await Promise.all(uris.map((uri) => fileStore.computeHash(uri)));
  const isVerified = hashes.every((hash) => hash === asset.contentHash);
  return isVerified ? fileStore.getFileSize(originalUri) : null;
}

async function verifyOriginal(
  context: WorkflowContext,
  asset: ImportedAsset,
): Promise<VerifiedOriginal | null> {
  // A missing or unreadable file rejects.
  const byteCount = await context.services.logger.logRejection(
    'verifyOriginal',
    verifyFiles(context, asset),
  );
  if (byteCount === null) return null;
  const leaf = await findLeaf(context.database, asset.leafId);
  if (leaf === null) return null;
  const { title, isSensitive } = redactLeaf(leaf, getTierContext(context));
  const thumbnailPath = isSensitive ? null : asset.thumbnailPath;
  return { assetId: asset.assetId, byteCount, title, isSensitive, thumbnailPath };
}

async function verifyBatch(context: WorkflowContext, assetIds: string[]): Promise<OriginalBatch> {
  const now = context.services.clock.getTime();
  const batch: OriginalBatch = { originals: [], unverifiedCount: 0, nextCursor: null };
  let hashedCount = 0;
  for (let offset = 0; offset < assetIds.length; offset += ASSETS_PER_QUERY) {
    if (hashedCount >= MAX_HASHED_COUNT) return { ...batch, nextCursor: assetIds[offset - 1] };
    const queriedIds = assetIds.slice(offset, offset + ASSETS_PER_QUERY);
    hashedCount += await linkOriginals(context, queriedIds);
    for (const asset of await listImportedAssets(context.database, queriedIds, now)) {
      const isFull = batch.originals.length === MAX_BATCH_SIZE;
      if (isFull || batch.unverifiedCount === MAX_UNVERIFIED_COUNT) return batch;
      const original = await verifyOriginal(context, asset);
      if (original === null) batch.unverifiedCount += 1;
      else batch.originals.push(original);
      batch.nextCursor = asset.assetId;
    }
  }
  return { ...batch, nextCursor: null };
}

/** Returns the newest deletable originals after the asset id `cursor`, and hashes no further files. */
export async function findDeletableOriginals(
  context: WorkflowContext,
  cursor: string | null = null,
): Promise<OriginalBatch> {
  requirePro(context);
  await requirePhotoAccess(context);
  const assets = await context.services.photoLibrary.listScreenshots({});
  const startIndex = assets.findIndex(({ id }) => id === cursor) + 1;
  const assetIds = assets.slice(startIndex).map(({ id }) => id);
  return verifyBatch(context, assetIds);
}

/** Verifies `assetIds` again and deletes those that pass, with one system confirmation. */
export async function deleteOriginals(
  context: WorkflowContext,
  assetIds: string[],
): Promise<{ deletedCount: number; isRefused: boolean }> {
  requirePro(context);
  const { originals } = await verifyBatch(context, assetIds);
  if (originals.length === 0) return { deletedCount: 0, isRefused: false };
  // The system's confirmation shows the images.
  if (originals.some(({ isSensitive }) => isSensitive)) {
    await requireAuthentication(context, 'Unlock to delete private screenshots');
  }
  const verifiedIds = originals.map(({ assetId }) => assetId);
  const isDeleted = await context.services.photoLibrary.deleteAssets(verifiedIds);
  if (!isDeleted) return { deletedCount: 0, isRefused: true };
  await completeCleanup(context);
  return { deletedCount: verifiedIds.length, isRefused: false };
}
