import type { Screenshot } from '@/domain/images/screenshot';

/** What extraction knows about one image. `lines` are in no particular order. */
export type ExtractionInput = Pick<
  Screenshot,
  | 'width'
  | 'height'
  | 'lines'
  | 'barcodes'
  | 'capturedAt'
  | 'isCaptureTimeEstimated'
  | 'timeZone'
  | 'locale'
>;
