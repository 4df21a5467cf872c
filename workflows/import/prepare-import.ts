import {
  dismissScreenshot,
  findImportedLeafId,
  isScreenshotDismissed,
} from '@/database/screenshot-repository';
import { getFilePaths, type Screenshot, type ScreenshotSource } from '@/domain/images/screenshot';
import type { Draft } from '@/domain/leaves/draft';
import { analyzeImage } from '@/workflows/import/analyze-image';
import { inspectImage } from '@/workflows/import/inspect-image';
import { readDrafts } from '@/workflows/import/read-drafts';
import { storeImage } from '@/workflows/import/store-image';
import { deleteTemporaryFiles } from '@/workflows/temporary-files';
import { readWithSavedLeaves } from '@/workflows/updates/read-with-saved-leaves';
import { getTimeContext, type WorkflowContext } from '@/workflows/workflow-context';

export interface PendingImport {
  status: 'ready';
  screenshot: Screenshot;
  drafts: Draft[];
  /** When true, `drafts` is one note with whatever text was read. */
  hasRecognitionFailed: boolean;
}

export interface DuplicateImport {
  status: 'duplicate';
  leafId: string;
  contentHash: string;
}

export type ImportPreparation = PendingImport | DuplicateImport | { status: 'dismissed' };

export interface ImportProgress {
  stage: 'recognizing' | 'classifying';
  imagePath: string;
}

export interface ImportOptions {
  /** Skips a screenshot that the user discarded or deleted. */
  isAutomatic?: boolean;
  onProgress?(progress: ImportProgress): void;
}

/** Copies and reads an image. Nothing is a leaf until `saveImport`. */
export async function prepareImport(
  context: WorkflowContext,
  source: ScreenshotSource,
  { isAutomatic = false, onProgress }: ImportOptions = {},
): Promise<ImportPreparation> {
  const { database, services } = context;
  const { now, timeZone, locale } = getTimeContext(context);
  const image = await inspectImage(context, source.uri);
  const contentHash = await services.fileStore.computeHash(source.uri);
  const identity = { assetId: source.assetId, contentHash };
  const leafId = await findImportedLeafId(database, identity, now);
  if (leafId !== null) return { status: 'duplicate', leafId, contentHash };
  if (isAutomatic && (await isScreenshotDismissed(database, identity))) {
    return { status: 'dismissed' };
  }

  const files = await storeImage(context, source.uri, image);
  const storedImage = { ...files, width: image.width, height: image.height };
  onProgress?.({ stage: 'recognizing', imagePath: files.imagePath });
  const { lines, barcodes, hasRecognitionFailed } = await analyzeImage(context, storedImage);

  onProgress?.({ stage: 'classifying', imagePath: files.imagePath });
  const capturedAt = source.capturedAt ?? image.capturedAt;
  const screenshot: Screenshot = {
    ...storedImage,
    ...identity,
    lines,
    barcodes,
    capturedAt: capturedAt ?? now,
    isCaptureTimeEstimated: capturedAt === null,
    timeZone,
    locale,
  };
  const drafts = hasRecognitionFailed
    ? readDrafts(context, screenshot, 'note')
    : await readWithSavedLeaves(database, screenshot, (part) => readDrafts(context, part));
  return { status: 'ready', screenshot, drafts, hasRecognitionFailed };
}

/** True when there is nothing to review: recognition failed, or it found no text and no barcode. */
export function isUnreadable({ hasRecognitionFailed, screenshot }: PendingImport): boolean {
  return hasRecognitionFailed || screenshot.lines.length + screenshot.barcodes.length === 0;
}

/** Removes the app's copy. The original in the photo library is not touched. */
export async function discardImport(
  context: WorkflowContext,
  screenshot: Screenshot,
): Promise<void> {
  await dismissScreenshot(context.database, screenshot);
  await deleteTemporaryFiles(context, getFilePaths(screenshot));
}
