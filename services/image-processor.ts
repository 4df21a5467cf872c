import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { Frame } from '@/domain/images/screenshot';
import { moveIntoStore } from '@/services/file-store';
import { runStorageWrite } from '@/services/storage-write';

export interface RenderOptions {
  /** The region of the source, in its pixels. */
  crop: Frame;
  /** The output width in pixels. The height keeps the aspect ratio of `crop`. */
  width: number;
}

export interface ImageProcessor {
  /** Writes a JPEG to a path in the file store. Rejects when the source cannot be decoded. */
  renderImage(sourceUri: string, destinationPath: string, options: RenderOptions): Promise<void>;
}

const SAVE_OPTIONS = { format: SaveFormat.JPEG, compress: 0.9 };

export function createDeviceImageProcessor(): ImageProcessor {
  return {
    // Bitmaps are released explicitly, because a bulk import outpaces the garbage collector.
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
