const JPEG_QUALITY = 0.9;

export type CanvasContext = OffscreenCanvasRenderingContext2D;

/** The canvas is white, so that transparent pixels drawn on it do not turn black in a JPEG. */
export function createCanvasContext(width: number, height: number): CanvasContext {
  const canvas = new OffscreenCanvas(Math.ceil(width), Math.ceil(height));
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (context === null) throw new Error(`Cannot create a ${width}x${height} canvas`);
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  return context;
}

export async function encodeCanvas(
  { canvas }: CanvasContext,
  type: 'image/png' | 'image/jpeg',
): Promise<Uint8Array> {
  const blob = await canvas.convertToBlob({ type, quality: JPEG_QUALITY });
  return new Uint8Array(await blob.arrayBuffer());
}

export function decodeImage(bytes: Uint8Array<ArrayBuffer>): Promise<ImageBitmap> {
  return createImageBitmap(new Blob([bytes]));
}

export function readPixels(context: CanvasContext): ImageData {
  return context.getImageData(0, 0, context.canvas.width, context.canvas.height);
}
