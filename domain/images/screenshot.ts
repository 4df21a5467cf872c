import { z } from 'zod';

const frameSchema = z.object({
  left: z.number(),
  top: z.number(),
  width: z.number(),
  height: z.number(),
});
/** A rectangle in image pixels, with the origin at the top left. */
export type Frame = z.infer<typeof frameSchema>;
export type ImageSize = Pick<Frame, 'width' | 'height'>;

const recognizedLineSchema = z.object({ text: z.string(), frame: frameSchema });
export type RecognizedLine = z.infer<typeof recognizedLineSchema>;

export interface DetectedBarcode {
  payload: string;
  isQrCode: boolean;
}

/** An image outside the app, before import. */
export interface ScreenshotSource {
  uri: string;
  /** The photo library's id, when the image came from there. */
  assetId: string | null;
  capturedAt: number | null;
  /** The name that the file had before a picker or the share sheet copied it. */
  fileName?: string | null;
}

export const screenshotSchema = z.object({
  id: z.string(),
  assetId: z.string().nullable(),
  /** SHA-256 of the file, in hexadecimal. */
  contentHash: z.string(),
  imagePath: z.string(),
  thumbnailPath: z.string(),
  width: z.number(),
  height: z.number(),
  lines: z.array(recognizedLineSchema),
  /** Decoded barcode payloads. */
  barcodes: z.array(z.string()),
  /** True when one of `barcodes` is an Aztec, PDF417 or Data Matrix code. Absent when unknown. */
  hasNonQrBarcode: z.boolean().optional(),
  capturedAt: z.number(),
  /** True when the source had no capture time, so `capturedAt` is the import time. */
  isCaptureTimeEstimated: z.boolean(),
  /** The phone's zone and locale at import. */
  timeZone: z.string(),
  locale: z.string(),
});
export type Screenshot = z.infer<typeof screenshotSchema>;

export function getFilePaths(
  screenshot: Pick<Screenshot, 'imagePath' | 'thumbnailPath'>,
): string[] {
  return [screenshot.imagePath, screenshot.thumbnailPath];
}
