import { imageDimensionsFromData } from 'image-dimensions';

import { addScreenshot } from '@/test/add-screenshot';
import { createTestServices } from '@/test/create-test-services';

it('has a PNG header with the requested dimensions', () => {
  const services = createTestServices();
  const { uri } = addScreenshot(services, { lines: ['Text'], width: 800, height: 9000 });

  const dimensions = imageDimensionsFromData(services.fileStore.readFile(uri));

  expect(dimensions).toEqual({ type: 'png', width: 800, height: 9000 });
});

it('gives two screenshots with the same text different hashes', async () => {
  const services = createTestServices();
  const sources = [1, 2].map(() => addScreenshot(services, { lines: ['Text'] }));

  const hashes = await Promise.all(sources.map(({ uri }) => services.fileStore.computeHash(uri)));

  expect(hashes[0]).not.toBe(hashes[1]);
});

it('keeps the lines inside a crop, in the coordinates of the output', async () => {
  const services = createTestServices();
  const lines = [100, 1200].map((top) => ({
    text: `At ${top}`,
    frame: { left: 40, top, width: 200, height: 40 },
  }));
  const { uri } = addScreenshot(services, { lines, width: 1000 });
  const crop = { left: 0, top: 1000, width: 1000, height: 1000 };

  await services.imageProcessor.renderImage(uri, 'tile.jpg', { crop, width: 500 });

  const tileUri = services.fileStore.getUri('tile.jpg');
  expect(await services.imageAnalyzer.recognizeText(tileUri)).toEqual([
    { text: 'At 1200', frame: { left: 20, top: 100, width: 100, height: 20 } },
  ]);
});
