import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { Frame, ImageSize } from '@/domain/images/screenshot';
import { moveIntoStore } from '@/services/file-store';
import { runStorageWrite } from '@/services/storage-write';

export interface RenderOptions {
  /** The region of the source, in its pixels. */
  crop: Frame;
  /** The output width in pixels. The height keeps the aspect ratio of `crop`. */
  width: number;
}

export interface ImageProcessor {
  /** Decodes the image, and returns its upright size in pixels. */
  measureImage(uri: string): Promise<ImageSize>;
  /** Writes a JPEG to a path in the file store. Rejects when the source cannot be decoded. */
  renderImage(sourceUri: string, destinationPath: string, options: RenderOptions): Promise<void>;
}

const SAVE_OPTIONS = { format: SaveFormat.JPEG, compress: 0.9 };

/** Bitmaps are released explicitly, because a bulk import outpaces the garbage collector. */
export function createDeviceImageProcessor(): ImageProcessor {
  return {
    async measureImage(uri) {
      const context = ImageManipulator.manipulate(uri);
      const image = await context.renderAsync().finally(() => context.release());
      const { width, height } = image;
      image.release();
      return { width, height };
    },
    async renderImage(sourceUri, destinationPath, { crop, width }) {
      const context = ImageManipulator.manipulate(sourceUri)
        .crop({ originX: crop.left, originY: crop.top, width: crop.width, height: crop.height })
        .resize({ width });
      const image = await context.renderAsync().finally(() => context.release());
      const { uri } = await runStorageWrite(() => image.saveAsync(SAVE_OPTIONS)).finally(() =>
        image.release(),
      );
      await moveIntoStore(uri, destinationPath);
    },
  };
}
