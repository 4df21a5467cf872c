import { listLeafScreenshots } from '@/database/screenshot-repository';
import type { Screenshot } from '@/domain/images/screenshot';
import { getRedactedTitle } from '@/domain/leaves/leaf-summary';
import { renderLeafHtml } from '@/domain/presentation/leaf-html';
import { splitWords } from '@/domain/words';
import { authorizeLeaf, requirePro } from '@/workflows/leaves/leaf-authorization';
import { deleteTemporaryFiles, reserveTemporaryFiles } from '@/workflows/temporary-files';
import { getTimeContext, type WorkflowContext } from '@/workflows/workflow-context';

const MAX_IMAGE_WIDTH = 1080;
const MAX_FILE_NAME_LENGTH = 60;
/** A call takes a limited number of arguments. */
const ENCODING_CHUNK_BYTES = 8192;

function encodeBase64(bytes: Uint8Array): string {
  let binaryText = '';
  for (let offset = 0; offset < bytes.length; offset += ENCODING_CHUNK_BYTES) {
    binaryText += String.fromCharCode(...bytes.subarray(offset, offset + ENCODING_CHUNK_BYTES));
  }
  return btoa(binaryText);
}

/** Returns a JPEG in base64. The original may be too large, or in a format that cannot print. */
async function encodeImage(context: WorkflowContext, screenshot: Screenshot): Promise<string> {
  const { fileStore, imageProcessor } = context.services;
  const { id, imagePath, width, height } = screenshot;
  const path = `temporary/${id}-print.jpg`;
  const uri = fileStore.getUri(path);
  await reserveTemporaryFiles(context, [path]);
  await imageProcessor.renderImage(fileStore.getUri(imagePath), path, {
    crop: { left: 0, top: 0, width, height },
    width: Math.min(width, MAX_IMAGE_WIDTH),
  });
  const bytes = await fileStore.readBytes(uri, 0, (await fileStore.getFileSize(uri)) ?? 0);
  await deleteTemporaryFiles(context, [path]);
  return encodeBase64(bytes);
}

export async function exportPdf(context: WorkflowContext, leafId: string): Promise<void> {
  const { documents, fileStore } = context.services;
  requirePro(context);
  const leaf = await authorizeLeaf(context, leafId);
  const images: string[] = [];
  for (const screenshot of await listLeafScreenshots(context.database, leafId)) {
    images.push(await encodeImage(context, screenshot));
  }
  // The share sheet shows the file name above the privacy cover, so it takes the redacted title.
  const title = getRedactedTitle(leaf);
  const fileName = splitWords(title.slice(0, MAX_FILE_NAME_LENGTH)).join('-') || 'leaf';
  // `splitWords` decomposes Hangul, which would exceed the file name limit of 255 bytes.
  const path = `temporary/${fileName.normalize('NFC')}.pdf`;
  // `deleteOrphanFiles` removes it, because an Android app can read it after the share sheet closes.
  await reserveTemporaryFiles(context, [path]);
  await documents.renderPdf(renderLeafHtml(leaf, images, getTimeContext(context)), path);
  await documents.shareFile(fileStore.getUri(path), 'application/pdf');
}
