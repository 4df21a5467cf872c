import { addScreenshot } from '@/test/add-screenshot';
import { createTestContext, type TestContext } from '@/test/create-test-context';
import { importScreenshot } from '@/workflows/import/import-screenshot';
import {
  dismissAssets,
  estimateImportBytes,
  filterNewScreenshots,
  listLibraryScreenshots,
  undoAssetDismissal,
} from '@/workflows/import/new-screenshots';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

const addNote = () => addScreenshot(context.services, { lines: ['Paint'] });
const importSharedImage = (uri: string) =>
  importScreenshot(context, { uri, assetId: null, capturedAt: null });
const listNewScreenshots = async () =>
  filterNewScreenshots(context, await listLibraryScreenshots(context));

describe('the new screenshots', () => {
  it('are those that were neither imported nor dismissed', async () => {
    await importScreenshot(context, addNote());
    await dismissAssets(context, [addNote().assetId]);
    const { assetId } = addNote();
    expect(await listNewScreenshots()).toMatchObject([{ id: assetId }]);
  });

  it('include one whose dismissal was undone', async () => {
    const assetIds = [addNote().assetId];
    await dismissAssets(context, assetIds);
    await undoAssetDismissal(context, assetIds);
    expect(await listNewScreenshots()).toHaveLength(1);
  });

  it('omit both of two identical assets once each was imported', async () => {
    const source = addNote();
    const copy = context.services.photoLibrary.addAsset(
      context.services.fileStore.readFile(source.uri),
    );
    await importScreenshot(context, source);
    await importScreenshot(context, copy);
    expect(await listNewScreenshots()).toEqual([]);
  });

  it('omit the original of a shared image', async () => {
    const { uri } = addNote();
    const { assetId } = addNote();
    await importSharedImage(uri);
    expect(await listNewScreenshots()).toMatchObject([{ id: assetId }]);
  });

  it('are none without photo access', async () => {
    addNote();
    context.services.photoLibrary.permission = 'denied';
    expect(await listNewScreenshots()).toEqual([]);
  });
});

test('estimateImportBytes extrapolates from the files that are on the device', async () => {
  const { photoLibrary } = context.services;
  photoLibrary.addAsset(new Uint8Array(970_000));
  photoLibrary.addAsset(new Uint8Array(1), { isInCloud: true });
  expect(await estimateImportBytes(context, photoLibrary.assets)).toBe(2_000_000);
});
