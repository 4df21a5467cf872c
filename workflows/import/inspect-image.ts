import { imageDimensionsFromData } from 'image-dimensions';

import { AppError, type AppErrorCode } from '@/domain/app-error';
import { readOriginalTime } from '@/domain/images/image-metadata';
import type { WorkflowContext } from '@/workflows/workflow-context';

const MAX_FILE_BYTES = 50_000_000;
const MAX_PIXEL_COUNT = 100_000_000;
// A JPEG states its dimensions after its metadata segments, which can be this long.
const HEADER_BYTES = 1_000_000;

export interface ImageInfo {
  extension: string;
  byteCount: number;
  /** The result of `readOriginalTime`. */
  originalTime: string | null;
}

/** True when `code` describes the file itself, so that a retry would fail in the same way. */
export function isPermanentImportError(code: AppErrorCode): boolean {
  return ['fileTooLarge', 'imageTooLarge', 'unsupportedFile', 'corruptImage'].includes(code);
}

/** Reads only the header, so an unusable file is refused before anything decodes or copies it. */
export async function inspectImage({ services }: WorkflowContext, uri: string): Promise<ImageInfo> {
  const byteCount = await services.fileStore.getFileSize(uri);
  if (byteCount === null) throw new AppError('fileNotFound', `No file exists at uri "${uri}"`);
  if (byteCount > MAX_FILE_BYTES) {
    throw new AppError('fileTooLarge', `byteCount ${byteCount} exceeds ${MAX_FILE_BYTES}`);
  }
  const header = await services.fileStore.readBytes(uri, 0, HEADER_BYTES);
  const dimensions = imageDimensionsFromData(header);
  if (dimensions === undefined) {
    throw new AppError('unsupportedFile', `The file at uri "${uri}" has no known image header`);
  }
  const { width, height, type } = dimensions;
  const pixelCount = width * height;
  if (pixelCount === 0) throw new AppError('corruptImage', `Dimensions are ${width}x${height}`);
  if (pixelCount > MAX_PIXEL_COUNT) {
    throw new AppError('imageTooLarge', `pixelCount ${pixelCount} exceeds ${MAX_PIXEL_COUNT}`);
  }
  const image = { extension: type, byteCount };
  try {
    return { ...image, originalTime: readOriginalTime(header) };
  } catch (error) {
    services.logger.logError('readOriginalTime', error);
    return { ...image, originalTime: null };
  }
}
