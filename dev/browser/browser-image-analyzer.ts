import { decodeBarcodes } from '@/dev/browser/barcodes';
import { createCanvasContext, decodeImage, readPixels } from '@/dev/browser/canvas';
import { loadTextRecognizer, type TextRecognizer } from '@/dev/browser/ocr/text-recognizer';
import type { FakeFileStore } from '@/dev/fakes/fake-file-store';
import type { ImageAnalyzer } from '@/services/image-analyzer';

/** Reads real pixels, with PP-OCRv4 and ZXing in place of the phones' engines. */
export function createBrowserImageAnalyzer(fileStore: FakeFileStore): ImageAnalyzer {
  let recognizerPromise: Promise<TextRecognizer> | undefined;
  return {
    async recognizeText(uri) {
      recognizerPromise ??= loadTextRecognizer();
      const recognizeLines = await recognizerPromise;
      return recognizeLines(await decodeImage(fileStore.readFile(uri)));
    },
    async detectBarcodes(uri) {
      const image = await decodeImage(fileStore.readFile(uri));
      const context = createCanvasContext(image.width, image.height);
      context.drawImage(image, 0, 0);
      return decodeBarcodes(readPixels(context));
    },
  };
}
