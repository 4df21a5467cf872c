import pTimeout from 'p-timeout';

import { planTiles, translateTileLines, type ImageTile } from '@/domain/images/image-tiles';
import type { Screenshot } from '@/domain/images/screenshot';
import { SECOND_MS } from '@/domain/time/duration';
import { deleteTemporaryFiles, reserveTemporaryFiles } from '@/workflows/temporary-files';
import type { WorkflowContext } from '@/workflows/workflow-context';

const RECOGNITION_TIMEOUT_MS = 30 * SECOND_MS;

interface ImageFile extends Pick<Screenshot, 'id' | 'width' | 'height'> {
  uri: string;
}

interface ImageAnalysis extends Pick<Screenshot, 'lines' | 'barcodes' | 'hasNonQrBarcode'> {
  /** True when text recognition failed or timed out for all or part of the image. */
  hasRecognitionFailed: boolean;
}

async function analyzeFile({ services }: WorkflowContext, uri: string): Promise<ImageAnalysis> {
  const { imageAnalyzer, logger } = services;
  const options = { milliseconds: RECOGNITION_TIMEOUT_MS };
  const [lines, barcodes] = await Promise.all([
    logger.logRejection('recognizeText', pTimeout(imageAnalyzer.recognizeText(uri), options)),
    logger.logRejection('detectBarcodes', pTimeout(imageAnalyzer.detectBarcodes(uri), options)),
  ]);
  return {
    lines: lines ?? [],
    barcodes: barcodes?.map(({ payload }) => payload) ?? [],
    hasNonQrBarcode: barcodes?.some(({ isQrCode }) => !isQrCode) ?? false,
    hasRecognitionFailed: lines === null,
  };
}

function getTilePath(image: ImageFile, tile: ImageTile): string {
  return `temporary/${image.id}-${tile.crop.top}.jpg`;
}

async function analyzeTile(
  context: WorkflowContext,
  image: ImageFile,
  tile: ImageTile,
): Promise<ImageAnalysis> {
  const { fileStore, imageProcessor, logger } = context.services;
  const tilePath = getTilePath(image, tile);
  const options = { crop: tile.crop, width: image.width };
  try {
    await imageProcessor.renderImage(image.uri, tilePath, options);
    const analysis = await analyzeFile(context, fileStore.getUri(tilePath));
    return { ...analysis, lines: translateTileLines(tile, analysis.lines) };
  } catch (error) {
    logger.logError('analyzeTile', error);
    return { lines: [], barcodes: [], hasNonQrBarcode: false, hasRecognitionFailed: true };
  }
}

/** A recognition failure does not reject: the result holds the text that was read before it. */
export async function analyzeImageFile(
  context: WorkflowContext,
  image: ImageFile,
): Promise<ImageAnalysis> {
  const tiles = planTiles(image.width, image.height);
  if (tiles.length === 1) return analyzeFile(context, image.uri);
  const tilePaths = tiles.map((tile) => getTilePath(image, tile));
  await reserveTemporaryFiles(context, tilePaths);
  const analyses: ImageAnalysis[] = [];
  for (const tile of tiles) {
    const analysis = await analyzeTile(context, image, tile);
    analyses.push(analysis);
    if (analysis.hasRecognitionFailed) break;
  }
  await deleteTemporaryFiles(context, tilePaths);
  return {
    lines: analyses.flatMap((analysis) => analysis.lines),
    barcodes: [...new Set(analyses.flatMap((analysis) => analysis.barcodes))],
    hasNonQrBarcode: analyses.some((analysis) => analysis.hasNonQrBarcode),
    hasRecognitionFailed: analyses.some((analysis) => analysis.hasRecognitionFailed),
  };
}

export function analyzeImage(
  context: WorkflowContext,
  image: Pick<Screenshot, 'id' | 'imagePath' | 'width' | 'height'>,
): Promise<ImageAnalysis> {
  const uri = context.services.fileStore.getUri(image.imagePath);
  return analyzeImageFile(context, { ...image, uri });
}
