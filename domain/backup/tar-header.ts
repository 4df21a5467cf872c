// The tar packages need Node or web streams, and zip without Zip64 stops at 4 GB.
export const TAR_BLOCK_BYTES = 512;

/** Byte offsets of the POSIX ustar header fields. */
const OFFSETS = { name: 0, mode: 100, size: 124, time: 136, checksum: 148, type: 156, magic: 257 };

interface TarEntry {
  name: string;
  byteCount: number;
}

function formatOctal(value: number, digitCount: number): string {
  return `${value.toString(8).padStart(digitCount, '0')}\0`;
}

/** Returns the number of zero bytes that complete the last block of an entry. */
export function getPaddingLength(byteCount: number): number {
  return (TAR_BLOCK_BYTES - (byteCount % TAR_BLOCK_BYTES)) % TAR_BLOCK_BYTES;
}

/** `name` must be ASCII and shorter than 100 characters. */
export function encodeTarHeader({ name, byteCount }: TarEntry): Uint8Array {
  const header = new Uint8Array(TAR_BLOCK_BYTES);
  const writeField = (field: keyof typeof OFFSETS, text: string): void =>
    header.set(new TextEncoder().encode(text), OFFSETS[field]);
  writeField('name', name);
  writeField('mode', formatOctal(0o600, 7));
  writeField('size', formatOctal(byteCount, 11));
  writeField('time', formatOctal(0, 11));
  writeField('type', '0');
  writeField('magic', 'ustar\u000000');
  // The format defines the checksum with its own field read as spaces.
  writeField('checksum', ' '.repeat(8));
  const checksum = header.reduce((sum, byte) => sum + byte, 0);
  writeField('checksum', formatOctal(checksum, 6));
  return header;
}

/** Returns null for the end marker and for a block that is not a header. */
export function decodeTarHeader(header: Uint8Array): TarEntry | null {
  const text = String.fromCharCode(...header);
  const size = text.slice(OFFSETS.size, OFFSETS.time);
  if (!/^[0-7]{11}\0$/.test(size)) return null;
  const [name] = text.slice(OFFSETS.name, OFFSETS.mode).split('\0');
  return { name, byteCount: parseInt(size, 8) };
}
