import pTimeout from 'p-timeout';

import { isScreenshotDismissed } from '@/database/screenshot-repository';
import type { ScreenshotSource } from '@/domain/images/screenshot';
import { archiveIfOutdated } from '@/domain/leaves/outdated-import';
import { MINUTE_MS } from '@/domain/time/duration';
import { runOutsideReview } from '@/workflows/import/import-lock';
import {
  prepareImport,
  type DuplicateImport,
  type ImportOptions,
  type ImportPreparation,
  type PendingImport,
} from '@/workflows/import/prepare-import';
import { saveImport, type SavedImport } from '@/workflows/import/save-import';
import { selectUnreviewedDrafts } from '@/workflows/import/unsaved-drafts';
import { deleteUnsavedFiles } from '@/workflows/temporary-files';
import type { WorkflowContext } from '@/workflows/workflow-context';

/** Bounds the time for which a stalled file call delays the next automatic or bulk import. */
export const AUTOMATIC_IMPORT_TIMEOUT_MS = 2 * MINUTE_MS;

type ImportResult = SavedImport | Exclude<ImportPreparation, PendingImport>;

interface UnreviewedImportOptions extends ImportOptions {
  /** Archives a new leaf that is outdated. */
  isBulk?: boolean;
}

export function saveWithoutReview(
  context: WorkflowContext,
  { screenshot, drafts, hasRecognitionFailed }: PendingImport,
  { isAutomatic, isBulk }: UnreviewedImportOptions = {},
): Promise<SavedImport | DuplicateImport> {
  return saveImport(context, screenshot, selectUnreviewedDrafts(context, screenshot, drafts), {
    isReviewed: false,
    adjustNewLeaf: (leaf) => ({
      ...(isBulk ? archiveIfOutdated(leaf) : leaf),
      isReviewed: !isAutomatic && !isBulk,
      recognitionFailureCount: hasRecognitionFailed ? 1 : 0,
    }),
  });
}

/** Waits for an open review, in which the user may save or discard the same screenshot. */
function saveInBackground(
  context: WorkflowContext,
  preparation: PendingImport,
  options: UnreviewedImportOptions,
): Promise<ImportResult> {
  return runOutsideReview(context, async () => {
    const isDismissed =
      options.isAutomatic &&
      (await isScreenshotDismissed(context.database, preparation.screenshot));
    return isDismissed ? { status: 'dismissed' } : saveWithoutReview(context, preparation, options);
  });
}

/** Imports an image without review. */
export async function importScreenshot(
  context: WorkflowContext,
  source: ScreenshotSource,
  options: UnreviewedImportOptions = {},
): Promise<ImportResult> {
  const isInBackground = options.isAutomatic || options.isBulk;
  const milliseconds = isInBackground ? AUTOMATIC_IMPORT_TIMEOUT_MS : Infinity;
  const preparation = await pTimeout(prepareImport(context, source, options), { milliseconds });
  if (preparation.status !== 'ready') return preparation;
  try {
    const savePreparation = isInBackground ? saveInBackground : saveWithoutReview;
    return await savePreparation(context, preparation, options);
  } finally {
    await deleteUnsavedFiles(context, preparation.screenshot);
  }
}
