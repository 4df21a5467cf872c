import { AppError, serializeError, type AppErrorCode } from '@/domain/app-error';
import type { ScreenshotSource } from '@/domain/images/screenshot';
import type { PhotoAsset } from '@/services/screenshot-query';
import { importNewScreenshots } from '@/workflows/import/auto-import';
import { startBulkImport } from '@/workflows/import/bulk-import';
import { acquireReviewLock } from '@/workflows/import/import-lock';
import { saveWithoutReview } from '@/workflows/import/import-screenshot';
import {
  filterNewScreenshots,
  listLibraryScreenshots,
  RECENT_IMPORT_COUNT,
} from '@/workflows/import/new-screenshots';
import {
  deleteSourceCopies,
  findLatestScreenshot,
  requirePhotoAccess,
  resolveAsset,
} from '@/workflows/import/photo-sources';
import {
  isUnreadable,
  prepareImport,
  type ImportPreparation,
  type ImportProgress,
} from '@/workflows/import/prepare-import';
import { deleteUnsavedFiles } from '@/workflows/temporary-files';
import type { WorkflowContext } from '@/workflows/workflow-context';

export type ImportRequest =
  | { type: 'latest' }
  | { type: 'recent' }
  | { type: 'assets'; assets: PhotoAsset[] }
  | { type: 'picker' }
  | { type: 'images'; sources: ScreenshotSource[] };

export type RequestOutcome =
  | ImportPreparation
  | { status: 'savedAsNote'; leafId: string }
  | { status: 'bulkStarted' }
  | { status: 'failed'; code: AppErrorCode };

interface ImportRequestHandle {
  /** Never rejects. */
  outcome: Promise<RequestOutcome>;
  /** Call this once. It cancels the import, resumes automatic import and removes unsaved files. */
  closeRequest(): Promise<void>;
}

interface RequestOptions {
  /** Aborted when the user cancels. */
  signal: AbortSignal;
  onProgress?(progress: ImportProgress): void;
}

async function listRecentScreenshots(context: WorkflowContext): Promise<PhotoAsset[]> {
  await requirePhotoAccess(context);
  const assets = await filterNewScreenshots(context, await listLibraryScreenshots(context));
  if (assets.length === 0) throw new AppError('noScreenshots', 'The library has 0 new screenshots');
  return assets.slice(0, RECENT_IMPORT_COUNT);
}

async function prepareReview(
  context: WorkflowContext,
  source: ScreenshotSource,
  { signal, onProgress }: RequestOptions,
): Promise<RequestOutcome> {
  const preparation = await prepareImport(context, source, { onProgress });
  if (preparation.status !== 'ready') return preparation;
  if (signal.aborted || !isUnreadable(preparation)) return preparation;
  try {
    const result = await saveWithoutReview(context, preparation);
    if (result.status === 'duplicate') return result;
    return { status: 'savedAsNote', leafId: result.leaves[0].leafId };
  } finally {
    await deleteUnsavedFiles(context, preparation.screenshot);
  }
}

async function importAssets(
  context: WorkflowContext,
  assets: PhotoAsset[],
  options: RequestOptions,
): Promise<RequestOutcome> {
  if (assets.length === 1)
    return prepareReview(context, await resolveAsset(context, assets[0]), options);
  const sources = assets.map(({ id, capturedAt }) => ({ uri: null, assetId: id, capturedAt }));
  await startBulkImport(context, sources);
  return { status: 'bulkStarted' };
}

async function importFiles(
  context: WorkflowContext,
  sources: ScreenshotSource[],
  options: RequestOptions,
): Promise<RequestOutcome> {
  if (sources.length > 1 && !options.signal.aborted) {
    await startBulkImport(context, sources);
    return { status: 'bulkStarted' };
  }
  const isDismissed = sources.length === 0 || options.signal.aborted;
  const outcome = isDismissed ? null : await prepareReview(context, sources[0], options);
  // After a failure the copy stays, so that the request can be retried.
  const uris = sources.map(({ uri }) => uri);
  await deleteSourceCopies(context, uris);
  return outcome ?? { status: 'dismissed' };
}

async function runImportRequest(
  context: WorkflowContext,
  request: ImportRequest,
  options: RequestOptions,
): Promise<RequestOutcome> {
  if (options.signal.aborted) return { status: 'dismissed' };
  switch (request.type) {
    case 'latest':
      return prepareReview(context, await findLatestScreenshot(context), options);
    case 'recent':
      return importAssets(context, await listRecentScreenshots(context), options);
    case 'assets':
      return importAssets(context, request.assets, options);
    case 'picker':
      return importFiles(context, await context.services.photoLibrary.pickImages(), options);
    case 'images':
      return importFiles(context, request.sources, options);
  }
}

/**
 * Prepares one image for review, or queues several for bulk import. Other imports wait until the
 * request is closed.
 */
export function startImportRequest(
  context: WorkflowContext,
  request: ImportRequest,
  onProgress?: RequestOptions['onProgress'],
): ImportRequestHandle {
  const { logger } = context.services;
  const controller = new AbortController();
  const lock = acquireReviewLock(context);
  const outcome = lock
    .then(() => runImportRequest(context, request, { signal: controller.signal, onProgress }))
    .catch((error: unknown): RequestOutcome => {
      logger.logError('runImportRequest', error);
      return { status: 'failed', code: serializeError(error).code };
    });

  async function closeRequest(): Promise<void> {
    controller.abort();
    // The lock is released first, because `outcome` may be waiting for a stalled call.
    const releaseLock = await lock;
    releaseLock();
    void logger.logRejection('importNewScreenshots', importNewScreenshots(context));
    const result = await outcome;
    if (result.status === 'ready') await deleteUnsavedFiles(context, result.screenshot);
  }

  return { outcome, closeRequest };
}
