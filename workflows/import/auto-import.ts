import { excludeFromAutoImport, filterAutoImportAssetIds } from '@/database/asset-repository';
import { serializeError } from '@/domain/app-error';
import { DAY_MS } from '@/domain/time/duration';
import type { PhotoAsset } from '@/services/screenshot-query';
import { isReviewOpen } from '@/workflows/import/import-lock';
import { importScreenshot } from '@/workflows/import/import-screenshot';
import { isPermanentImportError } from '@/workflows/import/inspect-image';
import { getAssetIds, resolveAsset } from '@/workflows/import/photo-sources';
import { runBatch } from '@/workflows/import/run-batch';
import { coalesceTask } from '@/workflows/task-runner';
import type { WorkflowContext } from '@/workflows/workflow-context';

/** The time of a clock change is unknown. It is assumed to be at most this long before a run. */
const MAX_CLOCK_CHANGE_AGE_MS = 7 * DAY_MS;

/** Returns null while automatic import is off. */
function getActiveCursor(context: WorkflowContext): number | null {
  const { isPro, isAutoImportEnabled, autoImportCursor } = context.getSettings();
  return isPro && isAutoImportEnabled ? autoImportCursor : null;
}

/** Excludes the screenshots from before `cursor` by id, which no change of the clock affects. */
async function recordBaseline(context: WorkflowContext, cursor: number): Promise<void> {
  const assets = await context.services.photoLibrary.listScreenshots({});
  const now = context.services.clock.getTime();
  // A capture time in the future comes from a clock that was ahead earlier.
  const oldAssets = assets.filter(({ capturedAt }) => capturedAt < cursor || capturedAt > now);
  await excludeFromAutoImport(context.database, getAssetIds(oldAssets));
  if (getActiveCursor(context) === cursor) context.updateSettings({ hasAutoImportBaseline: true });
}

/**
 * Returns the assets to import, oldest first. Ids tell which arrived after the baseline. Capture
 * times only reject an old screenshot that arrives late, such as one from another device.
 */
async function listPendingAssets(context: WorkflowContext, cursor: number): Promise<PhotoAsset[]> {
  const assets = await context.services.photoLibrary.listScreenshots({});
  const arrivedIds = await filterAutoImportAssetIds(context.database, getAssetIds(assets));
  const now = context.services.clock.getTime();
  const isClockSetBack = now < cursor;
  const isPending = ({ capturedAt }: PhotoAsset): boolean =>
    capturedAt >= cursor ||
    (isClockSetBack && capturedAt <= now && capturedAt >= now - MAX_CLOCK_CHANGE_AGE_MS);

  const arrivedAssets = assets.filter(({ id }) => arrivedIds.has(id));
  const oldAssets = arrivedAssets.filter((asset) => !isPending(asset));
  if (oldAssets.length > 0) await excludeFromAutoImport(context.database, getAssetIds(oldAssets));

  const pendingAssets = arrivedAssets.filter(isPending).reverse();
  if (isClockSetBack && getActiveCursor(context) === cursor) {
    const oldestCaptureAt = pendingAssets.at(0)?.capturedAt ?? now;
    context.updateSettings({ autoImportCursor: Math.min(oldestCaptureAt, now) });
  }
  return pendingAssets;
}

/** Resolves to true when full storage stopped it. An unprocessed asset stays pending. */
async function importAssets(context: WorkflowContext, assets: PhotoAsset[]): Promise<boolean> {
  for (const asset of assets) {
    if (getActiveCursor(context) === null || isReviewOpen(context)) break;
    try {
      await importScreenshot(context, await resolveAsset(context, asset), { isAutomatic: true });
    } catch (error) {
      context.services.logger.logError('importAsset', error);
      const { code } = serializeError(error);
      if (code === 'storageFull') return true;
      if (isPermanentImportError(code)) await excludeFromAutoImport(context.database, [asset.id]);
    }
  }
  return false;
}

/** Imports each screenshot taken since automatic import was enabled. It never prompts. */
export const importNewScreenshots = coalesceTask('importNewScreenshots', async (context) => {
  const cursor = getActiveCursor(context);
  if (cursor === null) return;
  if ((await context.services.photoLibrary.getPermission()) !== 'granted') return;
  if (!context.getSettings().hasAutoImportBaseline) await recordBaseline(context, cursor);
  const assets = await listPendingAssets(context, cursor);
  const isStorageFull = await runBatch(context, (batch) => importAssets(batch, assets));
  if (isStorageFull !== context.getSettings().isAutoImportOutOfStorage) {
    context.updateSettings({ isAutoImportOutOfStorage: isStorageFull });
  }
});

/** Imports now and after each library change. On iOS this prompts unless access is decided. */
export function subscribeToPhotoLibrary(context: WorkflowContext): () => void {
  const startImport = (): void =>
    void context.services.logger.logRejection(
      'importNewScreenshots',
      importNewScreenshots(context),
    );
  startImport();
  return context.services.photoLibrary.addChangeListener(startImport);
}

/** Enabling requires photo access. The screenshots that exist at that time are never imported. */
export async function setAutoImportEnabled(
  context: WorkflowContext,
  isAutoImportEnabled: boolean,
): Promise<void> {
  const autoImportCursor = isAutoImportEnabled ? context.services.clock.getTime() : null;
  context.updateSettings({ isAutoImportEnabled, autoImportCursor, hasAutoImportBaseline: false });
  if (autoImportCursor !== null) await recordBaseline(context, autoImportCursor);
}
