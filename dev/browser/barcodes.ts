import { prepareZXingModule, readBarcodes, writeBarcode } from 'zxing-wasm/full';

import type { DetectedBarcode } from '@/domain/images/screenshot';

prepareZXingModule({ overrides: { locateFile: (fileName: string) => `/vendor/${fileName}` } });

export async function decodeBarcodes(pixels: ImageData): Promise<DetectedBarcode[]> {
  const results = await readBarcodes(pixels, {
    formats: ['QRCode', 'Aztec', 'PDF417', 'DataMatrix'],
    textMode: 'Plain',
  });
  return results.map(({ text, format }) => ({ payload: text, isQrCode: format === 'QRCode' }));
}

/** Returns an image with one pixel for each module, and no quiet zone. */
export async function encodeBarcode(
  payload: string,
  format: 'QRCode' | 'Aztec',
): Promise<ImageBitmap> {
  const { image, error } = await writeBarcode(payload, { format, scale: 1, addQuietZones: false });
  if (image === null) throw new Error(`Cannot encode payload as ${format}: ${error}`);
  return createImageBitmap(image);
}
