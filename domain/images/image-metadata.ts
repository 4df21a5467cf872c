// PNG, JPEG, WebP and HEIF all embed EXIF and XMP unchanged, so a signature locates either block.
const LITTLE_ENDIAN_TIFF = 'II*\0';
const BIG_ENDIAN_TIFF = 'MM\0*';
const XMP_START = '<rdf:RDF';
const XMP_END = '</rdf:RDF>';

const EXIF_TAGS = { exifDirectory: 0x8769, dateTimeOriginal: 0x9003, offsetTimeOriginal: 0x9011 };
/** The signature, then the offset of the root directory. */
const TIFF_HEADER_BYTES = 8;
/** A directory entry has a 2-byte tag, a 2-byte type, a 4-byte length and a 4-byte offset. */
const ENTRY_BYTES = 12;
const DATE_TIME_LENGTH = 'YYYY:MM:DD HH:MM:SS'.length;
const UTC_OFFSET_LENGTH = '+HH:MM'.length;

const MAX_XMP_BYTES = 65_536;
/** In order of precedence. XMP writes a property as an attribute or as an element. */
const XMP_TIME_PATTERNS = ['DateTimeOriginal', 'DateCreated', 'CreateDate'].map(
  (name) => new RegExp(`:${name}(?:=["']|>\\s*)(\\d[^"'<]*)`),
);

function readText(bytes: Uint8Array, offset: number, length: number): string {
  const textBytes = bytes.subarray(offset, offset + length);
  return Array.from(textBytes, (byte) => String.fromCharCode(byte)).join('');
}

/** Returns `bytes` from the first occurrence of `signature` on. */
function findBlock(bytes: Uint8Array, signature: string): Uint8Array | null {
  const codes = Array.from(signature, (character) => character.charCodeAt(0));
  let start = bytes.indexOf(codes[0]);
  while (start !== -1) {
    if (codes.every((code, index) => bytes[start + index] === code)) return bytes.subarray(start);
    start = bytes.indexOf(codes[0], start + 1);
  }
  return null;
}

/** Maps each tag in a TIFF directory to the offset of its value. Stops at the end of `view`. */
function readDirectory(
  view: DataView,
  start: number,
  isLittleEndian: boolean,
): Map<number, number> {
  const valueOffsets = new Map<number, number>();
  const firstEntry = start + 2;
  if (firstEntry > view.byteLength) return valueOffsets;
  const entryCount = view.getUint16(start, isLittleEndian);
  const end = Math.min(firstEntry + entryCount * ENTRY_BYTES, view.byteLength);
  for (let entry = firstEntry; entry + ENTRY_BYTES <= end; entry += ENTRY_BYTES) {
    valueOffsets.set(
      view.getUint16(entry, isLittleEndian),
      view.getUint32(entry + 8, isLittleEndian),
    );
  }
  return valueOffsets;
}

function readExifTime(header: Uint8Array, signature: string): string | null {
  const block = findBlock(header, signature);
  if (block === null || block.length < TIFF_HEADER_BYTES) return null;
  const view = new DataView(block.buffer, block.byteOffset, block.length);
  const isLittleEndian = signature === LITTLE_ENDIAN_TIFF;
  const rootDirectory = readDirectory(view, view.getUint32(4, isLittleEndian), isLittleEndian);
  const exifStart = rootDirectory.get(EXIF_TAGS.exifDirectory);
  if (exifStart === undefined) return null;

  const exifDirectory = readDirectory(view, exifStart, isLittleEndian);
  const timeStart = exifDirectory.get(EXIF_TAGS.dateTimeOriginal);
  const utcOffsetStart = exifDirectory.get(EXIF_TAGS.offsetTimeOriginal);
  if (timeStart === undefined) return null;
  const time = readText(block, timeStart, DATE_TIME_LENGTH);
  if (utcOffsetStart === undefined) return time;
  return time + readText(block, utcOffsetStart, UTC_OFFSET_LENGTH);
}

function readXmpTime(header: Uint8Array): string | null {
  const block = findBlock(header, XMP_START);
  if (block === null) return null;
  const remainderLength = findBlock(block, XMP_END)?.length ?? 0;
  const xml = readText(block, 0, Math.min(block.length - remainderLength, MAX_XMP_BYTES));
  return XMP_TIME_PATTERNS.map((pattern) => pattern.exec(xml)?.[1]).find(Boolean) ?? null;
}

/**
 * Returns the time at which the image was taken, as its EXIF or XMP data spells it, followed by any
 * UTC offset. The modification time is never used. `header` is the start of the file.
 *
 * ExifReader and its XML parser would add 300 kB to the bundle for this one value.
 */
export function readOriginalTime(header: Uint8Array): string | null {
  return (
    readExifTime(header, BIG_ENDIAN_TIFF) ??
    readExifTime(header, LITTLE_ENDIAN_TIFF) ??
    readXmpTime(header)
  );
}
