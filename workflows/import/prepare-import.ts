import { linkAsset } from '@/database/asset-repository';
import {
  dismissScreenshot,
  findImportedLeafId,
  isScreenshotDismissed,
} from '@/database/screenshot-repository';
import { resolveCaptureTime } from '@/domain/images/capture-time';
import { getFilePaths, type Screenshot, type ScreenshotSource } from '@/domain/images/screenshot';
import type { Draft } from '@/domain/leaves/draft';
import { analyzeImage } from '@/workflows/import/analyze-image';
import { findOriginal } from '@/workflows/import/find-original';
import { inspectImage } from '@/workflows/import/inspect-image';
import { readDrafts } from '@/workflows/import/read-drafts';
import { repairImage } from '@/workflows/import/repair-image';
import { retryRecognition, type RecognitionRetry } from '@/workflows/import/retry-recognition';
import { storeImage } from '@/workflows/import/store-image';
import { requireLeaf } from '@/workflows/leaves/write-leaf';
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
  /** Present when its recognition had failed, and this import tried it again. */
  retry?: RecognitionRetry;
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

async function handleDuplicate(
  context: WorkflowContext,
  duplicate: DuplicateImport,
  { uri, assetId }: ScreenshotSource,
  { isAutomatic, onProgress }: ImportOptions,
): Promise<DuplicateImport> {
  const { database } = context;
  await repairImage(context, uri, duplicate.contentHash);
  if (assetId !== null) {
    await database.runTransaction((transaction) =>
      linkAsset(transaction, duplicate.contentHash, assetId),
    );
  }
  const leaf = await requireLeaf(database, duplicate.leafId);
  if (isAutomatic || leaf.recognitionFailureCount === 0) return duplicate;
  if (!leaf.isSensitive) onProgress?.({ stage: 'recognizing', imagePath: leaf.imagePath });
  const retry = await retryRecognition(context, leaf.id);
  return { ...duplicate, leafId: retry.leafId, retry };
}

/** Copies and reads an image. Nothing is a leaf until `saveImport`. */
export async function prepareImport(
  context: WorkflowContext,
  source: ScreenshotSource,
  options: ImportOptions = {},
): Promise<ImportPreparation> {
  const { isAutomatic, onProgress } = options;
  const { database, services } = context;
  const time = getTimeContext(context);
  const image = await inspectImage(context, source.uri);
  const contentHash = await services.fileStore.computeHash(source.uri);
  const identity = { assetId: source.assetId, contentHash };
  const leafId = await findImportedLeafId(database, identity, time.now);
  if (leafId !== null) {
    return handleDuplicate(context, { status: 'duplicate', leafId, contentHash }, source, options);
  }
  if (isAutomatic && (await isScreenshotDismissed(database, identity))) {
    // A match by hash alone would leave the asset listed as new.
    if (source.assetId !== null) await dismissScreenshot(database, identity);
    return { status: 'dismissed' };
  }

  const storedImage = await storeImage(context, source.uri, image);
  onProgress?.({ stage: 'recognizing', imagePath: storedImage.imagePath });
  const { hasRecognitionFailed, ...analysis } = await analyzeImage(context, storedImage);

  onProgress?.({ stage: 'classifying', imagePath: storedImage.imagePath });
  const { capturedAt } = resolveCaptureTime(source, image.originalTime, time);
  const original =
    source.assetId === null
      ? await findOriginal(context, { uri: source.uri, contentHash, capturedAt })
      : source;
  const screenshot: Screenshot = {
    ...storedImage,
    ...analysis,
    ...resolveCaptureTime(original ?? source, image.originalTime, time),
    assetId: original?.assetId ?? null,
    contentHash,
    timeZone: time.timeZone,
    locale: time.locale,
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
