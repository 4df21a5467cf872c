import { AppError, serializeError } from '@/domain/app-error';
import {
  getFilePaths,
  type Frame,
  type ImageSize,
  type Screenshot,
} from '@/domain/images/screenshot';
import { requireFreeSpace } from '@/workflows/free-space';
import type { ImageInfo } from '@/workflows/import/inspect-image';
import { deleteUnsavedFiles, reserveTemporaryFiles } from '@/workflows/temporary-files';
import type { WorkflowContext } from '@/workflows/workflow-context';

const THUMBNAIL_WIDTH = 240;
const MIN_PHONE_ASPECT_RATIO = 1.9;
const STATUS_BAR_HEIGHT_TO_WIDTH = 0.11;

type StoredFiles = Pick<Screenshot, 'id' | 'imagePath' | 'thumbnailPath'>;

function getThumbnailCrop({ width, height }: ImageSize): Frame {
  const side = Math.min(width, height);
  const isFullScreen = height >= width * MIN_PHONE_ASPECT_RATIO;
  const top = isFullScreen ? Math.round(width * STATUS_BAR_HEIGHT_TO_WIDTH) : 0;
  return { left: 0, top, width: side, height: side };
}

/**
 * Returns the size of the decoded image, which rotation and cropping make differ from its header's.
 * This is the first decode, so it also detects a damaged file before recognition sees it.
 */
async function renderThumbnail(
  { services }: WorkflowContext,
  { imagePath, thumbnailPath }: StoredFiles,
): Promise<ImageSize> {
  try {
    const imageUri = services.fileStore.getUri(imagePath);
    const size = await services.imageProcessor.measureImage(imageUri);
    const options = { crop: getThumbnailCrop(size), width: THUMBNAIL_WIDTH };
    await services.imageProcessor.renderImage(imageUri, thumbnailPath, options);
    return size;
  } catch (cause) {
    const code = serializeError(cause).code === 'storageFull' ? 'storageFull' : 'corruptImage';
    throw new AppError(code, `Rendering failed for imagePath "${imagePath}"`, { cause });
  }
}

/** Writes a byte-identical copy and a thumbnail. Both are temporary until the import is saved. */
export async function storeImage(
  context: WorkflowContext,
  sourceUri: string,
  image: ImageInfo,
): Promise<StoredFiles & ImageSize> {
  await requireFreeSpace(context, image.byteCount);
  const id = context.services.createUuid();
  const files = {
    id,
    imagePath: `images/${id}.${image.extension}`,
    thumbnailPath: `thumbnails/${id}.jpg`,
  };
  await reserveTemporaryFiles(context, getFilePaths(files));
  try {
    await context.services.fileStore.copyFile(sourceUri, files.imagePath);
    return { ...files, ...(await renderThumbnail(context, files)) };
  } catch (error) {
    await deleteUnsavedFiles(context, files);
    throw error;
  }
}
