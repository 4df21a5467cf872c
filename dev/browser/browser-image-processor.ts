import { createCanvasContext, decodeImage, encodeCanvas } from '@/dev/browser/canvas';
import type { FakeFileStore } from '@/dev/fakes/fake-file-store';
import type { ImageProcessor } from '@/services/image-processor';

export function createBrowserImageProcessor(fileStore: FakeFileStore): ImageProcessor {
  return {
    async measureImage(uri) {
      const image = await decodeImage(fileStore.readFile(uri));
      const { width, height } = image;
      image.close();
      return { width, height };
    },
    async renderImage(sourceUri, destinationPath, { crop, width }) {
      const image = await decodeImage(fileStore.readFile(sourceUri));
      const height = (crop.height * width) / crop.width;
      const context = createCanvasContext(width, height);
      context.drawImage(image, crop.left, crop.top, crop.width, crop.height, 0, 0, width, height);
      image.close();
      fileStore.writeDocument(destinationPath, await encodeCanvas(context, 'image/jpeg'));
    },
  };
}
