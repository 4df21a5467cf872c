import { AppError, serializeError } from '@/domain/app-error';
import { getFilePaths, type Screenshot } from '@/domain/images/screenshot';
import type { ImageInfo } from '@/workflows/import/inspect-image';
import { deleteTemporaryFiles, reserveTemporaryFiles } from '@/workflows/temporary-files';
import type { WorkflowContext } from '@/workflows/workflow-context';

const THUMBNAIL_WIDTH = 240;
const MIN_PHONE_ASPECT_RATIO = 1.9;
const STATUS_BAR_HEIGHT_TO_WIDTH = 0.11;
// Reserved for the thumbnail and the database journal.
const RESERVED_BYTES = 5_000_000;

type StoredFiles = Pick<Screenshot, 'id' | 'imagePath' | 'thumbnailPath'>;

async function requireFreeSpace(context: WorkflowContext, byteCount: number): Promise<void> {
  const availableBytes = await context.services.fileStore.getAvailableBytes();
  const requiredBytes = byteCount + RESERVED_BYTES;
  if (availableBytes >= requiredBytes) return;
  throw new AppError('storageFull', `availableBytes ${availableBytes} is below ${requiredBytes}`);
}

// This is the first full decode, so it also detects a damaged file before recognition sees it.
async function renderThumbnail(
  { services }: WorkflowContext,
  { imagePath, thumbnailPath }: StoredFiles,
  image: ImageInfo,
): Promise<void> {
  const side = Math.min(image.width, image.height);
  const isFullScreen = image.height >= image.width * MIN_PHONE_ASPECT_RATIO;
  const top = isFullScreen ? Math.round(image.width * STATUS_BAR_HEIGHT_TO_WIDTH) : 0;
  const options = { crop: { left: 0, top, width: side, height: side }, width: THUMBNAIL_WIDTH };
  try {
    const imageUri = services.fileStore.getUri(imagePath);
    await services.imageProcessor.renderImage(imageUri, thumbnailPath, options);
  } catch (cause) {
    const code = serializeError(cause).code === 'storageFull' ? 'storageFull' : 'corruptImage';
    throw new AppError(code, `renderImage failed for imagePath "${imagePath}"`, { cause });
  }
}

/** Writes a byte-identical copy and a thumbnail. Both are temporary until the import is saved. */
export async function storeImage(
  context: WorkflowContext,
  sourceUri: string,
  image: ImageInfo,
): Promise<StoredFiles> {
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
    await renderThumbnail(context, files, image);
    return files;
  } catch (error) {
    await context.services.logger.logRejection(
      'deleteTemporaryFiles',
      deleteTemporaryFiles(context, getFilePaths(files)),
    );
    throw error;
  }
}
