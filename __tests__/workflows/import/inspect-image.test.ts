import sharp from 'sharp';

import { addScreenshot } from '@/test/add-screenshot';
import { createTestContext, type TestContext } from '@/test/create-test-context';
import { inspectImage } from '@/workflows/import/inspect-image';

let context: TestContext;
beforeEach(async () => {
  context = await createTestContext();
});

const createImage = () =>
  sharp({ create: { width: 30, height: 60, channels: 3, background: 'white' } });
const inspectBytes = (bytes: Uint8Array) =>
  inspectImage(context, context.services.photoLibrary.addAsset(new Uint8Array(bytes)).uri);

describe('inspectImage', () => {
  it.each(['png', 'jpeg', 'webp'] as const)('reads the dimensions of a %s file', async (format) => {
    const image = await inspectBytes(await createImage().toFormat(format).toBuffer());

    expect(image).toMatchObject({ width: 30, height: 60, extension: format, capturedAt: null });
  });

  it.each(['png', 'jpeg'] as const)('reads the EXIF time of a %s file as local', async (format) => {
    const exif = { IFD2: { DateTimeOriginal: '2027:03:03 18:20:00' } };

    const image = await inspectBytes(
      await createImage().withExif(exif).toFormat(format).toBuffer(),
    );

    expect(image.capturedAt).toBe(Date.parse('2027-03-03T23:20Z'));
  });

  it.each(['', '%PDF-1.7 and more text'])('rejects the non-image content "%s"', async (content) => {
    await expect(inspectBytes(Buffer.from(content))).rejects.toMatchObject({
      code: 'unsupportedFile',
    });
  });

  it.each([
    [3, { width: 30, height: 60 }],
    [6, { width: 60, height: 30 }],
  ])('applies EXIF orientation %i to the dimensions', async (orientation, expectedSize) => {
    const bytes = await createImage().withMetadata({ orientation }).jpeg().toBuffer();

    expect(await inspectBytes(bytes)).toMatchObject(expectedSize);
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
