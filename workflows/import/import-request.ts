import { serializeError, type AppErrorCode } from '@/domain/app-error';
import { getFilePaths, type Screenshot, type ScreenshotSource } from '@/domain/images/screenshot';
import { importNewScreenshots } from '@/workflows/import/auto-import';
import { importInBulk, type BulkProgress, type BulkSummary } from '@/workflows/import/bulk-import';
import { acquireReviewLock } from '@/workflows/import/import-lock';
import { saveWithoutReview } from '@/workflows/import/import-screenshot';
import { findLatestScreenshot } from '@/workflows/import/photo-sources';
import {
  isUnreadable,
  prepareImport,
  type ImportPreparation,
  type ImportProgress,
} from '@/workflows/import/prepare-import';
import { deleteTemporaryFiles } from '@/workflows/temporary-files';
import type { WorkflowContext } from '@/workflows/workflow-context';

export type ImportRequest =
  { type: 'latest' } | { type: 'picker' } | { type: 'images'; sources: ScreenshotSource[] };

export type RequestProgress = ImportProgress | BulkProgress;

export type RequestOutcome =
  | ImportPreparation
  | { status: 'savedAsNote'; leafId: string }
  | { status: 'bulkFinished'; summary: BulkSummary }
  | { status: 'failed'; code: AppErrorCode };

export interface ImportRequestHandle {
  /** Never rejects. */
  outcome: Promise<RequestOutcome>;
  /** Stops a bulk import after the screenshot in progress. */
  cancelImport(): void;
  /** Call this once. It cancels the import, resumes automatic import and removes unsaved files. */
  closeRequest(): Promise<void>;
}

interface RequestOptions {
  /** Aborted when the user cancels. */
  signal: AbortSignal;
  onProgress?(progress: RequestProgress): void;
}

async function listSources(
  context: WorkflowContext,
  request: ImportRequest,
): Promise<ScreenshotSource[]> {
  switch (request.type) {
    case 'latest':
      return [await findLatestScreenshot(context)];
    case 'picker':
      return context.services.photoLibrary.pickImages();
    case 'images':
      return request.sources;
  }
}

async function deleteUnsavedFiles(context: WorkflowContext, screenshot: Screenshot): Promise<void> {
  const deletion = deleteTemporaryFiles(context, getFilePaths(screenshot));
  await context.services.logger.logRejection('deleteTemporaryFiles', deletion);
}

async function deletePickerCopies(
  { services }: WorkflowContext,
  sources: ScreenshotSource[],
): Promise<void> {
  for (const { uri } of sources) {
    await services.logger.logRejection(
      'deletePickerCopy',
      services.fileStore.deletePickerCopy(uri),
    );
  }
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

async function runImportRequest(
  context: WorkflowContext,
  request: ImportRequest,
  options: RequestOptions,
): Promise<RequestOutcome> {
  const sources = options.signal.aborted ? [] : await listSources(context, request);
  try {
    if (sources.length === 0 || options.signal.aborted) return { status: 'dismissed' };
    if (sources.length === 1) return await prepareReview(context, sources[0], options);
    return { status: 'bulkFinished', summary: await importInBulk(context, sources, options) };
  } finally {
    if (request.type === 'picker') await deletePickerCopies(context, sources);
  }
}

/**
 * Prepares one image for review, or imports several in bulk. Automatic import waits until the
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

  return { outcome, cancelImport: () => controller.abort(), closeRequest };
}
