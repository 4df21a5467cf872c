import { Buffer } from 'node:buffer';
import { crc32 } from 'node:zlib';

import type { FakeFileStore } from '@/dev/fakes/fake-file-store';
import type { Frame, RecognizedLine } from '@/domain/images/screenshot';
import type { ImageAnalyzer } from '@/services/image-analyzer';
import type { ImageProcessor, RenderOptions } from '@/services/image-processor';

// The PNG signature and an IHDR chunk for 8-bit RGB, with zeros for the size and the checksum.
const PNG_HEADER = '89504e470d0a1a0a0000000d494844520000000000000000080200000000000000';
const HEADER_LENGTH = PNG_HEADER.length / 2;
const OFFSETS = { chunkType: 12, width: 16, height: 20, checksum: 29 };

/** A test image: a PNG header followed, in place of pixels, by what a recogniser would find. */
interface RecordedImage {
  /** Gives images with the same text different content hashes. */
  id: string;
  width: number;
  height: number;
  lines: RecognizedLine[];
  barcodes: string[];
  /** Those of `barcodes` that have another symbology. */
  nonQrBarcodes?: string[];
}

export function encodeRecordedImage(image: RecordedImage): Uint8Array {
  const header = Buffer.from(PNG_HEADER, 'hex');
  header.writeUInt32BE(image.width, OFFSETS.width);
  header.writeUInt32BE(image.height, OFFSETS.height);
  const checksum = crc32(header.subarray(OFFSETS.chunkType, OFFSETS.checksum));
  header.writeUInt32BE(checksum, OFFSETS.checksum);
  return new Uint8Array(Buffer.concat([header, Buffer.from(JSON.stringify(image))]));
}

function decodeRecordedImage(bytes: Uint8Array): RecordedImage {
  try {
    return JSON.parse(Buffer.from(bytes.subarray(HEADER_LENGTH)).toString());
  } catch (error) {
    throw new Error('The image cannot be decoded', { cause: error });
  }
}

function containsFrame(outer: Frame, inner: Frame): boolean {
  return (
    inner.left >= outer.left &&
    inner.top >= outer.top &&
    inner.left + inner.width <= outer.left + outer.width &&
    inner.top + inner.height <= outer.top + outer.height
  );
}

/** Drops a line that `crop` cuts through, because a recogniser could not read it. */
function cropImage(image: RecordedImage, { crop, width }: RenderOptions): RecordedImage {
  if (!containsFrame({ left: 0, top: 0, width: image.width, height: image.height }, crop)) {
    throw new RangeError(`crop ${JSON.stringify(crop)} exceeds ${image.width}x${image.height}`);
  }
  const scale = width / crop.width;
  const lines = image.lines
    .filter(({ frame }) => containsFrame(crop, frame))
    .map(({ text, frame }) => ({
      text,
      frame: {
        left: (frame.left - crop.left) * scale,
        top: (frame.top - crop.top) * scale,
        width: frame.width * scale,
        height: frame.height * scale,
      },
    }));
  return { ...image, width: Math.round(width), height: Math.round(crop.height * scale), lines };
}

export function createRecordedImageAnalyzer(fileStore: FakeFileStore): ImageAnalyzer {
  return {
    recognizeText: async (uri) => decodeRecordedImage(fileStore.readFile(uri)).lines,
    async detectBarcodes(uri) {
      const { barcodes, nonQrBarcodes = [] } = decodeRecordedImage(fileStore.readFile(uri));
      return barcodes.map((payload) => ({ payload, isQrCode: !nonQrBarcodes.includes(payload) }));
    },
  };
}

export function createRecordedImageProcessor(fileStore: FakeFileStore): ImageProcessor {
  return {
    async measureImage(uri) {
      const { width, height } = decodeRecordedImage(fileStore.readFile(uri));
      return { width, height };
    },
    async renderImage(sourceUri, destinationPath, options) {
      const image = decodeRecordedImage(fileStore.readFile(sourceUri));
      fileStore.writeDocument(destinationPath, encodeRecordedImage(cropImage(image, options)));
    },
  };
}
