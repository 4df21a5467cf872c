import { serializeError, type AppErrorCode } from '@/domain/app-error';
import type { ScreenshotSource } from '@/domain/images/screenshot';
import { importScreenshot, type ImportResult } from '@/workflows/import/import-screenshot';
import { runBatch } from '@/workflows/import/run-batch';
import type { WorkflowContext } from '@/workflows/workflow-context';

export interface BulkProgress {
  stage: 'bulk';
  processedCount: number;
  totalCount: number;
  /** The most recent image that was copied. */
  imagePath: string | null;
}

export interface ImportFailure {
  code: AppErrorCode;
  /** The index in the user's selection. */
  sourceIndex: number;
  capturedAt: number | null;
}

export interface BulkSummary {
  /** New leaves, including those in `archivedCount` and `unreadableCount`. */
  createdCount: number;
  archivedCount: number;
  unreadableCount: number;
  updateCount: number;
  duplicateCount: number;
  failures: ImportFailure[];
  /** Screenshots left after a cancellation or when storage filled up. */
  remainingCount: number;
  isStorageFull: boolean;
}

interface BulkOptions {
  /** Stops the batch after the screenshot in progress. */
  signal?: AbortSignal;
  onProgress?(progress: BulkProgress): void;
}

function recordResult(summary: BulkSummary, result: ImportResult): void {
  if (result.status !== 'saved') {
    summary.duplicateCount += 1;
    return;
  }
  const createdLeaves = result.leaves.filter(({ isUpdate }) => !isUpdate);
  summary.createdCount += createdLeaves.length;
  summary.archivedCount += createdLeaves.filter(({ isArchived }) => isArchived).length;
  summary.updateCount += result.leaves.length - createdLeaves.length;
}

async function importSources(
  context: WorkflowContext,
  sources: ScreenshotSource[],
  { signal, onProgress }: BulkOptions,
): Promise<BulkSummary> {
  const totalCount = sources.length;
  const summary: BulkSummary = {
    createdCount: 0,
    archivedCount: 0,
    unreadableCount: 0,
    updateCount: 0,
    duplicateCount: 0,
    failures: [],
    remainingCount: totalCount,
    isStorageFull: false,
  };
  let progress: BulkProgress = { stage: 'bulk', processedCount: 0, totalCount, imagePath: null };
  function reportProgress(changes: Partial<BulkProgress>): void {
    progress = { ...progress, ...changes };
    onProgress?.(progress);
  }

  const newestFirst = [...sources.entries()].sort(
    ([, first], [, second]) => (second.capturedAt ?? 0) - (first.capturedAt ?? 0),
  );
  for (const [sourceIndex, source] of newestFirst) {
    if (signal?.aborted) break;
    reportProgress({ processedCount: totalCount - summary.remainingCount });
    try {
      const result = await importScreenshot(context, source, {
        onProgress: ({ imagePath }) => reportProgress({ imagePath }),
      });
      recordResult(summary, result);
    } catch (error) {
      context.services.logger.logError('importInBulk', error);
      const { code } = serializeError(error);
      if (code === 'storageFull') return { ...summary, isStorageFull: true };
      summary.failures.push({ code, sourceIndex, capturedAt: source.capturedAt });
    }
    summary.remainingCount -= 1;
  }
  return summary;
}

/** Imports without review, newest first. Only full storage or `signal` ends the batch early. */
export function importInBulk(
  context: WorkflowContext,
  sources: ScreenshotSource[],
  options: BulkOptions = {},
): Promise<BulkSummary> {
  return runBatch(context, (batchContext) => importSources(batchContext, sources, options));
}
