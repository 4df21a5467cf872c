import {
  completeBulkItem,
  deleteBulkItems,
  findNextBulkItem,
  insertBulkItems,
  listPendingUris,
  updateAttemptCount,
  type BulkItem,
  type BulkSource,
} from '@/database/bulk-import-repository';
import { AppError, serializeError, type AppErrorCode } from '@/domain/app-error';
import type { ScreenshotSource } from '@/domain/images/screenshot';
import type { Settings } from '@/domain/settings';
import { importScreenshot } from '@/workflows/import/import-screenshot';
import { deleteSourceCopies, resolveAsset } from '@/workflows/import/photo-sources';
import { runBatch } from '@/workflows/import/run-batch';
import { coalesceTask } from '@/workflows/task-runner';
import { commitChanges, type WorkflowContext } from '@/workflows/workflow-context';

/** An image that ended the process this often is skipped, so that it cannot end every launch. */
export const MAX_ATTEMPT_COUNT = 3;

/** Every later item would fail in the same way, so these errors stop the import. */
const STOP_REASONS: Partial<Record<AppErrorCode, Settings['bulkImportStopReason']>> = {
  storageFull: 'storageFull',
  photoAccessDenied: 'accessMissing',
};

function isStopped(context: WorkflowContext): boolean {
  return context.getSettings().bulkImportStopReason !== null;
}

async function resolveItem(context: WorkflowContext, item: BulkItem): Promise<ScreenshotSource> {
  const { uri, assetId, capturedAt, attemptCount } = item;
  if (attemptCount >= MAX_ATTEMPT_COUNT) {
    throw new AppError('unexpected', `attemptCount is ${attemptCount} for item ${item.id}`);
  }
  if (uri !== null) return { ...item, uri };
  if (assetId === null || capturedAt === null) {
    throw new AppError('fileNotFound', `Item ${item.id} has neither a uri nor an asset`);
  }
  const permission = await context.services.photoLibrary.getPermission();
  if (permission !== 'granted') {
    throw new AppError('photoAccessDenied', `Photo permission is "${permission}"`);
  }
  return resolveAsset(context, { id: assetId, capturedAt });
}

async function importItem(context: WorkflowContext, item: BulkItem): Promise<void> {
  const source = await resolveItem(context, item);
  const result = await importScreenshot(context, source, { isBulk: true });
  if (result.status !== 'saved') return completeBulkItem(context.database, item.id, 'duplicate');
  const leafIds = result.leaves.filter(({ isUpdate }) => !isUpdate).map(({ leafId }) => leafId);
  return completeBulkItem(context.database, item.id, 'saved', leafIds);
}

async function processItem(context: WorkflowContext, item: BulkItem): Promise<void> {
  const { database, services } = context;
  try {
    await updateAttemptCount(database, item.id, item.attemptCount + 1);
    await importItem(context, item);
  } catch (error) {
    services.logger.logError('importBulkItem', error);
    const { code } = serializeError(error);
    const bulkImportStopReason = STOP_REASONS[code];
    if (bulkImportStopReason !== undefined) {
      context.updateSettings({ bulkImportStopReason });
      return updateAttemptCount(database, item.id, item.attemptCount);
    }
    await completeBulkItem(database, item.id, code);
  }
  if (item.uri !== null) await deleteSourceCopies(context, [item.uri]);
  context.notifyDataChanged();
}

/** Imports the queue, newest first, until it is empty or stopped. It never prompts. */
export const runBulkImport = coalesceTask('runBulkImport', (context) =>
  runBatch(context, async (batchContext) => {
    while (!isStopped(context)) {
      const item = await findNextBulkItem(context.database);
      if (item === null) return;
      await processItem(batchContext, item);
    }
  }),
);

/** Starts `runBulkImport` without awaiting it. */
export function resumeBulkImport(context: WorkflowContext): void {
  context.updateSettings({ bulkImportStopReason: null });
  void context.services.logger.logRejection('runBulkImport', runBulkImport(context));
}

/** Takes effect after the screenshot in progress, and lasts across a restart. */
export function stopBulkImport(context: WorkflowContext): void {
  context.updateSettings({ bulkImportStopReason: 'user' });
}

/**
 * Adds `sources` to a running import, or replaces a finished or stopped one. The remaining assets
 * of a stopped import are still listed as new, so only its files stay in the queue.
 */
export async function startBulkImport(
  context: WorkflowContext,
  sources: BulkSource[],
): Promise<void> {
  await commitChanges(context, async (transaction) => {
    const isRunning = !isStopped(context) && (await findNextBulkItem(transaction)) !== null;
    if (!isRunning) await deleteBulkItems(transaction, { keepsPendingFiles: true });
    await insertBulkItems(transaction, sources);
  });
  resumeBulkImport(context);
}

/** Deletes the results and the pending items, but no leaf. */
export async function closeBulkImport(context: WorkflowContext): Promise<void> {
  const uris = await listPendingUris(context.database);
  await commitChanges(context, (transaction) => deleteBulkItems(transaction));
  await deleteSourceCopies(context, uris);
}
