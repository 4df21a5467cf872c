import { getFilePaths, type ScreenshotSource } from '@/domain/images/screenshot';
import { runOutsideReview } from '@/workflows/import/import-lock';
import {
  isUnreadable,
  prepareImport,
  type ImportOptions,
  type ImportPreparation,
  type PendingImport,
} from '@/workflows/import/prepare-import';
import { saveImport, type SavedImport } from '@/workflows/import/save-import';
import { deleteTemporaryFiles } from '@/workflows/temporary-files';
import type { WorkflowContext } from '@/workflows/workflow-context';

export type ImportResult =
  (SavedImport & { isUnreadable: boolean }) | Exclude<ImportPreparation, PendingImport>;

async function prepareAndSaveImport(
  context: WorkflowContext,
  source: ScreenshotSource,
  options?: ImportOptions,
): Promise<ImportResult> {
  const preparation = await prepareImport(context, source, options);
  if (preparation.status !== 'ready') return preparation;
  const { screenshot, drafts } = preparation;
  try {
    const result = await saveImport(context, screenshot, drafts);
    if (result.status !== 'saved') return result;
    return { ...result, isUnreadable: isUnreadable(preparation) };
  } finally {
    // This removes the copy only when no leaf claimed it.
    await context.services.logger.logRejection(
      'deleteTemporaryFiles',
      deleteTemporaryFiles(context, getFilePaths(screenshot)),
    );
  }
}

/** Imports an image without review. */
export function importScreenshot(
  context: WorkflowContext,
  source: ScreenshotSource,
  options?: ImportOptions,
): Promise<ImportResult> {
  const runImport = (): Promise<ImportResult> => prepareAndSaveImport(context, source, options);
  return options?.isAutomatic ? runOutsideReview(context, runImport) : runImport();
}
