import { filterNewAssetIds } from '@/database/asset-repository';
import {
  hasSensitiveScreenshotWithoutAsset,
  listSensitiveCopyCandidates,
} from '@/database/photo-original-repository';
import type { Screenshot } from '@/domain/images/screenshot';
import { computeMentionShare, splitWords } from '@/domain/words';
import type { PhotoAsset } from '@/services/screenshot-query';
import { linkOriginals } from '@/workflows/cleanup/link-originals';
import { analyzeImageFile } from '@/workflows/import/analyze-image';
import type { WorkflowContext } from '@/workflows/workflow-context';

/** Below 1, because a crop cuts words and recognition differs between two encodings. */
const MIN_SHARED_WORD_FRACTION = 0.6;

function listWords({ lines, barcodes }: Pick<Screenshot, 'lines' | 'barcodes'>): string[] {
  return [...new Set(splitWords([...lines.map(({ text }) => text), ...barcodes].join(' ')))];
}

/** Either image can be the crop of the other. */
function hasSameContent(words: string[], otherWords: string[]): boolean {
  const shares = [computeMentionShare(words, otherWords), computeMentionShare(otherWords, words)];
  return Math.max(...shares) >= MIN_SHARED_WORD_FRACTION;
}

/** A sensitive leaf has no asset id after a restore, or when it was shared without photo access. */
async function linkIfOriginal(context: WorkflowContext, assetId: string): Promise<boolean> {
  if (!(await hasSensitiveScreenshotWithoutAsset(context.database))) return false;
  await linkOriginals(context, [assetId]);
  const isLinked = !(await filterNewAssetIds(context.database, [assetId])).has(assetId);
  if (isLinked) context.notifyDataChanged();
  return isLinked;
}

/** Returns null when recognition fails. */
async function recognizeWords(context: WorkflowContext, assetId: string): Promise<string[] | null> {
  const { createUuid, imageProcessor, photoLibrary } = context.services;
  const uri = await photoLibrary.getAssetUri(assetId);
  const size = await imageProcessor.measureImage(uri);
  const analysis = await analyzeImageFile(context, { id: createUuid(), uri, ...size });
  if (analysis.hasRecognitionFailed) return null;
  const words = listWords(analysis);
  context.state.assetWords.set(assetId, words);
  return words;
}

/**
 * Returns false when `asset` shows the content of a sensitive leaf: as the same file, or as a
 * cropped, uncropped or re-encoded version. An aborted `signal` skips the queued recognition.
 */
export async function canPreviewAsset(
  context: WorkflowContext,
  asset: PhotoAsset,
  signal?: AbortSignal,
): Promise<boolean> {
  if (await linkIfOriginal(context, asset.id)) return false;
  const screenshots = await listSensitiveCopyCandidates(context.database, asset.capturedAt);
  if (screenshots.length === 0) return true;
  // Recognition would download it.
  if (await context.services.photoLibrary.isAssetInCloud(asset.id)) return true;
  const { assetWords, previewMutex } = context.state;
  const words =
    assetWords.get(asset.id) ??
    (await previewMutex.runExclusive(() =>
      signal?.aborted ? null : recognizeWords(context, asset.id),
    ));
  return words !== null && !screenshots.some((other) => hasSameContent(words, listWords(other)));
}
