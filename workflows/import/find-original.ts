import pTimeout from 'p-timeout';

import type { ScreenshotSource } from '@/domain/images/screenshot';
import { SECOND_MS } from '@/domain/time/duration';
import type { PhotoAsset } from '@/services/screenshot-query';
import {
  filterNewScreenshots,
  getLocalFileSize,
  listLibraryScreenshots,
} from '@/workflows/import/new-screenshots';
import { hashLocalAsset } from '@/workflows/import/photo-sources';
import type { WorkflowContext } from '@/workflows/workflow-context';

const MAX_CANDIDATE_COUNT = 30;
const SEARCH_TIMEOUT_MS = 2 * SECOND_MS;

interface ImageCopy {
  uri: string;
  contentHash: string;
  /** The search starts from this time, which can be an estimate. */
  capturedAt: number;
}

async function findIdenticalAsset(
  context: WorkflowContext,
  { uri, contentHash, capturedAt }: ImageCopy,
): Promise<PhotoAsset | null> {
  const assets = await filterNewScreenshots(context, await listLibraryScreenshots(context));
  const getDistance = (asset: PhotoAsset): number => Math.abs(asset.capturedAt - capturedAt);
  assets.sort((first, second) => getDistance(first) - getDistance(second));
  const fileSize = await context.services.fileStore.getFileSize(uri);
  for (const asset of assets.slice(0, MAX_CANDIDATE_COUNT)) {
    const hasSameSize = (await getLocalFileSize(context, asset.id)) === fileSize;
    if (hasSameSize && (await hashLocalAsset(context, asset.id)) === contentHash) return asset;
  }
  return null;
}

/** Finds the original of a shared or picked image among the photo library's new screenshots. */
export async function findOriginal(
  context: WorkflowContext,
  copy: ImageCopy,
): Promise<ScreenshotSource | null> {
  const asset = await context.services.logger.logRejection(
    'findOriginal',
    pTimeout(findIdenticalAsset(context, copy), { milliseconds: SEARCH_TIMEOUT_MS }),
  );
  return asset && { uri: copy.uri, assetId: asset.id, capturedAt: asset.capturedAt };
}
