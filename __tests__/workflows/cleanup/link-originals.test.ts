import { addScreenshot } from '@/test/add-screenshot';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { listStoredLeaves } from '@/test/import-fixtures';
import { createBackupBytes, restoreBytes } from '@/test/stored-data';
import { findDeletableOriginals } from '@/workflows/cleanup/photo-cleanup';
import { importScreenshot } from '@/workflows/import/import-screenshot';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext(PRO_SETTINGS);
});

const addAsset = (line: string) => addScreenshot(context.services, { lines: [line] });

async function listOfferedIds(phone: TestContext): Promise<string[]> {
  return (await findDeletableOriginals(phone)).originals.map(({ assetId }) => assetId);
}

it('offers the original of an image that was imported without an asset id', async () => {
  const asset = addAsset('Buy paint');
  addAsset('Never imported');
  await importScreenshot(context, { ...asset, assetId: null });

  expect(await listOfferedIds(context)).toEqual([asset.assetId]);
});

it('offers the original of a restored leaf', async () => {
  const asset = addAsset('Buy paint');
  await importScreenshot(context, asset);
  const target = await createTestContext(PRO_SETTINGS);
  const { assetId } = target.services.photoLibrary.addAsset(
    context.services.fileStore.readFile(asset.uri),
  );
  await restoreBytes(target, await createBackupBytes(context));

  expect(await listOfferedIds(target)).toEqual([assetId]);
});

it('imports another photo that has a stored asset id after a transfer to a new phone', async () => {
  const asset = addAsset('Buy paint');
  await importScreenshot(context, asset);
  const newPhone = await createTestContext({ hasCompletedOnboarding: false }, context.services);

  await importScreenshot(newPhone, { ...addAsset('Call the plumber'), assetId: asset.assetId });

  expect(await listStoredLeaves(newPhone)).toHaveLength(2);
});
