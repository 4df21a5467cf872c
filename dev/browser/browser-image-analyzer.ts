import { createWorker, OEM, PSM, type Worker } from 'tesseract.js';

import { decodeBarcodes } from '@/dev/browser/barcodes';
import {
  createCanvasContext,
  decodeImage,
  readPixels,
  type CanvasContext,
} from '@/dev/browser/canvas';
import { splitLine } from '@/dev/browser/split-line';
import { subtractBackground } from '@/dev/browser/subtract-background';
import type { FakeFileStore } from '@/dev/fakes/fake-file-store';
import type { ImageAnalyzer } from '@/services/image-analyzer';

/** Tesseract misreads a screenshot's body text at smaller widths. */
const MIN_RECOGNITION_WIDTH = 1100;
const MAX_SCALE = 3;

async function createRecognitionWorker(): Promise<Worker> {
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: '/vendor/worker.min.js',
    corePath: '/vendor/tesseract-core-simd-lstm.wasm.js',
    langPath: '/vendor',
    cacheMethod: 'none',
  });
  await worker.setParameters({
    // Sparse mode keeps columns and chat bubbles apart.
    tessedit_pageseg_mode: PSM.SPARSE_TEXT,
    // Tesseract otherwise writes diagnostics to the console as errors.
    debug_file: '/dev/null',
  });
  return worker;
}

function drawScaledImage(image: ImageBitmap, scale: number): CanvasContext {
  const context = createCanvasContext(image.width * scale, image.height * scale);
  context.drawImage(image, 0, 0, image.width * scale, image.height * scale);
  return context;
}

/** Reads real pixels, with Tesseract and ZXing in place of the phones' engines. */
export function createBrowserImageAnalyzer(fileStore: FakeFileStore): ImageAnalyzer {
  let workerPromise: Promise<Worker> | undefined;
  return {
    async recognizeText(uri) {
      workerPromise ??= createRecognitionWorker();
      const image = await decodeImage(fileStore.readFile(uri));
      const scale = Math.min(Math.max(MIN_RECOGNITION_WIDTH / image.width, 1), MAX_SCALE);
      const context = drawScaledImage(image, scale);
      const pixels = readPixels(context);
      subtractBackground(pixels);
      context.putImageData(pixels, 0, 0);
      const worker = await workerPromise;
      const { data } = await worker.recognize(context.canvas, {}, { blocks: true });
      return (data.blocks ?? [])
        .flatMap(({ paragraphs }) => paragraphs)
        .flatMap(({ lines }) => lines)
        .flatMap(({ words }) => splitLine(words, scale));
    },
    async detectBarcodes(uri) {
      const image = await decodeImage(fileStore.readFile(uri));
      return decodeBarcodes(readPixels(drawScaledImage(image, 1)));
    },
  };
}
