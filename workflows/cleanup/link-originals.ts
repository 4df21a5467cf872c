import {
  filterUnlinkedAssetIds,
  hasScreenshotWithoutAsset,
  linkAssets,
} from '@/database/photo-original-repository';
import { hashLocalAsset } from '@/workflows/import/photo-sources';
import type { WorkflowContext } from '@/workflows/workflow-context';

/**
 * Finds among `assetIds`, by hash, the originals of restored, picked and shared screenshots, which
 * have no asset id. Returns the number of assets that it had to read.
 */
export async function linkOriginals(context: WorkflowContext, assetIds: string[]): Promise<number> {
  const { database, services, state } = context;
  if (!(await hasScreenshotWithoutAsset(database))) return 0;
  const unlinkedIds = await filterUnlinkedAssetIds(database, assetIds);
  const readCount = unlinkedIds.filter((assetId) => !state.assetHashes.has(assetId)).length;
  const assetIdsByHash: Record<string, string> = {};
  for (const assetId of unlinkedIds) {
    const hash =
      state.assetHashes.get(assetId) ??
      (await services.logger.logRejection('hashAsset', hashLocalAsset(context, assetId)));
    if (hash === null) continue;
    state.assetHashes.set(assetId, hash);
    assetIdsByHash[hash] = assetId;
  }
  await linkAssets(database, assetIdsByHash);
  return readCount;
}
