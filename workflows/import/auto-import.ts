import { findImportedLeafId, isScreenshotDismissed } from '@/database/screenshot-repository';
import { serializeError, type AppErrorCode } from '@/domain/app-error';
import { DAY_MS } from '@/domain/time/duration';
import type { PhotoAsset } from '@/services/screenshot-query';
import { isReviewOpen } from '@/workflows/import/import-lock';
import { importScreenshot } from '@/workflows/import/import-screenshot';
import { resolveAsset } from '@/workflows/import/photo-sources';
import { runBatch } from '@/workflows/import/run-batch';
import { coalesceTask } from '@/workflows/task-runner';
import type { WorkflowContext } from '@/workflows/workflow-context';

/** These describe the file itself, so a retry would fail in the same way. */
const PERMANENT_ERROR_CODES: readonly AppErrorCode[] = [
  'fileTooLarge',
  'imageTooLarge',
  'unsupportedFile',
  'corruptImage',
];

/** Returns null while automatic import is off. */
function getActiveCursor(context: WorkflowContext): number | null {
  const { isPro, isAutoImportEnabled, autoImportCursor } = context.getSettings();
  return isPro && isAutoImportEnabled ? autoImportCursor : null;
}

// The id is checked first, so that a known asset is neither downloaded nor hashed again.
async function importAsset(context: WorkflowContext, asset: PhotoAsset): Promise<void> {
  const { database, services } = context;
  const identity = { assetId: asset.id, contentHash: null };
  if ((await findImportedLeafId(database, identity, services.clock.getTime())) !== null) return;
  if (await isScreenshotDismissed(database, identity)) return;
  await importScreenshot(context, await resolveAsset(context, asset), { isAutomatic: true });
}

interface RunResult {
  /** The first asset that a later run must process, or null when none remains. */
  pendingAsset: PhotoAsset | null;
  isStorageFull: boolean;
}

async function importAssets(context: WorkflowContext, assets: PhotoAsset[]): Promise<RunResult> {
  let pendingAsset: PhotoAsset | null = null;
  for (const asset of assets) {
    if (getActiveCursor(context) === null || isReviewOpen(context)) {
      return { pendingAsset: pendingAsset ?? asset, isStorageFull: false };
    }
    try {
      await importAsset(context, asset);
    } catch (error) {
      context.services.logger.logError('importAsset', error);
      const { code } = serializeError(error);
      if (!PERMANENT_ERROR_CODES.includes(code)) pendingAsset ??= asset;
      if (code === 'storageFull') return { pendingAsset, isStorageFull: true };
    }
  }
  return { pendingAsset, isStorageFull: false };
}

/** Returns the assets to process, oldest first. */
async function listNewAssets(
  { services }: WorkflowContext,
  cursor: number,
  now: number,
): Promise<PhotoAsset[]> {
  // After the clock is set back, no new capture reaches `cursor`, so the last day is read instead.
  const isClockSetBack = now < cursor;
  const capturedSince = isClockSetBack ? now - DAY_MS : cursor;
  const assets = await services.photoLibrary.listScreenshots({ capturedSince });
  return assets.filter(({ capturedAt }) => !isClockSetBack || capturedAt <= now).reverse();
}

/** Imports the screenshots captured since `autoImportCursor`, oldest first. It never prompts. */
export const importNewScreenshots = coalesceTask('importNewScreenshots', async (context) => {
  const { photoLibrary, clock } = context.services;
  const cursor = getActiveCursor(context);
  if (cursor === null || (await photoLibrary.getPermission()) !== 'granted') return;
  const listedAt = clock.getTime();
  const assets = await listNewAssets(context, cursor, listedAt);
  const { pendingAsset, isStorageFull } = await runBatch(context, (batch) =>
    importAssets(batch, assets),
  );
  if (isStorageFull !== context.getSettings().isAutoImportOutOfStorage) {
    context.updateSettings({ isAutoImportOutOfStorage: isStorageFull });
  }
  // A capture time in the future must not move the cursor past screenshots yet to be taken.
  const nextCursor = Math.min((pendingAsset ?? assets.at(-1))?.capturedAt ?? cursor, listedAt);
  if (nextCursor > cursor && getActiveCursor(context) === cursor) {
    context.updateSettings({ autoImportCursor: nextCursor });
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

/** Screenshots captured before automatic import is enabled are not imported. */
export function setAutoImportEnabled(context: WorkflowContext, isEnabled: boolean): void {
  const autoImportCursor = isEnabled ? context.services.clock.getTime() : null;
  context.updateSettings({ isAutoImportEnabled: isEnabled, autoImportCursor });
}
