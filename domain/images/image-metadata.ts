import { dateValueSchema, getStartTimestamp } from '@/domain/time/date-value';

const METADATA_BYTES = 8192;
const EXIF_DATE_PATTERN = /(\d{4}):(\d\d):(\d\d) (\d\d:\d\d):\d\d\0/;
const XMP_DATE_PATTERN = /(?:DateCreated|CreateDate)(?:>|=")(\d{4})-(\d\d)-(\d\d)T(\d\d:\d\d)/;

/** EXIF orientations 5 to 8 in each byte order, and a HEIF rotation box of 90 or 270 degrees. */
const QUARTER_TURN_PATTERNS = [
  /\x01\x12\0\x03\0\0\0\x01\0[\x05-\x08]/,
  /\x12\x01\x03\0\x01\0\0\0[\x05-\x08]\0/,
  /\0\0\0\x09irot[\x01\x03]/,
];

interface ImageMetadata {
  capturedAt: number | null;
  /** True when decoders swap the stored width and height, as for an upright camera photo. */
  isTransposed: boolean;
}

function readCaptureTime(text: string, timeZone: string): number | null {
  const match = XMP_DATE_PATTERN.exec(text) ?? EXIF_DATE_PATTERN.exec(text);
  if (match === null) return null;
  const [, year, month, day, time] = match;
  const result = dateValueSchema.safeParse({ date: `${year}-${month}-${day}`, time, timeZone });
  return result.success ? getStartTimestamp(result.data) : null;
}

/** `header` is the start of the file. Its creation time is read as local to `timeZone`. */
export function readImageMetadata(header: Uint8Array, timeZone: string): ImageMetadata {
  const text = String.fromCharCode(...header.subarray(0, METADATA_BYTES));
  return {
    capturedAt: readCaptureTime(text, timeZone),
    isTransposed: QUARTER_TURN_PATTERNS.some((pattern) => pattern.test(text)),
  };
}
