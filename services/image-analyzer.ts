import type { RecognizedLine } from '@/domain/screenshot';

export interface ImageAnalyzer {
  /** Returns lines in no particular order, with frames in the image's pixels. */
  recognizeText(uri: string): Promise<RecognizedLine[]>;
  /** Returns the payload of each QR, Aztec, PDF417 and Data Matrix code. */
  detectBarcodes(uri: string): Promise<string[]>;
}
