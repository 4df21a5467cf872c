import { getFilePaths, type ScreenshotSource } from '@/domain/images/screenshot';
import { importNewScreenshots } from '@/workflows/import/auto-import';
import { importInBulk, type BulkProgress, type BulkSummary } from '@/workflows/import/bulk-import';
import { acquireReviewLock } from '@/workflows/import/import-lock';
import { findLatestScreenshot } from '@/workflows/import/photo-sources';
import {
  isUnreadable,
  prepareImport,
  type ImportPreparation,
  type ImportProgress,
} from '@/workflows/import/prepare-import';
import { saveImport } from '@/workflows/import/save-import';
import { deleteTemporaryFiles } from '@/workflows/temporary-files';
import type { WorkflowContext } from '@/workflows/workflow-context';

export type ImportRequest =
  { type: 'latest' } | { type: 'picker' } | { type: 'images'; sources: ScreenshotSource[] };

export type RequestProgress = ImportProgress | BulkProgress;

export type RequestOutcome =
  | ImportPreparation
  | { status: 'savedAsNote'; leafId: string }
  | { status: 'bulkFinished'; summary: BulkSummary };

interface RequestOptions {
  /** The caller must abort this when the request ends, which releases its lock and unsaved files. */
  signal: AbortSignal;
  onProgress?(progress: RequestProgress): void;
}

function runAfterAbort(
  { services }: WorkflowContext,
  signal: AbortSignal,
  task: () => Promise<void>,
): void {
  const startTask = (): void => void services.logger.logRejection('closeImportRequest', task());
  if (signal.aborted) startTask();
  else signal.addEventListener('abort', startTask);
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

async function prepareReview(
  context: WorkflowContext,
  source: ScreenshotSource,
  { signal, onProgress }: RequestOptions,
): Promise<RequestOutcome> {
  const preparation = await prepareImport(context, source, { onProgress });
  if (preparation.status !== 'ready') return preparation;
  const { screenshot, drafts } = preparation;
  try {
    if (signal.aborted || !isUnreadable(preparation)) return preparation;
    const result = await saveImport(context, screenshot, drafts);
    if (result.status === 'duplicate') return result;
    return { status: 'savedAsNote', leafId: result.leaves[0].leafId };
  } finally {
    runAfterAbort(context, signal, () => deleteTemporaryFiles(context, getFilePaths(screenshot)));
  }
}

/** Prepares one image for review, or imports several in bulk. Automatic import waits meanwhile. */
export async function runImportRequest(
  context: WorkflowContext,
  request: ImportRequest,
  options: RequestOptions,
): Promise<RequestOutcome> {
  const releaseLock = await acquireReviewLock(context);
  runAfterAbort(context, options.signal, () => {
    releaseLock();
    return importNewScreenshots(context);
  });
  const sources = options.signal.aborted ? [] : await listSources(context, request);
  if (sources.length === 0 || options.signal.aborted) return { status: 'dismissed' };
  if (sources.length === 1) return prepareReview(context, sources[0], options);
  return { status: 'bulkFinished', summary: await importInBulk(context, sources, options) };
}
