import sharp from 'sharp';

import { addScreenshot } from '@/test/add-screenshot';
import { createTestContext, type TestContext } from '@/test/create-test-context';
import { inspectImage } from '@/workflows/import/inspect-image';

const FORMATS = ['png', 'jpeg', 'webp', 'avif'] as const;

let context: TestContext;
beforeEach(async () => {
  context = await createTestContext();
});

const createImage = () =>
  sharp({ create: { width: 30, height: 60, channels: 3, background: 'white' } });
const inspectBytes = (bytes: Uint8Array) =>
  inspectImage(context, context.services.photoLibrary.addAsset(new Uint8Array(bytes)).uri);

describe('inspectImage', () => {
  it.each(FORMATS)('accepts a %s file without metadata', async (format) => {
    const image = await inspectBytes(await createImage().toFormat(format).toBuffer());

    expect(image).toMatchObject({ extension: format, originalTime: null });
  });

  it.each(FORMATS)('reads the original time and offset of a %s file', async (format) => {
    const exif = {
      IFD0: { DateTime: '2027:03:04 09:00:00' },
      IFD2: { DateTimeOriginal: '2027:03:03 18:20:00', OffsetTimeOriginal: '+05:30' },
    };

    const image = await inspectBytes(
      await createImage().withExif(exif).toFormat(format).toBuffer(),
    );

    expect(image.originalTime).toBe('2027:03:03 18:20:00+05:30');
  });

  it('ignores the modification time', async () => {
    const exif = { IFD0: { DateTime: '2027:03:04 09:00:00' } };

    const image = await inspectBytes(await createImage().withExif(exif).jpeg().toBuffer());

    expect(image.originalTime).toBeNull();
  });

  it('reads the creation time in XMP', async () => {
    const xmp = `<x:xmpmeta xmlns:x="adobe:ns:meta/">
      <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
        <rdf:Description xmlns:photoshop="http://ns.adobe.com/photoshop/1.0/">
          <photoshop:DateCreated>2027-03-03T18:20:00</photoshop:DateCreated>
        </rdf:Description>
      </rdf:RDF></x:xmpmeta>`;

    const image = await inspectBytes(await createImage().withXmp(xmp).jpeg().toBuffer());

    expect(image.originalTime).toBe('2027-03-03T18:20:00');
  });

  it.each(['', '%PDF-1.7 and more text'])('rejects the non-image content "%s"', async (content) => {
    await expect(inspectBytes(Buffer.from(content))).rejects.toMatchObject({
      code: 'unsupportedFile',
    });
  });

  it('rejects an image over 100 megapixels', async () => {
    const { uri } = addScreenshot(context.services, { lines: [], width: 10_001, height: 10_000 });

    await expect(inspectImage(context, uri)).rejects.toMatchObject({ code: 'imageTooLarge' });
  });

  it('rejects a file over 50 MB', async () => {
    await expect(inspectBytes(new Uint8Array(50_000_001))).rejects.toMatchObject({
      code: 'fileTooLarge',
    });
  });

  it('rejects a missing file', async () => {
    await expect(inspectImage(context, 'file:///missing.png')).rejects.toMatchObject({
      code: 'fileNotFound',
    });
  });
});
