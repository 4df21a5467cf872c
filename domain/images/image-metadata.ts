import { DOMParser } from '@xmldom/xmldom';
import { load as loadTags } from 'exifreader/src/exif-reader';

const XML_OPTIONS = {
  locator: false,
  // Unless the first error stops it, the parser can loop forever on malformed XMP.
  onError(level: string, message: string): void {
    if (level !== 'warning') throw new SyntaxError(message);
  },
};

/**
 * Returns the time at which the image was taken, as its EXIF or XMP data spells it, followed by any
 * UTC offset. The modification time is never used. `header` is the start of the file.
 */
export function readOriginalTime(header: Uint8Array): string | null {
  const { exif, xmp } = loadTags(header, {
    expanded: true,
    domParser: new DOMParser(XML_OPTIONS),
    includeTags: {
      file: ['FileType'],
      exif: ['DateTimeOriginal', 'OffsetTimeOriginal'],
      xmp: ['DateTimeOriginal', 'DateCreated', 'CreateDate'],
    },
  });
  if (exif?.DateTimeOriginal !== undefined) {
    return exif.DateTimeOriginal.description + (exif.OffsetTimeOriginal?.description ?? '');
  }
  return (xmp?.DateTimeOriginal ?? xmp?.DateCreated ?? xmp?.CreateDate)?.description ?? null;
}
