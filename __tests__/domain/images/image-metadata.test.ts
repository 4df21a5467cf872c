import { readOriginalTime } from '@/domain/images/image-metadata';

/** iOS writes EXIF in this byte order. */
const BIG_ENDIAN_EXIF = Buffer.concat([
  Buffer.from('4d4d002a00000008', 'hex'),
  // The root directory points to the EXIF directory, which points to the text.
  Buffer.from('000187690004000000010000001a00000000', 'hex'),
  Buffer.from('000190030002000000140000002c00000000', 'hex'),
  Buffer.from('2027:03:03 18:20:00\0'),
]);

describe('readOriginalTime', () => {
  it('reads big-endian EXIF data after other bytes', () => {
    const header = Buffer.concat([Buffer.from('MM Exif\0\0'), BIG_ENDIAN_EXIF]);

    expect(readOriginalTime(header)).toBe('2027:03:03 18:20:00');
  });

  it.each([4, 8, 15, 27, 35])('returns null for EXIF data that ends after %i bytes', (length) => {
    expect(readOriginalTime(BIG_ENDIAN_EXIF.subarray(0, length))).toBeNull();
  });

  it('prefers the original time among XMP attributes', () => {
    const xmp = `<rdf:RDF><rdf:Description xmp:CreateDate="2027-03-04T09:00:00"
      exif:DateTimeOriginal='2027-03-03T18:20:00+01:00'/></rdf:RDF>`;

    expect(readOriginalTime(Buffer.from(xmp))).toBe('2027-03-03T18:20:00+01:00');
  });

  it('ignores the modification time in XMP', () => {
    const xmp = '<rdf:RDF><rdf:Description xmp:ModifyDate="2027-03-04T09:00:00"/></rdf:RDF>';

    expect(readOriginalTime(Buffer.from(xmp))).toBeNull();
  });
});
