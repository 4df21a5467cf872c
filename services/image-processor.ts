import type { Frame } from '@/domain/screenshot';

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
