import pTimeout from 'p-timeout';

import { isScreenshotDismissed } from '@/database/screenshot-repository';
import { getFilePaths, type ScreenshotSource } from '@/domain/images/screenshot';
import { MINUTE_MS } from '@/domain/time/duration';
import { runOutsideReview } from '@/workflows/import/import-lock';
import {
  isUnreadable,
  prepareImport,
  type ImportOptions,
  type ImportPreparation,
  type PendingImport,
} from '@/workflows/import/prepare-import';
import { saveImport, type SavedImport } from '@/workflows/import/save-import';
import { selectUnreviewedDrafts } from '@/workflows/import/unsaved-drafts';
import { deleteTemporaryFiles } from '@/workflows/temporary-files';
import type { WorkflowContext } from '@/workflows/workflow-context';

/** Bounds the time for which a stalled file call delays the next automatic import. */
export const AUTOMATIC_IMPORT_TIMEOUT_MS = 2 * MINUTE_MS;

export type ImportResult =
  (SavedImport & { isUnreadable: boolean }) | Exclude<ImportPreparation, PendingImport>;

async function saveWithoutReview(
  context: WorkflowContext,
  preparation: PendingImport,
): Promise<ImportResult> {
  const { screenshot } = preparation;
  const drafts = selectUnreviewedDrafts(context, screenshot, preparation.drafts);
  const result = await saveImport(context, screenshot, drafts, { isReviewed: false });
  if (result.status !== 'saved') return result;
  return { ...result, isUnreadable: isUnreadable(preparation) };
}

/** Waits for an open review, in which the user may save or discard the same screenshot. */
function saveAutomatically(
  context: WorkflowContext,
  preparation: PendingImport,
): Promise<ImportResult> {
  return runOutsideReview(context, async () => {
    const isDismissed = await isScreenshotDismissed(context.database, preparation.screenshot);
    return isDismissed ? { status: 'dismissed' } : saveWithoutReview(context, preparation);
  });
}

/** Imports an image without review. */
export async function importScreenshot(
  context: WorkflowContext,
  source: ScreenshotSource,
  options: ImportOptions = {},
): Promise<ImportResult> {
  const milliseconds = options.isAutomatic ? AUTOMATIC_IMPORT_TIMEOUT_MS : Infinity;
  const preparation = await pTimeout(prepareImport(context, source, options), { milliseconds });
  if (preparation.status !== 'ready') return preparation;
  try {
    const savePreparation = options.isAutomatic ? saveAutomatically : saveWithoutReview;
    return await savePreparation(context, preparation);
  } finally {
    // This removes the copy only when no leaf claimed it.
    const deletion = deleteTemporaryFiles(context, getFilePaths(preparation.screenshot));
    await context.services.logger.logRejection('deleteTemporaryFiles', deletion);
  }
}
