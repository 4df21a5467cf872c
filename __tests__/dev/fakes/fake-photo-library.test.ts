import { DAY_MS } from '@/domain/time/duration';
import { createTestServices } from '@/test/create-test-services';

it('lists the asset from addNewestAsset first after the clock is set back', async () => {
  const { clock, fileStore, photoLibrary } = createTestServices();
  photoLibrary.addAsset(Uint8Array.of(1));
  clock.advanceTime(-DAY_MS);

  photoLibrary.addNewestAsset(Uint8Array.of(2));

  const [newestAsset] = await photoLibrary.listScreenshots({ limit: 1 });
  const uri = await photoLibrary.getAssetUri(newestAsset.id);
  expect(fileStore.readFile(uri)).toEqual(Uint8Array.of(2));
});
